import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState } from '../../store/hooks';
import { useTheme } from '../theme/use-theme';
import { layoutStyles } from '../ui/layout-styles';
import { StorageWarning } from './StorageWarning';

interface ScreenProps {
  children: ReactNode;
  /** Overrides the theme for a screen with a coloured header. */
  hasLightStatusBar?: boolean;
}

export function Screen({ children, hasLightStatusBar }: ScreenProps) {
  const { colors, isDark } = useTheme();
  const isFocused = useIsFocused();
  // In landscape, Android's navigation buttons and the camera cutout are at the sides.
  const { left, right } = useSafeAreaInsets();
  // Until it is accepted, the first-launch notice covers the screens and styles the status bar.
  const isNoticeAccepted = useAppState((state) => state.prefs.noticeAccepted);
  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors.background, paddingLeft: left, paddingRight: right }]}>
      {isFocused && isNoticeAccepted && (
        <StatusBar barStyle={(hasLightStatusBar ?? isDark) ? 'light-content' : 'dark-content'} />
      )}
      {children}
      {isFocused && <StorageWarning />}
    </View>
  );
}
