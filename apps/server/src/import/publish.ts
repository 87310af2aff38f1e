import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../database/connection';
import { readScheduleVersion, selectProgramme } from '../database/read-programme';
import { discardRemovedSets, replaceProgramme, withScheduleLock } from '../database/write-programme';
import { buildPayload, type Programme, type StoredProgramme } from '../programme';
import { getErrorMessage, UserError } from '../user-error';

export interface Plan {
  programme: Programme;
  /** Removed sets that must not get their IDs back. */
  discardedSetIds?: string[];
}

export interface Publication {
  scheduleVersion?: number;
  backupPath?: string;
}

async function saveBackup(programme: StoredProgramme, backupDirectory: string): Promise<string> {
  const backupPath = resolve(backupDirectory, `schedule-${programme.revision.scheduleVersion}.json`);
  try {
    await mkdir(backupDirectory, { recursive: true });
    await writeFile(backupPath, JSON.stringify(buildPayload(programme), null, 2), { flush: true });
  } catch (error) {
    throw new UserError(
      `Nothing was published. Cannot save the previous schedule: ${getErrorMessage(error)}\n` +
        'Name a writable directory with --backup-directory.',
    );
  }
  return backupPath;
}

/** Replaces `previous` with the plan. Undefined, with nothing written, if the database no longer holds `previous`. */
export function publishPlan(
  database: Database,
  previous: StoredProgramme | undefined,
  { programme, discardedSetIds = [] }: Plan,
  backupDirectory: string,
): Promise<Publication | undefined> {
  return withScheduleLock(database, async (transaction) => {
    if (!isDeepStrictEqual(await selectProgramme(transaction), previous)) return undefined;
    const backupPath = previous && (await saveBackup(previous, backupDirectory));
    await replaceProgramme(transaction, programme);
    await discardRemovedSets(transaction, discardedSetIds);
    return { scheduleVersion: await readScheduleVersion(transaction), backupPath };
  });
}
