import { getSetDescription, getStage, getStageName, type Schedule, type ScheduleSet } from '@mikor/schedule';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BackButton } from '../../shared/components/BackButton';
import { HeaderBar } from '../../shared/components/HeaderBar';
import { Screen } from '../../shared/components/Screen';
import { capitalize, formatLongSetDay, formatSetDuration, formatTimeRange } from '../../shared/i18n/format';
import { useStrings } from '../../shared/i18n/use-strings';
import { useStageColors, useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { useIsWideLayout } from '../../shared/ui/wide-layout';
import { ValueRow } from '../../shared/ui/ValueRow';
import { ActHeading } from './ActHeading';
import { ClashList } from './ClashList';
import { FavouriteButton } from './FavouriteButton';

export function ActDetail({ schedule, act }: { schedule: Schedule; act: ScheduleSet }) {
  const strings = useStrings();
  const { colors, isDark } = useTheme();
  const { solid, tint } = useStageColors(act.stageId);
  // The dark theme's solid colours are too bright for an area of this size.
  const headerColors = isDark
    ? { background: tint, text: colors.text, badge: solid }
    : { background: solid, text: colors.textOnSolid, badge: colors.textOnSolid };
  const isWide = useIsWideLayout();
  const description = getSetDescription(act, strings.language);

  return (
    <Screen hasLightStatusBar>
      <View style={{ backgroundColor: headerColors.background }}>
        <HeaderBar>
          <BackButton color={headerColors.text} />
        </HeaderBar>
      </View>
      <ScrollView bounces={false} style={isWide && styles.wideScrollView} contentContainerStyle={styles.content}>
        <ActHeading act={act} colors={headerColors} />
        <View style={[layoutStyles.paddedColumn, styles.body]}>
          <Card>
            <ValueRow
              icon="pin"
              label={strings.act.stage}
              value={getStageName(getStage(schedule, act.stageId), strings.language)}
            />
            <ValueRow icon="calendar" label={strings.act.day} value={capitalize(formatLongSetDay(act, strings))} />
            <ValueRow
              icon="clock"
              label={strings.act.time}
              value={`${formatTimeRange(act)} · ${formatSetDuration(act, strings)}`}
            />
          </Card>
          <AppText
            selectable
            variant="bodyLarge"
            color={description ? colors.text : colors.textSecondary}
            style={styles.description}
          >
            {description ?? strings.act.noDescription}
          </AppText>
        </View>
        <ClashList schedule={schedule} act={act} />
      </ScrollView>
      <FavouriteButton setId={act.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // In a tall window, the button follows the text instead of staying at the bottom edge.
  wideScrollView: { flexGrow: 0 },
  content: { paddingBottom: 16 },
  body: { paddingVertical: 16, gap: 16 },
  description: { lineHeight: 24, paddingHorizontal: 2 },
});
