import { expect } from 'vitest';

/** Blocks every INSERT into `sets` until release(), so that a test can interrupt an import after its DELETEs. */
export async function installInsertBarrier(database) {
  await database.query(`
    CREATE TABLE barrier (is_closed boolean);
    INSERT INTO barrier VALUES (true);
    CREATE FUNCTION wait_at_barrier() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      WHILE (SELECT is_closed FROM barrier) LOOP PERFORM pg_sleep(0.02); END LOOP;
      RETURN NULL;
    END $$;
    CREATE TRIGGER wait_at_barrier AFTER INSERT ON sets EXECUTE FUNCTION wait_at_barrier()`);

  const waitForSession = (waitEvent) =>
    expect
      .poll(() =>
        database.query('SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = $1', [
          waitEvent,
        ]),
      )
      .toHaveLength(1);
  return {
    waitForBlockedInsert: () => waitForSession('PgSleep'),
    waitForQueuedWriter: () => waitForSession('advisory'),
    release: () => database.query('UPDATE barrier SET is_closed = false'),
  };
}
