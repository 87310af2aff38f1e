import type { Dependencies, Unsubscribe } from '../dependencies';
import { syncFavouritesWithStorage } from '../store/favourites';
import { startRuntime } from '../store/lifecycle';
import { readValue } from '../store/persistence';
import { createRuntime, type Runtime } from '../store/runtime';
import { FAVOURITES, PREFS } from '../store/stored-formats';

/** The `storage` event fires in every tab except the one that wrote. */
function startTabSync(runtime: Runtime): Unsubscribe {
  async function handleStorage({ key }: StorageEvent) {
    if (key === FAVOURITES.key) void syncFavouritesWithStorage(runtime);
    // The preferences are saved as one value, so a stale copy would revert another tab's change.
    const prefs = key === PREFS.key && (await readValue(runtime, PREFS));
    if (prefs) runtime.store.setState({ prefs });
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}

/**
 * Starts the store first, so that the schedule is requested and parsed while React and the screens download.
 * Resolves once the first screen has its content.
 */
export async function startWebApp(dependencies: Dependencies): Promise<void> {
  const runtime = createRuntime(dependencies);
  startRuntime(runtime, [startTabSync]);
  const { renderWebApp } = await import('./WebApp');
  await renderWebApp(runtime);
}
