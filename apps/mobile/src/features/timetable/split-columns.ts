import type { GridColumn } from '@mikor/schedule';

/** More lanes than this leave too little width for a title. */
const MAX_LANE_COUNT = 2;

/** Continues a stage in further columns where more of its sets overlap than one column can show. */
export function splitColumns(columns: GridColumn[]): GridColumn[] {
  return columns.flatMap(({ stage, blocks }) => {
    const laneCount = Math.max(1, ...blocks.map((block) => block.laneCount));
    return Array.from({ length: Math.ceil(laneCount / MAX_LANE_COUNT) }, (_, partIndex) => {
      const firstLaneIndex = partIndex * MAX_LANE_COUNT;
      const partBlocks = blocks
        .filter((block) => Math.floor(block.laneIndex / MAX_LANE_COUNT) === partIndex)
        .map((block) => ({
          ...block,
          laneIndex: block.laneIndex - firstLaneIndex,
          laneCount: Math.min(MAX_LANE_COUNT, block.laneCount - firstLaneIndex),
        }));
      return { stage, blocks: partBlocks };
    });
  });
}

/** The index of the stage's first column, or -1. */
export function findColumnIndex(columns: GridColumn[], stageId: string | undefined): number {
  return columns.findIndex((column) => column.stage.id === stageId);
}
