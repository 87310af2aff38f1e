import {
  findNextAct,
  getStageStatus,
  type IsoDate,
  type Schedule,
  type ScheduleSet,
  type Stage,
} from '@mikor/schedule';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { StageLabel } from '../../shared/components/StageLabel';
import { formatIdleActivity } from '../../shared/i18n/format';
import { useStrings } from '../../shared/i18n/use-strings';
import { useOpenAct } from '../../shared/routes';
import { RADIUS } from '../../shared/theme/tokens';
import { useStageColors, useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Badge } from '../../shared/ui/Badge';
import { Divider } from '../../shared/ui/Divider';
import { touchableStyles } from '../../shared/ui/Touchable';
import { useIsWideLayout } from '../../shared/ui/wide-layout';
import { useAppState, useIsFavourite, useNow } from '../../store/hooks';
import { CurrentAct } from './CurrentAct';
import { NextActRow } from './NextActRow';

const LATER_ACT_COUNT = 3;

function listActsAfter(schedule: Schedule, act: ScheduleSet, count: number): ScheduleSet[] {
  const laterAct = count > 0 ? findNextAct(schedule, act.stageId, act.startsAt) : undefined;
  return laterAct ? [laterAct, ...listActsAfter(schedule, laterAct, count - 1)] : [];
}

function StageHeading({ stage }: { stage: Stage }) {
  const strings = useStrings();
  const { solid, tint } = useStageColors(stage.id);
  const isNearest = useAppState((state) => state.nearestStageId === stage.id);
  return (
    <View accessible role="heading" aria-level={2} style={styles.heading}>
      <StageLabel stage={stage} />
      {isNearest && <Badge icon="nearest" label={strings.now.nearest} color={solid} backgroundColor={tint} />}
    </View>
  );
}

interface StageCardProps {
  schedule: Schedule;
  stage: Stage;
  today: IsoDate;
}

export const StageCard = memo(function StageCard({ schedule, stage, today }: StageCardProps) {
  const strings = useStrings();
  const openAct = useOpenAct();
  const { colors } = useTheme();
  const now = useNow();
  const { activity, nextAct } = getStageStatus(schedule, stage.id, now);
  const isFavourite = useIsFavourite(activity.kind === 'act' ? activity.act.id : undefined);
  const isWide = useIsWideLayout();
  const laterActs = isWide && nextAct ? listActsAfter(schedule, nextAct, LATER_ACT_COUNT) : [];
  const featuredAct = activity.kind === 'act' ? activity.act : nextAct;

  return (
    // The whole card is a touch target. Screen readers and keyboards use the buttons inside it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => featuredAct && openAct(featuredAct.id)}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: colors.surface, borderColor: isFavourite ? colors.accent : colors.surface },
        pressed && featuredAct && touchableStyles.pressed,
      ]}
    >
      <StageHeading stage={stage} />
      {activity.kind === 'act' ? (
        <CurrentAct act={activity.act} now={now} />
      ) : (
        <AppText variant="heading" color={colors.textSecondary} style={styles.idleText}>
          {formatIdleActivity(activity, today, strings)}
        </AppText>
      )}
      {nextAct && <Divider />}
      {nextAct && <NextActRow act={nextAct} today={today} />}
      {laterActs.map((act) => (
        <NextActRow key={act.id} act={act} today={today} isLater />
      ))}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingTop: 10, borderWidth: 2, borderRadius: RADIUS.card },
  heading: { minHeight: 25, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  idleText: { paddingTop: 3, paddingBottom: 12 },
});
