import { findClashingActs, getOverlapMinutes, type Schedule, type ScheduleSet } from '@mikor/schedule';
import { StyleSheet, View } from 'react-native';
import { ActRow } from '../../shared/components/ActRow';
import { formatDuration } from '../../shared/i18n/format';
import { useStrings } from '../../shared/i18n/use-strings';
import { SCREEN_MARGIN } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/use-theme';
import { Icon } from '../../shared/ui/Icon';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { SectionTitle } from '../../shared/ui/Section';
import { useFavouriteActs } from '../../store/hooks';

export function ClashList({ schedule, act }: { schedule: Schedule; act: ScheduleSet }) {
  const strings = useStrings();
  const { colors } = useTheme();
  const clashingActs = findClashingActs(act, useFavouriteActs(schedule));
  if (clashingActs.length === 0) return null;

  return (
    <View style={layoutStyles.column}>
      <View style={styles.heading}>
        <Icon name="warning" size={16} color={colors.warning} />
        <SectionTitle
          title={strings.act.formatClashes(clashingActs.length)}
          color={colors.warning}
          style={layoutStyles.fill}
        />
      </View>
      {clashingActs.map((clashingAct) => (
        <ActRow
          key={clashingAct.id}
          schedule={schedule}
          act={clashingAct}
          warning={strings.act.formatOverlap(formatDuration(getOverlapMinutes(act, clashingAct), strings))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SCREEN_MARGIN },
});
