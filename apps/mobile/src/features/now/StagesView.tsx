import { formatBudapestTime, getDateParts, getTodayDate, type IsoDate, type Schedule } from '@mikor/schedule';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { capitalize, prefixDayUnlessToday } from '../../shared/i18n/format';
import { useStrings } from '../../shared/i18n/use-strings';
import { getSkyName, SKY_PALETTES } from '../../shared/sky/sky-palettes';
import { AppText } from '../../shared/ui/AppText';
import { createBrowserStyle } from '../../shared/ui/browser-style';
import { useIsWideLayout } from '../../shared/ui/wide-layout';
import { useAppState } from '../../store/hooks';
import { SkyLayout } from './SkyLayout';
import { StageCard } from './StageCard';

/** These fill a phone's screen. The other cards follow in a background render. */
const INITIAL_CARD_COUNT = 4;

const CARD_GRID_STYLE = createBrowserStyle({
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fit, minmax(300px, 1fr))',
  gap: 16,
});

interface SkyTextProps {
  schedule: Schedule;
  today: IsoDate;
  color: string;
}

function WelcomeBanner({ schedule: { firstAct }, today, color }: SkyTextProps) {
  const strings = useStrings();
  const startText = prefixDayUnlessToday(formatBudapestTime(firstAct.startsAt), firstAct, today, strings);
  return (
    <View style={styles.welcome}>
      <AppText role="heading" aria-level={2} variant="display" color={color}>
        {strings.now.welcome}
      </AppText>
      <AppText color={color} maxFontSizeMultiplier={1.4} style={styles.welcomeMessage}>
        {strings.now.formatWelcome(startText)}
      </AppText>
    </View>
  );
}

function DayCaption({ schedule, today, color }: SkyTextProps) {
  const strings = useStrings();
  const weekday = capitalize(strings.dates.formatWeekday(getDateParts(today)));
  const dayIndex = schedule.days.findIndex((day) => day.date === today);
  return (
    <AppText weight="semibold" maxFontSizeMultiplier={1.3} color={color} style={styles.dayCaption}>
      {dayIndex === -1 ? weekday : `${weekday} · ${strings.now.formatDayNumber(dayIndex + 1)}`}
    </AppText>
  );
}

function StageCards({ schedule, today }: { schedule: Schedule; today: IsoDate }) {
  const isWide = useIsWideLayout();
  const cardCount = useDeferredValue(schedule.stages.length, INITIAL_CARD_COUNT);
  return (
    <View style={isWide ? CARD_GRID_STYLE : styles.cards}>
      {schedule.stages.slice(0, cardCount).map((stage) => (
        <StageCard key={stage.id} schedule={schedule} stage={stage} today={today} />
      ))}
    </View>
  );
}

/** The opening and live phases. */
export function StagesView({ schedule, isOpening }: { schedule: Schedule; isOpening: boolean }) {
  const sky = useAppState((state) => getSkyName(state.now));
  const today = useAppState((state) => getTodayDate(schedule, state.now));
  const SkyText = isOpening ? WelcomeBanner : DayCaption;
  return (
    <SkyLayout
      canSpread
      schedule={schedule}
      sky={sky}
      minSkyHeight={isOpening ? 240 : 132}
      skyContent={<SkyText schedule={schedule} today={today} color={SKY_PALETTES[sky].textColor} />}
    >
      <StageCards schedule={schedule} today={today} />
    </SkyLayout>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10 },
  welcome: { paddingTop: 14, paddingBottom: 44, gap: 4 },
  // The sun and the moon occupy the right of the sky.
  welcomeMessage: { width: '58%' },
  dayCaption: { marginTop: -6 },
});
