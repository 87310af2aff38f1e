import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { FIXED_COLORS, RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppText } from './AppText';
import { cardStyles } from './Card';
import { startSpring } from './motion';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A card row that is one switch, so its whole area is the touch target. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps) {
  const { colors, stageColors } = useTheme();
  const [thumbOffset] = useState(() => new Animated.Value(isOn ? THUMB_TRAVEL : 0));
  useEffect(() => startSpring(thumbOffset, isOn ? THUMB_TRAVEL : 0, 0), [isOn, thumbOffset]);

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      style={cardStyles.row}
    >
      <View style={styles.texts}>
        <AppText weight="semibold">{label}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {hint}
        </AppText>
      </View>
      <View style={[styles.track, { backgroundColor: isOn ? stageColors[0].solid : colors.switchTrack }]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX: thumbOffset }] }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 1 },
  track: { width: 30 + THUMB_TRAVEL, padding: 2, borderRadius: RADIUS.pill },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: FIXED_COLORS.light },
});
