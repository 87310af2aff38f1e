import { screen } from '@testing-library/react-native';
import {
  advanceMinutes,
  applyChange,
  closeApp,
  getButton,
  launchPhone,
  pressButton,
  pressControl,
  resumeApp,
  setTime,
} from '../support/app';
import { getSelectedDay, isNowLineInView, openTimetable } from '../support/grid';
import { formatAugustTime } from '../support/sample';

test('a tick updates the time left', async () => {
  const phone = await launchPhone();

  await advanceMinutes(phone, 1);

  expect(getButton('Dust Radio, 19:30–20:45, 34 min left')).toBeOnTheScreen();
});

test('the clock stops in the background and is read again on return', async () => {
  const phone = await launchPhone();

  await applyChange(() => phone.foregroundMonitor.setValue(false));
  expect(phone.clock.listeners.count).toBe(0);
  await advanceMinutes(phone, 20);
  await applyChange(() => phone.foregroundMonitor.setValue(true));

  expect(getButton('Dust Radio, 19:30–20:45, 15 min left')).toBeOnTheScreen();
});

test('repeated foreground events leave one clock subscription', async () => {
  const phone = await launchPhone();

  await applyChange(() => phone.foregroundMonitor.setValue(true));
  expect(phone.clock.listeners.count).toBe(1);
});

test('closing the app ends the clock subscription', async () => {
  const phone = await launchPhone();

  await closeApp();

  expect(phone.clock.listeners.count).toBe(0);
});

test('the phase follows a clock that jumps forward and back', async () => {
  const phone = await launchPhone();

  await setTime(phone, '2031-01-01T00:00:00Z');
  expect(screen.getByRole('heading', { name: 'That’s a wrap' })).toBeOnTheScreen();
  await setTime(phone, '2001-01-01T00:00:00Z');
  expect(screen.getByRole('timer', { name: /^First set in/ })).toBeOnTheScreen();
  await setTime(phone, formatAugustTime('14T21:40'));

  expect(getButton(/^Lumen Caravan, /)).toBeOnTheScreen();
});

test.each([
  ['forward', '16T13:00', 'Today, Sunday, 16 August', 'Now, 13:00'],
  ['back', '13T22:00', 'Today, Thursday, 13 August', 'Now, 22:00'],
])('the day and the now line follow a clock that jumps %s', async (_, time, expectedDay, expectedNowLine) => {
  const phone = await launchPhone();
  await openTimetable();

  await setTime(phone, formatAugustTime(time));

  expect(getSelectedDay()).toBe(expectedDay);
  expect(screen.getByRole('timer', { name: expectedNowLine })).toBeOnTheScreen();
  expect(isNowLineInView()).toBe(true);
});

test('on resuming a day later, the grid and Now show the new day', async () => {
  const phone = await launchPhone();
  await openTimetable();
  await pressControl('radio', 'Thursday, 13 August');

  await resumeApp(phone, formatAugustTime('15T20:10'));

  expect(getSelectedDay()).toBe('Today, Saturday, 15 August');
  expect(isNowLineInView()).toBe(true);
  await pressButton('Now');
  expect(screen.getByText('Saturday · Day 4')).toBeOnTheScreen();
});

test("on resuming the next evening, tomorrow's chosen day has its now line in view", async () => {
  const phone = await launchPhone();
  await openTimetable();
  await pressControl('radio', 'Saturday, 15 August');

  await resumeApp(phone, formatAugustTime('15T20:10'));

  expect(isNowLineInView()).toBe(true);
});

test('on resuming in the evening, a grid left between two days has its now line in view', async () => {
  const phone = await launchPhone({ now: formatAugustTime('15T06:00') });
  await openTimetable();

  await resumeApp(phone, formatAugustTime('15T20:10'));

  expect(isNowLineInView()).toBe(true);
});
