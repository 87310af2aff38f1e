import { getFestivalPhase, type Schedule } from '@mikor/schedule';
import { SchedulePlaceholder } from '../../shared/components/SchedulePlaceholder';
import { Screen } from '../../shared/components/Screen';
import { TabHeader } from '../../shared/components/TabHeader';
import { useStrings } from '../../shared/i18n/use-strings';
import { useAppState } from '../../store/hooks';
import { CountdownView } from './CountdownView';
import { StagesView } from './StagesView';
import { WindDownView } from './WindDownView';

function PhaseView({ schedule }: { schedule: Schedule }) {
  const phase = useAppState((state) => getFestivalPhase(schedule, state.now));
  if (phase === 'pre') return <CountdownView schedule={schedule} />;
  if (phase === 'post') return <WindDownView schedule={schedule} />;
  return <StagesView schedule={schedule} isOpening={phase === 'opening'} />;
}

export function NowScreen() {
  const strings = useStrings();
  const schedule = useAppState((state) => state.schedule);
  if (schedule) return <PhaseView schedule={schedule} />;
  return (
    <Screen>
      <TabHeader title={strings.tabs.now} />
      <SchedulePlaceholder skeleton="cards" />
    </Screen>
  );
}
