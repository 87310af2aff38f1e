import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, type LinkingOptions, type Theme } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StackRoutes } from '../shared/routes';
import { useTheme } from '../shared/theme/use-theme';
import { AppText } from '../shared/ui/AppText';
import { Icon, type IconName } from '../shared/ui/Icon';

const TAB_BAR_HEIGHT = 57;

export const LINKING_CONFIG: LinkingOptions<StackRoutes>['config'] = {
  // A link straight to an act gets the tabs beneath it, for the back action.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Now: '', Timetable: 'timetable', Favourites: 'favourites', Share: 'share' } },
    ActDetail: 'act/:setId',
    Search: 'search',
    Settings: 'settings',
  },
};

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, text, divider } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card: background, text, primary: text, border: divider },
  };
}

export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.text,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
  };
}

export function createTabOptions(title: string, icon: IconName, selectedIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => <Icon name={focused ? selectedIcon : icon} size={26} color={color} />,
    tabBarLabel: ({ color }) => (
      <AppText variant="tabLabel" color={color} numberOfLines={1}>
        {title}
      </AppText>
    ),
  };
}
