import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/use-theme';
import { ICON_PATHS } from './icon-paths';

export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 -960 960 960">
        <Path d={ICON_PATHS[name]} fill={color ?? colors.text} />
      </Svg>
    </View>
  );
}
