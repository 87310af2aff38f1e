import { samplePayload } from '@mikor/schedule/dev';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import {
  advanceTimers,
  applyChange,
  getButton,
  launchPhone,
  listButtonLabels,
  pressButton,
  publishSetChange,
  queryButton,
  reconnectPhone,
  relaunchApp,
} from '../../support/app';

// Swipeable measures its actions to find their width, which needs a native view.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ x: 0, y: 0, width: 390, height: 72, pageX: 0, pageY: 0 }),
}));

const LUMEN_ROW = 'Lumen Caravan, Oasis, 21:00–22:30';

async function openFavourites(favouriteIds) {
  const phone = await launchPhone({ favouriteIds });
  await pressButton('Favourites');
  return phone;
}

function listRows() {
  return listButtonLabels(/\d\d:\d\d–/);
}

async function swipeRow(setId, translationX) {
  // Swipeable does not pass its testID to the gesture. Its outer detector holds the pan.
  const panDetector = screen.getByTestId(`favourite-row-${setId}`).findAllByType(GestureDetector)[0];
  const container = panDetector.findAll((element) => element.type === 'View' && element.props.onLayout)[0];
  const layout = { x: 0, y: 0, width: 390, height: 72 };
  await applyChange(() => fireEvent(container, 'layout', { nativeEvent: { layout } }));
  await applyChange(() =>
    fireGestureHandler(panDetector.props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTimers(2000);
}

describe('the list', () => {
  test('groups by festival day, sorts by start and names the night', async () => {
    await openFavourites(['zenit', 'moth-lantern', 'lumen-caravan']);

    expect(screen.getByRole('heading', { name: 'Today · Friday, 14 August' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Saturday, 15 August' })).toBeOnTheScreen();
    expect(listRows()).toEqual([
      LUMEN_ROW,
      'Moth & Lantern, Oasis, Friday night, 02:00–04:00',
      'Zenit, Wadi, 19:30–21:00',
    ]);
  });

  test('shows earlier days on request', async () => {
    await openFavourites(['basalt', 'lumen-caravan']);
    expect(listRows()).toEqual([LUMEN_ROW]);

    await pressButton('Show 1 from earlier days');

    expect(listRows()).toEqual(['Basalt, Wadi, 22:00–23:30', LUMEN_ROW]);
  });

  test('does not flag sets that only touch', async () => {
    await openFavourites(['lumen-caravan', 'noor-delta']);

    expect(listRows()).toEqual([LUMEN_ROW, 'Noor Delta, Oasis, 22:30–00:00']);
  });

  test('hides a removed act, which then clashes with nothing', async () => {
    const phone = await openFavourites(['lumen-caravan', 'amber-static']);

    await publishSetChange(phone, 'amber-static', null);

    expect(listRows()).toEqual([LUMEN_ROW]);
  });

  test('shows a hidden favourite again when its set returns', async () => {
    const phone = await openFavourites(['lumen-caravan']);
    await publishSetChange(phone, 'lumen-caravan', null);
    await relaunchApp(phone);

    phone.scheduleSource.publishSets(samplePayload.sets);
    await reconnectPhone(phone);
    await pressButton('Favourites');

    expect(listRows()).toEqual([LUMEN_ROW]);
  });
});

describe('removal', () => {
  test('a swipe removes the heart', async () => {
    await openFavourites(['lumen-caravan', 'zenit']);

    await swipeRow('zenit', -200);

    expect(listRows()).toEqual([LUMEN_ROW]);
    expect(screen.getByText('Zenit removed')).toBeOnTheScreen();
  });

  test.each([-40, 200])('a swipe of %i pt removes nothing', async (translationX) => {
    await openFavourites(['lumen-caravan']);

    await swipeRow('lumen-caravan', translationX);

    expect(listRows()).toEqual([LUMEN_ROW]);
  });

  test('a screen reader has the same action and hears the result', async () => {
    await openFavourites(['lumen-caravan']);
    const row = getButton(LUMEN_ROW);
    const { name } = row.props.accessibilityActions.find((action) => action.label === 'Remove from favourites');

    await applyChange(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } }));

    expect(listRows()).toEqual([]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Lumen Caravan removed');
  });

  test('Undo restores the favourite, also in storage', async () => {
    const phone = await openFavourites(['lumen-caravan']);
    await swipeRow('lumen-caravan', -200);

    await pressButton('Undo');
    await relaunchApp(phone);
    await pressButton('Favourites');

    expect(listRows()).toEqual([LUMEN_ROW]);
  });

  test('Undo is offered for ten seconds', async () => {
    await openFavourites(['lumen-caravan']);
    await pressButton('Remove Lumen Caravan from favourites');

    await advanceTimers(9000);
    expect(getButton('Undo')).toBeOnTheScreen();
    await advanceTimers(1000);

    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });
});
