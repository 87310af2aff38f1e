import { expect, test } from './support/fixtures.mts';
import { getAct, getButton, getHeading, getLink } from './support/pages.mts';

test('shows what is on now, with the unofficial notice beside it', async ({ page }) => {
  await page.goto('/');

  await expect(getAct(page, 'Dust Radio')).toBeInViewport();
  await expect(page.getByText('not affiliated with the festival')).toBeInViewport();
});

test('shows a column for each stage in the timetable', async ({ page }) => {
  await page.goto('/');
  await getLink(page, 'Timetable').click();

  for (const stageName of ['Oasis', 'Wadi', 'Yoga Terrace']) await expect(getButton(page, stageName)).toBeVisible();
  await expect(getAct(page, 'Dust Radio')).toBeInViewport();
});

test('shows Budapest time in New York', async ({ page }) => {
  await page.goto('/act/lumen-caravan');

  expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(240);
  await expect(page.getByText('21:00–22:30')).toBeVisible();
});

test('requests the schedule before the screens have downloaded', async ({ page }) => {
  const scheduleResponse = page.waitForResponse('/schedule?since=0');
  await page.route('/assets/WebApp-*.js', (route) => scheduleResponse.then(() => route.continue()));

  await page.goto('/');

  await expect(getAct(page, 'Dust Radio')).toBeVisible();
});

test("loads the timetable's code after Now has rendered", async ({ page }) => {
  const textAtRequest = page
    .waitForRequest('/assets/TimetableScreen-*.js')
    .then(() => page.evaluate(() => document.body.textContent));

  await page.goto('/');

  expect(await textAtRequest).toContain('Dust Radio');
});

test('switches the text, the lang attribute and the title, and remembers the language', async ({ page }) => {
  await page.goto('/');
  await expect(page).toHaveTitle('Now · Mikor');

  await getButton(page, 'Switch to Hungarian (HU)').click();
  await expect(page).toHaveTitle('Most · Mikor');
  await expect(page.locator('html')).toHaveAttribute('lang', 'hu');

  await page.reload();
  await expect(getHeading(page, 'Most')).toBeVisible();
});

test.describe('in a Hungarian browser', () => {
  test.use({ locale: 'hu-HU' });

  test('starts in Hungarian', async ({ page }) => {
    await page.goto('/');

    await expect(getHeading(page, 'Most')).toBeVisible();
  });
});

test('is installable', async ({ page, request }) => {
  await page.goto('/');
  const manifestPath = await page.locator('link[rel=manifest]').getAttribute('href');
  const manifest = await (await request.get(manifestPath)).json();

  expect(manifest).toMatchObject({ name: 'Mikor', display: 'standalone', start_url: '/' });
  expect(manifest.icons.map((icon) => icon.sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src } of manifest.icons) expect((await request.get(src)).headers()['content-type']).toBe('image/png');
});

test('has an image for link previews', async ({ page, request }) => {
  await page.goto('/');
  const imageUrl = await page.locator('meta[property="og:image"]').getAttribute('content');

  const response = await request.get(new URL(imageUrl, page.url()).pathname);

  expect(response.headers()['content-type']).toBe('image/png');
});

test('receives its script precompressed and immutable', async ({ page }) => {
  const scriptResponse = page.waitForResponse('/assets/WebApp-*.js');
  await page.goto('/');

  expect((await scriptResponse).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
});
