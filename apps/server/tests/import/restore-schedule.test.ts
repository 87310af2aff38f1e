import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readSets } from '../helpers/fixtures';
import { createCsv, payload } from '../helpers/four-acts';
import { setUpCommand } from '../helpers/schedule-command';

const FESTIVAL_DOCUMENT = { festival: payload.festival, stages: payload.stages };

test.each([
  ['a schedule', 'SELECT'],
  ['a festival without sets', 'DELETE FROM sets'],
  [
    'a set that is far from the festival',
    "UPDATE sets SET starts_at = '2026-12-24 20:00', ends_at = '2026-12-24 21:00', festival_day = '2026-12-24' WHERE id = 'atlas'",
  ],
])('the printed command restores %s', async (_, statement) => {
  const { database, importFile, runPrintedCommand } = await setUpCommand(payload);
  await database.query(statement);
  const previousSets = await readSets(database);
  const output = await importFile('sets.csv', createCsv({ dust: '2026-08-16,Oasis,12:00,13:00,Neon' }), '--yes');
  await runPrintedCommand(output);
  expect(await readSets(database)).toEqual(previousSets);
});

test('the printed command refuses another database', async () => {
  const { importFile } = await setUpCommand(payload);
  const output = await importFile('sets.csv', createCsv({ dust: '' }), '--yes');
  const other = await setUpCommand(payload);
  await expect(other.runPrintedCommand(output)).rejects.toThrow('Set DATABASE_URL as it was for the import');
});

test('after a wrong new-id and a restore, keep-id keeps the original ID', async () => {
  const { database, importFile, runPrintedCommand } = await setUpCommand(payload);
  const csv = createCsv({ dust: '2026-08-14,Oasis,21:00,22:00,Dusk' });
  await runPrintedCommand(await importFile('sets.csv', csv, '--yes', '--title-change', 'new-id'));
  await importFile('sets.csv', csv, '--yes', '--title-change', 'keep-id');
  expect(await database.query("SELECT id FROM sets WHERE title_en = 'Dusk'")).toEqual([{ id: 'dust' }]);
});

test('an added act that a restore removes returns with its ID', async () => {
  const { database, importFile, runPrintedCommand } = await setUpCommand(payload);
  await runPrintedCommand(
    await importFile('sets.csv', createCsv({ neon: '2026-08-14,Oasis,12:00,13:00,Neon' }), '--yes'),
  );
  await importFile('sets.csv', createCsv({ neon: '2026-08-15,Oasis,12:00,13:00,Neon' }), '--yes');
  expect(await database.query("SELECT id FROM sets WHERE title_en = 'Neon'")).toEqual([{ id: 'neon-2026-08-14' }]);
});

test('a file without "sets" is not a backup', async () => {
  const { directory, importFile, runCommand } = await setUpCommand(payload);
  await importFile('festival.json', FESTIVAL_DOCUMENT, '--dry-run');
  await expect(runCommand('restore', join(directory, 'festival.json'), '--yes')).rejects.toThrow('Expected a backup');
});
