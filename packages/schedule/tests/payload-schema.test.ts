import { describe, expect, test } from 'vitest';
import { createPayload, createSet, createStage, generatePayload } from '../dev';
import { createScheduleOf, listIssues, toInstant } from './support/builders';

function listSetIssues(overrides) {
  return listIssues(createPayload({ sets: [{ ...createSet({ id: 'lumen' }), ...overrides }] }));
}

describe('a set', () => {
  test.each([
    ['id', ''],
    ['kind', 'talk'],
    ['titleHu', undefined],
    ['titleEn', null],
    ['titleEn', ' \n'],
    ['genre', 7],
    ['startsAt', '2026-08-14T21:00:00'],
    ['startsAt', '2026-08-14 21:00:00+02:00'],
    ['endsAt', '2026-08-14T24:00:00+02:00'],
    ['endsAt', 1_786_737_600_000],
    ['festivalDay', '2026-08-14T00:00:00Z'],
  ])('is rejected if %s is %j', (field, value) => {
    expect(listSetIssues({ [field]: value })).toMatchObject([{ record: { type: 'set', index: 0 }, field }]);
  });

  test.each(['2026-08-14T19:00Z', '2026-08-14T19:00:00.000Z', '2026-08-14T15:00:00-04:00'])(
    'may start at %s',
    (startsAt) => {
      expect(createScheduleOf(createSet({ startsAt })).firstAct.startsAt).toBe(toInstant('Fri 21:00'));
    },
  );

  test.each([
    ['titleHu', 300],
    ['titleEn', 300],
    ['genre', 300],
    ['descriptionHu', 4000],
    ['descriptionEn', 4000],
  ])('limits %s to %i code points', (field, maxLength) => {
    expect(listSetIssues({ [field]: '🎷'.repeat(maxLength) })).toEqual([]);
    expect(listSetIssues({ [field]: 'x'.repeat(maxLength + 1) })).toMatchObject([
      { field, message: `Expected at most ${maxLength} characters` },
    ]);
  });
});

test.each([
  ['nameHu', ''],
  ['sortOrder', 1.5],
  ['lat', 90.1],
  ['lng', -180.1],
])('a stage is rejected if %s is %j', (field, value) => {
  expect(listIssues(createPayload({ stages: [createStage({ [field]: value })] }))).toMatchObject([
    { record: { type: 'stage', id: 'oasis' }, field },
  ]);
});

describe('the festival', () => {
  test.each([
    ['timezone', 'Europe/London'],
    ['openingDay', '2026-02-29'],
    ['openingDay', '2026-13-01'],
    ['openingDay', '2026-08-00'],
    ['gatesOpenAt', '2026-06-31T12:00:00+02:00'],
  ])('is rejected if %s is %j', (field, value) => {
    expect(listIssues(createPayload({ festival: { [field]: value } }))).toMatchObject([{ field: `festival.${field}` }]);
  });

  test.each(['2028-02-29', '2026-07-31'])('may open on %s', (openingDay) => {
    expect(listIssues(createPayload({ festival: { openingDay } }))).toEqual([]);
  });
});

describe('the payload', () => {
  test.each([0, 1.5, '2', 2 ** 53])('is rejected if scheduleVersion is %j', (scheduleVersion) => {
    expect(listIssues({ ...createPayload(), scheduleVersion })).toMatchObject([{ field: 'scheduleVersion' }]);
  });

  test('holds at most 5,000 sets', () => {
    expect(listIssues(generatePayload(5000))).toEqual([]);
    expect(listIssues(generatePayload(5001))).toEqual([{ field: 'sets', message: 'Expected at most 5000 sets' }]);
  });

  test('holds at most 200 stages', () => {
    const stages = [createStage(), ...Array.from({ length: 200 }, (_, index) => createStage({ id: `stage-${index}` }))];
    expect(listIssues(createPayload({ stages: stages.slice(0, 200) }))).toEqual([]);
    expect(listIssues(createPayload({ stages }))).toEqual([
      { field: 'stages', message: 'Expected at most 200 stages' },
    ]);
  });
});
