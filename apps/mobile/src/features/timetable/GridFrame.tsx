import type { DayLayout } from '@mikor/schedule';
import { useImperativeHandle, useMemo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useOpenAct } from '../../shared/routes';
import { MIN_TOUCH_SIZE } from '../../shared/theme/tokens';
import { Divider } from '../../shared/ui/Divider';
import { HAS_MOUSE } from '../../shared/ui/has-mouse';
import { computeColumnMetrics, GRID_PADDING, isColumnMounted } from './column-metrics';
import { ColumnBlocks } from './ColumnBlocks';
import { ColumnPager } from './ColumnPager';
import { ColumnSnapPoints, SNAP_CONTAINER_STYLE } from './ColumnSnapPoints';
import { Gridlines } from './Gridlines';
import { NowLine } from './NowLine';
import { findColumnIndex, splitColumns } from './split-columns';
import { StageHeader } from './StageHeader';
import { TimeAxis } from './TimeAxis';
import { useColumnScroll } from './use-column-scroll';
import { useTimeScroll } from './use-time-scroll';

export interface GridHandle {
  scrollToStage(stageId: string): void;
  scrollToNow(): void;
}

interface GridFrameProps {
  ref: Ref<GridHandle>;
  layout: DayLayout;
  viewport: { width: number; height: number };
  initialStageId: string | undefined;
  onDragStart: () => void;
  /** The user, not the app, has brought this stage to the left edge. */
  onChooseStage: (stageId: string) => void;
}

/** The stage header, the time axis and the two scroll views around the layers of one day. */
export function GridFrame({ ref, layout, viewport, initialStageId, onDragStart, onChooseStage }: GridFrameProps) {
  const openAct = useOpenAct();
  const columns = useMemo(() => splitColumns(layout.columns), [layout]);
  const metrics = useMemo(() => computeColumnMetrics(viewport.width, columns.length), [viewport.width, columns.length]);

  function chooseColumn(columnIndex: number) {
    const column = columns[columnIndex];
    if (column) onChooseStage(column.stage.id);
  }

  const { scrollViewRef: columnsRef, ...horizontal } = useColumnScroll(columns, metrics, initialStageId, chooseColumn);
  const { scrollViewRef: hoursRef, ...vertical } = useTimeScroll(layout, viewport.height - MIN_TOUCH_SIZE);
  useImperativeHandle(ref, () => ({
    scrollToStage: (stageId) => horizontal.scrollToColumn(findColumnIndex(columns, stageId)),
    scrollToNow: vertical.scrollToNow,
  }));

  function handlePressStage(columnIndex: number) {
    horizontal.scrollToColumn(columnIndex);
    chooseColumn(columnIndex);
  }

  function handleColumnDragStart() {
    horizontal.cancelAppScroll();
    onDragStart();
  }

  return (
    <>
      <StageHeader columns={columns} metrics={metrics} scrollX={horizontal.scrollX} onPressStage={handlePressStage} />
      {HAS_MOUSE && (
        <ColumnPager
          columnCount={columns.length}
          visibleCount={metrics.visibleCount}
          leadingIndex={horizontal.leadingIndex}
          onSelectColumn={handlePressStage}
        />
      )}
      <Divider />
      <Animated.ScrollView
        ref={hoursRef}
        testID="timetable-hours"
        contentOffset={vertical.initialOffset}
        onScroll={vertical.handleScroll}
        onScrollBeginDrag={onDragStart}
        // A resize before `metrics` changes would clamp or re-snap the columns, which counts as a scroll by the user.
        style={{ width: viewport.width }}
        contentContainerStyle={styles.hours}
      >
        <TimeAxis layout={layout} />
        <Animated.ScrollView
          ref={columnsRef}
          testID="timetable-columns"
          horizontal
          contentOffset={horizontal.initialOffset}
          onScroll={horizontal.handleScroll}
          onScrollBeginDrag={handleColumnDragStart}
          onContentSizeChange={horizontal.handleContentSizeChange}
          snapToInterval={metrics.columnWidth}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          scrollsToTop={false}
          style={SNAP_CONTAINER_STYLE}
        >
          <View style={[styles.canvas, { width: metrics.contentWidth, height: layout.height }]}>
            <ColumnSnapPoints columnCount={columns.length} columnWidth={metrics.columnWidth} />
            <Gridlines layout={layout} width={metrics.contentWidth} />
            <NowLine day={layout.day} width={metrics.contentWidth} />
            {columns.map(
              (column, columnIndex) =>
                isColumnMounted(metrics, horizontal.leadingIndex, columnIndex) && (
                  <ColumnBlocks
                    key={columnIndex}
                    column={column}
                    left={columnIndex * metrics.columnWidth}
                    width={metrics.columnWidth}
                    scrollY={vertical.scrollY}
                    onPressAct={openAct}
                  />
                ),
            )}
          </View>
        </Animated.ScrollView>
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  hours: { flexGrow: 1, flexDirection: 'row' },
  canvas: { marginTop: GRID_PADDING.top, marginBottom: GRID_PADDING.bottom },
});
