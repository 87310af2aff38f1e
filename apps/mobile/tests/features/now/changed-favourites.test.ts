import { screen } from '@testing-library/react-native';
import { getButton, launchPhone, pressButton, publishSetChange, relaunchApp, setTime } from '../../support/app';
import { createInterval, formatAugustTime } from '../../support/sample';

const ORIGINAL_TIME = createInterval('14T21:00', '14T22:30');
const LATER_TIME = createInterval('14T21:30', '14T23:00');
const MOVED_ROW = 'Lumen Caravan, was 21:00, now 21:30, Oasis';

async function launchAndChange(changes) {
  const phone = await launchPhone({ favouriteIds: ['lumen-caravan'] });
  await publishSetChange(phone, 'lumen-caravan', changes);
  return phone;
}

function queryCard() {
  return screen.queryByRole('heading', { name: /of your favourites changed$/ });
}

test.each([
  ['a move', LATER_TIME, MOVED_ROW],
  ['a new stage', { stageId: 'wadi' }, 'Lumen Caravan, was Oasis, now Wadi, 21:00'],
  ['a new end', { endsAt: formatAugustTime('14T22:00') }, 'Lumen Caravan, was 21:00–22:30, now 21:00–22:00, Oasis'],
  ['both', { ...LATER_TIME, stageId: 'wadi' }, 'Lumen Caravan, was 21:00, Oasis, now 21:30, Wadi'],
  [
    'another day',
    { ...createInterval('16T01:00', '16T02:30'), festivalDay: '2026-08-15' },
    'Lumen Caravan, was Fri 21:00, now Sat night 01:00, Oasis',
  ],
])('the card shows the old and new values of %s', async (_, changes, expectedLabel) => {
  await launchAndChange(changes);

  expect(getButton(expectedLabel)).toBeOnTheScreen();
});

test('the card reports a removed favourite', async () => {
  await launchAndChange(null);

  expect(screen.getByText('Lumen Caravan')).toBeOnTheScreen();
  expect(screen.getByText('No longer on the programme')).toBeOnTheScreen();
});

test('the card survives a relaunch', async () => {
  const phone = await launchAndChange(LATER_TIME);

  await relaunchApp(phone);

  expect(getButton(MOVED_ROW)).toBeOnTheScreen();
});

test('a dismissed card stays hidden, also after a relaunch', async () => {
  const phone = await launchAndChange(LATER_TIME);

  await pressButton('Dismiss');
  expect(queryCard()).not.toBeOnTheScreen();
  await relaunchApp(phone);

  expect(queryCard()).not.toBeOnTheScreen();
});

test('several updates add up to one change from what the visitor last saw', async () => {
  const phone = await launchAndChange(LATER_TIME);

  await publishSetChange(phone, 'lumen-caravan', createInterval('14T22:00', '14T23:30'));

  expect(queryCard()).toHaveTextContent('1 of your favourites changed');
  expect(getButton('Lumen Caravan, was 21:00, now 22:00, Oasis')).toBeOnTheScreen();
});

test('after a dismissal, the next change starts from the dismissed values', async () => {
  const phone = await launchAndChange(LATER_TIME);
  await pressButton('Dismiss');

  await publishSetChange(phone, 'lumen-caravan', ORIGINAL_TIME);

  expect(getButton('Lumen Caravan, was 21:30, now 21:00, Oasis')).toBeOnTheScreen();
});

test('a reverted change disappears', async () => {
  const phone = await launchAndChange(LATER_TIME);

  await publishSetChange(phone, 'lumen-caravan', ORIGINAL_TIME);

  expect(queryCard()).not.toBeOnTheScreen();
});

test('the card is hidden once the act has ended', async () => {
  const phone = await launchAndChange(LATER_TIME);

  await setTime(phone, formatAugustTime('14T23:00'));

  expect(queryCard()).not.toBeOnTheScreen();
});

test('a change to an act that is not a favourite shows no card', async () => {
  const phone = await launchPhone({ favouriteIds: ['noor-delta'] });

  await publishSetChange(phone, 'lumen-caravan', LATER_TIME);

  expect(getButton('Next, Lumen Caravan, 21:30')).toBeOnTheScreen();
  expect(queryCard()).not.toBeOnTheScreen();
});
