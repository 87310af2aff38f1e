import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { DARK_THEME, FIXED_COLORS } from '../../shared/theme/tokens';

const SIZE = 92;

/** The shapes of `artwork/app-icon.svg`. */
export function AppMark() {
  const [first, second, third] = DARK_THEME.stageColors;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 1024 1024">
        <Rect x={196} y={232} width={184} height={372} rx={44} fill={first.solid} />
        <Rect x={196} y={636} width={184} height={156} rx={44} fill={first.solid} opacity={0.45} />
        <Rect x={420} y={232} width={184} height={140} rx={44} fill={second.solid} opacity={0.45} />
        <Rect x={420} y={404} width={184} height={388} rx={44} fill={second.solid} />
        <Rect x={644} y={300} width={184} height={400} rx={44} fill={third.solid} />
        <Rect x={140} y={499} width={744} height={26} rx={13} fill={FIXED_COLORS.light} />
        <Circle cx={150} cy={512} r={38} fill={FIXED_COLORS.light} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 24, borderWidth: 1, borderColor: '#FFFFFF55', backgroundColor: '#2B1F6399' },
});
