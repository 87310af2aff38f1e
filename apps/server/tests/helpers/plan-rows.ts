import { HOUR_MS } from '@mikor/schedule';
import { createPayload, createSchedule, createSet } from '@mikor/schedule/dev';
import { planTableImport } from '../../src/import/plan-table';
import { readDelimited } from '../../src/import/read-delimited';
import { buildTable } from '../../src/import/table';
import { buildPayload } from '../../src/programme';

export const HEADER = 'date,stage,start,end,title';

function parseSets(sets) {
  return sets.length === 0 ? [] : createSchedule({ sets }).sets;
}

/** A one-hour set that starts at `start`, written as `14T21:00` for 14 August 2026. */
export function createSetAt(id, titleEn, start, overrides = {}) {
  return createSet({ id, titleEn, startsAt: `2026-08-${start}:00+02:00`, ...overrides });
}

/** Plans the import of sheet rows without a database, and returns the resulting sets as the API would send them. */
export async function planRows(rows, { stored = [], removed = [], openingDay = '2026-08-12', ...overrides } = {}) {
  const options = { dayStart: 6 * HOUR_MS, ...overrides };
  const { festival, stages } = createSchedule(createPayload({ festival: { openingDay } }));
  const programme = { festival, stages, sets: parseSets(stored), revision: { scheduleVersion: 1, updatedAt: 0 } };
  const input = { table: buildTable(rows, options), stored: programme, removedSets: parseSets(removed), options };
  const { sets } = await planTableImport(input, async (changes) => (options.titleChange === 'keep-id' ? changes : []));
  return buildPayload({ ...programme, sets }).sets;
}

export async function planCsv(lines, context = {}) {
  return planRows(readDelimited(lines.join('\n'), context.column), context);
}
