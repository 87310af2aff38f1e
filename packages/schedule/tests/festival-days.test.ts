import { describe, expect, test } from 'vitest';
import { findCurrentDay, getTodayDate, groupSetsByDay, startsAfterMidnight } from '../src';
import { createAct, createScheduleOf, listIds, toInstant } from './support/builders';

const schedule = createScheduleOf(
  createAct('thursday', 'Thu 18:00', 'Thu 22:00'),
  createAct('friday', 'Fri 18:00', 'Fri 23:00'),
  createAct('friday-night', 'Sat 00:00', 'Sat 08:00'),
  createAct('saturday', 'Sat 07:00', 'Sat 20:00', { stageId: 'wadi' }),
);

describe('findCurrentDay', () => {
  test.each([
    ['the first day before the festival', 'Tue 12:00', '2026-08-13'],
    ['the upcoming day between two grids', 'Thu 22:00', '2026-08-14'],
    ['the previous date after midnight', 'Sat 01:30', '2026-08-14'],
    ['the later day where two grids overlap', 'Sat 07:00', '2026-08-15'],
    ['the first day after the festival', 'Sat 20:00', '2026-08-13'],
  ])('is %s', (_, time, expected) => {
    expect(findCurrentDay(schedule, toInstant(time)).date).toBe(expected);
  });
});

describe('getTodayDate', () => {
  test('is the running festival day after midnight', () => {
    expect(getTodayDate(schedule, toInstant('Sat 01:30'))).toBe('2026-08-14');
  });

  test('is the Budapest date between two grids', () => {
    expect(getTodayDate(schedule, toInstant('Thu 23:59'))).toBe('2026-08-13');
    expect(getTodayDate(schedule, toInstant('Fri 00:00'))).toBe('2026-08-14');
  });
});

test('groupSetsByDay groups by festivalDay in date order and keeps the order within a day', () => {
  const groups = groupSetsByDay([...schedule.sets].reverse());
  expect(groups.map(({ date, sets }) => [date, listIds(sets)])).toEqual([
    ['2026-08-13', ['thursday']],
    ['2026-08-14', ['friday-night', 'friday']],
    ['2026-08-15', ['saturday']],
  ]);
});

test.each([
  ['Fri 23:59', false],
  ['Sat 00:00', true],
])("startsAfterMidnight for Friday's set at %s is %s", (time, expected) => {
  expect(startsAfterMidnight({ festivalDay: '2026-08-14', startsAt: toInstant(time) })).toBe(expected);
});
