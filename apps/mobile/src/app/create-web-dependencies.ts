import { createHttpScheduleSource } from '../api/http-schedule-source';
import type { Dependencies } from '../dependencies';
import { browserConnectionMonitor, browserForegroundMonitor } from '../platform/browser-monitors';
import { browserStorage } from '../platform/browser-storage';
import { systemClock } from '../platform/system-clock';
import type { OfficialLink } from '../release-config';

/** The web version's composition root. It imports nothing from React Native, which keeps the entry script small. */
export function createWebDependencies(officialLinks: OfficialLink[]): Dependencies {
  return {
    scheduleSource: createHttpScheduleSource(location.origin),
    clock: systemClock,
    storage: browserStorage,
    connectionMonitor: browserConnectionMonitor,
    foregroundMonitor: browserForegroundMonitor,
    deviceLanguageTag: navigator.language,
    officialLinks,
    openUrl: (url) => window.open(url, '_blank', 'noopener,noreferrer'),
  };
}
