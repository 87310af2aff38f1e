import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import { COMMON_HEADERS } from './encoded-schedule';
import type { ScheduleCache } from './schedule-cache';

const VERSION_PATTERN = /^\d{1,16}$/;
const COMPRESSED_ENCODINGS: ('br' | 'gzip')[] = ['br', 'gzip'];

export function addScheduleRoute(app: FastifyInstance, cache: ScheduleCache): void {
  app.get<{ Querystring: { since?: string | string[] } }>('/schedule', (request, reply) => {
    const { since = '0' } = request.query;
    const { schedule } = cache;

    if (typeof since !== 'string' || !VERSION_PATTERN.test(since)) {
      const error = 'Expected the query parameter "since" to be a non-negative integer';
      reply.code(400).headers(COMMON_HEADERS).send({ error });
    } else if (!schedule) {
      reply.code(503).headers(COMMON_HEADERS).send({ error: 'No valid schedule is available' });
    } else if (Number(since) >= schedule.version) {
      // These two responses are complete in advance, so they skip Fastify's reply pipeline.
      reply.hijack().raw.writeHead(304, COMMON_HEADERS).end();
    } else {
      const encoding = negotiate(request.headers['accept-encoding'] ?? '', COMPRESSED_ENCODINGS);
      const { headers, body } = schedule.responses[encoding ?? 'identity'];
      reply.hijack().raw.writeHead(200, headers).end(body);
    }
  });
}
