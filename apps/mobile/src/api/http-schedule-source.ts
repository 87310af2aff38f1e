import type { ScheduleSource } from './schedule-source';

const TIMEOUT_MS = 10_000;

export function createHttpScheduleSource(origin: string): ScheduleSource {
  return {
    async fetch(since) {
      const url = `${origin}/schedule?since=${since}`;
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
      try {
        const response = await fetch(url, { credentials: 'omit', redirect: 'error', signal: controller.signal });
        // React Native ignores the `redirect` option.
        if (response.url && response.url !== url) throw new Error(`GET ${url} was redirected to ${response.url}`);
        if (response.status === 304) return { status: 'notModified' };
        if (response.status !== 200) throw new Error(`GET ${url} returned status ${response.status}`);
        return { status: 'modified', payload: await response.json() };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
