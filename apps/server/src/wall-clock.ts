import { getBudapestOffsetMinutes, MINUTE_MS, type Instant } from '@mikor/schedule';

const BUDAPEST_OFFSETS_MINUTES = [120, 60];

/** A Budapest date and time, as the epoch milliseconds whose UTC fields read the same. */
export type WallClock = number;

export function toWallClock(instant: Instant): WallClock {
  return instant + getBudapestOffsetMinutes(instant) * MINUTE_MS;
}

/** No instant in the hour that the spring clock change skips, and two in the hour that the autumn one repeats. */
export function listInstants(wallClock: WallClock): Instant[] {
  return BUDAPEST_OFFSETS_MINUTES.map((offset) => wallClock - offset * MINUTE_MS).filter(
    (instant) => toWallClock(instant) === wallClock,
  );
}

/** `YYYY-MM-DD HH:mm` */
export function formatWallClock(wallClock: WallClock): string {
  return new Date(wallClock).toISOString().slice(0, 16).replace('T', ' ');
}
