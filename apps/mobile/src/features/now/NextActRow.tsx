import { formatBudapestTime, getSetTitle, type IsoDate, type ScheduleSet } from '@mikor/schedule';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinLabelParts, prefixDayUnlessToday } from '../../shared/i18n/format';
import { useStrings } from '../../shared/i18n/use-strings';
import { useOpenAct } from '../../shared/routes';
import { MIN_TOUCH_SIZE } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';
import { useIsFavourite } from '../../store/hooks';

/** With less width than this for the title, the row wraps. */
const MIN_TITLE_WIDTH = 96;

interface NextActRowProps {
  act: ScheduleSet;
  today: IsoDate;
  /** An act after the next one. Its row keeps the label's width, so that the titles align. */
  isLater?: boolean;
}

export function NextActRow({ act, today, isLater }: NextActRowProps) {
  const strings = useStrings();
  const openAct = useOpenAct();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isFavourite = useIsFavourite(act.id);
  const title = getSetTitle(act, strings.language);
  const startText = prefixDayUnlessToday(formatBudapestTime(act.startsAt), act, today, strings);

  return (
    <Touchable
      aria-label={joinLabelParts(!isLater && strings.now.next, title, startText, isFavourite && strings.act.favourite)}
      onPress={() => openAct(act.id)}
      style={styles.row}
    >
      <AppText variant="caption" color={colors.textSecondary} style={isLater && styles.invisible}>
        {strings.now.next}
      </AppText>
      <AppText weight="semibold" numberOfLines={2} style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        {title}
      </AppText>
      <View style={styles.start}>
        {isFavourite && <Icon name="heartFilled" size={16} color={colors.accent} />}
        <AppText isNumeric variant="caption" color={colors.textSecondary}>
          {startText}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
  },
  invisible: { opacity: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
  start: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
