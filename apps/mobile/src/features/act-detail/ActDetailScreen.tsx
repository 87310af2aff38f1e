import { isAct } from '@mikor/schedule';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { BackButton } from '../../shared/components/BackButton';
import { EmptyState } from '../../shared/components/EmptyState';
import { HeaderBar } from '../../shared/components/HeaderBar';
import { SchedulePlaceholder } from '../../shared/components/SchedulePlaceholder';
import { Screen } from '../../shared/components/Screen';
import { useStrings } from '../../shared/i18n/use-strings';
import { useAppNavigation, type StackRoutes } from '../../shared/routes';
import { Button } from '../../shared/ui/Button';
import { useAppState } from '../../store/hooks';
import { ActDetail } from './ActDetail';

function RemovedAct() {
  const strings = useStrings();
  const navigation = useAppNavigation();
  return (
    <EmptyState sky="dusk" icon="removed" title={strings.act.removed} message={strings.act.removedHint}>
      <Button
        variant="secondary"
        label={strings.common.openTimetable}
        onPress={() => navigation.popTo('Tabs', { screen: 'Timetable' })}
      />
    </EmptyState>
  );
}

export function ActDetailScreen() {
  const { params } = useRoute<RouteProp<StackRoutes, 'ActDetail'>>();
  const schedule = useAppState((state) => state.schedule);
  const set = schedule?.setsById.get(params.setId);
  if (schedule && set && isAct(set)) return <ActDetail schedule={schedule} act={set} />;
  return (
    <Screen>
      <HeaderBar>
        <BackButton />
      </HeaderBar>
      {schedule ? <RemovedAct /> : <SchedulePlaceholder skeleton="cards" />}
    </Screen>
  );
}
