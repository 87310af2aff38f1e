import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { getErrorMessage, UserError } from '../user-error';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;
const INVALID_CATALOG_NAME = '3D000';
const INVALID_AUTHORIZATION_CLASS = '28';

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
const types = new pg.TypeOverrides();
// By default pg parses a date into local midnight, which shifts the day.
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => Number(parseTimestamp(text)));

function createClientConfig(databaseUrl: string): pg.ClientConfig {
  const url = new URL(databaseUrl);
  // psql defaults to the account's name. pg defaults to $USER, which containers and services often lack.
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return { connectionString: url.href, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, application_name: 'mikor' };
}

// A lost connection also rejects the current or next query. Without a listener, the event would end the process.
function ignoreErrorEvent(): void {}

/** Connects on first use. */
export function openDatabase(databaseUrl: string, queryTimeoutMs?: number): Database {
  const pool = new pg.Pool({ ...createClientConfig(databaseUrl), types, query_timeout: queryTimeoutMs });
  pool.on('error', ignoreErrorEvent);
  pool.on('connect', (client) => client.on('error', ignoreErrorEvent));
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

/** The host and database name, without credentials. */
export function formatDatabaseAddress(databaseUrl: string): string {
  const { host, pathname } = new URL(databaseUrl);
  return host + pathname;
}

export function isMissingDatabaseError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME;
}

/** pg reports a missing password as a protocol error. */
function describeConnectionError(error: unknown): string {
  return getErrorMessage(error).replace(/^SASL.*client password must be.*/, 'the role needs a password');
}

function suggestConnectionFix(error: unknown): string {
  if (isMissingDatabaseError(error)) return 'Create it with createdb, or set DATABASE_URL to an existing database.';
  const isLoginRefused =
    (error instanceof pg.DatabaseError && error.code?.startsWith(INVALID_AUTHORIZATION_CLASS)) ||
    getErrorMessage(error).startsWith('SASL');
  return isLoginRefused
    ? 'Set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE with a role that can log in.'
    : 'Start PostgreSQL, or set DATABASE_URL to the address of a running server.';
}

/** Runs `action` on a connection of its own. A failure to connect becomes a UserError that names the fix. */
export async function withClient<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(createClientConfig(databaseUrl)).on('error', ignoreErrorEvent);
  try {
    await client.connect().catch((error: unknown) => {
      const problem = `Cannot connect to PostgreSQL at ${formatDatabaseAddress(databaseUrl)}: ${describeConnectionError(error)}`;
      throw new UserError(`${problem}\n${suggestConnectionFix(error)}`, { cause: error });
    });
    return await action(client);
  } finally {
    await client.end();
  }
}
