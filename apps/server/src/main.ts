import { existsSync } from 'node:fs';
import { readServerConfig } from './config';
import { startServer, stopOnSignal } from './http/start-server';
import { runCommand } from './user-error';

await runCommand(async () => {
  const config = readServerConfig(process.env);
  if (!existsSync(config.webDirectory)) {
    console.error(`WEB_DIRECTORY ${config.webDirectory} does not exist, so the web version answers 404`);
  }
  const server = await startServer(config, console);
  stopOnSignal(server);
  console.info(`Listening on ${config.host}:${server.port}`);
});
