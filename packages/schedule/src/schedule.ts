/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A calendar date as `YYYY-MM-DD`. */
export type IsoDate = string;

export interface Festival {
  id: string;
  nameHu: string;
  nameEn: string;
  timezone: 'Europe/Budapest';
  gatesOpenAt: Instant;
  openingDay: IsoDate;
  lastSetEndsAt: Instant;
  scheduleVersion: number;
  updatedAt: Instant;
}

export interface Stage {
  id: string;
  nameHu: string;
  nameEn: string;
  sortOrder: number;
  lat: number;
  lng: number;
}

export interface ScheduleSet {
  id: string;
  stageId: string;
  kind: 'act' | 'break';
  titleHu: string;
  titleEn: string;
  descriptionHu?: string;
  descriptionEn?: string;
  genre?: string;
  startsAt: Instant;
  endsAt: Instant;
  festivalDay: IsoDate;
}

/** A festival day and its range, from the first start to the last end of its sets. */
export interface FestivalDay {
  date: IsoDate;
  startsAt: Instant;
  endsAt: Instant;
}

/** A validated payload with its lookup tables. Stages are in `sortOrder`; sets and days are chronological. */
export interface Schedule {
  scheduleVersion: number;
  festival: Festival;
  stages: Stage[];
  sets: ScheduleSet[];
  days: [FestivalDay, ...FestivalDay[]];
  firstAct: ScheduleSet;
  stagesById: ReadonlyMap<string, Stage>;
  setsById: ReadonlyMap<string, ScheduleSet>;
  setsByStageId: ReadonlyMap<string, ScheduleSet[]>;
}

export function getStage(schedule: Schedule, stageId: string): Stage {
  const stage = schedule.stagesById.get(stageId);
  if (!stage) throw new Error(`Unknown stageId "${stageId}"`);
  return stage;
}

export function getStageSets(schedule: Schedule, stageId: string): ScheduleSet[] {
  return schedule.setsByStageId.get(stageId) ?? [];
}

export function isAct(set: ScheduleSet): boolean {
  return set.kind === 'act';
}

export function isRunning(interval: { startsAt: Instant; endsAt: Instant }, now: Instant): boolean {
  return interval.startsAt <= now && now < interval.endsAt;
}

export function compareByStart(first: ScheduleSet, second: ScheduleSet): number {
  return first.startsAt - second.startsAt || first.endsAt - second.endsAt;
}
