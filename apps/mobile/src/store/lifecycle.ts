import type { Unsubscribe } from '../dependencies';
import { hydrateStore } from './hydration';
import { retryFailedSaves } from './persistence';
import type { Runtime } from './runtime';
import { refreshScheduleAfterReconnect, refreshScheduleIfDue } from './schedule-refresh';

function watchConnection(runtime: Runtime): Unsubscribe {
  return runtime.dependencies.connectionMonitor.subscribe((isConnected) => {
    const wasConnected = runtime.store.getState().isConnected;
    runtime.store.setState({ isConnected });
    if (isConnected && !wasConnected) void refreshScheduleAfterReconnect(runtime);
  });
}

/** The clock, and with it the refresh cycle, runs only in the foreground. */
function watchForeground(runtime: Runtime): Unsubscribe {
  const { store, dependencies } = runtime;
  let stopClock: Unsubscribe | undefined;

  function handleTick() {
    store.setState({ now: dependencies.clock.getNow() });
    refreshScheduleIfDue(runtime);
  }

  const stopMonitor = dependencies.foregroundMonitor.subscribe((isForeground) => {
    stopClock?.();
    store.setState({ isForeground });
    if (!isForeground) return;
    stopClock = dependencies.clock.subscribe(handleTick);
    handleTick();
    void retryFailedSaves(runtime);
  });

  return () => {
    stopMonitor();
    stopClock?.();
  };
}

/** Loads storage, then starts the clock, the refresh cycle and `services`. Returns the function that stops them. */
export function startRuntime<AppRuntime extends Runtime>(
  runtime: AppRuntime,
  services: ((runtime: AppRuntime) => Unsubscribe)[],
): Unsubscribe {
  let isStopped = false;
  let stopFunctions: Unsubscribe[] = [];
  void hydrateStore(runtime).then(() => {
    if (!isStopped) stopFunctions = [watchConnection, watchForeground, ...services].map((start) => start(runtime));
  });
  return () => {
    isStopped = true;
    stopFunctions.forEach((stop) => stop());
  };
}
