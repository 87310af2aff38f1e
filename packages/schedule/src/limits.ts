import { HOUR_MS } from './duration';

/** The database constraints repeat the per-row limits. */
export const LIMITS = {
  titleLength: 300,
  descriptionLength: 4000,
  setDurationMs: 24 * HOUR_MS,
  setCount: 5000,
  stageCount: 200,
  payloadBytes: 2_000_000,
} as const;
