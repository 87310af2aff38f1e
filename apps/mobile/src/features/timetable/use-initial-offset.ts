import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import type Animated from 'react-native-reanimated';

/** react-native-web ignores `contentOffset`, and a browser scrolls an element only while it is displayed. */
export function useInitialOffset(
  scrollViewRef: RefObject<Animated.ScrollView | null>,
  offset: { x: number; y: number },
): void {
  const isFocused = useIsFocused();
  const isAppliedRef = useRef(false);
  useLayoutEffect(() => {
    if (Platform.OS !== 'web' || !isFocused || isAppliedRef.current) return;
    isAppliedRef.current = true;
    scrollViewRef.current?.scrollTo({ ...offset, animated: false });
  }, [isFocused, offset, scrollViewRef]);
}
