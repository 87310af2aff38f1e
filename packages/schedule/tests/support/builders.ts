import { createSchedule, createSet } from '../../dev';
import { parseSchedule, ScheduleValidationError } from '../../src';

const DATES = {
  Tue: '2026-08-11',
  Wed: '2026-08-12',
  Thu: '2026-08-13',
  Fri: '2026-08-14',
  Sat: '2026-08-15',
  Sun: '2026-08-16',
};

/** Converts a calendar weekday and Budapest time in the festival's week, such as "Fri 21:00". */
function toDateTime(weekdayTime) {
  const [weekday, time] = weekdayTime.split(' ');
  return `${DATES[weekday]}T${time}+02:00`;
}

export function toInstant(weekdayTime) {
  return Date.parse(toDateTime(weekdayTime));
}

export function createAct(id, start, end, overrides = {}) {
  return createSet({ id, startsAt: toDateTime(start), endsAt: toDateTime(end), ...overrides });
}

export function createBreak(id, start, end, overrides = {}) {
  return createAct(id, start, end, { kind: 'break', ...overrides });
}

export function createScheduleOf(...sets) {
  return createSchedule({ sets });
}

export function createFavourite(setId, overrides = {}) {
  return { setId, createdAt: 0, deleted: false, changedAt: 0, ...overrides };
}

export function listIds(records) {
  return records.map((record) => record.id);
}

/** Empty if `payload` is valid. Any error other than a ScheduleValidationError propagates. */
export function listIssues(payload) {
  try {
    parseSchedule(payload);
    return [];
  } catch (error) {
    if (error instanceof ScheduleValidationError) return error.issues;
    throw error;
  }
}
