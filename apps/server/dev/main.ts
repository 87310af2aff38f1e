import { networkInterfaces } from 'node:os';
import { samplePayload } from '@mikor/schedule/dev';
import { readDatabaseUrl, readServerConfig } from '../src/config';
import { formatDatabaseAddress } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { startServer, stopOnSignal } from '../src/http/start-server';
import { runCommand } from '../src/user-error';
import { createDatabaseIfMissing } from './create-database';
import { seedDatabase } from './seed-database';

function listNetworkAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

await runCommand(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  const config = readServerConfig({ ...process.env, DATABASE_URL: databaseUrl });

  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const isSeeded = await seedDatabase(databaseUrl, samplePayload);
  console.info(`Database: ${formatDatabaseAddress(databaseUrl)}${isSeeded ? ' (seeded with the sample)' : ''}`);

  const server = await startServer(config, console);
  stopOnSignal(server);
  console.info(`API: http://localhost:${server.port}/schedule`);
  for (const address of listNetworkAddresses()) {
    console.info(`API from a phone: http://${address}:${server.port}/schedule`);
  }
});
