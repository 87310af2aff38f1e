import { groupBy, HOUR_MS, isAct, type ScheduleSet } from '@mikor/schedule';
import { cleanLine } from '../spreadsheet-text';
import { alignShiftedSeries } from './align-shifted-series';
import { isBreakTitle, toTitleKey } from './match-key';
import { listTitles } from './parse-row';
import { getDefaultFestivalDay, type TimedRow } from './resolve-times';

/** A daily class that moves by this much is the same class, even if that takes it across the day start. */
const SMALL_MOVE_MS = 3 * HOUR_MS;

export type SetMatches = Map<TimedRow, ScheduleSet>;

export interface Pair {
  row: TimedRow;
  set: ScheduleSet;
}

function getStartDistance({ row, set }: Pair): number {
  return Math.abs((row.startsAt ?? set.startsAt) - set.startsAt);
}

function isOnSameStage({ row, set }: Pair): boolean {
  return (row.stageId ?? set.stageId) === set.stageId;
}

/** Tells apart titles that differ only in accents, and sets that share their title in one language only. */
function countTitleDifferences({ row, set }: Pair): number {
  const storedTitles = [set.titleHu, set.titleEn].map((title) => cleanLine(title).toLowerCase());
  return listTitles(row).filter((title) => !storedTitles.includes(title.toLowerCase())).length;
}

/** Nearest first. The last two criteria make the result independent of the order of the rows. */
function comparePairs(first: Pair, second: Pair): number {
  return (
    getStartDistance(first) - getStartDistance(second) ||
    Number(isOnSameStage(second)) - Number(isOnSameStage(first)) ||
    (first.row.startsAt ?? 0) - (second.row.startsAt ?? 0) ||
    first.set.startsAt - second.set.startsAt
  );
}

/** Keeps, in order, each pair whose row and set are in no earlier pair and not in `matches`. */
function selectDisjointPairs(pairs: Pair[], matches: SetMatches): Pair[] {
  const usedRows = new Set(matches.keys());
  const usedSets = new Set(matches.values());
  return pairs.filter(({ row, set }) => {
    if (usedRows.has(row) || usedSets.has(set)) return false;
    usedRows.add(row);
    usedSets.add(set);
    return true;
  });
}

/** Returns a function from a row to the sets that share a title with it. */
export function createTitleIndex(sets: ScheduleSet[]): (row: TimedRow) => ScheduleSet[] {
  const entries = sets.flatMap((set) => [set.titleHu, set.titleEn].map((title) => ({ key: toTitleKey(title), set })));
  const entriesByKey = groupBy(entries, ({ key }) => key);
  return (row) => {
    const rowEntries = listTitles(row).flatMap((title) => entriesByKey.get(toTitleKey(title)) ?? []);
    return Array.from(new Set(rowEntries.map(({ set }) => set)));
  };
}

function matchById(rows: TimedRow[], sets: ScheduleSet[]): SetMatches {
  const setsById = new Map(sets.map((set) => [cleanLine(set.id), set]));
  return new Map(
    rows.flatMap((row) => {
      const set = row.id === undefined ? undefined : setsById.get(row.id);
      return set ? [[row, set] as const] : [];
    }),
  );
}

/** Lower is better. A removed set precedes a stored one only as the returning day of a repeated title. */
function getMatchRank(isRemoved: boolean, isSameDay: boolean, isTitleRepeated: boolean): number {
  if (!isRemoved) return isSameDay ? 0 : 2;
  if (isSameDay) return isTitleRepeated ? 1 : 3;
  return 4;
}

/** Finds the stored or removed set that each row stands for: by ID, else by title, festival day and nearest start. */
export function matchSets(
  rows: TimedRow[],
  storedSets: ScheduleSet[],
  removedSets: ScheduleSet[],
  dayStart: number,
): SetMatches {
  const knownSets = [...removedSets, ...storedSets];
  const matches = matchById(rows, knownSets);
  const findSetsByTitle = createTitleIndex(knownSets);
  const removed = new Set(removedSets);
  const getRowKey = (row: TimedRow) => toTitleKey(listTitles(row)[0] ?? '');
  const rowsByTitle = groupBy(rows, getRowKey);

  const rankedPairs = rows
    .filter((row) => row.id === undefined)
    .flatMap((row) => {
      const isTitleRepeated = rowsByTitle.get(getRowKey(row))?.length !== 1;
      const day = row.festivalDay ?? (row.startsAt && getDefaultFestivalDay(row.startsAt, dayStart));
      return findSetsByTitle(row).map((set) => {
        const isSameDay =
          day === set.festivalDay || (!row.festivalDay && getStartDistance({ row, set }) <= SMALL_MOVE_MS);
        const rank = getMatchRank(removed.has(set), isSameDay, isTitleRepeated);
        return { row, set, rank, differenceCount: countTitleDifferences({ row, set }) };
      });
    })
    .sort(
      (first, second) =>
        first.rank - second.rank || first.differenceCount - second.differenceCount || comparePairs(first, second),
    );

  for (const { row, set } of alignShiftedSeries(selectDisjointPairs(rankedPairs, matches))) matches.set(row, set);
  return matches;
}

/** Each new title in the slot of an act whose title is gone: a corrected spelling, or another act. */
export function findTitleChanges(rows: TimedRow[], storedSets: ScheduleSet[], matches: SetMatches): Pair[] {
  const matchedSets = new Set(matches.values());
  const unmatchedActs = storedSets.filter((set) => isAct(set) && !matchedSets.has(set));
  const actsByStageId = groupBy(unmatchedActs, (set) => set.stageId);

  const pairs = rows
    .filter((row) => !matches.has(row) && row.id === undefined)
    .filter((row) => row.kind !== 'break' && !listTitles(row).some(isBreakTitle))
    .flatMap((row) =>
      (actsByStageId.get(row.stageId ?? '') ?? [])
        .filter((set) => (row.startsAt ?? Infinity) < set.endsAt && set.startsAt < (row.endsAt ?? -Infinity))
        .map((set) => ({ row, set })),
    );
  return selectDisjointPairs(pairs.sort(comparePairs), matches);
}
