export const AXIS_WIDTH = 50;
/** Above the first and below the last block. The bottom clears the Nearest stage pill. */
export const GRID_PADDING = { top: 12, bottom: 76 };

const TRAILING_MARGIN = 6;
/** The visible edge of the next column, which shows that the grid scrolls. */
const NEXT_COLUMN_EDGE = 32;
const WIDE_VIEWPORT_WIDTH = 600;
const COMFORTABLE_COLUMN_WIDTH = 220;
/** Columns that are mounted on each side of the viewport. */
const OVERSCAN_COLUMN_COUNT = 2;

export interface ColumnMetrics {
  columnWidth: number;
  visibleCount: number;
  contentWidth: number;
  maxScrollX: number;
}

export function computeColumnMetrics(viewportWidth: number, stageCount: number): ColumnMetrics {
  const availableWidth = viewportWidth - AXIS_WIDTH;
  const capacity =
    viewportWidth < WIDE_VIEWPORT_WIDTH ? 2 : Math.max(3, Math.floor(availableWidth / COMFORTABLE_COLUMN_WIDTH));
  const visibleCount = Math.min(capacity, stageCount);
  const reservedWidth = stageCount > visibleCount ? NEXT_COLUMN_EDGE : TRAILING_MARGIN;
  const columnWidth = Math.floor((availableWidth - reservedWidth) / visibleCount);
  const contentWidth = columnWidth * stageCount + TRAILING_MARGIN;
  return { columnWidth, visibleCount, contentWidth, maxScrollX: Math.max(0, contentWidth - availableWidth) };
}

/** The scroll offset that brings the column as far left as the content allows. */
export function getColumnScrollX(metrics: ColumnMetrics, columnIndex: number): number {
  return Math.min(Math.max(0, columnIndex) * metrics.columnWidth, metrics.maxScrollX);
}

/** The leftmost column at `scrollX`. */
export function getLeadingColumnIndex(columnWidth: number, scrollX: number): number {
  'worklet';
  return Math.max(0, Math.round(scrollX / columnWidth));
}

export function isColumnMounted(metrics: ColumnMetrics, leadingIndex: number, columnIndex: number): boolean {
  const distance = columnIndex - leadingIndex;
  return -OVERSCAN_COLUMN_COUNT <= distance && distance < metrics.visibleCount + OVERSCAN_COLUMN_COUNT;
}
