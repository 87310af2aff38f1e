import fc from 'fast-check';
import { createSchedule, createSet } from '../../dev';
import { formatDateTime } from '../../dev/factories';
import { MINUTE_MS } from '../../src';
import { toInstant } from './builders';

const slotArbitrary = fc.record({
  stageId: fc.constantFrom('oasis', 'oasis', 'oasis', 'wadi'),
  kind: fc.constantFrom('act', 'act', 'act', 'break'),
  minutesAfterPreviousStart: fc.oneof(fc.nat(12), fc.nat(120)),
  durationMinutes: fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 180 })),
});

/** Schedules with overlaps, gaps and very short sets, around the 06:00 change from Friday to Saturday. */
export const scheduleArbitrary = fc.array(slotArbitrary, { minLength: 1, maxLength: 25, size: 'max' }).map((slots) => {
  let startsAt = toInstant('Sat 02:00');
  const sets = slots.map(({ stageId, kind, minutesAfterPreviousStart, durationMinutes }, index) => {
    startsAt += minutesAfterPreviousStart * MINUTE_MS;
    return createSet({
      id: `set-${index}`,
      stageId,
      kind: index === 0 ? 'act' : kind,
      startsAt: formatDateTime(startsAt),
      endsAt: formatDateTime(startsAt + durationMinutes * MINUTE_MS),
    });
  });
  return createSchedule({ sets });
});
