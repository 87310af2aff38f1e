import { CsvError, parse, type Options } from 'csv-parse/sync';
import { UserError } from '../user-error';
import { compareHeaders, findHeader, HEADER_SEARCH_ROW_COUNT } from './columns';
import type { ColumnOverrides } from './options';

const DELIMITERS = [',', ';', '\t'];

function parseRows(text: string, delimiter: string, options?: Options): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    ...options,
  });
}

/** The delimiter that yields the best header. Counting characters would be misled by title rows and descriptions. */
function detectDelimiter(text: string, overrides?: ColumnOverrides): string {
  const attempts = DELIMITERS.flatMap((delimiter) => {
    const rows = parseRows(text, delimiter, { to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true });
    const header = findHeader(rows, overrides);
    return header ? [{ delimiter, header }] : [];
  });
  return attempts.sort((first, second) => compareHeaders(first.header, second.header))[0]?.delimiter ?? ',';
}

/** Empty rows are kept, so that an index gives the row number that a spreadsheet shows. */
export function readDelimited(text: string, overrides?: ColumnOverrides): string[][] {
  try {
    return parseRows(text, detectDelimiter(text, overrides));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UserError(`Row ${Number(error.records) + 1} is not valid CSV: ${error.message}`);
  }
}
