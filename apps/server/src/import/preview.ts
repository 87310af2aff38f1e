import { compareByStart, formatBudapestTime, groupBy, isAct, type ScheduleSet } from '@mikor/schedule';
import { formatInstant, type Programme } from '../programme';
import type { Change, ProgrammeDiff } from './diff-programmes';
import { formatDate, formatSet, formatSlot, formatTitle } from './format-set';
import { toTitleKey } from './match-key';

const SLOT_FIELDS = ['stageId', 'startsAt', 'endsAt', 'festivalDay'];
const TITLE_FIELDS = ['titleHu', 'titleEn'];

export function formatSection(heading: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [`${heading} (${lines.length}):`, ...lines.map((line) => `  ${line}`)];
}

/** Around sunrise, a set can as well end the night as open the day. */
function formatDayNote(set: ScheduleSet, isDayChanged = false): string {
  const time = formatBudapestTime(set.startsAt);
  return isDayChanged || ('04:00' <= time && time <= '08:00') ? `, festival day ${formatDate(set.festivalDay)}` : '';
}

function formatMove({ before, after, fields }: Change<ScheduleSet>): string {
  const dayNote = formatDayNote(after, fields.includes('festivalDay'));
  return `${formatTitle(after)}: ${formatSlot(before)} → ${formatSlot(after)}${dayNote}`;
}

function listOtherEdits(changes: Change<ScheduleSet>[]): string[] {
  return changes.flatMap(({ after, fields }) => {
    const otherFields = fields.filter((field) => !SLOT_FIELDS.includes(field) && !TITLE_FIELDS.includes(field));
    const labels = otherFields.map((field) => (after[field as keyof ScheduleSet] ? field : `${field} cleared`));
    return labels.length > 0 ? [`${formatSet(after)} (${labels.join(', ')})`] : [];
  });
}

function formatOverlap(set: ScheduleSet, earlierSet: ScheduleSet): string {
  if (formatSet(set) === formatSet(earlierSet)) return `${formatSet(set)} is listed twice`;
  return `${formatSet(set)} overlaps ${formatTitle(earlierSet)}, until ${formatBudapestTime(earlierSet.endsAt)}`;
}

/** Each set that starts while an earlier one is running on its stage. */
function listOverlaps(sets: ScheduleSet[]): string[] {
  const lines: string[] = [];
  for (const stageSets of groupBy(sets.toSorted(compareByStart), (set) => set.stageId).values()) {
    let lastToEnd: ScheduleSet | undefined;
    for (const set of stageSets) {
      if (lastToEnd && set.startsAt < lastToEnd.endsAt) lines.push(formatOverlap(set, lastToEnd));
      if (!lastToEnd || set.endsAt > lastToEnd.endsAt) lastToEnd = set;
    }
  }
  return lines;
}

/** Happens when a file brings its own IDs, its rows were renumbered, or a spreadsheet has turned 007 into 7. */
function listReplacedIds({ added, changed, removed }: ProgrammeDiff['sets']): string[] {
  const getKey = (set: ScheduleSet) => toTitleKey(set.titleEn);
  const renames = changed.filter(({ before, after }) => getKey(before) !== getKey(after));
  const newSetsByTitle = new Map([...added, ...renames.map(({ after }) => after)].map((set) => [getKey(set), set]));
  return [...removed, ...renames.map(({ before }) => before)].filter(isAct).flatMap((set) => {
    const replacement = newSetsByTitle.get(getKey(set));
    return replacement ? [`${formatTitle(set)}: ${JSON.stringify(set.id)} → ${JSON.stringify(replacement.id)}`] : [];
  });
}

export function formatPreview({ festivalFields, stages, sets }: ProgrammeDiff, after: Programme): string[] {
  const festival: Record<string, string> = {
    ...after.festival,
    gatesOpenAt: formatInstant(after.festival.gatesOpenAt),
  };
  const selectChanges = (fields: string[]) =>
    sets.changed.filter((change) => change.fields.some((field) => fields.includes(field)));

  const sections = {
    Festival: festivalFields.map((field) => `${field}: ${JSON.stringify(festival[field])}`),
    'Stages added': stages.added.map((stage) => stage.id),
    'Stages changed': stages.changed.map((change) => `${change.after.id} (${change.fields.join(', ')})`),
    'Stages removed': stages.removed.map((stage) => stage.id),
    Added: sets.added.map((set) => formatSet(set) + formatDayNote(set)),
    Moved: selectChanges(SLOT_FIELDS).map(formatMove),
    Renamed: selectChanges(TITLE_FIELDS).map((change) => `${formatTitle(change.before)} → ${formatSet(change.after)}`),
    Edited: listOtherEdits(sets.changed),
    Removed: sets.removed.map(formatSet),
    'Same title under a new ID, which loses its favourites': listReplacedIds(sets),
    'Overlaps on one stage': listOverlaps(after.sets),
  };
  const counts = (['Added', 'Moved', 'Renamed', 'Edited', 'Removed'] as const).map(
    (heading) => `${sections[heading].length} ${heading.toLowerCase()}`,
  );
  return [
    ...Object.entries(sections).flatMap(([heading, lines]) => formatSection(heading, lines)),
    `Sets: ${counts.join(', ')}; ${after.sets.length} in total.`,
  ];
}
