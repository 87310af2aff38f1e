import { useColorScheme } from 'react-native';
import { useAppState } from '../../store/hooks';
import { DARK_THEME, getStageColorIndex, LIGHT_THEME, type StageColors, type Theme } from './tokens';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useStageColors(stageId: string): StageColors {
  const { stageColors } = useTheme();
  const schedule = useAppState((state) => state.schedule);
  return (schedule && stageColors[getStageColorIndex(schedule, stageId)]) ?? stageColors[0];
}
