import { screen } from '@testing-library/react-native';
import {
  advanceMinutes,
  advanceTimers,
  applyChange,
  closeApp,
  createPhone,
  getButton,
  launchApp,
  launchPhone,
  pressButton,
  queryButton,
  reconnectPhone,
  relaunchApp,
  resumeApp,
  setTime,
} from '../support/app';
import { createDeferred } from '../support/deferred';
import { formatAugustTime } from '../support/sample';

function launchWithScenario(scenario, options?) {
  const phone = createPhone(options);
  phone.scheduleSource.scenario = scenario;
  return launchApp(phone);
}

function queryOfflineChip() {
  return screen.queryByText(/^Offline/);
}

describe('at launch', () => {
  test('the cache shows while the fetch is running', async () => {
    await launchWithScenario('delay');

    expect(getButton(/^Dust Radio, /)).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  test('without a cache, a skeleton shows until the schedule arrives', async () => {
    await launchWithScenario('delay', { hasCache: false });
    expect(screen.getByRole('progressbar', { name: 'Loading the timetable' })).toBeOnTheScreen();
    expect(queryButton('Retry')).not.toBeOnTheScreen();

    await advanceTimers(5000);

    expect(getButton(/^Dust Radio, /)).toBeOnTheScreen();
  });

  test('`since` is 0 without a cache, then the cached version', async () => {
    const phone = await launchPhone({ hasCache: false, programme: { scheduleVersion: 7 } });

    await relaunchApp(phone);

    expect(phone.scheduleSource.requests).toEqual([0, 7]);
  });

  test('a 304 without a cache is a failure, and a failed Retry says so', async () => {
    await launchWithScenario('notModified', { hasCache: false });

    await pressButton('Retry');

    expect(screen.getByText(/^Still can’t reach the timetable/)).toBeOnTheScreen();
  });
});

describe('the app fetches again', () => {
  test('every 30 minutes in the foreground, also after a failure', async () => {
    const phone = await launchWithScenario('error');

    await advanceMinutes(phone, 29);
    expect(phone.scheduleSource.requests).toHaveLength(1);
    await advanceMinutes(phone, 1);

    expect(phone.scheduleSource.requests).toHaveLength(2);
  });

  test('on return to the foreground only once 30 minutes have passed', async () => {
    const phone = await launchPhone();

    await resumeApp(phone, formatAugustTime('14T20:39'));
    expect(phone.scheduleSource.requests).toHaveLength(1);
    await resumeApp(phone, formatAugustTime('14T20:40'));

    expect(phone.scheduleSource.requests).toHaveLength(2);
  });

  test('after the clock was set back', async () => {
    const phone = await launchPhone();

    await setTime(phone, formatAugustTime('13T20:10'));

    expect(phone.scheduleSource.requests).toHaveLength(2);
  });

  test('when the connection returns', async () => {
    const phone = createPhone({ hasCache: false });
    phone.setAirplaneMode(true);
    await launchApp(phone);

    await applyChange(() => phone.setAirplaneMode(false));

    expect(getButton(/^Dust Radio, /)).toBeOnTheScreen();
  });

  test('when a fetch that began before the connection returned fails', async () => {
    const phone = createPhone({ hasCache: false });
    const response = createDeferred();
    jest.spyOn(phone.scheduleSource, 'fetch').mockReturnValueOnce(response.promise);
    await launchApp(phone);
    await reconnectPhone(phone);

    await applyChange(() => response.reject(new Error('Timeout')));

    expect(getButton(/^Dust Radio, /)).toBeOnTheScreen();
  });

  test('for a connection that returned in the background, only once it is in the foreground', async () => {
    const phone = await launchPhone();
    await applyChange(() => phone.foregroundMonitor.setValue(false));

    await reconnectPhone(phone);
    expect(phone.scheduleSource.requests).toHaveLength(1);
    await applyChange(() => phone.foregroundMonitor.setValue(true));

    expect(phone.scheduleSource.requests).toHaveLength(2);
  });
});

test('one fetch runs at a time', async () => {
  const phone = await launchWithScenario('delay');

  await advanceMinutes(phone, 30);
  await reconnectPhone(phone);
  await pressButton('Settings');
  await pressButton('Checking for changes…');
  await advanceTimers(5000);

  expect(phone.scheduleSource.requests).toHaveLength(1);
});

describe('the Offline chip', () => {
  test.each(['Now', 'Timetable', 'Favourites'])('shows on %s after a failed fetch', async (tabName) => {
    await launchWithScenario('error');

    await pressButton(tabName);

    expect(queryOfflineChip()).toHaveTextContent('Offline · updated 20:10');
  });

  test('shows at once without a connection, and is hidden when it returns', async () => {
    const phone = await launchPhone();

    await applyChange(() => phone.setAirplaneMode(true));
    expect(queryOfflineChip()).toBeOnTheScreen();
    await applyChange(() => phone.setAirplaneMode(false));

    expect(queryOfflineChip()).not.toBeOnTheScreen();
  });

  test("gives the last 304's time after a relaunch, with the date on a later day", async () => {
    const phone = await launchPhone();
    await advanceMinutes(phone, 30);
    await closeApp();
    phone.setAirplaneMode(true);
    phone.clock.setTime(formatAugustTime('15T12:00'));

    await launchApp(phone);

    expect(queryOfflineChip()).toHaveTextContent('Offline · updated Fri 14 Aug, 20:40');
  });
});
