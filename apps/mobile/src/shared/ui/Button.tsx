import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, type ColorToken } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'text', foreground: 'background' },
  secondary: { background: 'surface', foreground: 'text' },
  accent: { background: 'accent', foreground: 'textOnSolid' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  renderIcon?: (color: string) => ReactNode;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', renderIcon, isBusy = false, style }: ButtonProps) {
  const { colors } = useTheme();
  const foreground = colors[VARIANTS[variant].foreground];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[VARIANTS[variant].background] }, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={foreground} /> : renderIcon?.(foreground)}
      <AppText variant="bodyLarge" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 24,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
