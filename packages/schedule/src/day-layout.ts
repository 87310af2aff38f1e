import { MINUTE_MS } from './duration';
import {
  getStageSets,
  isAct,
  type FestivalDay,
  type Instant,
  type Schedule,
  type ScheduleSet,
  type Stage,
} from './schedule';

export const PIXELS_PER_MINUTE = 2;
export const MIN_BLOCK_HEIGHT = 24;
const GRIDLINE_INTERVAL_MS = 15 * MINUTE_MS;

export interface GridBlock {
  key: string;
  /** Absent for a break, recorded or not. */
  act?: ScheduleSet;
  startsAt: Instant;
  endsAt: Instant;
  top: number;
  height: number;
  /** The pixels at the top that lie under a preceding act which was extended to the minimum height. */
  coveredHeight: number;
  /** Blocks that overlap share the column as `laneCount` lanes. */
  laneIndex: number;
  laneCount: number;
}

export interface GridColumn {
  stage: Stage;
  /** In time order. */
  blocks: GridBlock[];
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

function createBlock(day: FestivalDay, key: string, startsAt: Instant, endsAt: Instant, act?: ScheduleSet): GridBlock {
  const top = getGridOffset(day, Math.max(startsAt, day.startsAt));
  const scaledHeight = getGridOffset(day, Math.min(endsAt, day.endsAt)) - top;
  // A break is not tappable, and extending it would cover the act that follows.
  const height = act ? Math.max(scaledHeight, MIN_BLOCK_HEIGHT) : scaledHeight;
  return { key, act, startsAt, endsAt, top, height, coveredHeight: 0, laneIndex: 0, laneCount: 1 };
}

function createBlocks(day: FestivalDay, stageSets: ScheduleSet[]): GridBlock[] {
  const blocks: GridBlock[] = [];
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

function getBottom(block: GridBlock): number {
  return block.top + block.height;
}

/** An act needs the minimum height uncovered to stay legible and tappable. */
function fitsBelow(previous: GridBlock, block: GridBlock): boolean {
  if (previous.endsAt > block.startsAt) return false;
  return !block.act || getBottom(block) - getBottom(previous) >= MIN_BLOCK_HEIGHT;
}

/** Splits chronological `blocks` into clusters of transitively colliding blocks, each as a list of lanes. */
function groupIntoClusters(blocks: GridBlock[]): GridBlock[][][] {
  const clusters: GridBlock[][][] = [];
  let lanes: GridBlock[][] = [];
  for (const block of blocks) {
    const freeLanes = lanes.filter((lane) => lane.every((previous) => fitsBelow(previous, block)));
    if (freeLanes.length === lanes.length) {
      lanes = [[block]];
      clusters.push(lanes);
    } else if (freeLanes[0]) {
      freeLanes[0].push(block);
    } else {
      lanes.push([block]);
    }
  }
  return clusters;
}

function assignLanes(blocks: GridBlock[]): void {
  let previousClustersBottom = 0;
  for (const lanes of groupIntoClusters(blocks)) {
    const laneBottoms = lanes.map((lane, laneIndex) => {
      let laneBottom = previousClustersBottom;
      for (const block of lane) {
        block.laneIndex = laneIndex;
        block.laneCount = lanes.length;
        block.coveredHeight = Math.min(block.height, Math.max(0, laneBottom - block.top));
        laneBottom = Math.max(laneBottom, getBottom(block));
      }
      return laneBottom;
    });
    previousClustersBottom = Math.max(...laneBottoms);
  }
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
