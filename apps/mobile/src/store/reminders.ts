import {
  computeReminders,
  formatBudapestTime,
  getSetTitle,
  getStage,
  getStageName,
  type Instant,
  type ReminderLeadMinutes,
} from '@mikor/schedule';
import type { ReminderNotification, Unsubscribe } from '../dependencies';
import { CATALOGUES } from '../shared/i18n/catalogues';
import type { AppState } from './app-state';
import { updatePrefs } from './prefs';
import type { PhoneRuntime } from './runtime';
import { watchState } from './watch-state';

export async function setReminderLead(runtime: PhoneRuntime, leadMinutes: ReminderLeadMinutes | null): Promise<void> {
  const { store, dependencies } = runtime;
  const previousChoiceCount = store.getState().reminderChoiceCount;
  try {
    const isDenied = leadMinutes !== null && !(await dependencies.reminderScheduler.requestPermission());
    // Off needs no permission, so it can be applied while an earlier choice is still waiting for one.
    const { reminderChoiceCount, prefs } = store.getState();
    if (reminderChoiceCount > previousChoiceCount && prefs.reminderLeadMinutes === null) return;
    store.setState({ areRemindersDenied: isDenied, reminderChoiceCount: reminderChoiceCount + 1 });
    updatePrefs(runtime, { reminderLeadMinutes: isDenied ? null : leadMinutes });
  } catch {
    store.setState({ hasReminderSyncFailed: true });
  }
}

function buildNotifications({ schedule, favourites, prefs }: AppState, now: Instant): ReminderNotification[] {
  if (!schedule) return [];
  const { language, reminderLeadMinutes } = prefs;
  return computeReminders(schedule, favourites, reminderLeadMinutes, now).map(({ act, firesAt }) => ({
    setId: act.id,
    title: getSetTitle(act, language),
    body: CATALOGUES[language].reminders.formatBody(
      formatBudapestTime(act.startsAt),
      getStageName(getStage(schedule, act.stageId), language),
    ),
    firesAt,
  }));
}

async function reconcileReminders(runtime: PhoneRuntime, state: AppState): Promise<void> {
  const { reminderScheduler, clock } = runtime.dependencies;
  if (state.prefs.reminderLeadMinutes !== null) {
    // Unreadable storage must not cancel the reminders that an earlier launch set.
    if (!state.schedule || !state.areFavouritesLoaded) return;
    if (!(await reminderScheduler.hasPermission())) {
      runtime.store.setState({ areRemindersDenied: true });
      updatePrefs(runtime, { reminderLeadMinutes: null });
      return;
    }
  }
  const channelName = CATALOGUES[state.prefs.language].reminders.title;
  await reminderScheduler.replacePending(buildNotifications(state, clock.getNow()), channelName);
}

/** A return to the foreground also runs it, which detects a revoked permission and refills the 64 slots. */
export function startReminderSync(runtime: PhoneRuntime): Unsubscribe {
  return watchState(
    runtime,
    ({ schedule, favourites, prefs, reminderChoiceCount, isForeground }) => [
      schedule,
      favourites,
      prefs.language,
      prefs.reminderLeadMinutes,
      reminderChoiceCount,
      isForeground,
    ],
    (state) =>
      reconcileReminders(runtime, state).then(
        () => runtime.store.setState({ hasReminderSyncFailed: false }),
        () => runtime.store.setState({ hasReminderSyncFailed: true }),
      ),
  );
}
