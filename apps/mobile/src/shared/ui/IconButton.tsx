import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: string;
}

export function IconButton({ icon, label, onPress, size, color }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={iconButtonStyles.target}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

export const iconButtonStyles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
