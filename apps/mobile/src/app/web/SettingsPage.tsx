import { StyleSheet, View } from 'react-native';
import { SettingsScreen } from '../../features/settings/SettingsScreen';
import { useStrings } from '../../shared/i18n/use-strings';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { HAS_MOUSE } from '../../shared/ui/has-mouse';
import { Section } from '../../shared/ui/Section';

const IS_INSTALLED = matchMedia('(display-mode: standalone)').matches;

/** Safari deletes the storage of an unused site, but not that of an installed one, and has no install prompt. */
function InstallSection() {
  const { install } = useStrings();
  const { colors } = useTheme();
  return (
    <Section title={install.title}>
      <View style={styles.content}>
        <AppText>{install.steps}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {install.iphoneHint}
        </AppText>
      </View>
    </Section>
  );
}

export function SettingsPage() {
  return <SettingsScreen deviceSections={!HAS_MOUSE && !IS_INSTALLED && <InstallSection />} />;
}

const styles = StyleSheet.create({ content: { paddingVertical: 12, gap: 8 } });
