import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/use-theme';
import { AppText } from './AppText';
import { cardStyles } from './Card';
import { Icon, type IconName } from './Icon';

interface ValueRowProps {
  label: string;
  value: string;
  icon?: IconName;
  valueColor?: string;
}

/** A card row whose value moves below its label when the two do not fit side by side. */
export function ValueRow({ label, value, icon, valueColor }: ValueRowProps) {
  const { colors } = useTheme();
  return (
    <View accessible style={cardStyles.row}>
      {icon && <Icon name={icon} size={20} color={colors.textSecondary} />}
      <View style={styles.texts}>
        <AppText color={colors.textSecondary} style={styles.text}>
          {label}
        </AppText>
        <AppText weight="semibold" color={valueColor} style={styles.text}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  text: { flexShrink: 1 },
});
