import { createSchedule, createSet, createStage, type SetPayload } from '@mikor/schedule/dev';
import { buildSharedSnapshot } from '../../src/extensions/build-shared-snapshot';

/** `start` and `end` are the day of August 2026 and the Budapest time, as in `14T21:00`. */
function createVectorSet(id: string, titleEn: string, start: string, end: string, overrides?: Partial<SetPayload>) {
  return createSet({
    id,
    stageId: id.replace(/-\d+$/, ''),
    titleEn,
    startsAt: `2026-08-${start}:00+02:00`,
    endsAt: `2026-08-${end}:00+02:00`,
    ...overrides,
  });
}

/** One night with a break record, gaps, an overlap on one stage and a stage without acts. */
const VECTOR_SCHEDULE = createSchedule({
  festival: { gatesOpenAt: '2026-08-14T16:00:00+02:00', openingDay: '2026-08-14' },
  stages: [
    createStage({ id: 'oasis', nameEn: 'Oasis', sortOrder: 1 }),
    createStage({ id: 'wadi', nameEn: 'Wadi', sortOrder: 2 }),
    createStage({ id: 'yoga-terrace', nameEn: 'Yoga Terrace', sortOrder: 3 }),
    createStage({ id: 'kis kupola', nameEn: 'Little Dome', sortOrder: 4 }),
  ],
  sets: [
    createVectorSet('oasis-1', 'Lumen Caravan', '14T21:00', '14T22:30', {
      genre: 'Organic house',
      descriptionEn: 'Oud and hand drums.',
    }),
    createVectorSet('oasis-2', 'Break', '14T22:30', '14T23:00', { kind: 'break' }),
    createVectorSet('oasis-3', 'Noor Delta', '14T23:00', '15T00:30'),
    createVectorSet('oasis-4', 'Szélső Fűz', '15T01:00', '15T02:00'),
    createVectorSet('wadi-1', 'Salt Choir', '14T20:00', '14T21:30'),
    createVectorSet('wadi-2', 'Amber Static', '14T21:30', '14T23:00'),
    createVectorSet('wadi-3', 'Dune Relay', '14T23:30', '15T01:00'),
    createVectorSet('wadi-4', 'Fire Circle', '15T00:00', '15T00:30'),
    createVectorSet('yoga-terrace-1', 'Sunset Flow', '14T18:00', '14T19:00'),
    createVectorSet('yoga-terrace-2', 'Gong Bath', '14T19:30', '14T20:30'),
  ],
});

/** The content of snapshot.json. */
export function buildSnapshotVector() {
  return buildSharedSnapshot(VECTOR_SCHEDULE, ['oasis-1'], 'en', 'https://mikor.example/get');
}
