import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && touchableStyles.pressed]} {...props} />;
}

export const touchableStyles = StyleSheet.create({ pressed: { opacity: 0.55 } });
