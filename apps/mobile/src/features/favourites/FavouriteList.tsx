import { findClashes, getTodayDate, type Schedule, type ScheduleSet } from '@mikor/schedule';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { buildDayListItems, type DayListItem } from '../../shared/components/day-list-items';
import { DayHeading } from '../../shared/components/DayHeading';
import { EmptyState } from '../../shared/components/EmptyState';
import { useStrings } from '../../shared/i18n/use-strings';
import { useAppNavigation } from '../../shared/routes';
import { SCREEN_MARGIN } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { useFavouriteActs, useNow } from '../../store/hooks';
import { FavouriteRow } from './FavouriteRow';

// Layout transitions follow the system's Reduce Motion setting by default.
const ROW_TRANSITION = LinearTransition.duration(200);

function NoFavourites() {
  const strings = useStrings();
  const navigation = useAppNavigation();
  return (
    <EmptyState sky="dusk" icon="heartFilled" title={strings.favourites.empty} message={strings.favourites.emptyHint}>
      <Button
        variant="secondary"
        label={strings.common.openTimetable}
        onPress={() => navigation.navigate('Tabs', { screen: 'Timetable' })}
      />
    </EmptyState>
  );
}

interface FavouriteListProps {
  schedule: Schedule;
  onRemove: (act: ScheduleSet) => void;
}

export function FavouriteList({ schedule, onRemove }: FavouriteListProps) {
  const strings = useStrings();
  const acts = useFavouriteActs(schedule);
  const clashes = useMemo(() => findClashes(acts), [acts]);
  const now = useNow();
  const today = getTodayDate(schedule, now);
  const [showsEarlierDays, setShowsEarlierDays] = useState(false);
  if (acts.length === 0) return <NoFavourites />;

  // Earlier days are collapsed, so that the list opens on tonight. An act of theirs that is still running stays.
  const remainingActs = acts.filter((act) => act.festivalDay >= today || act.endsAt > now);
  const visibleActs = showsEarlierDays || remainingActs.length === 0 ? acts : remainingActs;
  const collapsedCount = acts.length - visibleActs.length;

  function renderItem({ item }: { item: DayListItem }) {
    if (item.type === 'day') return <DayHeading schedule={schedule} date={item.date} />;
    const clashCount = clashes.get(item.act.id)?.length ?? 0;
    return <FavouriteRow schedule={schedule} act={item.act} clashCount={clashCount} onRemove={onRemove} />;
  }

  return (
    <Animated.FlatList
      data={buildDayListItems(visibleActs)}
      renderItem={renderItem}
      itemLayoutAnimation={ROW_TRANSITION}
      initialNumToRender={14}
      contentContainerStyle={[layoutStyles.column, styles.content]}
      ListHeaderComponent={
        collapsedCount > 0 ? (
          <Button
            variant="secondary"
            label={strings.favourites.formatShowEarlier(collapsedCount)}
            onPress={() => setShowsEarlierDays(true)}
            style={styles.showEarlier}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 20 },
  showEarlier: { marginHorizontal: SCREEN_MARGIN },
});
