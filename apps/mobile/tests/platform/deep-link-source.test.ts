import { emitToListener } from '../support/device-libraries';
import { Linking } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { createDeepLinkSource } from '../../src/platform/deep-link-source';
import { createDeferred } from '../support/deferred';

const STAGE_LINK = 'mikor://timetable?stage=wadi';
const ACT_LINK = 'mikor://act/zenit';
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { id: 'zenit' } } };

let source;

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  notifee.getInitialNotification.mockResolvedValue(null);
  source = createDeepLinkSource();
});

function collectUrls() {
  const urls = [];
  source.subscribe((url) => urls.push(url));
  return urls;
}

describe('the initial URL', () => {
  test('is null for a plain launch', async () => {
    expect(await source.getInitialUrl()).toBeNull();
  });

  test("is a widget's link", async () => {
    Linking.getInitialURL.mockResolvedValue(STAGE_LINK);

    expect(await source.getInitialUrl()).toBe(STAGE_LINK);
  });

  test('is the act of the reminder that launched the app on Android', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    expect(await source.getInitialUrl()).toBe(ACT_LINK);
  });

  test('is, once, the act of a press that iOS reports before the navigator exists', async () => {
    emitToListener(notifee.onForegroundEvent, PRESS_EVENT);

    expect(await source.getInitialUrl()).toBe(ACT_LINK);
    expect(await source.getInitialUrl()).toBeNull();
  });

  test('is a link that arrives while it is being read, when the navigator cannot follow one yet', async () => {
    const launchUrl = createDeferred();
    Linking.getInitialURL.mockReturnValue(launchUrl.promise);
    const initialUrl = source.getInitialUrl();
    collectUrls();

    emitToListener(Linking.addEventListener, { url: STAGE_LINK });
    launchUrl.resolve(null);

    expect(await initialUrl).toBe(STAGE_LINK);
  });
});

describe('a subscriber', () => {
  test('receives links', () => {
    const urls = collectUrls();

    emitToListener(Linking.addEventListener, { url: STAGE_LINK });

    expect(urls).toEqual([STAGE_LINK]);
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])('receives a press through %s as a link', async (methodName) => {
    const urls = collectUrls();

    await emitToListener(notifee[methodName], PRESS_EVENT);

    expect(urls).toEqual([ACT_LINK]);
  });

  test('receives nothing for a reminder that is only delivered', () => {
    const urls = collectUrls();

    emitToListener(notifee.onForegroundEvent, { ...PRESS_EVENT, type: EventType.DELIVERED });

    expect(urls).toEqual([]);
  });
});
