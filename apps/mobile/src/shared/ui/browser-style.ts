import type { CSSProperties } from 'react';
import { Platform, type ViewStyle } from 'react-native';

/** CSS that React Native does not have. react-native-web passes it to the browser; a phone gets no style. */
export function createBrowserStyle(css: CSSProperties): ViewStyle | undefined {
  return Platform.OS === 'web' ? (css as ViewStyle) : undefined;
}
