import { screen } from '@testing-library/react-native';
import { advanceTimers, getButton, launchPhone, pressButton, pressControl, relaunchApp } from '../../support/app';

async function openSettings() {
  const phone = await launchPhone();
  await pressButton('Settings');
  return phone;
}

describe('language', () => {
  test('the choice applies at once and survives a relaunch', async () => {
    const phone = await openSettings();

    await pressControl('radio', 'HU');
    expect(screen.getByRole('heading', { name: 'Beállítások' })).toBeOnTheScreen();
    await relaunchApp(phone);

    expect(screen.getByRole('heading', { name: 'Most' })).toBeOnTheScreen();
  });

  test("one tap in a tab's header switches the interface and the programme", async () => {
    await launchPhone();

    await pressButton(/^Switch to Hungarian/);

    expect(screen.getByRole('heading', { name: 'Jógaterasz' })).toBeOnTheScreen();
    expect(getButton('Következő, Gongfürdő, 22:00')).toBeOnTheScreen();
  });
});

describe('"Refresh now"', () => {
  test('shows progress, then that the schedule is up to date', async () => {
    const phone = await openSettings();
    phone.scheduleSource.scenario = 'delay';

    await pressButton('Refresh now');
    expect(getButton('Checking for changes…')).toBeBusy();
    await advanceTimers(5000);

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('reports an update and shows its version', async () => {
    const phone = await openSettings();
    phone.scheduleSource.publishSetChange('zenit', null);

    await pressButton('Refresh now');

    expect(screen.getByText('Updated')).toBeOnTheScreen();
    expect(screen.getByText('2')).toBeOnTheScreen();
  });

  test('reports a failure and keeps the time of the last success', async () => {
    const phone = await openSettings();
    phone.scheduleSource.scenario = 'error';

    await pressButton('Refresh now');

    expect(screen.getByText('Couldn’t refresh')).toBeOnTheScreen();
    expect(screen.getByText('Today, 20:10')).toBeOnTheScreen();
  });
});

test('the unofficial notice and the official links are in Settings', async () => {
  const phone = await openSettings();

  await pressControl('link', 'Festival on Instagram');

  expect(screen.getByText(/not affiliated with/)).toBeOnTheScreen();
  expect(phone.openedUrls).toEqual(['https://social.example/festival']);
});
