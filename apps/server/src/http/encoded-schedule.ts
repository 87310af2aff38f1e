import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { SchedulePayload } from '@mikor/schedule';

/** Quality 11 takes seconds on the largest payload, and an edit must be served within two. */
const BROTLI_QUALITY = 9;

export interface EncodedSchedule {
  version: number;
  bodies: Record<'br' | 'gzip' | 'identity', Buffer>;
}

export async function encodeSchedule(payload: SchedulePayload): Promise<EncodedSchedule> {
  const identity = Buffer.from(JSON.stringify(payload));
  const [brotliBody, gzipBody] = await Promise.all([
    promisify(brotliCompress)(identity, { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
    promisify(gzip)(identity, { level: constants.Z_BEST_COMPRESSION }),
  ]);
  return { version: payload.scheduleVersion, bodies: { br: brotliBody, gzip: gzipBody, identity } };
}
