import { describe, expect, test } from 'vitest';
import { generatePayload } from '../../dev';
import { parseSchedule } from '../../src';

describe('generatePayload', () => {
  test.each([
    [400, 3],
    [4000, 30],
  ])('gives a valid schedule of %i sets on %i stages', (setCount, stageCount) => {
    const { sets, stages } = parseSchedule(generatePayload(setCount));
    expect([sets.length, stages.length]).toEqual([setCount, stageCount]);
  });

  test('is deterministic', () => {
    expect(generatePayload(400)).toEqual(generatePayload(400));
  });
});
