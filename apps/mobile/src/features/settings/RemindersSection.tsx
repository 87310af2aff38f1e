import { REMINDER_LEAD_MINUTES } from '@mikor/schedule';
import { Platform, StyleSheet, View } from 'react-native';
import { useStrings } from '../../shared/i18n/use-strings';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Section } from '../../shared/ui/Section';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { WarningNote } from '../../shared/ui/WarningNote';
import { useAppState, usePhoneRuntime } from '../../store/hooks';
import { setReminderLead } from '../../store/reminders';

export function RemindersSection() {
  const runtime = usePhoneRuntime();
  const strings = useStrings();
  const { colors } = useTheme();
  const leadMinutes = useAppState((state) => state.prefs.reminderLeadMinutes);
  const isDenied = useAppState((state) => state.areRemindersDenied);
  const hasFailed = useAppState((state) => state.hasReminderSyncFailed);
  const options = [
    { value: null, label: strings.reminders.off },
    ...REMINDER_LEAD_MINUTES.map((minutes) => ({ value: minutes, label: strings.dates.formatMinutes(minutes) })),
  ];

  return (
    <Section title={strings.reminders.title}>
      <View style={styles.row}>
        <AppText weight="semibold">{strings.reminders.label}</AppText>
        <AppText variant="caption" color={colors.textSecondary} style={styles.hint}>
          {Platform.OS === 'android' ? strings.reminders.androidHint : strings.reminders.hint}
        </AppText>
        <SegmentedControl
          label={strings.reminders.label}
          options={options}
          value={leadMinutes}
          onChange={(minutes) => void setReminderLead(runtime, minutes)}
        />
      </View>
      {isDenied && (
        <WarningNote
          message={strings.reminders.denied}
          action={{ label: strings.common.openSettings, onPress: runtime.dependencies.reminderScheduler.openSettings }}
        />
      )}
      {hasFailed && <WarningNote message={strings.reminders.failed} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 10, paddingBottom: 14 },
  hint: { paddingTop: 1, paddingBottom: 10 },
});
