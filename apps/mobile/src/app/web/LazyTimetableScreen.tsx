import { lazy, Suspense, type ComponentType } from 'react';
import { EmptyState } from '../../shared/components/EmptyState';
import { Screen } from '../../shared/components/Screen';
import { Skeleton } from '../../shared/components/Skeleton';
import { TabHeader } from '../../shared/components/TabHeader';
import { useStrings } from '../../shared/i18n/use-strings';
import { Button } from '../../shared/ui/Button';

function LoadingScreen() {
  const strings = useStrings();
  return (
    <Screen>
      <TabHeader title={strings.tabs.timetable} isFullWidth />
      <Skeleton variant="grid" />
    </Screen>
  );
}

/** A browser remembers a failed module request until the page is reloaded. */
function LoadFailedScreen() {
  const { tabs, schedule, common } = useStrings();
  return (
    <Screen>
      <TabHeader title={tabs.timetable} isFullWidth />
      <EmptyState sky="day" icon="noConnection" title={schedule.connectOnce} message={schedule.connectOnceHint}>
        <Button label={common.retry} onPress={() => location.reload()} />
      </EmptyState>
    </Screen>
  );
}

/** The grid is the web version's only user of Reanimated, so it is a separate chunk. Never rejects. */
export function loadTimetableScreen(): Promise<{ default: ComponentType }> {
  return import('../../features/timetable/TimetableScreen').then(
    (module) => ({ default: module.TimetableScreen }),
    () => ({ default: LoadFailedScreen }),
  );
}

const TimetableScreen = lazy(loadTimetableScreen);

export function LazyTimetableScreen() {
  return (
    <Suspense fallback={<LoadingScreen />}>
      <TimetableScreen />
    </Suspense>
  );
}
