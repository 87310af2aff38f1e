import type { Coordinates, Favourite, Instant } from '@mikor/schedule';
import type { ScheduleSource } from './api/schedule-source';
import type { SharedSnapshot } from './extensions/snapshot-format';
import type { OfficialLink } from './release-config';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Instant;
  /** Calls `listener` at the start of every minute. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** A boolean state of the device. `listener` receives the current value first, then each change. */
export interface DeviceMonitor {
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

/** What the phone app and the web version both need from their environment. */
export interface Dependencies {
  scheduleSource: ScheduleSource;
  clock: Clock;
  storage: KeyValueStorage;
  connectionMonitor: DeviceMonitor;
  foregroundMonitor: DeviceMonitor;
  deviceLanguageTag: string;
  officialLinks: OfficialLink[];
  openUrl(url: string): void;
  /** Absent on the web. */
  playHaptic?(): void;
}

export type PositionResult = { status: 'found'; position: Coordinates } | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  /** The system's permission prompt appears only if `canPrompt` is true. */
  readPosition(options: { canPrompt: boolean }): Promise<PositionResult>;
  openSettings(): void;
}

export interface ReminderNotification {
  setId: string;
  title: string;
  body: string;
  firesAt: Instant;
}

export interface ReminderScheduler {
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  openSettings(): void;
  /** Makes the system's pending notifications equal `notifications`. `channelName` appears in Android's settings. */
  replacePending(notifications: ReminderNotification[], channelName: string): Promise<void>;
}

export interface ExtensionBridge {
  writeSnapshot(snapshot: SharedSnapshot): Promise<void>;
  /** Sends the phone's favourites and resolves with them merged with the watch's. */
  exchangeFavourites(favourites: Favourite[]): Promise<Favourite[]>;
  subscribeToFavourites(listener: (favourites: Favourite[]) => void): Unsubscribe;
}

export interface DeepLinkSource {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface PhoneDependencies extends Dependencies {
  shareUrl: string;
  locationProvider: LocationProvider;
  reminderScheduler: ReminderScheduler;
  extensionBridge: ExtensionBridge;
  deepLinkSource: DeepLinkSource;
  copyText(text: string): void;
  openShareSheet(content: { message: string; url: string }): Promise<void>;
  hideLaunchScreen(): void;
}
