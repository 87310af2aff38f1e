import { getProgress, getSetTitle, type Instant, type ScheduleSet } from '@mikor/schedule';
import { StyleSheet, View } from 'react-native';
import { HeartButton } from '../../shared/components/HeartButton';
import { formatTimeLeft, formatTimeRange, joinLabelParts } from '../../shared/i18n/format';
import { useStrings } from '../../shared/i18n/use-strings';
import { useOpenAct } from '../../shared/routes';
import { RADIUS } from '../../shared/theme/tokens';
import { useStageColors, useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Touchable } from '../../shared/ui/Touchable';

export function CurrentAct({ act, now }: { act: ScheduleSet; now: Instant }) {
  const strings = useStrings();
  const openAct = useOpenAct();
  const { colors } = useTheme();
  const { solid } = useStageColors(act.stageId);
  const title = getSetTitle(act, strings.language);
  const timeRange = formatTimeRange(act);
  const timeLeft = formatTimeLeft(act, now, strings);

  return (
    <View>
      <Touchable
        aria-label={joinLabelParts(title, timeRange, timeLeft)}
        onPress={() => openAct(act.id)}
        style={styles.link}
      >
        <AppText variant="heading" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.times}>
          <AppText isNumeric variant="caption" color={colors.textSecondary}>
            {timeRange}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {timeLeft}
          </AppText>
        </View>
        <View style={[styles.track, { backgroundColor: colors.divider }]}>
          <View style={[styles.progress, { width: `${getProgress(act, now) * 100}%`, backgroundColor: solid }]} />
        </View>
      </Touchable>
      <View style={styles.heart}>
        <HeartButton act={act} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { paddingTop: 3, paddingBottom: 11 },
  title: { paddingRight: 36 },
  times: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12, paddingTop: 3 },
  track: { height: 5, marginTop: 9, borderRadius: RADIUS.pill, overflow: 'hidden' },
  progress: { height: '100%', minWidth: 5, borderRadius: RADIUS.pill },
  heart: { position: 'absolute', top: -6, right: -10 },
});
