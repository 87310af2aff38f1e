import type { GridColumn } from '@mikor/schedule';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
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

  function handleLeadingIndexChange(index: number) {
    setLeadingIndex(index);
    if (targetIndexRef.current === undefined) onUserScroll(index);
    else if (targetIndexRef.current === index) targetIndexRef.current = undefined;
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
    targetIndexRef.current = isAtTarget ? undefined : targetIndex;
    scrollViewRef.current?.scrollTo({ x, animated });
  }

  // When an update inserts or removes columns, or a rotation changes their width, the leading stage stays the same.
  const previousRef = useRef({ columns, columnWidth });
  const restoreLeadingStage = useEffectEvent(() => {
    const previous = previousRef.current;
    previousRef.current = { columns, columnWidth };
    const stageId = previous.columns[leadingIndex]?.stage.id;
    const index = columns[leadingIndex]?.stage.id === stageId ? leadingIndex : findColumnIndex(columns, stageId);
    if (index !== -1 && (index !== leadingIndex || columnWidth !== previous.columnWidth)) scrollToColumn(index, false);
  });
  // A passive effect can run after the scroll event of the browser's own re-snap.
  useLayoutEffect(() => restoreLeadingStage(), [columns, columnWidth]);

  function cancelAppScroll() {
    targetIndexRef.current = undefined;
  }

  useInitialOffset(scrollViewRef, initialOffset);
  return { scrollViewRef, initialOffset, scrollX, leadingIndex, handleScroll, scrollToColumn, cancelAppScroll };
}
