import { expect, test } from 'vitest';
import { getDurationMinutes, getMinutesBetween } from '../src';
import { toInstant } from './support/builders';

test.each([
  ['Fri 20:00', 60],
  ['Fri 20:59:59', 1],
  ['Fri 21:00', 0],
  ['Fri 21:30', 0],
])('getMinutesBetween %s and Fri 21:00 is %i', (from, expected) => {
  expect(getMinutesBetween(toInstant(from), toInstant('Fri 21:00'))).toBe(expected);
});

test.each([
  ['Sat 00:30', 90],
  ['Fri 23:00:20', 1],
])('getDurationMinutes of a set from Fri 23:00 to %s is %i', (end, expected) => {
  expect(getDurationMinutes({ startsAt: toInstant('Fri 23:00'), endsAt: toInstant(end) })).toBe(expected);
});
