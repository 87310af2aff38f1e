import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { PACKAGE_DIRECTORY } from '../helpers/child-process';
import { readSets, readTitles, readVersion } from '../helpers/fixtures';
import { createCsv, payload, TITLES } from '../helpers/four-acts';
import { createSetAt } from '../helpers/plan-rows';
import { setUpCommand } from '../helpers/schedule-command';

describe('publishing', () => {
  test('the first import creates the tables', async () => {
    const { database, importFile } = await setUpCommand();
    await importFile('all.json', payload, '--yes');
    expect(await readTitles(database)).toEqual(TITLES);
  });

  test("the documentation's templates import into an empty database", async () => {
    const { database, importPath } = await setUpCommand();
    await importPath(join(PACKAGE_DIRECTORY, '../../docs/templates/festival.json'), '--yes');
    await importPath(join(PACKAGE_DIRECTORY, '../../docs/templates/sets.csv'), '--yes');
    expect(await readSets(database)).toHaveLength(5);
  });

  test('a spreadsheet needs a festival first', async () => {
    const { importFile } = await setUpCommand();
    await expect(importFile('sets.csv', createCsv(), '--yes')).rejects.toThrow('from a JSON file first');
  });

  test.each([
    ['an unchanged file', createCsv(), ['--yes']],
    ['--dry-run', createCsv({ dust: '' }), ['--yes', '--dry-run']],
    ['the answer no', createCsv({ dust: '' }), []],
  ])('%s leaves the version', async (_, csv, options) => {
    const { database, importFile } = await setUpCommand(payload, () => 'no');
    const previousVersion = await readVersion(database);
    await importFile('sets.csv', csv, ...options);
    expect(await readVersion(database)).toBe(previousVersion);
  });

  test('one invalid row keeps the valid changes unpublished', async () => {
    const { database, importFile } = await setUpCommand(payload);
    const csv = createCsv({ dust: '', added: '2026-08-14,Dome,12:00,13:00,Neon' });
    await expect(importFile('sets.csv', csv, '--yes')).rejects.toThrow('Nothing was published');
    expect(await readTitles(database)).toEqual(TITLES);
  });

  test('nothing is published if the backup cannot be saved', async () => {
    const { database, directory, importFile } = await setUpCommand(payload);
    const options = ['--yes', '--backup-directory', join(directory, 'sets.csv')];
    await expect(importFile('sets.csv', createCsv({ dust: '' }), ...options)).rejects.toThrow('Cannot save');
    expect(await readTitles(database)).toEqual(TITLES);
  });

  test('an SQL edit during the question is not overwritten', async () => {
    let questionCount = 0;
    const { database, importFile } = await setUpCommand(payload, async () => {
      if (questionCount++ === 0) await database.query("UPDATE sets SET genre = 'Edited' WHERE id = 'lumen'");
      return 'yes';
    });
    await importFile('sets.csv', createCsv({ dust: '' }));
    expect(await database.query('SELECT id, genre FROM sets WHERE genre IS NOT NULL')).toEqual([
      { id: 'lumen', genre: 'Edited' },
    ]);
  });

  test('a removed set returns with its ID and its stored values', async () => {
    const { database, importFile } = await setUpCommand(payload);
    const previousSets = await readSets(database);
    await importFile('sets.csv', createCsv({ dust: '' }), '--yes');
    await importFile('sets.csv', createCsv(), '--yes');
    expect(await readSets(database)).toEqual(previousSets);
  });
});

describe('removing a whole day or stage', () => {
  test.each([
    ['atlas', 'the day Saturday 2026-08-15'],
    ['tide', 'the stage wadi'],
  ])('without %s, the file is refused', async (id, removal) => {
    const { importFile } = await setUpCommand(payload);
    await expect(importFile('sets.csv', createCsv({ [id]: '' }), '--yes')).rejects.toThrow(`would remove ${removal}.`);
  });

  test('is refused when only the night of the day remains, under the next date', async () => {
    const sets = [...payload.sets, createSetAt('owl', 'Owl', '16T01:00', { festivalDay: '2026-08-15' })];
    const { importFile } = await setUpCommand({ ...payload, sets });
    const csv = createCsv({ atlas: '2026-08-16,Oasis,01:00,02:00,Owl' });
    await expect(importFile('sets.csv', csv, '--yes', '--date-basis', 'calendar')).rejects.toThrow(
      'would remove the day Saturday 2026-08-15.',
    );
  });

  test('is refused when only a break remains', async () => {
    const { importFile } = await setUpCommand(payload);
    const csv = createCsv({ tide: '2026-08-14,Wadi,22:00,23:00,Break' });
    await expect(importFile('sets.csv', csv, '--yes')).rejects.toThrow('would remove the stage wadi.');
  });

  test('is refused for JSON too', async () => {
    const { importFile } = await setUpCommand(payload);
    const document = { festival: payload.festival, stages: payload.stages.slice(0, 2) };
    await expect(importFile('stages.json', document, '--yes')).rejects.toThrow('the stage yoga-terrace');
  });

  test('is refused when the festival row is missing', async () => {
    const { database, importFile } = await setUpCommand(payload);
    await database.query('DELETE FROM festivals');
    await expect(importFile('stages.json', { ...payload, sets: undefined }, '--yes')).rejects.toThrow(
      'but no festival',
    );
  });

  test('works with --allow-removals', async () => {
    const { database, importFile } = await setUpCommand(payload);
    await importFile('sets.csv', createCsv({ atlas: '' }), '--yes', '--allow-removals');
    expect(await readTitles(database)).toEqual(['Lumen', 'Dust', 'Tide']);
  });
});

describe('a new title in the slot of an old one', () => {
  const csv = createCsv({ dust: '2026-08-14,Oasis,21:00,22:00,Dusk' });
  const readId = async (database) => (await database.query("SELECT id FROM sets WHERE title_en = 'Dusk'"))[0].id;
  const OUTCOMES = [
    ['keep-id', 'dust'],
    ['new-id', 'dusk-2026-08-14'],
  ];

  test('stops --yes and names the option', async () => {
    const { importFile } = await setUpCommand(payload);
    await expect(importFile('sets.csv', csv, '--yes')).rejects.toThrow(/Row 3: "Dust" → "Dusk".*--title-change/s);
  });

  test.each(OUTCOMES)('with --title-change %s has the ID %s', async (policy, id) => {
    const { database, importFile } = await setUpCommand(payload);
    await importFile('sets.csv', csv, '--yes', '--title-change', policy);
    expect(await readId(database)).toBe(id);
  });

  test.each(OUTCOMES)('after the answer %s has the ID %s', async (answer, id) => {
    const { database, importFile } = await setUpCommand(payload, (question) =>
      question.includes('Dusk') ? answer : 'yes',
    );
    await importFile('sets.csv', csv);
    expect(await readId(database)).toBe(id);
  });
});
