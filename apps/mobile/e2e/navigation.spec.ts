import { expect, test } from './support/fixtures';

test('the app opens with five tabs', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('tab')).toHaveText([/Home/, /Pests/, /Guides/, /Shop/, /History/]);
});

test('an unknown link leads back to Home', async ({ page }) => {
  await page.goto('/no/such/screen');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('the app opens in German', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('tab', { name: 'Verlauf' })).toBeVisible();
  });
});
