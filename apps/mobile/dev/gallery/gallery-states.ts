import type { Catalogue } from '../../src/shared/i18n/catalogues';
import type { Prefs } from '../../src/store/app-state';
import { FAVOURITES } from '../../src/store/stored-formats';
import type { FakePhone } from '../fakes/fake-phone';
import { SAMPLE_TIMES } from '../sample-times';
import { pressControl, typeText } from './page-actions';

export interface GalleryState {
  path: string;
  now?: string;
  prefs?: Partial<Prefs>;
  /** Defaults to a cached schedule and a few favourites. */
  hasCache?: false;
  hasFavourites?: false;
  /** Runs before the launch, after storage has been seeded. */
  arrange?: (phone: FakePhone) => void;
  /** Runs after the launch. */
  act?: (strings: Catalogue) => Promise<void>;
}

const { beforeGates, openingDay, fridayNight, afterMidnight, saturdayNoon, afterFestival } = SAMPLE_TIMES;

function goOffline(phone: FakePhone) {
  phone.setAirplaneMode(true);
}

function delayNetwork(phone: FakePhone) {
  phone.scheduleSource.scenario = 'delay';
}

function standAtSecondStage(phone: FakePhone) {
  const position = phone.scheduleSource.payload.stages[1];
  if (position) phone.locationProvider.result = { status: 'found', position };
}

function changeFavourites({ scheduleSource }: FakePhone) {
  scheduleSource.publishSetChange('amber-static', {
    startsAt: '2026-08-14T22:00+02:00',
    endsAt: '2026-08-14T23:30+02:00',
  });
  scheduleSource.publishSetChange('sunrise-flow-saturday', { stageId: 'oasis' });
  scheduleSource.publishSetChange('salt-flats', null);
}

function denyPermissions(phone: FakePhone) {
  phone.locationProvider.result = { status: 'denied' };
  phone.reminderScheduler.isPermitted = false;
}

function pressRefresh(strings: Catalogue) {
  return pressControl(strings.settings.refresh);
}

const located = { prefs: { locationEnabled: true }, arrange: standAtSecondStage };

export const GALLERY_STATES: Record<string, GalleryState> = {
  'first-launch': { path: '/', prefs: { noticeAccepted: false } },

  'now-live': { path: '/', ...located },
  'now-offline': { path: '/', now: fridayNight, arrange: goOffline },
  'now-after-midnight': { path: '/', now: afterMidnight },
  'now-daytime': { path: '/', now: saturdayNoon },
  'now-changed-favourites': { path: '/', arrange: changeFavourites },
  'now-pre': { path: '/', now: beforeGates },
  'now-opening': { path: '/', now: openingDay },
  'now-post': { path: '/', now: afterFestival },
  'now-loading': { path: '/', hasCache: false, arrange: delayNetwork },
  'now-no-cache': { path: '/', hasCache: false, arrange: goOffline },
  'now-retry-failed': {
    path: '/',
    hasCache: false,
    arrange: goOffline,
    act: ({ common }) => pressControl(common.retry),
  },

  timetable: { path: '/timetable', now: fridayNight },
  'timetable-nearest': { path: '/timetable', now: fridayNight, ...located },
  'timetable-offline': { path: '/timetable?stage=yoga-terrace', now: fridayNight, arrange: goOffline },
  'timetable-daytime': { path: '/timetable', now: saturdayNoon },
  'timetable-pre': { path: '/timetable', now: beforeGates },
  'timetable-loading': { path: '/timetable', hasCache: false, arrange: delayNetwork },
  'timetable-no-cache': { path: '/timetable', hasCache: false, arrange: goOffline },

  'act-clashes': { path: '/act/lumen-caravan', now: fridayNight },
  'act-after-midnight': { path: '/act/korosi-armin' },
  'act-long-title': { path: '/act/great-plain-brass' },
  'act-minimal': {
    path: '/act/noor-delta',
    arrange: ({ scheduleSource }) =>
      scheduleSource.publishSetChange('noor-delta', { genre: null, descriptionHu: null, descriptionEn: null }),
  },
  'act-removed': { path: '/act/salt-flats', arrange: changeFavourites },

  favourites: { path: '/favourites', now: fridayNight },
  'favourites-earlier-days': { path: '/favourites', now: saturdayNoon, arrange: goOffline },
  'favourites-undo': { path: '/favourites', act: ({ act }) => pressControl(act.formatRemoveFavourite('Dust Radio')) },
  'favourites-empty': { path: '/favourites', hasFavourites: false },
  'favourites-loading': { path: '/favourites', hasCache: false, arrange: delayNetwork },

  'search-line-up': { path: '/search' },
  'search-results': { path: '/search', act: ({ search }) => typeText(search.title, 'ko') },
  'search-genre': { path: '/search', act: () => pressControl('Deep house') },
  'search-no-results': { path: '/search', act: ({ search }) => typeText(search.title, 'xylophone') },

  share: { path: '/share' },
  'share-copied': { path: '/share', act: ({ share }) => pressControl(share.copyLink) },

  settings: { path: '/settings', prefs: { locationEnabled: true, reminderLeadMinutes: 15 }, act: pressRefresh },
  'settings-denied': {
    path: '/settings',
    prefs: { reminderLeadMinutes: 15 },
    arrange: denyPermissions,
    act: ({ location }) => pressControl(location.toggle),
  },
  'settings-refreshing': { path: '/settings', arrange: delayNetwork },
  'settings-refresh-failed': { path: '/settings', hasCache: false, arrange: goOffline, act: pressRefresh },

  'storage-failure': { path: '/', arrange: ({ storage }) => storage.unreadableKeys.add(FAVOURITES.key) },
  // Settings cannot render without its list of links.
  crash: { path: '/settings', arrange: (phone) => Object.assign(phone, { officialLinks: undefined }) },
};
