import { generatePayload } from '@mikor/schedule/dev';
import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, FlatList } from 'react-native';
import {
  applyChange,
  getButton,
  launchPhone,
  listButtonLabels,
  pressButton,
  pressControl,
  reconnectPhone,
} from '../../support/app';

async function openSearch(options?) {
  const phone = await launchPhone(options);
  await pressButton('Timetable');
  await pressButton('Search');
  return phone;
}

function typeQuery(query) {
  return applyChange(() => fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search' }), query));
}

function listResultTitles() {
  return listButtonLabels(/\d\d:\d\d–/).map((label) => label.split(', ')[0]);
}

test('without a query it lists the line-up from the start, without breaks', async () => {
  await openSearch();

  expect(listResultTitles().slice(0, 3)).toEqual(['Opening Circle', 'Délibáb Zenekar', 'Mirage Unit']);
});

test.each([
  ['ignores case and accents', 'KOROSI', ['Kőrösi Ármin']],
  ["matches the other language's title", 'gongfurdo', ['Gong Bath']],
  ['matches the genre', 'ceremony', ['Opening Circle', 'Lantern Release', 'Tea Ceremony', 'Closing Circle']],
])('a query %s', async (_, query, expectedTitles) => {
  await openSearch();

  await typeQuery(query);

  expect(listResultTitles()).toEqual(expectedTitles);
});

test('results are grouped by day', async () => {
  await openSearch();

  await typeQuery('circle');

  expect(screen.getAllByRole('heading', { name: /August$/ }).map((heading) => heading.props.children)).toEqual([
    'Wednesday, 12 August',
    'Sunday, 16 August',
  ]);
});

test('a genre chip narrows the results', async () => {
  await openSearch();
  await typeQuery('lantern');
  expect(listResultTitles()).toEqual(['Moth & Lantern', 'Lantern Release']);

  await pressControl('checkbox', 'Ceremony');

  expect(listResultTitles()).toEqual(['Lantern Release']);
});

test('a result can be hearted in its row', async () => {
  await openSearch();

  await pressButton('Add Mirage Unit to favourites');

  expect(getButton('Remove Mirage Unit from favourites')).toBeOnTheScreen();
});

test('a result opens Act Detail, and the query is still there on return', async () => {
  await openSearch();
  await typeQuery('korosi');

  await pressButton('Kőrösi Ármin, Oasis, Friday night, 00:00–02:00');
  expect(screen.getByRole('heading', { name: 'Kőrösi Ármin' })).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('korosi');
});

test('the no-results state leads back to the whole line-up', async () => {
  await openSearch();
  await pressControl('checkbox', 'Techno');
  await typeQuery('korosi');
  expect(screen.getByRole('heading', { name: 'No acts found' })).toBeOnTheScreen();

  await pressButton('Show the whole line-up');

  expect(listResultTitles()[0]).toBe('Opening Circle');
});

test('a selected genre that an update removes no longer filters', async () => {
  const phone = await openSearch();
  await pressControl('checkbox', 'Ceremony');

  phone.scheduleSource.publishSets(phone.scheduleSource.payload.sets.filter((set) => set.genre !== 'Ceremony'));
  await reconnectPhone(phone);

  expect(listResultTitles()[0]).toBe('Délibáb Zenekar');
});

test('the list avoids the keyboard and takes taps while it is open', async () => {
  await openSearch();

  const list = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(FlatList);

  expect(list.props.keyboardShouldPersistTaps).toBe('handled');
});

test('the list is virtualised', async () => {
  await openSearch({ programme: generatePayload(1000) });

  expect(listResultTitles().length).toBeGreaterThan(10);
  expect(listResultTitles().length).toBeLessThan(50);
});
