import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, listFavouriteIds, mergeFavourites, setFavourite } from '../src';
import { toInstant } from './support/builders';

const NOW = toInstant('Fri 21:00');

const setIdArbitrary = fc.constantFrom('a', 'b', 'c');

describe('mergeFavourites', () => {
  // The narrow range makes ties frequent.
  const instantArbitrary = fc.integer({ min: NOW - 2, max: NOW });
  const favouritesArbitrary = fc.uniqueArray(
    fc.record({
      setId: setIdArbitrary,
      createdAt: instantArbitrary,
      deleted: fc.boolean(),
      changedAt: instantArbitrary,
    }),
    { selector: (favourite) => favourite.setId },
  );
  const mergeNow = (local, remote) => mergeFavourites(local, remote, NOW);

  test('is commutative', () => {
    fc.assert(
      fc.property(favouritesArbitrary, favouritesArbitrary, (first, second) => {
        expect(mergeNow(first, second)).toEqual(mergeNow(second, first));
      }),
    );
  });

  test('is associative', () => {
    fc.assert(
      fc.property(favouritesArbitrary, favouritesArbitrary, favouritesArbitrary, (first, second, third) => {
        expect(mergeNow(mergeNow(first, second), third)).toEqual(mergeNow(first, mergeNow(second, third)));
      }),
    );
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(favouritesArbitrary, favouritesArbitrary, (first, second) => {
        const merged = mergeNow(first, second);
        expect(mergeNow(merged, second)).toEqual(merged);
      }),
    );
  });
});

describe('two devices with skewed clocks, on a channel that loses, repeats and reorders messages', () => {
  const skewArbitrary = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -DAY_MS, max: DAY_MS }));
  const eventArbitrary = fc.record({
    type: fc.constantFrom('change', 'receive'),
    deviceIndex: fc.nat(1),
    elapsedMs: fc.oneof(fc.nat(2), fc.nat(HOUR_MS)),
    setId: setIdArbitrary,
    isFavourite: fc.boolean(),
    messageIndex: fc.nat(),
  });
  const scenarioArbitrary = fc.record({
    skews: fc.tuple(skewArbitrary, skewArbitrary),
    events: fc.array(eventArbitrary, { maxLength: 40, size: 'max' }),
  });

  function createDevice(skewMs) {
    return { clock: NOW + skewMs, favourites: [], sentMessages: [[]] };
  }

  function receiveMessage(device, message) {
    device.favourites = mergeFavourites(device.favourites, message, device.clock);
  }

  function changeFavourite(device, setId, isFavourite) {
    device.favourites = setFavourite(device.favourites, setId, isFavourite, device.clock);
  }

  /** A `receive` event picks any message that the peer has ever sent, so each arrives zero or more times. */
  function runScenario({ skews, events }) {
    const devices = skews.map(createDevice);
    for (const { type, deviceIndex, elapsedMs, setId, isFavourite, messageIndex } of events) {
      for (const device of devices) device.clock += elapsedMs;
      const device = devices[deviceIndex];
      const peerMessages = devices[1 - deviceIndex].sentMessages;
      if (type === 'change') changeFavourite(device, setId, isFavourite);
      else receiveMessage(device, peerMessages[messageIndex % peerMessages.length]);
      device.sentMessages.push(device.favourites);
    }
    return devices;
  }

  function exchangeState(phone, watch) {
    const phoneMessage = phone.favourites;
    receiveMessage(phone, watch.favourites);
    receiveMessage(watch, phoneMessage);
  }

  test('converge after one exchange', () => {
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => {
        const [phone, watch] = runScenario(scenario);
        exchangeState(phone, watch);
        expect(phone.favourites).toEqual(watch.favourites);
      }),
    );
  });

  test('keep a change made after an exchange, whichever old messages follow', () => {
    fc.assert(
      fc.property(scenarioArbitrary, setIdArbitrary, fc.boolean(), (scenario, setId, isFavourite) => {
        const [phone, watch] = runScenario(scenario);
        exchangeState(phone, watch);
        changeFavourite(watch, setId, isFavourite);
        for (const message of [watch.favourites, ...watch.sentMessages]) receiveMessage(phone, message);
        expect(listFavouriteIds(phone.favourites).includes(setId)).toBe(isFavourite);
      }),
    );
  });
});
