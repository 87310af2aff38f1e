import type { OutgoingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { SchedulePayload } from '@mikor/schedule';

/** Quality 11 takes seconds on the largest payload, and an edit must be served within two. */
const BROTLI_QUALITY = 9;

/** The schedule is public and takes no credentials, so any origin may read it. */
export const COMMON_HEADERS = { 'cache-control': 'no-store', 'access-control-allow-origin': '*' };

interface EncodedResponse {
  headers: OutgoingHttpHeaders;
  body: Buffer;
}

export interface EncodedSchedule {
  version: number;
  responses: Record<'br' | 'gzip' | 'identity', EncodedResponse>;
}

function createResponse(body: Buffer, encoding?: string): EncodedResponse {
  const headers = {
    ...COMMON_HEADERS,
    ...(encoding && { 'content-encoding': encoding }),
    'content-type': 'application/json; charset=utf-8',
    'content-length': String(body.length),
    'x-content-type-options': 'nosniff',
    vary: 'accept-encoding',
  };
  return { headers, body };
}

export async function encodeSchedule(payload: SchedulePayload): Promise<EncodedSchedule> {
  const json = Buffer.from(JSON.stringify(payload));
  const [brotliBody, gzipBody] = await Promise.all([
    promisify(brotliCompress)(json, { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
    promisify(gzip)(json, { level: constants.Z_BEST_COMPRESSION }),
  ]);
  return {
    version: payload.scheduleVersion,
    responses: {
      br: createResponse(brotliBody, 'br'),
      gzip: createResponse(gzipBody, 'gzip'),
      identity: createResponse(json),
    },
  };
}
