import type { SchedulePayload } from '@mikor/schedule';
import { samplePayload } from '@mikor/schedule/dev';
import type { ScheduleResponse, ScheduleSource } from '../../src/api/schedule-source';

const DELAY_MS = 5000;

/** `fixture` answers as the server would; `delay` does so after five seconds. */
export const FAKE_SOURCE_SCENARIOS = ['fixture', 'notModified', 'delay', 'error'] as const;
export type FakeSourceScenario = (typeof FAKE_SOURCE_SCENARIOS)[number];

export class FakeScheduleSource implements ScheduleSource {
  /** The `since` of each request. */
  readonly requests: number[] = [];
  scenario: FakeSourceScenario = 'fixture';

  constructor(public payload: SchedulePayload = samplePayload) {}

  async fetch(since: number): Promise<ScheduleResponse> {
    this.requests.push(since);
    if (this.scenario === 'error') throw new Error('FakeScheduleSource is in the error scenario');
    if (this.scenario === 'delay') await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    if (this.scenario === 'notModified' || since >= this.payload.scheduleVersion) return { status: 'notModified' };
    return { status: 'modified', payload: this.payload };
  }

  /** Publishes `sets` as the next version. */
  publishSets(sets: SchedulePayload['sets']): void {
    const scheduleVersion = this.payload.scheduleVersion + 1;
    this.payload = { ...this.payload, scheduleVersion, festival: { ...this.payload.festival, scheduleVersion }, sets };
  }

  /** Publishes the next version with one set changed, or removed if `changes` is null. */
  publishSetChange(setId: string, changes: Partial<SchedulePayload['sets'][number]> | null): void {
    this.publishSets(
      this.payload.sets.flatMap((set) => (set.id !== setId ? set : changes ? { ...set, ...changes } : [])),
    );
  }
}
