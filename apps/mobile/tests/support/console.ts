import { format } from 'node:util';

const messages: string[] = [];

export function captureConsole() {
  for (const level of ['debug', 'log', 'info', 'warn', 'error']) {
    console[level] = (...values) => messages.push(format(...values));
  }
}

/** Returns and clears the console output. Output that a test has not taken fails that test. */
export function takeConsoleMessages() {
  return messages.splice(0);
}
