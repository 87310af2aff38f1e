import { formatBudapestTime, getMinutesBetween, getSetTitle, type Instant, type ScheduleSet } from '@mikor/schedule';
import { StyleSheet, View } from 'react-native';
import type { Catalogue } from '../../shared/i18n/catalogues';
import { capitalize, formatDuration, formatSetWeekday, formatTimeLeft } from '../../shared/i18n/format';
import { useStrings } from '../../shared/i18n/use-strings';
import { AppText } from '../../shared/ui/AppText';
import { Badge } from '../../shared/ui/Badge';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { useNow } from '../../store/hooks';

const MAX_RELATIVE_MINUTES = 12 * 60;
const MAX_DISPLAY_TITLE_LENGTH = 36;

function formatStatus(act: ScheduleSet, now: Instant, strings: Catalogue): string {
  if (now >= act.endsAt) return strings.act.ended;
  if (now >= act.startsAt) return `${strings.act.onNow} · ${formatTimeLeft(act, now, strings)}`;
  const minuteCount = getMinutesBetween(now, act.startsAt);
  if (minuteCount <= MAX_RELATIVE_MINUTES) return strings.act.formatStartsIn(formatDuration(minuteCount, strings));
  return `${capitalize(formatSetWeekday(act, strings))}, ${formatBudapestTime(act.startsAt)}`;
}

interface ActHeadingProps {
  act: ScheduleSet;
  colors: { background: string; text: string; badge: string };
}

export function ActHeading({ act, colors }: ActHeadingProps) {
  const strings = useStrings();
  const now = useNow();
  const title = getSetTitle(act, strings.language);
  return (
    <View style={{ backgroundColor: colors.background }}>
      <View style={[layoutStyles.paddedColumn, styles.heading]}>
        {act.genre && <Badge label={act.genre} color={colors.background} backgroundColor={colors.badge} />}
        <AppText
          role="heading"
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
          color={colors.text}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText weight="semibold" color={colors.text}>
          {formatStatus(act, now, strings)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', paddingTop: 12, paddingBottom: 22, gap: 6 },
  title: { maxWidth: '100%', paddingTop: 4 },
});
