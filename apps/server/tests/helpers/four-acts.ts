import { createPayload } from '@mikor/schedule/dev';
import { createSetAt, HEADER } from './plan-rows';

export const payload = createPayload({
  sets: [
    createSetAt('lumen', 'Lumen', '14T20:00'),
    createSetAt('dust', 'Dust', '14T21:00', { genre: 'Dub' }),
    createSetAt('tide', 'Tide', '14T22:00', { stageId: 'wadi' }),
    createSetAt('atlas', 'Atlas', '15T20:00'),
  ],
});
export const TITLES = ['Lumen', 'Dust', 'Tide', 'Atlas'];
export const ROWS = {
  lumen: '2026-08-14,Oasis,20:00,21:00,Lumen',
  dust: '2026-08-14,Oasis,21:00,22:00,Dust',
  tide: '2026-08-14,Wadi,22:00,23:00,Tide',
  atlas: '2026-08-15,Oasis,20:00,21:00,Atlas',
};

/** The payload as a CSV without IDs. An override replaces, adds or, if empty, removes a row. */
export function createCsv(overrides = {}) {
  return [HEADER, ...Object.values({ ...ROWS, ...overrides })].join('\n');
}
