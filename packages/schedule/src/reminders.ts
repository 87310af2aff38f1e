import { MINUTE_MS } from './duration';
import { listFavouriteActs, type Favourite } from './favourites';
import type { Instant, Schedule, ScheduleSet } from './schedule';

export const REMINDER_LEAD_MINUTES = [5, 15, 30] as const;
export type ReminderLeadMinutes = (typeof REMINDER_LEAD_MINUTES)[number];

/** iOS keeps no more pending local notifications than this. */
const MAX_PENDING_REMINDERS = 64;

export interface Reminder {
  act: ScheduleSet;
  firesAt: Instant;
}

/** The earliest reminders that are still due. A `leadMinutes` of null means that reminders are off. */
export function computeReminders(
  schedule: Schedule,
  favourites: Favourite[],
  leadMinutes: ReminderLeadMinutes | null,
  now: Instant,
): Reminder[] {
  if (leadMinutes === null) return [];
  return listFavouriteActs(schedule, favourites)
    .map((act) => ({ act, firesAt: act.startsAt - leadMinutes * MINUTE_MS }))
    .filter((reminder) => reminder.firesAt > now)
    .slice(0, MAX_PENDING_REMINDERS);
}
