import { LANGUAGES } from '@mikor/schedule';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { version } from '../../../package.json';
import { BackButton } from '../../shared/components/BackButton';
import { HeaderBar } from '../../shared/components/HeaderBar';
import { OfficialLinkRow } from '../../shared/components/OfficialLinkRow';
import { Screen } from '../../shared/components/Screen';
import { useStrings } from '../../shared/i18n/use-strings';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Card, cardStyles } from '../../shared/ui/Card';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { Section } from '../../shared/ui/Section';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { useRuntime } from '../../store/hooks';
import { updatePrefs } from '../../store/prefs';
import { ScheduleSection } from './ScheduleSection';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({ value: language, label: language.toUpperCase() }));

function LanguageCard() {
  const runtime = useRuntime();
  const strings = useStrings();
  return (
    <Card>
      <View style={[cardStyles.row, styles.languageRow]}>
        <AppText weight="semibold" style={layoutStyles.fill}>
          {strings.settings.language}
        </AppText>
        <View style={styles.languageControl}>
          <SegmentedControl
            label={strings.settings.language}
            options={LANGUAGE_OPTIONS}
            value={strings.language}
            onChange={(language) => updatePrefs(runtime, { language })}
          />
        </View>
      </View>
    </Card>
  );
}

function NoticeSection() {
  const { dependencies } = useRuntime();
  const strings = useStrings();
  const { colors } = useTheme();
  return (
    <Section title={strings.notice.title}>
      <AppText color={colors.textSecondary} style={styles.notice}>
        {strings.notice.body}
      </AppText>
      {dependencies.officialLinks.map((link) => (
        <OfficialLinkRow key={link.url} link={link} />
      ))}
    </Section>
  );
}

/** `deviceSections` are the sections that differ between the phone app and the web version. */
export function SettingsScreen({ deviceSections }: { deviceSections?: ReactNode }) {
  const strings = useStrings();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <HeaderBar>
        <BackButton />
        <AppText role="heading" variant="heading" style={layoutStyles.fill}>
          {strings.settings.title}
        </AppText>
      </HeaderBar>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View style={[layoutStyles.paddedColumn, styles.content]}>
          <LanguageCard />
          {deviceSections}
          <ScheduleSection />
          <NoticeSection />
          <AppText variant="caption" color={colors.textSecondary} style={layoutStyles.centredText}>
            {`${strings.settings.budapestTime} · Mikor ${version}`}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingBottom: 20, gap: 18 },
  languageRow: { paddingVertical: 7, marginRight: -7 },
  languageControl: { width: 112 },
  notice: { paddingVertical: 12 },
});
