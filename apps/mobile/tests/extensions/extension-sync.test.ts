import { HOUR_MS } from '@mikor/schedule';
import {
  advanceMinutes,
  applyChange,
  createPhone,
  getButton,
  launchApp,
  launchPhone,
  pressButton,
  publishSetChange,
  resumeApp,
} from '../support/app';
import { takeConsoleMessages } from '../support/console';
import { readStoredFavouriteIds } from '../support/store';

describe('the snapshot', () => {
  test('is written after a change of favourites', async () => {
    const phone = await launchPhone({ favouriteIds: ['dust-radio'] });

    await pressButton('Add Szellő Kvartett to favourites');
    await pressButton('Remove Dust Radio from favourites');

    expect(phone.extensionBridge.snapshot.favouriteIds).toEqual(['szello-kvartett']);
  });

  test('is written after a change of language', async () => {
    const phone = await launchPhone();

    await pressButton(/^Switch to Hungarian/);

    expect(phone.extensionBridge.snapshot.language).toBe('hu');
  });

  test('is written after a schedule update', async () => {
    const phone = await launchPhone();

    await publishSetChange(phone, 'zenit', null);

    expect(phone.extensionBridge.snapshot.scheduleVersion).toBe(2);
  });

  test('is not written by a tick, a 304 or a return to the foreground', async () => {
    const phone = await launchPhone({ favouriteIds: ['zenit'] });
    const writeSnapshot = jest.spyOn(phone.extensionBridge, 'writeSnapshot');

    await advanceMinutes(phone, 30);
    await resumeApp(phone);

    expect(writeSnapshot).not.toHaveBeenCalled();
  });

  test('is not written without a schedule', async () => {
    const phone = createPhone({ hasCache: false });
    phone.setAirplaneMode(true);

    await launchApp(phone);

    expect(phone.extensionBridge.snapshot).toBeUndefined();
  });

  test('is written by the next change after a failure, which is logged', async () => {
    const phone = createPhone();
    jest.spyOn(phone.extensionBridge, 'writeSnapshot').mockRejectedValueOnce(new Error('Disk full'));
    await launchApp(phone);

    await pressButton('Add Dust Radio to favourites');

    expect(takeConsoleMessages()).toEqual([expect.stringContaining('Disk full')]);
    expect(phone.extensionBridge.snapshot.favouriteIds).toEqual(['dust-radio']);
  });
});

describe('watch sync', () => {
  test('sends a heart to the watch', async () => {
    const phone = await launchPhone();

    await pressButton('Add Dust Radio to favourites');

    expect(phone.extensionBridge.favourites).toMatchObject([{ setId: 'dust-radio', deleted: false }]);
  });

  test('stores a removal from the watch', async () => {
    const phone = await launchPhone({ favouriteIds: ['dust-radio'] });

    await applyChange(() => phone.extensionBridge.setFavouriteOnWatch('dust-radio', false));

    expect(readStoredFavouriteIds(phone)).toEqual([]);
  });

  test('merges at launch a heart that arrived while the app was closed', async () => {
    const phone = createPhone({ favouriteIds: ['zenit'] });
    phone.extensionBridge.setFavouriteOnWatch('dust-radio', true);

    await launchApp(phone);

    expect(readStoredFavouriteIds(phone)).toEqual(['dust-radio', 'zenit']);
  });

  test("lets a removal on the phone win although the watch's clock is ahead", async () => {
    const phone = createPhone();
    const changedAt = phone.clock.getNow() + HOUR_MS;
    phone.extensionBridge.favourites = [{ setId: 'dust-radio', createdAt: changedAt, deleted: false, changedAt }];
    await launchApp(phone);

    await pressButton('Remove Dust Radio from favourites');
    await resumeApp(phone);

    expect(getButton('Add Dust Radio to favourites')).toBeOnTheScreen();
    expect(phone.extensionBridge.favourites).toMatchObject([{ deleted: true, changedAt: changedAt + 1 }]);
  });

  test('exchanges once per heart, without an echo', async () => {
    const phone = await launchPhone();
    const exchangeFavourites = jest.spyOn(phone.extensionBridge, 'exchangeFavourites');

    await pressButton('Add Dust Radio to favourites');

    expect(exchangeFavourites).toHaveBeenCalledTimes(1);
  });
});
