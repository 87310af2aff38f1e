import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { useTheme } from '../theme/use-theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface SectionTitleProps {
  title: string;
  color?: string;
  style?: StyleProp<TextStyle>;
}

export function SectionTitle({ title, color, style }: SectionTitleProps) {
  const { colors } = useTheme();
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="caption"
      weight="bold"
      color={color ?? colors.textSecondary}
      style={style}
    >
      {title}
    </AppText>
  );
}

/** A titled card. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} style={styles.title} />
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 6 }, title: { paddingHorizontal: 2 } });
