import { useState } from 'react';
import { selectIsOffline } from '../../store/app-state';
import { useAppState, useRuntime } from '../../store/hooks';
import { refreshSchedule } from '../../store/schedule-refresh';
import { useStrings } from '../i18n/use-strings';
import { Button } from '../ui/Button';
import { useAnnouncement } from '../ui/use-announcement';
import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonVariant } from './Skeleton';

/** Replaces a screen's content while no schedule is cached. */
export function SchedulePlaceholder({ skeleton }: { skeleton: SkeletonVariant }) {
  const runtime = useRuntime();
  const strings = useStrings();
  const isOffline = useAppState(selectIsOffline);
  const isRefreshing = useAppState((state) => state.pendingRefresh !== undefined);
  const [hasRetried, setHasRetried] = useState(false);
  const failureMessage = hasRetried && !isRefreshing ? strings.schedule.retryFailed : undefined;
  useAnnouncement(failureMessage);

  function handleRetry() {
    void refreshSchedule(runtime);
    setHasRetried(true);
  }

  if (!isOffline) return <Skeleton variant={skeleton} />;
  return (
    <EmptyState
      sky="day"
      icon="noConnection"
      title={strings.schedule.connectOnce}
      message={failureMessage ?? strings.schedule.connectOnceHint}
    >
      <Button label={strings.common.retry} isBusy={isRefreshing} onPress={handleRetry} />
    </EmptyState>
  );
}
