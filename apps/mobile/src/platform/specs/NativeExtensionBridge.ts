import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Writes the SharedSnapshot atomically, reloads the widgets and sends it to the watch. */
  writeSnapshot(snapshotJson: string): Promise<void>;
  /**
   * Merges a JSON array of Favourite records into the native favourites file, sends the result to the watch and
   * resolves with it. Android has no watch and resolves with `favouritesJson`.
   */
  exchangeFavourites(favouritesJson: string): Promise<string>;
  /** Emits the merged JSON array after the watch has changed the native favourites file. */
  readonly onFavouritesChanged: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ExtensionBridge');
