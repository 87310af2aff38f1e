import { samplePayload } from '@mikor/schedule/dev';
import { createTemporaryDatabase, startTestServer } from '@mikor/server/dev';
import { test as base, expect } from '@playwright/test';

export { expect };

/** Szellő Kvartett, Dust Radio and Sunset Yin are playing. */
const FRIDAY_EVENING = '2026-08-14T20:10:00+02:00';

/** Chromium itself logs each request that fails without a connection. */
const OFFLINE_LOG_LINE = /net::ERR_(INTERNET_DISCONNECTED|CONNECTION_REFUSED|FAILED)/;

/** The production server on a database of its own. */
async function startSite() {
  const database = await createTemporaryDatabase(samplePayload);
  const environment = {
    DATABASE_URL: database.url,
    WEB_DIRECTORY: process.env.WEB_DIRECTORY,
  };
  let server = await startTestServer(environment);
  const { origin } = server;
  const readSchedule = async () => (await fetch(`${origin}/schedule`)).text();

  return {
    origin,
    stopServer: () => server.stop(),
    async restartServer(changes) {
      await server.stop();
      server = await startTestServer({ ...environment, PORT: new URL(origin).port, ...changes });
    },
    /** Resolves once the server serves the edit. */
    async editSchedule(statement, parameters) {
      const previousSchedule = await readSchedule();
      await database.query(statement, parameters);
      await expect.poll(async () => (await readSchedule()) !== previousSchedule).toBe(true);
    },
    async dispose() {
      await server.stop();
      await database.drop();
    },
  };
}

export const test = base.extend({
  expectsNetworkErrors: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  site: async ({}, use) => {
    const site = await startSite();
    await use(site);
    await site.dispose();
  },

  baseURL: ({ site }, use) => use(site.origin),

  // Every test also fails on a console error, an uncaught exception or a request to another origin.
  context: async ({ context, site, expectsNetworkErrors }, use) => {
    const errors = [];
    const foreignUrls = [];
    context.on('weberror', (webError) => errors.push(webError.error().message));
    context.on('console', (message) => {
      const isExpected = expectsNetworkErrors && OFFLINE_LOG_LINE.test(message.text());
      if (message.type() === 'error' && !isExpected) errors.push(message.text());
    });
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== site.origin) foreignUrls.push(request.url());
    });
    await context.clock.setSystemTime(FRIDAY_EVENING);

    await use(context);

    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
    expect(foreignUrls, 'requests to another origin').toEqual([]);
  },
});
