import { expect } from '@playwright/test';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

/** A card, block or row of the current page that opens the act. */
export function getAct(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true, level: 1 });
}

export function getLink(page, name) {
  return page.getByRole('link', { name, exact: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function waitUntilCached(page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

export async function goOffline(context, site) {
  await context.setOffline(true);
  await site.stopServer();
}
