import { getDateParts, getTodayDate, type IsoDate, type Schedule } from '@mikor/schedule';
import { StyleSheet } from 'react-native';
import { useAppState } from '../../store/hooks';
import { capitalize } from '../i18n/format';
import { useStrings } from '../i18n/use-strings';
import { SCREEN_MARGIN } from '../theme/tokens';
import { SectionTitle } from '../ui/Section';

export function DayHeading({ schedule, date }: { schedule: Schedule; date: IsoDate }) {
  const strings = useStrings();
  const isToday = useAppState((state) => getTodayDate(schedule, state.now) === date);
  const dateText = strings.dates.formatLongDate(getDateParts(date));
  const title = isToday ? `${strings.common.today} · ${dateText}` : capitalize(dateText);
  return <SectionTitle title={title} style={styles.heading} />;
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16 } });
