import { createPayload, createSet } from '@mikor/schedule/dev';
import { expect, test } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate';
import { readVersion, setUpDatabase } from '../helpers/fixtures';

const FUTURE_VERSION = 9_000_000_000;

test.each([
  "UPDATE sets SET genre = 'Dub'",
  'DELETE FROM sets',
  'TRUNCATE sets',
  "UPDATE stages SET name_hu = 'Új'",
  "INSERT INTO stages VALUES ('dome', 'Kupola', 'Dome', 4, 46, 19)",
  "UPDATE festivals SET name_en = 'New'",
  'UPDATE festivals SET schedule_version = 1',
])('%s raises the version', async (statement) => {
  const database = await setUpDatabase(createPayload());
  const previousVersion = await readVersion(database);
  await database.query(statement);
  expect(await readVersion(database)).toBeGreaterThan(previousVersion);
});

test('after a restore of an old counter, the version is at least the Unix time', async () => {
  const database = await setUpDatabase(createPayload());
  const [{ seconds }] = await database.query('SELECT floor(extract(epoch FROM now())) AS seconds');
  await database.query("SELECT setval('last_schedule_version', 5); UPDATE sets SET genre = 'Dub'");
  expect(await readVersion(database)).toBeGreaterThanOrEqual(Number(seconds));
});

test('a transaction raises a version that is ahead of the clock by one, whatever its statement count', async () => {
  const database = await setUpDatabase(createPayload());
  await database.query("SELECT setval('last_schedule_version', $1)", [FUTURE_VERSION]);
  await database.query("BEGIN; UPDATE sets SET genre = 'A'; UPDATE stages SET lat = 46; DELETE FROM sets; COMMIT");
  expect(await readVersion(database)).toBe(FUTURE_VERSION + 1);
});

test('a rolled-back edit leaves the version', async () => {
  const database = await setUpDatabase(createPayload());
  const previousVersion = await readVersion(database);
  await database.query("BEGIN; UPDATE sets SET genre = 'Dub'; ROLLBACK");
  expect(await readVersion(database)).toBe(previousVersion);
});

test.each(['DELETE FROM sets', 'TRUNCATE sets'])('%s keeps the IDs in removed_sets', async (statement) => {
  const database = await setUpDatabase(createPayload({ sets: [createSet({ id: 'lumen' })] }));
  await database.query(statement);
  expect(await database.query('SELECT id FROM removed_sets')).toEqual([{ id: 'lumen' }]);
});

test('of two concurrent migrations, one applies the files and the other nothing', async () => {
  const { url } = await setUpDatabase();
  const results = await Promise.all([migrateDatabase(url), migrateDatabase(url)]);
  expect(results.map((names) => names.length > 0).sort()).toEqual([false, true]);
});
