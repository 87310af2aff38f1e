import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { setUpDatabase, setUpServer } from '../helpers/fixtures';

test('a request that never completes times out with 408', async () => {
  const { origin } = await setUpServer((await setUpDatabase()).url);
  const socket = connect(Number(new URL(origin).port), '127.0.0.1');
  socket.write('GET /schedule HTTP/1.1\r\nHost: localhost\r\n');
  const [response] = await once(socket, 'data');
  socket.destroy();
  expect(String(response)).toMatch(/^HTTP\/1.1 408/);
});

test('a port in use gets a message that names PORT', async () => {
  const { url } = await setUpDatabase();
  const { port } = new URL((await setUpServer(url)).origin);
  await expect(setUpServer(url, { PORT: port })).rejects.toThrow(`PORT=${port}: listen EADDRINUSE`);
});
