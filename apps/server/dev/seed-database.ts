import { parseSchedule, type SchedulePayload } from '@mikor/schedule';
import { openDatabase } from '../src/database/connection';
import { hasStages, readScheduleVersion } from '../src/database/read-programme';
import { replaceProgramme, withScheduleLock } from '../src/database/write-programme';
import { toProgramme } from '../src/programme';

/** Loads `payload` only if the tables are empty, and returns whether it did. */
export async function seedDatabase(databaseUrl: string, payload: SchedulePayload): Promise<boolean> {
  const programme = toProgramme(parseSchedule(payload));
  const database = openDatabase(databaseUrl);
  try {
    return await withScheduleLock(database, async (transaction) => {
      // Sets cannot exist without a stage.
      if ((await hasStages(transaction)) || (await readScheduleVersion(transaction))) return false;
      await replaceProgramme(transaction, programme);
      return true;
    });
  } finally {
    await database.destroy();
  }
}
