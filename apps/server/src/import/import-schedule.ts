import { readRemovedSets } from '../database/read-programme';
import type { Programme, StoredProgramme } from '../programme';
import { UserError } from '../user-error';
import type { ImportOptions } from './options';
import { planJsonImport } from './plan-json';
import { planTableImport } from './plan-table';
import type { Source } from './read-source';
import { reviewAndPublish, type PublishJob } from './review-and-publish';
import { resolveTitleChanges } from './title-changes';

interface ImportJob extends PublishJob {
  source: Source;
  options: ImportOptions;
}

async function planImport(job: ImportJob, stored: StoredProgramme | undefined): Promise<Programme> {
  const { database, source, options, terminal } = job;
  if (source.format === 'json') return planJsonImport(source.document, stored);
  if (!stored?.stages.length) {
    throw new UserError('A spreadsheet holds only sets. Import the festival and its stages from a JSON file first.');
  }
  for (const note of source.table.notes) terminal.print(note);
  const input = { table: source.table, stored, removedSets: await readRemovedSets(database), options };
  return planTableImport(input, (changes) => resolveTitleChanges(changes, options, terminal));
}

export function importSchedule(job: ImportJob): Promise<void> {
  return reviewAndPublish(job, async (stored) => ({ programme: await planImport(job, stored) }));
}
