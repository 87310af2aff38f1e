import { getMinutesBetween } from './duration';
import { getStageSets, isAct, compareByStart, type Instant, type Schedule, type ScheduleSet } from './schedule';

export type FestivalPhase = 'pre' | 'opening' | 'live' | 'post';

export function getFestivalPhase(schedule: Schedule, now: Instant): FestivalPhase {
  if (now < schedule.festival.gatesOpenAt) return 'pre';
  if (now >= schedule.festival.lastSetEndsAt) return 'post';
  return now >= schedule.firstAct.startsAt ? 'live' : 'opening';
}

export interface Countdown {
  days: number;
  hours: number;
  minutes: number;
}

/** Elapsed time until the first act. */
export function getCountdown(schedule: Schedule, now: Instant): Countdown {
  const totalMinutes = getMinutesBetween(now, schedule.firstAct.startsAt);
  const totalHours = Math.floor(totalMinutes / 60);
  return { days: Math.floor(totalHours / 24), hours: totalHours % 24, minutes: totalMinutes % 60 };
}

/** The first act of each stage that plays on the first act's festival day, by start time. */
export function listOpeningActs(schedule: Schedule): ScheduleSet[] {
  return schedule.stages
    .flatMap((stage) => getStageSets(schedule, stage.id).find(isAct) ?? [])
    .filter((act) => act.festivalDay === schedule.firstAct.festivalDay)
    .sort(compareByStart);
}
