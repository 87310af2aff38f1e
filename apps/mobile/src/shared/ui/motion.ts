import { AccessibilityInfo, Animated, Platform } from 'react-native';

export const USE_NATIVE_DRIVER = Platform.OS !== 'web';

/** Jumps instead while Reduce Motion is on. */
export function startSpring(value: Animated.Value, toValue: number, bounciness: number): void {
  void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
    if (isReduced) value.setValue(toValue);
    else Animated.spring(value, { toValue, bounciness, speed: 20, useNativeDriver: USE_NATIVE_DRIVER }).start();
  });
}
