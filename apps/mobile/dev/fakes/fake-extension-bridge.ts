import { mergeFavourites, setFavourite, type Favourite } from '@mikor/schedule';
import type { Clock, ExtensionBridge } from '../../src/dependencies';
import type { SharedSnapshot } from '../../src/extensions/snapshot-format';
import { ListenerSet } from './listener-set';

/** The native favourites file and a paired watch that is always reachable. */
export class FakeExtensionBridge implements ExtensionBridge {
  snapshot: SharedSnapshot | undefined;
  favourites: Favourite[] = [];
  private readonly listeners = new ListenerSet<Favourite[]>();

  constructor(private readonly clock: Clock) {}

  async writeSnapshot(snapshot: SharedSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  async exchangeFavourites(favourites: Favourite[]): Promise<Favourite[]> {
    this.favourites = mergeFavourites(this.favourites, favourites, this.clock.getNow());
    return this.favourites;
  }

  subscribeToFavourites(listener: (favourites: Favourite[]) => void) {
    return this.listeners.add(listener);
  }

  setFavouriteOnWatch(setId: string, isFavourite: boolean): void {
    this.favourites = setFavourite(this.favourites, setId, isFavourite, this.clock.getNow());
    this.listeners.emit(this.favourites);
  }
}
