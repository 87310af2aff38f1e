import { formatBudapestTime, type Instant } from '@mikor/schedule';
import { FIXED_COLORS } from '../theme/tokens';

export type SkyName = 'day' | 'dusk' | 'night';

interface SkyPalette {
  /** From top to bottom. */
  gradient: [string, string, string];
  /** From back to front. */
  dunes: [string, string, string];
  palms: string;
  /** The night has a moon instead. */
  sun?: { color: string; centreY: number };
  starCount: number;
  /** Stars stay above this height. */
  starLimitY: number;
  textColor: string;
}

/** The colours of `artwork/sky-*.svg`. */
export const SKY_PALETTES: Record<SkyName, SkyPalette> = {
  day: {
    gradient: ['#7CC8E6', '#B3E0EA', '#FDEBCF'],
    dunes: ['#F5C58A', '#EBA262', '#D9793A'],
    palms: '#0B5F5A',
    sun: { color: '#FFF6DC', centreY: 352 },
    starCount: 0,
    starLimitY: 0,
    textColor: FIXED_COLORS.dark,
  },
  dusk: {
    gradient: ['#2E2270', '#66397F', '#F58B5B'],
    dunes: ['#C8566A', '#8F3A6B', '#55285F'],
    palms: '#2A1740',
    sun: { color: '#FFDDA1', centreY: 372 },
    starCount: 22,
    starLimitY: 170,
    textColor: FIXED_COLORS.light,
  },
  night: {
    gradient: ['#0E1030', '#1E1B4D', '#3A2F7A'],
    dunes: ['#39306F', '#2A2456', '#1C193C'],
    palms: '#0C0B1F',
    starCount: 60,
    starLimitY: 340,
    textColor: FIXED_COLORS.light,
  },
};

export function getSkyName(now: Instant): SkyName {
  const time = formatBudapestTime(now);
  if (time < '06:00' || time >= '21:30') return 'night';
  return time < '18:00' ? 'day' : 'dusk';
}
