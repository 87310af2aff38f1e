import { listFavouriteActs, listFavouriteIds, type Favourite } from './favourites';
import { isAct, type Instant, type Schedule, type ScheduleSet } from './schedule';

/** A favourite as the visitor last saw it. */
export type SeenAct = Pick<
  ScheduleSet,
  'id' | 'stageId' | 'titleHu' | 'titleEn' | 'startsAt' | 'endsAt' | 'festivalDay'
>;

export interface FavouriteChange {
  previous: SeenAct;
  /** Absent if the act was removed. */
  current: ScheduleSet | undefined;
}

function findChange(previous: SeenAct, schedule: Schedule): FavouriteChange | undefined {
  const current = schedule.setsById.get(previous.id);
  if (!current || !isAct(current)) return { previous, current: undefined };
  const isUnchanged =
    current.startsAt === previous.startsAt &&
    current.endsAt === previous.endsAt &&
    current.stageId === previous.stageId;
  return isUnchanged ? undefined : { previous, current };
}

function toSeenAct({ id, stageId, titleHu, titleEn, startsAt, endsAt, festivalDay }: ScheduleSet): SeenAct {
  return { id, stageId, titleHu, titleEn, startsAt, endsAt, festivalDay };
}

/**
 * Adds the favourites that `nextSchedule` changes to `seenActs`. An existing entry is kept, so several updates
 * add up to one change. It is dropped once the schedule agrees with it again or it is no longer a favourite.
 */
export function recordSeenActs(
  seenActs: SeenAct[],
  favourites: Favourite[],
  previousSchedule: Schedule,
  nextSchedule: Schedule,
): SeenAct[] {
  const favouriteIds = new Set(listFavouriteIds(favourites));
  const recordedIds = new Set(seenActs.map((act) => act.id));
  const unrecordedActs = listFavouriteActs(previousSchedule, favourites).filter((act) => !recordedIds.has(act.id));
  return [...seenActs, ...unrecordedActs.map(toSeenAct)].filter(
    (act) => favouriteIds.has(act.id) && findChange(act, nextSchedule),
  );
}

/** The changes that still matter: of current favourites whose old or new time has not ended. */
export function findFavouriteChanges(
  seenActs: SeenAct[],
  favourites: Favourite[],
  schedule: Schedule,
  now: Instant,
): FavouriteChange[] {
  const favouriteIds = new Set(listFavouriteIds(favourites));
  return seenActs
    .filter((act) => favouriteIds.has(act.id))
    .flatMap((act) => findChange(act, schedule) ?? [])
    .filter(({ previous, current }) => now < Math.max(previous.endsAt, current?.endsAt ?? 0))
    .sort((first, second) => first.previous.startsAt - second.previous.startsAt);
}
