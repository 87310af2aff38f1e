import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import type { Database } from '../database/connection';
import { readProgramme } from '../database/read-programme';
import type { StoredProgramme } from '../programme';
import { getErrorMessage, UserError } from '../user-error';
import { formatCsv, type DelimiterName } from './format-csv';
import { formatJson } from './format-json';

export interface ExportOptions {
  delimiter: DelimiterName;
  force?: boolean;
}

function formatFile(programme: StoredProgramme, filePath: string, options: ExportOptions): string {
  const extension = extname(filePath).toLowerCase();
  if (extension === '.json') return formatJson(programme);
  if (extension === '.csv') return formatCsv(programme.sets, options.delimiter);
  throw new UserError(`Expected a .csv or .json file but received ${filePath}`);
}

/** Returns the number of sets written. */
export async function exportSchedule(database: Database, filePath: string, options: ExportOptions): Promise<number> {
  const programme = await readProgramme(database);
  if (!programme) throw new UserError('The database has no festival to export.');
  const content = formatFile(programme, filePath, options);
  // The file may be the maintainer's own spreadsheet, with edits that are not published yet.
  await writeFile(filePath, content, { flag: options.force ? 'w' : 'wx' }).catch((error: NodeJS.ErrnoException) => {
    const reason = error.code === 'EEXIST' ? 'It exists. Pass --force to overwrite it.' : getErrorMessage(error);
    throw new UserError(`Cannot write ${filePath}: ${reason}`);
  });
  return programme.sets.length;
}
