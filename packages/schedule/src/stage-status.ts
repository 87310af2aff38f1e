import { getTodayDate } from './festival-days';
import { LIMITS } from './limits';
import { getStageSets, isAct, type Instant, type Schedule, type ScheduleSet } from './schedule';

export type StageActivity =
  | { kind: 'act'; act: ScheduleSet }
  | { kind: 'break'; endsAt: Instant }
  | { kind: 'notStarted'; firstAct: ScheduleSet }
  | { kind: 'finishedForDay' }
  | { kind: 'finishedForFestival' };

export interface StageStatus {
  activity: StageActivity;
  nextAct: ScheduleSet | undefined;
}

/** Binary search over chronological `sets`; the widget timeline calls it at every set boundary. */
function countStartedSets(sets: ScheduleSet[], now: Instant): number {
  let low = 0;
  let high = sets.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sets[middle]?.startsAt ?? Infinity) <= now) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Among overlapping sets, the act that started last; a break only if no act is running. */
export function findCurrentSet(schedule: Schedule, stageId: string, now: Instant): ScheduleSet | undefined {
  const sets = getStageSets(schedule, stageId);
  let runningBreak: ScheduleSet | undefined;
  for (let index = countStartedSets(sets, now) - 1; index >= 0; index--) {
    const set = sets[index];
    if (!set || now - set.startsAt >= LIMITS.setDurationMs) break;
    if (set.endsAt <= now) continue;
    if (isAct(set)) return set;
    runningBreak ??= set;
  }
  return runningBreak;
}

/** The earliest act that starts after `now`, so never the current one. */
export function findNextAct(schedule: Schedule, stageId: string, now: Instant): ScheduleSet | undefined {
  const sets = getStageSets(schedule, stageId);
  for (let index = countStartedSets(sets, now); index < sets.length; index++) {
    const set = sets[index];
    if (set && isAct(set)) return set;
  }
  return undefined;
}

function getActivity(schedule: Schedule, stageId: string, now: Instant, nextAct?: ScheduleSet): StageActivity {
  const currentSet = findCurrentSet(schedule, stageId, now);
  if (currentSet && isAct(currentSet)) return { kind: 'act', act: currentSet };

  const sets = getStageSets(schedule, stageId);
  const lastStartedDay = sets[countStartedSets(sets, now) - 1]?.festivalDay;
  // Break records and unrecorded gaps up to the day's next act read as one break.
  if (nextAct && nextAct.festivalDay === lastStartedDay) return { kind: 'break', endsAt: nextAct.startsAt };
  if (currentSet) return { kind: 'break', endsAt: currentSet.endsAt };
  if (!nextAct) return { kind: 'finishedForFestival' };
  if (lastStartedDay === getTodayDate(schedule, now)) return { kind: 'finishedForDay' };
  return { kind: 'notStarted', firstAct: nextAct };
}

export function getStageStatus(schedule: Schedule, stageId: string, now: Instant): StageStatus {
  const nextAct = findNextAct(schedule, stageId, now);
  return { activity: getActivity(schedule, stageId, now, nextAct), nextAct };
}

/** The elapsed fraction of `set`, from 0 to 1. */
export function getProgress(set: ScheduleSet, now: Instant): number {
  return Math.min(1, Math.max(0, (now - set.startsAt) / (set.endsAt - set.startsAt)));
}
