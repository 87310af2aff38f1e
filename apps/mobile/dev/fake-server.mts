import { createServer } from 'node:http';
import ports from './ports.json' with { type: 'json' };
import { FakeScheduleSource } from './fakes/fake-schedule-source';

// Puts the fake source at the API's address, so that every dev entry point runs without a database.
const source = new FakeScheduleSource();

createServer(async (request, response) => {
  const since = Number(new URL(request.url ?? '', 'http://localhost').searchParams.get('since'));
  const result = await source.fetch(since);
  if (result.status === 'notModified') response.writeHead(304).end();
  else response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(result.payload));
}).listen(ports.api, () => console.log(`Fake schedule API: http://localhost:${ports.api}/schedule`));
