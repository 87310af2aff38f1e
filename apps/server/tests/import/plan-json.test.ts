import { createPayload, createSet, createStage } from '@mikor/schedule/dev';
import { expect, test } from 'vitest';
import { planJsonImport } from '../../src/import/plan-json';

const { lastSetEndsAt, scheduleVersion, updatedAt, ...festival } = createPayload().festival;
const { stages } = createPayload();

function createStored(sets) {
  return { ...planJsonImport({ festival, stages, sets }, undefined), revision: { scheduleVersion: 1, updatedAt: 0 } };
}

test('a file may omit the sets and the derived fields', () => {
  expect(planJsonImport({ festival, stages }, undefined)).toMatchObject({ stages, sets: [] });
});

test('without sets, the stored sets of the listed stages stay', () => {
  const stored = createStored([createSet({ id: 'a' }), createSet({ id: 'b', stageId: 'wadi' })]);
  expect(planJsonImport({ festival, stages: [createStage()] }, stored).sets).toMatchObject([{ id: 'a' }]);
});

test('malformed and inconsistent sets are reported together, by set and field', () => {
  const sets = [createSet({ id: 'a', titleHu: '' }), createSet({ id: 'b', stageId: 'dome' })];
  expect(() => planJsonImport({ festival, stages, sets }, undefined)).toThrow(/set "a", titleHu.*\n.*set "b", stageId/);
});

test.each([
  ['an array', [], 'Expected a JSON object'],
  ['an empty list of sets', { festival, stages, sets: [] }, 'The file has no sets'],
  ['a repeated stage ID', { festival, stages: [createStage(), createStage()] }, 'stage "oasis", id'],
  ['a missing festival field', { festival: { ...festival, openingDay: undefined }, stages }, 'festival.openingDay'],
  ['a far date', { festival, stages, sets: [createSet({ startsAt: '2025-08-14T21:00:00+02:00' })] }, 'a date from'],
])('rejects %s', (_, document, message) => {
  expect(() => planJsonImport(document, undefined)).toThrow(message);
});
