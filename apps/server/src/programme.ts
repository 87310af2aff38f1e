import {
  getBudapestOffsetMinutes,
  type Festival,
  type Instant,
  type SchedulePayload,
  type ScheduleSet,
  type Stage,
} from '@mikor/schedule';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export type FestivalDetails = Omit<Festival, 'lastSetEndsAt' | 'scheduleVersion' | 'updatedAt'>;
type Revision = Pick<Festival, 'scheduleVersion' | 'updatedAt'>;

/** What the maintainer edits. Unlike a Schedule, it may have no sets yet. */
export interface Programme {
  festival: FestivalDetails;
  stages: Stage[];
  sets: ScheduleSet[];
}

export interface StoredProgramme extends Programme {
  revision: Revision;
}

export function toProgramme({ festival, stages, sets }: Programme & { festival: Festival }): Programme {
  const { lastSetEndsAt, scheduleVersion, updatedAt, ...festivalDetails } = festival;
  return { festival: festivalDetails, stages, sets };
}

/** ISO 8601 with Budapest's offset. */
export function formatInstant(instant: Instant): string {
  const fraction = instant % 1000 === 0 ? '' : '.SSS';
  return dayjs.utc(instant).utcOffset(getBudapestOffsetMinutes(instant)).format(`YYYY-MM-DDTHH:mm:ss${fraction}Z`);
}

export function buildPayload({ festival, stages, sets, revision }: StoredProgramme): SchedulePayload {
  const lastSetEndsAt = sets.reduce(
    (latest, set) => Math.max(latest, set.endsAt),
    sets[0]?.endsAt ?? festival.gatesOpenAt,
  );
  return {
    scheduleVersion: revision.scheduleVersion,
    festival: {
      ...festival,
      gatesOpenAt: formatInstant(festival.gatesOpenAt),
      lastSetEndsAt: formatInstant(lastSetEndsAt),
      scheduleVersion: revision.scheduleVersion,
      updatedAt: formatInstant(revision.updatedAt),
    },
    stages,
    sets: sets.map((set) => ({ ...set, startsAt: formatInstant(set.startsAt), endsAt: formatInstant(set.endsAt) })),
  };
}
