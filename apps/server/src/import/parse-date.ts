import { getDateParts, type IsoDate } from '@mikor/schedule';
import { CellError } from './cell';
import type { FestivalCalendar } from './festival-calendar';
import { foldText } from './match-key';

const EXPECTED_DATE = 'Expected a date such as 2026-08-14, 14.08., aug. 14. or Friday';

// Without accents, from Sunday and from January.
const WEEKDAY_PATTERNS = [
  /^(sun(day)?|v|vas(arnap)?)$/,
  /^(mon(day)?|h|het(fo)?)$/,
  /^(tues?(day)?|k|kedd?)$/,
  /^(wed(nesday)?|sze(rda)?)$/,
  /^(thu(rs?)?(day)?|cs|csut(ortok)?)$/,
  /^(fri(day)?|p|pen(tek)?)$/,
  /^(sat(urday)?|szo(mbat)?)$/,
];
const MONTH_PATTERNS = [
  /^(jan(uary?)?|i)$/,
  /^(febr?(uary?)?|ii)$/,
  /^(mar(c|ch|cius)?|iii)$/,
  /^(apr(il|ilis)?|iv)$/,
  /^(may|maj(us)?)$/,
  /^(jun(e|ius)?|vi)$/,
  /^(jul(y|ius)?|vii)$/,
  /^(aug(ust|usztus)?|viii)$/,
  /^(sz?ep(t|tember)?|ix)$/,
  /^(o[ck]t(ober)?|x)$/,
  /^(nov(ember)?|xi)$/,
  /^(dec(ember)?|xii)$/,
];

interface DateTokens {
  numbers: number[];
  month?: number;
  weekdayIndex?: number;
}

type YearMonthDay = [year: number, month: number, day: number];

function tokenizeDate(text: string): DateTokens {
  const tokens: DateTokens = { numbers: [] };
  const foldedText = foldText(text)
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '');
  for (const token of foldedText.match(/\d+|\p{L}+/gu) ?? []) {
    const weekdayIndex = WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(token));
    const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(token));
    if (/^\d/.test(token)) tokens.numbers.push(Number(token));
    else if (weekdayIndex >= 0 && tokens.weekdayIndex === undefined) tokens.weekdayIndex = weekdayIndex;
    else if (monthIndex >= 0 && tokens.month === undefined) tokens.month = monthIndex + 1;
    else throw new CellError(EXPECTED_DATE);
  }
  return tokens;
}

/** Every order in which people write these numbers. */
function listReadings({ numbers, month }: DateTokens, openingYear: number): YearMonthDay[] {
  const [first = 0, second = 0, third = 0] = numbers;
  const years = [openingYear, openingYear + 1, openingYear - 1];
  if (month !== undefined && numbers.length === 1) return years.map((year) => [year, month, first]);
  if (month !== undefined && numbers.length === 2) {
    return [
      [first, month, second],
      [second, month, first],
    ];
  }
  if (month === undefined && numbers.length === 2) {
    return years.flatMap((year): YearMonthDay[] => [
      [year, second, first],
      [year, first, second],
    ]);
  }
  if (month !== undefined || numbers.length !== 3) return [];
  return [
    [first, second, third],
    [third, second, first],
    [third, first, second],
  ];
}

function toIsoDates(readings: YearMonthDay[]): IsoDate[] {
  const dates = readings.flatMap(([year, month, day]) => {
    const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
    const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
    return exists ? [date.toISOString().slice(0, 10)] : [];
  });
  return Array.from(new Set(dates));
}

function listCandidateDates(tokens: DateTokens, calendar: FestivalCalendar): IsoDate[] {
  const { numbers, month, weekdayIndex } = tokens;
  if (numbers.length === 0 && month === undefined && weekdayIndex !== undefined) {
    return calendar.listDatesOnWeekday(weekdayIndex);
  }
  return toIsoDates(listReadings(tokens, calendar.openingYear));
}

/** The one reading of `text` that falls near the festival. */
export function parseDate(text: string, calendar: FestivalCalendar): IsoDate {
  const tokens = tokenizeDate(text);
  const candidates = listCandidateDates(tokens, calendar);
  if (candidates.length === 0) throw new CellError(EXPECTED_DATE);

  const [date, otherDate] = calendar.selectPlausibleDates(candidates);
  if (!date) throw new CellError(calendar.formatExpectation());
  if (otherDate) throw new CellError(`Expected a full date, because this can be ${date} or ${otherDate}`);
  if (tokens.weekdayIndex !== undefined && tokens.weekdayIndex !== getDateParts(date).weekdayIndex) {
    throw new CellError(`Expected the weekday of ${date}`);
  }
  return date;
}
