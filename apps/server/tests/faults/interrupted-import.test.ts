import { createPayload } from '@mikor/schedule/dev';
import { expect, test } from 'vitest';
import { startNode } from '../helpers/child-process';
import { readSets, readTitles, readVersion, setUpDirectory } from '../helpers/fixtures';
import { installInsertBarrier } from '../helpers/insert-barrier';
import { createSetAt } from '../helpers/plan-rows';
import { setUpCommand } from '../helpers/schedule-command';

function createEdition(name) {
  const sets = [createSetAt(`${name}-1`, `${name} 1`, '14T20:00'), createSetAt(`${name}-2`, `${name} 2`, '14T21:00')];
  return createPayload({ sets });
}

test('killing an import midway leaves the old schedule whole', async () => {
  const { database } = await setUpCommand(createEdition('old'));
  const readState = async () => [await readVersion(database), await readSets(database)];
  const expectedState = await readState();
  const barrier = await installInsertBarrier(database);
  const directory = await setUpDirectory({ 'new.json': JSON.stringify(createEdition('new')) });

  const { child, result } = startNode(
    ['scripts/schedule.js', 'import', 'new.json', '--yes', '--backup-directory', '.'],
    {
      DATABASE_URL: database.url,
      INIT_CWD: directory,
    },
  );
  await barrier.waitForBlockedInsert();
  child.kill('SIGKILL');
  await result;
  await barrier.release();
  // The lock is free once PostgreSQL has ended the import's transaction.
  await database.query('SELECT lock_schedule()');

  expect(await readState()).toEqual(expectedState);
});

test('two imports at once run one after the other', async () => {
  const { database, importFile } = await setUpCommand(createEdition('old'));
  const barrier = await installInsertBarrier(database);

  const firstImport = importFile('first.json', createEdition('first'), '--yes');
  await barrier.waitForBlockedInsert();
  const secondImport = importFile('second.json', createEdition('second'), '--yes');
  await barrier.waitForQueuedWriter();
  await barrier.release();
  const [, secondOutput] = await Promise.all([firstImport, secondImport]);

  expect(await readTitles(database)).toEqual(['second 1', 'second 2']);
  expect(secondOutput).toMatch(/Removed \(2\):\n {2}"first 1"/);
});
