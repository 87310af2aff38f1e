import { parseSchedule, ScheduleValidationError, type ValidationIssue } from '@mikor/schedule';

interface UncheckedPayload {
  sets: unknown[];
}

function runValidator(payload: UncheckedPayload): ValidationIssue[] {
  try {
    parseSchedule(payload);
    return [];
  } catch (error) {
    if (!(error instanceof ScheduleValidationError)) throw error;
    // The festival and its stages may be imported before there are any sets.
    return error.issues.filter(({ field }) => field !== 'sets' || payload.sets.length > 0);
  }
}

/** parseSchedule checks consistency only once every field is well-formed, so the well-formed sets get a second pass. */
export function findPayloadIssues(payload: UncheckedPayload): ValidationIssue[] {
  const issues = runValidator(payload);
  const invalidIndexes = new Set(issues.flatMap(({ record }) => (record?.type === 'set' ? [record.index] : [])));
  if (invalidIndexes.size === 0) return issues;

  const otherIndexes = Array.from(payload.sets.keys()).filter((index) => !invalidIndexes.has(index));
  const otherIssues = runValidator({ ...payload, sets: otherIndexes.map((index) => payload.sets[index]) });
  return issues.concat(
    otherIssues.flatMap(({ record, ...issue }) =>
      record?.type === 'set' ? [{ ...issue, record: { ...record, index: otherIndexes[record.index] ?? -1 } }] : [],
    ),
  );
}
