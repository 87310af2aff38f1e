import { AppState, Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { ReminderNotification, ReminderScheduler } from '../dependencies';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

function allowsNotifications(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Doze can delay an inexact alarm past the start of the act. On iOS the library reports ENABLED. */
function allowsExactAlarms(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function hasPermission(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return allowsNotifications(settings) && allowsExactAlarms(settings);
}

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function requestPermission(): Promise<boolean> {
  const settings = await notifee.requestPermission({ alert: true, sound: true, badge: false });
  if (!allowsNotifications(settings)) return false;
  if (allowsExactAlarms(settings)) return true;
  // Android grants exact alarms only on a page of the system settings.
  await notifee.openAlarmPermissionSettings();
  await waitForForeground();
  return hasPermission();
}

/** On Android the library parses the title and the body as HTML. */
function escapeNotificationText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** Before Android 12, Doze allows one exact alarm in 9 minutes. An alarm clock is exempt, but shows an icon. */
function selectAlarmType(): AlarmType {
  const isThrottled = Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL;
  return isThrottled ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

/** The notification ID is the set ID, so this replaces the set's earlier reminder. */
function createNotification({ setId, title, body, firesAt }: ReminderNotification): Promise<string> {
  return notifee.createTriggerNotification(
    {
      id: setId,
      title: escapeNotificationText(title),
      body: escapeNotificationText(body),
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firesAt,
      alarmManager: { type: selectAlarmType() },
    },
  );
}

async function replacePending(notifications: ReminderNotification[], channelName: string): Promise<void> {
  const expectedIds = new Set(notifications.map((notification) => notification.setId));
  const obsoleteIds = (await notifee.getTriggerNotificationIds()).filter((id) => !expectedIds.has(id));
  if (obsoleteIds.length > 0) await notifee.cancelTriggerNotifications(obsoleteIds);
  if (notifications.length === 0) return;

  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Unchanged reminders are created again too: a force stop clears Android's alarms but not the library's list.
  await Promise.all(notifications.map(createNotification));
}

export const reminderScheduler: ReminderScheduler = {
  requestPermission,
  hasPermission,
  replacePending,
  openSettings: () => void Linking.openSettings(),
};
