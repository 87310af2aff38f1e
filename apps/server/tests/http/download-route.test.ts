import { expect, test } from 'vitest';
import { setUpDatabase, setUpServer } from '../helpers/fixtures';

const STORES = { APP_STORE_URL: 'https://ios.example/mikor', PLAY_STORE_URL: 'https://android.example/?id=app.mikor' };
const USER_AGENTS = {
  iPhone: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148 Safari/604.1',
  'Android phone': 'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 Chrome/140.0.0.0 Mobile Safari/537.36',
  'Android tablet': 'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 Chrome/140.0.0.0 Safari/537.36',
  desktop: 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 Version/18.0 Safari/605.1.15',
};

async function getRedirect(environment, device, query = '') {
  const { request } = await setUpServer((await setUpDatabase()).url, environment);
  const { status, headers } = await request(`/download${query}`, { headers: { 'user-agent': USER_AGENTS[device] } });
  return [status, headers.get('location'), headers.get('cache-control')];
}

test.each([
  ['iPhone', STORES.APP_STORE_URL],
  ['Android phone', STORES.PLAY_STORE_URL],
  ['Android tablet', '/'],
  ['desktop', '/'],
])('%s is redirected to %s', async (device, location) => {
  expect(await getRedirect(STORES, device)).toEqual([302, location, 'no-store']);
});

test('a phone whose store is not configured gets the web version', async () => {
  expect(await getRedirect({ PLAY_STORE_URL: STORES.PLAY_STORE_URL }, 'iPhone')).toEqual([302, '/', 'no-store']);
});

test('the request cannot choose the target', async () => {
  expect(await getRedirect(STORES, 'desktop', '?url=https://other.example')).toEqual([302, '/', 'no-store']);
});
