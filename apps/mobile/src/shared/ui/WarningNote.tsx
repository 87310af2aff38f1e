import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

interface WarningNoteProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function WarningNote({ message, action }: WarningNoteProps) {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={styles.note}>
      <View style={styles.message}>
        <Icon name="warning" size={16} color={colors.warning} />
        <AppText variant="caption" color={colors.warning} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="caption" weight="bold" color={colors.warning} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 2 },
  message: { flexGrow: 1, flexBasis: 180, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
  text: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, paddingLeft: 24, justifyContent: 'center', flexShrink: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});
