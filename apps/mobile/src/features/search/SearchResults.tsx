import { buildSearchIndex, searchActs, type Schedule, type ScheduleSet } from '@mikor/schedule';
import { memo, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, Keyboard, Platform, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActRow } from '../../shared/components/ActRow';
import { buildDayListItems, type DayListItem } from '../../shared/components/day-list-items';
import { DayHeading } from '../../shared/components/DayHeading';
import { EmptyState } from '../../shared/components/EmptyState';
import { HeartButton } from '../../shared/components/HeartButton';
import { useStrings } from '../../shared/i18n/use-strings';
import { Button } from '../../shared/ui/Button';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { GenreChips } from './GenreChips';

// On the web, `on-drag` also reacts to the scroll that a keystroke causes, and would blur the field.
const KEYBOARD_DISMISS_PROPS: ScrollViewProps =
  Platform.OS === 'web' ? { onTouchMove: Keyboard.dismiss } : { keyboardDismissMode: 'on-drag' };

const ResultRow = memo(function ResultRow({ schedule, act }: { schedule: Schedule; act: ScheduleSet }) {
  return (
    <ActRow schedule={schedule} act={act}>
      <HeartButton act={act} />
    </ActRow>
  );
});

interface SearchResultsProps {
  schedule: Schedule;
  query: string;
  onClearQuery: () => void;
}

export function SearchResults({ schedule, query, onClearQuery }: SearchResultsProps) {
  const strings = useStrings();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<DayListItem>>(null);
  const [chosenGenres, setChosenGenres] = useState<string[]>([]);
  const deferredQuery = useDeferredValue(query);
  const index = useMemo(() => buildSearchIndex(schedule), [schedule]);
  // An update can remove a chosen genre, and with it the chip that would clear the filter.
  const genres = useMemo(() => chosenGenres.filter((genre) => index.genres.includes(genre)), [chosenGenres, index]);
  const items = useMemo(
    () => buildDayListItems(searchActs(index, deferredQuery, genres)),
    [index, deferredQuery, genres],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [deferredQuery, genres]);

  function handleShowAll() {
    setChosenGenres([]);
    onClearQuery();
  }

  return (
    <>
      <GenreChips genres={index.genres} selectedGenres={genres} onChange={setChosenGenres} />
      {items.length === 0 ? (
        <EmptyState sky="dusk" icon="noResults" title={strings.search.noResults} message={strings.search.noResultsHint}>
          <Button variant="secondary" label={strings.search.showAll} onPress={handleShowAll} />
        </EmptyState>
      ) : (
        <FlatList
          ref={listRef}
          data={items}
          renderItem={({ item }) =>
            item.type === 'day' ? (
              <DayHeading schedule={schedule} date={item.date} />
            ) : (
              <ResultRow schedule={schedule} act={item.act} />
            )
          }
          initialNumToRender={14}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          {...KEYBOARD_DISMISS_PROPS}
          contentContainerStyle={[layoutStyles.column, { paddingBottom: insets.bottom }]}
        />
      )}
    </>
  );
}
