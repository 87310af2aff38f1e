import { brotliCompressSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { setUpDatabase, setUpDirectory, setUpServer } from '../helpers/fixtures';

const PAGE = '<!doctype html><title>Mikor</title>';
const SCRIPT = 'console.log("app");';

async function setUpWebVersion() {
  const directory = await setUpDirectory({
    'index.html': PAGE,
    'index.html.br': brotliCompressSync(PAGE),
    'sw.js': '',
    '.hidden': '',
    'assets/app-1a2b.js': SCRIPT,
    'assets/app-1a2b.js.br': brotliCompressSync(SCRIPT),
    'assets/app-1a2b.js.gz': gzipSync(SCRIPT),
  });
  return (await setUpServer((await setUpDatabase()).url, { WEB_DIRECTORY: directory })).request;
}

test("the app's routes get index.html", async () => {
  const request = await setUpWebVersion();
  const actPaths = ['a.b', 'x/y z', 'ő'.repeat(300)].map((setId) => `/act/${encodeURIComponent(setId)}`);
  for (const path of ['/', '/timetable?stage=wadi', '/search', '/settings', ...actPaths]) {
    const response = await request(path, { headers: { 'accept-encoding': 'br' } });
    expect([response.headers.get('content-type'), await response.text()], path).toEqual([
      'text/html; charset=utf-8',
      PAGE,
    ]);
  }
});

test.each(['/timetable/', '/act/', '/favourites'])('a browser that opens %s is redirected to Now', async (path) => {
  const request = await setUpWebVersion();
  const response = await request(path, { headers: { accept: 'text/html' }, redirect: 'manual' });
  expect([response.status, response.headers.get('location')]).toEqual([302, '/']);
});

test('without index.html, / gets 404 and no redirect', async () => {
  const { request } = await setUpServer((await setUpDatabase()).url, { WEB_DIRECTORY: await setUpDirectory({}) });
  const response = await request('/', { headers: { accept: 'text/html' }, redirect: 'manual' });
  expect(response.status).toBe(404);
});

test('any other path gets 404', async () => {
  const request = await setUpWebVersion();
  for (const path of ['/unknown', '/act', '/act/', '/act/a/b', '/assets', '/assets/', '/assets/old.js', '/.hidden']) {
    expect((await request(path)).status, path).toBe(404);
  }
});

test.each([
  ['/assets/app-1a2b.js', 'public, max-age=31536000, immutable'],
  ['/assets/missing.js', null],
  ['/', 'no-cache'],
  ['/index.html', 'no-cache'],
  ['/sw.js', 'no-cache'],
])('%s has Cache-Control %s', async (path, cacheControl) => {
  const request = await setUpWebVersion();
  expect((await request(path)).headers.get('cache-control')).toBe(cacheControl);
});

test.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('Accept-Encoding %s gets the file in %s', async (acceptEncoding, encoding) => {
  const request = await setUpWebVersion();
  const response = await request('/assets/app-1a2b.js', { headers: { 'accept-encoding': acceptEncoding } });
  expect([response.headers.get('content-encoding'), await response.text()]).toEqual([encoding, SCRIPT]);
});

test('the Content-Security-Policy allows only the own origin, and inline code only for styles', async () => {
  const request = await setUpWebVersion();
  expect((await request('/')).headers.get('content-security-policy').split(';')).toEqual([
    "default-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ]);
});
