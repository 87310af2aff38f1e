import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { PhoneDependencies } from '../dependencies';
import { startSnapshotSync, startWatchSync } from '../extensions/extension-sync';
import { FirstLaunchNotice } from '../features/first-launch/FirstLaunchNotice';
import { layoutStyles } from '../shared/ui/layout-styles';
import { PhoneRuntimeContext, useAppState } from '../store/hooks';
import { startRuntime } from '../store/lifecycle';
import { startReminderSync } from '../store/reminders';
import { createRuntime } from '../store/runtime';
import { AppProviders } from './AppProviders';
import { PhoneNavigator } from './PhoneNavigator';

function PhoneScreens({ opensLaunchLink }: { opensLaunchLink: boolean }) {
  const isNoticeAccepted = useAppState((state) => state.prefs.noticeAccepted);
  return (
    <>
      {/* Fabric would flatten this view once it is no longer hidden, and so re-parent the native stack. */}
      <View collapsable={false} aria-hidden={!isNoticeAccepted} style={layoutStyles.fill}>
        <PhoneNavigator opensLaunchLink={opensLaunchLink} />
      </View>
      {!isNoticeAccepted && <FirstLaunchNotice />}
    </>
  );
}

export function PhoneApp({ dependencies }: { dependencies: PhoneDependencies }) {
  const [runtime] = useState(() => createRuntime(dependencies));
  // The launch link may have caused the crash, so a restart opens Now instead.
  const [hasCrashed, setHasCrashed] = useState(false);
  useEffect(() => startRuntime(runtime, [startWatchSync, startSnapshotSync, startReminderSync]), [runtime]);

  function handleError() {
    setHasCrashed(true);
    dependencies.hideLaunchScreen();
  }

  return (
    <GestureHandlerRootView>
      <PhoneRuntimeContext value={runtime}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppProviders runtime={runtime} onError={handleError}>
            <PhoneScreens opensLaunchLink={!hasCrashed} />
          </AppProviders>
        </SafeAreaProvider>
      </PhoneRuntimeContext>
    </GestureHandlerRootView>
  );
}
