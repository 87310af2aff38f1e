import { createPayload } from '@mikor/schedule/dev';
import { http, HttpResponse } from 'msw';
import { createHttpScheduleSource } from '../../src/api/http-schedule-source';
import { createDeferred } from '../support/deferred';
import { setUpMockServer } from '../support/mock-server';

const ORIGIN = 'https://mikor.example';
const source = createHttpScheduleSource(ORIGIN);
const { server, requests } = setUpMockServer();

function mockSchedule(resolver) {
  server.use(http.get(`${ORIGIN}/schedule`, resolver));
}

test('a 200 yields its payload', async () => {
  mockSchedule(() => HttpResponse.json(createPayload()));

  expect(await source.fetch(0)).toEqual({ status: 'modified', payload: createPayload() });
});

test('a 304 yields notModified', async () => {
  mockSchedule(() => new HttpResponse(null, { status: 304 }));

  expect(await source.fetch(7)).toEqual({ status: 'notModified' });
  expect(requests.map((request) => request.url)).toEqual([`${ORIGIN}/schedule?since=7`]);
});

test.each([204, 400, 404, 500, 503])('status %i is an error that names it', async (status) => {
  mockSchedule(() => new HttpResponse(null, { status }));

  await expect(source.fetch(7)).rejects.toThrow(`returned status ${status}`);
});

test('a network error rejects', async () => {
  mockSchedule(() => HttpResponse.error());

  await expect(source.fetch(7)).rejects.toThrow('Failed to fetch');
});

test('a redirect that React Native has followed rejects', async () => {
  const response = Object.defineProperty(Response.json(createPayload()), 'url', { value: 'https://portal.example/' });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(response);

  await expect(source.fetch(7)).rejects.toThrow('was redirected to https://portal.example/');
  fetchSpy.mockRestore();
});

test('an unanswered request is aborted after exactly 10 seconds', async () => {
  const arrival = createDeferred();
  mockSchedule(({ request }) => new Promise(() => arrival.resolve(request)));
  const response = source.fetch(7);
  const { signal } = await arrival.promise;

  jest.advanceTimersByTime(9999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
});
