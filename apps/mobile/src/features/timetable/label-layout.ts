import { TEXT_VARIANTS } from '../../shared/theme/text-styles';

export const LABEL_PADDING = 6;

/** Below this width, such as a lane of overlapping acts, the title is smaller. */
const NARROW_WIDTH = 100;
const MIN_WIDTH_FOR_RANGE = 80;
/** A block on a 360 pt phone is 135 pt wide. */
const MIN_WIDTH_FOR_INLINE_RANGE = 135;
const MAX_TITLE_LINE_COUNT = 4;

export interface LabelLayout {
  /** `inline` puts the title and the time on one line. */
  arrangement: 'inline' | 'stacked';
  isNarrow: boolean;
  titleLineCount: number;
  /** `wrappedRange` puts the end below the start. */
  time: 'none' | 'start' | 'range' | 'wrappedRange';
  showsGenre: boolean;
}

/** Decides what fits in a block: a shorter one drops the genre, then goes to one line. */
export function computeLabelLayout(width: number, height: number, fontScale: number): LabelLayout {
  const titleLineHeight = TEXT_VARIANTS.gridTitle.lineHeight * fontScale;
  const detailLineHeight = TEXT_VARIANTS.gridDetail.lineHeight * fontScale;
  const textWidth = width / fontScale;
  const isNarrow = textWidth < NARROW_WIDTH;
  const titleHeight = height - 2 * LABEL_PADDING - detailLineHeight;

  if (titleHeight < titleLineHeight) {
    const time = textWidth >= MIN_WIDTH_FOR_INLINE_RANGE ? 'range' : 'start';
    return { arrangement: 'inline', isNarrow, titleLineCount: 1, time: isNarrow ? 'none' : time, showsGenre: false };
  }
  const showsGenre = !isNarrow && titleHeight >= 2 * titleLineHeight + detailLineHeight;
  const fitsRange = textWidth >= MIN_WIDTH_FOR_RANGE;
  const wrapsRange = !fitsRange && titleHeight >= titleLineHeight + detailLineHeight;
  const extraDetailHeight = showsGenre || wrapsRange ? detailLineHeight : 0;
  const titleLineCount = Math.min(
    Math.floor((titleHeight - extraDetailHeight) / titleLineHeight),
    MAX_TITLE_LINE_COUNT,
  );
  const narrowTime = wrapsRange ? 'wrappedRange' : 'start';
  return { arrangement: 'stacked', isNarrow, titleLineCount, time: fitsRange ? 'range' : narrowTime, showsGenre };
}
