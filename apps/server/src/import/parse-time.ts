import { HOUR_MS, MINUTE_MS, type IsoDate } from '@mikor/schedule';
import { CellError, formatCell, restoreDateCell, type Cell } from './cell';
import type { FestivalCalendar } from './festival-calendar';
import { parseDate } from './parse-date';

const EXPECTED_TIME = 'Expected a time such as 21:30, 21.30, 9:30 PM or 2026-08-14T21:30';

/** Programmes write 01:00 at night as 25:00 too. */
const MAX_HOUR = 29;

const CLOCK = String.raw`(?<clock>\d{1,2}(?:[:.h]\d\d(?::\d\d(?:\.\d+)?)?)?(?: ?(?:[ap]\.? ?m\.?|h))?)`;
const OFFSET = String.raw`(?<offset>z|utc|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)`;
const TIME_CELL_PATTERNS = [
  `^${CLOCK}$`,
  String.raw`^${CLOCK} ?\((?<date>.+)\)$`,
  String.raw`^(?<date>.+?)(?:(?<=\d)t|,? )${CLOCK} ?${OFFSET}?$`,
].map((pattern) => new RegExp(pattern));
const CLOCK_PARTS = /^(?<hours>\d+)(?:[:.h](?<minutes>[0-5]\d)(?::(?<seconds>[0-5]\d[.\d]*))?)? ?(?<suffix>[aph]\D*)?$/;

export interface CellTime {
  /** Milliseconds after midnight; a day or more for 24:00 and later. */
  clock: number;
  date?: IsoDate;
  /** Milliseconds ahead of UTC. Without it, the time is Budapest time. */
  offset?: number;
}

/** Milliseconds after midnight, or undefined if `text` is not a time of day. */
export function parseClock(text: string): number | undefined {
  const { hours, minutes, seconds, suffix } = CLOCK_PARTS.exec(text)?.groups ?? {};
  if (!hours || (!minutes && !suffix)) return undefined;
  let hour = Number(hours);
  if (suffix && !suffix.startsWith('h')) {
    if (hour < 1 || hour > 12) return undefined;
    hour = (hour % 12) + (suffix.startsWith('p') ? 12 : 0);
  }
  if (hour > MAX_HOUR) return undefined;
  return hour * HOUR_MS + Number(minutes ?? 0) * MINUTE_MS + Math.floor(Number(seconds ?? 0) * 1000);
}

function parseOffset(text: string): number {
  const [, sign, hours = 0, minutes = 0] = /^([+-])(\d\d):?(\d\d)?$/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

/** Excel stores a typed 21.30 as the number 21.3. */
function formatNumberAsClock(value: number): string {
  const text = value.toFixed(2);
  // 21.5 can also be half past nine, and 0.75 an unformatted 18:00.
  if (Number(text) !== value || /\.(25|50|75)$/.test(text)) {
    throw new CellError('Expected a time with a colon, such as 21:30, because this number can mean several times');
  }
  return text;
}

function splitTimeCell(text: string) {
  const normalizedText = text.toLowerCase().replace(/\s+/g, ' ');
  const groups = TIME_CELL_PATTERNS.map((pattern) => pattern.exec(normalizedText)?.groups).find(Boolean);
  return { clock: parseClock(groups?.clock ?? ''), dateText: groups?.date, offsetText: groups?.offset };
}

/** A time of day, with a date before it or in brackets after it if the cell has one. */
export function parseTimeCell(cell: Cell, calendar: FestivalCalendar): CellTime {
  const value = restoreDateCell(cell);
  const text = typeof value === 'number' ? formatNumberAsClock(value) : formatCell(value);
  const { clock, dateText, offsetText } = splitTimeCell(text);
  if (clock === undefined) throw new CellError(EXPECTED_TIME);
  // In "Friday 10:00-11:30", the second half is an end and not an offset from UTC.
  if (/ \d\d?[:.]\d\d ?-\d+:\d\d$/.test(text)) {
    throw new CellError('Expected one time. For a range, put the date in a column of its own');
  }
  return {
    clock,
    date: dateText === undefined ? undefined : parseDate(dateText, calendar),
    offset: offsetText === undefined ? undefined : parseOffset(offsetText),
  };
}

/** A date. Workbooks and database exports append midnight to it. */
export function parseDateCell(cell: Cell, calendar: FestivalCalendar): IsoDate {
  const text = formatCell(restoreDateCell(cell));
  const { clock, dateText } = splitTimeCell(text);
  return parseDate(clock === 0 && dateText ? dateText : text, calendar);
}

/** The two halves of a cell such as `21:00–22:30`. */
export function splitTimeRange(cell: Cell): [start: string, end: string] | undefined {
  const [, start, end] = /^([\d:.hapm ]+?)\s*\p{Pd}\s*([\d:.hapm ]+)$/iu.exec(formatCell(cell)) ?? [];
  // In "9:00–10:30 PM" the start could be morning or evening.
  if (!start || !end || /m/i.test(start) !== /m/i.test(end)) return undefined;
  return [start, end];
}
