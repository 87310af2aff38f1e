import { isDeepStrictEqual } from 'node:util';
import { getBudapestDate, isAct, type ScheduleSet, type Stage } from '@mikor/schedule';
import type { Programme } from '../programme';
import { formatDate } from './format-set';

export interface Change<Item> {
  before: Item;
  after: Item;
  fields: string[];
}

interface ListDiff<Item> {
  added: Item[];
  changed: Change<Item>[];
  removed: Item[];
}

export interface ProgrammeDiff {
  festivalFields: string[];
  stages: ListDiff<Stage>;
  sets: ListDiff<ScheduleSet>;
}

function listChangedFields(before: object, after: object): string[] {
  const beforeValues: Record<string, unknown> = { ...before };
  const afterValues: Record<string, unknown> = { ...after };
  return Object.keys({ ...before, ...after }).filter((key) => !isDeepStrictEqual(beforeValues[key], afterValues[key]));
}

function diffLists<Item extends { id: string }>(beforeItems: Item[], afterItems: Item[]): ListDiff<Item> {
  const beforeById = new Map(beforeItems.map((item) => [item.id, item]));
  const afterIds = new Set(afterItems.map((item) => item.id));
  return {
    added: afterItems.filter((item) => !beforeById.has(item.id)),
    changed: afterItems.flatMap((after) => {
      const before = beforeById.get(after.id);
      const fields = before ? listChangedFields(before, after) : [];
      return before && fields.length > 0 ? [{ before, after, fields }] : [];
    }),
    removed: beforeItems.filter((item) => !afterIds.has(item.id)),
  };
}

export function diffProgrammes(before: Programme | undefined, after: Programme): ProgrammeDiff {
  return {
    festivalFields: listChangedFields(before?.festival ?? {}, after.festival),
    stages: diffLists(before?.stages ?? [], after.stages),
    sets: diffLists(before?.sets ?? [], after.sets),
  };
}

export function hasChanges({ festivalFields, stages, sets }: ProgrammeDiff): boolean {
  return [festivalFields, ...Object.values(stages), ...Object.values(sets)].some((list) => list.length > 0);
}

function getStartDate(set: ScheduleSet): string {
  return getBudapestDate(set.startsAt);
}

/** The days and stages that lose all their acts, which is what a partial file does by accident. */
export function listWholeRemovals({ stages, sets }: ProgrammeDiff, after: Programme): string[] {
  // An act that only moves away does not count as the loss of its day or stage.
  const removedActs = sets.removed.filter(isAct);
  const listEmptied = (getKey: (set: ScheduleSet) => string) => {
    const keptKeys = new Set(after.sets.filter(isAct).map(getKey));
    return removedActs.map(getKey).filter((key) => !keptKeys.has(key));
  };
  // A file that lacks a calendar date still has that festival day's night, under the next date.
  const calendarDates = listEmptied(getStartDate).filter((date) => removedActs.some((act) => act.festivalDay === date));
  const dates = new Set([...listEmptied((set) => set.festivalDay), ...calendarDates]);
  const stageIds = new Set([...stages.removed.map((stage) => stage.id), ...listEmptied((set) => set.stageId)]);
  return [
    ...Array.from(dates, (date) => `the day ${formatDate(date)}`),
    ...Array.from(stageIds, (stageId) => `the stage ${stageId}`),
  ];
}
