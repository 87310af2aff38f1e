import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';
import { isRunning, type Instant, type IsoDate } from './schedule';

dayjs.extend(utc);

export const FESTIVAL_TIME_ZONE = 'Europe/Budapest';

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** The EU changes its clocks on the last Sunday of the month at 01:00 UTC. */
function getClockChange(year: number, monthIndex: number): Instant {
  const lastDayOfMonth = new Date(Date.UTC(year, monthIndex + 1, 0));
  return lastDayOfMonth.getTime() - lastDayOfMonth.getUTCDay() * DAY_MS + HOUR_MS;
}

const summerTimeByYear = new Map<number, { startsAt: Instant; endsAt: Instant }>();

function getSummerTime(year: number) {
  let summerTime = summerTimeByYear.get(year);
  if (!summerTime) {
    summerTime = { startsAt: getClockChange(year, MARCH_INDEX), endsAt: getClockChange(year, OCTOBER_INDEX) };
    summerTimeByYear.set(year, summerTime);
  }
  return summerTime;
}

/** Replaces dayjs's timezone plugin, whose use of Intl yields wrong minutes on Hermes for iOS. */
export function getBudapestOffsetMinutes(instant: Instant): number {
  return isRunning(getSummerTime(new Date(instant).getUTCFullYear()), instant) ? 120 : 60;
}

/** Shifts `instant` so that its UTC fields read as the Budapest wall clock. */
function toWallClock(instant: Instant): number {
  return instant + getBudapestOffsetMinutes(instant) * MINUTE_MS;
}

/** `HH:mm` in Budapest. The snapshot calls it several times per set, so it creates no dayjs object. */
export function formatBudapestTime(instant: Instant): string {
  const wallClock = new Date(toWallClock(instant));
  return `${String(wallClock.getUTCHours()).padStart(2, '0')}:${String(wallClock.getUTCMinutes()).padStart(2, '0')}`;
}

export function getBudapestDate(instant: Instant): IsoDate {
  return dayjs.utc(toWallClock(instant)).toISOString().slice(0, 10);
}

/** The number of calendar days from `date` to the Budapest date of `instant`. */
export function countDaysSince(date: IsoDate, instant: Instant): number {
  return Math.floor((toWallClock(instant) - Date.parse(date)) / DAY_MS);
}

/** The instant at which `date` begins in Budapest. */
export function getBudapestMidnight(date: IsoDate): Instant {
  // The clocks change at 01:00 UTC, so midnight UTC and midnight in Budapest have the same offset.
  const utcMidnight = Date.parse(date);
  return utcMidnight - getBudapestOffsetMinutes(utcMidnight) * MINUTE_MS;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export interface DateParts {
  /** 0 is January. */
  monthIndex: number;
  dayOfMonth: number;
  /** 0 is Sunday. */
  weekdayIndex: number;
}

export function getDateParts(date: IsoDate): DateParts {
  const day = new Date(date);
  return { monthIndex: day.getUTCMonth(), dayOfMonth: day.getUTCDate(), weekdayIndex: day.getUTCDay() };
}
