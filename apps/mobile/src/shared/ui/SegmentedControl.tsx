import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppText } from './AppText';
import { layoutStyles } from './layout-styles';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.divider }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.selectedSegment }]}>
              <AppText
                style={layoutStyles.centredText}
                variant="gridTitle"
                weight="semibold"
                color={isSelected ? colors.text : colors.textSecondary}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.chip },
  target: { flex: 1, minWidth: 54, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, paddingHorizontal: 4, borderRadius: 9, alignItems: 'center', justifyContent: 'center' },
});
