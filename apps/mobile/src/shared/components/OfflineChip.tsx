import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { selectIsOffline } from '../../store/app-state';
import { useAppState, useNow } from '../../store/hooks';
import { formatRecentTime } from '../i18n/format';
import { useStrings } from '../i18n/use-strings';
import { SCREEN_MARGIN } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { Badge } from '../ui/Badge';

export function OfflineChip({ style }: { style?: StyleProp<ViewStyle> }) {
  const strings = useStrings();
  const { colors } = useTheme();
  const now = useNow();
  const isOffline = useAppState(selectIsOffline);
  const lastCheckedAt = useAppState((state) => state.lastCheckedAt);
  if (!isOffline || lastCheckedAt === undefined) return null;

  return (
    <View style={[styles.container, style]}>
      <Badge
        icon="offline"
        label={strings.schedule.formatOffline(formatRecentTime(lastCheckedAt, now, strings))}
        color={colors.textSecondary}
        backgroundColor={colors.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
});
