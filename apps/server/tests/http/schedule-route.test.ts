import { parseSchedule } from '@mikor/schedule';
import { createPayload, createSet, samplePayload } from '@mikor/schedule/dev';
import { expect, test } from 'vitest';
import { setUpDatabaseProxy } from '../helpers/database-proxy';
import { readVersion, setUpDatabase, setUpServer } from '../helpers/fixtures';

async function setUpSchedule(payload = createPayload()) {
  const database = await setUpDatabase(payload);
  return { database, ...(await setUpServer(database.url)) };
}

test('the stored programme is served unchanged', async () => {
  const { fetchSchedule } = await setUpSchedule(samplePayload);
  const served = parseSchedule(await fetchSchedule());
  const expected = parseSchedule(samplePayload);
  expect([served.stages, served.setsById]).toEqual([expected.stages, expected.setsById]);
});

test("times carry Budapest's offset in summer and in winter", async () => {
  const sets = [createSet({ startsAt: '2026-08-14T19:00:00Z' }), createSet({ startsAt: '2026-11-14T19:00:00Z' })];
  const { fetchSchedule } = await setUpSchedule(createPayload({ sets }));
  const starts = (await fetchSchedule()).sets.map((set) => set.startsAt);
  expect(starts).toEqual(['2026-08-14T21:00:00+02:00', '2026-11-14T20:00:00+01:00']);
});

test('lastSetEndsAt is derived from the sets', async () => {
  const { fetchSchedule } = await setUpSchedule(createPayload({ festival: { lastSetEndsAt: '2026-09-01T00:00:00Z' } }));
  expect((await fetchSchedule()).festival.lastSetEndsAt).toBe('2026-08-14T22:00:00+02:00');
});

test.each([
  [-1, 200],
  [0, 304],
  [1, 304],
])('since at the version plus %i gets %i', async (difference, status) => {
  const { database, request } = await setUpSchedule();
  expect((await request(`/schedule?since=${(await readVersion(database)) + difference}`)).status).toBe(status);
});

test('a malformed since gets 400', async () => {
  const { request } = await setUpSchedule();
  for (const since of ['', 'abc', '-1', '1.5', '1e3', '1&since=2', '9'.repeat(17)]) {
    expect((await request(`/schedule?since=${since}`)).status, since).toBe(400);
  }
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', null],
])('Accept-Encoding %s gets %s', async (acceptEncoding, encoding) => {
  const { request } = await setUpSchedule();
  const response = await request('/schedule', { headers: { 'accept-encoding': acceptEncoding } });
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect((await response.json()).sets).toHaveLength(1);
});

test.each([
  ['cache-control', 'no-store'],
  ['set-cookie', null],
])('the header %s is %s', async (name, value) => {
  const { headers } = await (await setUpSchedule()).request('/schedule');
  expect(headers.get(name)).toBe(value);
});

test('there is no write route', async () => {
  const { request } = await setUpSchedule();
  for (const method of ['POST', 'PUT', 'PATCH', 'DELETE']) {
    expect((await request('/schedule', { method })).status, method).toBe(404);
  }
});

test('requests do not query the database', async () => {
  const proxy = await setUpDatabaseProxy((await setUpDatabase(createPayload())).url);
  const { fetchSchedule } = await setUpServer(proxy.url);
  const requestCount = 300;
  const initialCount = proxy.getPacketCount();
  await Promise.all(Array.from({ length: requestCount }, fetchSchedule));
  // The version poll, twice a second, is the only traffic.
  expect(proxy.getPacketCount() - initialCount).toBeLessThan(requestCount / 2);
});
