import { screen } from '@testing-library/react-native';
import { createPhone, getButton, launchApp, launchPhone, pressButton } from '../support/app';
import { takeConsoleMessages } from '../support/console';

/** Makes Settings and the first-launch notice throw while rendering. */
function breakOfficialLinks(phone) {
  phone.officialLinks = [null];
}

function expectCrashScreen() {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('TypeError')]);
}

test('after a crash, Restart returns to Now with the favourites', async () => {
  const phone = await launchPhone();
  await pressButton('Add Dust Radio to favourites');
  breakOfficialLinks(phone);
  await pressButton('Settings');
  expectCrashScreen();

  await pressButton('Restart Mikor');

  expect(getButton('Remove Dust Radio from favourites')).toBeOnTheScreen();
});

test('a crash in the first render hides the launch screen', async () => {
  const phone = createPhone({ prefs: { noticeAccepted: false } });
  breakOfficialLinks(phone);

  await launchApp(phone);

  expectCrashScreen();
  expect(phone.isLaunchScreenVisible).toBe(false);
});

test('Restart does not open the launch link that caused the crash again', async () => {
  const phone = createPhone();
  phone.deepLinkSource.initialUrl = 'mikor://settings';
  breakOfficialLinks(phone);
  await launchApp(phone);
  expectCrashScreen();

  await pressButton('Restart Mikor');

  expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
});
