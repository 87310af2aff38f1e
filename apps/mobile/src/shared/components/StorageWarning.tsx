import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState, useRuntime } from '../../store/hooks';
import { dismissStorageWarning, retryFailedSaves } from '../../store/persistence';
import { useStrings } from '../i18n/use-strings';
import { SCREEN_MARGIN } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { IconButton } from '../ui/IconButton';
import { layoutStyles } from '../ui/layout-styles';
import { WarningNote } from '../ui/WarningNote';

export function StorageWarning() {
  const runtime = useRuntime();
  const strings = useStrings();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isVisible = useAppState(
    (state) => Object.keys(state.failedSaves).length > 0 && !state.isStorageWarningDismissed,
  );
  if (!isVisible) return null;

  return (
    <View style={{ backgroundColor: colors.warningSurface, paddingBottom: isAboveTabBar ? 0 : insets.bottom }}>
      <View style={[layoutStyles.column, styles.content]}>
        <View style={layoutStyles.fill}>
          <WarningNote
            message={strings.errors.storage}
            action={{ label: strings.common.retry, onPress: () => void retryFailedSaves(runtime) }}
          />
        </View>
        <IconButton
          icon="close"
          size={20}
          color={colors.warning}
          label={strings.common.dismiss}
          onPress={() => dismissStorageWarning(runtime)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_MARGIN, paddingRight: 4, gap: 4 },
});
