import * as v from 'valibot';
import { FESTIVAL_TIME_ZONE } from './budapest-time';
import { LIMITS } from './limits';

const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

/** Date.parse rolls 30 February over into March, so the day of the month is compared after parsing. */
function startsWithCalendarDate(text: string): boolean {
  return new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10));
}

function createTextSchema(maxLength: number) {
  // PostgreSQL counts code points; String.length counts an emoji twice.
  const isWithinLimit = (text: string) => text.length <= maxLength || Array.from(text).length <= maxLength;
  return v.pipe(v.string(), v.check(isWithinLimit, `Expected at most ${maxLength} characters`));
}

function createOptionalTextSchema(maxLength: number) {
  return v.optional(
    v.pipe(
      v.nullable(createTextSchema(maxLength)),
      v.transform((text) => (text?.trim() ? text : undefined)),
    ),
  );
}

const requiredTextSchema = v.pipe(createTextSchema(LIMITS.titleLength), v.regex(/\S/, 'Expected non-blank text'));

const dateSchema = v.pipe(
  v.string(),
  v.check(
    (text) => /^\d{4}-\d\d-\d\d$/.test(text) && startsWithCalendarDate(text),
    (issue) => `Expected a date such as 2026-08-14 but received ${issue.received}`,
  ),
);

const instantSchema = v.pipe(
  v.string(),
  v.check(
    (text) => DATE_TIME_PATTERN.test(text) && startsWithCalendarDate(text),
    (issue) => `Expected a date-time with offset such as 2026-08-14T21:00:00+02:00 but received ${issue.received}`,
  ),
  v.transform(Date.parse),
);

const versionSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

export const festivalSchema = v.object({
  id: requiredTextSchema,
  nameHu: requiredTextSchema,
  nameEn: requiredTextSchema,
  timezone: v.literal(FESTIVAL_TIME_ZONE),
  gatesOpenAt: instantSchema,
  openingDay: dateSchema,
  lastSetEndsAt: instantSchema,
  scheduleVersion: versionSchema,
  updatedAt: instantSchema,
});

export const stageSchema = v.object({
  id: requiredTextSchema,
  nameHu: requiredTextSchema,
  nameEn: requiredTextSchema,
  sortOrder: v.pipe(v.number(), v.integer()),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});

export const setSchema = v.object({
  id: requiredTextSchema,
  stageId: v.string(),
  kind: v.picklist(['act', 'break']),
  titleHu: requiredTextSchema,
  titleEn: requiredTextSchema,
  descriptionHu: createOptionalTextSchema(LIMITS.descriptionLength),
  descriptionEn: createOptionalTextSchema(LIMITS.descriptionLength),
  genre: createOptionalTextSchema(LIMITS.titleLength),
  startsAt: instantSchema,
  endsAt: instantSchema,
  festivalDay: dateSchema,
});

export const payloadSchema = v.object({
  scheduleVersion: versionSchema,
  festival: festivalSchema,
  stages: v.pipe(v.array(stageSchema), v.maxLength(LIMITS.stageCount, `Expected at most ${LIMITS.stageCount} stages`)),
  sets: v.pipe(v.array(setSchema), v.maxLength(LIMITS.setCount, `Expected at most ${LIMITS.setCount} sets`)),
});

/** The body of `GET /schedule`, with ISO date-times. */
export type SchedulePayload = v.InferInput<typeof payloadSchema>;
