import { formatBudapestTime, getGridOffset, isRunning, type DayLayout } from '@mikor/schedule';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../shared/i18n/use-strings';
import { RADIUS } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { useNow } from '../../store/hooks';
import { AXIS_WIDTH, GRID_PADDING } from './column-metrics';
import { NOW_LINE_THICKNESS } from './NowLine';

const LABEL_HEIGHT = 20;

function getLabelTop(gridOffset: number): number {
  return GRID_PADDING.top + gridOffset - LABEL_HEIGHT / 2;
}

export const TimeAxis = memo(function TimeAxis({ layout }: { layout: DayLayout }) {
  const strings = useStrings();
  const { colors } = useTheme();
  const now = useNow();
  const nowOffset = isRunning(layout.day, now) ? getGridOffset(layout.day, now) : undefined;
  const hourLines = layout.gridlines.filter(
    ({ isFullHour, top }) => isFullHour && (nowOffset === undefined || Math.abs(top - nowOffset) >= LABEL_HEIGHT),
  );

  return (
    <View style={styles.axis}>
      {hourLines.map(({ instant, top }) => (
        <View key={instant} aria-hidden style={[styles.label, styles.hourLabel, { top: getLabelTop(top) }]}>
          <AppText isNumeric variant="gridDetail" maxFontSizeMultiplier={1.15} color={colors.textSecondary}>
            {formatBudapestTime(instant)}
          </AppText>
        </View>
      ))}
      {nowOffset !== undefined && (
        <View
          accessible
          role="timer"
          aria-label={strings.timetable.formatNowLine(formatBudapestTime(now))}
          style={[styles.label, { top: getLabelTop(nowOffset) }]}
        >
          <View style={[styles.nowPill, { backgroundColor: colors.nowLine }]}>
            <AppText isNumeric variant="tabLabel" weight="bold" maxFontSizeMultiplier={1.1} color={colors.textOnSolid}>
              {formatBudapestTime(now)}
            </AppText>
          </View>
          <View style={[styles.nowStub, { backgroundColor: colors.nowLine }]} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { width: AXIS_WIDTH },
  label: { position: 'absolute', left: 3, right: 0, height: LABEL_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  hourLabel: { justifyContent: 'center', right: 3 },
  nowPill: { flex: 1, height: LABEL_HEIGHT, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  nowStub: { width: 4, height: NOW_LINE_THICKNESS },
});
