import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useAppState, usePhoneRuntime } from '../../store/hooks';
import { refreshNearestStage } from '../../store/location';

/** Reads one position each time that the wrapped screen comes into view. */
export function NearestStageTracker({ children }: { children: ReactNode }) {
  const runtime = usePhoneRuntime();
  const isFocused = useIsFocused();
  const canLocate = useAppState((state) => state.isForeground && state.schedule !== undefined);
  useEffect(() => {
    if (isFocused && canLocate) void refreshNearestStage(runtime);
  }, [isFocused, canLocate, runtime]);
  return children;
}
