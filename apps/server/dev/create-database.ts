import pg from 'pg';
import { isMissingDatabaseError, withClient } from '../src/database/connection';
import { getErrorMessage, UserError } from '../src/user-error';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  const statement = `CREATE DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`;
  await withClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(statement).catch((error: unknown) => {
      throw new UserError(`${statement} failed: ${getErrorMessage(error)}\nThe role in DATABASE_URL needs CREATEDB.`);
    }),
  );
}

/** DROP DATABASE WITH (FORCE) fails for a role that is not a superuser while autovacuum is running in the database. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withClient(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    await client.query(`ALTER DATABASE ${pg.escapeIdentifier(name)} ALLOW_CONNECTIONS false`);
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [name],
    );
    await client.query(`DROP DATABASE ${pg.escapeIdentifier(name)}`);
  });
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await withClient(databaseUrl, async () => {});
  } catch (error) {
    if (!(error instanceof UserError && isMissingDatabaseError(error.cause))) throw error;
    await createDatabase(databaseUrl);
  }
}
