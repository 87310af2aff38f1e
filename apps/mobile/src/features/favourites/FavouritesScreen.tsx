import { OfflineChip } from '../../shared/components/OfflineChip';
import { SchedulePlaceholder } from '../../shared/components/SchedulePlaceholder';
import { Screen } from '../../shared/components/Screen';
import { TabHeader } from '../../shared/components/TabHeader';
import { useStrings } from '../../shared/i18n/use-strings';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { useAppState } from '../../store/hooks';
import { FavouriteList } from './FavouriteList';
import { UndoBar } from './UndoBar';
import { useRemoval } from './use-removal';

export function FavouritesScreen() {
  const strings = useStrings();
  const schedule = useAppState((state) => state.schedule);
  const { removedAct, removeAct, undoRemoval } = useRemoval();
  return (
    <Screen>
      <TabHeader title={strings.tabs.favourites} />
      <OfflineChip style={layoutStyles.column} />
      {schedule ? <FavouriteList schedule={schedule} onRemove={removeAct} /> : <SchedulePlaceholder skeleton="rows" />}
      {removedAct && <UndoBar act={removedAct} onUndo={undoRemoval} />}
    </Screen>
  );
}
