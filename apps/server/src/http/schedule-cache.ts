import { setTimeout } from 'node:timers/promises';
import { parseSchedule, ScheduleValidationError } from '@mikor/schedule';
import pg from 'pg';
import { openDatabase, type Database } from '../database/connection';
import { readProgramme, readScheduleVersion } from '../database/read-programme';
import type { Logger } from '../logger';
import { buildPayload } from '../programme';
import { getErrorMessage } from '../user-error';
import { encodeSchedule, type EncodedSchedule } from './encoded-schedule';

const POLL_INTERVAL_MS = 500;
const QUERY_TIMEOUT_MS = 3000;
const UNDEFINED_TABLE = '42P01';

export type DatabaseState = 'ok' | 'empty' | 'invalid' | 'unreachable';

/**
 * Holds the last valid schedule in memory. It polls the version instead of using LISTEN: a poll cannot miss an edit
 * made while the connection was down, and it is the health check too.
 */
export class ScheduleCache {
  schedule: EncodedSchedule | undefined;
  databaseState: DatabaseState = 'unreachable';

  private database: Database;
  private loadedVersion: number | undefined;
  private lastLogMessage: string | undefined;
  private pollLoop: Promise<void> | undefined;
  private readonly abortController = new AbortController();

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    this.database = openDatabase(databaseUrl, QUERY_TIMEOUT_MS);
  }

  /** Resolves after the first attempt to load, whether or not it succeeded. */
  async start(): Promise<void> {
    await this.refresh();
    this.pollLoop = this.pollUntilStopped();
  }

  async stop(): Promise<void> {
    this.abortController.abort();
    await this.pollLoop;
    await this.database.destroy();
  }

  private async pollUntilStopped(): Promise<void> {
    const { signal } = this.abortController;
    while (await setTimeout(POLL_INTERVAL_MS, true, { signal }).catch(() => false)) await this.refresh();
  }

  private async refresh(): Promise<void> {
    try {
      const version = await readScheduleVersion(this.database);
      if (version === undefined || version !== this.loadedVersion) await this.load();
    } catch (error) {
      if (error instanceof ScheduleValidationError) {
        this.setState('invalid', error.message);
      } else if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE) {
        // A restored dump can bring the tables back with the same version.
        this.loadedVersion = undefined;
        this.setState('empty', 'The database has no tables. Import a schedule.');
      } else {
        this.setState('unreachable', `Cannot read the database: ${getErrorMessage(error)}`);
        await this.reconnect();
      }
    }
  }

  private async load(): Promise<void> {
    const programme = await readProgramme(this.database);
    this.loadedVersion = programme?.revision.scheduleVersion;
    if (!programme) return this.setState('empty', 'The database has no festival. Import a schedule.');
    const payload = buildPayload(programme);
    parseSchedule(payload);
    this.schedule = await encodeSchedule(payload);
    this.setState('ok', `Serving schedule version ${payload.scheduleVersion} with ${payload.sets.length} sets`);
  }

  /** After a query timeout, pg would return the unresponsive connection to the pool. */
  private async reconnect(): Promise<void> {
    this.loadedVersion = undefined;
    await this.database.destroy();
    this.database = openDatabase(this.databaseUrl, QUERY_TIMEOUT_MS);
  }

  private setState(state: DatabaseState, message: string): void {
    this.databaseState = state;
    if (message === this.lastLogMessage) return;
    this.lastLogMessage = message;
    this.logger[state === 'ok' ? 'info' : 'error'](message);
  }
}
