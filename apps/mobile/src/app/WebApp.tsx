import { useEffect } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { handleChoiceKey } from '../platform/browser-keyboard';
import { useAppState } from '../store/hooks';
import type { Runtime } from '../store/runtime';
import { AppProviders } from './AppProviders';
import { LAZY_SCREENS } from './web/lazy-screens';
import { WebNavigator } from './web/WebNavigator';

/** The padding of #root keeps the page clear of notches, so there is nothing to measure. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function WebScreens({ onReady }: { onReady: () => void }) {
  const language = useAppState((state) => state.prefs.language);
  const isSettled = useAppState((state) => state.schedule !== undefined || state.hasRefreshFailed);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  useEffect(() => {
    if (!isSettled) return undefined;
    // The timer of an animation frame runs after that frame is painted.
    const frameId = requestAnimationFrame(() => setTimeout(onReady));
    return () => cancelAnimationFrame(frameId);
  }, [isSettled, onReady]);

  return <WebNavigator />;
}

/** Resolves once the first screen has its content. Only then do the other screens start to load. */
export async function renderWebApp(runtime: Runtime): Promise<void> {
  document.addEventListener('keydown', handleChoiceKey);
  const root = createRoot(document.getElementById('root') ?? document.body);
  await new Promise<void>((resolve) =>
    // A scheduled render would wait while the browser writes this chunk to its code cache.
    flushSync(() =>
      root.render(
        <SafeAreaInsetsContext value={NO_INSETS}>
          <AppProviders runtime={runtime} onError={resolve}>
            <WebScreens onReady={resolve} />
          </AppProviders>
        </SafeAreaInsetsContext>,
      ),
    ),
  );
  for (const { loadScreen } of Object.values(LAZY_SCREENS)) loadScreen();
}
