import type { NavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../shared/i18n/use-strings';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';
import { useTabLink, type SiteLink } from './use-site-links';

function TabLink({ link, label, icon }: { link: SiteLink; label: string; icon: 'now' | 'timetable' }) {
  const { colors } = useTheme();
  const color = link['aria-current'] ? colors.text : colors.textSecondary;
  return (
    <Touchable {...link} style={styles.link}>
      <Icon name={link['aria-current'] ? `${icon}Filled` : icon} size={26} color={color} />
      <AppText variant="tabLabel" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function SiteTabBar({ state }: { state: NavigationState }) {
  const { tabs } = useStrings();
  const { colors } = useTheme();
  return (
    <View role="navigation" style={[styles.bar, { borderColor: colors.divider }]}>
      <TabLink link={useTabLink(state, 'Now')} label={tabs.now} icon="now" />
      <TabLink link={useTabLink(state, 'Timetable')} label={tabs.timetable} icon="timetable" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  link: { flex: 1, maxWidth: 200, height: 54, alignItems: 'center', justifyContent: 'center', gap: 1 },
});
