import { compareByStart, MINUTE_MS, type Instant, type ScheduleSet } from '@mikor/schedule';
import { stringify } from 'csv-stringify/sync';
import type { Field } from '../import/columns';
import { formatInstant } from '../programme';
import { cleanText, escapeFormula } from '../spreadsheet-text';
import { formatWallClock, listInstants, toWallClock } from '../wall-clock';

export const DELIMITERS = { comma: ',', semicolon: ';', tab: '\t' };
export type DelimiterName = keyof typeof DELIMITERS;

/** Excel splits a CSV at semicolons where the locale has a decimal comma, as Hungarian does. */
export function getLocaleDelimiterName(): DelimiterName {
  return (0.5).toLocaleString().includes(',') ? 'semicolon' : 'comma';
}

/** A form that spreadsheets edit as a date, unless it would lose seconds or be ambiguous at the clock change. */
function formatTimeCell(instant: Instant): string {
  const wallClock = toWallClock(instant);
  const isExact = instant % MINUTE_MS === 0 && listInstants(wallClock).length === 1;
  return isExact ? formatWallClock(wallClock) : formatInstant(instant);
}

function formatTextCell(text = ''): string {
  return escapeFormula(cleanText(text));
}

const COLUMNS = {
  id: (set) => formatTextCell(set.id),
  stage: (set) => formatTextCell(set.stageId),
  festival_day: (set) => set.festivalDay,
  start: (set) => formatTimeCell(set.startsAt),
  end: (set) => formatTimeCell(set.endsAt),
  kind: (set) => set.kind,
  title_hu: (set) => formatTextCell(set.titleHu),
  title_en: (set) => formatTextCell(set.titleEn),
  genre: (set) => formatTextCell(set.genre),
  description_hu: (set) => formatTextCell(set.descriptionHu),
  description_en: (set) => formatTextCell(set.descriptionEn),
} satisfies Partial<Record<Field, (set: ScheduleSet) => string>>;

export function formatCsv(sets: ScheduleSet[], delimiterName: DelimiterName): string {
  const rows = sets.toSorted(compareByStart).map((set) => Object.values(COLUMNS).map((formatCell) => formatCell(set)));
  return stringify([Object.keys(COLUMNS), ...rows], {
    // Without a BOM, Excel does not read the file as UTF-8.
    bom: true,
    delimiter: DELIMITERS[delimiterName],
    record_delimiter: 'windows',
    // A spreadsheet that splits at another delimiter must not find the start of a formula inside a text.
    quoted_match: /[,;\t\n]/,
  });
}
