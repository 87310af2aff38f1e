import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { EmptyState } from '../../shared/components/EmptyState';
import { Screen } from '../../shared/components/Screen';
import { Skeleton, type SkeletonVariant } from '../../shared/components/Skeleton';
import { TabHeader } from '../../shared/components/TabHeader';
import type { Catalogue } from '../../shared/i18n/catalogues';
import { useStrings } from '../../shared/i18n/use-strings';
import { Button } from '../../shared/ui/Button';

/** A browser remembers a failed module request until the page is reloaded. */
function LoadFailure() {
  const { schedule, common } = useStrings();
  return (
    <EmptyState sky="day" icon="noConnection" title={schedule.connectOnce} message={schedule.connectOnceHint}>
      <Button label={common.retry} onPress={() => location.reload()} />
    </EmptyState>
  );
}

/** Unlike React.lazy, this shows no placeholder for a screen that `loadScreen` has already fetched. */
function createLazyScreen(
  importScreen: () => Promise<ComponentType>,
  getTitle: (strings: Catalogue) => string,
  skeleton: SkeletonVariant,
) {
  const useLoadState = create<{ LoadedScreen?: ComponentType; hasFailed?: boolean }>(() => ({}));

  function loadScreen(): void {
    importScreen().then(
      (LoadedScreen) => useLoadState.setState({ LoadedScreen }),
      () => useLoadState.setState({ hasFailed: true }),
    );
  }

  function LazyScreen() {
    const strings = useStrings();
    const { LoadedScreen, hasFailed } = useLoadState();
    useEffect(loadScreen, []);
    if (LoadedScreen) return <LoadedScreen />;
    return (
      <Screen>
        <TabHeader title={getTitle(strings)} isFullWidth={skeleton === 'grid'} />
        {hasFailed ? <LoadFailure /> : <Skeleton variant={skeleton} />}
      </Screen>
    );
  }

  return { loadScreen, Screen: LazyScreen };
}

/** Every screen but Now. Their code includes Reanimated, FlatList and TextInput. */
export const LAZY_SCREENS = {
  timetable: createLazyScreen(
    async () => (await import('../../features/timetable/TimetableScreen')).TimetableScreen,
    (strings) => strings.tabs.timetable,
    'grid',
  ),
  actDetail: createLazyScreen(
    async () => (await import('../../features/act-detail/ActDetailScreen')).ActDetailScreen,
    () => 'Mikor',
    'cards',
  ),
  search: createLazyScreen(
    async () => (await import('./SearchPage')).SearchPage,
    (strings) => strings.search.title,
    'rows',
  ),
  settings: createLazyScreen(
    async () => (await import('./SettingsPage')).SettingsPage,
    (strings) => strings.settings.title,
    'rows',
  ),
};
