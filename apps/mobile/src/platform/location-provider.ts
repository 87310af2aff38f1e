import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { LocationProvider, PositionResult } from '../dependencies';

const PERMISSION_DENIED_CODE = 1;

// High accuracy selects GPS. Android's default, the network provider, does not work without signal.
const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 20_000, maximumAge: 60_000 };

async function ensureAndroidPermission(canPrompt: boolean): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (canPrompt) await PermissionsAndroid.requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
  return PermissionsAndroid.check(ACCESS_COARSE_LOCATION);
}

function getCurrentPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'found', position: { lat: coords.latitude, lng: coords.longitude } }),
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
