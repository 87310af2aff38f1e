import { generatePayload } from '@mikor/schedule/dev';
import { screen } from '@testing-library/react-native';
import { FAVOURITES } from '../../../src/store/stored-formats';
import {
  applyChange,
  closeApp,
  launchApp,
  launchPhone,
  pressButton,
  pressControl,
  publishSetChange,
  relaunchApp,
  resumeApp,
} from '../../support/app';
import { createDeferred } from '../../support/deferred';
import { createInterval, formatAugustTime } from '../../support/sample';

const DENIED_NOTE = 'Mikor isn’t allowed to send reminders.';
const FAILED_NOTE = /^Your reminders couldn’t be set/;

async function openSettings() {
  const phone = await launchPhone({ favouriteIds: ['lumen-caravan'] });
  await pressButton('Settings');
  return phone;
}

function launchWithReminders(options?) {
  return launchPhone({ favouriteIds: ['lumen-caravan'], prefs: { reminderLeadMinutes: 15 }, ...options });
}

function listPendingIds(phone) {
  return phone.reminderScheduler.pending.map((notification) => notification.setId);
}

describe('the setting', () => {
  test('is off by default and has asked for nothing', async () => {
    const phone = await openSettings();

    expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
    expect(phone.reminderScheduler).toMatchObject({ promptCount: 0, pending: [] });
  });

  test.each([
    ['5 min', '14T20:55'],
    ['15 min', '14T20:45'],
    ['30 min', '14T20:30'],
  ])('%s reminds at %s Budapest time on a phone in New York', async (label, expectedTime) => {
    expect(new Date('2026-08-14T12:00:00Z').getTimezoneOffset()).toBe(240);
    const phone = await openSettings();

    await pressControl('radio', label);

    const firesAt = Date.parse(formatAugustTime(expectedTime));
    expect(phone.reminderScheduler.promptCount).toBe(1);
    expect(phone.reminderScheduler.pending).toEqual([
      { setId: 'lumen-caravan', title: 'Lumen Caravan', body: 'Starts at 21:00 · Oasis', firesAt },
    ]);
  });

  test('Off cancels the reminders without a prompt', async () => {
    const phone = await launchWithReminders();
    await pressButton('Settings');

    await pressControl('radio', 'Off');

    expect(phone.reminderScheduler).toMatchObject({ promptCount: 0, pending: [] });
  });

  test('Off supersedes a choice that is still waiting for the permission', async () => {
    const phone = await openSettings();
    const permission = createDeferred();
    jest.spyOn(phone.reminderScheduler, 'requestPermission').mockReturnValueOnce(permission.promise);
    await pressControl('radio', '15 min');

    await pressControl('radio', 'Off');
    await applyChange(() => permission.resolve(true));

    expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
  });

  test('stays off after a denial, with a link to the system settings', async () => {
    const phone = await openSettings();
    phone.reminderScheduler.isPermitted = false;

    await pressControl('radio', '15 min');
    await pressButton('Open settings');

    expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
    expect(screen.getByText(DENIED_NOTE)).toBeOnTheScreen();
    expect(phone.reminderScheduler).toMatchObject({ settingsOpenCount: 1, pending: [] });
  });

  test('turns off, with the note, when the permission was revoked', async () => {
    const phone = await launchWithReminders();

    phone.reminderScheduler.isPermitted = false;
    await resumeApp(phone);
    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
    expect(screen.getByText(DENIED_NOTE)).toBeOnTheScreen();
  });

  test('after a failure, choosing the same time tries again', async () => {
    const phone = await openSettings();
    jest.spyOn(phone.reminderScheduler, 'replacePending').mockRejectedValueOnce(new Error('Alarm limit reached'));
    await pressControl('radio', '15 min');
    expect(screen.getByText(FAILED_NOTE)).toBeOnTheScreen();

    await pressControl('radio', '15 min');

    expect(listPendingIds(phone)).toEqual(['lumen-caravan']);
    expect(screen.queryByText(FAILED_NOTE)).not.toBeOnTheScreen();
  });
});

describe('the pending reminders', () => {
  test('follow a heart', async () => {
    const phone = await launchWithReminders({ now: formatAugustTime('12T10:00') });

    await pressButton('Add Opening Circle to favourites');
    expect(listPendingIds(phone)).toEqual(['opening-circle', 'lumen-caravan']);
    await pressButton('Remove Opening Circle from favourites');

    expect(listPendingIds(phone)).toEqual(['lumen-caravan']);
  });

  test('follow the language', async () => {
    const phone = await launchWithReminders({ favouriteIds: ['gong-bath'] });

    await pressButton(/^Switch to Hungarian/);

    expect(phone.reminderScheduler.pending).toMatchObject([{ title: 'Gongfürdő', body: 'Kezdés: 22:00 · Jógaterasz' }]);
  });

  test('move with a moved set', async () => {
    const phone = await launchWithReminders();

    await publishSetChange(phone, 'lumen-caravan', { ...createInterval('14T22:00', '14T23:00'), stageId: 'wadi' });

    const firesAt = Date.parse(formatAugustTime('14T21:45'));
    expect(phone.reminderScheduler.pending).toMatchObject([{ body: 'Starts at 22:00 · Wadi', firesAt }]);
  });

  test('lose a removed set', async () => {
    const phone = await launchWithReminders();

    await publishSetChange(phone, 'lumen-caravan', null);

    expect(listPendingIds(phone)).toEqual([]);
  });

  test('gain a heart from the watch at the next launch', async () => {
    const phone = await launchWithReminders();
    await closeApp();
    phone.extensionBridge.setFavouriteOnWatch('zenit', true);

    await launchApp(phone);

    expect(listPendingIds(phone)).toEqual(['lumen-caravan', 'zenit']);
  });

  test('are the earliest 64, and are refilled on return to the foreground', async () => {
    const programme = generatePayload(100);
    const actIds = programme.sets.filter((set) => set.kind === 'act').map((act) => act.id);
    const phone = await launchWithReminders({ now: formatAugustTime('12T10:00'), programme, favouriteIds: actIds });
    expect(listPendingIds(phone)).toEqual(actIds.slice(0, 64));

    await resumeApp(phone, formatAugustTime('12T17:45'));

    expect(listPendingIds(phone)).toEqual(actIds.slice(1, 65));
  });

  test('stay while the favourites are unreadable', async () => {
    const phone = await launchWithReminders();
    phone.extensionBridge.favourites = [];
    phone.storage.unreadableKeys.add(FAVOURITES.key);

    await relaunchApp(phone);

    expect(listPendingIds(phone)).toEqual(['lumen-caravan']);
  });
});
