import { addDays, type IsoDate, type ScheduleSet } from '@mikor/schedule';
import { cleanLine, unescapeFormula } from '../spreadsheet-text';
import { CellError, formatCell, isBlank, type Cell } from './cell';
import { TITLE_FIELDS, type Field } from './columns';
import type { FestivalCalendar } from './festival-calendar';
import type { IssueList } from './issue-list';
import { isBreakTitle, toMatchKey } from './match-key';
import { parseDateCell, parseTimeCell, splitTimeRange, type CellTime } from './parse-time';
import { MERGED_CELL_HINT } from './stage-resolver';
import type { TableRow } from './table';

const ACT_KIND_KEYS = ['act', 'fellepes', 'eloadas'];

/** `any` is the column that names no language. */
export interface LocalizedCells {
  any?: string;
  hu?: string;
  en?: string;
}

/** A value is undefined if the file lacks its column, which leaves the stored value alone. */
export interface ParsedRow {
  source: TableRow;
  id?: string;
  stageId?: string;
  kind?: ScheduleSet['kind'];
  titles: LocalizedCells;
  descriptions: LocalizedCells;
  genre?: string;
  date?: IsoDate;
  festivalDay?: IsoDate;
  start?: CellTime;
  end?: CellTime;
}

export interface RowContext {
  calendar: FestivalCalendar;
  resolveStageId: (name: string) => string;
  issues: IssueList;
}

function parseText(cell: Cell): string {
  if (cell instanceof Date) throw new CellError('Expected text, but the spreadsheet turned this cell into a date');
  const text = formatCell(cell);
  if (/^#(REF!|NAME\?|NÉV\?|VALUE!|ÉRTÉK!|HIV!|N\/A|HIÁNYZIK|DIV\/0!|ERROR!)$/.test(text)) {
    throw new CellError('Expected text, but this is the error of a formula');
  }
  if (text.includes('\0')) throw new CellError('Expected text without NUL characters');
  return unescapeFormula(text);
}

function parseLine(cell: Cell): string {
  return cleanLine(parseText(cell));
}

function parseKind(cell: Cell): ScheduleSet['kind'] | undefined {
  const text = formatCell(cell);
  if (text === '') return undefined;
  if (isBreakTitle(text)) return 'break';
  if (ACT_KIND_KEYS.includes(toMatchKey(text))) return 'act';
  throw new CellError('Expected act or break');
}

function parseTimes(row: TableRow, { calendar, issues }: RowContext) {
  const { cells } = row;
  const readDate = (field: Field) =>
    isBlank(cells[field]) ? undefined : issues.checkCell(row, field, (cell) => parseDateCell(cell, calendar));
  const readTime = (field: Field, cell: Cell | undefined) =>
    cell === undefined ? undefined : issues.checkCell(row, field, () => parseTimeCell(cell, calendar));

  const range = cells.end === undefined ? splitTimeRange(cells.start ?? '') : undefined;
  const start = readTime('start', range?.[0] ?? cells.start);
  const end = readTime('end', range?.[1] ?? cells.end);
  const festivalDay = readDate('festival_day');
  const date = readDate('date');

  if (start && !start.date && isBlank(cells.date) && isBlank(cells.festival_day)) {
    const hint = cells.date === undefined ? 'Name its column with --column date=HEADER' : MERGED_CELL_HINT;
    issues.addCellIssue(row, 'date', `Expected a date. ${hint}`);
  }
  if (start?.date && date && date !== start.date && date !== addDays(start.date, -1)) {
    issues.addCellIssue(row, 'date', `Expected ${start.date}, the date of the start, or the day before`);
  }
  return { date, festivalDay, start, end };
}

export function parseRow(row: TableRow, context: RowContext): ParsedRow {
  const { issues, resolveStageId } = context;
  const readCell = <Value>(field: Field, parse: (cell: Cell) => Value) =>
    row.cells[field] === undefined ? undefined : issues.checkCell(row, field, parse);

  if (row.excessCell !== undefined) {
    const value = JSON.stringify(formatCell(row.excessCell));
    issues.addRowIssue(row, `value ${value}: Expected no more cells than the header has. Quote text with a delimiter`);
  }
  const titleCells = TITLE_FIELDS.flatMap((field) => row.cells[field] ?? []);
  if (titleCells.length > 0 && titleCells.every(isBlank)) issues.addCellIssue(row, 'title', 'Expected a title');
  return {
    source: row,
    id: readCell('id', parseLine) || undefined,
    stageId: readCell('stage', (cell) => resolveStageId(parseLine(cell))),
    kind: readCell('kind', parseKind),
    titles: {
      any: readCell('title', parseLine),
      hu: readCell('title_hu', parseLine),
      en: readCell('title_en', parseLine),
    },
    descriptions: {
      any: readCell('description', parseText),
      hu: readCell('description_hu', parseText),
      en: readCell('description_en', parseText),
    },
    genre: readCell('genre', parseLine),
    ...parseTimes(row, context),
  };
}

export function listTitles({ titles }: ParsedRow): string[] {
  return [titles.any, titles.en, titles.hu].flatMap((title) => title || []);
}
