import { LIMITS } from '@mikor/schedule';
import { UserError } from '../user-error';
import { formatCell, isBlank, type Cell } from './cell';
import { findHeader, resolveColumns, TITLE_FIELDS, type Field } from './columns';
import type { ImportOptions } from './options';

/** The columns that people merge across rows. */
const FILL_DOWN_FIELDS = ['date', 'festival_day', 'stage'] as const;

export const NO_SETS_MESSAGE = 'The file has no sets. Nothing was published.';

export interface TableRow {
  /** As a spreadsheet shows it, from 1. */
  rowNumber: number;
  /** A field whose column the file lacks is absent; an empty cell is ''. */
  cells: Partial<Record<Field, Cell>>;
  /** The first filled cell to the right of the header's last column. */
  excessCell?: Cell;
}

export interface Table {
  columnNames: Partial<Record<Field, string>>;
  rows: TableRow[];
  /** What was left unread, for the preview. */
  notes: string[];
}

/** A day heading or a footer: one filled cell, which neither names nor identifies a set. */
function isHeading(row: TableRow): boolean {
  const filledCount = Object.values(row.cells).filter((cell) => !isBlank(cell)).length;
  return filledCount === 1 && [...TITLE_FIELDS, 'id' as const].every((field) => isBlank(row.cells[field]));
}

/** A heading passes its text down only if the row below is empty in that column. */
function isUnusedHeading(row: TableRow, nextRow: TableRow | undefined): boolean {
  return (
    isHeading(row) && !FILL_DOWN_FIELDS.some((field) => !isBlank(row.cells[field]) && isBlank(nextRow?.cells[field]))
  );
}

function fillDown(rows: TableRow[]): void {
  let cellsAbove: TableRow['cells'] = {};
  for (const [index, row] of rows.entries()) {
    // Such a heading may name another day or stage in the wrong column, so the values above it end there.
    if (isUnusedHeading(row, rows[index + 1])) {
      cellsAbove = {};
      continue;
    }
    for (const field of FILL_DOWN_FIELDS) {
      if (isBlank(row.cells[field]) && cellsAbove[field] !== undefined) row.cells[field] = cellsAbove[field];
    }
    cellsAbove = row.cells;
  }
}

function formatHeadingNote({ rowNumber, cells }: TableRow): string {
  return `Row ${rowNumber} is not a set and was skipped: ${JSON.stringify(Object.values(cells).map(formatCell).join(''))}`;
}

export function buildTable(sheetRows: Cell[][], options: Pick<ImportOptions, 'column' | 'fillDown'>): Table {
  const header = findHeader(sheetRows, options.column);
  if (!header?.names.some(Boolean)) throw new UserError(NO_SETS_MESSAGE);
  const columns = Array.from(resolveColumns(header, options.column));

  const isEmpty = (row: Cell[]) => columns.every(([, index]) => isBlank(row[index]));
  const repeatsHeader = (row: Cell[]) => columns.every(([, index]) => formatCell(row[index]) === header.names[index]);
  const filledRows = sheetRows.flatMap((row, rowIndex): TableRow[] => {
    if (rowIndex <= header.rowIndex || isEmpty(row) || repeatsHeader(row)) return [];
    const cells = Object.fromEntries(columns.map(([field, index]) => [field, row[index] ?? '']));
    const excessCell = row.slice(header.names.length).find((cell) => !isBlank(cell));
    return [{ rowNumber: rowIndex + 1, cells, excessCell }];
  });

  const headings = new Set(filledRows.filter(isHeading));
  const notes = Array.from(headings, formatHeadingNote);
  const ignoredNames = header.names.filter((name, index) => name && !columns.some((column) => column[1] === index));
  if (ignoredNames.length > 0) {
    notes.unshift(`Ignored columns: ${JSON.stringify(ignoredNames)}. To read one, pass --column FIELD=HEADER.`);
  }
  if (options.fillDown) fillDown(filledRows);

  const rows = filledRows.filter((row) => !headings.has(row));
  if (rows.length === 0) throw new UserError(NO_SETS_MESSAGE);
  if (rows.length > LIMITS.setCount) {
    throw new UserError(`Expected at most ${LIMITS.setCount} sets but the file has ${rows.length}.`);
  }
  const columnNames = Object.fromEntries(columns.map(([field, index]) => [field, header.names[index]]));
  return { columnNames, rows, notes };
}
