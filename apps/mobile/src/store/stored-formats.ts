import { LANGUAGES, REMINDER_LEAD_MINUTES, type Favourite, type Instant, type SeenAct } from '@mikor/schedule';
import * as v from 'valibot';
import type { Prefs } from './app-state';

/** A value is stored under `key` as `{ formatVersion, value }`. A new `formatVersion` needs a migration. */
export interface StoredFormat<Value> {
  key: string;
  formatVersion: number;
  schema: v.GenericSchema<unknown, Value>;
}

export interface ScheduleCache {
  version: number;
  fetchedAt: Instant;
  payload: unknown;
}

/** Within the range of Date, so that formatting cannot throw. */
const instantSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(8e15));

export const SCHEDULE_CACHE: StoredFormat<ScheduleCache> = {
  key: 'mikor.schedule',
  formatVersion: 1,
  schema: v.object({ version: v.number(), fetchedAt: instantSchema, payload: v.unknown() }),
};

/** Separate from the cache, so that a 304 does not rewrite the payload. */
export const LAST_CHECK: StoredFormat<Instant> = {
  key: 'mikor.lastCheck',
  formatVersion: 1,
  schema: instantSchema,
};

export const FAVOURITES: StoredFormat<Favourite[]> = {
  key: 'mikor.favourites',
  formatVersion: 1,
  schema: v.array(
    v.object({ setId: v.string(), createdAt: instantSchema, deleted: v.boolean(), changedAt: instantSchema }),
  ),
};

export const SEEN_ACTS: StoredFormat<SeenAct[]> = {
  key: 'mikor.seenActs',
  formatVersion: 1,
  schema: v.array(
    v.object({
      id: v.string(),
      stageId: v.string(),
      titleHu: v.string(),
      titleEn: v.string(),
      startsAt: instantSchema,
      endsAt: instantSchema,
      festivalDay: v.pipe(v.string(), v.isoDate()),
    }),
  ),
};

export const PREFS: StoredFormat<Prefs> = {
  key: 'mikor.prefs',
  formatVersion: 1,
  schema: v.object({
    language: v.picklist(LANGUAGES),
    locationEnabled: v.boolean(),
    lastStageId: v.optional(v.string()),
    reminderLeadMinutes: v.nullable(v.picklist(REMINDER_LEAD_MINUTES)),
    noticeAccepted: v.boolean(),
  }),
};
