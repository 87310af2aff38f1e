import { getStageName, type Stage } from '@mikor/schedule';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../shared/i18n/use-strings';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';

export function NearestStagePill({ stage, onPress }: { stage: Stage; onPress: () => void }) {
  const strings = useStrings();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Touchable onPress={onPress} style={[styles.pill, { backgroundColor: colors.text }]}>
        <Icon name="nearest" size={18} color={colors.background} />
        <AppText variant="gridTitle" weight="semibold" color={colors.background} numberOfLines={2} style={styles.label}>
          {strings.timetable.formatNearestStage(getStageName(stage, strings.language))}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 14,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
