import type { Instant, ScheduleSet } from './schedule';

export const MIN_BLOCK_HEIGHT = 24;

export interface ColumnBlock {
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

/** How far some blocks reach, in time and in pixels. The minimum height makes the two differ. */
interface Extent {
  endsAt: Instant;
  bottom: number;
}

/** A run of blocks that collide transitively, and so have one `laneCount`. */
interface Cluster {
  startIndex: number;
  precedingExtent: Extent;
}

const EMPTY_EXTENT: Extent = { endsAt: -Infinity, bottom: -Infinity };

export function getBottom(block: ColumnBlock): number {
  return block.top + block.height;
}

function addToExtent(extent: Extent, block: ColumnBlock): Extent {
  return { endsAt: Math.max(extent.endsAt, block.endsAt), bottom: Math.max(extent.bottom, getBottom(block)) };
}

/** An act needs the minimum height uncovered to stay legible and tappable. */
function fitsBelow(extent: Extent, block: ColumnBlock): boolean {
  return extent.endsAt <= block.startsAt && (!block.act || getBottom(block) >= extent.bottom + MIN_BLOCK_HEIGHT);
}

function findClusters(blocks: ColumnBlock[]): Cluster[] {
  const clusters: Cluster[] = [];
  let extent = EMPTY_EXTENT;
  blocks.forEach((block, index) => {
    clusters.push({ startIndex: index, precedingExtent: extent });
    // An extended act can reach past the blocks that follow it, so one block can merge several clusters.
    while (!fitsBelow(clusters.at(-1)?.precedingExtent ?? EMPTY_EXTENT, block)) clusters.pop();
    extent = addToExtent(extent, block);
  });
  return clusters;
}

function assignClusterLanes(blocks: ColumnBlock[], precedingExtent: Extent): void {
  const laneExtents: Extent[] = [];
  for (const block of blocks) {
    const freeLaneIndex = laneExtents.findIndex((extent) => fitsBelow(extent, block));
    block.laneIndex = freeLaneIndex === -1 ? laneExtents.length : freeLaneIndex;
    const laneExtent = laneExtents[block.laneIndex] ?? precedingExtent;
    block.coveredHeight = Math.min(block.height, Math.max(0, laneExtent.bottom - block.top));
    laneExtents[block.laneIndex] = addToExtent(laneExtent, block);
  }
  for (const block of blocks) block.laneCount = laneExtents.length;
}

/** Sets `laneIndex`, `laneCount` and `coveredHeight` on the chronological `blocks` of one column. */
export function assignLanes(blocks: ColumnBlock[]): void {
  const clusters = findClusters(blocks);
  clusters.forEach(({ startIndex, precedingExtent }, index) => {
    assignClusterLanes(blocks.slice(startIndex, clusters[index + 1]?.startIndex), precedingExtent);
  });
}
