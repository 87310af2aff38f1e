import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useStrings } from '../i18n/use-strings';
import { RADIUS, SCREEN_MARGIN } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { layoutStyles } from '../ui/layout-styles';

const GRID_BLOCK_HEIGHTS = [
  [120, 180, 90, 240],
  [180, 90, 210, 150],
];

function Bar({ width, height = 12 }: { width: DimensionValue; height?: number }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: RADIUS.pill, backgroundColor: colors.divider }} />;
}

function Panel({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { height, backgroundColor: colors.surface }]}>
      <Bar width="30%" />
      <Bar width="65%" height={16} />
      {height > 100 && <Bar width="40%" />}
    </View>
  );
}

function GridSkeleton() {
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.row}>
        {[0, 1, 2, 3, 4].map((index) => (
          <View key={index} style={[styles.chip, { backgroundColor: colors.surface }]} />
        ))}
      </View>
      <View style={[styles.row, styles.columns]}>
        {GRID_BLOCK_HEIGHTS.map((heights, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {heights.map((height) => (
              <Panel key={height} height={height} />
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

export type SkeletonVariant = 'cards' | 'rows' | 'grid';

export function Skeleton({ variant }: { variant: SkeletonVariant }) {
  const strings = useStrings();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.schedule.loading}
      style={[variant !== 'grid' && layoutStyles.column, styles.container]}
    >
      {variant === 'grid' && <GridSkeleton />}
      {variant === 'cards' && [0, 1, 2].map((index) => <Panel key={index} height={156} />)}
      {variant === 'rows' && [0, 1, 2, 3, 4].map((index) => <Panel key={index} height={72} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: SCREEN_MARGIN, gap: 10, overflow: 'hidden' },
  panel: { padding: 16, gap: 12, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', gap: 6 },
  chip: { flex: 1, height: 50, borderRadius: RADIUS.chip },
  columns: { marginLeft: 34, marginTop: 12 },
  column: { flex: 1, gap: 6 },
});
