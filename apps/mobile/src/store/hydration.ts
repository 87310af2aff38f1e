import { parseSchedule } from '@mikor/schedule';
import { syncFavouritesWithStorage } from './favourites';
import { readValue } from './persistence';
import type { Runtime } from './runtime';
import { LAST_CHECK, PREFS, SCHEDULE_CACHE, SEEN_ACTS } from './stored-formats';

async function readCachedSchedule(runtime: Runtime) {
  const cache = await readValue(runtime, SCHEDULE_CACHE);
  return cache && { schedule: parseSchedule(cache.payload), fetchedAt: cache.fetchedAt };
}

function ignoreFailure<Value>(read: Promise<Value>): Promise<Value | undefined> {
  return read.catch(() => undefined);
}

/** Reads every stored value into the state. An unreadable value falls back to its default and affects no other. */
export async function hydrateStore(runtime: Runtime): Promise<void> {
  const [cache, lastCheckedAt, prefs, seenActs] = await Promise.all([
    ignoreFailure(readCachedSchedule(runtime)),
    ignoreFailure(readValue(runtime, LAST_CHECK)),
    ignoreFailure(readValue(runtime, PREFS)),
    ignoreFailure(readValue(runtime, SEEN_ACTS)),
    syncFavouritesWithStorage(runtime),
  ]);
  runtime.store.setState((state) => ({
    isHydrated: true,
    schedule: cache?.schedule,
    lastCheckedAt: cache && (lastCheckedAt ?? cache.fetchedAt),
    prefs: prefs ?? state.prefs,
    seenActs: seenActs ?? [],
  }));
}
