import { describe, expect, test } from 'vitest';
import { createSet } from '../dev';
import { computeReminders, HOUR_MS } from '../src';
import { createAct, createFavourite, createScheduleOf, listIds, toInstant } from './support/builders';

const schedule = createScheduleOf(
  createAct('favourite', 'Fri 21:00', 'Fri 22:00'),
  createAct('other', 'Fri 22:00', 'Fri 23:00'),
);
const favourites = [createFavourite('favourite')];
const noon = toInstant('Fri 12:00');

describe('computeReminders', () => {
  test.each([
    [5, 'Fri 20:55'],
    [15, 'Fri 20:45'],
    [30, 'Fri 20:30'],
  ])('with a lead of %i minutes fires at %s', (leadMinutes, expectedTime) => {
    expect(computeReminders(schedule, favourites, leadMinutes, noon)).toMatchObject([
      { act: { id: 'favourite' }, firesAt: toInstant(expectedTime) },
    ]);
  });

  test('is empty while reminders are off', () => {
    expect(computeReminders(schedule, favourites, null, noon)).toEqual([]);
  });

  test('drops a reminder once its time is reached', () => {
    expect(computeReminders(schedule, favourites, 15, toInstant('Fri 20:44:59'))).toHaveLength(1);
    expect(computeReminders(schedule, favourites, 15, toInstant('Fri 20:45'))).toEqual([]);
  });

  test('has none for a removed set', () => {
    expect(computeReminders(schedule, [createFavourite('removed')], 15, noon)).toEqual([]);
  });

  test('keeps the earliest 64 that are still due', () => {
    const hourlySets = Array.from({ length: 80 }, (_, index) =>
      createSet({ startsAt: new Date(noon + index * HOUR_MS).toISOString() }),
    );
    const allFavourites = hourlySets.map((set) => createFavourite(set.id));
    const reminders = computeReminders(createScheduleOf(...hourlySets), allFavourites, 15, noon + HOUR_MS);
    expect(reminders.map((reminder) => reminder.act.id)).toEqual(listIds(hourlySets.slice(2, 66)));
  });
});
