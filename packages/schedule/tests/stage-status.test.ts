import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findCurrentSet, findNextAct, getProgress, getStageSets, getStageStatus, isAct } from '../src';
import { scheduleArbitrary } from './support/arbitraries';
import { createAct, createBreak, createScheduleOf, toInstant } from './support/builders';

const schedule = createScheduleOf(
  createAct('first', 'Fri 19:00', 'Fri 20:00'),
  createAct('second', 'Fri 20:00', 'Fri 21:00'),
  createBreak('changeover', 'Fri 21:00', 'Fri 21:30'),
  createAct('third', 'Fri 21:30', 'Fri 22:30'),
  createAct('night', 'Fri 23:00', 'Sat 01:00'),
  createAct('saturday', 'Sat 18:00', 'Sat 19:00'),
  createAct('wadi-night', 'Sat 01:00', 'Sat 04:00', { stageId: 'wadi' }),
);

function getOasisStatus(time, statusSchedule = schedule) {
  return getStageStatus(statusSchedule, 'oasis', toInstant(time));
}

describe('getStageStatus', () => {
  test.each([
    ['Fri 19:00', 'first', 'second'],
    ['Fri 19:59:59', 'first', 'second'],
    ['Fri 20:00', 'second', 'third'],
    ['Sat 00:30', 'night', 'saturday'],
    ['Sat 18:00', 'saturday', undefined],
  ])('at %s the current act is %s and the next is %s', (time, expectedId, expectedNextId) => {
    const { activity, nextAct } = getOasisStatus(time);
    expect(activity).toMatchObject({ kind: 'act', act: { id: expectedId } });
    expect(nextAct?.id).toBe(expectedNextId);
  });

  test('a break record is a break until its end', () => {
    expect(getOasisStatus('Fri 21:00').activity).toEqual({ kind: 'break', endsAt: toInstant('Fri 21:30') });
  });

  test('a gap within a festival day is a break until the next act', () => {
    expect(getOasisStatus('Fri 22:30').activity).toEqual({ kind: 'break', endsAt: toInstant('Fri 23:00') });
  });

  test('a break record and the gap after it are one break', () => {
    const gapSchedule = createScheduleOf(
      createBreak('lunch', 'Fri 12:00', 'Fri 13:00'),
      createAct('afternoon', 'Fri 14:00', 'Fri 15:00'),
    );
    const { activity } = getOasisStatus('Fri 12:30', gapSchedule);
    expect(activity).toEqual({ kind: 'break', endsAt: toInstant('Fri 14:00') });
  });

  test("a break record after the day's last act is a break until its own end", () => {
    const nightSchedule = createScheduleOf(
      createBreak('quiet-hours', 'Sat 04:00', 'Sat 09:00'),
      createAct('saturday', 'Sat 18:00', 'Sat 19:00'),
    );
    const { activity } = getOasisStatus('Sat 05:00', nightSchedule);
    expect(activity).toEqual({ kind: 'break', endsAt: toInstant('Sat 09:00') });
  });

  test.each([
    ['Thu 12:00', 'first'],
    ['Fri 18:59:59', 'first'],
    ['Sat 04:00', 'saturday'],
  ])('at %s the stage has not started and gives the act %s', (time, expectedId) => {
    expect(getOasisStatus(time).activity).toMatchObject({ kind: 'notStarted', firstAct: { id: expectedId } });
  });

  test('the stage has finished for the day while another stage plays on', () => {
    expect(getOasisStatus('Sat 01:00')).toMatchObject({
      activity: { kind: 'finishedForDay' },
      nextAct: { id: 'saturday' },
    });
  });

  test('the stage has finished for the festival after its last act', () => {
    expect(getOasisStatus('Sat 19:00')).toEqual({ activity: { kind: 'finishedForFestival' }, nextAct: undefined });
  });

  test('a stage without sets has finished for the festival', () => {
    expect(getStageStatus(schedule, 'yoga-terrace', toInstant('Fri 20:00')).activity.kind).toBe('finishedForFestival');
  });
});

describe('findCurrentSet', () => {
  const overlapSchedule = createScheduleOf(
    createAct('installation', 'Fri 10:00', 'Sat 10:00'),
    createAct('talk', 'Fri 12:00', 'Fri 13:00'),
    createBreak('lunch', 'Fri 14:00', 'Fri 15:00'),
  );

  test.each([
    ['the overlapping act that started last', 'Fri 12:30', 'talk'],
    ['the longer act again once the later one ends', 'Fri 13:00', 'installation'],
    ['a running act rather than a later break', 'Fri 14:30', 'installation'],
    ['a 24-hour act until its last second', 'Sat 09:59:59', 'installation'],
    ['nothing once every set has ended', 'Sat 10:00', undefined],
  ])('finds %s', (_, time, expectedId) => {
    expect(findCurrentSet(overlapSchedule, 'oasis', toInstant(time))?.id).toBe(expectedId);
  });
});

test('the current and the next set agree with a linear search at every start and end', () => {
  fc.assert(
    fc.property(scheduleArbitrary, (randomSchedule) => {
      const sets = getStageSets(randomSchedule, 'oasis');
      for (const now of sets.flatMap((set) => [set.startsAt - 1, set.startsAt, set.endsAt])) {
        const runningSets = sets.filter((set) => set.startsAt <= now && now < set.endsAt);
        expect(findCurrentSet(randomSchedule, 'oasis', now)).toBe(runningSets.findLast(isAct) ?? runningSets.at(-1));
        expect(findNextAct(randomSchedule, 'oasis', now)).toBe(sets.find((set) => isAct(set) && set.startsAt > now));
      }
    }),
  );
});

test.each([
  ['Fri 18:00', 0],
  ['Fri 19:15', 0.25],
  ['Fri 21:00', 1],
])('getProgress of a set from 19:00 to 20:00 at %s is %d', (time, expected) => {
  expect(getProgress(schedule.firstAct, toInstant(time))).toBe(expected);
});
