import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../ui/layout-styles';
import { useIsWideLayout } from '../ui/wide-layout';

const MARGIN_BELOW_SITE_HEADER = 12;

interface HeaderBarProps {
  children: ReactNode;
  /** Spans the window instead of the centred column. */
  isFullWidth?: boolean;
}

/** The row of controls below the status bar. */
export function HeaderBar({ children, isFullWidth }: HeaderBarProps) {
  const insets = useSafeAreaInsets();
  const marginTop = useIsWideLayout() ? MARGIN_BELOW_SITE_HEADER : insets.top;
  return <View style={[!isFullWidth && layoutStyles.column, styles.bar, { marginTop }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center' },
});
