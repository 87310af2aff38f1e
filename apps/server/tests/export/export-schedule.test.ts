import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createPayload, createSet, samplePayload } from '@mikor/schedule/dev';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { readSets } from '../helpers/fixtures';
import { createSetAt } from '../helpers/plan-rows';
import { setUpCommand } from '../helpers/schedule-command';

const FORMULA_TITLES = ['=SUM(A1)', '+Plus', '-Minus', '@Home', "'=Quoted"];
const formulaPayload = createPayload({
  sets: FORMULA_TITLES.map((title, index) => createSetAt(`-${index}`, title, `14T1${index}:00`)),
});
const edgeCasePayload = createPayload({
  sets: [
    createSetAt(' padded id', ' Padded  title ', '14T10:00', { descriptionHu: 'Első\r\nmásodik; "idézet", vége ' }),
    createSetAt('apostrophe', "'68", '14T11:00'),
    createSetAt('act-called-break', 'Break', '14T12:00'),
    createSetAt('sunrise', 'Sunrise', '15T05:00', { festivalDay: '2026-08-15' }),
    createSetAt('all-day', 'All day', '15T10:00', { endsAt: '2026-08-16T10:00:00+02:00' }),
    createSet({ id: 'seconds', startsAt: '2026-08-14T21:00:30.250+02:00' }),
    createSet({ id: 'repeated-hour', startsAt: '2026-10-25T02:30:00+02:00' }),
  ],
});

async function setUpExport(payload, name, ...options) {
  const command = await setUpCommand(payload);
  const filePath = join(command.directory, name);
  await command.runCommand('export', filePath, ...options);
  return { ...command, filePath };
}

test.each([
  ['the sample', 'all.json', 'comma', samplePayload],
  ['the sample', 'sets.csv', 'comma', samplePayload],
  ['the sample', 'sets.csv', 'semicolon', samplePayload],
  ['edge cases', 'all.json', 'comma', edgeCasePayload],
  ['edge cases', 'sets.csv', 'tab', edgeCasePayload],
])('importing %s from the export %s (%s) changes nothing', async (_, name, delimiter, payload) => {
  const { filePath, importPath } = await setUpExport(payload, name, '--delimiter', delimiter);
  expect(await importPath(filePath, '--yes')).toContain('No changes');
});

test('the CSV has a BOM, CRLF and Budapest times', async () => {
  const payload = createPayload({ sets: [createSetAt('a', 'Őz', '14T21:00')] });
  const { filePath } = await setUpExport(payload, 'sets.csv', '--delimiter', 'semicolon');
  expect(await readFile(filePath, 'utf8')).toBe(
    '\ufeffid;stage;festival_day;start;end;kind;title_hu;title_en;genre;description_hu;description_en\r\n' +
      'a;oasis;2026-08-14;2026-08-14 21:00;2026-08-14 22:00;act;Őz;Őz;;;\r\n',
  );
});

test('no CSV cell starts like a formula', async () => {
  const { filePath } = await setUpExport(formulaPayload, 'sets.csv', '--delimiter', 'comma');
  const cells = parse(await readFile(filePath), { bom: true }).flat();
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
});

test('titles that start like a formula survive an import into another database', async () => {
  const { database, filePath } = await setUpExport(formulaPayload, 'sets.csv');
  const other = await setUpCommand(createPayload());
  await other.importPath(filePath, '--yes');
  expect(await readSets(other.database)).toEqual(await readSets(database));
});

test('an existing file is not overwritten', async () => {
  const { filePath, runCommand } = await setUpExport(createPayload(), 'sets.csv');
  await expect(runCommand('export', filePath)).rejects.toThrow('Pass --force');
});

test('--force overwrites an existing file', async () => {
  const { database, filePath, runCommand } = await setUpExport(createPayload(), 'sets.csv');
  await database.query("UPDATE sets SET genre = 'Edited'");
  await runCommand('export', filePath, '--force');
  expect(await readFile(filePath, 'utf8')).toContain('Edited');
});
