import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export const PACKAGE_DIRECTORY = join(import.meta.dirname, '../..');

export function startNode(nodeArguments, environment = {}, input = '') {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PACKAGE_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  child.stdin.end(input);
  return { child, getOutput: () => output, result: once(child, 'close').then(([exitCode]) => ({ exitCode, output })) };
}
