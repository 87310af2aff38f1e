import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures.mts';
import { DESKTOP_VIEWPORT, getAct, getButton, getHeading, waitUntilCached } from './support/pages.mts';

const TEXT_BY_PATH = {
  '/': 'Dust Radio',
  '/timetable': 'Dust Radio',
  '/act/tuzmadar': 'Clashes with 1 favourite',
  '/act/unknown': 'no longer on the programme',
  '/search': 'Opening Circle',
  '/settings': 'Version',
};

const TEXT_BY_TIME = {
  '2026-08-09T12:00:00+02:00': 'First set in',
  '2026-08-12T14:20:00+02:00': 'Welcome!',
  '2026-08-17T09:00:00+02:00': 'That’s a wrap',
};

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => `${page.url()} ${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

for (const colorScheme of ['light', 'dark']) {
  for (const viewport of [{ width: 320, height: 568 }, DESKTOP_VIEWPORT]) {
    test.describe(`in the ${colorScheme} theme at ${viewport.width} px`, () => {
      test.use({ colorScheme, viewport });

      test('no screen has an axe violation', async ({ page }) => {
        await page.goto('/act/lumen-caravan');
        await getButton(page, 'Add to favourites').click();
        await page.mouse.move(0, 0);

        for (const [path, text] of Object.entries(TEXT_BY_PATH)) {
          await page.goto(path);
          await expect(page.getByRole('main').getByText(text).filter({ visible: true })).toBeVisible();
          expect.soft(await listViolations(page)).toEqual([]);
        }
      });
    });
  }

  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('no other phase of Now has an axe violation', async ({ page }) => {
      for (const [time, text] of Object.entries(TEXT_BY_TIME)) {
        await page.clock.setSystemTime(time);
        await page.goto('/');
        await expect(page.getByText(text)).toBeVisible();
        expect.soft(await listViolations(page)).toEqual([]);
      }
    });
  });
}

test('shows a ring around the focused control', async ({ page }) => {
  await page.goto('/');
  await expect(getAct(page, 'Dust Radio')).toBeVisible();

  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Switch to Hungarian (HU)')).toBeFocused();
  await expect(page.locator(':focus')).toHaveCSS('outline', /solid 2px/);
});

test('moves the focus to an opened act, and back', async ({ page }) => {
  await page.goto('/');
  await waitUntilCached(page);

  await getAct(page, 'Dust Radio').press('Enter');
  await expect(getHeading(page, 'Dust Radio')).toBeFocused();
  await expect(page).toHaveURL('/act/dust-radio');

  await page.goBack();
  await expect(getAct(page, 'Dust Radio')).toBeFocused();
});

test('moves the focus to Now on leaving a direct link', async ({ page }) => {
  await page.goto('/act/dust-radio');
  await expect(getHeading(page, 'Dust Radio')).toBeVisible();

  await getButton(page, 'Back').press('Enter');

  await expect(getHeading(page, 'Now')).toBeFocused();
});

test('keeps the focus in the search field after Enter', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('dust');

  await page.keyboard.press('Enter');
  // react-native-web blurs in a timer.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('selects the next day with the arrow key', async ({ page }) => {
  await page.goto('/timetable');

  await page.getByRole('radio', { name: /^Today/ }).press('ArrowRight');

  await expect(page.getByRole('radio', { name: 'Saturday, 15 August' })).toBeChecked();
});

test('toggles a genre with the space bar', async ({ page }) => {
  await page.goto('/search');

  await page.getByRole('checkbox', { name: 'Dub', exact: true }).press('Space');

  await expect(getAct(page, 'Dust Radio')).toBeVisible();
  await expect(getAct(page, 'Opening Circle')).toBeHidden();
});

test('announces the result of a refresh', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByText('Version')).toBeVisible();

  await getButton(page, 'Refresh now').click();

  await expect(page.getByRole('status')).toHaveText('Up to date');
});
