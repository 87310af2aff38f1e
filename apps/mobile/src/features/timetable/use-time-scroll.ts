import { getGridOffset, HOUR_MS, isRunning, MINUTE_MS, type DayLayout } from '@mikor/schedule';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAnimatedScrollHandler, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import { useRuntime } from '../../store/hooks';
import { GRID_PADDING } from './column-metrics';
import { useInitialOffset } from './use-initial-offset';

/** A larger step of the clock means that the app was in the background. */
const MAX_TICK_MS = 2 * MINUTE_MS;

/** The vertical scroll state. It starts at the now line, or at the top on another day. */
export function useTimeScroll({ day, height }: DayLayout, viewportHeight: number) {
  const { store } = useRuntime();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<Animated.ScrollView>(null);

  function getNowScrollY(): number {
    const { now } = store.getState();
    if (!isRunning(day, now)) return 0;
    const maxScrollY = GRID_PADDING.top + height + GRID_PADDING.bottom - viewportHeight;
    // The previous full hour leads, unless that pushes the now line out of the viewport's upper half.
    const previousHour = now - (now % HOUR_MS) - HOUR_MS;
    const scrollY = Math.max(getGridOffset(day, previousHour), getGridOffset(day, now) - viewportHeight / 2);
    return Math.max(0, Math.min(scrollY, maxScrollY));
  }

  const [initialOffset] = useState(() => ({ x: 0, y: getNowScrollY() }));
  const scrollY = useSharedValue(initialOffset.y);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollY.set(contentOffset.y));

  // When an update moves the day's first start, the same hours stay in view.
  const previousStartRef = useRef(day.startsAt);
  useEffect(() => {
    const shift = getGridOffset(day, previousStartRef.current);
    previousStartRef.current = day.startsAt;
    if (shift !== 0) scrollViewRef.current?.scrollTo({ y: Math.max(0, scrollY.get() + shift), animated: false });
  }, [day, scrollY]);

  function scrollToNow() {
    scrollViewRef.current?.scrollTo({ y: getNowScrollY(), animated: !isMotionReduced });
  }

  // On a return to a day that has begun in the meantime, the now line comes into view.
  const handleClockChange = useEffectEvent((now: number, previousNow: number) => {
    if (now - previousNow > MAX_TICK_MS && isRunning(day, now) && !isRunning(day, previousNow)) scrollToNow();
  });
  useEffect(() => store.subscribe((state, previousState) => handleClockChange(state.now, previousState.now)), [store]);

  useInitialOffset(scrollViewRef, initialOffset);
  return { scrollViewRef, initialOffset, scrollY, handleScroll, scrollToNow };
}
