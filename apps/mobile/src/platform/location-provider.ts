import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { LocationProvider, PositionResult } from '../dependencies';

const PERMISSION_DENIED_CODE = 1;
/** A cell-tower or approximate position has an error of kilometres, and would select an arbitrary stage. */
const MAX_ERROR_METRES = 500;

// High accuracy selects GPS. Android's default, the network provider, does not work without signal.
const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 20_000, maximumAge: 60_000 };

async function ensureAndroidPermission(canPrompt: boolean): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (canPrompt) await PermissionsAndroid.requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
  // GPS needs the fine permission. With "Approximate" alone, every request would fail without an explanation.
  return PermissionsAndroid.check(ACCESS_FINE_LOCATION);
}

function getCurrentPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords: { latitude: lat, longitude: lng, accuracy } }) =>
        resolve(accuracy > MAX_ERROR_METRES ? { status: 'unavailable' } : { status: 'found', position: { lat, lng } }),
      ({ code }) => resolve({ status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

export const locationProvider: LocationProvider = {
  async readPosition({ canPrompt }) {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid && !(await ensureAndroidPermission(canPrompt))) return { status: 'denied' };
    // On iOS the position request itself prompts, and its error reports a denial.
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid || !canPrompt,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return getCurrentPosition();
  },
  openSettings: () => void Linking.openSettings(),
};
