import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { GRID_PADDING } from './column-metrics';
import type { BlockFrame } from './grid-layers';

interface StickyLabelProps {
  frame: BlockFrame;
  scrollY: SharedValue<number>;
  children: ReactNode;
}

/** Keeps a block's label in view while the block's top is scrolled away. It moves on the UI thread. */
export function StickyLabel({ frame: { top, height }, scrollY, children }: StickyLabelProps) {
  const labelHeight = useSharedValue(height);
  // A derived number notifies only when it changes. A new transform array would update every label on every frame.
  const translateY = useDerivedValue(() => {
    const hiddenHeight = scrollY.get() - GRID_PADDING.top - top;
    return Math.max(0, Math.min(hiddenHeight, height - labelHeight.get()));
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  return (
    <Animated.View style={animatedStyle} onLayout={(event) => labelHeight.set(event.nativeEvent.layout.height)}>
      {children}
    </Animated.View>
  );
}
