import { UserError } from '../user-error';
import { formatCell, type Cell } from './cell';
import { foldText } from './match-key';
import type { ColumnOverrides } from './options';

export const HEADER_SEARCH_ROW_COUNT = 50;

/** A row with this many recognised names is the header, even if a later table has more columns. */
const SUFFICIENT_FIELD_COUNT = 4;

const TITLE_NAMES = ['title', 'artist', 'act', 'performer', 'cím', 'előadó', 'fellépő'];
const DESCRIPTION_NAMES = ['description', 'leírás'];

function addLanguage(names: string[], languageNames: string[]): string[] {
  return names.flatMap((name) => languageNames.flatMap((language) => [name + language, language + name]));
}

/** A field's second list applies only if no header is in its first: `Day` is the date unless there is a `Date`. */
const HEADER_NAMES = {
  id: [['id', 'set id', 'azonosító']],
  stage: [
    ['stage', 'stage name', 'színpad'],
    ['stage id', 'venue', 'location', 'helyszín'],
  ],
  date: [
    ['date', 'start date', 'dátum'],
    ['day', 'weekday', 'nap'],
  ],
  start: [
    ['start', 'starts', 'starts at', 'start time', 'timestamp start', 'begin', 'from', 'kezdés', 'kezdet', 'kezdete'],
    ['time', 'idő', 'időpont'],
  ],
  end: [['end', 'ends', 'ends at', 'end time', 'timestamp end', 'finish', 'until', 'to', 'vége', 'befejezés']],
  festival_day: [['festival day', 'fesztiválnap']],
  kind: [['kind', 'fajta']],
  title: [TITLE_NAMES, ['name', 'artist name', 'név', 'program', 'műsor']],
  title_hu: [addLanguage(TITLE_NAMES, ['hu', 'hungarian', 'magyar'])],
  title_en: [addLanguage(TITLE_NAMES, ['en', 'english', 'angol'])],
  description: [DESCRIPTION_NAMES],
  description_hu: [addLanguage(DESCRIPTION_NAMES, ['hu', 'hungarian', 'magyar'])],
  description_en: [addLanguage(DESCRIPTION_NAMES, ['en', 'english', 'angol'])],
  genre: [
    ['genre', 'műfaj'],
    ['style', 'stílus'],
  ],
};

export type Field = keyof typeof HEADER_NAMES;
export const FIELDS = Object.keys(HEADER_NAMES) as Field[];
export const TITLE_FIELDS = ['title', 'title_hu', 'title_en'] as const;

export interface Header {
  rowIndex: number;
  names: string[];
  /** Each recognised field, with every column that could hold it. */
  candidates: Map<Field, number[]>;
}

function toHeaderKey(name: string): string {
  return foldText(name).replace(/[^\p{L}\p{N}]/gu, '') || name;
}

function findCandidates(names: string[], overrides: ColumnOverrides): Map<Field, number[]> {
  const keys = names.map(toHeaderKey);
  const findIndexes = (aliases: string[]) => {
    const aliasKeys = aliases.map(toHeaderKey);
    return keys.flatMap((key, index) => (aliasKeys.includes(key) ? [index] : []));
  };
  const overriddenIndexes = findIndexes(Object.values(overrides));

  const candidates = new Map<Field, number[]>();
  for (const field of FIELDS) {
    const override = overrides[field];
    const tiers = override
      ? [findIndexes([override])]
      : HEADER_NAMES[field].map((aliases) =>
          findIndexes(aliases).filter((index) => !overriddenIndexes.includes(index)),
        );
    const indexes = tiers.find((tier) => tier.length > 0);
    if (indexes) candidates.set(field, indexes);
  }
  return candidates;
}

/** The first row with enough or the most recognised names, or with the most filled cells if none is recognised. */
export function findHeader(rows: Cell[][], overrides: ColumnOverrides = {}): Header | undefined {
  const headers = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, rowIndex) => {
    const names = row.map(formatCell);
    return { rowIndex, names, candidates: findCandidates(names, overrides) };
  });
  return headers.sort(compareHeaders)[0];
}

export function compareHeaders(first: Header, second: Header): number {
  const countNames = (header: Header) => header.names.filter(Boolean).length;
  const countFields = (header: Header) => Math.min(header.candidates.size, SUFFICIENT_FIELD_COUNT);
  const isUnrecognised = first.candidates.size === 0 && second.candidates.size === 0;
  return isUnrecognised ? countNames(second) - countNames(first) : countFields(second) - countFields(first);
}

function findHeaderProblems({ names, candidates }: Header, overrides: ColumnOverrides): string[] {
  const problems: string[] = [];
  for (const field of FIELDS) {
    const indexes = candidates.get(field) ?? [];
    if (overrides[field] && indexes.length === 0) problems.push(`No column is named "${overrides[field]}".`);
    if (indexes.length > 1) {
      problems.push(`Several columns could be the ${field}: ${indexes.map((index) => names[index]).join(', ')}.`);
    }
  }
  if (![...TITLE_FIELDS, 'id' as const].some((field) => candidates.has(field))) {
    problems.push('Expected a title or id column.');
  }
  if (!candidates.has('start') && (candidates.has('date') || candidates.has('end'))) {
    problems.push('Expected a start column.');
  }
  return problems;
}

/** The column index of each field that the file has. */
export function resolveColumns(header: Header, overrides: ColumnOverrides = {}): Map<Field, number> {
  const problems = findHeaderProblems(header, overrides);
  if (problems.length > 0) {
    throw new UserError(
      [
        `Cannot use row ${header.rowIndex + 1} as the header: ${JSON.stringify(header.names.filter(Boolean))}`,
        ...problems.map((problem) => `  ${problem}`),
        `Name a column with --column FIELD=HEADER. The fields are ${FIELDS.join(', ')}.`,
      ].join('\n'),
    );
  }
  return new Map(Array.from(header.candidates, ([field, indexes]) => [field, Math.min(...indexes)]));
}
