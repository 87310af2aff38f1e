import { expect, test } from './support/fixtures.mts';
import { getAct, getButton, getHeading, getLink } from './support/pages.mts';

const getAddButton = (page, title) => getButton(page, `Add ${title} to favourites`);
const getRemoveButton = (page, title) => getButton(page, `Remove ${title} from favourites`);

test('keeps a favourite across a reload', async ({ page }) => {
  await page.goto('/');
  await getAddButton(page, 'Dust Radio').click();

  await page.reload();

  await expect(getRemoveButton(page, 'Dust Radio')).toBeVisible();
});

test("merges two open tabs' favourites", async ({ page, context }) => {
  const otherPage = await context.newPage();
  await page.goto('/');
  await otherPage.goto('/');

  await getAddButton(page, 'Dust Radio').click();
  await getAddButton(otherPage, 'Sunset Yin').click();

  await expect(getRemoveButton(page, 'Sunset Yin')).toBeVisible();
  await expect(getRemoveButton(otherPage, 'Dust Radio')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /^Remove .+ from favourites$/ })).toHaveCount(2);
});

test('keeps the language of one tab when another tab saves its column', async ({ page, context }) => {
  const otherPage = await context.newPage();
  await page.goto('/');
  await otherPage.goto('/timetable');
  await expect(getButton(otherPage, 'Wadi')).toBeVisible();

  await getButton(page, 'Switch to Hungarian (HU)').click();
  await expect(getHeading(otherPage, 'Program')).toBeVisible();
  await getButton(otherPage, 'Wadi').click();
  await page.reload();

  await expect(getHeading(page, 'Most')).toBeVisible();
});

test('works for the visit when storage is blocked', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied for this document', 'SecurityError');
      },
    }),
  );
  await page.goto('/');
  await expect(page.getByRole('main').getByText('can’t save on this device')).toBeVisible();

  await getAddButton(page, 'Dust Radio').click();
  await getLink(page, 'Timetable').click();

  await expect(getAct(page, 'Dust Radio')).toHaveAccessibleName(/, Favourite$/);
});
