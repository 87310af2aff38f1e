import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ActDetailScreen } from '../features/act-detail/ActDetailScreen';
import { FavouritesScreen } from '../features/favourites/FavouritesScreen';
import { NearestStageTracker } from '../features/nearest-stage/NearestStageTracker';
import { NowScreen } from '../features/now/NowScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { PhoneSettingsScreen } from '../features/settings/PhoneSettingsScreen';
import { ShareScreen } from '../features/share/ShareScreen';
import { TimetableScreen } from '../features/timetable/TimetableScreen';
import { DEEP_LINK_PREFIXES } from '../shared/deep-links';
import { useStrings } from '../shared/i18n/use-strings';
import type { StackRoutes, TabRoutes } from '../shared/routes';
import { usePhoneRuntime } from '../store/hooks';
import { createTabOptions, LINKING_CONFIG, useNavigationTheme, useTabBarOptions } from './navigation-options';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

function PhoneTabs() {
  const { tabs } = useStrings();
  return (
    <Tab.Navigator screenOptions={useTabBarOptions()}>
      <Tab.Group screenLayout={({ children }) => <NearestStageTracker>{children}</NearestStageTracker>}>
        <Tab.Screen name="Now" component={NowScreen} options={createTabOptions(tabs.now, 'now', 'nowFilled')} />
        <Tab.Screen
          name="Timetable"
          component={TimetableScreen}
          options={createTabOptions(tabs.timetable, 'timetable', 'timetableFilled')}
        />
      </Tab.Group>
      <Tab.Screen
        name="Favourites"
        component={FavouritesScreen}
        options={createTabOptions(tabs.favourites, 'heart', 'heartFilled')}
      />
      <Tab.Screen name="Share" component={ShareScreen} options={createTabOptions(tabs.share, 'qrCode', 'qrCode')} />
    </Tab.Navigator>
  );
}

export function PhoneNavigator({ opensLaunchLink }: { opensLaunchLink: boolean }) {
  const { deepLinkSource, hideLaunchScreen } = usePhoneRuntime().dependencies;
  const linking = {
    prefixes: DEEP_LINK_PREFIXES,
    config: LINKING_CONFIG,
    getInitialURL: opensLaunchLink ? deepLinkSource.getInitialUrl : () => null,
    subscribe: deepLinkSource.subscribe,
  };
  return (
    <NavigationContainer linking={linking} theme={useNavigationTheme()} onReady={hideLaunchScreen}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={PhoneTabs} />
        <Stack.Screen name="ActDetail" component={ActDetailScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Settings" component={PhoneSettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
