import { describe, expect, test } from 'vitest';
import { createCsv, payload, ROWS } from '../helpers/four-acts';
import { setUpCommand } from '../helpers/schedule-command';

describe('the preview', () => {
  test('lists the changes, the overlaps and the day of a sunrise set', async () => {
    const { importFile } = await setUpCommand(payload);
    const csv = createCsv({
      lumen: '2026-08-14,Wadi,21:30,22:30,Lumen',
      dust: '2026-08-15,Oasis,05:00,06:00,Sunrise',
      atlas: ROWS.atlas.toUpperCase(),
    });
    const output = await importFile('sets.csv', csv, '--dry-run', '--date-basis', 'calendar');
    expect(output.split('\n').slice(1)).toEqual([
      'Added (1):',
      '  "Sunrise": oasis, Saturday 2026-08-15 05:00–06:00, festival day Friday 2026-08-14',
      'Moved (1):',
      '  "Lumen": oasis, Friday 2026-08-14 20:00–21:00 → wadi, Friday 2026-08-14 21:30–22:30',
      'Renamed (1):',
      '  "Atlas" → "ATLAS": oasis, Saturday 2026-08-15 20:00–21:00',
      'Removed (1):',
      '  "Dust": oasis, Friday 2026-08-14 21:00–22:00',
      'Overlaps on one stage (1):',
      '  "Tide": wadi, Friday 2026-08-14 22:00–23:00 overlaps "Lumen", until 22:30',
      'Sets: 1 added, 1 moved, 1 renamed, 0 edited, 1 removed; 4 in total.',
      'Nothing was published.',
    ]);
  });

  test('points out a duplicate row', async () => {
    const { importFile } = await setUpCommand(payload);
    expect(await importFile('sets.csv', createCsv({ copy: ROWS.dust }), '--dry-run')).toContain('is listed twice');
  });

  test('warns when a title comes with a new ID', async () => {
    const { importFile } = await setUpCommand(payload);
    const sets = payload.sets.map((set) => ({ ...set, id: set.id.replace('dust', 'other') }));
    expect(await importFile('all.json', { ...payload, sets }, '--dry-run')).toMatch(
      /loses its favourites.*\n.*"dust" → "other"/,
    );
  });

  test('warns when two acts swap their IDs', async () => {
    const { importFile } = await setUpCommand(payload);
    const csv = 'id,title\nlumen,Dust\ndust,Lumen\ntide,Tide\natlas,Atlas';
    expect(await importFile('sets.csv', csv, '--dry-run')).toMatch(/loses its favourites \(2\)/);
  });
});
