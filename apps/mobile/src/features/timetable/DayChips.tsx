import { getDateParts, getTodayDate, type IsoDate, type Schedule } from '@mikor/schedule';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStrings } from '../../shared/i18n/use-strings';
import { RADIUS, SCREEN_MARGIN } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Touchable } from '../../shared/ui/Touchable';
import { useAppState } from '../../store/hooks';

const MIN_CHIP_WIDTH = 52;
const CHIP_GAP = 6;

interface DayChipProps {
  date: IsoDate;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayChip({ date, isToday, isSelected, onPress }: DayChipProps) {
  const strings = useStrings();
  const { colors } = useTheme();
  const dateParts = getDateParts(date);
  const longDate = strings.dates.formatLongDate(dateParts);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isToday ? `${strings.common.today}, ${longDate}` : longDate}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}
    >
      <AppText variant="tabLabel" color={isSelected ? colors.background : colors.textSecondary}>
        {isToday ? strings.common.today : strings.dates.formatChipWeekday(dateParts)}
      </AppText>
      <AppText
        isNumeric
        variant="bodyLarge"
        weight="bold"
        maxFontSizeMultiplier={1.3}
        color={isSelected ? colors.background : colors.text}
      >
        {dateParts.dayOfMonth}
      </AppText>
    </Touchable>
  );
}

interface DayChipsProps {
  schedule: Schedule;
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function DayChips({ schedule, selectedDate, onSelect }: DayChipsProps) {
  const strings = useStrings();
  const { width } = useWindowDimensions();
  const today = useAppState((state) => getTodayDate(schedule, state.now));
  const scrollViewRef = useRef<ScrollView>(null);

  // Chips that overflow have their minimum width, which gives the selected one's position. `scrollTo` clamps it.
  const selectedIndex = schedule.days.findIndex((day) => day.date === selectedDate);
  const step = MIN_CHIP_WIDTH + CHIP_GAP;
  const centredX = Math.max(0, SCREEN_MARGIN + (selectedIndex + 0.5) * step - width / 2);
  useEffect(() => scrollViewRef.current?.scrollTo({ x: centredX, animated: false }), [centredX]);

  return (
    <View role="radiogroup" aria-label={strings.timetable.days}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        scrollsToTop={false}
        contentContainerStyle={styles.chips}
      >
        {schedule.days.map(({ date }) => (
          <DayChip
            key={date}
            date={date}
            isToday={date === today}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4, gap: CHIP_GAP },
  chip: {
    flexGrow: 1,
    width: MIN_CHIP_WIDTH,
    maxWidth: 120,
    paddingTop: 8,
    paddingBottom: 6,
    borderRadius: RADIUS.chip,
    alignItems: 'center',
  },
});
