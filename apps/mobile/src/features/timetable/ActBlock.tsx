import { getSetTitle, type ScheduleSet } from '@mikor/schedule';
import { Pressable, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { formatTimeRange, joinLabelParts } from '../../shared/i18n/format';
import { useStrings } from '../../shared/i18n/use-strings';
import { RADIUS } from '../../shared/theme/tokens';
import { useStageColors, useTheme } from '../../shared/theme/use-theme';
import { touchableStyles } from '../../shared/ui/Touchable';
import { useIsFavourite } from '../../store/hooks';
import { ActLabel, type LabelColors } from './ActLabel';
import { layerStyles, type BlockFrame } from './grid-layers';
import { computeLabelLayout } from './label-layout';
import { StickyLabel } from './StickyLabel';

interface ActBlockProps {
  act: ScheduleSet;
  stageName: string;
  frame: BlockFrame;
  fontScale: number;
  scrollY: SharedValue<number>;
  onPress: (setId: string) => void;
}

/** Subscribes to its own favourite state, so a heart renders this block alone. */
export function ActBlock({ act, stageName, frame, fontScale, scrollY, onPress }: ActBlockProps) {
  const strings = useStrings();
  const { colors } = useTheme();
  const { solid, tint } = useStageColors(act.stageId);
  const isFavourite = useIsFavourite(act.id);
  const title = getSetTitle(act, strings.language);
  const layout = computeLabelLayout(frame.width, frame.height, fontScale);
  const labelColors: LabelColors = isFavourite
    ? { fill: solid, title: colors.textOnSolid, time: colors.textOnSolid, genre: colors.textOnSolid }
    : { fill: tint, title: colors.text, time: solid, genre: colors.textSecondary };
  const label = <ActLabel act={act} title={title} isFavourite={isFavourite} layout={layout} colors={labelColors} />;

  return (
    <>
      <View style={[layerStyles.fills, styles.block, frame, { backgroundColor: labelColors.fill }]} />
      <Pressable
        role="button"
        aria-label={joinLabelParts(title, stageName, formatTimeRange(act), isFavourite && strings.act.favourite)}
        onPress={() => onPress(act.id)}
        style={({ pressed }) => [
          layerStyles.labels,
          styles.block,
          frame,
          pressed && [touchableStyles.pressed, { backgroundColor: colors.background }],
        ]}
      >
        {layout.arrangement === 'stacked' ? (
          <StickyLabel frame={frame} scrollY={scrollY}>
            {label}
          </StickyLabel>
        ) : (
          label
        )}
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({ block: { borderRadius: RADIUS.block, overflow: 'hidden' } });
