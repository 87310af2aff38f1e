import { expect, inject, test } from 'vitest';

const LOCAL_HOURS_AT_UTC_NOON = { 'America/New_York': 8, 'Pacific/Kiritimati': 2 };

test("the tests run in their project's device time zone", () => {
  expect(new Date('2026-08-14T12:00:00Z').getHours()).toBe(LOCAL_HOURS_AT_UTC_NOON[inject('timeZone')]);
});
