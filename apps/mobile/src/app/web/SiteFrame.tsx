import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { WideLayoutContext } from '../../shared/ui/wide-layout';
import { SiteHeader } from './SiteHeader';
import { SiteTabBar } from './SiteTabBar';

const MIN_WIDE_WIDTH = 720;
/** A phone in landscape is wide, but has no height to spare. */
const MIN_WIDE_HEIGHT = 480;

/** A wide window has a header on every page. A narrow one has the phone's tab bar. `state` is the stack's. */
export function SiteFrame({ state, children }: { state: NavigationState; children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT;
  return (
    <WideLayoutContext value={isWide}>
      {isWide && <SiteHeader state={state} />}
      <View role="main" style={layoutStyles.fill}>
        {children}
      </View>
      {!isWide && state.routes[state.index]?.name === 'Tabs' && <SiteTabBar state={state} />}
    </WideLayoutContext>
  );
}
