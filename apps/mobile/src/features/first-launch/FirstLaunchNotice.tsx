import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBar } from '../../shared/components/HeaderBar';
import { HeroScrollView } from '../../shared/components/HeroScrollView';
import { LanguageToggle } from '../../shared/components/LanguageToggle';
import { OfficialLinkRow } from '../../shared/components/OfficialLinkRow';
import { useStrings } from '../../shared/i18n/use-strings';
import { Sky } from '../../shared/sky/Sky';
import { SKY_PALETTES } from '../../shared/sky/sky-palettes';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { useRuntime } from '../../store/hooks';
import { updatePrefs } from '../../store/prefs';
import { AppMark } from './AppMark';

/** Below this height the artwork would push the notice itself out of view. */
const MIN_HEIGHT_FOR_MARK = 720;

function Hero() {
  const strings = useStrings();
  const { width, height } = useWindowDimensions();
  const color = SKY_PALETTES.dusk.textColor;
  return (
    <View style={styles.hero}>
      <Sky name="dusk" width={width} />
      <HeaderBar>
        <View style={layoutStyles.fill} />
        <LanguageToggle color={color} />
      </HeaderBar>
      <View style={[layoutStyles.paddedColumn, styles.brand]}>
        {height >= MIN_HEIGHT_FOR_MARK && <AppMark />}
        <AppText role="heading" variant="display" color={color}>
          Mikor
        </AppText>
        <AppText color={color} style={[layoutStyles.centredText, styles.tagline]}>
          {strings.notice.tagline}
        </AppText>
      </View>
    </View>
  );
}

/** Covers the navigator, so that a deep link is in place when the notice is accepted. */
export function FirstLaunchNotice() {
  const runtime = useRuntime();
  const strings = useStrings();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}>
      <StatusBar barStyle="light-content" />
      <HeroScrollView statusBarColor={SKY_PALETTES.dusk.gradient[0]}>
        <Hero />
        <View style={[layoutStyles.paddedColumn, styles.notice]}>
          <AppText role="heading" variant="title">
            {strings.notice.title}
          </AppText>
          <AppText variant="bodyLarge" color={colors.textSecondary}>
            {strings.notice.body}
          </AppText>
          <Card>
            {runtime.dependencies.officialLinks.map((link) => (
              <OfficialLinkRow key={link.url} link={link} />
            ))}
          </Card>
          <AppText variant="caption" color={colors.textSecondary}>
            {strings.notice.privacy}
          </AppText>
        </View>
      </HeroScrollView>
      <View style={[layoutStyles.paddedColumn, styles.footer]}>
        <Button label={strings.notice.accept} onPress={() => updatePrefs(runtime, { noticeAccepted: true })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 108, gap: 12 },
  tagline: { marginTop: -10 },
  notice: { paddingTop: 24, gap: 12 },
  footer: { paddingTop: 4, paddingBottom: 12 },
});
