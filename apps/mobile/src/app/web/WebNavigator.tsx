import { getSetTitle } from '@mikor/schedule';
import { NavigationContainer } from '@react-navigation/native';
import { useStrings } from '../../shared/i18n/use-strings';
import type { StackRoutes, TabRoutes } from '../../shared/routes';
import { useAppState } from '../../store/hooks';
import { LINKING_CONFIG } from '../navigation-options';
import { createHistoryListeners } from './history-listeners';
import { LAZY_SCREENS } from './lazy-screens';
import { NowPage } from './NowPage';
import { createPageStack, createPageTabs } from './page-navigators';
import { SiteFrame } from './SiteFrame';

const Stack = createPageStack<StackRoutes>();
const Tab = createPageTabs<TabRoutes>();

const LINKING = { prefixes: [], config: LINKING_CONFIG };
const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) => [options?.title, 'Mikor'].filter(Boolean).join(' · '),
};

function WebTabs() {
  const { tabs } = useStrings();
  return (
    <Tab.Navigator backBehavior="fullHistory">
      <Tab.Screen name="Now" component={NowPage} options={{ title: tabs.now }} />
      <Tab.Screen name="Timetable" component={LAZY_SCREENS.timetable.Screen} options={{ title: tabs.timetable }} />
    </Tab.Navigator>
  );
}

export function WebNavigator() {
  const strings = useStrings();
  const schedule = useAppState((state) => state.schedule);

  function findActTitle(setId: string): string | undefined {
    const set = schedule?.setsById.get(setId);
    return set && getSetTitle(set, strings.language);
  }

  return (
    <NavigationContainer linking={LINKING} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        screenListeners={createHistoryListeners}
        layout={({ state, children }) => <SiteFrame state={state}>{children}</SiteFrame>}
      >
        <Stack.Screen name="Tabs" component={WebTabs} />
        <Stack.Screen
          name="ActDetail"
          component={LAZY_SCREENS.actDetail.Screen}
          options={({ route }) => ({ title: findActTitle(route.params.setId) })}
        />
        <Stack.Screen name="Search" component={LAZY_SCREENS.search.Screen} options={{ title: strings.search.title }} />
        <Stack.Screen
          name="Settings"
          component={LAZY_SCREENS.settings.Screen}
          options={{ title: strings.settings.title }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
