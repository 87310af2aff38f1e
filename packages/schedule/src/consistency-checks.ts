import { countDaysSince, getBudapestDate } from './budapest-time';
import { HOUR_MS } from './duration';
import { LIMITS } from './limits';
import type { ScheduleSet, Stage } from './schedule';
import type { ValidationIssue } from './validation-error';

function findDuplicateIds(type: 'set' | 'stage', records: { id: string }[]): ValidationIssue[] {
  const seenIds = new Set<string>();
  const issues: ValidationIssue[] = [];
  records.forEach(({ id }, index) => {
    if (seenIds.has(id)) issues.push({ record: { type, index, id }, field: 'id', message: 'Expected a unique ID' });
    seenIds.add(id);
  });
  return issues;
}

function findSetIssues(set: ScheduleSet, index: number, stageIds: Set<string>): ValidationIssue[] {
  const issues: ValidationIssue[] = [];
  const addIssue = (field: keyof ScheduleSet, message: string) =>
    issues.push({ record: { type: 'set', index, id: set.id }, field, message });

  if (!stageIds.has(set.stageId)) addIssue('stageId', `Expected the ID of a stage but received "${set.stageId}"`);
  if (set.endsAt <= set.startsAt) addIssue('endsAt', 'Expected a time after startsAt');
  if (set.endsAt - set.startsAt > LIMITS.setDurationMs) {
    addIssue('endsAt', `Expected at most ${LIMITS.setDurationMs / HOUR_MS} hours after startsAt`);
  }
  const dayCount = countDaysSince(set.festivalDay, set.startsAt);
  if (dayCount !== 0 && dayCount !== 1) {
    const startDate = getBudapestDate(set.startsAt);
    addIssue('festivalDay', `Expected ${startDate} or the day before but received ${set.festivalDay}`);
  }
  return issues;
}

/** The rules that span several fields or records. */
export function findConsistencyIssues(stages: Stage[], sets: ScheduleSet[]): ValidationIssue[] {
  const stageIds = new Set(stages.map((stage) => stage.id));
  return [
    ...findDuplicateIds('stage', stages),
    ...findDuplicateIds('set', sets),
    ...sets.flatMap((set, index) => findSetIssues(set, index, stageIds)),
  ];
}
