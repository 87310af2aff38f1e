import { expect, test } from 'vitest';
import { readDelimited } from '../../src/import/read-delimited';
import { buildTable } from '../../src/import/table';
import { HEADER, planCsv } from '../helpers/plan-rows';

const ROW = '2026-08-14,Oasis,21:00,22:00,Lumen';
const EXPECTED_SETS = [{ stageId: 'oasis', titleEn: 'Lumen', startsAt: '2026-08-14T21:00:00+02:00' }];

test.each([
  ['semicolons', ['Dátum;Színpad;Kezdés;Vége;Előadó', '2026. 08. 14.;Oasis;21:00;22:00;Lumen']],
  ['tabs', ['date\tstage\tgenre\tstart\tend\ttitle', '2026-08-14\tOasis\t\t21:00\t22:00\tLumen']],
  ['title rows and empty rows', ['Programme; final; really', '', HEADER, ',,,,', ROW, '']],
  ['another column order and case', ['ARTIST,End,START,Stage,DATE', 'Lumen,22:00,21:00,Oasis,2026-08-14']],
  ['spaces after the commas', ['date, stage, start, end, title', '2026-08-14, Oasis, 21:00, 22:00, "Lumen"']],
  ['a repeated header', [HEADER, ROW, HEADER]],
  ['a weekday column beside the date', [`day,${HEADER}`, `Day 3,${ROW}`]],
  ['a day heading', [HEADER, 'FRIDAY,,,,', ROW]],
])('reads a file with %s', async (_, lines) => {
  expect(await planCsv(lines)).toMatchObject(EXPECTED_SETS);
});

test('--column names the columns that are not recognised', async () => {
  const column = { date: 'Tag', stage: 'Bühne', start: 'Von', end: 'Bis', title: 'Wer' };
  expect(await planCsv(['Tag,Bühne,Von,Bis,Wer', ROW], { column })).toMatchObject(EXPECTED_SETS);
});

test.each([
  ['no recognised column', 'Tag,Bühne,Von,Bis,Wer', /"Tag","Bühne".*Expected a title or id column.*--column/s],
  ['two title columns', `${HEADER},artist`, 'Several columns could be the title: title, artist'],
  ['an end but no start', 'date,stage,Von,end,title', 'Expected a start column'],
])('rejects a header with %s', async (_, header, message) => {
  await expect(planCsv([header, ROW])).rejects.toThrow(message);
});

test('ignored columns and skipped rows are noted', () => {
  const { notes } = buildTable(readDelimited(`${HEADER},url\n${ROW},x\nTotal: 1`), {});
  expect(notes).toEqual([expect.stringContaining('["url"]'), 'Row 3 is not a set and was skipped: "Total: 1"']);
});

const MERGED_LINES = [HEADER, ROW, ',,22:00,23:00,Dust'];

test('the empty cells of a merged range name --fill-down', async () => {
  await expect(planCsv(MERGED_LINES)).rejects.toThrow(/Row 3, .*--fill-down/);
});

test('--fill-down takes the date and the stage from above', async () => {
  const [, set] = await planCsv(MERGED_LINES, { fillDown: true });
  expect(set).toMatchObject({ stageId: 'oasis', startsAt: '2026-08-14T22:00:00+02:00' });
});

test('--fill-down takes the date and the stage from headings', async () => {
  const lines = [HEADER, ROW, 'Saturday,,,,', ',Wadi,,,', ',,22:00,23:00,Dust'];
  const [, set] = await planCsv(lines, { fillDown: true });
  expect(set).toMatchObject({ stageId: 'wadi', startsAt: '2026-08-15T22:00:00+02:00' });
});

test('--fill-down does not carry a date past a day heading in another column', async () => {
  const lines = ['stage,date,start,end,title', 'Oasis,Friday,21:00,22:00,A', 'SATURDAY,,,,', 'Oasis,,22:00,23:00,B'];
  await expect(planCsv(lines, { fillDown: true })).rejects.toThrow('Row 4, column "date", value "": Expected a date');
});

test('a second table with more columns does not hide the first', async () => {
  const lines = [HEADER, ROW, '', `${HEADER},genre`, '2026-08-15,Oasis,21:00,22:00,Dust,Dub'];
  await expect(planCsv(lines)).rejects.toThrow('Row 5, value "Dub": Expected no more cells than the header has');
});

test.each([[[]], [[HEADER, '']]])('a file with no sets is refused: %j', async (lines) => {
  await expect(planCsv(lines)).rejects.toThrow('The file has no sets');
});

test('a file with too many sets is refused', async () => {
  await expect(planCsv([HEADER, ...Array(5001).fill(ROW)])).rejects.toThrow('at most 5000 sets but the file has 5001');
});

test('an unclosed quote names its row', async () => {
  await expect(planCsv([HEADER, ROW, '2026-08-14,Oasis,22:00,23:00,"Dust', ROW])).rejects.toThrow(
    'Row 3 is not valid CSV',
  );
});

test('an unquoted delimiter does not shorten a title silently', async () => {
  await expect(planCsv([HEADER, `${ROW}, Live`])).rejects.toThrow('Row 2, value "Live": Expected no more cells');
});
