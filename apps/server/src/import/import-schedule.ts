import type { Database } from '../database/connection';
import { hasStages, readProgramme, readRemovedSets, readScheduleVersion } from '../database/read-programme';
import type { Programme, StoredProgramme } from '../programme';
import { UserError } from '../user-error';
import { diffProgrammes, hasChanges, listWholeRemovals, type ProgrammeDiff } from './diff-programmes';
import type { ImportOptions } from './options';
import { planJsonImport } from './plan-json';
import { planTableImport } from './plan-table';
import { formatPreview } from './preview';
import { publishProgramme, type Publication } from './publish';
import type { Source } from './read-source';
import type { Terminal } from './terminal';
import { resolveTitleChanges } from './title-changes';

export interface ImportJob {
  database: Database;
  source: Source;
  options: ImportOptions;
  terminal: Terminal;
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

function assertRemovalsAllowed(diff: ProgrammeDiff, next: Programme, options: ImportOptions): void {
  const removals = listWholeRemovals(diff, next);
  if (removals.length === 0 || options.allowRemovals) return;
  throw new UserError(
    `Nothing was published. The file would remove ${removals.join(', ')}.\n` +
      'An import replaces the whole programme. If this is intended, pass --allow-removals.',
  );
}

/** Without a festival row there is no preview or backup of the other tables, and an import would empty them. */
async function assertNoOrphanedStages({ database, options }: ImportJob): Promise<void> {
  // The second read covers a first import that has committed in the meantime.
  if (options.allowRemovals || !(await hasStages(database)) || (await readScheduleVersion(database))) return;
  throw new UserError(
    'Nothing was published. The database has stages but no festival. ' +
      'Insert the festival with SQL, or pass --allow-removals to replace the stages and their sets.',
  );
}

async function confirmPublication({ options, terminal }: ImportJob): Promise<boolean> {
  if (options.dryRun) return false;
  return options.yes || (await terminal.choose('Publish these changes?', ['yes', 'no'])) === 'yes';
}

function quoteShellArgument(text: string): string {
  if (/^[\w./:-]+$/.test(text)) return text;
  return process.platform === 'win32' ? `"${text}"` : `'${text.replaceAll("'", String.raw`'\''`)}'`;
}

function printPublication({ scheduleVersion, backupPath }: Publication, terminal: Terminal): void {
  terminal.print(`Published version ${scheduleVersion}.`);
  if (!backupPath) return;
  terminal.print('To restore the previous schedule:');
  terminal.print(`  npm run schedule -- import ${quoteShellArgument(backupPath)} --allow-removals`);
}

/** Previews, asks and publishes. No lock is held during a question, so an edit in between starts the import again. */
export async function importSchedule(job: ImportJob): Promise<void> {
  const { database, options, terminal } = job;
  const stored = await readProgramme(database);
  if (!stored) await assertNoOrphanedStages(job);
  const next = await planImport(job, stored);
  const diff = diffProgrammes(stored, next);
  if (!hasChanges(diff)) return terminal.print(`No changes. The version stays ${stored?.revision.scheduleVersion}.`);

  terminal.print(formatPreview(diff, next).join('\n'));
  assertRemovalsAllowed(diff, next, options);
  if (!(await confirmPublication(job))) return terminal.print('Nothing was published.');

  const publication = await publishProgramme(database, stored, next, options.backupDirectory);
  if (publication) return printPublication(publication, terminal);
  terminal.print('The schedule was edited after this preview. Comparing the file with it again.');
  return importSchedule(job);
}
