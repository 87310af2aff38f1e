import { createPayload } from '@mikor/schedule/dev';
import { beforeAll, expect, test } from 'vitest';
import { buildBundle } from '../scripts/bundle.js';
import { startNode } from './helpers/child-process';
import { setUpDatabase } from './helpers/fixtures';

beforeAll(() => buildBundle('server'));

async function startProductionServer(database) {
  const server = startNode(['dist/server.js'], { DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: '0' });
  await expect.poll(server.getOutput).toContain('Listening on');
  return { ...server, origin: `http://${/Listening on (\S+)/.exec(server.getOutput())[1]}` };
}

test('the production bundle never seeds', async () => {
  const { origin } = await startProductionServer(await setUpDatabase());
  expect((await fetch(`${origin}/schedule`)).status).toBe(503);
});

test('SIGTERM stops the server cleanly despite an open keep-alive connection', async () => {
  const { origin, child, result } = await startProductionServer(await setUpDatabase(createPayload()));
  await (await fetch(`${origin}/schedule`)).json();
  child.kill('SIGTERM');
  expect((await result).exitCode).toBe(0);
});

test('requests leave nothing in the output', async () => {
  const { origin, child, getOutput, result } = await startProductionServer(await setUpDatabase(createPayload()));
  const startupOutput = getOutput();
  for (const path of ['/schedule', '/schedule?since=x', '/download', '/missing', '/%zz']) {
    await (await fetch(origin + path, { redirect: 'manual' })).text();
  }
  child.kill('SIGTERM');
  expect((await result).output).toBe(startupOutput);
});

test('invalid configuration exits with a message and no stack trace', async () => {
  expect(await startNode(['dist/server.js'], { DATABASE_URL: '' }).result).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Invalid configuration:\n {2}DATABASE_URL: .*\n$/),
  });
});
