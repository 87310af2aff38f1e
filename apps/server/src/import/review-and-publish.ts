import type { Database } from '../database/connection';
import { hasStages, readProgramme, readScheduleVersion } from '../database/read-programme';
import type { Programme, StoredProgramme } from '../programme';
import { UserError } from '../user-error';
import { diffProgrammes, hasChanges, listWholeRemovals, type ProgrammeDiff } from './diff-programmes';
import type { PublishOptions } from './options';
import { formatPreview } from './preview';
import { publishPlan, type Plan, type Publication } from './publish';
import type { Terminal } from './terminal';

export interface PublishJob {
  database: Database;
  /** The host and database name, without credentials. */
  databaseAddress: string;
  options: PublishOptions;
  terminal: Terminal;
}

type Planner = (stored: StoredProgramme | undefined) => Plan | Promise<Plan>;

function assertRemovalsAllowed(diff: ProgrammeDiff, next: Programme, options: PublishOptions): void {
  const removals = listWholeRemovals(diff, next);
  if (removals.length === 0 || options.allowRemovals) return;
  throw new UserError(
    `Nothing was published. The file would remove ${removals.join(', ')}.\n` +
      'An import replaces the whole programme, so the file must list every set. ' +
      'If the removal is intended, pass --allow-removals.',
  );
}

/** Without a festival row there is no preview or backup of the other tables, and an import would empty them. */
async function assertNoOrphanedStages({ database, options }: PublishJob): Promise<void> {
  // The second read covers a first import that has committed in the meantime.
  if (options.allowRemovals || !(await hasStages(database)) || (await readScheduleVersion(database))) return;
  throw new UserError(
    'Nothing was published. The database has stages but no festival. ' +
      'Insert the festival with SQL, or pass --allow-removals to replace the stages and their sets.',
  );
}

async function confirmPublication({ options, terminal }: PublishJob): Promise<boolean> {
  if (options.dryRun) return false;
  return options.yes || (await terminal.choose('Publish these changes?', ['yes', 'no'])) === 'yes';
}

function quoteShellArgument(text: string): string {
  if (/^[\w./:-]+$/.test(text)) return text;
  return process.platform === 'win32' ? `"${text}"` : `'${text.replaceAll("'", String.raw`'\''`)}'`;
}

function printPublication({ scheduleVersion, backupPath }: Publication, job: PublishJob): void {
  const { terminal, databaseAddress } = job;
  terminal.print(`Published version ${scheduleVersion}.`);
  if (!backupPath) return;
  const restoreArguments = [backupPath, '--expect-database', databaseAddress].map(quoteShellArgument);
  terminal.print('To restore the previous schedule, run this with the same DATABASE_URL:');
  terminal.print(`  npm run schedule -- restore ${restoreArguments.join(' ')}`);
}

/** Previews, asks and publishes. No lock is held during a question, so an edit in between leads to a new plan. */
export async function reviewAndPublish(job: PublishJob, createPlan: Planner): Promise<void> {
  const { database, options, terminal } = job;
  const stored = await readProgramme(database);
  if (!stored) await assertNoOrphanedStages(job);
  const plan = await createPlan(stored);
  const diff = diffProgrammes(stored, plan.programme);
  if (!hasChanges(diff)) return terminal.print(`No changes. The version stays ${stored?.revision.scheduleVersion}.`);

  terminal.print(formatPreview(diff, plan.programme).join('\n'));
  assertRemovalsAllowed(diff, plan.programme, options);
  if (!(await confirmPublication(job))) return terminal.print('Nothing was published.');

  const publication = await publishPlan(database, stored, plan, options.backupDirectory);
  if (publication) return printPublication(publication, job);
  terminal.print('The schedule was edited after this preview. Comparing the file with it again.');
  return reviewAndPublish(job, createPlan);
}
