import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { getErrorMessage, UserError } from '../user-error';
import { withClient } from './connection';

/** Applies the pending migrations and returns their names. Concurrent calls wait for each other. */
export function migrateDatabase(databaseUrl: string): Promise<string[]> {
  return withClient(databaseUrl, async (dbClient) => {
    try {
      const migrations = await runner({
        dbClient,
        dir: MIGRATIONS_DIRECTORY,
        direction: 'up',
        migrationsTable: 'migrations',
        singleTransaction: true,
        advisoryLockMode: 'wait',
        log: () => {},
      });
      return migrations.map((migration) => migration.name);
    } catch (error) {
      const problem = `Cannot migrate the database: ${getErrorMessage(error).split('\n')[0]}`;
      throw new UserError(`${problem}\nThe role in DATABASE_URL must own the database.`, { cause: error });
    }
  });
}
