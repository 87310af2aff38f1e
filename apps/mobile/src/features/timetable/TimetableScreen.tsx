import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { OfflineChip } from '../../shared/components/OfflineChip';
import { SchedulePlaceholder } from '../../shared/components/SchedulePlaceholder';
import { Screen } from '../../shared/components/Screen';
import { TabHeader } from '../../shared/components/TabHeader';
import { useStrings } from '../../shared/i18n/use-strings';
import { useAppNavigation, type TabRoutes } from '../../shared/routes';
import { IconButton } from '../../shared/ui/IconButton';
import { useAppState } from '../../store/hooks';
import { Timetable } from './Timetable';

/** Counts the deep links. Each brings a new params object, even if it repeats the previous link. */
function useLinkCount(params: TabRoutes['Timetable']): number {
  const [lastLink, setLastLink] = useState({ params, count: 0 });
  if (params?.stage !== undefined && params !== lastLink.params) setLastLink({ params, count: lastLink.count + 1 });
  return lastLink.count;
}

export function TimetableScreen() {
  const strings = useStrings();
  const navigation = useAppNavigation();
  const { params } = useRoute<RouteProp<TabRoutes, 'Timetable'>>();
  const linkCount = useLinkCount(params);
  const schedule = useAppState((state) => state.schedule);
  return (
    <Screen>
      <TabHeader title={strings.tabs.timetable} isFullWidth>
        <IconButton icon="search" label={strings.search.title} onPress={() => navigation.navigate('Search')} />
      </TabHeader>
      <OfflineChip />
      {schedule ? (
        // A deep link remounts the grid: the current day, at now, on the linked stage.
        <Timetable key={linkCount} schedule={schedule} linkedStageId={params?.stage} />
      ) : (
        <SchedulePlaceholder skeleton="grid" />
      )}
    </Screen>
  );
}
