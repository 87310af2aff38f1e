import type { Field } from './columns';

export const DATE_BASES = ['calendar', 'festival-day'] as const;
export type DateBasis = (typeof DATE_BASES)[number];

export const TITLE_CHANGE_POLICIES = ['keep-id', 'new-id'] as const;
type TitleChangePolicy = (typeof TITLE_CHANGE_POLICIES)[number];

export type ColumnOverrides = Partial<Record<Field, string>>;

export interface PublishOptions {
  allowRemovals?: boolean;
  dryRun?: boolean;
  yes?: boolean;
  backupDirectory: string;
}

export interface ImportOptions extends PublishOptions {
  encoding: string;
  sheet?: string;
  column?: ColumnOverrides;
  fillDown?: boolean;
  dateBasis?: DateBasis;
  /** Milliseconds after midnight. */
  dayStart: number;
  titleChange?: TitleChangePolicy;
}
