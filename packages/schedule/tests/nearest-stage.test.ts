import { describe, expect, test } from 'vitest';
import { createStage } from '../dev';
import { findNearestStage } from '../src';

const METRES_PER_LATITUDE_DEGREE = 111_195;

const north = createStage({ id: 'north', lat: 47.003, lng: 19 });
const east = createStage({ id: 'east', lat: 47, lng: 19.004 });

describe('findNearestStage', () => {
  test('compares metres, not degrees', () => {
    // At this latitude, 0.003° north is 334 m and 0.004° east is 303 m.
    expect(findNearestStage([north, east], { lat: 47, lng: 19 })).toBe(east);
  });

  test.each([
    [1999, 'north'],
    [2001, undefined],
  ])('at %i m from the closest stage finds %s', (metres, expectedId) => {
    const position = { lat: north.lat + metres / METRES_PER_LATITUDE_DEGREE, lng: north.lng };
    expect(findNearestStage([north, east], position)?.id).toBe(expectedId);
  });
});
