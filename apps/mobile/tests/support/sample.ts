/** Coordinates near the sample's stages. Their digits occur nowhere in the programme, so a leak is searchable. */
export const NEAR_YOGA_TERRACE = { status: 'found', position: { lat: 46.847713, lng: 19.405219 } } as const;
export const NEAR_OASIS = { status: 'found', position: { lat: 46.850137, lng: 19.400171 } } as const;

export const LOCATION_SWITCH = 'Use location for nearest stage';

/** `dayAndTime` is the day of August 2026 and the Budapest time, as in `14T21:00`. */
export function formatAugustTime(dayAndTime: string) {
  return `2026-08-${dayAndTime}:00+02:00`;
}

export function createInterval(start: string, end: string) {
  return { startsAt: formatAugustTime(start), endsAt: formatAugustTime(end) };
}
