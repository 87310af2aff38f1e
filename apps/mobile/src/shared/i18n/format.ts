import {
  DAY_MS,
  formatBudapestTime,
  getBudapestDate,
  getDateParts,
  getDurationMinutes,
  getMinutesBetween,
  startsAfterMidnight,
  type Instant,
  type IsoDate,
  type ScheduleSet,
  type StageActivity,
} from '@mikor/schedule';
import type { Catalogue } from './catalogues';

type Interval = Pick<ScheduleSet, 'startsAt' | 'endsAt'>;
type SetStart = Pick<ScheduleSet, 'startsAt' | 'festivalDay'>;

const DAYS_PER_WEEK = 7;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** An accessible name from the parts that apply. */
export function joinLabelParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** "21:00–22:30" */
export function formatTimeRange({ startsAt, endsAt }: Interval): string {
  return `${formatBudapestTime(startsAt)}–${formatBudapestTime(endsAt)}`;
}

/** "1 h 30 min" */
export function formatDuration(totalMinutes: number, { dates }: Catalogue): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return dates.formatMinutes(minutes);
  return minutes === 0 ? dates.formatHours(hours) : `${dates.formatHours(hours)} ${dates.formatMinutes(minutes)}`;
}

export function formatSetDuration(set: ScheduleSet, strings: Catalogue): string {
  return formatDuration(getDurationMinutes(set), strings);
}

/** "50 min left" */
export function formatTimeLeft({ endsAt }: Interval, now: Instant, strings: Catalogue): string {
  return strings.now.formatTimeLeft(formatDuration(getMinutesBetween(now, endsAt), strings));
}

/** "Wed 12 Aug, 18:00" */
export function formatDateTime(instant: Instant, { dates }: Catalogue): string {
  return `${dates.formatShortDate(getDateParts(getBudapestDate(instant)))}, ${formatBudapestTime(instant)}`;
}

/** "18:05" on the calendar date of `now`, otherwise with the date. */
export function formatRecentTime(instant: Instant, now: Instant, strings: Catalogue): string {
  const isToday = getBudapestDate(instant) === getBudapestDate(now);
  return isToday ? formatBudapestTime(instant) : formatDateTime(instant, strings);
}

function appendNight(day: string, set: SetStart, { dates }: Catalogue): string {
  return startsAfterMidnight(set) ? dates.formatNight(day) : day;
}

/** "Fri" or "Fri night" */
export function formatShortSetDay(set: SetStart, strings: Catalogue): string {
  return appendNight(strings.dates.formatShortWeekday(getDateParts(set.festivalDay)), set, strings);
}

/** "Friday" or "Friday night" */
export function formatSetWeekday(set: SetStart, strings: Catalogue): string {
  return appendNight(strings.dates.formatWeekday(getDateParts(set.festivalDay)), set, strings);
}

/** "Friday, 14 August" or "Friday night, 14 August" */
export function formatLongSetDay(set: SetStart, { dates }: Catalogue): string {
  const date = getDateParts(set.festivalDay);
  return startsAfterMidnight(set) ? dates.formatLongNight(date) : dates.formatLongDate(date);
}

/** "Fri 14 Aug" or "Fri 14 Aug night" */
function formatSetDate(set: SetStart, strings: Catalogue): string {
  return appendNight(strings.dates.formatShortDate(getDateParts(set.festivalDay)), set, strings);
}

function countDaysUntil(set: SetStart, today: IsoDate): number {
  return (Date.parse(set.festivalDay) - Date.parse(today)) / DAY_MS;
}

/** "Thu 07:00". From a week away a weekday is ambiguous, so the date is added. */
export function prefixDayUnlessToday(timeText: string, set: SetStart, today: IsoDate, strings: Catalogue): string {
  if (set.festivalDay === today) return timeText;
  const isWithinWeek = Math.abs(countDaysUntil(set, today)) < DAYS_PER_WEEK;
  return `${isWithinWeek ? formatShortSetDay(set, strings) : formatSetDate(set, strings)} ${timeText}`;
}

function formatStageStart(firstAct: ScheduleSet, today: IsoDate, strings: Catalogue): string {
  const dayCount = countDaysUntil(firstAct, today);
  if (dayCount <= 0) return strings.now.formatStartsAt(formatBudapestTime(firstAct.startsAt));
  if (dayCount === 1 && !startsAfterMidnight(firstAct)) return strings.now.startsTomorrow;
  const formatDay = dayCount < DAYS_PER_WEEK ? formatSetWeekday : formatSetDate;
  return strings.now.formatStartsOn(formatDay(firstAct, strings));
}

/** The headline of a stage without a running act, on Now and in the widgets. */
export function formatIdleActivity(
  activity: Exclude<StageActivity, { kind: 'act' }>,
  today: IsoDate,
  strings: Catalogue,
): string {
  switch (activity.kind) {
    case 'break':
      return strings.now.formatBreakUntil(formatBudapestTime(activity.endsAt));
    case 'notStarted':
      return formatStageStart(activity.firstAct, today, strings);
    case 'finishedForDay':
      return strings.now.finishedForDay;
    case 'finishedForFestival':
      return strings.now.finishedForFestival;
  }
}
