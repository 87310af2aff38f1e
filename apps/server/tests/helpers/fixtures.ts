import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase, startTestServer } from '../../dev';

// Each function releases what it creates when the calling test ends.

export async function setUpDatabase(payload?) {
  const database = await createTemporaryDatabase(payload);
  onTestFinished(() => database.drop());
  return database;
}

export async function setUpServer(databaseUrl, environment = {}) {
  const server = await startTestServer({ DATABASE_URL: databaseUrl, ...environment });
  onTestFinished(() => server.stop());
  const request = (path, options?) => fetch(server.origin + path, { redirect: 'manual', ...options });
  return {
    ...server,
    request,
    fetchSchedule: async () => (await request('/schedule')).json(),
    fetchHealth: async () => (await request('/health')).json(),
  };
}

export async function setUpDirectory(files = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'mikor-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(directory, name)), { recursive: true });
    await writeFile(join(directory, name), content);
  }
  return directory;
}

export async function readVersion(database) {
  const [row] = await database.query('SELECT schedule_version FROM festivals');
  return Number(row.schedule_version);
}

export function readSets(database) {
  return database.query('SELECT * FROM sets ORDER BY id');
}

export async function readTitles(database) {
  return (await database.query('SELECT title_en FROM sets ORDER BY starts_at')).map((row) => row.title_en);
}
