/** Moments of the sample programme. */
export const SAMPLE_TIMES = {
  beforeGates: '2026-08-09T12:00:00+02:00',
  openingDay: '2026-08-12T14:20:00+02:00',
  fridayEvening: '2026-08-14T20:10:00+02:00',
  fridayNight: '2026-08-14T21:40:00+02:00',
  afterMidnight: '2026-08-15T01:30:00+02:00',
  saturdayNoon: '2026-08-15T12:15:00+02:00',
  afterFestival: '2026-08-17T09:00:00+02:00',
};

/** The festival's dates are past, so development starts here. */
export const DEFAULT_TIME = SAMPLE_TIMES.fridayEvening;
