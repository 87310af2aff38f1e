import { findCurrentDay, type FestivalDay, type IsoDate, type Schedule } from '@mikor/schedule';
import { useState } from 'react';
import { useAppState } from '../../store/hooks';

/** The current day, or the user's choice until the current day changes, as on a return the next morning. */
export function useSelectedDay(schedule: Schedule): [FestivalDay, (date: IsoDate) => void] {
  const currentDay = useAppState((state) => findCurrentDay(schedule, state.now));
  const [choice, setChoice] = useState<{ date: IsoDate; madeOnDate: IsoDate }>();
  const chosenDate = choice?.madeOnDate === currentDay.date ? choice.date : undefined;
  return [
    schedule.days.find((day) => day.date === chosenDate) ?? currentDay,
    (date) => setChoice({ date, madeOnDate: currentDay.date }),
  ];
}
