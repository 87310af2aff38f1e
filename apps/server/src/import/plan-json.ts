import {
  getBudapestDate,
  payloadSchema,
  ScheduleValidationError,
  type ScheduleSet,
  type ValidationIssue,
} from '@mikor/schedule';
import * as v from 'valibot';
import { buildPayload, toProgramme, type Programme, type StoredProgramme } from '../programme';
import { UserError } from '../user-error';
import { FestivalCalendar } from './festival-calendar';
import { findPayloadIssues } from './find-payload-issues';
import { NO_SETS_MESSAGE } from './table';

const backupSchema = v.object({
  festival: v.looseObject({}),
  stages: v.array(v.unknown()),
  sets: v.array(v.unknown()),
});
const documentSchema = v.object({ ...backupSchema.entries, sets: v.nullish(backupSchema.entries.sets) });

/** The database derives these fields, so a file may omit them and its values are ignored. */
const DERIVED_FIELDS = { scheduleVersion: 1, lastSetEndsAt: '2000-01-01T00:00Z', updatedAt: '2000-01-01T00:00Z' };

function throwIfInvalid(issues: ValidationIssue[]): void {
  if (issues.length > 0) throw new UserError(`Nothing was published. ${new ScheduleValidationError(issues).message}`);
}

function findFarDates(sets: ScheduleSet[], calendar: FestivalCalendar): ValidationIssue[] {
  return sets.flatMap(({ id, startsAt }, index): ValidationIssue[] => {
    const date = getBudapestDate(startsAt);
    if (calendar.selectPlausibleDates([date]).length > 0) return [];
    const message = `${calendar.formatExpectation()}, but received ${date}`;
    return [{ record: { type: 'set', index, id }, field: 'startsAt', message }];
  });
}

function parseProgramme(document: v.InferOutput<typeof backupSchema>): Programme {
  const payload = {
    scheduleVersion: DERIVED_FIELDS.scheduleVersion,
    festival: { ...document.festival, ...DERIVED_FIELDS },
    stages: document.stages,
    sets: document.sets,
  };
  throwIfInvalid(findPayloadIssues(payload));
  return toProgramme(v.parse(payloadSchema, payload));
}

/** The programme that a JSON file describes. Without `sets`, the stored sets of its stages stay. */
export function planJsonImport(document: unknown, stored: StoredProgramme | undefined): Programme {
  if (!v.is(documentSchema, document)) {
    throw new UserError(
      'Expected a JSON object with a "festival" object, a "stages" array and an optional "sets" array.',
    );
  }
  if (document.sets?.length === 0) throw new UserError(`${NO_SETS_MESSAGE} To keep the stored sets, omit "sets".`);

  const stageIds = new Set(document.stages.map((stage) => v.is(v.object({ id: v.string() }), stage) && stage.id));
  const listKeptSets = () => (stored ? buildPayload(stored).sets.filter((set) => stageIds.has(set.stageId)) : []);
  const programme = parseProgramme({ ...document, sets: document.sets ?? listKeptSets() });
  const calendar = new FestivalCalendar(programme.festival.openingDay, stored?.sets ?? []);
  throwIfInvalid(findFarDates(programme.sets, calendar));
  return programme;
}

export function parseBackup(document: unknown): Programme {
  if (!v.is(backupSchema, document)) throw new UserError('Expected a backup, with "festival", "stages" and "sets".');
  return parseProgramme(document);
}
