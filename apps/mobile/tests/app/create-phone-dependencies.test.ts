import { emitToListener } from '../support/device-libraries';
import { samplePayload } from '@mikor/schedule/dev';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import notifee from 'react-native-notify-kit';
import Share from 'react-native-share';
import { EXAMPLE_CONFIG } from '../../dev/example-config';
import { DEFAULT_TIME } from '../../dev/sample-times';
import { createPhoneDependencies } from '../../src/app/create-phone-dependencies';
import NativeExtensionBridge from '../../src/platform/specs/NativeExtensionBridge';
import {
  advanceTimers,
  applyChange,
  getButton,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/app';
import { openTimetable } from '../support/grid';
import { setUpMockServer } from '../support/mock-server';
import { LOCATION_SWITCH, NEAR_YOGA_TERRACE } from '../support/sample';

const { lat, lng } = NEAR_YOGA_TERRACE.position;

const { requests } = setUpMockServer(
  http.get('https://mikor.example/schedule', ({ request }) =>
    request.url.endsWith('since=0') ? HttpResponse.json(samplePayload) : new HttpResponse(null, { status: 304 }),
  ),
);

beforeEach(async () => {
  jest.setSystemTime(Date.parse(DEFAULT_TIME));
  await AsyncStorage.clear();
  // The library's mock returns a notification, not an InitialNotification.
  notifee.getInitialNotification.mockResolvedValue(null);
  Linking.openURL.mockResolvedValue(undefined);
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: lat, longitude: lng } }),
  );
});

async function launchProductionApp() {
  const dependencies = await launchApp(createPhoneDependencies(EXAMPLE_CONFIG));
  await pressButton('Got it');
  return dependencies;
}

/** Uses every screen and every device capability, then stays for one refresh cycle and relaunches. */
async function runWholeVisit() {
  const dependencies = await launchProductionApp();
  await pressButton('Add Dust Radio to favourites');
  await pressButton('Settings');
  await pressControl('switch', LOCATION_SWITCH);
  await pressControl('radio', '15 min');
  await pressControl('link', 'Festival website');
  await pressButton('Refresh now');
  await pressButton('Back');
  await openTimetable();
  await pressButton('Nearest stage · Yoga Terrace');
  await pressButton('Search');
  await pressButton(/^Basalt, /);
  await pressButton('Back');
  await pressButton('Back');
  await pressButton(/^Gong Bath, /);
  await pressButton('Add to favourites');
  await pressButton('Back');
  await pressButton('Favourites');
  await pressButton('Share');
  await pressButton('Share link');
  await pressButton('Copy link');
  await advanceTimers(31 * 60_000);
  await relaunchApp(dependencies);
}

test('a whole visit requests only GET /schedule?since=N, with no cookie or identifier', async () => {
  await runWholeVisit();

  expect(requests.map(({ method, url, credentials, headers }) => [method, url, credentials, [...headers]])).toEqual(
    [0, 1, 1, 1].map((since) => ['GET', `https://mikor.example/schedule?since=${since}`, 'omit', []]),
  );
});

test('after a whole visit, no coordinate has reached storage or the extensions', async () => {
  await runWholeVisit();

  const storedValues = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  const writtenText = JSON.stringify([storedValues, NativeExtensionBridge.writeSnapshot.mock.calls]);
  expect(writtenText).toContain('gong-bath');
  expect(writtenText).not.toMatch(new RegExp(`${lat}|${lng}`));
});

test('a whole visit reaches every device library', async () => {
  await runWholeVisit();

  const url = 'https://mikor.example/download';
  expect(BootSplash.hide).toHaveBeenCalled();
  expect(trigger).toHaveBeenCalledWith('impactLight');
  expect(Clipboard.setString).toHaveBeenCalledWith(url);
  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url, failOnCancel: false }));
  expect(Linking.openURL).toHaveBeenCalledWith('https://festival.example');
  expect(notifee.createTriggerNotification.mock.lastCall[0].title).toBe('Gong Bath');
  expect(JSON.parse(NativeExtensionBridge.writeSnapshot.mock.lastCall[0]).favouriteIds).toEqual([
    'dust-radio',
    'gong-bath',
  ]);
});

test("NetInfo's own reachability requests are off before the first subscription", async () => {
  await launchProductionApp();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test('the Offline chip follows isConnected, but not an unknown state', async () => {
  await launchProductionApp();

  await applyChange(() => emitToListener(NetInfo.addEventListener, { isConnected: null, isInternetReachable: false }));
  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
  await applyChange(() => emitToListener(NetInfo.addEventListener, { isConnected: false }));

  expect(screen.getByText('Offline · updated 20:10')).toBeOnTheScreen();
});

test("the native module's event brings a heart from the watch", async () => {
  await launchProductionApp();
  const favourites = [{ changedAt: Date.now(), createdAt: Date.now(), deleted: false, setId: 'dust-radio' }];

  await applyChange(() => emitToListener(NativeExtensionBridge.onFavouritesChanged, JSON.stringify(favourites)));

  expect(getButton('Remove Dust Radio from favourites')).toBeOnTheScreen();
});

test('an HTTP address is refused', () => {
  expect(() => createPhoneDependencies({ ...EXAMPLE_CONFIG, publicUrl: 'http://mikor.example' })).toThrow('publicUrl');
});
