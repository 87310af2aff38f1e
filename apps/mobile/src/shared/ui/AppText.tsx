import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS, type FontWeight, type TextVariant } from '../theme/text-styles';
import { useTheme } from '../theme/use-theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  /** Tabular figures, for times and counters. */
  isNumeric?: boolean;
}

export function AppText({ variant = 'body', weight, color, isNumeric, style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  const { maxScale, weight: defaultWeight } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        sizeStyles[variant],
        weightStyles[weight ?? defaultWeight],
        { color: color ?? colors.text },
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  numeric: { fontVariant: ['tabular-nums'] },
});

// On the web, a registered style is compiled once, and an inline style on every render.
const sizeStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([name, { fontSize, lineHeight }]) => [name, { fontSize, lineHeight }]),
  ),
);
const weightStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(FONT_FAMILIES).map(([name, fontFamily]) => [name, { fontFamily }])),
);
