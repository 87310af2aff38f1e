import type { GridColumn } from '@mikor/schedule';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { StageLabel } from '../../shared/components/StageLabel';
import { MIN_TOUCH_SIZE } from '../../shared/theme/tokens';
import { createBrowserStyle } from '../../shared/ui/browser-style';
import { Touchable } from '../../shared/ui/Touchable';
import { AXIS_WIDTH, type ColumnMetrics } from './column-metrics';

/** Unlike `hidden`, this stops a browser from scrolling to a focused name, away from its column. */
const CLIP_STYLE = createBrowserStyle({ overflow: 'clip' });

interface StageHeaderProps {
  columns: GridColumn[];
  metrics: ColumnMetrics;
  scrollX: SharedValue<number>;
  onPressStage: (columnIndex: number) => void;
}

/** Follows the columns' scroll offset on the UI thread. A name is a button that scrolls to its column. */
export const StageHeader = memo(function StageHeader({ columns, metrics, scrollX, onPressStage }: StageHeaderProps) {
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View style={[styles.viewport, CLIP_STYLE]}>
      <Animated.View style={[styles.row, { width: metrics.contentWidth }, animatedStyle]}>
        {columns.map(({ stage }, columnIndex) => (
          <Touchable
            key={columnIndex}
            // A keyboard reaches the columns through the pager and the blocks, and skips names that may be clipped.
            tabIndex={Platform.OS === 'web' ? -1 : undefined}
            onPress={() => onPressStage(columnIndex)}
            style={[styles.stage, { width: metrics.columnWidth }]}
          >
            <StageLabel stage={stage} maxFontScale={1.15} />
          </Touchable>
        ))}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: { marginLeft: AXIS_WIDTH, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  stage: { minHeight: MIN_TOUCH_SIZE, paddingLeft: 4, paddingRight: 10, justifyContent: 'center' },
});
