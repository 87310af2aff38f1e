import { getMinutesBetween } from './duration';
import { compareByStart, type ScheduleSet } from './schedule';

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

/** Maps the ID of each of `favouriteActs` to the others that it clashes with, by start time. */
export function findClashes(favouriteActs: readonly ScheduleSet[]): Map<string, ScheduleSet[]> {
  const clashes = new Map<string, ScheduleSet[]>();
  // A sweep by start time compares each act only with those still running.
  let runningActs: ScheduleSet[] = [];
  for (const act of [...favouriteActs].sort(compareByStart)) {
    const clashingActs = findClashingActs(act, runningActs);
    for (const clashingAct of clashingActs) clashes.get(clashingAct.id)?.push(act);
    clashes.set(act.id, clashingActs);
    runningActs = [...clashingActs, act];
  }
  return clashes;
}
