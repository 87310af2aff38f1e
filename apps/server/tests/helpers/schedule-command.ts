import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createProgram } from '../../src/cli/create-program';
import { setUpDatabase, setUpDirectory } from './fixtures';

/** Runs the `schedule` command in this process. `answer` receives each question. */
export async function setUpCommand(payload?, answer?) {
  const database = await setUpDatabase(payload);
  const directory = await setUpDirectory();

  async function runCommand(...commandArguments) {
    const lines = [];
    const terminal = { print: (text) => lines.push(text), choose: async (question) => answer(question) };
    await createProgram({ DATABASE_URL: database.url }, terminal).parseAsync(commandArguments, { from: 'user' });
    return lines.join('\n');
  }

  function importPath(filePath, ...options) {
    return runCommand('import', filePath, '--backup-directory', join(directory, 'backups'), ...options);
  }

  async function importFile(name, content, ...options) {
    await writeFile(join(directory, name), name.endsWith('.json') ? JSON.stringify(content) : content);
    return importPath(join(directory, name), ...options);
  }

  /** Runs the restore command that `importOutput` ends with. */
  function runPrintedCommand(importOutput) {
    const commandArguments = /npm run schedule -- (.*)/.exec(importOutput)[1].split(' ');
    return runCommand(...commandArguments, '--yes', '--backup-directory', join(directory, 'backups'));
  }

  return { database, directory, runPrintedCommand, runCommand, importPath, importFile };
}
