import { ScrollView, StyleSheet, View } from 'react-native';
import { useStrings } from '../../shared/i18n/use-strings';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { HAS_MOUSE } from '../../shared/ui/has-mouse';
import { Icon } from '../../shared/ui/Icon';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { Touchable } from '../../shared/ui/Touchable';
import { useIsWideLayout } from '../../shared/ui/wide-layout';

interface GenreChipsProps {
  genres: string[];
  selectedGenres: string[];
  onChange: (selectedGenres: string[]) => void;
}

export function GenreChips({ genres, selectedGenres, onChange }: GenreChipsProps) {
  const strings = useStrings();
  const { colors } = useTheme();
  const isWide = useIsWideLayout();
  if (genres.length === 0) return null;

  return (
    <View role="group" aria-label={strings.search.genres} style={layoutStyles.column}>
      <ScrollView
        horizontal={!isWide}
        style={isWide && styles.wrappingScrollView}
        showsHorizontalScrollIndicator={HAS_MOUSE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, isWide && styles.wrappingChips]}
      >
        {genres.map((genre) => {
          const isSelected = selectedGenres.includes(genre);
          const otherGenres = selectedGenres.filter((selectedGenre) => selectedGenre !== genre);
          return (
            <Touchable
              key={genre}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? otherGenres : [...otherGenres, genre])}
              style={styles.target}
            >
              <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
                {isSelected && <Icon name="check" size={16} color={colors.background} />}
                <AppText
                  variant="caption"
                  weight="semibold"
                  color={isSelected ? colors.background : colors.textSecondary}
                >
                  {genre}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SCREEN_MARGIN, gap: 6 },
  // Half a row shows that more genres follow.
  wrappingScrollView: { maxHeight: 3.5 * MIN_TOUCH_SIZE },
  wrappingChips: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 0 },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
  },
});
