import type { PhoneDependencies } from '../../src/dependencies';
import { EXAMPLE_CONFIG } from '../example-config';
import { DEFAULT_TIME } from '../sample-times';
import { FakeClock } from './fake-clock';
import { FakeDeepLinkSource } from './fake-deep-link-source';
import { FakeExtensionBridge } from './fake-extension-bridge';
import { FakeLocationProvider } from './fake-location-provider';
import { FakeMonitor } from './fake-monitor';
import { FakeReminderScheduler } from './fake-reminder-scheduler';
import { FakeScheduleSource } from './fake-schedule-source';
import { FakeStorage } from './fake-storage';

/** A fake for every dependency of the phone app. The public fields record what the app did. */
export class FakePhone implements PhoneDependencies {
  readonly scheduleSource = new FakeScheduleSource();
  readonly clock = new FakeClock(DEFAULT_TIME);
  readonly storage = new FakeStorage();
  readonly connectionMonitor = new FakeMonitor();
  readonly foregroundMonitor = new FakeMonitor();
  readonly locationProvider = new FakeLocationProvider();
  readonly reminderScheduler = new FakeReminderScheduler();
  readonly extensionBridge = new FakeExtensionBridge(this.clock);
  readonly deepLinkSource = new FakeDeepLinkSource();
  readonly officialLinks = EXAMPLE_CONFIG.officialLinks;
  readonly shareUrl = `${EXAMPLE_CONFIG.publicUrl}/download`;
  deviceLanguageTag = 'en-GB';

  readonly openedUrls: string[] = [];
  readonly sharedContents: { message: string; url: string }[] = [];
  clipboardText: string | undefined;
  hapticCount = 0;
  isLaunchScreenVisible = true;

  openUrl = (url: string) => {
    this.openedUrls.push(url);
  };

  openShareSheet = async (content: { message: string; url: string }) => {
    this.sharedContents.push(content);
  };

  copyText = (text: string) => {
    this.clipboardText = text;
  };

  playHaptic = () => {
    this.hapticCount += 1;
  };

  hideLaunchScreen = () => {
    this.isLaunchScreenVisible = false;
  };

  setAirplaneMode(isOn: boolean): void {
    this.scheduleSource.scenario = isOn ? 'error' : 'fixture';
    this.connectionMonitor.setValue(!isOn);
  }
}
