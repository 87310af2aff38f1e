import { generatePayload } from '@mikor/schedule/dev';
import { screen } from '@testing-library/react-native';
import { countBlockRenders } from '../../support/block-renders';
import { advanceMinutes, applyChange, getButton, launchPhone, listButtonLabels, pressButton } from '../../support/app';
import { dragGrid, openTimetable } from '../../support/grid';

const COLUMN_WIDTH = 154;

function listMountedStages() {
  const labels = listButtonLabels(/, Stage \d+, /);
  return [...new Set(labels.map((label) => Number(label.match(/, Stage (\d+), /)[1])))];
}

describe.each([400, 4000])('with %i sets', (setCount) => {
  const programme = generatePayload(setCount);
  const act = programme.sets.find((set) => set.festivalDay === '2026-08-14' && set.kind === 'act');
  let phone;

  beforeEach(async () => {
    phone = await launchPhone({ programme });
    await openTimetable();
  });

  test('a heart renders one block again', async () => {
    const addFavourite = () => applyChange(() => phone.extensionBridge.setFavouriteOnWatch(act.id, true));

    expect(await countBlockRenders(addFavourite)).toBe(1);
    expect(getButton(/, Favourite$/)).toBeOnTheScreen();
  });

  test('a minute tick renders no block again', async () => {
    expect(await countBlockRenders(() => advanceMinutes(phone, 1))).toBe(0);
    expect(screen.getByRole('timer', { name: 'Now, 20:11' })).toBeOnTheScreen();
  });

  test.each([{ y: 300 }, { x: 60 }])('a scroll to %o renders no block again', async (offset) => {
    expect(await countBlockRenders(() => dragGrid(offset))).toBe(0);
  });
});

test('opening an act, hearting it and returning renders one block again', async () => {
  await launchPhone();
  await openTimetable();

  const renderCount = await countBlockRenders(async () => {
    await pressButton(/^Lumen Caravan, /);
    await pressButton('Add to favourites');
    await pressButton('Back');
  });

  expect(renderCount).toBe(1);
});

test('three stages are all mounted, and a scroll to the last renders no block again', async () => {
  await launchPhone({ programme: generatePayload(400) });
  await openTimetable();

  expect(listMountedStages()).toEqual([1, 2, 3]);
  expect(await countBlockRenders(() => dragGrid({ x: 128 }))).toBe(0);
});

test('of thirty stages, only those near the viewport are mounted', async () => {
  await launchPhone({ programme: generatePayload(4000) });
  await openTimetable();
  expect(listMountedStages()).toEqual([1, 2, 3, 4]);

  await dragGrid({ x: 10 * COLUMN_WIDTH });

  expect(listMountedStages()).toEqual([9, 10, 11, 12, 13, 14]);
});
