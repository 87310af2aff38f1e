import { HOUR_MS } from '@mikor/schedule';
import { Command, Option } from 'commander';
import { readDatabaseUrl } from '../config';
import { exportSchedule, type ExportOptions } from '../export/export-schedule';
import { DELIMITERS, getLocaleDelimiterName } from '../export/format-csv';
import { importSchedule } from '../import/import-schedule';
import { DATE_BASES, TITLE_CHANGE_POLICIES, type ImportOptions } from '../import/options';
import { readSource } from '../import/read-source';
import type { Terminal } from '../import/terminal';
import { DEFAULT_BACKUP_DIRECTORY } from '../paths';
import { parseColumnArgument, parseDayStartArgument, parseEncodingArgument } from './parse-arguments';
import { withDatabase } from './with-database';

function defineImportCommand(program: Command): Command {
  return program
    .command('import')
    .description('preview the changes in a file, then publish them')
    .argument('<file>', 'a CSV, TSV, XLSX or JSON file')
    .option('--dry-run', 'print the preview and publish nothing')
    .option('-y, --yes', 'publish without asking')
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
    .option('--encoding <name>', 'the encoding of a text file', parseEncodingArgument, 'utf-8')
    .option('--backup-directory <directory>', 'where to save the previous schedule', DEFAULT_BACKUP_DIRECTORY);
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
    await withDatabase(readDatabaseUrl(environment), terminal, (database) =>
      importSchedule({ database, source, options, terminal }),
    );
  });

  defineExportCommand(program).action((filePath: string, options: ExportOptions) =>
    withDatabase(readDatabaseUrl(environment), terminal, async (database) => {
      terminal.print(`Wrote ${await exportSchedule(database, filePath, options)} sets to ${filePath}.`);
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
