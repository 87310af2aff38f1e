import '../support/device-libraries';
import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { locationProvider } from '../../src/platform/location-provider';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple');
const checkPermission = jest.spyOn(PermissionsAndroid, 'check');

beforeEach(() => {
  requestMultiple.mockResolvedValue({});
  checkPermission.mockResolvedValue(true);
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 46.85, longitude: 19.4, altitude: 90, accuracy: 12 }, timestamp: 1 }),
  );
});

function getConfiguration() {
  return Geolocation.setRNConfiguration.mock.lastCall[0];
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('one GPS position is read, when in use and with a timeout', async () => {
    const result = await locationProvider.readPosition({ canPrompt: true });

    expect(result).toEqual({ status: 'found', position: { lat: 46.85, lng: 19.4 } });
    expect(getConfiguration()).toMatchObject({
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
      enableHighAccuracy: true,
      timeout: 20_000,
    });
  });

  test('a position with an error of kilometres is unavailable', async () => {
    const coords = { latitude: 46.85, longitude: 19.4, accuracy: 3000 };
    Geolocation.getCurrentPosition.mockImplementation((onSuccess) => onSuccess({ coords }));

    expect(await locationProvider.readPosition({ canPrompt: true })).toEqual({ status: 'unavailable' });
  });

  test('nothing prompts without canPrompt', async () => {
    await locationProvider.readPosition({ canPrompt: false });

    expect(requestMultiple).not.toHaveBeenCalled();
    expect(getConfiguration().skipPermissionRequests).toBe(true);
  });

  test.each([
    ['PERMISSION_DENIED', 1, 'denied'],
    ['POSITION_UNAVAILABLE', 2, 'unavailable'],
    ['TIMEOUT', 3, 'unavailable'],
  ])('%s (%i) is %s', async (_, code, status) => {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code }));

    expect(await locationProvider.readPosition({ canPrompt: true })).toEqual({ status });
  });
});

test('on iOS the position request itself prompts', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await locationProvider.readPosition({ canPrompt: true });

  expect(getConfiguration().skipPermissionRequests).toBe(false);
  expect(requestMultiple).not.toHaveBeenCalled();
});

describe("Android's permission", () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('is requested as coarse and fine together, and not again by the library', async () => {
    await locationProvider.readPosition({ canPrompt: true });

    expect(requestMultiple).toHaveBeenCalledWith([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
    expect(getConfiguration().skipPermissionRequests).toBe(true);
  });

  test('is denied if only approximate location is granted', async () => {
    checkPermission.mockImplementation(async (permission) => permission === ACCESS_COARSE_LOCATION);

    expect(await locationProvider.readPosition({ canPrompt: true })).toEqual({ status: 'denied' });
  });

  test('is denied without reading a position', async () => {
    checkPermission.mockResolvedValue(false);

    expect(await locationProvider.readPosition({ canPrompt: true })).toEqual({ status: 'denied' });
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });
});
