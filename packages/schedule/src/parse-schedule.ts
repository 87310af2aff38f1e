import * as v from 'valibot';
import { findConsistencyIssues } from './consistency-checks';
import { groupSetsByDay } from './festival-days';
import { groupBy } from './group-by';
import { LIMITS } from './limits';
import { payloadSchema } from './payload-schema';
import { compareByStart, isAct, type FestivalDay, type Schedule, type ScheduleSet } from './schedule';
import { ScheduleValidationError, type ValidationIssue } from './validation-error';

function toValidationIssue(issue: v.BaseIssue<unknown>): ValidationIssue {
  const [collection, item, field] = issue.path ?? [];
  if (!item || (collection?.key !== 'sets' && collection?.key !== 'stages')) {
    return { field: v.getDotPath(issue) ?? 'payload', message: issue.message };
  }
  const id = v.is(v.object({ id: v.string() }), item.value) ? item.value.id : undefined;
  return {
    record: { type: collection.key === 'sets' ? 'set' : 'stage', index: Number(item.key), id },
    field: field ? String(field.key) : 'value',
    message: issue.message,
  };
}

function assertPayloadSize(input: unknown): void {
  const byteCount = new TextEncoder().encode(JSON.stringify(input)).length;
  if (byteCount <= LIMITS.payloadBytes) return;
  const message = `Expected at most ${LIMITS.payloadBytes} bytes of JSON but received ${byteCount}`;
  throw new ScheduleValidationError([{ field: 'payload', message }]);
}

function listFestivalDays(sets: ScheduleSet[]): FestivalDay[] {
  return groupSetsByDay(sets).map((group) => ({
    date: group.date,
    startsAt: Math.min(...group.sets.map((set) => set.startsAt)),
    endsAt: Math.max(...group.sets.map((set) => set.endsAt)),
  }));
}

/** Validates a `GET /schedule` payload. Throws a ScheduleValidationError that lists the invalid fields. */
export function parseSchedule(input: unknown): Schedule {
  assertPayloadSize(input);
  const result = v.safeParse(payloadSchema, input);
  if (!result.success) throw new ScheduleValidationError(result.issues.map(toValidationIssue));

  const { scheduleVersion, festival, stages, sets } = result.output;
  const issues = findConsistencyIssues(stages, sets);
  if (issues.length > 0) throw new ScheduleValidationError(issues);

  stages.sort((first, second) => first.sortOrder - second.sortOrder);
  sets.sort(compareByStart);
  const firstAct = sets.find(isAct);
  const [firstDay, ...laterDays] = listFestivalDays(sets);
  if (!firstAct || !firstDay) {
    throw new ScheduleValidationError([{ field: 'sets', message: 'Expected at least one act' }]);
  }

  return {
    scheduleVersion,
    festival,
    stages,
    sets,
    days: [firstDay, ...laterDays],
    firstAct,
    stagesById: new Map(stages.map((stage) => [stage.id, stage])),
    setsById: new Map(sets.map((set) => [set.id, set])),
    setsByStageId: groupBy(sets, (set) => set.stageId),
  };
}
