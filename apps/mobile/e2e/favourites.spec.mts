import { expect, test } from './support/fixtures.mts';
import { getAct, getButton, getLink } from './support/pages.mts';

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
