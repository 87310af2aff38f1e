import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { AXIS_WIDTH, GRID_PADDING } from '../../src/features/timetable/column-metrics';
import { applyChange, pressButton } from './app';

const VIEWPORT = { x: 0, y: 0, width: 390, height: 600 };
const STAGE_HEADER_HEIGHT = 44;
const COLUMNS_TEST_ID = 'timetable-columns';
const HOURS_TEST_ID = 'timetable-hours';

/** The native half of each scroll view, which Jest lacks. A remounted view starts at its `contentOffset` again. */
const offsetsByScrollView = new WeakMap();

function getOffset(scrollView) {
  return offsetsByScrollView.get(scrollView) ?? scrollView.props.contentOffset ?? { x: 0, y: 0 };
}

function setOffset(scrollView, { x = getOffset(scrollView).x, y = getOffset(scrollView).y }) {
  offsetsByScrollView.set(scrollView, { x, y });
  scrollView.props.onScroll?.({ nativeEvent: { contentOffset: { x, y } } });
}

ScrollView.prototype.scrollTo.mockImplementation(function (offset) {
  if ([COLUMNS_TEST_ID, HOURS_TEST_ID].includes(this.props.testID)) setOffset(this, offset);
});

function getScrollView(testID: string) {
  return screen.UNSAFE_getAllByType(ScrollView).find((element) => element.props.testID === testID).instance;
}

/** The grid mounts once its viewport has a size. */
export async function layOutGrid(width = VIEWPORT.width) {
  const viewport = screen.getByTestId('timetable-viewport');
  await applyChange(() => fireEvent(viewport, 'layout', { nativeEvent: { layout: { ...VIEWPORT, width } } }));
}

export async function openTimetable() {
  await pressButton('Timetable');
  await layOutGrid();
}

export function getGridOffset() {
  return { x: getOffset(getScrollView(COLUMNS_TEST_ID)).x, y: getOffset(getScrollView(HOURS_TEST_ID)).y };
}

/** A drag by the user to the offset `x` or `y`. */
export async function dragGrid(offset: { x: number } | { y: number }) {
  const testID = 'x' in offset ? COLUMNS_TEST_ID : HOURS_TEST_ID;
  await applyChange(() => fireEvent(screen.getByTestId(testID), 'scrollBeginDrag', { nativeEvent: {} }));
  await applyChange(() => setOffset(getScrollView(testID), offset));
}

export function getFrame(element) {
  const { left, top, width, height } = StyleSheet.flatten(element.props.style);
  return { left, top, width, height };
}

/** The stages whose whole column is within the viewport, read from the labels of their blocks. */
export function listVisibleStages() {
  const { x } = getGridOffset();
  const visibleBlocks = screen.getAllByRole('button', { name: /, \d\d:\d\d–/ }).filter((block) => {
    const { left, width } = getFrame(block);
    return left >= x && left + width <= x + VIEWPORT.width - AXIS_WIDTH;
  });
  return [...new Set(visibleBlocks.map((block) => block.props.accessibilityLabel.match(/, ([^,]+), \d\d:/)[1]))];
}

export function isNowLineInView() {
  const top = getFrame(screen.getByRole('timer', { name: /^Now, / })).top - getGridOffset().y;
  return top >= -GRID_PADDING.top && top < VIEWPORT.height - STAGE_HEADER_HEIGHT;
}

export function getSelectedDay() {
  return screen.getByRole('radio', { checked: true }).props.accessibilityLabel;
}
