import { emitToListener } from '../support/device-libraries';
import { AppState } from 'react-native';
import { foregroundMonitor } from '../../src/platform/foreground-monitor';

test("reports the current state first, and counts iOS's inactive state as the foreground", () => {
  AppState.currentState = 'background';
  const values = [];
  foregroundMonitor.subscribe((isForeground) => values.push(isForeground));

  for (const status of ['active', 'inactive', 'background']) emitToListener(AppState.addEventListener, status);

  expect(values).toEqual([false, true, true, false]);
});
