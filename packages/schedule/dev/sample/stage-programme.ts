import type { IsoDate } from '../../src';

/** Times are `HH:mm` in Budapest. `titleHu` defaults to `titleEn`. */
type ActRow = [start: string, end: string, id: string, titleEn: string, genre?: string, titleHu?: string];
type BreakRow = [start: string, end: string];

export type SetRow = ActRow | BreakRow;

/** The sets of one stage by festival day. */
export type StageProgramme = Record<IsoDate, SetRow[]>;
