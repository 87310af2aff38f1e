import { screen } from '@testing-library/react-native';
import {
  applyChange,
  getButton,
  launchPhone,
  pressButton,
  pressControl,
  queryButton,
  relaunchApp,
} from '../support/app';
import { layOutGrid, listVisibleStages, openTimetable } from '../support/grid';
import { LOCATION_SWITCH } from '../support/sample';

test('check 9: an act hearted on the watch is hearted on the phone', async () => {
  const phone = await launchPhone();

  await applyChange(() => phone.extensionBridge.setFavouriteOnWatch('dust-radio', true));

  expect(getButton('Remove Dust Radio from favourites')).toBeOnTheScreen();
});

test("check 10: the Yoga Terrace widget's link opens the Timetable scrolled to its column", async () => {
  const phone = await launchPhone();
  const widgetStage = phone.extensionBridge.snapshot.stages.find((stage) => stage.name === 'Yoga Terrace');

  phone.deepLinkSource.initialUrl = widgetStage.deepLink;
  await relaunchApp(phone);
  await layOutGrid();

  expect(listVisibleStages()).toEqual(['Wadi', 'Yoga Terrace']);
});

test('check 12: a denied location prompt turns the switch off, shows the note and no pill', async () => {
  const phone = await launchPhone();
  phone.locationProvider.result = { status: 'denied' };
  await pressButton('Settings');

  await pressControl('switch', LOCATION_SWITCH);

  expect(phone.locationProvider.requests).toEqual([{ canPrompt: true }]);
  expect(screen.getByRole('switch', { name: LOCATION_SWITCH })).not.toBeChecked();
  expect(screen.getByText('Precise location is off for Mikor.')).toBeOnTheScreen();
  await pressButton('Back');
  await openTimetable();
  expect(queryButton(/^Nearest stage/)).not.toBeOnTheScreen();
});
