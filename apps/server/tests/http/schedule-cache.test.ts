import { createPayload } from '@mikor/schedule/dev';
import { expect, test } from 'vitest';
import { seedDatabase } from '../../dev/seed-database';
import { migrateDatabase } from '../../src/database/migrate';
import { readVersion, setUpDatabase, setUpServer } from '../helpers/fixtures';

test('an SQL edit reaches every instance without a restart', async () => {
  const database = await setUpDatabase(createPayload());
  const servers = [await setUpServer(database.url), await setUpServer(database.url)];
  await database.query("UPDATE sets SET title_en = 'Corrected'");
  const expected = { scheduleVersion: await readVersion(database), sets: [{ titleEn: 'Corrected' }] };
  for (const server of servers) await expect.poll(server.fetchSchedule).toMatchObject(expected);
});

test('a database without tables gets 503 until the first import', async () => {
  const database = await setUpDatabase();
  const { request, fetchSchedule } = await setUpServer(database.url);
  expect((await request('/schedule')).status).toBe(503);
  await migrateDatabase(database.url);
  await seedDatabase(database.url, createPayload());
  await expect.poll(fetchSchedule).toHaveProperty('sets');
});

test.each([
  ["UPDATE sets SET kind = 'break'", 'invalid'],
  ['DELETE FROM festivals', 'empty'],
])('after %s, the last valid schedule is served and /health says %s', async (statement, state) => {
  const database = await setUpDatabase(createPayload());
  const { fetchSchedule, fetchHealth } = await setUpServer(database.url);
  const previous = await fetchSchedule();
  await database.query(statement);
  await expect.poll(fetchHealth).toEqual({ database: state, scheduleVersion: previous.scheduleVersion });
  expect(await fetchSchedule()).toEqual(previous);
});

test('tables that return with the same version are healthy again', async () => {
  const database = await setUpDatabase(createPayload());
  const { fetchHealth } = await setUpServer(database.url);
  await database.query('ALTER TABLE festivals RENAME TO hidden');
  await expect.poll(fetchHealth).toMatchObject({ database: 'empty' });
  await database.query('ALTER TABLE hidden RENAME TO festivals');
  await expect.poll(fetchHealth).toMatchObject({ database: 'ok' });
});

test('the log says why the tables are invalid', async () => {
  const database = await setUpDatabase(createPayload());
  await database.query('DELETE FROM sets');
  const { logLines } = await setUpServer(database.url);
  expect(logLines).toEqual([expect.stringContaining('Expected at least one act')]);
});

test('/health reports the version that is served', async () => {
  const database = await setUpDatabase(createPayload());
  const response = await (await setUpServer(database.url)).request('/health');
  const expectedBody = { database: 'ok', scheduleVersion: await readVersion(database) };
  expect([response.status, await response.json()]).toEqual([200, expectedBody]);
});

test('/health answers 503 while there is no schedule', async () => {
  const response = await (await setUpServer((await setUpDatabase()).url)).request('/health');
  expect([response.status, await response.json()]).toEqual([503, { database: 'empty', scheduleVersion: null }]);
});
