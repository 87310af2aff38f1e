import { HOUR_MS } from '@mikor/schedule';
import { describe, expect, test } from 'vitest';
import { createSetAt, HEADER, planCsv } from '../helpers/plan-rows';

describe('the end', () => {
  test.each([
    ['21:00', '22:30', '2026-08-14T22:30:00+02:00'],
    ['23:00', '1:00', '2026-08-15T01:00:00+02:00'],
    ['20:00', '8:00', '2026-08-15T08:00:00+02:00'],
    ['10:00', '24:00', '2026-08-15T00:00:00+02:00'],
    ['25:00', '26:00', '2026-08-15T02:00:00+02:00'],
    ['10:00', '9:00 (15.08.)', '2026-08-15T09:00:00+02:00'],
  ])('of %s–%s is %s', async (start, end, endsAt) => {
    expect(await planCsv([HEADER, `2026-08-14,Oasis,${start},${end},A`])).toMatchObject([{ endsAt }]);
  });

  test.each([
    ['20:00', '8:01', 'at most 12 hours later'],
    ['17:00', '16:30', 'at most 12 hours later'],
    ['25:00', '24:30', 'at most 12 hours later'],
    ['24:00', '24:00', 'Expected an end after the start'],
    ['17:00', '17:00', 'Expected an end after the start'],
    ['17:00', '2026-08-15 17:01', 'Expected at most 24 hours'],
  ])('of %s–%s is an error', async (start, end, message) => {
    await expect(planCsv([HEADER, `2026-08-14,Oasis,${start},${end},A`])).rejects.toThrow(message);
  });

  test('may share a cell with the start', async () => {
    expect(await planCsv(['day,stage,time,title', 'Friday,Oasis,23:00 – 00:30,A'])).toMatchObject([
      { startsAt: '2026-08-14T23:00:00+02:00', endsAt: '2026-08-15T00:30:00+02:00' },
    ]);
  });
});

describe('a start after midnight', () => {
  const lines = [HEADER, 'Saturday,Oasis,01:00,02:00,Night Owl'];

  test('stops the import and shows both readings', async () => {
    await expect(planCsv(lines)).rejects.toThrow(
      /Row 2, "Night Owl".*--date-basis calendar: +Saturday 2026-08-15 01:00.*festival-day: +Sunday 2026-08-16 01:00/s,
    );
  });

  test.each([
    ['calendar', '2026-08-15T01:00:00+02:00', '2026-08-14'],
    ['festival-day', '2026-08-16T01:00:00+02:00', '2026-08-15'],
  ])('with --date-basis %s is %s', async (dateBasis, startsAt, festivalDay) => {
    expect(await planCsv(lines, { dateBasis })).toMatchObject([{ startsAt, festivalDay }]);
  });

  test.each([
    ['its own date', 'stage,start,end,title', 'Oasis,2026-08-15 01:00,02:00,A'],
    ['a dated end', HEADER, '2026-08-14,Oasis,01:00,02:00 (15.08.),A'],
    ['a festival day alone', 'festival_day,stage,start,end,title', '2026-08-14,Oasis,01:00,02:00,A'],
    ['a festival day and a date', `festival_day,${HEADER}`, '2026-08-14,2026-08-15,Oasis,01:00,02:00,A'],
  ])('is settled by %s', async (_, ...csvLines) => {
    expect(await planCsv(csvLines)).toMatchObject([{ startsAt: '2026-08-15T01:00:00+02:00' }]);
  });
});

describe('the festival day', () => {
  const lines = [HEADER, '2026-08-15,Oasis,05:30,06:30,Sunrise'];

  test('of a new set before the day start is the previous date', async () => {
    expect(await planCsv(lines, { dateBasis: 'calendar' })).toMatchObject([{ festivalDay: '2026-08-14' }]);
  });

  test('follows --day-start', async () => {
    expect(await planCsv(lines, { dayStart: 5 * HOUR_MS })).toMatchObject([{ festivalDay: '2026-08-15' }]);
  });

  test('of an unmoved set stays', async () => {
    const stored = [createSetAt('a', 'Sunrise', '15T05:30', { festivalDay: '2026-08-15' })];
    expect(await planCsv(lines, { stored, dateBasis: 'calendar' })).toMatchObject([{ festivalDay: '2026-08-15' }]);
  });
});

describe('a clock change', () => {
  const autumn = { openingDay: '2026-10-23', dateBasis: 'calendar' };

  test('gives the start and the end their own offsets', async () => {
    expect(await planCsv([HEADER, '2026-10-24,Oasis,23:00,04:00,A'], autumn)).toMatchObject([
      { startsAt: '2026-10-24T23:00:00+02:00', endsAt: '2026-10-25T04:00:00+01:00' },
    ]);
  });

  test('makes a time in the repeated hour an error that shows both', async () => {
    await expect(planCsv([HEADER, '2026-10-25,Oasis,02:30,04:00,A'], autumn)).rejects.toThrow(
      'Expected 2026-10-25T02:30:00+02:00 or 2026-10-25T02:30:00+01:00',
    );
  });

  test('makes a time in the skipped hour an error', async () => {
    await expect(planCsv([HEADER, '2026-03-28,Oasis,23:00,02:30,A'], { openingDay: '2026-03-27' })).rejects.toThrow(
      'the clock change skips 2026-03-29 02:30',
    );
  });
});
