import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Sky } from '../sky/Sky';
import { SKY_PALETTES, type SkyName } from '../sky/sky-palettes';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { layoutStyles } from '../ui/layout-styles';

const ILLUSTRATION_SIZE = 150;
/** Wider than the circle, so that the palms stay inside its edge. */
const SKY_WIDTH = 230;

interface EmptyStateProps {
  sky: SkyName;
  icon: IconName;
  title: string;
  message: string;
  /** The button that says what to do next. */
  children: ReactNode;
}

export function EmptyState({ sky, icon, title, message, children }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[layoutStyles.column, styles.content]}>
      <View style={styles.illustration}>
        <View style={styles.sky}>
          <Sky name={sky} width={SKY_WIDTH} />
        </View>
        <View style={styles.icon}>
          <Icon name={icon} size={44} color={SKY_PALETTES[sky].textColor} />
        </View>
      </View>
      <AppText role="heading" variant="heading" style={layoutStyles.centredText}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} style={layoutStyles.centredText}>
        {message}
      </AppText>
      <View style={styles.action}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 8 },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    marginBottom: 14,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  sky: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: SKY_WIDTH,
    height: SKY_WIDTH,
    transformOrigin: 'bottom right',
    transform: [{ scale: ILLUSTRATION_SIZE / SKY_WIDTH }],
  },
  icon: { position: 'absolute', left: 53, top: 24 },
  action: { marginTop: 14, minWidth: 170, maxWidth: '100%' },
});
