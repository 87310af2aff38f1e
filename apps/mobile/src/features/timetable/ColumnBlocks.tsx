import { getStageName, type GridColumn } from '@mikor/schedule';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useStrings } from '../../shared/i18n/use-strings';
import { GRID_MAX_FONT_SCALE } from '../../shared/theme/text-styles';
import { ActBlock } from './ActBlock';
import { BreakBlock } from './BreakBlock';
import { getBlockFrame } from './grid-layers';

interface ColumnBlocksProps {
  column: GridColumn;
  left: number;
  width: number;
  scrollY: SharedValue<number>;
  onPressAct: (setId: string) => void;
}

/** One stage's blocks, in time order. Memoised, so that scrolling and the clock render no block. */
export const ColumnBlocks = memo(function ColumnBlocks({
  column,
  left,
  width,
  scrollY,
  onPressAct,
}: ColumnBlocksProps) {
  const strings = useStrings();
  const fontScale = Math.min(useWindowDimensions().fontScale, GRID_MAX_FONT_SCALE);
  const stageName = getStageName(column.stage, strings.language);
  return column.blocks.map((block) => {
    const commonProps = { stageName, fontScale, scrollY, frame: getBlockFrame(block, left, width) };
    return block.act ? (
      <ActBlock key={block.key} act={block.act} onPress={onPressAct} {...commonProps} />
    ) : (
      <BreakBlock key={block.key} block={block} {...commonProps} />
    );
  });
});
