/** `payload` has not been validated. */
export type ScheduleResponse = { status: 'modified'; payload: unknown } | { status: 'notModified' };

export interface ScheduleSource {
  /** `since` is the cached version, or 0 without a cache. Rejects on any failure. */
  fetch(since: number): Promise<ScheduleResponse>;
}
