import { getGridOffset, isRunning, type FestivalDay } from '@mikor/schedule';
import { Line } from 'react-native-svg';
import { useTheme } from '../../shared/theme/use-theme';
import { useNow } from '../../store/hooks';
import { LINE_LENGTH, LineLayer } from './LineLayer';

export const NOW_LINE_THICKNESS = 2;

export function NowLine({ day, width }: { day: FestivalDay; width: number }) {
  const { colors } = useTheme();
  const now = useNow();
  if (!isRunning(day, now)) return null;

  const centre = NOW_LINE_THICKNESS / 2;
  return (
    <LineLayer top={getGridOffset(day, now) - centre} width={width} height={NOW_LINE_THICKNESS}>
      <Line x1={0} x2={LINE_LENGTH} y1={centre} y2={centre} stroke={colors.nowLine} strokeWidth={NOW_LINE_THICKNESS} />
    </LineLayer>
  );
}
