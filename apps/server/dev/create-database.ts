import pg from 'pg';
import { isMissingDatabaseError, withClient } from '../src/database/connection';
import { getErrorMessage, UserError } from '../src/user-error';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  await withClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(statement).catch((error: unknown) => {
      throw new UserError(`${statement} failed: ${getErrorMessage(error)}\nThe role in DATABASE_URL needs CREATEDB.`);
    }),
  );
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${getQuotedName(databaseUrl)}`);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(databaseUrl, `DROP DATABASE ${getQuotedName(databaseUrl)} WITH (FORCE)`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await withClient(databaseUrl, async () => {});
  } catch (error) {
    if (!(error instanceof UserError && isMissingDatabaseError(error.cause))) throw error;
    await createDatabase(databaseUrl);
  }
}
