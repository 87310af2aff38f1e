import { setupServer } from 'msw/native';

/** Intercepts every request of the file's tests. One without a handler fails instead of reaching the network. */
export function setUpMockServer(...handlers) {
  const server = setupServer(...handlers);
  const requests: Request[] = [];
  server.events.on('request:start', ({ request }) => requests.push(request));

  beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
  afterEach(() => {
    server.resetHandlers();
    requests.length = 0;
  });
  afterAll(() => server.close());
  return { server, requests };
}
