import { expect, test } from 'vitest';
import { readDatabaseUrl, readServerConfig } from '../src/config';

const DATABASE_URL = 'postgres://localhost/mikor';

test('the server needs DATABASE_URL', () => {
  expect(() => readServerConfig({})).toThrow('DATABASE_URL: Expected postgres://');
});

test('commands default to the development database', () => {
  expect(readDatabaseUrl({})).toBe('postgres://localhost:5432/mikor_dev');
});

test('an empty variable takes its default', () => {
  expect(readServerConfig({ DATABASE_URL, PORT: '', APP_STORE_URL: '' })).toMatchObject({
    port: 3000,
    host: '0.0.0.0',
    appStoreUrl: undefined,
  });
});

test('every invalid variable is reported at once', () => {
  const environment = { DATABASE_URL, PORT: '70000', PLAY_STORE_URL: 'http://store.example' };
  expect(() => readServerConfig(environment)).toThrow(/PORT: .*"70000"\n.*PLAY_STORE_URL: Expected an https/);
});

test('an invalid DATABASE_URL is not echoed', () => {
  expect(() => readServerConfig({ DATABASE_URL: 'mysql://user:secret@localhost/db' })).toThrow(
    /^(?!.*secret).*DATABASE_URL/s,
  );
});
