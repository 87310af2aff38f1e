import { expect, test } from './support/fixtures.mts';
import { DESKTOP_VIEWPORT, getAct, getButton, getHeading, getLink } from './support/pages.mts';

async function expectPage(page, path, heading) {
  await expect(page).toHaveURL(path);
  await expect(getHeading(page, heading)).toBeVisible();
}

async function openActFromTimetable(page) {
  await page.goto('/');
  await getLink(page, 'Timetable').click();
  await expectPage(page, '/timetable', 'Timetable');
  await getAct(page, 'Dust Radio').click();
  await expectPage(page, '/act/dust-radio', 'Dust Radio');
}

test("follows the browser's back and forward buttons", async ({ page }) => {
  await openActFromTimetable(page);

  await page.goBack();
  await expectPage(page, '/timetable', 'Timetable');
  await page.goBack();
  await expectPage(page, '/', 'Now');
  await page.goForward();
  await expectPage(page, '/timetable', 'Timetable');
  await page.goForward();
  await expectPage(page, '/act/dust-radio', 'Dust Radio');
});

test('goes back after a reload', async ({ page }) => {
  await openActFromTimetable(page);
  await page.reload();
  await expectPage(page, '/act/dust-radio', 'Dust Radio');

  await page.goBack();

  await expectPage(page, '/timetable', 'Timetable');
});

test("returns to the previous page with the app's Back button after a reload", async ({ page }) => {
  await openActFromTimetable(page);
  await page.reload();

  await getButton(page, 'Back').click();

  await expectPage(page, '/timetable', 'Timetable');
});

test('goes back by one page on a double tap after a reload', async ({ page }) => {
  await openActFromTimetable(page);
  await page.reload();
  await expect(getHeading(page, 'Dust Radio')).toBeVisible();

  await getButton(page, 'Back').evaluate((button) => {
    button.click();
    button.click();
  });

  await expectPage(page, '/timetable', 'Timetable');
  expect(await page.evaluate(() => navigation.currentEntry.index)).toBe(1);
});

test('goes back by one page from an act that Forward restored after a reload', async ({ page }) => {
  await openActFromTimetable(page);
  await page.goBack();
  await page.reload();
  await expectPage(page, '/timetable', 'Timetable');
  await page.goForward();
  await expectPage(page, '/act/dust-radio', 'Dust Radio');

  await page.goBack();

  await expectPage(page, '/timetable', 'Timetable');
});

test('leads from a direct link to an act back to Now', async ({ page }) => {
  await page.goto('/act/dust-radio');

  await getButton(page, 'Back').click();

  await expectPage(page, '/', 'Now');
});

test('leads from a link to an unknown act to the timetable', async ({ page }) => {
  await page.goto('/act/unknown');

  await getButton(page, 'Open the timetable').click();

  await expectPage(page, '/timetable', 'Timetable');
});

test('finds an act without its accents, and keeps the query on return', async ({ page }) => {
  await page.goto('/timetable');
  await expect(getAct(page, 'Dust Radio')).toBeVisible();
  await getButton(page, 'Search').click();
  await expect(page.getByRole('searchbox')).toBeFocused();

  await page.keyboard.type('korosi');
  await expect(getAct(page, 'Opening Circle')).toBeHidden();
  await getAct(page, 'Kőrösi Ármin').click();
  await expectPage(page, '/act/korosi-armin', 'Kőrösi Ármin');

  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('korosi');
});

test.describe('on a desktop', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('adds a history entry for each link in the site header', async ({ page }) => {
    await openActFromTimetable(page);
    await getLink(page, 'Now').click();
    await expectPage(page, '/', 'Now');

    await page.goBack();

    await expectPage(page, '/act/dust-radio', 'Dust Radio');
  });

  test('keeps a direct link in the history when the site header leads to Now', async ({ page }) => {
    await page.goto('/act/dust-radio');
    await getLink(page, 'Now').click();
    await expectPage(page, '/', 'Now');

    await page.goBack();

    await expectPage(page, '/act/dust-radio', 'Dust Radio');
  });

  test('returns from an act to the timetable as it was left', async ({ page }) => {
    await page.goto('/timetable');
    await page.getByRole('radio', { name: 'Wednesday, 12 August' }).click();
    await getAct(page, 'Mirage Unit').click();
    await expectPage(page, '/act/mirage-unit', 'Mirage Unit');

    await getLink(page, 'Timetable').click();

    await expectPage(page, '/timetable', 'Timetable');
    await expect(getLink(page, 'Timetable')).toHaveAttribute('aria-current', 'page');
    await expect(getAct(page, 'Mirage Unit')).toBeInViewport();
  });
});
