import { AppState } from 'react-native';
import type { DeviceMonitor } from '../dependencies';

export const foregroundMonitor: DeviceMonitor = {
  subscribe(listener) {
    // iOS reports `inactive` under a permission prompt or Control Centre, while the app is still visible.
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (status) => listener(status !== 'background'));
    return () => subscription.remove();
  },
};
