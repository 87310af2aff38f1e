import { expect, test } from './support/fixtures.mts';
import { getAct, getButton, getHeading, waitUntilCached } from './support/pages.mts';

test('shows a correction on the next visit', async ({ page, site }) => {
  await page.goto('/');
  await waitUntilCached(page);

  await site.editSchedule("UPDATE sets SET title_en = 'Dust Radio Live' WHERE id = 'dust-radio'");
  await page.reload();

  await expect(getAct(page, 'Dust Radio Live')).toBeVisible();
});

test('reports a favourite that a correction has moved', async ({ page, site }) => {
  await page.goto('/act/lumen-caravan');
  await getButton(page, 'Add to favourites').click();

  await site.editSchedule("UPDATE sets SET starts_at = '2026-08-14T21:15+02' WHERE id = 'lumen-caravan'");
  await page.goto('/');

  await expect(page.getByRole('button', { name: /^Lumen Caravan, was 21:00.*, now 21:15/ })).toBeVisible();
});

test('shows a title containing HTML as text', async ({ page, site }) => {
  const title = '<img src=/x> <b>Dust</b>';
  await site.editSchedule("UPDATE sets SET title_en = $1 WHERE id = 'dust-radio'", [title]);

  await page.goto('/');
  await getAct(page, title).click();

  await expect(getHeading(page, title)).toBeVisible();
  await expect(page).toHaveTitle(`${title} · Mikor`);
  await expect(page.locator('main img, main b')).toHaveCount(0);
});

test('opens an act whose ID needs escaping in a URL', async ({ page, site }) => {
  await site.editSchedule("UPDATE sets SET id = 'dust/radio? ő%' WHERE id = 'dust-radio'");
  await page.goto('/');
  await getAct(page, 'Dust Radio').click();
  await expect(page).toHaveURL(/\/act\//);

  await page.reload();

  await expect(getHeading(page, 'Dust Radio')).toBeVisible();
});
