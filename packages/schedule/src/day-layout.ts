import { MINUTE_MS } from './duration';
import { assignLanes, getBottom, MIN_BLOCK_HEIGHT, type ColumnBlock } from './grid-lanes';
import {
  getStageSets,
  isAct,
  type FestivalDay,
  type Instant,
  type Schedule,
  type ScheduleSet,
  type Stage,
} from './schedule';

export { MIN_BLOCK_HEIGHT, type ColumnBlock };

export const PIXELS_PER_MINUTE = 2;
const GRIDLINE_INTERVAL_MS = 15 * MINUTE_MS;

export interface GridColumn {
  stage: Stage;
  /** In time order. */
  blocks: ColumnBlock[];
}

export interface Gridline {
  instant: Instant;
  top: number;
  isFullHour: boolean;
}

export interface DayLayout {
  day: FestivalDay;
  height: number;
  gridlines: Gridline[];
  columns: GridColumn[];
}

/** The vertical position of `instant` in the grid of `day`. */
export function getGridOffset(day: FestivalDay, instant: Instant): number {
  return ((instant - day.startsAt) / MINUTE_MS) * PIXELS_PER_MINUTE;
}

function createBlock(
  day: FestivalDay,
  key: string,
  startsAt: Instant,
  endsAt: Instant,
  act?: ScheduleSet,
): ColumnBlock {
  const top = getGridOffset(day, Math.max(startsAt, day.startsAt));
  const scaledHeight = getGridOffset(day, Math.min(endsAt, day.endsAt)) - top;
  // A break is not tappable, and extending it would cover the act that follows.
  const height = act ? Math.max(scaledHeight, MIN_BLOCK_HEIGHT) : scaledHeight;
  return { key, act, startsAt, endsAt, top, height, coveredHeight: 0, laneIndex: 0, laneCount: 1 };
}

function createBlocks(day: FestivalDay, stageSets: ScheduleSet[]): ColumnBlock[] {
  const blocks: ColumnBlock[] = [];
  let lastEnding: ScheduleSet | undefined;
  for (const set of stageSets) {
    if (set.startsAt >= day.endsAt) break;
    if (set.endsAt <= day.startsAt) continue;
    if (lastEnding?.festivalDay === set.festivalDay && lastEnding.endsAt < set.startsAt) {
      blocks.push(createBlock(day, `gap:${set.id}`, lastEnding.endsAt, set.startsAt));
    }
    blocks.push(createBlock(day, `set:${set.id}`, set.startsAt, set.endsAt, isAct(set) ? set : undefined));
    if (!lastEnding || set.endsAt > lastEnding.endsAt) lastEnding = set;
  }
  return blocks;
}

function listGridlines(day: FestivalDay): Gridline[] {
  const gridlines: Gridline[] = [];
  const firstInstant = Math.ceil(day.startsAt / GRIDLINE_INTERVAL_MS) * GRIDLINE_INTERVAL_MS;
  for (let instant = firstInstant; instant <= day.endsAt; instant += GRIDLINE_INTERVAL_MS) {
    // Budapest's offset is a whole number of hours.
    gridlines.push({ instant, top: getGridOffset(day, instant), isFullHour: new Date(instant).getUTCMinutes() === 0 });
  }
  return gridlines;
}

/** The geometry of one day's grid. Sets of other days that run inside its range are included, clipped. */
export function computeDayLayout(schedule: Schedule, day: FestivalDay): DayLayout {
  let height = getGridOffset(day, day.endsAt);
  const columns = schedule.stages.map((stage) => {
    const blocks = createBlocks(day, getStageSets(schedule, stage.id));
    assignLanes(blocks);
    height = Math.max(height, ...blocks.map(getBottom));
    return { stage, blocks };
  });
  return { day, height, gridlines: listGridlines(day), columns };
}
