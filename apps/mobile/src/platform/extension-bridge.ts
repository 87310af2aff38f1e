import type { Favourite } from '@mikor/schedule';
import type { ExtensionBridge } from '../dependencies';
import NativeExtensionBridge from './specs/NativeExtensionBridge';

/** The native side encodes the JSON from typed records, so it needs no validation. */
function parseFavourites(json: string): Favourite[] {
  return JSON.parse(json) as Favourite[];
}

export const extensionBridge: ExtensionBridge = {
  writeSnapshot: (snapshot) => NativeExtensionBridge.writeSnapshot(JSON.stringify(snapshot)),
  async exchangeFavourites(favourites) {
    return parseFavourites(await NativeExtensionBridge.exchangeFavourites(JSON.stringify(favourites)));
  },
  subscribeToFavourites(listener) {
    const subscription = NativeExtensionBridge.onFavouritesChanged((json) => listener(parseFavourites(json)));
    return () => subscription.remove();
  },
};
