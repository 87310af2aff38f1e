import { addDays, getBudapestDate, getBudapestMidnight } from './budapest-time';
import { getStageSets, type Instant, type Schedule } from './schedule';

/** The instants at which the phase or today's date changes, for every stage alike. */
export function listFestivalBoundaries(schedule: Schedule): Instant[] {
  const { gatesOpenAt, lastSetEndsAt } = schedule.festival;
  // "Today" and "tomorrow" shift at the midnights around a festival day and on the day of the gates.
  const dates = [getBudapestDate(gatesOpenAt), ...schedule.days.map((day) => day.date)];
  const midnights = dates.flatMap((date) => [-1, 0, 1].map((offset) => getBudapestMidnight(addDays(date, offset))));
  const dayLimits = schedule.days.flatMap((day) => [day.startsAt, day.endsAt]);
  return [gatesOpenAt, schedule.firstAct.startsAt, lastSetEndsAt, ...midnights, ...dayLimits];
}

/** Every instant at which the stage's status can change, ascending and distinct. */
export function listStageBoundaries(schedule: Schedule, stageId: string, festivalBoundaries: Instant[]): Instant[] {
  const boundaries = new Set(festivalBoundaries);
  for (const set of getStageSets(schedule, stageId)) boundaries.add(set.startsAt).add(set.endsAt);
  return Array.from(boundaries).sort((first, second) => first - second);
}
