import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findClashes, findClashingActs, getOverlapMinutes, isAct, listFavouriteActs } from '../src';
import { scheduleArbitrary } from './support/arbitraries';
import { createAct, createFavourite, createScheduleOf, listIds } from './support/builders';

const schedule = createScheduleOf(
  createAct('evening', 'Fri 22:00', 'Sat 00:30'),
  createAct('overlapping', 'Sat 00:29', 'Sat 01:00', { stageId: 'wadi' }),
  createAct('touching', 'Sat 00:30', 'Sat 02:00'),
);
const [evening, overlapping, touching] = schedule.sets;

describe('findClashingActs', () => {
  test('finds an overlap of one minute', () => {
    expect(findClashingActs(evening, [overlapping])).toEqual([overlapping]);
  });

  test('ignores a set that only touches', () => {
    expect(findClashingActs(evening, [touching])).toEqual([]);
  });

  test('ignores the act itself', () => {
    expect(findClashingActs(evening, [evening])).toEqual([]);
  });
});

describe('findClashes', () => {
  test('flags both sides of a clash, but not transitively', () => {
    expect(Object.fromEntries(findClashes([evening, overlapping, touching]))).toEqual({
      evening: [overlapping],
      overlapping: [evening, touching],
      touching: [overlapping],
    });
  });

  test('finds no clash with a favourite that left the schedule', () => {
    const favourites = [createFavourite('evening'), createFavourite('overlapping')];
    const nextSchedule = createScheduleOf(createAct('evening', 'Fri 22:00', 'Sat 00:30'));
    expect(findClashes(listFavouriteActs(nextSchedule, favourites))).toEqual(new Map([['evening', []]]));
  });

  test('finds exactly the pairs that overlap by more than 0 minutes, in any input order', () => {
    const actsArbitrary = scheduleArbitrary.chain(({ sets }) => fc.shuffledSubarray(sets.filter(isAct)));
    fc.assert(
      fc.property(actsArbitrary, (acts) => {
        const clashes = findClashes(acts);
        for (const act of acts) {
          const expected = acts.filter((other) => other !== act && getOverlapMinutes(act, other) > 0);
          expect(listIds(clashes.get(act.id)).sort()).toEqual(listIds(expected).sort());
        }
      }),
    );
  });
});

test('getOverlapMinutes is the length of the common interval', () => {
  expect(getOverlapMinutes(overlapping, touching)).toBe(30);
});
