import { createSet, createStage } from '@mikor/schedule/dev';
import { screen } from '@testing-library/react-native';
import { getButton, launchPhone, listButtonLabels, pressButton, pressControl, queryButton } from '../../support/app';
import { getFrame, layOutGrid, openTimetable } from '../../support/grid';
import { createInterval } from '../../support/sample';

/** Within 5 px, which allows for the gutter between blocks. */
function expectPixels(pixelCount) {
  return expect.closeTo(pixelCount, -1);
}

function createAct(titleEn, start, end, overrides?) {
  return createSet({ titleEn, ...createInterval(start, end), ...overrides });
}

async function openGrid(sets, stages?) {
  await launchPhone({ programme: { sets, stages } });
  await openTimetable();
}

function listBreakLabels() {
  return screen.queryAllByRole('group', { name: /^Break, / }).map((block) => block.props['aria-label']);
}

test('blocks read their title, stage, times and favourite state, in time order', async () => {
  const sets = [
    createAct('Third', '15T00:30', '15T02:00'),
    createAct('First', '14T21:00', '14T23:00', { id: 'first' }),
    createAct('Second', '14T23:00', '15T00:30'),
  ];
  await launchPhone({ programme: { sets }, favouriteIds: ['first'] });

  await openTimetable();

  expect(listButtonLabels(/–/)).toEqual([
    'First, Oasis, 21:00–23:00, Favourite',
    'Second, Oasis, 23:00–00:30',
    'Third, Oasis, 00:30–02:00',
  ]);
});

test('blocks are drawn at 2 px per minute', async () => {
  await openGrid([createAct('First', '14T20:00', '14T20:45'), createAct('Second', '14T21:00', '14T22:30')]);

  expect(getFrame(getButton(/^Second/))).toMatchObject({ top: expectPixels(120), height: expectPixels(180) });
});

test('a break record and an unrecorded gap are both breaks, and neither opens', async () => {
  await openGrid([
    createAct('First', '14T20:00', '14T21:00'),
    createAct('Changeover', '14T21:00', '14T21:30', { kind: 'break' }),
    createAct('Second', '14T21:30', '14T22:00'),
    createAct('Third', '14T23:00', '15T00:00'),
  ]);

  expect(listBreakLabels()).toEqual(['Break, Oasis, 21:00–21:30', 'Break, Oasis, 22:00–23:00']);
  expect(queryButton(/Break|Changeover/)).not.toBeOnTheScreen();
});

test("another day's set inside this day's range is drawn clipped, not as a break", async () => {
  await openGrid([
    createAct('Friday Act', '14T20:00', '14T21:00'),
    createAct('Friday Closer', '15T05:00', '15T07:00', { stageId: 'wadi' }),
    createAct('Saturday Opener', '15T06:30', '15T09:00'),
  ]);

  expect(getFrame(getButton('Saturday Opener, Oasis, 06:30–09:00')).height).toEqual(expectPixels(60));
  expect(listBreakLabels()).toEqual([]);
});

test('overlapping sets of one stage share the column side by side', async () => {
  await openGrid([createAct('Long Act', '14T20:00', '14T23:00'), createAct('Guest', '14T21:00', '14T22:00')]);

  const [longAct, guest] = [getFrame(getButton(/^Long Act/)), getFrame(getButton(/^Guest/))];
  expect(guest.width).toBe(longAct.width);
  expect(guest.left).toBeGreaterThanOrEqual(longAct.left + longAct.width);
});

test('a 5-minute set keeps its true top and the minimum height, and opens', async () => {
  await openGrid([createAct('First', '14T20:00', '14T21:00'), createAct('Toast', '14T21:00', '14T21:05')]);
  expect(getFrame(getButton(/^Toast/))).toMatchObject({ top: expectPixels(120), height: expectPixels(24) });

  await pressButton(/^Toast/);

  expect(screen.getByRole('heading', { name: 'Toast' })).toBeOnTheScreen();
});

test('a short block shows its start and end on a 360 pt phone', async () => {
  await openGrid([createAct('Toast', '14T21:00', '14T21:20')]);

  await layOutGrid(360);

  expect(screen.getByText('21:00–21:20')).toBeOnTheScreen();
});

test('from 600 pt the three columns share the width', async () => {
  await launchPhone();
  await pressButton('Timetable');

  await layOutGrid(600);

  const { left, width } = getFrame(getButton(/^Gong Bath/));
  expect(left + width).toBeLessThanOrEqual(550);
});

test('one stage over twelve days has one column and twelve chips', async () => {
  const sets = Array.from({ length: 12 }, (_, index) =>
    createAct(`Act ${index + 1}`, `${14 + index}T21:00`, `${14 + index}T22:00`),
  );
  await openGrid(sets, [createStage()]);

  await pressControl('radio', 'Tuesday, 25 August');

  expect(screen.getAllByRole('radio')).toHaveLength(12);
  expect(listButtonLabels(/–/)).toEqual(['Act 12, Oasis, 21:00–22:00']);
});
