import { StyleSheet } from 'react-native';
import { NowScreen } from '../../features/now/NowScreen';
import { useStrings } from '../../shared/i18n/use-strings';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';

/** One line replaces the phone's first-launch notice. Settings has the full text and the official links. */
export function NowPage() {
  const strings = useStrings();
  const { colors } = useTheme();
  return (
    <>
      <NowScreen />
      <AppText
        variant="gridDetail"
        weight="regular"
        color={colors.textSecondary}
        style={[styles.notice, { borderColor: colors.divider }]}
      >
        {strings.notice.summary}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 8, paddingVertical: 6, borderTopWidth: 1, textAlign: 'center' },
});
