import { addDays, type IsoDate } from '@mikor/schedule';
import { formatWallClock } from '../wall-clock';
import { formatDate } from './format-set';
import type { IssueList } from './issue-list';
import type { DateBasis, ImportOptions } from './options';
import { listTitles, type ParsedRow } from './parse-row';

/** A row such as "Saturday, 01:00", which can mean either of two nights. */
interface NightRow {
  row: ParsedRow;
  date: IsoDate;
  clock: number;
}

function listNightRows(rows: ParsedRow[], dayStart: number): NightRow[] {
  return rows.flatMap((row) => {
    const { date, start } = row;
    return date && start && !start.date && start.clock < dayStart ? [{ row, date, clock: start.clock }] : [];
  });
}

/** A row settles the basis if its end has a date of its own, or its date differs from its festival day. */
function inferBasis({ row, date, clock }: NightRow): DateBasis | undefined {
  if (row.festivalDay && date === addDays(row.festivalDay, 1)) return 'calendar';
  if (!row.end?.date || row.end.clock <= clock) return undefined;
  return row.end.date === date ? 'calendar' : 'festival-day';
}

function formatQuestion({ row, date, clock }: NightRow, rowCount: number): string {
  const time = formatWallClock(clock).slice(11);
  const formatReading = (startDate: IsoDate) =>
    `${formatDate(startDate)} ${time}, in the night after ${formatDate(addDays(startDate, -1))}`;
  return [
    `The file does not say which night is meant by a start after midnight (rows: ${rowCount}).`,
    `Row ${row.source.rowNumber}, ${JSON.stringify(listTitles(row)[0] ?? row.id)}, starts:`,
    `  with --date-basis calendar:      ${formatReading(date)}`,
    `  with --date-basis festival-day:  ${formatReading(addDays(date, 1))}`,
  ].join('\n  ');
}

/** If neither the option nor the file settles it, records the question and assumes a basis to check the rest. */
export function resolveDateBasis(rows: ParsedRow[], options: ImportOptions, issues: IssueList): DateBasis {
  if (options.dateBasis) return options.dateBasis;
  const nightRows = listNightRows(rows, options.dayStart);
  const [basis, otherBasis] = new Set(nightRows.flatMap((nightRow) => inferBasis(nightRow) ?? []));
  if (basis && !otherBasis) return basis;
  if (nightRows[0]) issues.addFileIssue(formatQuestion(nightRows[0], nightRows.length));
  return 'calendar';
}
