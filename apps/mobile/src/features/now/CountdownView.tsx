import { getCountdown, listOpeningActs, type Schedule } from '@mikor/schedule';
import { StyleSheet, View } from 'react-native';
import { ActRow } from '../../shared/components/ActRow';
import { HeartButton } from '../../shared/components/HeartButton';
import { formatDateTime } from '../../shared/i18n/format';
import { useStrings } from '../../shared/i18n/use-strings';
import { useAppNavigation } from '../../shared/routes';
import { SKY_PALETTES } from '../../shared/sky/sky-palettes';
import { SCREEN_MARGIN } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { SectionTitle } from '../../shared/ui/Section';
import { ValueRow } from '../../shared/ui/ValueRow';
import { useNow } from '../../store/hooks';
import { SkyLayout } from './SkyLayout';

const MAX_OPENING_ACTS = 6;

function Countdown({ schedule }: { schedule: Schedule }) {
  const strings = useStrings();
  const { days, hours, minutes } = getCountdown(schedule, useNow());
  const color = SKY_PALETTES.dusk.textColor;
  const units = [
    { count: days, digitCount: 1, name: strings.now.formatDaysUnit(days) },
    { count: hours, digitCount: 2, name: strings.now.formatHoursUnit(hours) },
    { count: minutes, digitCount: 2, name: strings.now.formatMinutesUnit(minutes) },
  ];
  const spokenUnits = units.map(({ count, name }) => `${count} ${name}`).join(', ');

  return (
    <View accessible role="timer" aria-label={`${strings.now.firstSetIn} ${spokenUnits}`} style={styles.countdown}>
      <AppText weight="semibold" color={color} style={layoutStyles.centredText}>
        {strings.now.firstSetIn}
      </AppText>
      <View style={styles.units}>
        {units.map(({ count, digitCount, name }) => (
          <View key={name} style={styles.unit}>
            <AppText isNumeric variant="countdown" color={color}>
              {String(count).padStart(digitCount, '0')}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={1.5} color={color}>
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

export function CountdownView({ schedule }: { schedule: Schedule }) {
  const strings = useStrings();
  const navigation = useAppNavigation();
  return (
    <SkyLayout schedule={schedule} sky="dusk" minSkyHeight={350} skyContent={<Countdown schedule={schedule} />}>
      <Card>
        <ValueRow label={strings.now.gatesOpen} value={formatDateTime(schedule.festival.gatesOpenAt, strings)} />
        <ValueRow label={strings.now.firstSet} value={formatDateTime(schedule.firstAct.startsAt, strings)} />
      </Card>
      <View style={styles.openingActs}>
        <SectionTitle title={strings.now.openingActs} style={styles.openingActsTitle} />
        {listOpeningActs(schedule)
          .slice(0, MAX_OPENING_ACTS)
          .map((act) => (
            <ActRow key={act.id} schedule={schedule} act={act}>
              <HeartButton act={act} />
            </ActRow>
          ))}
      </View>
      <Button
        variant="secondary"
        label={strings.now.planDays}
        onPress={() => navigation.navigate('Tabs', { screen: 'Timetable' })}
      />
    </SkyLayout>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', paddingTop: 36, paddingBottom: 90, gap: 4 },
  units: { flexDirection: 'row', gap: 24 },
  unit: { alignItems: 'center' },
  openingActs: { marginHorizontal: -SCREEN_MARGIN, marginTop: 6, marginBottom: 2 },
  openingActsTitle: { paddingHorizontal: SCREEN_MARGIN },
});
