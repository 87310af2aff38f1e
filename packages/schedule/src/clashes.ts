import { getMinutesBetween } from './duration';
import type { ScheduleSet } from './schedule';

function areClashing(first: ScheduleSet, second: ScheduleSet): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt && first.id !== second.id;
}

export function getOverlapMinutes(first: ScheduleSet, second: ScheduleSet): number {
  return getMinutesBetween(Math.max(first.startsAt, second.startsAt), Math.min(first.endsAt, second.endsAt));
}

/** The members of `favouriteActs` that overlap `act`. Sets that only touch do not clash. */
export function findClashingActs(act: ScheduleSet, favouriteActs: readonly ScheduleSet[]): ScheduleSet[] {
  return favouriteActs.filter((favouriteAct) => areClashing(act, favouriteAct));
}

/** Maps the ID of each of `favouriteActs` to the others that it clashes with. */
export function findClashes(favouriteActs: readonly ScheduleSet[]): Map<string, ScheduleSet[]> {
  return new Map(favouriteActs.map((act) => [act.id, findClashingActs(act, favouriteActs)]));
}
