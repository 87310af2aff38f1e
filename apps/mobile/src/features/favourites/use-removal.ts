import type { ScheduleSet } from '@mikor/schedule';
import { useCallback, useEffect, useState } from 'react';
import { updateFavourite } from '../../store/favourites';
import { useRuntime } from '../../store/hooks';

/** Long enough to reach Undo with a screen reader. */
const UNDO_TIMEOUT_MS = 10_000;

/** Removes a favourite and remembers it for Undo. */
export function useRemoval() {
  const runtime = useRuntime();
  const [removedAct, setRemovedAct] = useState<ScheduleSet>();

  useEffect(() => {
    if (!removedAct) return undefined;
    const timer = setTimeout(() => setRemovedAct(undefined), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [removedAct]);

  const removeAct = useCallback(
    (act: ScheduleSet) => {
      updateFavourite(runtime, act.id, false);
      setRemovedAct(act);
    },
    [runtime],
  );

  function undoRemoval() {
    if (removedAct) updateFavourite(runtime, removedAct.id, true);
    setRemovedAct(undefined);
  }

  return { removedAct, removeAct, undoRemoval };
}
