import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { BackButton } from '../../shared/components/BackButton';
import { HeaderBar } from '../../shared/components/HeaderBar';
import { SchedulePlaceholder } from '../../shared/components/SchedulePlaceholder';
import { Screen } from '../../shared/components/Screen';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { useAppState } from '../../store/hooks';
import { QueryInput } from './QueryInput';
import { SearchResults } from './SearchResults';

export function SearchScreen() {
  const schedule = useAppState((state) => state.schedule);
  const [query, setQuery] = useState('');
  return (
    <Screen>
      {/* Android needs the padding too: an edge-to-edge window does not resize for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <HeaderBar>
          <BackButton />
          <QueryInput query={query} onChange={setQuery} />
        </HeaderBar>
        {schedule ? (
          <SearchResults schedule={schedule} query={query} onClearQuery={() => setQuery('')} />
        ) : (
          <SchedulePlaceholder skeleton="rows" />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
