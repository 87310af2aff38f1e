import { defineConfig } from 'vitest/config';

// One device zone is behind UTC and has its own daylight-saving dates; the other is 14 hours ahead.
const DEVICE_TIME_ZONES = ['America/New_York', 'Pacific/Kiritimati'];

export default defineConfig({
  test: {
    projects: DEVICE_TIME_ZONES.map((timeZone) => ({
      test: {
        name: timeZone,
        // A worker thread would ignore TZ.
        pool: 'forks',
        env: { TZ: timeZone },
        provide: { timeZone },
        setupFiles: ['tests/support/setup.ts'],
        testTimeout: 30_000,
      },
    })),
  },
});
