import { DAY_MS } from './duration';
import { groupBy } from './group-by';
import { compareByStart, isAct, type Instant, type Schedule, type ScheduleSet, type Stage } from './schedule';

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

export interface Favourite {
  setId: string;
  createdAt: Instant;
  /** A tombstone, kept so that the removal reaches the other device. */
  deleted: boolean;
  changedAt: Instant;
}

export function setFavourite(favourites: Favourite[], setId: string, isFavourite: boolean, now: Instant): Favourite[] {
  const previous = favourites.find((favourite) => favourite.setId === setId);
  const changed: Favourite = {
    setId,
    createdAt: previous?.createdAt ?? now,
    deleted: !isFavourite,
    // The change must win even if `previous` came from a device whose clock is ahead.
    changedAt: previous ? Math.max(now, previous.changedAt + 1) : now,
  };
  return mergeFavourites(favourites, [changed], now);
}

/** A total order, so that both devices choose the same record whatever the order of the arguments. */
function supersedes(candidate: Favourite, current: Favourite): boolean {
  if (candidate.changedAt !== current.changedAt) return candidate.changedAt > current.changedAt;
  if (candidate.deleted !== current.deleted) return candidate.deleted;
  return candidate.createdAt < current.createdAt;
}

/** Last writer wins per set. Expired tombstones are dropped, and the result is sorted by `setId`. */
export function mergeFavourites(local: Favourite[], remote: Favourite[], now: Instant): Favourite[] {
  const winners = new Map<string, Favourite>();
  for (const candidate of [...local, ...remote]) {
    const current = winners.get(candidate.setId);
    if (!current || supersedes(candidate, current)) winners.set(candidate.setId, candidate);
  }
  return Array.from(winners.values())
    .filter((favourite) => !favourite.deleted || now - favourite.changedAt <= TOMBSTONE_RETENTION_MS)
    .sort((first, second) => (first.setId < second.setId ? -1 : 1));
}

export function listFavouriteIds(favourites: Favourite[]): string[] {
  return favourites.filter((favourite) => !favourite.deleted).map((favourite) => favourite.setId);
}

/** The favourites that are acts of `schedule`, by start time. The others stay stored but hidden. */
export function listFavouriteActs(schedule: Schedule, favourites: Favourite[]): ScheduleSet[] {
  return listFavouriteIds(favourites)
    .flatMap((setId) => schedule.setsById.get(setId) ?? [])
    .filter(isAct)
    .sort(compareByStart);
}

/** The stage with the most of `acts`; on a tie, the first in `sortOrder`. */
export function findTopStage(schedule: Schedule, acts: ScheduleSet[]): Stage | undefined {
  const actsByStageId = groupBy(acts, (act) => act.stageId);
  const maxCount = Math.max(...Array.from(actsByStageId.values(), (stageActs) => stageActs.length));
  return schedule.stages.find((stage) => actsByStageId.get(stage.id)?.length === maxCount);
}
