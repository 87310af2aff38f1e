import type { ScheduleSet, Stage } from '@mikor/schedule';
import { sql } from 'kysely';
import type { FestivalDetails, Programme } from '../programme';
import type { Database } from './connection';

/** A statement takes at most 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

/** Runs `edit` in one transaction, during which every other writer waits. */
export function withScheduleLock<Result>(
  database: Database,
  edit: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel('read committed')
    .execute(async (transaction) => {
      await sql`SET LOCAL lock_timeout = '20s'`.execute(transaction);
      await sql`SELECT lock_schedule()`.execute(transaction);
      return edit(transaction);
    });
}

async function insertFestival(transaction: Database, festival: FestivalDetails): Promise<void> {
  const row = { ...festival, gatesOpenAt: new Date(festival.gatesOpenAt) };
  await transaction.insertInto('festivals').values(row).execute();
}

async function insertStages(transaction: Database, stages: Stage[]): Promise<void> {
  if (stages.length > 0) await transaction.insertInto('stages').values(stages).execute();
}

async function insertSets(transaction: Database, sets: ScheduleSet[]): Promise<void> {
  const rows = sets.map((set) => ({ ...set, startsAt: new Date(set.startsAt), endsAt: new Date(set.endsAt) }));
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch = rows.slice(offset, offset + INSERT_BATCH_SIZE);
    await transaction.insertInto('sets').values(batch).execute();
  }
}

/** Replaces the content of the tables. Call it inside withScheduleLock. */
export async function replaceProgramme(transaction: Database, programme: Programme): Promise<void> {
  // Unlike TRUNCATE, DELETE leaves the old rows visible to concurrent readers.
  await transaction.deleteFrom('sets').execute();
  await transaction.deleteFrom('stages').execute();
  await transaction.deleteFrom('festivals').execute();
  await insertFestival(transaction, programme.festival);
  await insertStages(transaction, programme.stages);
  await insertSets(transaction, programme.sets);
}

export async function discardRemovedSets(transaction: Database, setIds: string[]): Promise<void> {
  if (setIds.length > 0) await transaction.deleteFrom('removedSets').where('id', 'in', setIds).execute();
}
