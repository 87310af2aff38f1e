import { selectLanguage } from '@mikor/schedule';
import { createStore, type StoreApi } from 'zustand';
import type { Dependencies, PhoneDependencies } from '../dependencies';
import type { AppState } from './app-state';
import { createTaskQueue, type TaskQueue } from './task-queue';

/** The first parameter of every action. */
export interface Runtime<AppDependencies extends Dependencies = Dependencies> {
  dependencies: AppDependencies;
  store: StoreApi<AppState>;
  saveQueue: TaskQueue;
}

export type PhoneRuntime = Runtime<PhoneDependencies>;

export function createRuntime<AppDependencies extends Dependencies>(
  dependencies: AppDependencies,
): Runtime<AppDependencies> {
  const store = createStore<AppState>(() => ({
    isHydrated: false,
    isForeground: false,
    isConnected: true,
    now: dependencies.clock.getNow(),
    hasRefreshFailed: false,
    favourites: [],
    areFavouritesLoaded: false,
    seenActs: [],
    prefs: {
      language: selectLanguage(dependencies.deviceLanguageTag),
      locationEnabled: false,
      reminderLeadMinutes: null,
      noticeAccepted: false,
    },
    isLocationDenied: false,
    areRemindersDenied: false,
    hasReminderSyncFailed: false,
    reminderChoiceCount: 0,
    failedSaves: {},
    isStorageWarningDismissed: false,
  }));
  return { dependencies, store, saveQueue: createTaskQueue() };
}
