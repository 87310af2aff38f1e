import type { GridColumn } from '@mikor/schedule';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useAnimatedScrollHandler, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getColumnScrollX, getLeadingColumnIndex, type ColumnMetrics } from './column-metrics';
import { findColumnIndex } from './split-columns';
import { useInitialOffset } from './use-initial-offset';

/** The horizontal scroll state. `onUserScroll` reports only columns that the user chose, not those of `scrollToColumn`. */
export function useColumnScroll(
  columns: GridColumn[],
  metrics: ColumnMetrics,
  initialStageId: string | undefined,
  onUserScroll: (columnIndex: number) => void,
) {
  const { columnWidth } = metrics;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const [initialOffset] = useState(() => ({
    x: getColumnScrollX(metrics, findColumnIndex(columns, initialStageId)),
    y: 0,
  }));
  const [leadingIndex, setLeadingIndex] = useState(() => getLeadingColumnIndex(columnWidth, initialOffset.x));
  const scrollX = useSharedValue(initialOffset.x);
  /** Set while a scroll that the app started is under way. */
  const targetIndexRef = useRef<number>(undefined);
  /** The column last scrolled to. It exceeds `leadingIndex` when `maxScrollX` clamps the offset. */
  const anchorIndexRef = useRef(Math.max(0, findColumnIndex(columns, initialStageId)));

  function handleLeadingIndexChange(index: number) {
    setLeadingIndex(index);
    if (targetIndexRef.current === undefined) {
      anchorIndexRef.current = index;
      onUserScroll(index);
    } else if (targetIndexRef.current === index) {
      targetIndexRef.current = undefined;
    }
  }

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const previousIndex = getLeadingColumnIndex(columnWidth, scrollX.get());
    const index = getLeadingColumnIndex(columnWidth, contentOffset.x);
    scrollX.set(contentOffset.x);
    if (index !== previousIndex) scheduleOnRN(handleLeadingIndexChange, index);
  });

  function scrollToColumn(columnIndex: number, animated = !isMotionReduced) {
    const x = getColumnScrollX(metrics, columnIndex);
    const targetIndex = getLeadingColumnIndex(columnWidth, x);
    const isAtTarget = targetIndex === getLeadingColumnIndex(columnWidth, scrollX.get());
    anchorIndexRef.current = Math.max(0, columnIndex);
    targetIndexRef.current = isAtTarget ? undefined : targetIndex;
    scrollViewRef.current?.scrollTo({ x, animated });
  }

  // When an update inserts or removes columns, or a rotation changes their width, the leading stage stays the same.
  const previousRef = useRef({ columns, columnWidth });
  const restoreLeadingStage = useEffectEvent(() => {
    const previous = previousRef.current;
    previousRef.current = { columns, columnWidth };
    const anchorIndex = anchorIndexRef.current;
    const stageId = previous.columns[anchorIndex]?.stage.id;
    const index = columns[anchorIndex]?.stage.id === stageId ? anchorIndex : findColumnIndex(columns, stageId);
    if (index !== -1 && (index !== anchorIndex || columnWidth !== previous.columnWidth)) scrollToColumn(index, false);
  });
  // A passive effect can run after the scroll event of the browser's own re-snap.
  useLayoutEffect(() => restoreLeadingStage(), [columns, columnWidth]);

  /** Android runs `scrollTo` before it applies the new widths, and clamps the offset to the old content. */
  function handleContentSizeChange() {
    if (Platform.OS === 'android') scrollToColumn(anchorIndexRef.current, false);
  }

  function cancelAppScroll() {
    targetIndexRef.current = undefined;
  }

  useInitialOffset(scrollViewRef, initialOffset);
  return {
    scrollViewRef,
    initialOffset,
    scrollX,
    leadingIndex,
    handleScroll,
    handleContentSizeChange,
    scrollToColumn,
    cancelAppScroll,
  };
}
