import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { getErrorMessage, UserError } from '../user-error';
import { withClient } from './connection';

async function hasPendingMigrations(client: pg.Client): Promise<boolean> {
  const table = await client.query("SELECT WHERE to_regclass('migrations') IS NOT NULL");
  if (table.rowCount === 0) return true;
  const { rows } = await client.query<{ name: string }>('SELECT name FROM migrations');
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames.some((fileName) => !rows.some(({ name }) => name === basename(fileName, '.sql')));
}

async function runMigrations(client: pg.Client): Promise<string[]> {
  // Loaded on demand, to keep it out of the startup time of every command.
  const { runner } = await import('node-pg-migrate');
  const migrations = await runner({
    dbClient: client,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}

/** Applies the pending migrations and returns their names. Concurrent calls wait for each other. */
export function migrateDatabase(databaseUrl: string): Promise<string[]> {
  return withClient(databaseUrl, async (client) => {
    try {
      return (await hasPendingMigrations(client)) ? await runMigrations(client) : [];
    } catch (error) {
      const problem = `Cannot migrate the database: ${getErrorMessage(error).split('\n')[0]}`;
      throw new UserError(`${problem}\nThe role in DATABASE_URL must own the database.`, { cause: error });
    }
  });
}
