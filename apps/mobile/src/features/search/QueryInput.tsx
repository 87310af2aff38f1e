import { StyleSheet, TextInput, View } from 'react-native';
import { useStrings } from '../../shared/i18n/use-strings';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../shared/theme/text-styles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/use-theme';
import { HAS_MOUSE } from '../../shared/ui/has-mouse';
import { Icon } from '../../shared/ui/Icon';
import { IconButton } from '../../shared/ui/IconButton';

export function QueryInput({ query, onChange }: { query: string; onChange: (query: string) => void }) {
  const strings = useStrings();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search" size={20} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={strings.search.title}
        value={query}
        onChangeText={onChange}
        placeholder={strings.search.placeholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        // Blurring only serves to close an on-screen keyboard. react-native-web has no `submitBehavior`.
        blurOnSubmit={!HAS_MOUSE}
        maxFontSizeMultiplier={1.5}
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          size={20}
          color={colors.textSecondary}
          label={strings.search.clear}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: 10,
    paddingLeft: 12,
    borderRadius: RADIUS.chip,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    paddingVertical: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.bodyLarge.fontSize,
  },
});
