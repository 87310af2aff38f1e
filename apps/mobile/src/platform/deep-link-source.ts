import { Linking } from 'react-native';
import notifee, { EventType, type Event } from 'react-native-notify-kit';
import type { DeepLinkSource } from '../dependencies';
import { createActLink } from '../shared/deep-links';

/** Links from other apps and widgets, and taps on reminders as links to their acts. */
export function createDeepLinkSource(): DeepLinkSource {
  const listeners = new Set<(url: string) => void>();
  let undeliveredUrl: string | undefined;
  let isReadingInitialUrl = false;

  function deliverUrl(url: string) {
    // At launch, a link can arrive before the navigator has subscribed, or while it still ignores links.
    if (listeners.size === 0 || isReadingInitialUrl) undeliveredUrl = url;
    else listeners.forEach((listener) => listener(url));
  }

  function handleNotificationEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification?.id) deliverUrl(createActLink(detail.notification.id));
  }

  Linking.addEventListener('url', ({ url }) => deliverUrl(url));
  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(async (event) => handleNotificationEvent(event));

  return {
    async getInitialUrl() {
      isReadingInitialUrl = true;
      const [launchUrl, launchNotification] = await Promise.all([
        Linking.getInitialURL(),
        notifee.getInitialNotification(),
      ]).finally(() => (isReadingInitialUrl = false));
      const setId = launchNotification?.notification.id;
      const url = undeliveredUrl ?? (setId ? createActLink(setId) : launchUrl);
      undeliveredUrl = undefined;
      return url ?? null;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
