import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import type { ScheduleCache } from './schedule-cache';

const VERSION_PATTERN = /^\d{1,16}$/;
const COMPRESSED_ENCODINGS: ('br' | 'gzip')[] = ['br', 'gzip'];

// The schedule is public and takes no credentials, so any origin may read it.
const COMMON_HEADERS = { 'cache-control': 'no-store', 'access-control-allow-origin': '*' };
const BODY_HEADERS = {
  'content-type': 'application/json; charset=utf-8',
  'x-content-type-options': 'nosniff',
  vary: 'accept-encoding',
};

export function addScheduleRoute(app: FastifyInstance, cache: ScheduleCache): void {
  app.get<{ Querystring: { since?: string | string[] } }>('/schedule', (request, reply) => {
    const { since = '0' } = request.query;
    const { schedule } = cache;
    reply.headers(COMMON_HEADERS);

    if (typeof since !== 'string' || !VERSION_PATTERN.test(since)) {
      reply.code(400).send({ error: 'Expected the query parameter "since" to be a non-negative integer' });
    } else if (!schedule) {
      reply.code(503).send({ error: 'No valid schedule is available' });
    } else if (Number(since) >= schedule.version) {
      reply.code(304).send();
    } else {
      const encoding = negotiate(request.headers['accept-encoding'] ?? '', COMPRESSED_ENCODINGS);
      if (encoding) reply.header('content-encoding', encoding);
      reply.headers(BODY_HEADERS).send(schedule.bodies[encoding ?? 'identity']);
    }
  });
}
