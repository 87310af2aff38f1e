import { createSet, createStage, generatePayload } from '@mikor/schedule/dev';
import { screen } from '@testing-library/react-native';
import { createActLink, createTimetableLink } from '../../src/shared/deep-links';
import {
  advanceTimers,
  createPhone,
  launchApp,
  launchPhone,
  openLink,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/app';
import {
  dragGrid,
  getGridOffset,
  getSelectedDay,
  isNowLineInView,
  layOutGrid,
  listVisibleStages,
  openTimetable,
} from '../support/grid';

const YOGA_LINK = 'mikor://timetable?stage=yoga-terrace';

function launchFromLink(url, options?) {
  const phone = createPhone(options);
  phone.deepLinkSource.initialUrl = url;
  return launchApp(phone);
}

async function openTimetableLink(phone, url) {
  await openLink(phone, url);
  await layOutGrid();
}

describe('a timetable link', () => {
  test.each(['app', 'mikor'])('under %s:// opens its stage at now on a cold start', async (scheme) => {
    await launchFromLink(`${scheme}://timetable?stage=yoga-terrace`, { prefs: { lastStageId: 'oasis' } });
    await layOutGrid();

    expect(listVisibleStages()).toContain('Yoga Terrace');
    expect(isNowLineInView()).toBe(true);
  });

  test('leaves another day for the current one at now on a warm start', async () => {
    const phone = await launchPhone();
    await openTimetable();
    await pressControl('radio', 'Sunday, 16 August');

    await openTimetableLink(phone, YOGA_LINK);

    expect(getSelectedDay()).toBe('Today, Friday, 14 August');
    expect(listVisibleStages()).toContain('Yoga Terrace');
    expect(isNowLineInView()).toBe(true);
  });

  test('works a second time', async () => {
    const phone = await launchFromLink(YOGA_LINK);
    await layOutGrid();
    await dragGrid({ x: 0 });

    await openTimetableLink(phone, YOGA_LINK);

    expect(listVisibleStages()).toContain('Yoga Terrace');
  });

  test('closes an open Act Detail', async () => {
    const phone = await launchPhone();
    await pressButton(/^Dust Radio, /);

    await openTimetableLink(phone, YOGA_LINK);

    expect(listVisibleStages()).toContain('Yoga Terrace');
    expect(screen.queryByText('Add to favourites', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('is not applied again by a tab switch', async () => {
    await launchFromLink(YOGA_LINK);
    await layOutGrid();
    await dragGrid({ x: 0 });
    await dragGrid({ y: 200 });

    await pressButton('Now');
    await openTimetable();

    expect(getGridOffset()).toEqual({ x: 0, y: 200 });
  });

  test('waits for the notice and the first schedule', async () => {
    const phone = createPhone({ hasCache: false, prefs: { noticeAccepted: false } });
    phone.deepLinkSource.initialUrl = YOGA_LINK;
    phone.scheduleSource.scenario = 'delay';
    await launchApp(phone);
    await pressButton('Got it');

    await advanceTimers(5000);
    await layOutGrid();

    expect(listVisibleStages()).toContain('Yoga Terrace');
  });

  test('with an unknown stage opens the default position', async () => {
    await launchFromLink('app://timetable?stage=closed', { prefs: { lastStageId: 'wadi' } });
    await layOutGrid();

    expect(listVisibleStages()).toEqual(['Wadi', 'Yoga Terrace']);
  });

  test('is not remembered as the last stage', async () => {
    const phone = await launchPhone();
    await openTimetableLink(phone, YOGA_LINK);

    await relaunchApp(phone);
    await openTimetable();

    expect(listVisibleStages()).toEqual(['Oasis', 'Wadi']);
  });

  test('reaches a far column whose ID needs escaping', async () => {
    const { stages, sets } = generatePayload(1000);
    const id = 'kis kupola & kert/2+%';
    const programme = {
      stages: [...stages, createStage({ id, nameEn: 'Little Dome', sortOrder: 99 })],
      sets: [...sets, createSet({ stageId: id })],
    };

    await launchFromLink(createTimetableLink(id), { programme });
    await layOutGrid();

    expect(listVisibleStages()).toContain('Little Dome');
  });
});

describe('an act link', () => {
  test.each(['plain', 'a/b?c#d', '100% Kőrösi', 'a%20b'])('opens the act with the ID "%s"', async (id) => {
    await launchFromLink(createActLink(id), { programme: { sets: [createSet({ id })] } });

    expect(screen.getByRole('heading', { name: 'Lumen Caravan' })).toBeOnTheScreen();
  });

  test('has the tabs beneath it on a cold start', async () => {
    await launchFromLink(createActLink('zenit'));

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
  });
});

test.each(['mikor://nowhere', 'mikor://act/%E0%A4%A', 'https://other.example/timetable'])(
  'the unusable link %s opens Now',
  async (url) => {
    const phone = await launchFromLink(url);

    expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
    expect(phone.isLaunchScreenVisible).toBe(false);
  },
);
