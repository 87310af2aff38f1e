import { createHttpScheduleSource } from '../api/http-schedule-source';
import type { PhoneDependencies } from '../dependencies';
import { createConnectionMonitor } from '../platform/connection-monitor';
import { createDeepLinkSource } from '../platform/deep-link-source';
import { getDeviceLanguageTag } from '../platform/device-language';
import { deviceStorage } from '../platform/device-storage';
import { extensionBridge } from '../platform/extension-bridge';
import { foregroundMonitor } from '../platform/foreground-monitor';
import { playHaptic } from '../platform/haptics';
import { hideLaunchScreen } from '../platform/launch-screen';
import { locationProvider } from '../platform/location-provider';
import { openUrl } from '../platform/open-url';
import { reminderScheduler } from '../platform/reminder-scheduler';
import { copyText, openShareSheet } from '../platform/sharing';
import { systemClock } from '../platform/system-clock';
import { parseReleaseConfig } from '../release-config';

/** The phone's composition root. Throws unless `releaseConfig` is complete and its address is HTTPS. */
export function createPhoneDependencies(releaseConfig: unknown): PhoneDependencies {
  const { publicUrl, officialLinks } = parseReleaseConfig(releaseConfig);
  return {
    scheduleSource: createHttpScheduleSource(publicUrl),
    shareUrl: `${publicUrl}/download`,
    officialLinks,
    clock: systemClock,
    storage: deviceStorage,
    connectionMonitor: createConnectionMonitor(),
    foregroundMonitor,
    deviceLanguageTag: getDeviceLanguageTag(),
    deepLinkSource: createDeepLinkSource(),
    locationProvider,
    reminderScheduler,
    extensionBridge,
    openUrl,
    playHaptic,
    copyText,
    openShareSheet,
    hideLaunchScreen,
  };
}
