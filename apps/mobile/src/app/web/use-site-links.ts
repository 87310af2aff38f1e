import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useLinkProps,
  type NavigationState,
} from '@react-navigation/native';
import type { StackRoutes } from '../../shared/routes';

export type SiteLink = ReturnType<typeof useLinkProps> & { 'aria-current': 'page' | undefined };

function markCurrent(linkProps: ReturnType<typeof useLinkProps>, isCurrent: boolean): SiteLink {
  return { ...linkProps, 'aria-current': isCurrent ? 'page' : undefined };
}

/** The props of an anchor to a tab. `state` is the stack's. */
export function useTabLink(state: NavigationState, tabName: 'Now' | 'Timetable'): SiteLink {
  const tabsRoute = state.routes.filter((route) => route.name === 'Tabs').at(-1);
  // Undefined after a direct link to another page, whose `tabsRoute` has no history entry to return to.
  const selectedTabName = tabsRoute && getFocusedRouteNameFromRoute(tabsRoute);
  const areTabsFocused = state.routes[state.index] === tabsRoute;
  // A link to the selected tab pops the stack, which keeps that tab's state. Any other link adds a history entry.
  const action = selectedTabName === tabName && !areTabsFocused ? StackActions.popTo('Tabs') : undefined;
  const linkProps = useLinkProps<StackRoutes>({ screen: 'Tabs', params: { screen: tabName }, action });
  return markCurrent(linkProps, areTabsFocused && (selectedTabName ?? 'Now') === tabName);
}

export function usePageLink(state: NavigationState, screen: 'Search' | 'Settings'): SiteLink {
  return markCurrent(useLinkProps<StackRoutes>({ screen }), state.routes[state.index]?.name === screen);
}
