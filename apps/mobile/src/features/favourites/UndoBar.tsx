import { getSetTitle, type ScheduleSet } from '@mikor/schedule';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../shared/i18n/use-strings';
import { RADIUS } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { layoutStyles } from '../../shared/ui/layout-styles';
import { Touchable } from '../../shared/ui/Touchable';
import { useAnnouncement } from '../../shared/ui/use-announcement';

export function UndoBar({ act, onUndo }: { act: ScheduleSet; onUndo: () => void }) {
  const strings = useStrings();
  const { colors } = useTheme();
  const message = strings.favourites.formatRemoved(getSetTitle(act, strings.language));
  useAnnouncement(message);
  return (
    <View style={[layoutStyles.paddedColumn, styles.container]}>
      <View style={[styles.bar, { backgroundColor: colors.text }]}>
        <AppText color={colors.background} maxFontSizeMultiplier={1.4} numberOfLines={2} style={styles.message}>
          {message}
        </AppText>
        <Touchable onPress={onUndo} style={styles.undo}>
          <AppText weight="bold" maxFontSizeMultiplier={1.4} color={colors.background}>
            {strings.favourites.undo}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 4, paddingBottom: 12 },
  bar: { minHeight: 48, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.button },
  message: { flex: 1, paddingLeft: 16, paddingVertical: 8 },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 16 },
});
