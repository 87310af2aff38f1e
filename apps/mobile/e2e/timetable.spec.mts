import { expect, test } from './support/fixtures.mts';
import { getAct, getButton } from './support/pages.mts';

const FULL_VISIBILITY = { ratio: 0.99 };

test('opens a stage link at that column', async ({ page }) => {
  await page.goto('/timetable?stage=yoga-terrace');

  await expect(getAct(page, 'Sunset Yin')).toBeInViewport(FULL_VISIBILITY);
  await expect(getButton(page, 'Yoga Terrace')).toBeInViewport(FULL_VISIBILITY);
});

test('keeps the scroll offsets while an act is open', async ({ page }) => {
  await page.goto('/timetable');
  await getAct(page, 'Pirkadat').click();
  await expect(page).toHaveURL('/act/pirkadat');

  await page.goBack();

  await expect(getAct(page, 'Pirkadat')).toBeInViewport();
});

test('reaches the last and the first column with a mouse', async ({ page }) => {
  await page.goto('/timetable');

  await getButton(page, 'Next stages').click();
  await expect(getAct(page, 'Sunset Yin')).toBeInViewport(FULL_VISIBILITY);
  await getButton(page, 'Previous stages').click();
  await expect(getAct(page, 'Szellő Kvartett')).toBeInViewport(FULL_VISIBILITY);
});

test('reaches the last column with the arrow key', async ({ page }) => {
  await page.goto('/timetable');
  await getAct(page, 'Dust Radio').focus();

  await page.keyboard.press('ArrowRight');

  await expect(getAct(page, 'Sunset Yin')).toBeInViewport(FULL_VISIBILITY);
  await expect(getButton(page, 'Yoga Terrace')).toBeInViewport(FULL_VISIBILITY);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('snaps to the next column after a partial swipe', async ({ page, context }) => {
    await page.goto('/timetable');
    await expect(getAct(page, 'Dust Radio')).toBeInViewport();
    const session = await context.newCDPSession(page);
    const dispatchTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

    await dispatchTouch('touchStart', [{ x: 300, y: 500 }]);
    for (let x = 290; x >= 200; x -= 10) await dispatchTouch('touchMove', [{ x, y: 500 }]);
    // A touch that rests before it ends has no momentum.
    await page.waitForTimeout(300);
    await dispatchTouch('touchEnd', []);

    await expect(getAct(page, 'Sunset Yin')).toBeInViewport(FULL_VISIBILITY);
  });
});
