import type { Prefs } from '../../src/store/app-state';
import { FAVOURITES, PREFS, SCHEDULE_CACHE } from '../../src/store/stored-formats';
import type { FakePhone } from './fake-phone';

/** A visitor who has accepted the notice. */
export function seedPrefs(phone: FakePhone, prefs: Partial<Prefs> = {}): void {
  const defaults: Prefs = { language: 'en', locationEnabled: false, reminderLeadMinutes: null, noticeAccepted: true };
  phone.storage.seedValue(PREFS, { ...defaults, ...prefs });
}

/** Caches the payload that the phone's source currently serves. */
export function seedCache(phone: FakePhone, fetchedAt = phone.clock.getNow()): void {
  const { payload } = phone.scheduleSource;
  phone.storage.seedValue(SCHEDULE_CACHE, { version: payload.scheduleVersion, fetchedAt, payload });
}

export function seedFavourites(phone: FakePhone, setIds: string[]): void {
  const now = phone.clock.getNow();
  phone.storage.seedValue(
    FAVOURITES,
    setIds.map((setId) => ({ setId, createdAt: now, deleted: false, changedAt: now })),
  );
}
