import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addDays,
  countDaysSince,
  FESTIVAL_TIME_ZONE,
  formatBudapestTime,
  getBudapestDate,
  getBudapestMidnight,
  getBudapestOffsetMinutes,
  getDateParts,
  HOUR_MS,
} from '../src';
import { toInstant } from './support/builders';

dayjs.extend(utc);
dayjs.extend(timezone);

function getReferenceOffset(instant) {
  return dayjs(instant).tz(FESTIVAL_TIME_ZONE).utcOffset();
}

describe('getBudapestOffsetMinutes', () => {
  test.each([
    ['2026-03-29T00:59:59.999Z', 60],
    ['2026-03-29T01:00:00Z', 120],
    ['2026-10-25T00:59:59.999Z', 120],
    ['2026-10-25T01:00:00Z', 60],
  ])('at %s is %i', (dateTime, expected) => {
    expect(getBudapestOffsetMinutes(Date.parse(dateTime))).toBe(expected);
  });

  test('agrees with the timezone plugin around every possible clock change from 2024 to 2037', () => {
    for (let year = 2024; year <= 2037; year++) {
      for (let dayOfMonth = 24; dayOfMonth <= 31; dayOfMonth++) {
        const changes = [Date.UTC(year, 2, dayOfMonth, 1), Date.UTC(year, 9, dayOfMonth, 1)];
        const instants = changes.flatMap((instant) => [instant - 1000, instant]);
        expect(instants.map(getBudapestOffsetMinutes)).toEqual(instants.map(getReferenceOffset));
      }
    }
  });

  test('agrees with the timezone plugin throughout the year', () => {
    fc.assert(
      fc.property(fc.nat(10 * 365 * 24), (hourCount) => {
        const instant = Date.UTC(2024, 0, 1) + hourCount * HOUR_MS;
        expect(getBudapestOffsetMinutes(instant)).toBe(getReferenceOffset(instant));
      }),
    );
  });
});

describe('the Budapest wall clock', () => {
  test.each([
    ['2026-08-14T19:00:00Z', '2026-08-14', '21:00'],
    ['2026-08-14T21:59:59Z', '2026-08-14', '23:59'],
    ['2026-08-14T22:00:00Z', '2026-08-15', '00:00'],
    ['2026-12-31T23:05:00Z', '2027-01-01', '00:05'],
    // New York skips 02:30 on this date.
    ['2026-03-08T01:30:00Z', '2026-03-08', '02:30'],
    ['2026-10-25T00:30:00Z', '2026-10-25', '02:30'],
    ['2026-10-25T01:30:00Z', '2026-10-25', '02:30'],
  ])('at %s reads %s %s', (dateTime, expectedDate, expectedTime) => {
    expect(getBudapestDate(Date.parse(dateTime))).toBe(expectedDate);
    expect(formatBudapestTime(Date.parse(dateTime))).toBe(expectedTime);
  });
});

describe('calendar dates', () => {
  test.each([
    ['2026-03-29', '+01:00'],
    ['2026-03-30', '+02:00'],
    ['2026-10-25', '+02:00'],
    ['2026-10-26', '+01:00'],
  ])('%s begins at midnight %s', (date, offset) => {
    expect(getBudapestMidnight(date)).toBe(Date.parse(`${date}T00:00:00${offset}`));
  });

  test.each([
    ['Thu 23:59', -1],
    ['Fri 00:00', 0],
    ['Fri 23:59', 0],
    ['Sat 00:00', 1],
  ])('countDaysSince Friday at %s is %i', (time, expected) => {
    expect(countDaysSince('2026-08-14', toInstant(time))).toBe(expected);
  });

  test('addDays crosses the end of a month in both directions', () => {
    expect(addDays('2026-07-31', 1)).toBe('2026-08-01');
    expect(addDays('2026-08-01', -1)).toBe('2026-07-31');
  });

  test('getDateParts gives the month, the day and the weekday', () => {
    expect(getDateParts('2026-08-14')).toEqual({ monthIndex: 7, dayOfMonth: 14, weekdayIndex: 5 });
  });
});
