import { screen } from '@testing-library/react-native';
import { getButton, launchPhone, pressButton } from '../support/app';
import { openTimetable } from '../support/grid';

async function addFavouriteFromGrid(blockLabel) {
  await pressButton(blockLabel);
  await pressButton('Add to favourites');
  await pressButton('Back');
}

test('check 7: a heart appears in the grid and on Now, and disappears everywhere once removed', async () => {
  await launchPhone();
  await openTimetable();

  await addFavouriteFromGrid('Dust Radio, Wadi, 19:30–20:45');
  expect(getButton('Dust Radio, Wadi, 19:30–20:45, Favourite')).toBeOnTheScreen();
  await pressButton('Now');
  expect(getButton('Remove Dust Radio from favourites')).toBeOnTheScreen();

  await pressButton('Favourites');
  await pressButton('Remove Dust Radio from favourites');
  expect(screen.getByText('Tap the heart on any act to keep it here.')).toBeOnTheScreen();
  await pressButton('Now');
  expect(getButton('Add Dust Radio to favourites')).toBeOnTheScreen();
  await pressButton('Timetable');
  expect(getButton('Dust Radio, Wadi, 19:30–20:45')).toBeOnTheScreen();
});

test('check 8: two overlapping favourites are flagged in Favourites and in Act Detail', async () => {
  await launchPhone();
  await openTimetable();
  await addFavouriteFromGrid('Lumen Caravan, Oasis, 21:00–22:30');
  await addFavouriteFromGrid('Amber Static, Wadi, 21:30–23:00');

  await pressButton('Favourites');
  expect(getButton('Amber Static, Wadi, 21:30–23:00, Clashes with 1 favourite')).toBeOnTheScreen();
  await pressButton('Lumen Caravan, Oasis, 21:00–22:30, Clashes with 1 favourite');

  expect(screen.getByRole('heading', { name: 'Clashes with 1 favourite' })).toBeOnTheScreen();
  await pressButton('Amber Static, Wadi, 21:30–23:00, 1 h overlap');
  expect(screen.getByRole('heading', { name: 'Amber Static' })).toBeOnTheScreen();
  expect(getButton('Lumen Caravan, Oasis, 21:00–22:30, 1 h overlap')).toBeOnTheScreen();
});
