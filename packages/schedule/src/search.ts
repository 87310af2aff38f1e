import { isAct, type Schedule, type ScheduleSet } from './schedule';

export interface SearchIndex {
  entries: { act: ScheduleSet; text: string }[];
  /** Distinct and in alphabetical order. */
  genres: string[];
}

/** Letters whose diacritic Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss' };

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđıß]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'");
}

export function buildSearchIndex(schedule: Schedule): SearchIndex {
  const acts = schedule.sets.filter(isAct);
  const genres = Array.from(new Set(acts.flatMap((act) => act.genre ?? [])));
  return {
    entries: acts.map((act) => ({ act, text: normalizeText(`${act.titleHu} ${act.titleEn} ${act.genre ?? ''}`) })),
    genres: genres.sort((first, second) => (normalizeText(first) < normalizeText(second) ? -1 : 1)),
  };
}

/** The acts that contain every word of `query` and, unless `genres` is empty, have one of them. */
export function searchActs(index: SearchIndex, query: string, genres: readonly string[]): ScheduleSet[] {
  let matches = index.entries;
  for (const word of normalizeText(query).split(/\s+/)) {
    matches = matches.filter((entry) => entry.text.includes(word));
  }
  const acts = matches.map((entry) => entry.act);
  return genres.length === 0 ? acts : acts.filter((act) => act.genre !== undefined && genres.includes(act.genre));
}
