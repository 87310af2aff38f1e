/** The app creates `mikor://` links, because another app may also claim `app://`. */
export const DEEP_LINK_PREFIXES = ['mikor://', 'app://'];

export function createTimetableLink(stageId: string): string {
  return `mikor://timetable?stage=${encodeURIComponent(stageId)}`;
}

export function createActLink(setId: string): string {
  return `mikor://act/${encodeURIComponent(setId)}`;
}
