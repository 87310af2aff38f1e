import { createSet } from '@mikor/schedule/dev';
import { fireEvent, screen } from '@testing-library/react-native';
import { applyChange, getButton, launchPhone, listButtonLabels, pressButton } from '../../support/app';
import { createInterval, formatAugustTime } from '../../support/sample';

test('at the exact start time an act is current, not next', async () => {
  await launchPhone({ now: formatAugustTime('14T21:00') });

  expect(listButtonLabels(/Lumen Caravan,|Noor Delta,/)).toEqual([
    'Lumen Caravan, 21:00–22:30, 1 h 30 min left',
    'Next, Noor Delta, 22:30',
  ]);
});

test('a next act of another festival day shows its weekday', async () => {
  await launchPhone({ now: formatAugustTime('15T04:30') });

  expect(getButton('Next, Barackvirág, Sat 10:00')).toBeOnTheScreen();
});

test("a next act after another day's midnight names the night", async () => {
  const sets = [createSet(), createSet({ titleEn: 'Late Act', startsAt: formatAugustTime('16T01:00') })];

  await launchPhone({ now: formatAugustTime('14T21:30'), programme: { sets } });

  expect(getButton('Next, Late Act, Sat night 01:00')).toBeOnTheScreen();
});

test.each([
  ['during a break record', '14T20:40', 'Break until 21:00'],
  ['during an unrecorded gap', '14T23:10', 'Break until 23:30'],
  ["before the stage's first act of the day", '14T10:30', 'Starts at 11:30'],
  ["after the stage's last act of the day", '15T01:30', 'Finished for today'],
  ["after the stage's last act of the festival", '16T21:10', 'Finished for the festival'],
])('%s, a card shows the idle status', async (_, time, expectedText) => {
  await launchPhone({ now: formatAugustTime(time) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('at 01:30 on Saturday it is still Friday', async () => {
  await launchPhone({ now: formatAugustTime('15T01:30') });

  expect(screen.getByText('Friday · Day 3')).toBeOnTheScreen();
});

test('of two overlapping sets, the card shows the one that started last', async () => {
  const sets = [
    createSet({ titleEn: 'Long Act', ...createInterval('14T20:00', '14T23:00') }),
    createSet({ titleEn: 'Guest', ...createInterval('14T21:00', '14T22:00') }),
  ];

  await launchPhone({ now: formatAugustTime('14T21:30'), programme: { sets } });

  expect(listButtonLabels(/ left$/)).toEqual(['Guest, 21:00–22:00, 30 min left']);
});

test('a hearted next act says so', async () => {
  await launchPhone({ favouriteIds: ['lumen-caravan'] });

  expect(getButton('Next, Lumen Caravan, 21:00, Favourite')).toBeOnTheScreen();
});

test('a heart plays one haptic', async () => {
  const phone = await launchPhone();

  await pressButton('Add Dust Radio to favourites');

  expect(phone.hapticCount).toBe(1);
});

test.each([
  [/^Dust Radio, /, 'Dust Radio'],
  [/^Next, Tűzmadár/, 'Tűzmadár'],
])('the button %s opens its act', async (buttonName, title) => {
  await launchPhone();

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('a double tap opens the act once', async () => {
  await launchPhone();
  const button = getButton(/^Dust Radio, /);
  await applyChange(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
});
