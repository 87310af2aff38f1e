import type { ColumnBlock } from '@mikor/schedule';
import { StyleSheet } from 'react-native';

/** The gutter between neighbouring blocks. */
const HORIZONTAL_GAP = 4;
const VERTICAL_GAP = 3;

export interface BlockFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getBlockFrame(block: ColumnBlock, columnLeft: number, columnWidth: number): BlockFrame {
  const laneWidth = columnWidth / block.laneCount;
  return {
    left: columnLeft + block.laneIndex * laneWidth,
    top: block.top + block.coveredHeight + VERTICAL_GAP / 2,
    width: Math.max(1, laneWidth - HORIZONTAL_GAP),
    height: Math.max(0, block.height - block.coveredHeight - VERTICAL_GAP),
  };
}

/** Fills, lines and labels are siblings, so that the lines pass over the fills but behind the text. */
export const layerStyles = StyleSheet.create({
  fills: { position: 'absolute', zIndex: 0 },
  lines: { position: 'absolute', zIndex: 1, pointerEvents: 'none' },
  labels: { position: 'absolute', zIndex: 2 },
});
