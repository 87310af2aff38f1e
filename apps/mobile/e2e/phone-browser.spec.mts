import { expect, test } from './support/fixtures.mts';
import { getAct, getButton, getLink } from './support/pages.mts';

const PORTRAIT_VIEWPORT = { width: 390, height: 844 };
const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };

test.use({ hasTouch: true, isMobile: true, viewport: PORTRAIT_VIEWPORT });

const getLeftEdge = async (locator) => Math.round((await locator.boundingBox()).x);

async function expectSettingsWithoutAdvice(page) {
  await page.goto('/settings');
  await expect(page.getByText('All times are Budapest time')).toBeVisible();
  await expect(page.getByText('Add to Home Screen')).toBeHidden();
}

test('keeps the leading stage after a rotation', async ({ page, site }) => {
  await site.editSchedule(
    "INSERT INTO stages SELECT 'extra-' || n, 'Extra ' || n, 'Extra ' || n, 10 + n, 47, 19 FROM generate_series(1, 3) n",
  );
  await page.goto('/timetable?stage=yoga-terrace');
  const stageButton = getButton(page, 'Yoga Terrace');
  await expect(stageButton).toBeInViewport();
  const { x: leadingEdge, width: portraitWidth } = await stageButton.boundingBox();

  await page.setViewportSize(LANDSCAPE_VIEWPORT);

  await expect.poll(async () => (await stageButton.boundingBox()).width).toBeGreaterThan(portraitWidth);
  await expect.poll(() => getLeftEdge(stageButton)).toBe(Math.round(leadingEdge));
});

test('keeps the tab bar above the home indicator', async ({ page, context }) => {
  const bottomInset = 34;
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: bottomInset } });

  await page.goto('/');

  const { y, height } = await getLink(page, 'Timetable').boundingBox();
  expect(y + height).toBe(PORTRAIT_VIEWPORT.height - bottomInset);
});

test('shows the whole chip of the last day between side insets', async ({ page, context }) => {
  const sideInset = 47;
  const viewport = { width: 320, height: 640 };
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { left: sideInset, right: sideInset } });
  await page.setViewportSize(viewport);
  await context.clock.setSystemTime('2026-08-16T12:00:00+02:00');

  await page.goto('/timetable');

  const lastChip = page.getByRole('radio').last();
  await expect(lastChip).toBeChecked();
  await expect(lastChip).toBeInViewport({ ratio: 0.99 });
});

test('closes the keyboard when the search results are dragged', async ({ page, context }) => {
  await page.goto('/search');
  await expect(getAct(page, 'Opening Circle')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();
  const session = await context.newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 200, y: 500 }] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 200, y: 400 }] });

  await expect(page.getByRole('searchbox')).not.toBeFocused();
});

test('explains in Settings how to add the app to the home screen', async ({ page }) => {
  await page.goto('/settings');

  await expect(page.getByText('Add to Home Screen')).toBeVisible();
});

test('omits the home screen advice once installed', async ({ page }) => {
  // Chromium cannot emulate `display-mode`.
  await page.addInitScript(() => {
    const matchQuery = window.matchMedia;
    window.matchMedia = (query) => matchQuery(query === '(display-mode: standalone)' ? 'all' : query);
  });

  await expectSettingsWithoutAdvice(page);
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('omits the home screen advice', async ({ page }) => {
    await expectSettingsWithoutAdvice(page);
  });
});
