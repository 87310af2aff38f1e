import type { ScheduleSource } from '../src/api/schedule-source';
import { FAKE_SOURCE_SCENARIOS, FakeScheduleSource } from './fakes/fake-schedule-source';

export const NETWORK_SCENARIOS = ['server', ...FAKE_SOURCE_SCENARIOS] as const;
export type NetworkScenario = (typeof NETWORK_SCENARIOS)[number];

/** The development server, or the fake source in one of its scenarios. */
export function createScenarioSource(serverSource: ScheduleSource, getScenario: () => NetworkScenario): ScheduleSource {
  const fakeSource = new FakeScheduleSource();
  return {
    fetch(since) {
      const scenario = getScenario();
      if (scenario === 'server') return serverSource.fetch(since);
      fakeSource.scenario = scenario;
      return fakeSource.fetch(since);
    },
  };
}
