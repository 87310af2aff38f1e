import { foldText } from './match-key';
import type { SetContent } from './merge-set';

const MAX_SLUG_LENGTH = 40;

/**
 * Returns a function that gives each new set an unused ID such as `lumen-caravan-2026-08-14`. IDs are not random, so
 * the same file yields the same IDs in an empty database.
 */
export function createIdGenerator(reservedIds: string[]): (set: SetContent) => string {
  const usedIds = new Set(reservedIds);
  return ({ titleEn, festivalDay }) => {
    const slug =
      foldText(titleEn)
        .slice(0, MAX_SLUG_LENGTH)
        .match(/[a-z\d]+/g)
        ?.join('-') ?? 'set';
    let id = `${slug}-${festivalDay}`;
    for (let suffix = 2; usedIds.has(id); suffix++) id = `${slug}-${festivalDay}-${suffix}`;
    usedIds.add(id);
    return id;
  };
}
