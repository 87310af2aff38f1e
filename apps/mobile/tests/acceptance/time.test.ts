import { screen } from '@testing-library/react-native';
import { getButton, launchPhone, listButtonLabels, pressButton } from '../support/app';
import { openTimetable } from '../support/grid';

test('check 4: three days before the gates, the countdown reads 3 days and the hours to the first set', async () => {
  await launchPhone({ now: '2026-08-09T12:00:00+02:00' });

  expect(screen.getByRole('timer', { name: 'First set in 3 days, 6 hours, 0 minutes' })).toBeOnTheScreen();
  expect(screen.getByText('Wed 12 Aug, 12:00')).toBeOnTheScreen();
  expect(screen.getByText('Wed 12 Aug, 18:00')).toBeOnTheScreen();
});

test('check 5: inside a Wadi set, the Wadi card shows that act and the following one', async () => {
  await launchPhone({ now: '2026-08-14T21:40:00+02:00' });

  // The cards are in stage order: Oasis, Wadi, Yoga Terrace.
  expect(listButtonLabels(/^Next, | left$/)).toEqual([
    'Lumen Caravan, 21:00–22:30, 50 min left',
    'Next, Noor Delta, 22:30',
    'Amber Static, 21:30–23:00, 1 h 20 min left',
    'Next, Ferro & Ilka, 23:30',
    'Next, Gong Bath, 22:00',
  ]);
});

test('check 6: on a phone in New York, a set at 21:00 Budapest time displays as 21:00', async () => {
  expect(new Date('2026-08-14T21:00:00+02:00').getHours()).toBe(15);
  await launchPhone();

  expect(getButton('Next, Lumen Caravan, 21:00')).toBeOnTheScreen();
  await openTimetable();
  await pressButton('Lumen Caravan, Oasis, 21:00–22:30');
  expect(screen.getByText('21:00–22:30 · 1 h 30 min')).toBeOnTheScreen();
});
