import { ActBlock } from '../../src/features/timetable/ActBlock';
import { BreakBlock } from '../../src/features/timetable/BreakBlock';

// Import this file before the app. Each spy is the component itself, so it also counts the renders that its hooks cause.
jest.mock('../../src/features/timetable/ActBlock', () => ({
  ActBlock: jest.fn(jest.requireActual('../../src/features/timetable/ActBlock').ActBlock),
}));
jest.mock('../../src/features/timetable/BreakBlock', () => ({
  BreakBlock: jest.fn(jest.requireActual('../../src/features/timetable/BreakBlock').BreakBlock),
}));

export async function countBlockRenders(action) {
  ActBlock.mockClear();
  BreakBlock.mockClear();
  await action();
  return ActBlock.mock.calls.length + BreakBlock.mock.calls.length;
}
