import type { Favourite, Instant, Language, ReminderLeadMinutes, Schedule, SeenAct } from '@mikor/schedule';

export interface Prefs {
  language: Language;
  locationEnabled: boolean;
  lastStageId?: string;
  /** Null while reminders are off. */
  reminderLeadMinutes: ReminderLeadMinutes | null;
  noticeAccepted: boolean;
}

export type RefreshResult = 'updated' | 'unchanged' | 'failed';

export interface AppState {
  /** False until storage has been read. Nothing is rendered before, so that no default flashes. */
  isHydrated: boolean;
  isForeground: boolean;
  isConnected: boolean;
  now: Instant;

  schedule?: Schedule;
  /** The time of the last 200 or 304. */
  lastCheckedAt?: Instant;
  lastAttemptedAt?: Instant;
  pendingRefresh?: Promise<RefreshResult>;
  hasRefreshFailed: boolean;

  favourites: Favourite[];
  /** False while the stored favourites are unreadable, in which case `favourites` is incomplete. */
  areFavouritesLoaded: boolean;
  seenActs: SeenAct[];
  prefs: Prefs;

  nearestStageId?: string;
  isLocationDenied: boolean;
  areRemindersDenied: boolean;
  hasReminderSyncFailed: boolean;
  /** Increments with each choice in Settings, so that repeating the current choice retries a failed sync. */
  reminderChoiceCount: number;

  /** The failed storage operations by key, kept for a retry. */
  failedSaves: Record<string, () => Promise<void>>;
  isStorageWarningDismissed: boolean;
}

export function selectIsOffline(state: AppState): boolean {
  return state.hasRefreshFailed || !state.isConnected;
}
