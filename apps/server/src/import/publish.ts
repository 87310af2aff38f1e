import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../database/connection';
import { readScheduleVersion, selectProgramme } from '../database/read-programme';
import { replaceProgramme, withScheduleLock } from '../database/write-programme';
import { formatJson } from '../export/format-json';
import type { Programme, StoredProgramme } from '../programme';
import { getErrorMessage, UserError } from '../user-error';

export interface Publication {
  scheduleVersion?: number;
  backupPath?: string;
}

async function saveBackup(programme: StoredProgramme, backupDirectory: string): Promise<string> {
  const backupPath = resolve(backupDirectory, `schedule-${programme.revision.scheduleVersion}.json`);
  try {
    await mkdir(backupDirectory, { recursive: true });
    await writeFile(backupPath, formatJson(programme), { flush: true });
  } catch (error) {
    throw new UserError(
      `Nothing was published. Cannot save the previous schedule: ${getErrorMessage(error)}\n` +
        'Name a writable directory with --backup-directory.',
    );
  }
  return backupPath;
}

/** Replaces `previous` with `next`. Undefined, with nothing written, if the database no longer holds `previous`. */
export function publishProgramme(
  database: Database,
  previous: StoredProgramme | undefined,
  next: Programme,
  backupDirectory: string,
): Promise<Publication | undefined> {
  return withScheduleLock(database, async (transaction) => {
    if (!isDeepStrictEqual(await selectProgramme(transaction), previous)) return undefined;
    const backupPath = previous && (await saveBackup(previous, backupDirectory));
    await replaceProgramme(transaction, next);
    return { scheduleVersion: await readScheduleVersion(transaction), backupPath };
  });
}
