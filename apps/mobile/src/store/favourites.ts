import { mergeFavourites, setFavourite, type Favourite } from '@mikor/schedule';
import type { AppState } from './app-state';
import { enqueueSave, readValue, saveValue, writeValue } from './persistence';
import type { Runtime } from './runtime';
import { FAVOURITES, SEEN_ACTS } from './stored-formats';

export function selectIsFavourite(state: AppState, setId: string): boolean {
  return state.favourites.some((favourite) => favourite.setId === setId && !favourite.deleted);
}

function areEqual(first: Favourite[], second: Favourite[]): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function mergeIntoState({ store, dependencies }: Runtime, incoming: Favourite[]): Favourite[] {
  const { favourites } = store.getState();
  const merged = mergeFavourites(favourites, incoming, dependencies.clock.getNow());
  if (!areEqual(merged, favourites)) store.setState({ favourites: merged });
  return merged;
}

/** Merges before it writes, so neither a failed read nor another browser tab can cause the loss of a favourite. */
export function syncFavouritesWithStorage(runtime: Runtime): Promise<void> {
  return enqueueSave(runtime, FAVOURITES.key, async () => {
    const stored = (await readValue(runtime, FAVOURITES)) ?? [];
    const merged = mergeIntoState(runtime, stored);
    runtime.store.setState({ areFavouritesLoaded: true });
    if (!areEqual(merged, stored)) await writeValue(runtime, FAVOURITES, merged);
  });
}

export function updateFavourite(runtime: Runtime, setId: string, isFavourite: boolean): void {
  const { store, dependencies } = runtime;
  store.setState((state) => ({
    favourites: setFavourite(state.favourites, setId, isFavourite, dependencies.clock.getNow()),
  }));
  dependencies.playHaptic?.();
  void syncFavouritesWithStorage(runtime);
}

export function receiveFavourites(runtime: Runtime, incoming: Favourite[]): void {
  mergeIntoState(runtime, incoming);
  void syncFavouritesWithStorage(runtime);
}

export function dismissFavouriteChanges(runtime: Runtime): void {
  runtime.store.setState({ seenActs: [] });
  saveValue(runtime, SEEN_ACTS, []);
}
