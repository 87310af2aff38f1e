import { describe, expect, test } from 'vitest';
import { samplePayload } from '../../dev';
import { getDateParts, getSetDescription, isAct, MINUTE_MS, parseSchedule, startsAfterMidnight } from '../../src';
import { DESCRIPTIONS } from '../../dev/sample/descriptions';

const schedule = parseSchedule(samplePayload);
const acts = schedule.sets.filter(isAct);

describe('samplePayload', () => {
  test('has 150 or more sets from 12 to 16 August', () => {
    expect(schedule.sets.length).toBeGreaterThanOrEqual(150);
    expect(schedule.days.map((day) => getDateParts(day.date).dayOfMonth)).toEqual([12, 13, 14, 15, 16]);
  });

  test.each([
    ['of 10 minutes', (act) => act.endsAt - act.startsAt === 10 * MINUTE_MS],
    ['with a very long title', (act) => act.titleEn.length > 100],
    ['after midnight', startsAfterMidnight],
    ['without a genre', (act) => !act.genre],
    ['without a description', (act) => !getSetDescription(act, 'en')],
    ['described in one language', (act) => act.descriptionHu && !act.descriptionEn],
  ])('has an act %s', (_, isMatch) => {
    expect(acts.some(isMatch)).toBe(true);
  });

  test('has an act for each description', () => {
    expect(acts.map((act) => act.titleEn)).toEqual(expect.arrayContaining(Object.keys(DESCRIPTIONS)));
  });
});
