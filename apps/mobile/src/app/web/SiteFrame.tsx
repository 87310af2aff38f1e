import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HasSiteHeaderContext } from '../../shared/components/site-header-context';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { useIsWideWindow } from '../../shared/ui/use-is-wide-window';
import { SiteHeader } from './SiteHeader';
import { SiteTabBar } from './SiteTabBar';

/** A wide window has a header on every page. A narrow one has the phone's tab bar. `state` is the stack's. */
export function SiteFrame({ state, children }: { state: NavigationState; children: ReactNode }) {
  const isWide = useIsWideWindow();
  return (
    <HasSiteHeaderContext value={isWide}>
      {isWide && <SiteHeader state={state} />}
      <View role="main" style={layoutStyles.fill}>
        {children}
      </View>
      {!isWide && state.routes[state.index]?.name === 'Tabs' && <SiteTabBar state={state} />}
    </HasSiteHeaderContext>
  );
}
