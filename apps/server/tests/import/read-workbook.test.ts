import { expect, test } from 'vitest';
import { readWorkbook } from '../../src/import/read-workbook';
import { HEADER, planRows } from '../helpers/plan-rows';
import { createWorkbook } from '../helpers/workbook';

const HEADER_ROW = HEADER.split(',');
const AUGUST_14 = 46_248;
const DAYS_FROM_1900_TO_1904 = 1462;
const EXPECTED_SETS = [{ startsAt: '2026-08-14T21:20:00+02:00', endsAt: '2026-08-15T00:00:00+02:00' }];

async function planWorkbook(rows, options?) {
  return planRows(await readWorkbook(createWorkbook({ Sets: rows }, options)));
}

test.each([
  ['date and time cells', [{ date: AUGUST_14 }, 'Oasis', { time: 0.888_888_888_888_888 }, { time: 0 }, 'A']],
  ['a time cell of 24:00', [{ date: AUGUST_14 }, 'Oasis', '21:20', { time: 1 }, 'A']],
  ['date-time cells', [null, 'Oasis', { dateTime: AUGUST_14 + 0.888_888_888_8 }, { dateTime: AUGUST_14 + 1 }, 'A']],
  ['numbers typed as 14.08 and 21.20', [14.08, 'Oasis', 21.2, 24, 'A']],
])('reads %s', async (_, row) => {
  expect(await planWorkbook([HEADER_ROW, row])).toMatchObject(EXPECTED_SETS);
});

test('reads the 1904 date system', async () => {
  const row = [{ date: AUGUST_14 - DAYS_FROM_1900_TO_1904 }, 'Oasis', { time: 64 / 72 }, { time: 1 }, 'A'];
  expect(await planWorkbook([HEADER_ROW, row], { date1904: true })).toMatchObject(EXPECTED_SETS);
});

test('reads a title that is a number', async () => {
  expect(await planWorkbook([HEADER_ROW, ['Friday', 'Oasis', '21:00', '22:00', 808]])).toMatchObject([
    { titleEn: '808' },
  ]);
});

test('a title that became a date is an error in the row that the spreadsheet shows', async () => {
  const rows = [[], [], HEADER_ROW, [], ['Friday', 'Oasis', '21:00', '22:00', { date: AUGUST_14 }]];
  await expect(planWorkbook(rows)).rejects.toThrow(/Row 5, column "title".*turned this cell into a date/);
});

test('empty sheets are ignored', async () => {
  expect(await readWorkbook(createWorkbook({ Empty: [], Sets: [['a']] }))).toEqual([['a']]);
});

const twoSheets = createWorkbook({ Draft: [['a']], Final: [['b']] });

test('several filled sheets need --sheet', async () => {
  await expect(readWorkbook(twoSheets)).rejects.toThrow('"Draft", "Final". Choose one with --sheet');
});

test('--sheet selects a sheet', async () => {
  expect(await readWorkbook(twoSheets, 'final')).toEqual([['b']]);
});

test('an unknown --sheet lists the sheets', async () => {
  await expect(readWorkbook(twoSheets, 'Other')).rejects.toThrow('Expected one of "Draft", "Final"');
});

test('a file that is not a workbook gets a message', async () => {
  await expect(readWorkbook(Buffer.from(HEADER))).rejects.toThrow('Cannot read the file as an XLSX workbook');
});
