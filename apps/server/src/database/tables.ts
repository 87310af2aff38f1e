import type { ScheduleSet, Stage } from '@mikor/schedule';
import type { ColumnType, GeneratedAlways } from 'kysely';
import type { FestivalDetails } from '../programme';

/** Read as epoch milliseconds (see connection.ts), written as a Date. */
type Timestamp = ColumnType<number, Date, Date>;

interface FestivalsTable extends Omit<FestivalDetails, 'gatesOpenAt'> {
  gatesOpenAt: Timestamp;
  scheduleVersion: GeneratedAlways<number>;
  updatedAt: GeneratedAlways<number>;
}

export interface SetsTable extends Pick<
  ScheduleSet,
  'id' | 'stageId' | 'kind' | 'titleHu' | 'titleEn' | 'festivalDay'
> {
  descriptionHu: string | null;
  descriptionEn: string | null;
  genre: string | null;
  startsAt: Timestamp;
  endsAt: Timestamp;
}

/** CamelCasePlugin maps these names to the snake_case of the migrations. */
export interface Tables {
  festivals: FestivalsTable;
  stages: Stage;
  sets: SetsTable;
  removedSets: SetsTable;
}
