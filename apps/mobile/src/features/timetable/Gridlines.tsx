import type { DayLayout, Gridline } from '@mikor/schedule';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../shared/theme/use-theme';
import { LINE_LENGTH, LineLayer } from './LineLayer';

function createPath(gridlines: Gridline[]): string {
  return gridlines.map(({ top }) => `M0 ${top}h${LINE_LENGTH}`).join('');
}

export const Gridlines = memo(function Gridlines({ layout, width }: { layout: DayLayout; width: number }) {
  const { colors } = useTheme();
  const hourLines = layout.gridlines.filter((gridline) => gridline.isFullHour);
  return (
    <LineLayer top={0} width={width} height={layout.height + 1}>
      <Path d={createPath(layout.gridlines)} stroke={colors.text} strokeOpacity={0.04} />
      <Path d={createPath(hourLines)} stroke={colors.text} strokeOpacity={0.04} />
    </LineLayer>
  );
});
