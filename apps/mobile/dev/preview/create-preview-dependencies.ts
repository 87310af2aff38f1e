import { samplePayload } from '@mikor/schedule/dev';
import { createHttpScheduleSource } from '../../src/api/http-schedule-source';
import type { PhoneDependencies } from '../../src/dependencies';
import { browserStorage } from '../../src/platform/browser-storage';
import { FakePhone } from '../fakes/fake-phone';
import { DEFAULT_TIME } from '../sample-times';
import { createScenarioSource, NETWORK_SCENARIOS } from '../scenario-source';

/** A phone that talks to the development server and keeps its data across reloads. */
export function createPreviewDependencies(parameters: URLSearchParams): PhoneDependencies {
  const phone = new FakePhone();
  phone.clock.setTime(parameters.get('now') || DEFAULT_TIME);
  phone.clock.startRunning();
  const [position] = samplePayload.stages.slice(-1);
  if (position) phone.locationProvider.result = { status: 'found', position };

  const scenario = NETWORK_SCENARIOS.find((name) => name === parameters.get('network')) ?? 'server';
  return {
    ...phone,
    scheduleSource: createScenarioSource(createHttpScheduleSource(location.origin), () => scenario),
    storage: browserStorage,
    deviceLanguageTag: navigator.language,
  };
}
