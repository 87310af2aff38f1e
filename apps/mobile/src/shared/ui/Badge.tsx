import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/use-theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color: string;
  backgroundColor: string;
}

export function Badge({ label, icon, color, backgroundColor }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="gridDetail" maxFontSizeMultiplier={1.6} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function WarningBadge(props: Pick<BadgeProps, 'label' | 'icon'>) {
  const { colors } = useTheme();
  return <Badge {...props} color={colors.warning} backgroundColor={colors.warningSurface} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
});
