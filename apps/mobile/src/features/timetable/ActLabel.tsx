import { formatBudapestTime, type ScheduleSet } from '@mikor/schedule';
import { StyleSheet, View } from 'react-native';
import { formatTimeRange } from '../../shared/i18n/format';
import type { TextVariant } from '../../shared/theme/text-styles';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { LABEL_PADDING, type LabelLayout } from './label-layout';

export interface LabelColors {
  fill: string;
  title: string;
  time: string;
  genre: string;
}

interface ActLabelProps {
  act: ScheduleSet;
  title: string;
  isFavourite: boolean;
  layout: LabelLayout;
  colors: LabelColors;
}

function getTitleVariant({ isNarrow, arrangement }: LabelLayout): TextVariant {
  if (isNarrow) return 'gridCompact';
  return arrangement === 'inline' ? 'gridDetail' : 'gridTitle';
}

function formatRange(act: ScheduleSet, { time }: LabelLayout): string {
  return time === 'wrappedRange' ? formatTimeRange(act).replace('–', '–\n') : formatTimeRange(act);
}

export function ActLabel({ act, title, isFavourite, layout, colors }: ActLabelProps) {
  // The fill behind each text hides the lines that would strike through it.
  const textStyle = [styles.text, { backgroundColor: colors.fill }];
  const isInline = layout.arrangement === 'inline';

  const titleText = (
    <AppText
      variant={getTitleVariant(layout)}
      weight="bold"
      color={colors.title}
      numberOfLines={layout.titleLineCount}
      style={[textStyle, styles.shrink]}
    >
      {title}
    </AppText>
  );
  const timeText = layout.time !== 'none' && (
    <AppText
      variant={isInline ? 'gridCompact' : 'gridDetail'}
      color={colors.time}
      numberOfLines={layout.time === 'wrappedRange' ? 2 : 1}
      style={textStyle}
    >
      {layout.time === 'start' ? formatBudapestTime(act.startsAt) : formatRange(act, layout)}
    </AppText>
  );
  const heart = isFavourite && (
    <View style={{ backgroundColor: colors.fill }}>
      <Icon name="heartFilled" size={isInline || layout.isNarrow ? 12 : 16} color={colors.title} />
    </View>
  );

  if (isInline) {
    return (
      <View style={styles.inline}>
        {titleText}
        <View style={styles.inlineEnd}>
          {timeText}
          {heart}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.stacked, layout.isNarrow && styles.narrow]}>
      <View style={styles.titleRow}>
        {titleText}
        {heart}
      </View>
      {timeText}
      {layout.showsGenre && act.genre && (
        <AppText variant="gridDetail" weight="regular" color={colors.genre} numberOfLines={1} style={textStyle}>
          {act.genre}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%', paddingHorizontal: 2 },
  shrink: { flexShrink: 1 },
  stacked: { padding: LABEL_PADDING, alignItems: 'flex-start' },
  narrow: { paddingHorizontal: 1 },
  titleRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  inline: {
    flex: 1,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  inlineEnd: { flexDirection: 'row', alignItems: 'center' },
});
