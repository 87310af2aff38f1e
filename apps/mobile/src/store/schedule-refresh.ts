import { MINUTE_MS, parseSchedule, recordSeenActs } from '@mikor/schedule';
import type { RefreshResult } from './app-state';
import { saveValue } from './persistence';
import type { Runtime } from './runtime';
import { LAST_CHECK, SCHEDULE_CACHE, SEEN_ACTS } from './stored-formats';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

/** Throws if `payload` is invalid. */
function applyPayload(runtime: Runtime, payload: unknown): RefreshResult {
  const schedule = parseSchedule(payload);
  const {
    schedule: cachedSchedule,
    seenActs: previousSeenActs,
    favourites,
    areFavouritesLoaded,
  } = runtime.store.getState();
  if (cachedSchedule && schedule.scheduleVersion <= cachedSchedule.scheduleVersion) return 'unchanged';

  // recordSeenActs drops the entries of non-favourites, which is all of them while the favourites are unreadable.
  const seenActs =
    cachedSchedule && areFavouritesLoaded
      ? recordSeenActs(previousSeenActs, favourites, cachedSchedule, schedule)
      : previousSeenActs;
  runtime.store.setState({ schedule, seenActs });
  // In this order, a kill between the two writes cannot lose the notice of a change.
  saveValue(runtime, SEEN_ACTS, seenActs);
  const fetchedAt = runtime.dependencies.clock.getNow();
  saveValue(runtime, SCHEDULE_CACHE, { version: schedule.scheduleVersion, fetchedAt, payload });
  return 'updated';
}

async function fetchAndApply(runtime: Runtime): Promise<RefreshResult> {
  const { schedule } = runtime.store.getState();
  const response = await runtime.dependencies.scheduleSource.fetch(schedule?.scheduleVersion ?? 0);
  if (response.status === 'modified') return applyPayload(runtime, response.payload);
  return schedule ? 'unchanged' : 'failed';
}

function recordResult(runtime: Runtime, result: RefreshResult): RefreshResult {
  if (result === 'failed') {
    runtime.store.setState({ pendingRefresh: undefined, hasRefreshFailed: true });
  } else {
    const lastCheckedAt = runtime.dependencies.clock.getNow();
    runtime.store.setState({ pendingRefresh: undefined, hasRefreshFailed: false, lastCheckedAt });
    saveValue(runtime, LAST_CHECK, lastCheckedAt);
  }
  return result;
}

/** Joins the running fetch if there is one. Never rejects. */
export function refreshSchedule(runtime: Runtime): Promise<RefreshResult> {
  const pendingRefresh = runtime.store.getState().pendingRefresh;
  if (pendingRefresh) return pendingRefresh;

  const refresh = fetchAndApply(runtime).then(
    (result) => recordResult(runtime, result),
    () => recordResult(runtime, 'failed'),
  );
  runtime.store.setState({ pendingRefresh: refresh, lastAttemptedAt: runtime.dependencies.clock.getNow() });
  return refresh;
}

export function refreshScheduleIfDue(runtime: Runtime): void {
  const { lastAttemptedAt, isForeground } = runtime.store.getState();
  const elapsedMs = runtime.dependencies.clock.getNow() - (lastAttemptedAt ?? -Infinity);
  // A negative value means that the clock was set back.
  if (isForeground && (elapsedMs >= REFRESH_INTERVAL_MS || elapsedMs < 0)) void refreshSchedule(runtime);
}

export async function refreshScheduleAfterReconnect(runtime: Runtime): Promise<void> {
  // A fetch that began without a connection is likely to fail, so it does not count.
  const result = await runtime.store.getState().pendingRefresh;
  if (result && result !== 'failed') return;
  runtime.store.setState({ lastAttemptedAt: undefined });
  refreshScheduleIfDue(runtime);
}
