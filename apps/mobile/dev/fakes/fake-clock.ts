import { MINUTE_MS, type Instant } from '@mikor/schedule';
import type { Clock } from '../../src/dependencies';
import { ListenerSet } from './listener-set';

/** Stands still until it is set. Each change is one tick. */
export class FakeClock implements Clock {
  readonly listeners = new ListenerSet();
  private now: Instant;

  constructor(isoTime: string) {
    this.now = parseTime(isoTime);
  }

  getNow(): Instant {
    return this.now;
  }

  subscribe(listener: () => void) {
    return this.listeners.add(listener);
  }

  setTime(isoTime: string): void {
    this.now = parseTime(isoTime);
    this.listeners.emit();
  }

  advanceMinutes(minuteCount: number): void {
    this.now += minuteCount * MINUTE_MS;
    this.listeners.emit();
  }

  /** Advances with real time from now on. */
  startRunning(): void {
    setInterval(() => this.advanceMinutes(1), MINUTE_MS);
  }
}

function parseTime(isoTime: string): Instant {
  // An unescaped plus in a query string arrives as a space.
  const instant = Date.parse(isoTime.replace(/ (?=\d\d:\d\d$)/, '+'));
  if (Number.isNaN(instant)) throw new Error(`Expected an ISO date-time but received "${isoTime}"`);
  return instant;
}
