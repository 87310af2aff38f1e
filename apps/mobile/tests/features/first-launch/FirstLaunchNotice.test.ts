import { screen } from '@testing-library/react-native';
import { FakePhone } from '../../../dev/fakes/fake-phone';
import { getButton, launchApp, pressButton, pressControl, queryButton, relaunchApp } from '../../support/app';

test('the first launch states that the app is unofficial', async () => {
  await launchApp(new FakePhone());

  expect(screen.getByText(/not affiliated with, endorsed by or sponsored by the festival/)).toBeOnTheScreen();
});

test('the notice hides the tabs from a screen reader', async () => {
  await launchApp(new FakePhone());

  expect(queryButton('Timetable')).not.toBeOnTheScreen();
});

test("an official link opens in the system's browser", async () => {
  const phone = await launchApp(new FakePhone());

  await pressControl('link', 'Festival website');

  expect(phone.openedUrls).toEqual(['https://festival.example']);
});

test('the accepted notice does not return', async () => {
  const phone = await launchApp(new FakePhone());
  await pressButton('Got it');

  await relaunchApp(phone);

  expect(queryButton('Got it')).not.toBeOnTheScreen();
  expect(getButton('Timetable')).toBeOnTheScreen();
});

test.each([
  ['hu-HU', 'Értem'],
  ['de-AT', 'Got it'],
])('a device in %s starts with "%s"', async (deviceLanguageTag, expectedLabel) => {
  await launchApp(Object.assign(new FakePhone(), { deviceLanguageTag }));

  expect(getButton(expectedLabel)).toBeOnTheScreen();
});

test('the first launch asks for no permission', async () => {
  const phone = await launchApp(new FakePhone());
  await pressButton('Got it');
  await pressButton('Timetable');

  expect(phone.locationProvider.requests).toEqual([]);
  expect(phone.reminderScheduler.promptCount).toBe(0);
});
