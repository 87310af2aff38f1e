import type { PayloadOverrides } from '@mikor/schedule/dev';
import { createPayload } from '@mikor/schedule/dev';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { FakePhone } from '../../dev/fakes/fake-phone';
import { seedCache, seedFavourites, seedPrefs } from '../../dev/fakes/seed-storage';
import { PhoneApp } from '../../src/app/PhoneApp';
import type { PhoneDependencies } from '../../src/dependencies';
import type { Prefs } from '../../src/store/app-state';

/** Covers the zero-delay timers and frames that follow a change, and is below every timeout of the app. */
const FLUSH_DURATION_MS = 100;

interface PhoneOptions {
  /** Defaults to Friday, 14 August at 20:10. */
  now?: string;
  /** Replaces the sample programme. */
  programme?: PayloadOverrides;
  favouriteIds?: string[];
  prefs?: Partial<Prefs>;
  hasCache?: boolean;
}

/** The phone of a returning visitor: the notice is accepted and, by default, the programme is cached. */
export function createPhone({ now, programme, favouriteIds, prefs, hasCache = true }: PhoneOptions = {}) {
  const phone = new FakePhone();
  if (now) phone.clock.setTime(now);
  if (programme) phone.scheduleSource.payload = createPayload(programme);
  if (favouriteIds) seedFavourites(phone, favouriteIds);
  if (hasCache) seedCache(phone);
  seedPrefs(phone, prefs);
  return phone;
}

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `change`, then the renders, promises and timers that follow from it. */
export async function applyChange(change: () => unknown) {
  await act(async () => void change());
  await advanceTimers(FLUSH_DURATION_MS);
}

/** Renders the app and returns `dependencies`. */
export async function launchApp<Dependencies extends PhoneDependencies>(dependencies: Dependencies) {
  await renderAsync(<PhoneApp dependencies={dependencies} />);
  await advanceTimers(FLUSH_DURATION_MS);
  return dependencies;
}

export function launchPhone(options?: PhoneOptions) {
  return launchApp(createPhone(options));
}

export async function closeApp() {
  await screen.unmountAsync();
}

export async function relaunchApp(dependencies: PhoneDependencies) {
  await closeApp();
  await launchApp(dependencies);
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  await applyChange(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** The accessible names of the buttons that match `pattern`, in reading order. */
export function listButtonLabels(pattern: RegExp) {
  return screen.queryAllByRole('button', { name: pattern }).map((button) => button.props.accessibilityLabel);
}

export function setTime(phone: FakePhone, isoTime: string) {
  return applyChange(() => phone.clock.setTime(isoTime));
}

export function advanceMinutes(phone: FakePhone, minuteCount: number) {
  return applyChange(() => phone.clock.advanceMinutes(minuteCount));
}

/** Sends the app to the background and brings it back, at `isoTime` if given. */
export async function resumeApp(phone: FakePhone, isoTime?: string) {
  await applyChange(() => phone.foregroundMonitor.setValue(false));
  if (isoTime) await setTime(phone, isoTime);
  await applyChange(() => phone.foregroundMonitor.setValue(true));
}

/** Makes the app fetch, from any screen and without moving the clock. */
export async function reconnectPhone(phone: FakePhone) {
  await applyChange(() => phone.connectionMonitor.setValue(false));
  await applyChange(() => phone.connectionMonitor.setValue(true));
}

/** Publishes a change of one set, or its removal if `changes` is null, and makes the app fetch it. */
export async function publishSetChange(phone: FakePhone, setId: string, changes: object | null) {
  phone.scheduleSource.publishSetChange(setId, changes);
  await reconnectPhone(phone);
}

export function openLink(phone: FakePhone, url: string) {
  return applyChange(() => phone.deepLinkSource.openUrl(url));
}
