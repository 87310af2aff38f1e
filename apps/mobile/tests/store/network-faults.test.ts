import { LIMITS } from '@mikor/schedule';
import { createPayload, createSet } from '@mikor/schedule/dev';
import fc from 'fast-check';
import { createServer } from 'node:http';
import { createHttpScheduleSource } from '../../src/api/http-schedule-source';
import { buildSharedSnapshot } from '../../src/extensions/build-shared-snapshot';
import { refreshSchedule } from '../../src/store/schedule-refresh';
import { FAVOURITES, SCHEDULE_CACHE } from '../../src/store/stored-formats';
import { createPhone } from '../support/app';
import { hydrateRuntime } from '../support/store';

const CACHED_VERSION = 5;
const NEXT_PAYLOAD = createPayload({
  scheduleVersion: CACHED_VERSION + 1,
  sets: [createSet({ id: 'first', genre: 'Dub' }), createSet({ id: 'second', stageId: 'wadi' })],
});
const NEXT_BODY = JSON.stringify(NEXT_PAYLOAD);

/** Refreshes a phone that has a cache and a favourite. `isDataKept` covers both storage and memory. */
async function refreshFrom(scheduleSource) {
  const phone = createPhone({ programme: { scheduleVersion: CACHED_VERSION }, favouriteIds: ['first'] });
  const runtime = await hydrateRuntime({ ...phone, scheduleSource });
  const readData = () => [
    runtime.store.getState().schedule,
    runtime.store.getState().favourites,
    phone.storage.items.get(SCHEDULE_CACHE.key),
    phone.storage.items.get(FAVOURITES.key),
  ];
  const dataBefore = readData();

  const result = await refreshSchedule(runtime);
  await runtime.saveQueue.enqueue(async () => {});

  return { result, isDataKept: readData().every((value, index) => value === dataBefore[index]), runtime };
}

// A real socket, because msw cannot stall or cut a body.
describe('over HTTP', () => {
  let server;

  async function refreshFromServer(handleRequest) {
    server = createServer(handleRequest);
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    return refreshFrom(createHttpScheduleSource(`http://127.0.0.1:${server.address().port}`));
  }

  function respondWith(body) {
    return (_, response) => response.end(typeof body === 'string' ? body : JSON.stringify(body));
  }

  afterEach(() => {
    jest.restoreAllMocks();
    server.closeAllConnections();
    server.close();
  });

  test('a valid, higher version replaces the cache', async () => {
    expect(await refreshFromServer(respondWith(NEXT_BODY))).toMatchObject({ result: 'updated', isDataKept: false });
  });

  test.each([CACHED_VERSION - 1, CACHED_VERSION])('version %i means unchanged', async (scheduleVersion) => {
    const outcome = await refreshFromServer(respondWith(createPayload({ scheduleVersion })));

    expect(outcome).toMatchObject({ result: 'unchanged', isDataKept: true });
  });

  test.each([
    ['HTML with status 200', respondWith('<!doctype html><title>Log in to the Wi-Fi</title>')],
    ['truncated JSON', respondWith(NEXT_BODY.slice(0, -40))],
    ['an invalid payload', respondWith({ ...NEXT_PAYLOAD, stages: [] })],
    ['an oversized payload', respondWith({ ...NEXT_PAYLOAD, padding: 'x'.repeat(LIMITS.payloadBytes) })],
    ['a connection cut mid-body', (_, response) => response.write(NEXT_BODY.slice(0, 40), () => response.destroy())],
    [
      'a redirect to a valid payload',
      (request, response) =>
        request.url === '/moved' ? response.end(NEXT_BODY) : response.writeHead(302, { location: '/moved' }).end(),
    ],
  ])('%s fails and changes nothing', async (_, handleRequest) => {
    expect(await refreshFromServer(handleRequest)).toMatchObject({ result: 'failed', isDataKept: true });
  });

  test('a hanging body fails after 10 seconds and changes nothing', async () => {
    const parseJson = Response.prototype.json;
    jest.spyOn(Response.prototype, 'json').mockImplementation(function () {
      const body = parseJson.call(this);
      jest.advanceTimersByTime(10_000);
      return body;
    });

    const outcome = await refreshFromServer((_, response) => response.write(NEXT_BODY.slice(0, 40)));

    expect(outcome).toMatchObject({ result: 'failed', isDataKept: true });
  });
});

test('a mutated payload either changes nothing or is a schedule that the app can use', async () => {
  const listPaths = (value) =>
    Object.entries(value).flatMap(([key, child]) => [
      [key],
      ...(typeof child === 'object' ? listPaths(child).map((path) => [key, ...path]) : []),
    ]);
  const replacements = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, '', '__proto__', 'first', '2026-02-30', '0000-01-01T00:00Z', '9999-12-31T23:59Z'),
  );
  const results = new Set();

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...listPaths(NEXT_PAYLOAD)), replacements, async (path, replacement) => {
      const payload = JSON.parse(NEXT_BODY);
      path.slice(0, -1).reduce((value, key) => value[key], payload)[path.at(-1)] = replacement;

      const { result, isDataKept, runtime } = await refreshFrom({
        fetch: async () => ({ status: 'modified', payload }),
      });

      const { schedule, favourites } = runtime.store.getState();
      results.add(result);
      expect(isDataKept).toBe(result !== 'updated');
      expect(favourites).toMatchObject([{ setId: 'first', deleted: false }]);
      expect(() => buildSharedSnapshot(schedule, [], 'en', 'https://mikor.example')).not.toThrow();
    }),
    { seed: 20260812, numRuns: 1000 },
  );
  expect([...results]).toEqual(expect.arrayContaining(['updated', 'failed']));
});
