import { createPayload } from '@mikor/schedule/dev';
import { expect, test } from 'vitest';
import { startNode } from '../helpers/child-process';
import { readTitles, setUpDatabase, setUpDirectory } from '../helpers/fixtures';

async function runImport(options, input?) {
  const database = await setUpDatabase();
  const directory = await setUpDirectory({ 'all.json': JSON.stringify(createPayload()) });
  const environment = { DATABASE_URL: database.url, INIT_CWD: directory };
  return {
    database,
    ...(await startNode(['scripts/schedule.js', 'import', 'all.json', ...options], environment, input).result),
  };
}

test('a relative path resolves from the directory where npm was run', async () => {
  const { database, exitCode } = await runImport(['--yes']);
  expect([exitCode, await readTitles(database)]).toEqual([0, ['Lumen Caravan']]);
});

test('the question repeats until the answer is a choice', async () => {
  const { output } = await runImport([], 'maybe\n\ny\n');
  expect(output).toMatch(/(Publish these changes\? \[yes\/no\] ){3}Published version/);
});

test('without an answer, the command fails and names --yes', async () => {
  const { database, exitCode, output } = await runImport([]);
  expect([exitCode, output, await readTitles(database)]).toEqual([1, expect.stringContaining('pass --yes'), []]);
});

test.each([
  ['--column', 'colour=Farbe', 'Expected FIELD=HEADER'],
  ['--day-start', '18:00', 'Expected a time from 00:00 to 12:00'],
  ['--encoding', 'ansi', 'Expected an encoding such as'],
])('%s %s is rejected', async (option, value, message) => {
  expect(await runImport([option, value])).toMatchObject({ exitCode: 1, output: expect.stringContaining(message) });
});
