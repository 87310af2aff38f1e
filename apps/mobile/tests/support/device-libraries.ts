// Import this first: it replaces each native library, with the library's own Jest mock where it ships one.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('../../src/platform/specs/NativeExtensionBridge', () => ({
  writeSnapshot: jest.fn(async () => {}),
  exchangeFavourites: jest.fn(async (favouritesJson) => favouritesJson),
  onFavouritesChanged: jest.fn(() => ({ remove: jest.fn() })),
}));

/** Calls the listener that `subscribeMock` received last, which is its last argument. */
export function emitToListener(subscribeMock, event) {
  return subscribeMock.mock.lastCall.at(-1)(event);
}
