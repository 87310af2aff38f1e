import { systemClock } from '../../src/platform/system-clock';

let tickTimes;
let unsubscribe;

beforeEach(() => {
  jest.setSystemTime(Date.parse('2026-08-14T18:10:42.500Z'));
  tickTimes = [];
  unsubscribe = systemClock.subscribe(() => tickTimes.push(new Date(systemClock.getNow()).toISOString()));
});

test('ticks on the minute', () => {
  jest.advanceTimersByTime(120_000);

  expect(tickTimes).toEqual(['2026-08-14T18:11:00.000Z', '2026-08-14T18:12:00.000Z']);
});

test('returns to the minute after the system time is changed', () => {
  jest.setSystemTime(Date.parse('2026-08-15T09:00:05Z'));

  jest.advanceTimersByTime(60_000);

  expect(tickTimes.at(-1)).toBe('2026-08-15T09:01:00.000Z');
});

test('stops after unsubscribing', () => {
  jest.advanceTimersByTime(60_000);

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(tickTimes).toHaveLength(1);
});
