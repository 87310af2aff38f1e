import type { Schedule } from '@mikor/schedule';

export interface StageColors {
  solid: string;
  tint: string;
}

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F6F5F2',
  divider: '#E6E4DF',
  text: '#17171A',
  textSecondary: '#66656C',
  textOnSolid: '#FFFFFF',
  accent: '#C91D66',
  destructive: '#D92D27',
  nowLine: '#D92D27',
  warning: '#9A4A06',
  warningSurface: '#FFF3D6',
  selectedSegment: '#FFFFFF',
  switchTrack: '#B9B7B3',
};

export type ColorToken = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorToken, string>;
  stageColors: readonly [StageColors, StageColors, StageColors];
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  stageColors: [
    { solid: '#0A756F', tint: '#DDF3F0' },
    { solid: '#B0460B', tint: '#FDEBDD' },
    { solid: '#5B48C6', tint: '#EBE8FC' },
  ],
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#161618',
    surface: '#222225',
    divider: '#343438',
    text: '#F5F4F1',
    textSecondary: '#A3A2A9',
    textOnSolid: '#161618',
    accent: '#FF6FA8',
    destructive: '#FF6259',
    nowLine: '#FF6259',
    warning: '#F7C35F',
    warningSurface: '#382C12',
    selectedSegment: '#55555B',
    switchTrack: '#55555B',
  },
  stageColors: [
    { solid: '#3CCBBE', tint: '#16332F' },
    { solid: '#F59A57', tint: '#3A2618' },
    { solid: '#A99BFA', tint: '#292448' },
  ],
};

/** For surfaces that are the same in both themes: the skies and the QR code. */
export const FIXED_COLORS = { light: '#FFFFFF', dark: '#17171A' };

export const RADIUS = { card: 16, button: 14, chip: 12, block: 8, pill: 999 };
export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
/** Tablets and desktop browsers centre lists and cards at this width. */
export const MAX_CONTENT_WIDTH = 680;

/** Stage colours follow `sortOrder` and repeat. */
export function getStageColorIndex(schedule: Schedule, stageId: string): number {
  return schedule.stages.findIndex((stage) => stage.id === stageId) % LIGHT_THEME.stageColors.length;
}
