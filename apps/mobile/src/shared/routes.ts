import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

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

/** The first tap takes the focus from the screen, so a double tap pushes Act Detail once. */
export function useOpenAct(): (setId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (setId) => {
      if (navigation.isFocused()) navigation.push('ActDetail', { setId });
    },
    [navigation],
  );
}
