import type { NavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import appIconUrl from '../../../artwork/app-icon.svg';
import { LanguageToggle } from '../../shared/components/LanguageToggle';
import { useStrings } from '../../shared/i18n/use-strings';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Icon, type IconName } from '../../shared/ui/Icon';
import { iconButtonStyles } from '../../shared/ui/IconButton';
import { Touchable } from '../../shared/ui/Touchable';
import { usePageLink, useTabLink, type SiteLink } from './use-site-links';

function HeaderLink({ link, label, icon }: { link: SiteLink; label: string; icon: IconName }) {
  const { colors } = useTheme();
  const color = link['aria-current'] ? colors.text : colors.textSecondary;
  return (
    <Touchable {...link} style={[styles.link, link['aria-current'] && { backgroundColor: colors.surface }]}>
      <Icon name={icon} size={20} color={color} />
      <AppText weight="semibold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function SiteHeader({ state }: { state: NavigationState }) {
  const strings = useStrings();
  const { colors } = useTheme();
  return (
    <View role="banner" style={[styles.header, { borderColor: colors.divider }]}>
      <View style={styles.side}>
        <img src={appIconUrl} alt="" className="app-icon" width={32} height={32} />
        <AppText variant="heading" style={styles.name}>
          Mikor
        </AppText>
      </View>
      <View role="navigation" style={styles.links}>
        <HeaderLink link={useTabLink(state, 'Now')} label={strings.tabs.now} icon="now" />
        <HeaderLink link={useTabLink(state, 'Timetable')} label={strings.tabs.timetable} icon="timetable" />
        <HeaderLink link={usePageLink(state, 'Search')} label={strings.search.title} icon="search" />
      </View>
      <View style={[styles.side, styles.controls]}>
        <LanguageToggle />
        <Touchable
          {...usePageLink(state, 'Settings')}
          aria-label={strings.settings.title}
          style={iconButtonStyles.target}
        >
          <Icon name="settings" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8, borderBottomWidth: 1 },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  controls: { justifyContent: 'flex-end', marginRight: -10 },
  name: { paddingLeft: 10 },
  links: { flexDirection: 'row', gap: 4 },
  link: {
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 18,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
