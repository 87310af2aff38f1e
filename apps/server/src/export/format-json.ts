import { buildPayload, type StoredProgramme } from '../programme';

export function formatJson(programme: StoredProgramme): string {
  const { sets, ...payload } = buildPayload(programme);
  // The importer refuses an empty list of sets, but accepts a file without one.
  return `${JSON.stringify(sets.length > 0 ? { ...payload, sets } : payload, null, 2)}\n`;
}
