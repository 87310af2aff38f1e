import { screen } from '@testing-library/react-native';
import { updateFavourite } from '../../src/store/favourites';
import { hydrateStore } from '../../src/store/hydration';
import { createRuntime } from '../../src/store/runtime';
import { FAVOURITES, LAST_CHECK, PREFS, SCHEDULE_CACHE, SEEN_ACTS } from '../../src/store/stored-formats';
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
  publishSetChange,
  queryButton,
  relaunchApp,
  resumeApp,
} from '../support/app';
import { createDeferred } from '../support/deferred';
import { createInterval } from '../support/sample';
import { hydrateRuntime, readStoredFavouriteIds } from '../support/store';

const KEYS = [SCHEDULE_CACHE, LAST_CHECK, FAVOURITES, SEEN_ACTS, PREFS].map((format) => format.key);
const STORAGE_WARNING = /^Mikor can’t save on this device/;

/** Changes every stored value from its default. */
async function runVisit(phone) {
  await launchApp(phone);
  await pressButton('Add Dust Radio to favourites');
  await publishSetChange(phone, 'dust-radio', createInterval('14T19:45', '14T20:45'));
  await advanceMinutes(phone, 30);
  await pressButton(/^Switch to Hungarian/);
  await closeApp();
  // Otherwise the watch would restore the favourites.
  phone.extensionBridge.favourites = [];
  return phone;
}

/** The keys whose value from `runVisit` a launch does not load. */
async function listLostKeys(phone) {
  const { schedule, lastCheckedAt, favourites, seenActs, prefs } = (await hydrateRuntime(phone)).store.getState();
  const isLoadedByKey = {
    [SCHEDULE_CACHE.key]: schedule?.scheduleVersion === 2,
    // The time of the last check is meaningless without a schedule.
    [LAST_CHECK.key]: !schedule || lastCheckedAt === phone.clock.getNow(),
    [FAVOURITES.key]: favourites.length === 1,
    [SEEN_ACTS.key]: seenActs.length === 1,
    [PREFS.key]: prefs.language === 'hu',
  };
  return KEYS.filter((key) => !isLoadedByKey[key]);
}

describe.each(KEYS)('%s loses only itself', (key) => {
  test('when it is corrupt', async () => {
    const phone = await runVisit(createPhone());
    const storedText = phone.storage.items.get(key);

    for (const corruptText of ['', 'null', storedText.slice(0, -9), '{"formatVersion":1,"value":{"setId":7}}']) {
      phone.storage.items.set(key, corruptText);
      expect(await listLostKeys(phone)).toEqual([key]);
    }
  });

  test('when its write fails', async () => {
    const phone = createPhone();
    phone.storage.unwritableKeys.add(key);

    await runVisit(phone);

    expect(await listLostKeys(phone)).toEqual([key]);
  });

  test('when its read fails during a launch that fetches an update', async () => {
    const phone = await runVisit(createPhone());
    phone.storage.unreadableKeys.add(key);
    expect(await listLostKeys(phone)).toEqual([key]);
    phone.scheduleSource.publishSetChange('zenit', null);
    const readUserData = () =>
      [FAVOURITES, SEEN_ACTS, PREFS]
        .filter((format) => format.key !== key)
        .map((format) => phone.storage.items.get(format.key));
    const userDataBefore = readUserData();

    await launchApp(phone);

    expect(readUserData()).toEqual(userDataBefore);
    expect(phone.isLaunchScreenVisible).toBe(false);
  });
});

describe('favourites', () => {
  test('are not overwritten after a failed read, and are merged once it succeeds', async () => {
    const phone = createPhone({ favouriteIds: ['zenit'] });
    phone.storage.unreadableKeys.add(FAVOURITES.key);
    await launchApp(phone);

    await pressButton('Add Dust Radio to favourites');
    expect(readStoredFavouriteIds(phone)).toEqual(['zenit']);
    phone.storage.unreadableKeys.clear();
    await resumeApp(phone);

    expect(readStoredFavouriteIds(phone)).toEqual(['dust-radio', 'zenit']);
  });

  test('in the format of a later release are not overwritten', async () => {
    const phone = createPhone();
    const storedText = '{"formatVersion":2,"value":{"zenit":true}}';
    phone.storage.items.set(FAVOURITES.key, storedText);
    await launchApp(phone);

    await pressButton('Add Dust Radio to favourites');

    expect(phone.storage.items.get(FAVOURITES.key)).toBe(storedText);
  });

  test('keep a heart that is tapped while storage is still loading', async () => {
    const phone = createPhone({ favouriteIds: ['zenit'] });
    const runtime = createRuntime(phone);

    const hydration = hydrateStore(runtime);
    updateFavourite(runtime, 'dust-radio', true);
    await hydration;
    await jest.runAllTimersAsync();

    expect(runtime.store.getState().favourites.map((favourite) => favourite.setId)).toEqual(['dust-radio', 'zenit']);
    expect(readStoredFavouriteIds(phone)).toEqual(['dust-radio', 'zenit']);
  });

  test('keep a heart that is tapped during a refresh', async () => {
    const phone = createPhone();
    phone.scheduleSource.publishSetChange('zenit', null);
    phone.scheduleSource.scenario = 'delay';
    await launchApp(phone);

    await pressButton('Add Dust Radio to favourites');
    await advanceTimers(5000);

    expect(phone.extensionBridge.snapshot.scheduleVersion).toBe(2);
    expect(getButton('Remove Dust Radio from favourites')).toBeOnTheScreen();
    expect(readStoredFavouriteIds(phone)).toEqual(['dust-radio']);
  });
});

test('while storage is loading, the launch screen stays and no default flashes', async () => {
  const phone = createPhone({ prefs: { language: 'hu' } });
  const loading = createDeferred();
  phone.storage.getItem = (key) => loading.promise.then(() => phone.storage.items.get(key) ?? null);
  await launchApp(phone);
  expect(screen.queryAllByText(/./)).toEqual([]);
  expect(phone.isLaunchScreenVisible).toBe(true);

  await applyChange(loading.resolve);

  expect(screen.getByRole('heading', { name: 'Most' })).toBeOnTheScreen();
  expect(phone.isLaunchScreenVisible).toBe(false);
});

describe('a failed write', () => {
  async function failFavouriteWrite() {
    const phone = await launchPhone();
    phone.storage.unwritableKeys.add(FAVOURITES.key);
    await pressButton('Add Dust Radio to favourites');
    return phone;
  }

  test('shows a warning and keeps the change in memory', async () => {
    await failFavouriteWrite();

    expect(screen.getByText(STORAGE_WARNING)).toBeOnTheScreen();
    expect(getButton('Remove Dust Radio from favourites')).toBeOnTheScreen();
  });

  test('is repeated by Retry', async () => {
    const phone = await failFavouriteWrite();
    phone.storage.unwritableKeys.clear();

    await pressButton('Retry');

    expect(readStoredFavouriteIds(phone)).toEqual(['dust-radio']);
    expect(screen.queryByText(STORAGE_WARNING)).not.toBeOnTheScreen();
  });

  test('has a warning that can be dismissed', async () => {
    await failFavouriteWrite();

    await pressButton('Dismiss');

    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });

  test('is not replayed over a later value', async () => {
    const phone = await launchPhone();
    phone.storage.unwritableKeys.add(PREFS.key);
    await pressButton(/\(HU\)$/);
    phone.storage.unwritableKeys.clear();
    await pressButton(/\(EN\)$/);

    await resumeApp(phone);
    await relaunchApp(phone);

    expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
  });
});
