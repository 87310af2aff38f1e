import { listFavouriteIds } from '@mikor/schedule';
import type { FakePhone } from '../../dev/fakes/fake-phone';
import { hydrateStore } from '../../src/store/hydration';
import { createRuntime } from '../../src/store/runtime';
import { FAVOURITES } from '../../src/store/stored-formats';

/** The store as a launch loads it, without screens. */
export async function hydrateRuntime(dependencies) {
  const runtime = createRuntime(dependencies);
  await hydrateStore(runtime);
  return runtime;
}

export function readStoredFavouriteIds(phone: FakePhone) {
  return listFavouriteIds(JSON.parse(phone.storage.items.get(FAVOURITES.key)).value);
}
