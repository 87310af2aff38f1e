import {
  formatBudapestTime,
  getSetTitle,
  getStage,
  getStageName,
  startsAfterMidnight,
  type Schedule,
  type ScheduleSet,
} from '@mikor/schedule';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { formatSetWeekday, formatTimeRange, joinLabelParts } from '../i18n/format';
import { useStrings } from '../i18n/use-strings';
import { useOpenAct } from '../routes';
import { SCREEN_MARGIN } from '../theme/tokens';
import { useStageColors, useTheme } from '../theme/use-theme';
import { AppText } from '../ui/AppText';
import { WarningBadge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ActRowProps extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  schedule: Schedule;
  act: ScheduleSet;
  warning?: string;
  /** A control at the end of the row. Without one, the row shows a chevron. */
  children?: ReactNode;
}

/** A list row that opens the act. */
export function ActRow({ schedule, act, warning, children, ...accessibilityProps }: ActRowProps) {
  const strings = useStrings();
  const openAct = useOpenAct();
  const { colors } = useTheme();
  const stageColors = useStageColors(act.stageId);
  const title = getSetTitle(act, strings.language);
  const stageName = getStageName(getStage(schedule, act.stageId), strings.language);
  const night = startsAfterMidnight(act) ? formatSetWeekday(act, strings) : undefined;

  return (
    <View style={{ backgroundColor: colors.background }}>
      <View style={styles.row}>
        <Touchable
          {...accessibilityProps}
          aria-label={joinLabelParts(title, stageName, night, formatTimeRange(act), warning)}
          onPress={() => openAct(act.id)}
          style={styles.link}
        >
          <View style={styles.times}>
            <AppText isNumeric weight="bold" maxFontSizeMultiplier={1.5}>
              {formatBudapestTime(act.startsAt)}
            </AppText>
            <AppText isNumeric variant="caption" maxFontSizeMultiplier={1.5} color={colors.textSecondary}>
              {formatBudapestTime(act.endsAt)}
            </AppText>
          </View>
          <View style={[styles.stageBar, { backgroundColor: stageColors.solid }]} />
          <View style={styles.texts}>
            <AppText variant="bodyLarge" weight="semibold" maxFontSizeMultiplier={1.5} numberOfLines={3}>
              {title}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={1.5} color={colors.textSecondary}>
              <AppText variant="caption" maxFontSizeMultiplier={1.5} weight="semibold" color={stageColors.solid}>
                {stageName}
              </AppText>
              {night && ` · ${night}`}
            </AppText>
            {warning && (
              <View style={styles.warning}>
                <WarningBadge icon="warning" label={warning} />
              </View>
            )}
          </View>
          {!children && (
            <View style={styles.chevron}>
              <Icon name="chevronRight" color={colors.textSecondary} />
            </View>
          )}
        </Touchable>
        {children}
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  link: { flex: 1, flexDirection: 'row', gap: 12, paddingLeft: SCREEN_MARGIN, paddingVertical: 11 },
  times: { minWidth: 46, gap: 1 },
  stageBar: { width: 4, marginVertical: 2, borderRadius: 2 },
  texts: { flex: 1 },
  warning: { marginTop: 5, alignItems: 'flex-start' },
  chevron: { justifyContent: 'center', paddingRight: 8 },
});
