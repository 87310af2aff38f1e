import { groupBy } from '@mikor/schedule';
import type { Pair } from './match-sets';

function getShift({ row, set }: Pair): number {
  return (row.startsAt ?? set.startsAt) - set.startsAt;
}

function alignSeries(pairs: Pair[]): Pair[] {
  const sets = pairs.map(({ set }) => set).sort((first, second) => first.startsAt - second.startsAt);
  const alignedPairs = pairs
    .toSorted((first, second) => (first.row.startsAt ?? 0) - (second.row.startsAt ?? 0))
    .map(({ row, set }, index) => ({ row, set: sets[index] ?? set }));
  return new Set(alignedPairs.map(getShift)).size === 1 ? alignedPairs : pairs;
}

/**
 * Matching by the nearest start swaps the IDs of an hourly class whose sessions are all delayed by 45 minutes. If one
 * shift explains every move of a title on a stage and day, this pairs those rows and sets in order instead.
 */
export function alignShiftedSeries(pairs: Pair[]): Pair[] {
  const movedPairs = pairs.filter((pair) => getShift(pair) !== 0);
  const pairsBySeries = groupBy(movedPairs, ({ row, set }) =>
    JSON.stringify([set.titleHu, set.titleEn, set.festivalDay, set.stageId, row.stageId]),
  );
  return [...pairs.filter((pair) => getShift(pair) === 0), ...Array.from(pairsBySeries.values()).flatMap(alignSeries)];
}
