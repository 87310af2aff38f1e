import { createSet, createStage, generatePayload } from '@mikor/schedule/dev';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, ScrollView, useColorScheme } from 'react-native';
import { LIGHT_THEME, DARK_THEME } from '../../../src/shared/theme/tokens';
import {
  applyChange,
  launchPhone,
  pressButton,
  pressControl,
  publishSetChange,
  reconnectPhone,
  relaunchApp,
} from '../../support/app';
import {
  dragGrid,
  getGridOffset,
  getSelectedDay,
  isNowLineInView,
  layOutGrid,
  listVisibleStages,
  openTimetable,
} from '../../support/grid';
import { createInterval, formatAugustTime } from '../../support/sample';

async function openGridAt(time, programme?) {
  const phone = await launchPhone({ now: formatAugustTime(time), programme });
  await openTimetable();
  return phone;
}

function queryNowLine() {
  return screen.queryByRole('timer', { name: /^Now, / });
}

describe('the opening day', () => {
  test.each(['14T07:00', '14T20:10', '15T01:30', '15T05:29'])(
    'at %s is Friday, with the now line in view',
    async (time) => {
      await openGridAt(time);

      expect(getSelectedDay()).toBe('Today, Friday, 14 August');
      expect(isNowLineInView()).toBe(true);
    },
  );

  test.each([
    ['before the festival', '09T12:00', 'Wednesday, 12 August'],
    ['after the festival', '17T09:00', 'Wednesday, 12 August'],
    ['between two grids', '15T06:00', 'Today, Saturday, 15 August'],
  ])('%s has no now line', async (_, time, expectedDay) => {
    await openGridAt(time);

    expect(getSelectedDay()).toBe(expectedDay);
    expect(queryNowLine()).not.toBeOnTheScreen();
  });

  test('is the later one where two grids cover now', async () => {
    const sets = [
      createSet(createInterval('15T05:00', '15T08:00')),
      createSet({ stageId: 'wadi', ...createInterval('15T07:00', '15T09:00') }),
    ];

    await openGridAt('15T07:30', { sets });

    expect(getSelectedDay()).toBe('Today, Saturday, 15 August');
  });
});

test('another day has no now line', async () => {
  await openGridAt('14T20:10');

  await pressControl('radio', 'Saturday, 15 August');

  expect(queryNowLine()).not.toBeOnTheScreen();
});

test("a tap on today's chip returns to now", async () => {
  await openGridAt('14T20:10');
  await dragGrid({ y: 0 });
  expect(isNowLineInView()).toBe(false);

  await pressControl('radio', /^Today/);

  expect(isNowLineInView()).toBe(true);
});

test('the column that the user scrolled to opens at the next launch', async () => {
  const phone = await openGridAt('14T20:10');
  expect(listVisibleStages()).toEqual(['Oasis', 'Wadi']);
  await dragGrid({ x: 128 });

  await relaunchApp(phone);
  await openTimetable();

  expect(listVisibleStages()).toEqual(['Wadi', 'Yoga Terrace']);
});

test('the column stays when the day changes', async () => {
  await openGridAt('14T20:10');
  await dragGrid({ x: 128 });

  await pressControl('radio', 'Saturday, 15 August');

  expect(listVisibleStages()).toEqual(['Wadi', 'Yoga Terrace']);
});

test('the column stays when an update inserts a stage before it', async () => {
  const phone = await openGridAt('14T20:10');
  await dragGrid({ x: 128 });
  const { payload } = phone.scheduleSource;
  phone.scheduleSource.payload = { ...payload, stages: [...payload.stages, createStage({ id: 'new', sortOrder: -1 })] };
  phone.scheduleSource.publishSets(payload.sets);

  await reconnectPhone(phone);

  expect(listVisibleStages()).toEqual(['Wadi', 'Yoga Terrace']);
});

test('the column stays at the left edge when a rotation changes its width', async () => {
  await openGridAt('14T20:10', generatePayload(1000));
  await pressButton('Stage 3');

  await layOutGrid(844);

  expect(listVisibleStages()[0]).toBe('Stage 3');
});

test('a column that cannot lead in landscape leads again in portrait', async () => {
  const payload = generatePayload(1000);
  await openGridAt('14T20:10', payload);
  await pressButton(payload.stages.at(-2).nameEn);
  const portraitOffset = getGridOffset().x;
  await layOutGrid(844);

  await layOutGrid(390);

  expect(getGridOffset().x).toBe(portraitOffset);
});

test('on Android, the column is restored again once the content has its new width', async () => {
  await openGridAt('14T20:10', generatePayload(1000));
  await pressButton('Stage 3');
  // Android clamps the first scroll to the old content.
  ScrollView.prototype.scrollTo.mockImplementationOnce(() => undefined);
  await layOutGrid(844);
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await applyChange(() => fireEvent(screen.getByTestId('timetable-columns'), 'contentSizeChange'));
  platform.restore();

  expect(listVisibleStages()[0]).toBe('Stage 3');
});

describe('day, column and scroll offset survive', () => {
  let phone;

  beforeEach(async () => {
    phone = await openGridAt('14T20:10');
    await pressControl('radio', 'Saturday, 15 August');
    await dragGrid({ x: 128 });
    await dragGrid({ y: 700 });
  });

  afterEach(() => useColorScheme.mockReturnValue('light'));

  function getPosition() {
    return { day: getSelectedDay(), ...getGridOffset() };
  }

  const expectedPosition = { day: 'Saturday, 15 August', x: 128, y: 700 };

  test('Act Detail', async () => {
    await pressButton(/^Open Decks/);
    await pressButton('Back');

    expect(getPosition()).toEqual(expectedPosition);
  });

  test('a tab switch', async () => {
    await pressButton('Share');
    await pressButton('Timetable');

    expect(getPosition()).toEqual(expectedPosition);
  });

  test('a language change', async () => {
    await pressButton(/^Switch to Hungarian/);

    expect(getPosition()).toEqual({ ...expectedPosition, day: 'augusztus 15., szombat' });
  });

  test('a theme change', async () => {
    expect(screen.getByRole('heading', { name: 'Timetable' })).toHaveStyle({ color: LIGHT_THEME.colors.text });

    // The preset's hook has no subscription, so two language changes render the screen again.
    useColorScheme.mockReturnValue('dark');
    await pressButton(/\(HU\)$/);
    await pressButton(/\(EN\)$/);

    expect(screen.getByRole('heading', { name: 'Timetable' })).toHaveStyle({ color: DARK_THEME.colors.text });
    expect(getPosition()).toEqual(expectedPosition);
  });

  test('a schedule update', async () => {
    await publishSetChange(phone, 'open-decks', { titleEn: 'Closed Decks' });

    expect(screen.getByText('Closed Decks')).toBeOnTheScreen();
    expect(getPosition()).toEqual(expectedPosition);
  });

  test('an update that starts the day an hour earlier, with the same hours in view', async () => {
    await publishSetChange(phone, 'sunrise-flow-saturday', { startsAt: formatAugustTime('15T06:00') });

    expect(getPosition()).toEqual({ ...expectedPosition, y: 820 });
  });
});
