import { describe, expect, test } from 'vitest';
import { createSet } from '../dev';
import { DAY_MS, getCountdown, getFestivalPhase, listOpeningActs } from '../src';
import { createAct, createBreak, createScheduleOf, listIds, toInstant } from './support/builders';

const schedule = createScheduleOf(
  createBreak('sound-check', 'Wed 17:00', 'Wed 18:00'),
  createAct('opening', 'Wed 18:00', 'Wed 19:00', { stageId: 'wadi' }),
  createAct('oasis-first', 'Wed 20:00', 'Wed 21:00'),
  createAct('yoga-first', 'Thu 07:00', 'Thu 08:00', { stageId: 'yoga-terrace' }),
  createAct('closing', 'Sun 21:00', 'Sun 23:00'),
);

describe('getFestivalPhase', () => {
  test.each([
    ['Wed 11:59:59', 'pre'],
    ['Wed 12:00', 'opening'],
    ['Wed 17:59:59', 'opening'],
    ['Wed 18:00', 'live'],
    ['Fri 12:00', 'live'],
    ['Sun 22:59:59', 'live'],
    ['Sun 23:00', 'post'],
  ])('at %s is %s', (time, expected) => {
    expect(getFestivalPhase(schedule, toInstant(time))).toBe(expected);
  });

  test('stays opening after the opening day until the first act', () => {
    const lateSchedule = createScheduleOf(createAct('first', 'Fri 18:00', 'Fri 19:00'));
    expect(getFestivalPhase(lateSchedule, toInstant('Thu 12:00'))).toBe('opening');
  });

  test('is pre while an act plays before the gates open', () => {
    const earlySchedule = createScheduleOf(createAct('first', 'Wed 10:00', 'Wed 13:00'));
    expect(getFestivalPhase(earlySchedule, toInstant('Wed 11:00'))).toBe('pre');
  });
});

describe('getCountdown', () => {
  test('runs to the first act, not to the gates or a break', () => {
    expect(getCountdown(schedule, toInstant('Wed 12:00') - 3 * DAY_MS)).toEqual({ days: 3, hours: 6, minutes: 0 });
  });

  test('does not read zero before the act starts', () => {
    expect(getCountdown(schedule, toInstant('Wed 18:00') - 1)).toEqual({ days: 0, hours: 0, minutes: 1 });
  });

  test('stays at zero after the act starts', () => {
    expect(getCountdown(schedule, toInstant('Wed 18:30'))).toEqual({ days: 0, hours: 0, minutes: 0 });
  });

  test('counts elapsed time across a daylight-saving change', () => {
    const springSchedule = createScheduleOf(createSet({ startsAt: '2026-03-29T18:00:00+02:00' }));
    const now = Date.parse('2026-03-28T18:00:00+01:00');
    expect(getCountdown(springSchedule, now)).toEqual({ days: 0, hours: 23, minutes: 0 });
  });
});

test("listOpeningActs gives each stage's first act on the first day, by start time", () => {
  expect(listIds(listOpeningActs(schedule))).toEqual(['opening', 'oasis-first']);
});
