import * as v from 'valibot';
import { FESTIVAL_TIME_ZONE } from './budapest-time';
import { LIMITS } from './limits';

const DATE = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;
const DATE_PATTERN = new RegExp(`^${DATE}$`);
const DATE_TIME_PATTERN = new RegExp(String.raw`^${DATE}T${TIME}(?::[0-5]\d(?:\.\d+)?)?(?:Z|[+-]${TIME})$`);

/** Date.parse rolls 30 February over into March, so a day after the 28th is compared after parsing. */
function startsWithCalendarDate(text: string): boolean {
  const dayOfMonth = Number(text.slice(8, 10));
  return dayOfMonth <= 28 || new Date(text.slice(0, 10)).getUTCDate() === dayOfMonth;
}

/** PostgreSQL counts code points; String.length counts an emoji twice. */
function isTextWithinLimit(input: unknown, maxLength: number): input is string {
  return typeof input === 'string' && (input.length <= maxLength || Array.from(input).length <= maxLength);
}

function describeTextIssue({ input, received }: v.CustomIssue, maxLength: number): string {
  if (typeof input !== 'string') return `Expected text but received ${received}`;
  return isTextWithinLimit(input, maxLength) ? 'Expected non-blank text' : `Expected at most ${maxLength} characters`;
}

// The fields of a set use one v.custom each: without a JIT, nested pipes take most of the parsing time.

const requiredTextSchema = v.custom<string>(
  (input) => isTextWithinLimit(input, LIMITS.titleLength) && input.trim() !== '',
  (issue) => describeTextIssue(issue, LIMITS.titleLength),
);

function createOptionalTextSchema(maxLength: number) {
  return v.optional(
    v.pipe(
      v.custom<string | null>(
        (input) => input === null || isTextWithinLimit(input, maxLength),
        (issue) => describeTextIssue(issue, maxLength),
      ),
      v.transform((text) => (text?.trim() ? text : undefined)),
    ),
  );
}

function createDateTextSchema(pattern: RegExp, expectedFormat: string) {
  return v.custom<string>(
    (input) => typeof input === 'string' && pattern.test(input) && startsWithCalendarDate(input),
    (issue) => `Expected ${expectedFormat} but received ${issue.received}`,
  );
}

const dateSchema = createDateTextSchema(DATE_PATTERN, 'a date such as 2026-08-14');

const instantSchema = v.pipe(
  createDateTextSchema(DATE_TIME_PATTERN, 'a date-time with offset such as 2026-08-14T21:00:00+02:00'),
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
