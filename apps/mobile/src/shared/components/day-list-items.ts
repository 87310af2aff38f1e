import { groupSetsByDay, type IsoDate, type ScheduleSet } from '@mikor/schedule';

export type DayListItem = { key: string } & ({ type: 'day'; date: IsoDate } | { type: 'act'; act: ScheduleSet });

/** Flattens `acts` for a virtualised list, with a heading item before each festival day. */
export function buildDayListItems(acts: ScheduleSet[]): DayListItem[] {
  return groupSetsByDay(acts).flatMap(({ date, sets }): DayListItem[] => [
    { key: date, type: 'day', date },
    ...sets.map((act): DayListItem => ({ key: `act:${act.id}`, type: 'act', act })),
  ]);
}
