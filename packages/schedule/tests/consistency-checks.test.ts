import { expect, test } from 'vitest';
import { createPayload, createSet, createStage } from '../dev';
import { createAct, createScheduleOf, listIssues } from './support/builders';

function listInvalidFields(set) {
  return listIssues(createPayload({ sets: [set] })).map((issue) => issue.field);
}

test('a set must name an existing stage', () => {
  expect(() => createScheduleOf(createSet({ id: 'lumen', stageId: 'dome' }))).toThrow(
    'set "lumen", stageId: Expected the ID of a stage but received "dome"',
  );
});

test.each([
  ['Fri 20:59', ['endsAt']],
  ['Fri 21:00', ['endsAt']],
  ['Fri 21:01', []],
  ['Sat 21:00', []],
  ['Sat 21:01', ['endsAt']],
])('a set from Fri 21:00 to %s has the invalid fields %j', (end, expected) => {
  expect(listInvalidFields(createAct('act', 'Fri 21:00', end))).toEqual(expected);
});

test.each([
  ['2026-08-13', ['festivalDay']],
  ['2026-08-14', []],
  ['2026-08-15', []],
  ['2026-08-16', ['festivalDay']],
])('a set at 00:30 on 15 August with festivalDay %s has the invalid fields %j', (festivalDay, expected) => {
  expect(listInvalidFields(createAct('act', 'Sat 00:30', 'Sat 01:00', { festivalDay }))).toEqual(expected);
});

test.each([
  ['set', { sets: [createSet(), createSet()] }],
  ['stage', { stages: [createStage(), createStage()] }],
])('a repeated %s ID is rejected', (type, overrides) => {
  expect(listIssues(createPayload(overrides))).toMatchObject([{ record: { type, index: 1 }, field: 'id' }]);
});
