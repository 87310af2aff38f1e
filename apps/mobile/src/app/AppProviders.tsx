import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ErrorBoundary } from '../shared/components/ErrorBoundary';
import { RuntimeContext } from '../store/hooks';
import type { Runtime } from '../store/runtime';

interface AppProvidersProps {
  runtime: Runtime;
  onError?: () => void;
  children: ReactNode;
}

/** Renders nothing until storage has been read, so neither the empty state nor the wrong language flashes. */
export function AppProviders({ runtime, onError, children }: AppProvidersProps) {
  const isHydrated = useStore(runtime.store, (state) => state.isHydrated);
  return (
    <RuntimeContext value={runtime}>
      {isHydrated && <ErrorBoundary onError={onError}>{children}</ErrorBoundary>}
    </RuntimeContext>
  );
}
