import type { Schedule, ScheduleSet } from '@mikor/schedule';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ActRow } from '../../shared/components/ActRow';
import { HeartButton } from '../../shared/components/HeartButton';
import { useStrings } from '../../shared/i18n/use-strings';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';

const SWIPE_THRESHOLD = 72;

function RemoveIndicator() {
  const strings = useStrings();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.indicator, { backgroundColor: colors.destructive }]}>
      <View style={styles.indicatorContent}>
        <Icon name="heartRemove" size={22} color={colors.textOnSolid} />
        <AppText variant="gridDetail" weight="bold" color={colors.textOnSolid}>
          {strings.favourites.remove}
        </AppText>
      </View>
    </View>
  );
}

interface FavouriteRowProps {
  schedule: Schedule;
  act: ScheduleSet;
  clashCount: number;
  onRemove: (act: ScheduleSet) => void;
}

export const FavouriteRow = memo(function FavouriteRow({ schedule, act, clashCount, onRemove }: FavouriteRowProps) {
  const strings = useStrings();
  const handleRemove = () => onRemove(act);
  return (
    <Swipeable
      testID={`favourite-row-${act.id}`}
      rightThreshold={SWIPE_THRESHOLD}
      renderRightActions={() => <RemoveIndicator />}
      onSwipeableOpen={handleRemove}
    >
      <ActRow
        schedule={schedule}
        act={act}
        warning={clashCount > 0 ? strings.act.formatClashes(clashCount) : undefined}
        accessibilityActions={[{ name: 'remove', label: strings.act.removeFavourite }]}
        onAccessibilityAction={handleRemove}
      >
        <HeartButton act={act} onPress={handleRemove} />
      </ActRow>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  // At full width, an open row has left the screen before it is removed.
  indicator: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
  indicatorContent: { minWidth: 84, alignItems: 'center' },
});
