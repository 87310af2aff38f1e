import type { FastifyInstance } from 'fastify';
import type { ScheduleCache } from './schedule-cache';

export function addHealthRoute(app: FastifyInstance, cache: ScheduleCache): void {
  app.get('/health', (_request, reply) => {
    // An instance that has a schedule stays healthy without its database, or a supervisor would restart it empty.
    reply
      .code(cache.schedule ? 200 : 503)
      .header('cache-control', 'no-store')
      .send({ database: cache.databaseState, scheduleVersion: cache.schedule?.version ?? null });
  });
}
