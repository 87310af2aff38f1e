import { describe, expect, test } from 'vitest';
import { findFavouriteChanges, recordSeenActs } from '../src';
import { createAct, createFavourite, createScheduleOf, toInstant } from './support/builders';

const favourites = [createFavourite('amber')];
const otherAct = createAct('other', 'Fri 18:00', 'Fri 19:00');

function createVersion(start, end, overrides = {}) {
  return createScheduleOf(otherAct, createAct('amber', start, end, overrides));
}

const original = createVersion('Fri 21:00', 'Fri 22:00');
const moved = createVersion('Fri 22:00', 'Fri 23:00');
const removed = createScheduleOf(otherAct);

/** The changes after `original` is replaced by each of `updates` in turn. */
function findChanges(updates, time = 'Fri 20:00') {
  let seenActs = [];
  let schedule = original;
  for (const update of updates) {
    seenActs = recordSeenActs(seenActs, favourites, schedule, update);
    schedule = update;
  }
  return findFavouriteChanges(seenActs, favourites, schedule, toInstant(time));
}

describe('findFavouriteChanges', () => {
  test.each([
    ['start', createVersion('Fri 21:15', 'Fri 22:00')],
    ['end', createVersion('Fri 21:00', 'Fri 21:45')],
    ['stage', createVersion('Fri 21:00', 'Fri 22:00', { stageId: 'wadi' })],
  ])('reports a new %s with the old values', (_, update) => {
    expect(findChanges([update])).toMatchObject([
      {
        previous: { stageId: 'oasis', startsAt: toInstant('Fri 21:00'), endsAt: toInstant('Fri 22:00') },
        current: update.setsById.get('amber'),
      },
    ]);
  });

  test.each([
    ['is removed', removed],
    ['becomes a break', createVersion('Fri 21:00', 'Fri 22:00', { kind: 'break' })],
  ])('reports a favourite that %s, with its title', (_, update) => {
    expect(findChanges([update])).toMatchObject([{ previous: { titleEn: 'Lumen Caravan' }, current: undefined }]);
  });

  test('ignores a new title', () => {
    expect(findChanges([createVersion('Fri 21:00', 'Fri 22:00', { titleEn: 'Renamed' })])).toEqual([]);
  });

  test('ignores an act that is not a favourite', () => {
    expect(findChanges([createScheduleOf(createAct('amber', 'Fri 21:00', 'Fri 22:00'))])).toEqual([]);
  });

  test('adds several updates up to one change', () => {
    expect(findChanges([moved, removed, createVersion('Sat 20:00', 'Sat 21:00')])).toMatchObject([
      { previous: { startsAt: toInstant('Fri 21:00') }, current: { startsAt: toInstant('Sat 20:00') } },
    ]);
  });

  test.each([
    ['move', moved],
    ['removal', removed],
  ])('drops a %s that is reverted', (_, update) => {
    expect(findChanges([update, original])).toEqual([]);
  });

  test('reports a change until both the old and the new time have ended', () => {
    expect(findChanges([moved], 'Fri 22:59')).toHaveLength(1);
    expect(findChanges([moved], 'Fri 23:00')).toEqual([]);
  });

  test('reports a move into the past while the old time is ahead', () => {
    expect(findChanges([createVersion('Fri 16:00', 'Fri 17:00')])).toHaveLength(1);
  });

  test('hides the change of an act that is no longer a favourite', () => {
    const seenActs = recordSeenActs([], favourites, original, moved);
    expect(findFavouriteChanges(seenActs, [], moved, toInstant('Fri 20:00'))).toEqual([]);
  });
});

describe('recordSeenActs', () => {
  test('starts from the current values after a dismissal', () => {
    expect(recordSeenActs([], favourites, moved, removed)).toMatchObject([{ startsAt: toInstant('Fri 22:00') }]);
  });

  test('drops an act that is no longer a favourite', () => {
    const seenActs = recordSeenActs([], favourites, original, moved);
    expect(recordSeenActs(seenActs, [], moved, removed)).toEqual([]);
  });
});
