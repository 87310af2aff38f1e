import type { ScheduleSet } from '@mikor/schedule';
import type { IssueList } from './issue-list';
import { isBreakTitle } from './match-key';
import { mergeDescriptions, mergeText, mergeTitles } from './merge-text';
import { getDefaultFestivalDay, type TimedRow } from './resolve-times';

export type SetContent = Omit<ScheduleSet, 'id'>;

/** The title decides, unless it was as much of a break title before: an act may be called "Break". */
function inferKind(title: string, stored: ScheduleSet | undefined): ScheduleSet['kind'] {
  if (stored && isBreakTitle(stored.titleEn) === isBreakTitle(title)) return stored.kind;
  return isBreakTitle(title) ? 'break' : 'act';
}

/** The row's values over the stored ones. Undefined, with an issue, if the row cannot make a new set. */
export function mergeSet(
  row: TimedRow,
  stored: ScheduleSet | undefined,
  dayStart: number,
  issues: IssueList,
): SetContent | undefined {
  const titles = mergeTitles(row.titles, stored);
  const stageId = row.stageId ?? stored?.stageId;
  const startsAt = row.startsAt ?? stored?.startsAt;
  const endsAt = row.endsAt ?? stored?.endsAt;
  if (!titles || stageId === undefined || startsAt === undefined || endsAt === undefined) {
    const values = { title: titles, stage: stageId, start: startsAt, end: endsAt };
    const missingFields = Object.entries(values).flatMap(([field, value]) => (value === undefined ? [field] : []));
    issues.addMissingColumnsIssue(row.source, missingFields);
    return undefined;
  }

  const unmovedDay = startsAt === stored?.startsAt ? stored.festivalDay : undefined;
  return {
    stageId,
    kind: row.kind ?? inferKind(titles.titleEn, stored),
    ...titles,
    ...issues.checkCell(row.source, 'description', () => mergeDescriptions(row.descriptions, stored)),
    genre: mergeText(row.genre, stored?.genre),
    startsAt,
    endsAt,
    festivalDay: row.festivalDay ?? unmovedDay ?? getDefaultFestivalDay(startsAt, dayStart),
  };
}
