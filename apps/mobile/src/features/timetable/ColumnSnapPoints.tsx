import { Platform, StyleSheet, View } from 'react-native';
import { createBrowserStyle } from '../../shared/ui/browser-style';

/** react-native-web ignores `snapToInterval`. A browser snaps a container with this style to the points below. */
export const SNAP_CONTAINER_STYLE = createBrowserStyle({
  scrollSnapType: 'x mandatory',
  overscrollBehaviorX: 'contain',
});
const SNAP_POINT_STYLE = createBrowserStyle({ scrollSnapAlign: 'start' });

export function ColumnSnapPoints({ columnCount, columnWidth }: { columnCount: number; columnWidth: number }) {
  if (Platform.OS !== 'web') return null;
  return Array.from({ length: columnCount }, (_, index) => (
    <View key={index} style={[styles.point, SNAP_POINT_STYLE, { left: index * columnWidth, width: columnWidth }]} />
  ));
}

const styles = StyleSheet.create({ point: { position: 'absolute', height: '100%', pointerEvents: 'none' } });
