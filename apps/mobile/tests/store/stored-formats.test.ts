import { LIMITS } from '@mikor/schedule';
import { generatePayload } from '@mikor/schedule/dev';
import { screen } from '@testing-library/react-native';
import { FakePhone } from '../../dev/fakes/fake-phone';
import { refreshSchedule } from '../../src/store/schedule-refresh';
import * as storedFormats from '../../src/store/stored-formats';
import { getButton, launchApp } from '../support/app';
import { hydrateRuntime } from '../support/store';
// Phones hold these values. Never edit the file: add one for each new format.
import format1 from './fixtures/format-1.json';

/** Android reads a row through a CursorWindow, which holds text as UTF-8 and needs some room for its own index. */
const MAX_ROW_BYTES = 2 * 1024 * 1024 - 4096;

describe('format 1', () => {
  function createPhoneFromFixture() {
    const phone = new FakePhone();
    phone.setAirplaneMode(true);
    for (const [key, value] of Object.entries(format1)) phone.storage.items.set(key, JSON.stringify(value));
    return phone;
  }

  test('has a value for every key', () => {
    const keys = Object.values(storedFormats).map((format) => format.key);

    expect(Object.keys(format1).sort()).toEqual(keys.sort());
  });

  test('opens with its schedule, last check, favourites and changes', async () => {
    await launchApp(createPhoneFromFixture());

    expect(screen.getByText('Offline · frissítve: 19:30')).toBeOnTheScreen();
    expect(getButton('Következő, Gongfürdő, 22:00, Kedvenc')).toBeOnTheScreen();
    expect(getButton('Dust Radio hozzáadása a kedvencekhez')).toBeOnTheScreen();
    expect(getButton('Gongfürdő, eddig 21:00, mostantól 22:00, Oázis')).toBeOnTheScreen();
  });

  test('opens with every preference and tombstone', async () => {
    const { prefs, favourites } = (await hydrateRuntime(createPhoneFromFixture())).store.getState();

    expect(prefs).toMatchObject(format1['mikor.prefs'].value);
    expect(favourites).toEqual(format1['mikor.favourites'].value);
  });
});

test("the largest legal payload is cached within Android's CursorWindow, and loads again", async () => {
  const payload = { ...generatePayload(LIMITS.setCount), scheduleVersion: Number.MAX_SAFE_INTEGER, padding: '' };
  // Quotes would double if the cache escaped the payload a second time.
  const freeByteCount = LIMITS.payloadBytes - Buffer.byteLength(JSON.stringify(payload));
  payload.padding = 'ő"'.repeat(freeByteCount / 4) + 'x'.repeat(freeByteCount % 4);
  expect(Buffer.byteLength(JSON.stringify(payload))).toBe(LIMITS.payloadBytes);
  const phone = new FakePhone();
  phone.scheduleSource.payload = payload;

  await refreshSchedule(await hydrateRuntime(phone));
  await jest.runAllTimersAsync();

  expect(Buffer.byteLength(phone.storage.items.get(storedFormats.SCHEDULE_CACHE.key))).toBeLessThan(MAX_ROW_BYTES);
  expect((await hydrateRuntime(phone)).store.getState().schedule.sets.length).toBe(LIMITS.setCount);
});
