import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../store/hooks';
import { updatePrefs } from '../../store/prefs';
import { useStrings } from '../i18n/use-strings';
import { useTheme } from '../theme/use-theme';
import { AppText } from '../ui/AppText';
import { iconButtonStyles } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

/** Shows the language that a tap switches to. */
export function LanguageToggle({ color }: { color?: string }) {
  const runtime = useRuntime();
  const strings = useStrings();
  const { colors } = useTheme();
  const otherLanguage = strings.language === 'hu' ? 'en' : 'hu';
  return (
    <Touchable
      aria-label={strings.common.switchLanguage}
      onPress={() => updatePrefs(runtime, { language: otherLanguage })}
      style={iconButtonStyles.target}
    >
      <View style={[styles.outline, { borderColor: color ?? colors.text }]}>
        <AppText variant="gridDetail" weight="bold" color={color}>
          {otherLanguage.toUpperCase()}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: {
    minWidth: 30,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderWidth: 1.5,
    borderRadius: 8,
    alignItems: 'center',
  },
});
