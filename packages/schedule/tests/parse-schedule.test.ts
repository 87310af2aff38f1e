import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createPayload, createSchedule, createSet, createStage, samplePayload } from '../dev';
import {
  buildSearchIndex,
  computeDayLayout,
  findCurrentSet,
  getStage,
  listFestivalBoundaries,
  parseSchedule,
  ScheduleValidationError,
  searchActs,
} from '../src';
import { createAct, createBreak, createScheduleOf, listIds, listIssues, toInstant } from './support/builders';

describe('parseSchedule', () => {
  test('orders the stages by sortOrder', () => {
    const stages = [createStage({ sortOrder: 10 }), createStage({ id: 'wadi', sortOrder: 2 })];
    expect(listIds(createSchedule({ stages }).stages)).toEqual(['wadi', 'oasis']);
  });

  test('orders the sets by instant, whatever their offsets', () => {
    const schedule = createScheduleOf(
      createSet({ id: 'later', startsAt: '2026-08-14T20:00:00Z' }),
      createSet({ id: 'earlier', startsAt: '2026-08-14T21:00:00+02:00' }),
    );
    expect(listIds(schedule.sets)).toEqual(['earlier', 'later']);
  });

  test("derives a day's range from its first start and its last end", () => {
    const schedule = createScheduleOf(
      createAct('long', 'Fri 20:00', 'Sat 03:00'),
      createAct('short', 'Sat 01:00', 'Sat 02:00'),
    );
    expect(schedule.days).toEqual([
      { date: '2026-08-14', startsAt: toInstant('Fri 20:00'), endsAt: toInstant('Sat 03:00') },
    ]);
  });

  test('ignores unknown fields', () => {
    const payload = { ...createPayload({ sets: [createSet({ imageUrl: 'act.png' })] }), sponsors: [] };
    expect(parseSchedule(payload)).toEqual(createSchedule());
  });

  test('treats null as an absent optional field', () => {
    const set = createSet({ descriptionHu: null, descriptionEn: null, genre: null });
    expect(createScheduleOf(set)).toEqual(createSchedule());
  });

  test('leaves its input unchanged', () => {
    const payload = structuredClone(samplePayload);
    parseSchedule(payload);
    expect(payload).toEqual(samplePayload);
  });

  test.each([undefined, null, 42, '<!doctype html>', [], {}])('rejects %j', (input) => {
    expect(() => parseSchedule(input)).toThrow(ScheduleValidationError);
  });

  test.each([
    ['no sets', []],
    ['only breaks', [createSet({ kind: 'break' })]],
  ])('rejects a schedule with %s', (_, sets) => {
    expect(() => createSchedule({ sets })).toThrow('sets: Expected at least one act');
  });

  test('names the set and the field of each issue', () => {
    const sets = [createSet({ id: 'lumen', titleHu: ' ' }), createSet({ id: 7 })];
    expect(() => createSchedule({ sets })).toThrow(
      [
        'Invalid schedule:',
        '  set "lumen", titleHu: Expected non-blank text',
        '  set at index 1, id: Expected text but received 7',
      ].join('\n'),
    );
  });

  test('accepts 2 MB of UTF-8 and rejects one byte more', () => {
    const payload = { ...createPayload(), padding: 'ő'.repeat(900_000) };
    payload.padding += 'x'.repeat(2_000_000 - Buffer.byteLength(JSON.stringify(payload)));
    expect(listIssues(payload)).toEqual([]);
    expect(listIssues({ ...payload, padding: `${payload.padding}x` })).toMatchObject([{ field: 'payload' }]);
  });
});

describe('a mutated payload', () => {
  const validPayload = createPayload({
    sets: [
      createAct('first', 'Fri 21:00', 'Fri 22:00', { genre: 'Dub', descriptionEn: 'Text' }),
      createBreak('changeover', 'Fri 22:00', 'Fri 23:00'),
      createAct('night', 'Sat 01:00', 'Sat 02:00', { stageId: 'wadi' }),
    ],
  });

  function listFields(parent) {
    if (typeof parent !== 'object' || parent === null) return [];
    return Object.entries(parent).flatMap(([key, value]) => [{ parent, key, value }, ...listFields(value)]);
  }

  const mutationArbitrary = fc.record({
    fieldIndex: fc.nat(),
    value: fc.oneof(
      fc.constant(undefined),
      fc.jsonValue({ maxDepth: 1 }),
      fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
      fc.constantFrom(...listFields(validPayload).map((field) => field.value)),
    ),
  });

  function mutatePayload(mutations) {
    const payload = structuredClone(validPayload);
    for (const { fieldIndex, value } of mutations) {
      const fields = listFields(payload);
      const { parent, key } = fields[fieldIndex % fields.length];
      parent[key] = structuredClone(value);
    }
    return JSON.parse(JSON.stringify(payload));
  }

  function expectUsableSchedule(schedule) {
    expect(schedule.setsById.size).toBe(schedule.sets.length);
    expect(searchActs(buildSearchIndex(schedule), '', [])).toContain(schedule.firstAct);
    expect(listFestivalBoundaries(schedule).every(Number.isFinite)).toBe(true);
    for (const day of schedule.days) expect(computeDayLayout(schedule, day).height).toBeLessThanOrEqual(3 * 24 * 120);
    for (const set of schedule.sets) {
      expect(findCurrentSet(schedule, getStage(schedule, set.stageId).id, set.startsAt)).toBeDefined();
    }
  }

  test('is either rejected with a ScheduleValidationError or usable', () => {
    const outcomes = new Set();
    fc.assert(
      fc.property(fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }), (mutations) => {
        const payload = mutatePayload(mutations);
        const isValid = listIssues(payload).length === 0;
        if (isValid) expectUsableSchedule(parseSchedule(payload));
        outcomes.add(isValid ? 'accepted' : 'rejected');
      }),
      { numRuns: 3000 },
    );
    expect(outcomes).toEqual(new Set(['accepted', 'rejected']));
  });
});
