import type { Stage } from './schedule';

const EARTH_RADIUS_METRES = 6_371_000;
const MAX_DISTANCE_METRES = 2000;

export interface Coordinates {
  lat: number;
  lng: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine formula. */
function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

/** Undefined if `position` is more than 2 km from every stage. */
export function findNearestStage(stages: Stage[], position: Coordinates): Stage | undefined {
  return stages
    .map((stage) => ({ stage, distance: getDistanceMetres(position, stage) }))
    .filter(({ distance }) => distance <= MAX_DISTANCE_METRES)
    .sort((first, second) => first.distance - second.distance)[0]?.stage;
}
