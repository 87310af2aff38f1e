import { Platform } from 'react-native';

/** Without it, a browser uses a serif font while Pretendard loads and for glyphs that the subsets lack. */
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

/** The PostScript names, which are also the names of the font files. */
export const FONT_FAMILIES = {
  regular: `PretendardStd-Regular${FALLBACK}`,
  semibold: `PretendardStd-SemiBold${FALLBACK}`,
  bold: `PretendardStd-Bold${FALLBACK}`,
};

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Large text and text in fixed geometry follow the system's text size only up to this factor. */
  maxScale: number;
}

export const GRID_MAX_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  countdown: { fontSize: 60, lineHeight: 68, weight: 'bold', maxScale: 1 },
  display: { fontSize: 34, lineHeight: 40, weight: 'bold', maxScale: 1.2 },
  title: { fontSize: 24, lineHeight: 30, weight: 'bold', maxScale: 1.2 },
  heading: { fontSize: 19, lineHeight: 25, weight: 'bold', maxScale: 1.7 },
  bodyLarge: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  gridTitle: { fontSize: 14, lineHeight: 18, weight: 'bold', maxScale: GRID_MAX_FONT_SCALE },
  gridDetail: { fontSize: 12, lineHeight: 17, weight: 'semibold', maxScale: GRID_MAX_FONT_SCALE },
  gridCompact: { fontSize: 11, lineHeight: 14, weight: 'semibold', maxScale: GRID_MAX_FONT_SCALE },
  tabLabel: { fontSize: 11, lineHeight: 14, weight: 'semibold', maxScale: 1.2 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
