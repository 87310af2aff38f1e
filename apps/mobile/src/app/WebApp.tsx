import { useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { handleChoiceKey } from '../platform/browser-keyboard';
import { useAppState } from '../store/hooks';
import type { Runtime } from '../store/runtime';
import { AppProviders } from './AppProviders';
import { loadTimetableScreen } from './web/LazyTimetableScreen';
import { WebNavigator } from './web/WebNavigator';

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

/** Resolves once the first screen has its content. Only then does the Timetable's code start to load. */
export async function renderWebApp(runtime: Runtime): Promise<void> {
  document.addEventListener('keydown', handleChoiceKey);
  await new Promise<void>((resolve) =>
    createRoot(document.getElementById('root') ?? document.body).render(
      <AppProviders runtime={runtime} onError={resolve}>
        <WebScreens onReady={resolve} />
      </AppProviders>,
    ),
  );
  void loadTimetableScreen();
}
