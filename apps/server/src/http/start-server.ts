import type { AddressInfo } from 'node:net';
import { LIMITS } from '@mikor/schedule';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ServerConfig } from '../config';
import type { Logger } from '../logger';
import { getErrorMessage, UserError } from '../user-error';
import { addDownloadRoute } from './download-route';
import { addHealthRoute } from './health-route';
import { ScheduleCache } from './schedule-cache';
import { addScheduleRoute } from './schedule-route';
import { serveWebVersion } from './web-routes';

const REQUEST_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 5000;

export interface RunningServer {
  port: number;
  /** Finishes the responses in progress, then closes the sockets and the database connection. */
  stop(): Promise<void>;
}

function createApp(config: ServerConfig, cache: ScheduleCache, logger: Logger): FastifyInstance {
  const app = Fastify({
    // Fastify's own log contains client addresses.
    logger: false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    // Node checks the request timeout only at this interval, and only if headersTimeout does not exceed it.
    http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1000 },
    // A set ID in /act/:setId can be this long, in UTF-16 code units.
    routerOptions: { maxParamLength: 2 * LIMITS.titleLength },
  });
  app.setErrorHandler<Error & { statusCode?: number }>((error, request, reply) => {
    const statusCode = error.statusCode ?? 500;
    if (statusCode >= 500) logger.error(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
    reply.code(statusCode).send({ error: statusCode >= 500 ? 'Internal server error' : error.message });
  });
  addScheduleRoute(app, cache);
  addHealthRoute(app, cache);
  addDownloadRoute(app, config);
  app.register(serveWebVersion, { webDirectory: config.webDirectory });
  return app;
}

export async function startServer(config: ServerConfig, logger: Logger): Promise<RunningServer> {
  const cache = new ScheduleCache(config.databaseUrl, logger);
  const app = createApp(config, cache, logger);

  async function stop(): Promise<void> {
    const timer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([app.close(), cache.stop()]);
    clearTimeout(timer);
  }

  await cache.start();
  try {
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await stop();
    throw new UserError(`Cannot serve on HOST=${config.host} and PORT=${config.port}: ${getErrorMessage(error)}`);
  }
  return { port: (app.server.address() as AddressInfo).port, stop };
}

export function stopOnSignal(server: RunningServer): void {
  // Ctrl+C under npm delivers SIGINT twice.
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (shutdown ??= server.stop()));
}
