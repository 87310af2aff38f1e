import { resolve } from 'node:path';
import * as v from 'valibot';
import { DEFAULT_WEB_DIRECTORY } from './paths';
import { UserError } from './user-error';

const DEVELOPMENT_DATABASE_URL = 'postgres://localhost:5432/mikor_dev';

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  webDirectory: string;
  appStoreUrl?: string;
  playStoreUrl?: string;
}

// The messages omit the received value, because a URL may contain a password.
function createUrlSchema(protocolPattern: RegExp, message: string) {
  return v.pipe(
    v.string(message),
    v.check((url) => protocolPattern.test(url) && URL.canParse(url), message),
  );
}

const databaseUrlSchema = createUrlSchema(
  /^postgres(ql)?:\/\//,
  'Expected postgres://USER:PASSWORD@HOST:5432/DATABASE, with any #, / or ? in the password percent-encoded',
);
const storeUrlSchema = v.pipe(
  createUrlSchema(/^https:\/\//, 'Expected an https:// URL'),
  v.transform((url) => new URL(url).href),
);
const portSchema = v.pipe(
  v.string(),
  v.check(
    (text) => /^\d+$/.test(text) && Number(text) <= 65535,
    (issue) => `Expected an integer from 0 to 65535 but received ${issue.received}`,
  ),
  v.transform(Number),
);

const serverEnvironmentSchema = v.object({
  DATABASE_URL: v.optional(databaseUrlSchema, ''),
  HOST: v.optional(v.string(), '0.0.0.0'),
  PORT: v.optional(portSchema, '3000'),
  WEB_DIRECTORY: v.optional(v.string(), DEFAULT_WEB_DIRECTORY),
  APP_STORE_URL: v.optional(storeUrlSchema),
  PLAY_STORE_URL: v.optional(storeUrlSchema),
});

/** An empty variable counts as unset. */
function parseEnvironment<Schema extends v.GenericSchema>(schema: Schema, environment: NodeJS.ProcessEnv) {
  const result = v.safeParse(schema, Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.output;
  const lines = result.issues.map((issue) => `  ${v.getDotPath(issue)}: ${issue.message}`);
  throw new UserError(['Invalid configuration:', ...lines].join('\n'));
}

export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    webDirectory: resolve(variables.WEB_DIRECTORY),
    appStoreUrl: variables.APP_STORE_URL,
    playStoreUrl: variables.PLAY_STORE_URL,
  };
}

/** Commands default to the development database. The production server has no default. */
export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const schema = v.object({ DATABASE_URL: v.optional(databaseUrlSchema, DEVELOPMENT_DATABASE_URL) });
  return parseEnvironment(schema, environment).DATABASE_URL;
}
