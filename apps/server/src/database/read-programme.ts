import type { ScheduleSet } from '@mikor/schedule';
import type { Selectable } from 'kysely';
import type { StoredProgramme } from '../programme';
import type { Database } from './connection';
import type { SetsTable } from './tables';

function toOptionalText(text: string | null): string | undefined {
  return text?.trim() ? text : undefined;
}

function toScheduleSet(row: Selectable<SetsTable>): ScheduleSet {
  return {
    ...row,
    descriptionHu: toOptionalText(row.descriptionHu),
    descriptionEn: toOptionalText(row.descriptionEn),
    genre: toOptionalText(row.genre),
  };
}

/** The caller's transaction must keep the three queries consistent. Undefined if there is no festival. */
export async function selectProgramme(transaction: Database): Promise<StoredProgramme | undefined> {
  const festivalRow = await transaction.selectFrom('festivals').selectAll().executeTakeFirst();
  if (!festivalRow) return undefined;
  const { scheduleVersion, updatedAt, ...festival } = festivalRow;
  const stages = await transaction.selectFrom('stages').selectAll().orderBy('sortOrder').orderBy('id').execute();
  const setRows = await transaction.selectFrom('sets').selectAll().orderBy('startsAt').orderBy('id').execute();
  return { festival, stages, sets: setRows.map(toScheduleSet), revision: { scheduleVersion, updatedAt } };
}

export function readProgramme(database: Database): Promise<StoredProgramme | undefined> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(selectProgramme);
}

export async function readScheduleVersion(database: Database): Promise<number | undefined> {
  const row = await database.selectFrom('festivals').select('scheduleVersion').executeTakeFirst();
  return row?.scheduleVersion;
}

export async function hasStages(database: Database): Promise<boolean> {
  return (await database.selectFrom('stages').select('id').executeTakeFirst()) !== undefined;
}

/** The sets that were deleted and have not returned. */
export async function readRemovedSets(database: Database): Promise<ScheduleSet[]> {
  const rows = await database
    .selectFrom('removedSets')
    .selectAll()
    .where('id', 'not in', database.selectFrom('sets').select('id'))
    .orderBy('id')
    .execute();
  return rows.map(toScheduleSet);
}
