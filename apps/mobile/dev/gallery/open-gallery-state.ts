import { HOUR_MS, selectLanguage } from '@mikor/schedule';
import { CATALOGUES } from '../../src/shared/i18n/catalogues';
import { FakePhone } from '../fakes/fake-phone';
import { seedCache, seedFavourites, seedPrefs } from '../fakes/seed-storage';
import { DEFAULT_TIME } from '../sample-times';
import { GALLERY_STATES } from './gallery-states';
import { waitForElement } from './page-actions';

const FAVOURITE_IDS = [
  'mirage-unit',
  'dust-radio',
  'lumen-caravan',
  'amber-static',
  'gong-bath',
  'sunrise-flow-saturday',
  'salt-flats',
];

/** Launches a fake phone in the state that `?state=` names. `?payload=` is the URL of another programme. */
export async function openGalleryState(parameters: URLSearchParams, render: (phone: FakePhone) => void) {
  const state = GALLERY_STATES[parameters.get('state') ?? ''];
  if (!state) throw new Error(`Unknown gallery state "${parameters.get('state')}"`);
  const language = selectLanguage(parameters.get('language') ?? 'en');
  const payloadUrl = parameters.get('payload');

  const phone = new FakePhone();
  if (payloadUrl) phone.scheduleSource.payload = await (await fetch(payloadUrl)).json();
  phone.clock.setTime(parameters.get('now') || (state.now ?? DEFAULT_TIME));
  seedPrefs(phone, { language, ...state.prefs });
  if (state.hasCache ?? true) seedCache(phone, phone.clock.getNow() - 2 * HOUR_MS);
  if (state.hasFavourites ?? true) seedFavourites(phone, parameters.get('favourites')?.split(',') ?? FAVOURITE_IDS);
  state.arrange?.(phone);

  // In a browser, the navigator takes its first route from the address.
  history.replaceState(null, '', parameters.get('path') ?? state.path);
  render(phone);
  await waitForElement(() => document.querySelector<HTMLElement>('button') ?? undefined, 'the first screen');
  await state.act?.(CATALOGUES[language]);
  await document.fonts.ready;
  document.body.dataset.ready = 'true';
}
