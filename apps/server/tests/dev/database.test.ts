import { randomUUID } from 'node:crypto';
import { createPayload, createSet } from '@mikor/schedule/dev';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../dev/create-database';
import { seedDatabase } from '../../dev/seed-database';
import { readDatabaseUrl } from '../../src/config';
import { migrateDatabase } from '../../src/database/migrate';
import { setUpDatabaseProxy } from '../helpers/database-proxy';
import { readTitles, setUpDatabase } from '../helpers/fixtures';

test('a missing database is created, migrated and seeded', async () => {
  const url = replaceDatabaseName(readDatabaseUrl(process.env), `mikor_test_${randomUUID()}`);
  await createDatabaseIfMissing(url);
  onTestFinished(() => dropDatabase(url));
  await migrateDatabase(url);
  expect(await seedDatabase(url, createPayload())).toBe(true);
});

test('the seed never replaces existing data', async () => {
  const database = await setUpDatabase(createPayload({ sets: [createSet({ titleEn: 'Existing' })] }));
  await createDatabaseIfMissing(database.url);
  await seedDatabase(database.url, createPayload());
  expect(await readTitles(database)).toEqual(['Existing']);
});

test('an unreachable server gets a message with the fix', async () => {
  const proxy = await setUpDatabaseProxy((await setUpDatabase()).url);
  proxy.startOutage();
  await expect(createDatabaseIfMissing(proxy.url)).rejects.toThrow('Start PostgreSQL, or set DATABASE_URL');
});

test('a refused login gets a message with the fix', async () => {
  const url = new URL((await setUpDatabase()).url);
  url.username = 'mikor_missing_role';
  await expect(createDatabaseIfMissing(url.href)).rejects.toThrow('with a role that can log in');
});
