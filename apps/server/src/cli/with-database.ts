import pg from 'pg';
import { formatDatabaseAddress, openDatabase, type Database } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import type { Terminal } from '../import/terminal';
import { UserError } from '../user-error';

const LOCK_NOT_AVAILABLE = '55P03';

function explainFailure(error: unknown): unknown {
  if (error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE) {
    return new UserError('Nothing was published. Another session has an uncommitted edit: commit it or roll it back.');
  }
  const isConnectionLost = error instanceof Error && /connection|ECONN|EPIPE/i.test(error.message);
  if (!isConnectionLost && !(error instanceof pg.DatabaseError)) return error;
  return new UserError(`PostgreSQL failed: ${error.message}\nAn import is applied whole or not at all.`);
}

/** Migrates the database if needed, then runs `action` on it. */
export async function withDatabase(
  databaseUrl: string,
  terminal: Terminal,
  action: (database: Database, databaseAddress: string) => Promise<void>,
): Promise<void> {
  const migrationNames = await migrateDatabase(databaseUrl);
  const databaseAddress = formatDatabaseAddress(databaseUrl);
  terminal.print(`Database: ${databaseAddress}`);
  for (const name of migrationNames) terminal.print(`Applied the migration ${name}.`);

  const database = openDatabase(databaseUrl);
  try {
    await action(database, databaseAddress);
  } catch (error) {
    throw explainFailure(error);
  } finally {
    await database.destroy();
  }
}
