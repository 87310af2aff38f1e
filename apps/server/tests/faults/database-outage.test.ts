import { setTimeout } from 'node:timers/promises';
import { parseSchedule } from '@mikor/schedule';
import { createPayload, generatePayload } from '@mikor/schedule/dev';
import { expect, test } from 'vitest';
import { setUpDatabaseProxy } from '../helpers/database-proxy';
import { readVersion, setUpDatabase, setUpServer } from '../helpers/fixtures';
import { installInsertBarrier } from '../helpers/insert-barrier';
import { setUpCommand } from '../helpers/schedule-command';

const SET_COUNT = 60;
const CLIENT_COUNT = 4;
const MAX_REQUESTS_PER_CLIENT = 5000;

/** Every set has `genre`, so a response that mixes two publications has two genres. */
function generateEdition(genre) {
  const payload = generatePayload(SET_COUNT);
  return { ...payload, sets: payload.sets.map((set) => ({ ...set, genre })) };
}

function terminateSessions(database) {
  return database.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
}

/** Runs `scenario` under load, and returns the distinct responses as `304` or `<genres> x <set count>`. */
async function collectResponses(server, scenario) {
  const responses = new Set();
  let isRunning = true;
  async function runClient() {
    let version = 0;
    for (let index = 0; isRunning && index < MAX_REQUESTS_PER_CLIENT; index++) {
      const response = await server.request(`/schedule?since=${index % 2 === 0 ? 0 : version}`);
      if (response.status === 200) {
        const { scheduleVersion, sets } = parseSchedule(await response.json());
        version = scheduleVersion;
        responses.add(`${Array.from(new Set(sets.map((set) => set.genre)))} x ${sets.length}`);
      } else responses.add(String(response.status));
      await setTimeout(5);
    }
  }
  const clients = Array.from({ length: CLIENT_COUNT }, runClient);
  await Promise.all([...clients, scenario(responses).finally(() => (isRunning = false))]);
  return Array.from(responses).sort();
}

test('connections that are cut under load cause no failed response, and the server recovers', async () => {
  const database = await setUpDatabase(generateEdition('old'));
  const proxy = await setUpDatabaseProxy(database.url);
  const server = await setUpServer(proxy.url);

  const responses = await collectResponses(server, async (seen) => {
    await terminateSessions(database);
    proxy.startOutage();
    await expect.poll(server.fetchHealth).toMatchObject({ database: 'unreachable' });
    await database.query("UPDATE sets SET genre = 'new'");
    proxy.endOutage();
    await expect.poll(() => seen).toContain(`new x ${SET_COUNT}`);
  });

  expect(responses).toEqual(['304', `new x ${SET_COUNT}`, `old x ${SET_COUNT}`]);
});

test('connections that are cut during a publish leave the old schedule until the next publish', async () => {
  const { database, importFile } = await setUpCommand(generateEdition('old'));
  const server = await setUpServer(database.url);
  const barrier = await installInsertBarrier(database);

  const responses = await collectResponses(server, async (seen) => {
    const outcome = importFile('lost.json', generateEdition('lost'), '--yes').catch((error) => error.message);
    await barrier.waitForBlockedInsert();
    await terminateSessions(database);
    expect(await outcome).toContain('An import is applied whole or not at all');
    await barrier.release();
    await importFile('new.json', generateEdition('new'), '--yes');
    await expect.poll(() => seen).toContain(`new x ${SET_COUNT}`);
  });

  expect(responses).toEqual(['304', `new x ${SET_COUNT}`, `old x ${SET_COUNT}`]);
});

test('a publish that commits between two queries of a reload is not mixed into it', async () => {
  const database = await setUpDatabase(generateEdition('old'));
  const server = await setUpServer(database.url);
  await database.query("UPDATE sets SET genre = 'first'");
  // The table lock holds the reload after its read of the festival, until this transaction commits.
  await database.query(`
    BEGIN;
    LOCK TABLE stages;
    SELECT pg_sleep(1.5);
    UPDATE festivals SET name_en = 'second';
    UPDATE sets SET genre = 'second';
    COMMIT`);

  const editions = new Set();
  const fetchEditions = async () => {
    const { festival, sets } = await server.fetchSchedule();
    return editions.add(`${festival.nameEn}/${sets[0].genre}`);
  };
  await expect.poll(fetchEditions).toContain('second/second');
  expect(editions).not.toContain('Test Festival/second');
});

test('a connection that stalls without closing is replaced', async () => {
  const database = await setUpDatabase(createPayload());
  const proxy = await setUpDatabaseProxy(database.url);
  const server = await setUpServer(proxy.url);
  proxy.stallConnections();
  await database.query("UPDATE sets SET genre = 'new'");
  await expect.poll(server.fetchHealth).toEqual({ database: 'ok', scheduleVersion: await readVersion(database) });
});

test('a server that starts during an outage answers 503, then recovers', async () => {
  const proxy = await setUpDatabaseProxy((await setUpDatabase(createPayload())).url);
  proxy.startOutage();
  const server = await setUpServer(proxy.url);
  expect((await server.request('/schedule')).status).toBe(503);
  proxy.endOutage();
  await expect.poll(server.fetchSchedule).toHaveProperty('sets');
});
