import { addDays, type IsoDate, type SchedulePayload } from '../../src';
import { createPayload, createSet, DAY_START_HOUR, type SetPayload } from '../factories';
import { DESCRIPTIONS } from './descriptions';
import { OASIS_PROGRAMME } from './oasis';
import type { SetRow, StageProgramme } from './stage-programme';
import { WADI_PROGRAMME } from './wadi';
import { YOGA_TERRACE_PROGRAMME } from './yoga-terrace';

function toDateTime(festivalDay: IsoDate, time: string): string {
  const isAfterMidnight = Number(time.slice(0, 2)) < DAY_START_HOUR;
  return `${isAfterMidnight ? addDays(festivalDay, 1) : festivalDay}T${time}:00+02:00`;
}

function toSet(stageId: string, festivalDay: IsoDate, row: SetRow): SetPayload {
  const slot = { stageId, startsAt: toDateTime(festivalDay, row[0]), endsAt: toDateTime(festivalDay, row[1]) };
  if (row.length === 2) return createSet({ ...slot, kind: 'break', titleHu: 'Szünet', titleEn: 'Break' });

  const [, , id, titleEn, genre, titleHu = titleEn] = row;
  const description = DESCRIPTIONS[titleEn];
  return createSet({
    ...slot,
    id,
    titleHu,
    titleEn,
    ...(description?.hu && { descriptionHu: description.hu }),
    ...(description?.en && { descriptionEn: description.en }),
    ...(genre && { genre }),
  });
}

function listSets(stageId: string, programme: StageProgramme): SetPayload[] {
  return Object.entries(programme).flatMap(([date, rows]) => rows.map((row) => toSet(stageId, date, row)));
}

/** Not the festival's line-up: the acts and the stage coordinates are invented. */
export const samplePayload: SchedulePayload = createPayload({
  festival: {
    id: 'sample-2026',
    nameHu: 'Mintafesztivál (kitalált program)',
    nameEn: 'Sample Festival (invented acts)',
  },
  sets: [
    ...listSets('oasis', OASIS_PROGRAMME),
    ...listSets('wadi', WADI_PROGRAMME),
    ...listSets('yoga-terrace', YOGA_TERRACE_PROGRAMME),
  ],
});
