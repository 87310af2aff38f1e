import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../shared/i18n/use-strings';
import { RADIUS } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/use-theme';
import { Icon } from '../../shared/ui/Icon';
import { iconButtonStyles } from '../../shared/ui/IconButton';
import { Touchable } from '../../shared/ui/Touchable';

interface PagerButtonProps {
  side: 'left' | 'right';
  label: string;
  isEnabled: boolean;
  onPress: () => void;
}

function PagerButton({ side, label, isEnabled, onPress }: PagerButtonProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.corner, { [side]: 0, backgroundColor: colors.background }]}>
      <Touchable aria-label={label} disabled={!isEnabled} onPress={onPress} style={iconButtonStyles.target}>
        <View style={[styles.circle, side === 'left' && styles.mirrored, { backgroundColor: colors.surface }]}>
          <Icon name="chevronRight" size={22} color={isEnabled ? colors.text : colors.switchTrack} />
        </View>
      </Touchable>
    </View>
  );
}

interface ColumnPagerProps {
  columnCount: number;
  visibleCount: number;
  leadingIndex: number;
  onSelectColumn: (columnIndex: number) => void;
}

/** Two buttons at the ends of the stage header, which move the columns by one viewport. */
export function ColumnPager({ columnCount, visibleCount, leadingIndex, onSelectColumn }: ColumnPagerProps) {
  const strings = useStrings();
  const maxLeadingIndex = columnCount - visibleCount;
  if (maxLeadingIndex === 0) return null;
  return (
    <>
      <PagerButton
        side="left"
        label={strings.timetable.previousStages}
        isEnabled={leadingIndex > 0}
        onPress={() => onSelectColumn(Math.max(0, leadingIndex - visibleCount))}
      />
      <PagerButton
        side="right"
        label={strings.timetable.nextStages}
        isEnabled={leadingIndex < maxLeadingIndex}
        onPress={() => onSelectColumn(Math.min(maxLeadingIndex, leadingIndex + visibleCount))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0 },
  circle: { padding: 4, borderRadius: RADIUS.pill },
  mirrored: { transform: [{ scaleX: -1 }] },
});
