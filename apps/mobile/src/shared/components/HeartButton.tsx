import { getSetTitle, type ScheduleSet } from '@mikor/schedule';
import { updateFavourite } from '../../store/favourites';
import { useIsFavourite, useRuntime } from '../../store/hooks';
import { useStrings } from '../i18n/use-strings';
import { useTheme } from '../theme/use-theme';
import { iconButtonStyles } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { SpringHeart } from './SpringHeart';

interface HeartButtonProps {
  act: ScheduleSet;
  /** Replaces the plain toggle. */
  onPress?: () => void;
}

export function HeartButton({ act, onPress }: HeartButtonProps) {
  const runtime = useRuntime();
  const strings = useStrings();
  const { colors } = useTheme();
  const isFavourite = useIsFavourite(act.id);
  const formatLabel = isFavourite ? strings.act.formatRemoveFavourite : strings.act.formatAddFavourite;
  return (
    <Touchable
      aria-label={formatLabel(getSetTitle(act, strings.language))}
      onPress={onPress ?? (() => updateFavourite(runtime, act.id, !isFavourite))}
      style={iconButtonStyles.target}
    >
      <SpringHeart isFilled={isFavourite} color={isFavourite ? colors.accent : colors.textSecondary} />
    </Touchable>
  );
}
