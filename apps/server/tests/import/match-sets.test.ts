import { HOUR_MS, MINUTE_MS } from '@mikor/schedule';
import { createSet } from '@mikor/schedule/dev';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatInstant } from '../../src/programme';
import { createSetAt, planCsv } from '../helpers/plan-rows';

/** Plans rows of `[title, '14T21:00', stage?]` and returns the IDs in order of start. */
async function planIds(rows, context) {
  const lines = rows.map(([title, start, stage = 'oasis']) => {
    const { startsAt, endsAt } = createSetAt('', title, start);
    return [title, stage, startsAt, endsAt].join(',');
  });
  return (await planCsv(['title,stage,start,end', ...lines], context)).map((set) => set.id);
}

const dailyYoga = [createSetAt('thu', 'Yoga', '13T09:00'), createSetAt('fri', 'Yoga', '14T09:00')];

test('the id column wins over the title', async () => {
  const stored = [createSetAt('a', 'First', '14T20:00'), createSetAt('b', 'Second', '14T21:00')];
  expect(await planCsv(['id,title', 'a,Second', 'b,First'], { stored })).toMatchObject([
    { id: 'a', titleEn: 'Second' },
    { id: 'b', titleEn: 'First' },
  ]);
});

test('a row with an empty id cell is matched by title', async () => {
  const stored = [createSetAt('a', 'First', '14T20:00')];
  expect(await planCsv(['id,title', ',First'], { stored })).toMatchObject([{ id: 'a' }]);
});

test('a title matches despite case, accents and spaces, on another day and stage', async () => {
  const stored = [createSetAt('a', 'Őszi Szél', '13T20:00')];
  expect(await planIds([['oszi  SZEL', '15T12:00', 'wadi']], { stored })).toEqual(['a']);
});

test('a repeated title matches by festival day before the nearest start', async () => {
  expect(await planIds([['Yoga', '13T23:00']], { stored: dailyYoga })).toEqual(['thu']);
});

test('a repeated title within one day matches by the nearest start', async () => {
  const stored = [createSetAt('early', 'Yoga', '14T09:00'), createSetAt('late', 'Yoga', '14T18:00')];
  expect(await planIds([['Yoga', '14T17:00']], { stored })).toEqual(['late']);
});

test('a daily class that moves across the day start keeps its IDs', async () => {
  const stored = [createSetAt('thu', 'Yoga', '13T06:15'), createSetAt('fri', 'Yoga', '14T06:15')];
  const rows = [
    ['Yoga', '13T05:45'],
    ['Yoga', '14T05:45'],
  ];
  expect(await planIds(rows, { stored })).toEqual(['thu', 'fri']);
});

test('one title at one time on two stages matches by stage', async () => {
  const stored = ['oasis', 'wadi'].map((stageId) => createSetAt(stageId, 'Disco', '14T21:00', { stageId }));
  expect(await planIds([['Disco', '14T21:30', 'wadi']], { stored })).toEqual(['wadi']);
});

test('the sessions of an hourly class that are all delayed keep their IDs', async () => {
  const stored = [createSetAt('first', 'Yoga', '14T10:00'), createSetAt('second', 'Yoga', '14T11:00')];
  const rows = [
    ['Yoga', '14T10:45'],
    ['Yoga', '14T11:45'],
  ];
  expect(await planIds(rows, { stored })).toEqual(['first', 'second']);
});

test('a session that moves past another leaves that one its ID', async () => {
  const stored = [createSetAt('first', 'Yoga', '14T10:00'), createSetAt('second', 'Yoga', '14T18:00')];
  const rows = [
    ['Yoga', '14T17:30'],
    ['Yoga', '14T22:00'],
  ];
  expect(await planIds(rows, { stored })).toEqual(['second', 'first']);
});

test('acts whose titles differ only in an accent keep their IDs when they swap slots', async () => {
  const stored = [createSetAt('circle', 'Kör', '14T20:00'), createSetAt('era', 'Kor', '14T21:00')];
  const rows = [
    ['Kor', '14T20:00'],
    ['Kör', '14T21:00'],
  ];
  expect(await planIds(rows, { stored })).toEqual(['era', 'circle']);
});

test('classes that share a title in one language keep their IDs when they swap slots', async () => {
  const stored = [
    createSetAt('hatha', 'Hatha', '14T09:00', { titleHu: 'Jóga' }),
    createSetAt('yin', 'Yin', '14T10:00', { titleHu: 'Jóga' }),
  ];
  const lines = ['title_hu,title_en,date,start,end', 'Jóga,Yin,Friday,9:00,10:00', 'Jóga,Hatha,Friday,10:00,11:00'];
  expect(await planCsv(lines, { stored })).toMatchObject([{ id: 'yin' }, { id: 'hatha' }]);
});

test('a removed day of a repeated title gets its ID back while another day goes', async () => {
  const rows = [
    ['Yoga', '13T09:00'],
    ['Yoga', '15T09:00'],
  ];
  const removed = [createSetAt('sat', 'Yoga', '15T09:00')];
  expect(await planIds(rows, { stored: dailyYoga, removed })).toEqual(['thu', 'sat']);
});

test('an act that moves to the slot of its removed duplicate keeps its own ID', async () => {
  const context = { stored: [dailyYoga[0]], removed: [dailyYoga[1]] };
  expect(await planIds([['Yoga', '14T09:00']], context)).toEqual(['thu']);
});

test('no surviving set changes its ID when rows are moved, reordered, added and removed', async () => {
  const slotArbitrary = fc
    .record({ stageId: fc.constantFrom('oasis', 'wadi', 'yoga-terrace'), offset: fc.nat(5 * 24 * 4) })
    .map(({ stageId, offset }) => {
      const start = Date.parse('2026-08-12T12:00:00+02:00') + offset * 15 * MINUTE_MS;
      return { stageId, startsAt: formatInstant(start), endsAt: formatInstant(start + HOUR_MS) };
    });
  const actArbitrary = fc.record({
    edit: fc.constantFrom('keep', 'move', 'add', 'remove', 'return'),
    oldSlot: slotArbitrary,
    newSlot: slotArbitrary,
    sortKey: fc.nat(),
  });

  const property = fc.asyncProperty(
    fc.array(actArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
    fc.constantFrom('keep-id', 'new-id'),
    async (edits, titleChange) => {
      const acts = edits.map((act, index) => ({ ...act, id: `id-${index}`, titleEn: `Act ${index}` }));
      const listOldSets = (...kinds) =>
        acts
          .filter(({ edit }) => kinds.includes(edit))
          .map(({ id, titleEn, oldSlot }) => createSet({ id, titleEn, ...oldSlot }));
      const fileActs = acts
        .filter(({ edit }) => edit !== 'remove')
        .sort((first, second) => first.sortKey - second.sortKey);
      fc.pre(fileActs.length > 0);
      const lines = fileActs.map((act) => [
        act.titleEn,
        ...Object.values(act.edit === 'keep' ? act.oldSlot : act.newSlot),
      ]);

      const context = { stored: listOldSets('keep', 'move', 'remove'), removed: listOldSets('return'), titleChange };
      const sets = await planCsv(['title,stage,start,end', ...lines], context);

      const idsByTitle = new Map(sets.map((set) => [set.titleEn, set.id]));
      const survivors = fileActs.filter(({ edit }) => edit !== 'add');
      expect(survivors.map((act) => idsByTitle.get(act.titleEn))).toEqual(survivors.map((act) => act.id));
    },
  );
  await fc.assert(property, { seed: 20_260_812, numRuns: 100 });
});
