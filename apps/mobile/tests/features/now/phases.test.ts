import { createSet } from '@mikor/schedule/dev';
import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { advanceMinutes, getButton, launchPhone, pressButton, setTime } from '../../support/app';
import { formatAugustTime } from '../../support/sample';

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('the countdown', () => {
  test('still shows on the morning of the opening day, with the gate time', async () => {
    await launchPhone({ now: formatAugustTime('12T11:59') });

    expect(screen.getByRole('timer', { name: 'First set in 0 days, 6 hours, 1 minute' })).toBeOnTheScreen();
    expect(screen.getByText('Wed 12 Aug, 12:00')).toBeOnTheScreen();
  });

  test('counts elapsed time across a daylight-saving change', async () => {
    const sets = [createSet({ startsAt: '2026-03-29T12:00:00+02:00' })];
    const festival = { gatesOpenAt: '2026-03-29T11:00:00+02:00', openingDay: '2026-03-29' };

    await launchPhone({ now: '2026-03-28T12:00:00+01:00', programme: { sets, festival } });

    expect(screen.getByRole('timer', { name: 'First set in 0 days, 23 hours, 0 minutes' })).toBeOnTheScreen();
  });

  test('does not read zero in the last second before the act', async () => {
    const festival = { gatesOpenAt: formatAugustTime('14T21:00'), openingDay: '2026-08-14' };

    await launchPhone({ now: '2026-08-14T20:59:59+02:00', programme: { festival } });

    expect(screen.getByRole('timer', { name: 'First set in 0 days, 0 hours, 1 minute' })).toBeOnTheScreen();
  });

  test('lists the opening acts, which can be hearted', async () => {
    await launchPhone({ now: formatAugustTime('09T12:00') });

    await pressButton('Add Opening Circle to favourites');

    expect(getButton('Remove Opening Circle from favourites')).toBeOnTheScreen();
  });
});

describe('the opening phase', () => {
  test('begins at the gates, with a welcome and the stage cards', async () => {
    const phone = await launchPhone({ now: formatAugustTime('12T11:59') });

    await advanceMinutes(phone, 1);

    expect(getHeading('Welcome!')).toBeOnTheScreen();
    expect(getButton('Next, Opening Circle, 18:00')).toBeOnTheScreen();
  });

  test('lasts past the opening day while no act has started', async () => {
    await launchPhone({ now: formatAugustTime('13T10:00'), programme: {} });

    expect(screen.getByText(/First set: Fri 21:00\.$/)).toBeOnTheScreen();
  });

  test('ends when the first act starts', async () => {
    const phone = await launchPhone({ now: formatAugustTime('12T17:59') });

    await advanceMinutes(phone, 1);

    expect(screen.queryByText('Welcome!')).not.toBeOnTheScreen();
    expect(screen.getByText('Wednesday · Day 1')).toBeOnTheScreen();
  });
});

describe('the wind-down', () => {
  test('begins exactly when the last set ends', async () => {
    const phone = await launchPhone({ now: formatAugustTime('16T23:59') });
    expect(getButton('Closing Circle, 23:00–00:00, 1 min left')).toBeOnTheScreen();

    await advanceMinutes(phone, 1);

    expect(getHeading('That’s a wrap')).toBeOnTheScreen();
  });

  test('leads to the favourites', async () => {
    await launchPhone({ now: formatAugustTime('17T09:00'), favouriteIds: ['dust-radio'] });

    await pressButton('See your favourites');

    expect(getButton('Dust Radio, Wadi, 19:30–20:45')).toBeOnTheScreen();
  });
});

test('the status bar follows the sky', async () => {
  const phone = await launchPhone({ now: formatAugustTime('14T17:59') });
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');

  await setTime(phone, formatAugustTime('14T18:00'));

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});
