import { groupBy } from '@mikor/schedule';
import type { Programme } from '../programme';
import { resolveDateBasis } from './date-basis';
import { FestivalCalendar } from './festival-calendar';
import type { IssueList } from './issue-list';
import { createTitleIndex } from './match-sets';
import type { ImportOptions } from './options';
import { parseRow } from './parse-row';
import { resolveTimes, type TimedRow } from './resolve-times';
import { createStageResolver } from './stage-resolver';
import type { Table } from './table';

function reportDuplicateIds(rows: TimedRow[], issues: IssueList): void {
  for (const [id, [firstRow, ...duplicates]] of groupBy(rows, (row) => row.id)) {
    if (id === undefined) continue;
    const message = `Expected a unique ID, but row ${firstRow?.source.rowNumber} has it too`;
    for (const { source } of duplicates) issues.addCellIssue(source, 'id', message);
  }
}

/** Without an ID or a start, nothing tells the sets of a repeated title apart. */
function reportAmbiguousRows(rows: TimedRow[], stored: Programme, issues: IssueList): void {
  const untimedRows = rows.filter((row) => row.id === undefined && row.startsAt === undefined && !row.festivalDay);
  if (untimedRows.length === 0) return;
  const findSetsByTitle = createTitleIndex(stored.sets);
  for (const row of untimedRows) {
    const setCount = findSetsByTitle(row).length;
    if (setCount > 1) {
      issues.addCellIssue(
        row.source,
        'title',
        `Expected an id or start column, because ${setCount} sets have this title`,
      );
    }
  }
}

/** The rows that have no error. The errors of the others are added to `issues`. */
export function readRows(table: Table, stored: Programme, options: ImportOptions, issues: IssueList): TimedRow[] {
  const calendar = new FestivalCalendar(stored.festival.openingDay, stored.sets);
  const context = { calendar, resolveStageId: createStageResolver(stored.stages), issues };
  const parsedRows = table.rows.map((row) => parseRow(row, context));
  const dateBasis = resolveDateBasis(parsedRows, options, issues);
  const isValid = (row: TimedRow) => !issues.hasIssue(row.source);

  const rows = parsedRows.map((row) => resolveTimes(row, dateBasis, options.dayStart, issues)).filter(isValid);
  reportDuplicateIds(rows, issues);
  reportAmbiguousRows(rows, stored, issues);
  return rows.filter(isValid);
}
