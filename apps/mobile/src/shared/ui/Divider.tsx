import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/use-theme';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.divider }} />;
}
