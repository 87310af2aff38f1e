import { findNearestStage } from '@mikor/schedule';
import { updatePrefs } from './prefs';
import type { PhoneRuntime } from './runtime';

/** The position does not leave this function: only the stage ID is kept, in memory. */
async function locateNearestStage(runtime: PhoneRuntime, canPrompt: boolean): Promise<void> {
  const result = await runtime.dependencies.locationProvider.readPosition({ canPrompt });
  const { prefs, schedule } = runtime.store.getState();
  if (!prefs.locationEnabled) return;

  const stage = result.status === 'found' ? findNearestStage(schedule?.stages ?? [], result.position) : undefined;
  runtime.store.setState({ nearestStageId: stage?.id, isLocationDenied: result.status === 'denied' });
  if (result.status === 'denied') updatePrefs(runtime, { locationEnabled: false });
}

export async function setLocationEnabled(runtime: PhoneRuntime, locationEnabled: boolean): Promise<void> {
  runtime.store.setState({ nearestStageId: undefined, isLocationDenied: false });
  updatePrefs(runtime, { locationEnabled });
  if (locationEnabled) await locateNearestStage(runtime, true);
}

export async function refreshNearestStage(runtime: PhoneRuntime): Promise<void> {
  if (runtime.store.getState().prefs.locationEnabled) await locateNearestStage(runtime, false);
}
