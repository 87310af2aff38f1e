import { buildWeb } from '../web/build-web.mts';
import { expect, test } from './support/fixtures.mts';
import { getAct, getButton, getHeading, getLink, goOffline, waitUntilCached } from './support/pages.mts';

const NEXT_SCRIPT_SELECTOR = 'script[src^="/assets/next-"]';

async function deployNextVersion(site, webDirectory) {
  await buildWeb(webDirectory, { rolldownOptions: { output: { entryFileNames: 'assets/next-[hash].js' } } });
  await site.restartServer({ WEB_DIRECTORY: webDirectory });
}

test.use({ expectsNetworkErrors: true });

test.describe('after one visit to Now', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await waitUntilCached(page);
  });

  test('reloads offline, with the Offline chip', async ({ page, context, site }) => {
    await goOffline(context, site);
    await page.reload();

    await expect(getAct(page, 'Dust Radio')).toBeVisible();
    await expect(page.getByText(/^Offline · updated 20:1\d$/)).toBeVisible();
  });

  test('opens every screen, another day and the other language offline', async ({ page, context, site }) => {
    await goOffline(context, site);

    await page.goto('/search');
    await expect(getAct(page, 'Opening Circle')).toBeVisible();
    await page.goto('/act/korosi-armin');
    await expect(getHeading(page, 'Kőrösi Ármin')).toBeVisible();
    await page.goto('/timetable?stage=wadi');
    await page.getByRole('radio', { name: 'Wednesday, 12 August' }).click();
    await expect(getAct(page, 'Mirage Unit')).toBeVisible();
    await page.goto('/settings');
    await page.getByRole('radio', { name: 'HU' }).click();
    await expect(getHeading(page, 'Beállítások')).toBeVisible();
  });

  test('loads every font offline', async ({ page, context, site }) => {
    await goOffline(context, site);
    await page.reload();

    const statuses = await page.evaluate(() =>
      Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
    );

    expect(statuses).toEqual(Array(6).fill('loaded'));
  });

  test('leaves the share link to the server', async ({ page }) => {
    const response = await page.goto('/download');

    const shareLinkResponse = await response.request().redirectedFrom().response();
    expect(shareLinkResponse.status()).toBe(302);
    expect(shareLinkResponse.fromServiceWorker()).toBe(false);
    await expect(getAct(page, 'Dust Radio')).toBeVisible();
  });

  test('loads a new deployment on return to the foreground', async ({ page, site }, testInfo) => {
    await deployNextVersion(site, testInfo.outputPath('web'));

    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(page.locator(NEXT_SCRIPT_SELECTOR)).toBeAttached({ timeout: 60_000 });
  });

  test('replaces the cached version with a new deployment', async ({ page, context, site }, testInfo) => {
    await deployNextVersion(site, testInfo.outputPath('web'));
    const nextScript = page.locator(NEXT_SCRIPT_SELECTOR);

    await page.reload();
    await expect(nextScript).toBeAttached({ timeout: 60_000 });

    await goOffline(context, site);
    await page.goto('/timetable');
    await expect(nextScript).toBeAttached();
    await expect(getAct(page, 'Dust Radio')).toBeVisible();
  });
});

test.describe('when the first visit is interrupted', () => {
  test.use({ serviceWorkers: 'block' });

  test('loads the schedule on Retry', async ({ page }) => {
    await page.route('/schedule?*', (route) => route.abort(), { times: 1 });
    await page.goto('/');
    await expect(page.getByText('Connect once to load the timetable')).toBeVisible();

    await getButton(page, 'Retry').click();

    await expect(getAct(page, 'Dust Radio')).toBeVisible();
  });

  test("loads the timetable's code on Retry", async ({ page }) => {
    await page.route('/assets/TimetableScreen-*.js', (route) => route.abort());
    await page.goto('/');
    await getLink(page, 'Timetable').click();
    await expect(page.getByText('Connect once to load the timetable')).toBeVisible();
    await page.unrouteAll();

    await getButton(page, 'Retry').click();

    await expect(getButton(page, 'Wadi')).toBeVisible();
  });
});
