import { randomUUID } from 'node:crypto';
import type { SchedulePayload } from '@mikor/schedule';
import { readDatabaseUrl } from '../src/config';
import { withClient } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { createDatabase, dropDatabase, replaceDatabaseName } from './create-database';
import { seedDatabase } from './seed-database';

export interface TemporaryDatabase {
  url: string;
  /** Runs SQL on a new connection, as psql would, and returns the rows. */
  query(statement: string, parameters?: unknown[]): Promise<Record<string, unknown>[]>;
  drop(): Promise<void>;
}

/**
 * Creates a database on the PostgreSQL server at DATABASE_URL or localhost:5432. With `payload` it is migrated and
 * seeded; without, it has no tables.
 */
export async function createTemporaryDatabase(payload?: SchedulePayload): Promise<TemporaryDatabase> {
  const url = replaceDatabaseName(readDatabaseUrl(process.env), `mikor_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabase(url);
  if (payload) {
    await migrateDatabase(url);
    await seedDatabase(url, payload);
  }
  return {
    url,
    query: (statement, parameters) =>
      withClient(url, async (client) => (await client.query(statement, parameters)).rows),
    drop: () => dropDatabase(url),
  };
}
