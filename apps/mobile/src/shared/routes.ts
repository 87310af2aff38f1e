import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabRoutes = {
  Now: undefined;
  Timetable: { stage?: string } | undefined;
  Favourites: undefined;
  Share: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ActDetail: { setId: string };
  Search: undefined;
  Settings: undefined;
};

/** Actions that a tab navigator does not handle bubble up, so this works in every screen. */
export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
