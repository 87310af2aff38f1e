import { listFavouriteIds } from '@mikor/schedule';
import type { Unsubscribe } from '../dependencies';
import { receiveFavourites } from '../store/favourites';
import type { PhoneRuntime } from '../store/runtime';
import { watchState } from '../store/watch-state';
import { buildSharedSnapshot } from './build-shared-snapshot';

/** The next change or launch repeats the operation, and the app works without its extensions. */
function logFailure(error: unknown): void {
  console.warn('The extension bridge failed', error);
}

export function startSnapshotSync(runtime: PhoneRuntime): Unsubscribe {
  const { extensionBridge, shareUrl } = runtime.dependencies;
  return watchState(
    runtime,
    (state) => [state.schedule, state.favourites, state.prefs.language],
    async ({ schedule, favourites, prefs }) => {
      if (!schedule) return;
      const snapshot = buildSharedSnapshot(schedule, listFavouriteIds(favourites), prefs.language, shareUrl);
      await extensionBridge.writeSnapshot(snapshot).catch(logFailure);
    },
  );
}

export function startWatchSync(runtime: PhoneRuntime): Unsubscribe {
  const { extensionBridge } = runtime.dependencies;
  const stopReceiving = extensionBridge.subscribeToFavourites((favourites) => receiveFavourites(runtime, favourites));
  const stopSending = watchState(
    runtime,
    (state) => [state.favourites, state.isForeground],
    (state) =>
      extensionBridge
        .exchangeFavourites(state.favourites)
        .then((favourites) => receiveFavourites(runtime, favourites), logFailure),
  );
  return () => {
    stopReceiving();
    stopSending();
  };
}
