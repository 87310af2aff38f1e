import { emitToListener } from '../support/device-libraries';
import { AppState, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { reminderScheduler } from '../../src/platform/reminder-scheduler';

const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
const { DISABLED, ENABLED } = AndroidNotificationSetting;
const REMINDER = { setId: 'zenit', title: 'Zenit', body: 'Starts at 19:30 · Wadi', firesAt: 1786814100000 };

/** iOS always reports `alarm` as ENABLED. */
function mockSettings(authorizationStatus, alarm) {
  const settings = { authorizationStatus, android: { alarm } };
  notifee.requestPermission.mockResolvedValue(settings);
  notifee.getNotificationSettings.mockResolvedValue(settings);
}

beforeEach(() => {
  // The library's mock lacks this method.
  notifee.openAlarmPermissionSettings = jest.fn(async () => {});
});

describe('hasPermission', () => {
  test.each([
    ['notifications and exact alarms', AUTHORIZED, ENABLED, true],
    ['no answer yet', NOT_DETERMINED, ENABLED, false],
    ['denied notifications', DENIED, ENABLED, false],
    ['no exact alarms on Android', AUTHORIZED, DISABLED, false],
  ])('with %s', async (_, authorizationStatus, alarm, expected) => {
    mockSettings(authorizationStatus, alarm);

    expect(await reminderScheduler.hasPermission()).toBe(expected);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });
});

describe('requestPermission', () => {
  test.each([
    ['a grant', AUTHORIZED, ENABLED, true],
    ['a denial', DENIED, DISABLED, false],
  ])('opens no settings page after %s', async (_, authorizationStatus, alarm, expected) => {
    mockSettings(authorizationStatus, alarm);

    expect(await reminderScheduler.requestPermission()).toBe(expected);
    expect(notifee.openAlarmPermissionSettings).not.toHaveBeenCalled();
  });

  test.each([
    ['allows', ENABLED, true],
    ['refuses', DISABLED, false],
  ])('on Android waits until the user %s exact alarms and returns', async (_, alarm, expected) => {
    mockSettings(AUTHORIZED, DISABLED);
    const isPermitted = reminderScheduler.requestPermission();
    await jest.runAllTimersAsync();
    emitToListener(AppState.addEventListener, 'background');
    await jest.runAllTimersAsync();

    mockSettings(AUTHORIZED, alarm);
    emitToListener(AppState.addEventListener, 'active');

    expect(await isPermitted).toBe(expected);
    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
});

describe('replacePending', () => {
  test('sets an exact alarm that fires in Doze, with a sound on iOS', async () => {
    await reminderScheduler.replacePending([REMINDER], 'Emlékeztetők');

    const [channel] = notifee.createChannel.mock.lastCall;
    const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(channel).toMatchObject({ name: 'Emlékeztetők', importance: AndroidImportance.HIGH });
    expect(notification).toMatchObject({
      id: 'zenit',
      title: REMINDER.title,
      body: REMINDER.body,
      android: { channelId: channel.id, pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    });
    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: REMINDER.firesAt,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  test.each([
    [30, AlarmType.SET_ALARM_CLOCK],
    [31, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ])('on Android API level %i, the alarm is of a type that Doze does not delay', async (apiLevel, expectedType) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await reminderScheduler.replacePending([REMINDER], 'Reminders');

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager.type).toBe(expectedType);
  });

  test.each([
    ['android', '&lt;Zenit> &amp;amp; Co'],
    ['ios', '<Zenit> &amp; Co'],
  ])('on %s, markup in the text is displayed literally', async (platform, expectedText) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const text = '<Zenit> &amp; Co';

    await reminderScheduler.replacePending([{ ...REMINDER, title: text, body: text }], 'Reminders');

    const [notification] = notifee.createTriggerNotification.mock.lastCall;
    expect(notification).toMatchObject({ title: expectedText, body: expectedText });
  });

  test('cancels only the obsolete reminders, and sets the others again', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValue(['basalt', 'zenit']);

    await reminderScheduler.replacePending([REMINDER], 'Reminders');

    expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[['basalt']]]);
    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test('creates no channel while reminders are off', async () => {
    await reminderScheduler.replacePending([], 'Reminders');

    expect(notifee.createChannel).not.toHaveBeenCalled();
  });
});
