import { DAY_MS } from '@mikor/schedule';
import { cleanText } from '../spreadsheet-text';
import { formatWallClock } from '../wall-clock';

/** CSV has only strings. A Date from a workbook holds the wall clock in its UTC fields. */
export type Cell = string | number | Date;

/** Day 0 of Excel's two date systems. A cell that holds only a time counts from there. */
const EXCEL_EPOCH_1900 = Date.UTC(1899, 11, 30);
const EXCEL_EPOCH_1904 = Date.UTC(1904, 0, 1);

function formatDateCell(cell: Date): string {
  if (Number.isNaN(cell.getTime())) return String(cell);
  // Excel stores fractions of a day, so 21:30 can arrive as 21:29:59.999.
  const wallClock = Math.round(cell.getTime() / 1000) * 1000;
  const text = formatWallClock(wallClock);
  const epoch = [EXCEL_EPOCH_1900, EXCEL_EPOCH_1904].find((day) => wallClock >= day && wallClock < day + 2 * DAY_MS);
  if (epoch === undefined) return text;
  const hours = Number(text.slice(11, 13)) + (wallClock >= epoch + DAY_MS ? 24 : 0);
  return `${hours}${text.slice(13)}`;
}

export function formatCell(cell: Cell | undefined): string {
  return cell instanceof Date ? formatDateCell(cell) : cleanText(String(cell ?? ''));
}

/** Excel shows a date cell that has lost its format as a day count, such as 46248.875. */
export function restoreDateCell(cell: Cell): Cell {
  const text = formatCell(cell).replace(',', '.');
  return /^\d{5}(\.\d+)?$/.test(text) ? new Date(EXCEL_EPOCH_1900 + Number(text) * DAY_MS) : cell;
}

export function isBlank(cell: Cell | undefined): boolean {
  return formatCell(cell) === '';
}

/** Thrown by a cell parser. The message says what was expected; the caller adds the row, column and value. */
export class CellError extends Error {}
