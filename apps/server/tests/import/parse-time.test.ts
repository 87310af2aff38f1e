import { HOUR_MS } from '@mikor/schedule';
import { createSchedule } from '@mikor/schedule/dev';
import { describe, expect, test } from 'vitest';
import { FestivalCalendar } from '../../src/import/festival-calendar';
import { parseDateCell, parseTimeCell } from '../../src/import/parse-time';
import { createSetAt } from '../helpers/plan-rows';

const calendar = new FestivalCalendar('2026-08-12', []);

describe('parseDateCell', () => {
  test.each([
    ...['2026-08-14', '2026. 08. 14.', '2026.8.14', '2026/08/14', '20260814', '2026. VIII. 14.', '26.08.14.'],
    ...['14.08.', '08.14.', '14.08.2026', '14/08/26', '8/14/2026', '2026-08-14 00:00:00', '46248'],
    ...['aug. 14.', '14-Aug', 'August 14th, 2026', '2026. augusztus 14., péntek', 'Fri 14 Aug'],
    ...['Friday', 'PÉNTEK', 'pentek', 'Fri'],
  ])('reads %s as 14 August 2026', (text) => {
    expect(parseDateCell(text, calendar)).toBe('2026-08-14');
  });

  test.each(['08/09/2026', '09/08/2026'])("the festival's dates settle the order in %s", (text) => {
    expect(parseDateCell(text, calendar)).toBe('2026-08-09');
  });

  test('a date without a year may fall in the next year', () => {
    expect(parseDateCell('jan. 1.', new FestivalCalendar('2026-12-30', []))).toBe('2027-01-01');
  });

  test.each([
    ['2025-08-14', 'Expected a date from 2026-08-05 to 2026-09-02'],
    ['14.09.', 'Expected a date from'],
    ['2026-08-32', 'Expected a date such as'],
    ['tomorrow', 'Expected a date such as'],
    ['14', 'Expected a date such as'],
    ['Saturday, 14 August', 'Expected the weekday of 2026-08-14'],
    ['Tuesday', 'can be 2026-08-11 or 2026-08-18'],
  ])('rejects %s', (text, message) => {
    expect(() => parseDateCell(text, calendar)).toThrow(message);
  });

  test('rejects a weekday that the festival has twice', () => {
    const { sets } = createSchedule({ sets: [createSetAt('a', 'A', '19T20:00')] });
    const longCalendar = new FestivalCalendar('2026-08-12', sets);
    expect(() => parseDateCell('szerda', longCalendar)).toThrow('can be 2026-08-12 or 2026-08-19');
  });
});

describe('parseTimeCell', () => {
  test.each([
    ['9:00', 9],
    ['21.30', 21.5],
    ['21:30:00', 21.5],
    ['21h30', 21.5],
    ['24:00', 24],
    ['9:30 PM', 21.5],
    ['9:30\u202fp.m.', 21.5],
    ['9pm', 21],
    ['12:30 AM', 0.5],
    ['12:00 PM', 12],
    [21.3, 21.5],
  ])('reads %s as %f hours', (cell, hours) => {
    expect(parseTimeCell(cell, calendar)).toEqual({ clock: hours * HOUR_MS });
  });

  test.each([
    '2026-08-14T21:00',
    '2026. 08. 14. 21:00',
    '8/14/2026 9:00 PM',
    '21:00 \r\n(14.08.)',
    'Friday 21.00',
    '46248,875',
  ])('reads the date and the time of %j', (text) => {
    expect(parseTimeCell(text, calendar)).toEqual({ date: '2026-08-14', clock: 21 * HOUR_MS });
  });

  test.each([
    ['Z', 0],
    ['+01:00', 1],
    ['-0430', -4.5],
  ])('reads the offset %s', (offset, hours) => {
    expect(parseTimeCell(`2026-08-14T21:00:00.000${offset}`, calendar).offset).toBe(hours * HOUR_MS);
  });

  test('does not read the end of a range as an offset', () => {
    expect(() => parseTimeCell('2026-08-14 10:00-11:30', calendar)).toThrow('Expected one time');
  });

  test.each(['', 'TBA', '9', '21:60', '30:00', '13:00 PM', '2026-08-14', 21.5, 0.875])('rejects %j', (cell) => {
    expect(() => parseTimeCell(cell, calendar)).toThrow('Expected a time');
  });
});
