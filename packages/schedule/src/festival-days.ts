import { countDaysSince, getBudapestDate } from './budapest-time';
import { groupBy } from './group-by';
import { isRunning, type FestivalDay, type Instant, type IsoDate, type Schedule, type ScheduleSet } from './schedule';

export interface DayGroup {
  date: IsoDate;
  sets: ScheduleSet[];
}

/** Groups by `festivalDay`, in date order. The order within a group is kept. */
export function groupSetsByDay(sets: readonly ScheduleSet[]): DayGroup[] {
  const groups = groupBy(sets, (set) => set.festivalDay);
  return Array.from(groups, ([date, daySets]) => ({ date, sets: daySets })).sort((first, second) =>
    first.date < second.date ? -1 : 1,
  );
}

/** Where two ranges contain `now`, the later day wins. */
function findRunningDay(schedule: Schedule, now: Instant): FestivalDay | undefined {
  return schedule.days.filter((day) => isRunning(day, now)).pop();
}

/** The day that the grid opens on: the running day, else the upcoming one, else the first. */
export function findCurrentDay(schedule: Schedule, now: Instant): FestivalDay {
  return findRunningDay(schedule, now) ?? schedule.days.find((day) => day.startsAt > now) ?? schedule.days[0];
}

/** The date that a visitor calls today: the running festival day, also after midnight, else the calendar date. */
export function getTodayDate(schedule: Schedule, now: Instant): IsoDate {
  return findRunningDay(schedule, now)?.date ?? getBudapestDate(now);
}

/** Such a set is labelled with its night ("Friday night, 01:00"). */
export function startsAfterMidnight(set: Pick<ScheduleSet, 'festivalDay' | 'startsAt'>): boolean {
  return countDaysSince(set.festivalDay, set.startsAt) > 0;
}
