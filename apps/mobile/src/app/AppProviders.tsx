import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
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
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {isHydrated && <ErrorBoundary onError={onError}>{children}</ErrorBoundary>}
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
