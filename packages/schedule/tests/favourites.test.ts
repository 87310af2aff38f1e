import { describe, expect, test } from 'vitest';
import { DAY_MS, findTopStage, listFavouriteActs, listFavouriteIds, mergeFavourites, setFavourite } from '../src';
import { createAct, createBreak, createFavourite, createScheduleOf, listIds } from './support/builders';

describe('setFavourite', () => {
  test('adds a favourite', () => {
    expect(setFavourite([], 'act', true, 100)).toEqual([
      { setId: 'act', createdAt: 100, deleted: false, changedAt: 100 },
    ]);
  });

  test('leaves a tombstone on removal', () => {
    expect(setFavourite([createFavourite('act')], 'act', false, 100)).toEqual([
      { setId: 'act', createdAt: 0, deleted: true, changedAt: 100 },
    ]);
  });

  test('supersedes a record from a device whose clock is ahead', () => {
    const tombstone = createFavourite('act', { deleted: true, changedAt: 5000 });
    expect(setFavourite([tombstone], 'act', true, 100)).toMatchObject([{ deleted: false, changedAt: 5001 }]);
  });
});

describe('mergeFavourites', () => {
  const tombstone = createFavourite('act', { deleted: true, changedAt: 100 });

  test('keeps the records of both devices, sorted by setId', () => {
    expect(listFavouriteIds(mergeFavourites([createFavourite('b')], [createFavourite('a')], 0))).toEqual(['a', 'b']);
  });

  test.each([
    [99, true],
    [100, true],
    [101, false],
  ])('of a tombstone at 100 and a favourite at %i gives deleted: %s', (changedAt, deleted) => {
    expect(mergeFavourites([createFavourite('act', { changedAt })], [tombstone], 200)).toMatchObject([{ deleted }]);
  });

  test('keeps a tombstone for exactly 30 days', () => {
    expect(mergeFavourites([tombstone], [], 100 + 30 * DAY_MS)).toEqual([tombstone]);
    expect(mergeFavourites([tombstone], [], 101 + 30 * DAY_MS)).toEqual([]);
  });

  test('applies an expired tombstone before dropping it', () => {
    expect(mergeFavourites([createFavourite('act')], [tombstone], 31 * DAY_MS)).toEqual([]);
  });

  test('never expires a favourite', () => {
    expect(mergeFavourites([createFavourite('act')], [], 365 * DAY_MS)).toEqual([createFavourite('act')]);
  });
});

const schedule = createScheduleOf(
  createAct('early', 'Fri 18:00', 'Fri 19:00', { stageId: 'wadi' }),
  createBreak('changeover', 'Fri 19:00', 'Fri 20:00'),
  createAct('late', 'Fri 20:00', 'Fri 21:00'),
  createAct('last', 'Fri 21:00', 'Fri 22:00', { stageId: 'wadi' }),
);

describe('listFavouriteActs', () => {
  test('sorts by start time', () => {
    const favourites = [createFavourite('late'), createFavourite('early')];
    expect(listIds(listFavouriteActs(schedule, favourites))).toEqual(['early', 'late']);
  });

  test.each([
    ['a tombstone', createFavourite('early', { deleted: true })],
    ['a break', createFavourite('changeover')],
    ['a set that the schedule lacks', createFavourite('removed')],
  ])('hides %s', (_, favourite) => {
    expect(listFavouriteActs(schedule, [favourite])).toEqual([]);
  });
});

test.each([
  [['early', 'late', 'last'], 'wadi'],
  [['early', 'late'], 'oasis'],
  [[], undefined],
])('findTopStage of %j is %s', (setIds, expectedId) => {
  const acts = setIds.map((setId) => schedule.setsById.get(setId));
  expect(findTopStage(schedule, acts)?.id).toBe(expectedId);
});
