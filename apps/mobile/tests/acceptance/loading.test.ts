import { screen } from '@testing-library/react-native';
import { FakePhone } from '../../dev/fakes/fake-phone';
import { closeApp, getButton, launchApp, listButtonLabels, pressButton } from '../support/app';
import { openTimetable } from '../support/grid';

async function launchFreshInstall(phone = new FakePhone()) {
  await launchApp(phone);
  await pressButton('Got it');
  return phone;
}

test('check 1: the first load shows three stage columns and the schedule version', async () => {
  const phone = new FakePhone();
  phone.scheduleSource.payload = { ...phone.scheduleSource.payload, scheduleVersion: 1786000000 };
  await launchFreshInstall(phone);

  await openTimetable();
  expect(screen.getAllByRole('button', { name: /^(Oasis|Wadi|Yoga Terrace)$/ })).toHaveLength(3);
  expect(getButton('Lumen Caravan, Oasis, 21:00–22:30')).toBeOnTheScreen();
  expect(getButton('Amber Static, Wadi, 21:30–23:00')).toBeOnTheScreen();
  expect(getButton('Gong Bath, Yoga Terrace, 22:00–23:00')).toBeOnTheScreen();

  await pressButton('Settings');
  expect(screen.getByText('1786000000')).toBeOnTheScreen();
});

test('check 2: a relaunch in airplane mode shows the full timetable with the Offline chip', async () => {
  const phone = await launchFreshInstall();
  await openTimetable();
  const onlineBlocks = listButtonLabels(/\d\d:\d\d–/);

  await closeApp();
  phone.setAirplaneMode(true);
  await launchApp(phone);
  await openTimetable();

  expect(onlineBlocks).toHaveLength(33);
  expect(listButtonLabels(/\d\d:\d\d–/)).toEqual(onlineBlocks);
  expect(screen.getByText('Offline · updated 20:10')).toBeOnTheScreen();
});

test('check 3: without a cache or a network, Retry loads the schedule once the network is back', async () => {
  const phone = new FakePhone();
  phone.setAirplaneMode(true);
  await launchFreshInstall(phone);
  expect(screen.getByRole('heading', { name: 'Connect once to load the timetable' })).toBeOnTheScreen();

  // The connection monitor stays silent, so only Retry can cause the fetch.
  phone.scheduleSource.scenario = 'fixture';
  await pressButton('Retry');

  expect(getButton(/^Szellő Kvartett, 19:00–20:30/)).toBeOnTheScreen();
  expect(screen.queryByText('Connect once to load the timetable')).not.toBeOnTheScreen();
});
