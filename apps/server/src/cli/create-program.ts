import { HOUR_MS } from '@mikor/schedule';
import { Command, Option } from 'commander';
import { readDatabaseUrl } from '../config';
import { formatDatabaseAddress } from '../database/connection';
import { exportSchedule, type ExportOptions } from '../export/export-schedule';
import { DELIMITERS, getLocaleDelimiterName } from '../export/format-csv';
import { importSchedule } from '../import/import-schedule';
import { DATE_BASES, TITLE_CHANGE_POLICIES, type ImportOptions, type PublishOptions } from '../import/options';
import { readJson, readSource } from '../import/read-source';
import { restoreSchedule } from '../import/restore-schedule';
import type { Terminal } from '../import/terminal';
import { DEFAULT_BACKUP_DIRECTORY } from '../paths';
import { UserError } from '../user-error';
import { parseColumnArgument, parseDayStartArgument, parseEncodingArgument } from './parse-arguments';
import { withDatabase } from './with-database';

interface RestoreOptions extends PublishOptions {
  expectDatabase?: string;
}

function definePublishCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .option('--dry-run', 'print the preview and publish nothing')
    .option('-y, --yes', 'publish without asking')
    .option('--backup-directory <directory>', 'where to save the previous schedule', DEFAULT_BACKUP_DIRECTORY);
}

function defineImportCommand(program: Command): Command {
  return definePublishCommand(program, 'import')
    .description('preview the changes in a file, then publish them')
    .argument('<file>', 'a CSV, TSV, XLSX or JSON file')
    .option('--allow-removals', 'allow removing a whole day or stage')
    .addOption(
      new Option('--title-change <policy>', 'whether a new title in an old slot is the same act').choices(
        TITLE_CHANGE_POLICIES,
      ),
    )
    .addOption(new Option('--date-basis <basis>', 'what the date of a set after midnight means').choices(DATE_BASES))
    .addOption(
      new Option('--day-start <time>', 'a set that starts earlier belongs to the previous festival day')
        .argParser(parseDayStartArgument)
        .default(6 * HOUR_MS, '06:00'),
    )
    .option(
      '--column <field=header>',
      'read a field from the column with this header (repeatable)',
      parseColumnArgument,
    )
    .option('--fill-down', 'take an empty date or stage from the row above, as for merged cells')
    .option('--sheet <name>', 'the sheet of a workbook that has several')
    .option('--encoding <name>', 'the encoding of a text file', parseEncodingArgument, 'utf-8');
}

function defineRestoreCommand(program: Command): Command {
  return definePublishCommand(program, 'restore')
    .description('preview the return to a backup, then publish it')
    .argument('<file>', 'the JSON file that an import saved')
    .option('--expect-database <host/name>', 'stop unless DATABASE_URL is this database');
}

/** DATABASE_URL may have been set for the import alone, and its default is the development database. */
function assertExpectedDatabase(databaseUrl: string, expectedAddress: string | undefined): void {
  const address = formatDatabaseAddress(databaseUrl);
  if (expectedAddress === undefined || address === expectedAddress) return;
  throw new UserError(
    `Nothing was restored. Expected the database ${expectedAddress} but this command would use ${address}.\n` +
      'Set DATABASE_URL as it was for the import, and run the command again.',
  );
}

function defineExportCommand(program: Command): Command {
  return program
    .command('export')
    .description('write the published schedule to a file, with IDs')
    .argument('<file>', 'a CSV or JSON file')
    .addOption(
      new Option('--delimiter <name>', 'the CSV delimiter; the default follows the system locale')
        .choices(Object.keys(DELIMITERS))
        .default(getLocaleDelimiterName()),
    )
    .option('--force', 'overwrite an existing file');
}

export function createProgram(environment: NodeJS.ProcessEnv, terminal: Terminal): Command {
  const program = new Command('npm run schedule --').description('Publishes the schedule to DATABASE_URL.');

  defineImportCommand(program).action(async (filePath: string, options: ImportOptions) => {
    const source = await readSource(filePath, options);
    await withDatabase(readDatabaseUrl(environment), terminal, (database, databaseAddress) =>
      importSchedule({ database, databaseAddress, source, options, terminal }),
    );
  });

  defineRestoreCommand(program).action(async (filePath: string, options: RestoreOptions) => {
    const databaseUrl = readDatabaseUrl(environment);
    assertExpectedDatabase(databaseUrl, options.expectDatabase);
    const document = await readJson(filePath);
    await withDatabase(databaseUrl, terminal, (database, databaseAddress) =>
      restoreSchedule({ database, databaseAddress, options, terminal }, document),
    );
  });

  defineExportCommand(program).action((filePath: string, options: ExportOptions) =>
    withDatabase(readDatabaseUrl(environment), terminal, async (database) => {
      terminal.print(`Wrote ${filePath}. Sets: ${await exportSchedule(database, filePath, options)}.`);
    }),
  );

  program
    .command('migrate')
    .description('create or upgrade the tables')
    .action(() =>
      withDatabase(readDatabaseUrl(environment), terminal, async () => terminal.print('The tables are up to date.')),
    );

  return program;
}
