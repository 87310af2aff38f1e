import dayjs from 'dayjs';
import type { Instant, ScheduleSet } from './schedule';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Elapsed minutes, rounded up so that the result is zero only once `to` is reached. */
export function getMinutesBetween(from: Instant, to: Instant): number {
  return Math.max(0, Math.ceil(dayjs(to).diff(from, 'minute', true)));
}

/** Rounded up. The snapshot calls it for every set, so it creates no dayjs object. */
export function getDurationMinutes(set: Pick<ScheduleSet, 'startsAt' | 'endsAt'>): number {
  return Math.ceil((set.endsAt - set.startsAt) / MINUTE_MS);
}
