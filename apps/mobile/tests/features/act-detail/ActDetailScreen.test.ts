import { createSet } from '@mikor/schedule/dev';
import { screen } from '@testing-library/react-native';
import { createActLink } from '../../../src/shared/deep-links';
import { getButton, launchPhone, openLink, pressButton, publishSetChange, queryButton } from '../../support/app';

const REMOVED_TITLE = 'This act is no longer on the programme';

async function openAct(setId, options?) {
  const phone = await launchPhone(options);
  await openLink(phone, createActLink(setId));
  return phone;
}

function openCustomAct(overrides, prefs?) {
  return openAct('act', { programme: { sets: [createSet({ id: 'act', ...overrides })] }, prefs });
}

test('shows the name, stage, day, times, duration, genre and description', async () => {
  await openCustomAct({ genre: 'Dub', descriptionEn: 'Heavy bass.', descriptionHu: 'Mély basszus.' });

  expect(screen.getByRole('heading', { name: 'Lumen Caravan' })).toBeOnTheScreen();
  for (const text of ['Oasis', 'Friday, 14 August', '21:00–22:00 · 1 h', 'Dub', 'Heavy bass.']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("shows the description in the app's language", async () => {
  await openCustomAct({ descriptionEn: 'Heavy bass.', descriptionHu: 'Mély basszus.' }, { language: 'hu' });

  expect(screen.getByText('Mély basszus.')).toBeOnTheScreen();
});

test("falls back to the other language's description", async () => {
  await openCustomAct({ descriptionEn: null, descriptionHu: 'Mély basszus.' });

  expect(screen.getByText('Mély basszus.')).toBeOnTheScreen();
});

test('says so when an act has no description and no genre', async () => {
  await openCustomAct({ descriptionEn: null, genre: null });

  expect(screen.getByText('No description yet. Go and be surprised.')).toBeOnTheScreen();
});

test('names the night of a set after midnight', async () => {
  await openAct('papaya-nights');

  expect(screen.getByText('Saturday night, 15 August')).toBeOnTheScreen();
  expect(screen.getByText('Saturday night, 01:30')).toBeOnTheScreen();
});

test('the heart button removes a favourite', async () => {
  await openAct('lumen-caravan', { favouriteIds: ['lumen-caravan'] });

  await pressButton('In your favourites');

  expect(getButton('Add to favourites')).toBeOnTheScreen();
});

test('an act that is removed while it is open says so and leads to the timetable', async () => {
  const phone = await openAct('lumen-caravan');

  await publishSetChange(phone, 'lumen-caravan', null);
  expect(screen.getByRole('heading', { name: REMOVED_TITLE })).toBeOnTheScreen();
  await pressButton('Open the timetable');

  expect(screen.getByRole('heading', { name: 'Timetable' })).toBeOnTheScreen();
});

test('a break cannot be hearted', async () => {
  await openAct('oasis-2026-08-14-2030');

  expect(screen.getByRole('heading', { name: REMOVED_TITLE })).toBeOnTheScreen();
  expect(queryButton('Add to favourites')).not.toBeOnTheScreen();
});
