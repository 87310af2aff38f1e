import { DAY_MS, HOUR_MS, type Instant, type IsoDate } from '@mikor/schedule';
import { formatInstant } from '../programme';
import { formatWallClock, listInstants, toWallClock, type WallClock } from '../wall-clock';
import { CellError } from './cell';
import type { IssueList } from './issue-list';
import type { DateBasis } from './options';
import type { ParsedRow } from './parse-row';
import type { CellTime } from './parse-time';

/** An end before the start that gives a longer set is more likely a typo than the next day. */
const MAX_OVERNIGHT_HOURS = 12;

export interface TimedRow extends ParsedRow {
  startsAt?: Instant;
  endsAt?: Instant;
}

function toInstant(wallClock: WallClock, offset?: number): Instant {
  if (offset !== undefined) return wallClock - offset;
  const [instant, laterInstant] = listInstants(wallClock);
  if (instant === undefined) {
    throw new CellError(`Expected a time that exists, but the clock change skips ${formatWallClock(wallClock)}`);
  }
  if (laterInstant !== undefined) {
    const choices = `${formatInstant(instant)} or ${formatInstant(laterInstant)}`;
    throw new CellError(`Expected ${choices}, because the clock change repeats this hour`);
  }
  return instant;
}

function resolveStart(row: ParsedRow, start: CellTime, dateBasis: DateBasis, dayStart: number): Instant | undefined {
  if (start.date) return toInstant(Date.parse(start.date) + start.clock, start.offset);
  const date = row.date ?? row.festivalDay;
  if (!date) return undefined;
  const isNextDate = start.clock < dayStart && (dateBasis === 'festival-day' || !row.date);
  return toInstant(Date.parse(date) + start.clock + (isNextDate ? DAY_MS : 0));
}

function resolveEnd(end: CellTime, startClock: number, startsAt: Instant): Instant {
  if (end.date) return toInstant(Date.parse(end.date) + end.clock, end.offset);
  const start = toWallClock(startsAt);
  const endOnStartDate = start - (start % DAY_MS) + (end.clock % DAY_MS);
  // 24:00 and later say by themselves that they are on the next day, unless the start is written that way too.
  const isNextDayExplicit = end.clock >= DAY_MS && startClock < DAY_MS;
  const isWholeDay = startClock === 0 && end.clock === DAY_MS;
  if (endOnStartDate >= start && !isWholeDay) return toInstant(endOnStartDate);

  const endsAt = toInstant(endOnStartDate + DAY_MS);
  if (!isNextDayExplicit && endsAt - startsAt > MAX_OVERNIGHT_HOURS * HOUR_MS) {
    throw new CellError(
      `Expected a time after the start, or at most ${MAX_OVERNIGHT_HOURS} hours later on the next day. ` +
        'For a longer set, write the end with its date',
    );
  }
  return endsAt;
}

export function resolveTimes(row: ParsedRow, dateBasis: DateBasis, dayStart: number, issues: IssueList): TimedRow {
  const { source, start, end } = row;
  const startsAt = start && issues.checkCell(source, 'start', () => resolveStart(row, start, dateBasis, dayStart));
  if (!start || startsAt === undefined || !end) return { ...row, startsAt };

  const endsAt = issues.checkCell(source, 'end', () => resolveEnd(end, start.clock, startsAt));
  if (endsAt !== undefined && endsAt <= startsAt) {
    issues.addCellIssue(source, 'end', `Expected an end after the start, ${formatInstant(startsAt)}`);
  }
  return { ...row, startsAt, endsAt };
}

/** A start before `dayStart` belongs to the previous date. */
export function getDefaultFestivalDay(startsAt: Instant, dayStart: number): IsoDate {
  return formatWallClock(toWallClock(startsAt) - dayStart).slice(0, 10);
}
