import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** The Chromium at CHROMIUM_PATH, or `chromium` on PATH. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  try {
    return execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.');
  }
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium() });
}
