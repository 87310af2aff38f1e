import type { EventArg, NavigationAction } from '@react-navigation/native';

declare global {
  interface Window {
    /** The Navigation API, which sees only this origin's history entries. Older browsers lack it. */
    navigation?: { canGoBack: boolean; back(): void };
  }
}

type BeforeRemoveEvent = EventArg<'beforeRemove', true, { action: NavigationAction }>;

/** A reload rebuilds the stack from the URL alone, so only the browser's history knows the previous page. */
export function createHistoryListeners({ route }: { route: { path?: string } }) {
  return {
    beforeRemove(event: BeforeRemoveEvent) {
      // Only a route that was built from a URL has a path. The browser's Back button has already changed the URL.
      const isLoadedPage = route.path === location.pathname + location.search;
      if (event.data.action.type === 'GO_BACK' && isLoadedPage && window.navigation?.canGoBack) {
        event.preventDefault();
        // Unlike history.back(), two calls before the traversal completes go back by one entry.
        window.navigation.back();
      }
    },
  };
}
