// A zone far from Budapest exposes any use of the device's own zone.
process.env.TZ = 'America/New_York';

const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'until-async',
  'rettime',
  '@open-draft',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/tests', '<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  // Tests never wait in real time. A file's first test transpiles React Native, which is slow on a cold cache.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] },
  testTimeout: 180_000,
  clearMocks: true,
  // Without it, one process that runs every file grows past 1 GB.
  workerIdleMemoryLimit: '700MB',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
};
