import type { ScheduleSet, ValidationIssue } from '@mikor/schedule';
import { buildPayload, type Programme, type StoredProgramme } from '../programme';
import type { Field } from './columns';
import { findPayloadIssues } from './find-payload-issues';
import { IssueList } from './issue-list';
import { findTitleChanges, matchSets, type SetMatches } from './match-sets';
import { mergeSet } from './merge-set';
import type { ImportOptions } from './options';
import { readRows } from './read-rows';
import type { TimedRow } from './resolve-times';
import { createIdGenerator } from './set-id';
import type { Table } from './table';

/** The column of a payload field. IssueList falls back to a related column if the file lacks it. */
const FIELDS_BY_PAYLOAD_KEY: Record<string, Field> = {
  id: 'id',
  titleHu: 'title_hu',
  titleEn: 'title_en',
  descriptionHu: 'description_hu',
  descriptionEn: 'description_en',
  genre: 'genre',
  endsAt: 'end',
  festivalDay: 'festival_day',
};

export interface TitleChange {
  rowNumber: number;
  before: ScheduleSet;
  after: ScheduleSet;
}

/** Resolves to the changes that keep the ID of the old set. */
export type TitleChangeResolver = (changes: TitleChange[]) => Promise<TitleChange[]>;

export interface TableImport {
  table: Table;
  stored: StoredProgramme;
  removedSets: ScheduleSet[];
  options: ImportOptions;
}

function reportPayloadIssues(payloadIssues: ValidationIssue[], rows: TimedRow[], issues: IssueList): void {
  for (const { record, field, message } of payloadIssues) {
    const row = record?.type === 'set' ? rows[record.index] : undefined;
    if (row) issues.addCellIssue(row.source, FIELDS_BY_PAYLOAD_KEY[field] ?? 'start', message);
    // "No act" may only be the result of leaving out the rows with errors.
    else if (field !== 'sets' || issues.isEmpty()) issues.addFileIssue(`${field}: ${message}`);
  }
}

/** Throws if any row has an error. */
function buildSets(
  { stored, removedSets, options }: TableImport,
  rows: TimedRow[],
  matches: SetMatches,
  issues: IssueList,
): Map<TimedRow, ScheduleSet> {
  const generateId = createIdGenerator([...stored.sets, ...removedSets, ...rows].flatMap(({ id }) => id ?? []));
  const setsByRow = new Map<TimedRow, ScheduleSet>();
  // In order of start, so that a new set's ID does not depend on the order of the rows.
  for (const row of rows.toSorted((first, second) => (first.startsAt ?? 0) - (second.startsAt ?? 0))) {
    const match = matches.get(row);
    const content = mergeSet(row, match, options.dayStart, issues);
    if (content) setsByRow.set(row, { id: match?.id ?? row.id ?? generateId(content), ...content });
  }
  const payload = buildPayload({ ...stored, sets: Array.from(setsByRow.values()) });
  reportPayloadIssues(findPayloadIssues(payload), Array.from(setsByRow.keys()), issues);
  issues.throwIfAny();
  return setsByRow;
}

/** The stored festival and stages with the table's sets. */
export async function planTableImport(
  input: TableImport,
  resolveTitleChanges: TitleChangeResolver,
): Promise<Programme> {
  const { table, stored, removedSets, options } = input;
  const issues = new IssueList(table.columnNames);
  const rows = readRows(table, stored, options, issues);
  const matches = matchSets(rows, stored.sets, removedSets, options.dayStart);
  // Errors come before questions.
  let setsByRow = buildSets(input, rows, matches, issues);

  const changes = findTitleChanges(rows, stored.sets, matches).flatMap(({ row, set }) => {
    const after = setsByRow.get(row);
    return after ? [{ row, rowNumber: row.source.rowNumber, before: set, after }] : [];
  });
  changes.sort((first, second) => first.rowNumber - second.rowNumber);
  const keptChanges = new Set(changes.length > 0 ? await resolveTitleChanges(changes) : []);
  if (keptChanges.size > 0) {
    for (const change of changes) if (keptChanges.has(change)) matches.set(change.row, change.before);
    setsByRow = buildSets(input, rows, matches, issues);
  }
  return { festival: stored.festival, stages: stored.stages, sets: Array.from(setsByRow.values()) };
}
