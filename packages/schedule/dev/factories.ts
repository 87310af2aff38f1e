import {
  FESTIVAL_TIME_ZONE,
  formatBudapestTime,
  getBudapestDate,
  getBudapestOffsetMinutes,
  HOUR_MS,
  parseSchedule,
  type Instant,
  type Schedule,
  type SchedulePayload,
} from '../src';

export type StagePayload = SchedulePayload['stages'][number];
export type SetPayload = SchedulePayload['sets'][number];

export interface PayloadOverrides {
  sets?: SetPayload[];
  stages?: StagePayload[];
  festival?: Partial<SchedulePayload['festival']>;
  scheduleVersion?: number;
}

/** A set that starts before this hour belongs to the previous festival day. */
export const DAY_START_HOUR = 6;

const DEFAULT_START = Date.parse('2026-08-14T21:00:00+02:00');

const OASIS: StagePayload = { id: 'oasis', nameHu: 'Oasis', nameEn: 'Oasis', sortOrder: 1, lat: 46.85, lng: 19.4 };

/** The wire format of `instant`, with Budapest's offset. */
export function formatDateTime(instant: Instant): string {
  return `${getBudapestDate(instant)}T${formatBudapestTime(instant)}:00+0${getBudapestOffsetMinutes(instant) / 60}:00`;
}

/** Falls back to a valid instant, so that a test can build a payload with a malformed `dateTime`. */
function parseDateTime(dateTime = ''): Instant {
  return Date.parse(dateTime) || DEFAULT_START;
}

export function createStage(overrides: Partial<StagePayload> = {}): StagePayload {
  return { ...OASIS, nameHu: overrides.nameEn ?? OASIS.nameHu, ...overrides };
}

/** A one-hour act on Oasis, on Friday at 21:00. The other defaults follow from `overrides`. */
export function createSet(overrides: Partial<SetPayload> = {}): SetPayload {
  const { stageId = OASIS.id, titleEn = 'Lumen Caravan' } = overrides;
  const startsAt = parseDateTime(overrides.startsAt);
  return {
    id: `${stageId}-${getBudapestDate(startsAt)}-${formatBudapestTime(startsAt).replace(':', '')}`,
    stageId,
    kind: 'act',
    titleHu: titleEn,
    titleEn,
    startsAt: formatDateTime(startsAt),
    endsAt: formatDateTime(startsAt + HOUR_MS),
    festivalDay: getBudapestDate(startsAt - DAY_START_HOUR * HOUR_MS),
    ...overrides,
  };
}

function createDefaultStages(): StagePayload[] {
  return [
    createStage(),
    createStage({ id: 'wadi', nameEn: 'Wadi', sortOrder: 2, lat: 46.8525, lng: 19.4042 }),
    createStage({
      id: 'yoga-terrace',
      nameHu: 'Jógaterasz',
      nameEn: 'Yoga Terrace',
      sortOrder: 3,
      lat: 46.8478,
      lng: 19.4051,
    }),
  ];
}

/** A festival whose gates open on Wednesday, 12 August 2026 at 12:00. */
export function createPayload({
  sets = [createSet()],
  stages = createDefaultStages(),
  festival,
  scheduleVersion = 1,
}: PayloadOverrides = {}): SchedulePayload {
  const setEnds = sets.map((set) => parseDateTime(set.endsAt));
  return {
    scheduleVersion,
    festival: {
      id: 'test-festival',
      nameHu: 'Tesztfesztivál',
      nameEn: 'Test Festival',
      timezone: FESTIVAL_TIME_ZONE,
      gatesOpenAt: '2026-08-12T12:00:00+02:00',
      openingDay: '2026-08-12',
      lastSetEndsAt: formatDateTime(setEnds.length > 0 ? Math.max(...setEnds) : DEFAULT_START),
      scheduleVersion,
      updatedAt: '2026-08-01T09:00:00+02:00',
      ...festival,
    },
    stages,
    sets,
  };
}

export function createSchedule(overrides?: PayloadOverrides): Schedule {
  return parseSchedule(createPayload(overrides));
}
