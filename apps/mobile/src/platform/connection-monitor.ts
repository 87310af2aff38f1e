import NetInfo from '@react-native-community/netinfo';
import type { DeviceMonitor } from '../dependencies';

export function createConnectionMonitor(): DeviceMonitor {
  // By default NetInfo polls a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
