import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // UTC+14 exposes any use of the machine's time zone.
    env: { TZ: 'Pacific/Kiritimati' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
