import { formatBudapestTime, getBudapestDate, getDateParts, type IsoDate, type ScheduleSet } from '@mikor/schedule';

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export function formatDate(date: IsoDate): string {
  return `${WEEKDAY_NAMES[getDateParts(date).weekdayIndex]} ${date}`;
}

/** JSON quoting keeps control characters away from the terminal. */
export function formatTitle({ titleHu, titleEn }: ScheduleSet): string {
  return Array.from(new Set([titleHu, titleEn]), (title) => JSON.stringify(title)).join(' / ');
}

/** The date is the calendar date of the start. */
export function formatSlot({ stageId, startsAt, endsAt }: ScheduleSet): string {
  return `${stageId}, ${formatDate(getBudapestDate(startsAt))} ${formatBudapestTime(startsAt)}–${formatBudapestTime(endsAt)}`;
}

export function formatSet(set: ScheduleSet): string {
  return `${formatTitle(set)}: ${formatSlot(set)}`;
}
