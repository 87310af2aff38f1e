import { computeLabelLayout } from '../../../src/features/timetable/label-layout';

const LANE_WIDTH = 73;

test('an hour in a lane of overlapping acts shows its end below its start', () => {
  expect(computeLabelLayout(LANE_WIDTH, 117, 1).time).toBe('wrappedRange');
});

test('half an hour in such a lane has room for its start alone', () => {
  expect(computeLabelLayout(LANE_WIDTH, 57, 1).time).toBe('start');
});
