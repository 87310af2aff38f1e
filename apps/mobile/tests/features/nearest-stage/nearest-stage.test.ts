import { screen } from '@testing-library/react-native';
import {
  applyChange,
  createPhone,
  getButton,
  launchApp,
  launchPhone,
  openLink,
  pressButton,
  pressControl,
  queryButton,
  resumeApp,
} from '../../support/app';
import { takeConsoleMessages } from '../../support/console';
import { createDeferred } from '../../support/deferred';
import { dragGrid, layOutGrid, listVisibleStages, openTimetable } from '../../support/grid';
import { LOCATION_SWITCH, NEAR_OASIS, NEAR_YOGA_TERRACE } from '../../support/sample';

const PILL = 'Nearest stage · Yoga Terrace';

function launchWithLocation(result, prefs?) {
  const phone = createPhone({ prefs: { locationEnabled: true, ...prefs } });
  phone.locationProvider.result = result;
  return launchApp(phone);
}

async function toggleSwitch() {
  await pressButton('Settings');
  await pressControl('switch', LOCATION_SWITCH);
}

function getSwitch() {
  return screen.getByRole('switch', { name: LOCATION_SWITCH });
}

describe('a position is read', () => {
  test('once, with a prompt, when the switch is turned on', async () => {
    const phone = await launchPhone();

    await toggleSwitch();

    expect(phone.locationProvider.requests).toEqual([{ canPrompt: true }]);
  });

  test('without a prompt when Now or Timetable gains focus or returns to the foreground', async () => {
    const phone = await launchWithLocation(NEAR_OASIS);
    await pressButton('Timetable');
    await resumeApp(phone);

    expect(phone.locationProvider.requests).toEqual(Array(3).fill({ canPrompt: false }));
  });

  test('on no other screen', async () => {
    const phone = await launchWithLocation(NEAR_OASIS);

    await pressButton('Favourites');
    await resumeApp(phone);

    expect(phone.locationProvider.requests).toHaveLength(1);
  });
});

test("Now marks the nearest stage's card", async () => {
  await launchWithLocation(NEAR_YOGA_TERRACE);

  expect(screen.getByRole('heading', { name: 'Nearest' })).toHaveTextContent(/^Yoga Terrace/);
});

describe('the grid', () => {
  test('opens on the nearest stage rather than the last one', async () => {
    await launchWithLocation(NEAR_YOGA_TERRACE, { lastStageId: 'oasis' });

    await openTimetable();

    expect(listVisibleStages()).toContain('Yoga Terrace');
  });

  test("opens on a link's stage rather than the nearest one", async () => {
    const phone = await launchWithLocation(NEAR_YOGA_TERRACE);

    await openLink(phone, 'mikor://timetable?stage=oasis');
    await layOutGrid();

    expect(listVisibleStages()).toContain('Oasis');
  });

  test('follows a late position until the user scrolls', async () => {
    const position = createDeferred();
    await launchWithLocation(position.promise);
    await openTimetable();

    await applyChange(() => position.resolve(NEAR_YOGA_TERRACE));

    expect(listVisibleStages()).toContain('Yoga Terrace');
  });

  test('ignores a late position after the user has scrolled', async () => {
    const position = createDeferred();
    await launchWithLocation(position.promise);
    await openTimetable();
    await dragGrid({ y: 300 });

    await applyChange(() => position.resolve(NEAR_YOGA_TERRACE));
    expect(listVisibleStages()).toContain('Oasis');
  });

  test('scrolls to the nearest stage when the pill is pressed', async () => {
    await launchWithLocation(NEAR_YOGA_TERRACE);
    await openTimetable();
    await dragGrid({ x: 0 });

    await pressButton(PILL);

    expect(listVisibleStages()).toContain('Yoga Terrace');
  });
});

test.each([
  ['an unavailable position', { status: 'unavailable' }],
  ['a position over 2 km from every stage', { status: 'found', position: { lat: 46.88, lng: 19.4 } }],
])('%s hides the pill and leaves the switch on', async (_, result) => {
  const phone = await launchWithLocation(NEAR_YOGA_TERRACE);
  await openTimetable();
  expect(getButton(PILL)).toBeOnTheScreen();

  phone.locationProvider.result = result;
  await resumeApp(phone);

  expect(queryButton(/^Nearest stage/)).not.toBeOnTheScreen();
  await pressButton('Settings');
  expect(getSwitch()).toBeChecked();
});

test('a revoked permission turns the switch off, with a note that links to the system settings', async () => {
  const phone = await launchWithLocation({ status: 'denied' });

  await pressButton('Settings');
  await pressButton('Open settings');

  expect(getSwitch()).not.toBeChecked();
  expect(phone.locationProvider.settingsOpenCount).toBe(1);
});

test('a position that arrives after the switch was turned off is dropped', async () => {
  const position = createDeferred();
  await launchWithLocation(position.promise);
  await toggleSwitch();
  await pressButton('Back');

  await applyChange(() => position.resolve(NEAR_YOGA_TERRACE));

  expect(screen.queryByText('Nearest')).not.toBeOnTheScreen();
});

test('nothing derived from a position reaches storage, the extensions or a log', async () => {
  const position = createDeferred();
  const phone = await launchWithLocation(position.promise);
  await openTimetable();
  const readStoredData = () => JSON.stringify([[...phone.storage.items], phone.extensionBridge.snapshot]);
  const dataBefore = readStoredData();

  await applyChange(() => position.resolve(NEAR_YOGA_TERRACE));
  await pressButton(PILL);

  expect(listVisibleStages()).toContain('Yoga Terrace');
  expect(readStoredData()).toBe(dataBefore);
  expect(takeConsoleMessages()).toEqual([]);
});
