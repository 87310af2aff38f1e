import { listFavouriteActs, type Schedule, type ScheduleSet } from '@mikor/schedule';
import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import type { AppState } from './app-state';
import { selectIsFavourite } from './favourites';
import type { PhoneRuntime, Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);
export const PhoneRuntimeContext = createContext<PhoneRuntime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

/** For screens that the web version does not have. */
export function usePhoneRuntime(): PhoneRuntime {
  const runtime = useContext(PhoneRuntimeContext);
  if (!runtime) throw new Error('usePhoneRuntime was called outside PhoneRuntimeContext');
  return runtime;
}

export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useRuntime().store, selector);
}

export function useNow(): number {
  return useAppState((state) => state.now);
}

export function useIsFavourite(setId: string | undefined): boolean {
  return useAppState((state) => setId !== undefined && selectIsFavourite(state, setId));
}

export function useFavouriteActs(schedule: Schedule): ScheduleSet[] {
  const favourites = useAppState((state) => state.favourites);
  return useMemo(() => listFavouriteActs(schedule, favourites), [schedule, favourites]);
}
