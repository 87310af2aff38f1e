import type { ColumnBlock } from '@mikor/schedule';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { formatTimeRange, joinLabelParts } from '../../shared/i18n/format';
import { useStrings } from '../../shared/i18n/use-strings';
import { RADIUS } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/use-theme';
import { AppText } from '../../shared/ui/AppText';
import { layerStyles, type BlockFrame } from './grid-layers';
import { computeLabelLayout } from './label-layout';
import { StickyLabel } from './StickyLabel';

const HATCH_SPACING = 9;
const MIN_LABELLED_HEIGHT = 21;

function createHatchPath({ width, height }: BlockFrame): string {
  const lineCount = Math.ceil((width + height) / HATCH_SPACING);
  return Array.from({ length: lineCount }, (_, index) => `M0 ${index * HATCH_SPACING}l${width} ${-width}`).join('');
}

interface BreakBlockProps {
  block: ColumnBlock;
  stageName: string;
  frame: BlockFrame;
  fontScale: number;
  scrollY: SharedValue<number>;
}

export function BreakBlock({ block, stageName, frame, fontScale, scrollY }: BreakBlockProps) {
  const strings = useStrings();
  const { colors } = useTheme();
  const { arrangement } = computeLabelLayout(frame.width, frame.height, fontScale);
  const isLabelled = frame.height >= MIN_LABELLED_HEIGHT;
  const label = (
    <AppText
      variant="gridDetail"
      color={colors.textSecondary}
      numberOfLines={1}
      style={[styles.label, arrangement === 'stacked' && styles.stackedLabel, { backgroundColor: colors.background }]}
    >
      {strings.timetable.break}
    </AppText>
  );

  return (
    <>
      <View aria-hidden style={[layerStyles.fills, styles.fill, frame]}>
        <Svg width={frame.width} height={frame.height}>
          <Path d={createHatchPath(frame)} stroke={colors.divider} strokeWidth={1.5} strokeOpacity={0.7} />
        </Svg>
      </View>
      {isLabelled && (
        <View
          accessible
          role="group"
          aria-label={joinLabelParts(strings.timetable.break, stageName, formatTimeRange(block))}
          style={[layerStyles.labels, frame, arrangement === 'inline' && styles.centred]}
        >
          {arrangement === 'stacked' ? (
            <StickyLabel frame={frame} scrollY={scrollY}>
              {label}
            </StickyLabel>
          ) : (
            label
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { borderRadius: RADIUS.block, overflow: 'hidden' },
  label: { alignSelf: 'flex-start', marginHorizontal: 4, paddingHorizontal: 4, borderRadius: 4 },
  stackedLabel: { marginVertical: 6 },
  centred: { justifyContent: 'center' },
});
