import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type NavigationState,
  type NavigatorTypeBagBase,
  type ParamListBase,
  type RouterFactory,
  type TypedNavigator,
} from '@react-navigation/native';
import { useState } from 'react';
import { Page } from './Page';

type PageOptions = { title?: string };
type NavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  string | undefined,
  NavigationState,
  PageOptions,
  Record<never, never>,
  unknown
> & { backBehavior?: 'fullHistory' };

interface PageTypeBag<Routes extends ParamListBase> extends NavigatorTypeBagBase {
  ParamList: Routes;
  ScreenOptions: PageOptions;
  Navigator: (props: NavigatorProps) => React.ReactNode;
}

/** Older pages are unmounted, so that a long visit does not accumulate grids. */
const MAX_MOUNTED_PAGE_COUNT = 4;

/** React Navigation's routers without its native views, headers and transitions, none of which a web page uses. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each router has its own state, action and option types
function createPageNavigator<Routes extends ParamListBase>(createRouter: RouterFactory<any, any, any>) {
  function PageNavigator(props: NavigatorProps) {
    const { state, descriptors, NavigationContent } = useNavigationBuilder<
      NavigationState,
      NavigatorProps,
      Record<never, never>,
      PageOptions,
      Record<never, never>
    >(createRouter, props);
    const activeKey = state.routes[state.index]?.key;
    const [recentKeys, setRecentKeys] = useState([activeKey]);
    const [hasNavigated, setHasNavigated] = useState(false);
    if (recentKeys[0] !== activeKey) {
      setHasNavigated(true);
      const otherKeys = recentKeys.filter((key) => key !== activeKey && key !== undefined && key in descriptors);
      setRecentKeys([activeKey, ...otherKeys].slice(0, MAX_MOUNTED_PAGE_COUNT));
    }

    return (
      <NavigationContent>
        {state.routes
          .filter(({ key }) => recentKeys.includes(key))
          .map(({ key }) => (
            <Page key={key} isActive={key === activeKey} hasNavigated={hasNavigated}>
              {descriptors[key]?.render()}
            </Page>
          ))}
      </NavigationContent>
    );
  }
  return createNavigatorFactory(PageNavigator)() as TypedNavigator<PageTypeBag<Routes>>;
}

export const createPageStack = <Routes extends ParamListBase>() => createPageNavigator<Routes>(StackRouter);
export const createPageTabs = <Routes extends ParamListBase>() => createPageNavigator<Routes>(TabRouter);
