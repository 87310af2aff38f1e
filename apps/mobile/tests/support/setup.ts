import { cleanupAsync } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { captureConsole, takeConsoleMessages } from './console';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's window is 750 pt wide with 200% text.
const phoneWindow = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneWindow, screen: phoneWindow });

captureConsole();

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllTimers();
  expect(takeConsoleMessages()).toEqual([]);
});
