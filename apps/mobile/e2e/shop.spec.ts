import { apiUrl } from './support/environment';
import {
  expect,
  expectNoSeriousAccessibilityViolations,
  goOffline,
  goOnline,
  test,
} from './support/fixtures';
import { addToCart, getButton, getTotals, getVisibleText } from './support/shop';

const BIOCIDE_NOTICE = 'Use biocides safely. Always read the label and product information';

test('acceptance check 7: the base price follows the selected variant', async ({ page }) => {
  await page.goto('/shop');
  await page.getByRole('searchbox').fill('cedar rep');
  await getButton(page, /^Cedar repellent/).click();
  const product = page.getByTestId('product');
  await page.getByRole('radio', { name: /^100 ml/ }).click();
  await expect(product).not.toContainText('€4.00/100 ml');
  await page.getByRole('radio', { name: /^250 ml/ }).click();
  await expect(product).toContainText('€9.99');
  await expect(product).toContainText('€39.96/l · €4.00/100 ml');
  await expectNoSeriousAccessibilityViolations(page);
});

test('acceptance check 8: shipping becomes free at €39.00', async ({ page }) => {
  await addToCart(page, 'storage-jars', { size: /^3 /, quantity: 2 });
  await expect(getTotals(page)).toContainText('Subtotal€38.00Shipping€4.95');
  await expect(getVisibleText(page, 'Add €1.00 for free shipping')).toBeVisible();
  await addToCart(page, 'bag-clip', { size: /^1 / });
  await expect(getTotals(page)).toContainText('Subtotal€39.00Shipping€0.00');
  await expectNoSeriousAccessibilityViolations(page);
});

test('acceptance check 11: checkout is blocked offline, and the cart is kept', async ({ page }) => {
  await addToCart(page, 'cedar-repellent', { size: /^250 ml/ });
  await goOffline(page);
  await page.reload();
  await expect(getVisibleText(page, /Checkout needs a connection/)).toBeVisible();
  await expect(getTotals(page)).toContainText('Totals from your last connectionSubtotal€9.99');
  await expect(getButton(page, 'Go to checkout')).toBeDisabled();
  await goOnline(page);
  await expect(getButton(page, 'Go to checkout')).toBeEnabled();
});

test('a biocide carries its notice in the grid and in the cart', async ({ page }) => {
  await page.goto('/shop');
  await page.getByRole('searchbox').fill('cedar rep');
  await expect(getVisibleText(page, `Cedar repellent: ${BIOCIDE_NOTICE}`)).toBeVisible();
  await addToCart(page, 'cedar-repellent');
  await expect(getVisibleText(page, BIOCIDE_NOTICE)).toBeVisible();
});

test('the pest filter shows only that pest’s products', async ({ page }) => {
  await page.goto('/shop');
  await page.getByRole('radio', { name: 'By pest' }).click();
  await getButton(page, 'Silverfish').click();
  await expect(getButton(page, /^Silverfish traps/)).toBeVisible();
  await expect(getButton(page, /moth trap/i)).toHaveCount(0);
  await expectNoSeriousAccessibilityViolations(page);
});

test('a search without results leads back to all products', async ({ page }) => {
  await page.goto('/shop');
  await page.getByRole('searchbox').fill('zzzz');
  await getButton(page, 'Show all products').click();
  await expect(getButton(page, /€/).first()).toBeVisible();
});

test('scrolling loads every page, and ends at the legal pages', async ({ page }) => {
  await page.goto('/shop');
  await getButton(page, /€/).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, 'Imprint')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await getButton(page, 'Imprint').click();
  await expect(page.getByRole('heading', { name: 'Imprint' })).toBeVisible();
});

test('a missing legal page says that it is not published', async ({ page }) => {
  await page.route(`${apiUrl}/legal-pages*`, (route) =>
    route.fulfill({ json: { items: [{ id: 'imprint', title: 'Imprint', content: null }] } }),
  );
  await page.goto('/legal/imprint');
  await expect(page.getByRole('heading', { name: 'Not published yet' })).toBeVisible();
});

test('a legal page shows the text that the operator supplied', async ({ page }) => {
  const content = { markdown: 'Clause', html: '<p>Clause</p>', updatedAt: '2026-05-04T10:00:00Z' };
  await page.route(`${apiUrl}/legal-pages*`, (route) =>
    route.fulfill({ json: { items: [{ id: 'terms', title: 'Terms', content }] } }),
  );
  await page.goto('/legal/terms');
  const body = page.frameLocator('iframe').locator('body');
  await expect(body).toContainText(/Clause\s*Last updated: 4 May 2026/);
});

test('the grid offers Retry after a server error', async ({ page }) => {
  await page.route(`${apiUrl}/products*`, (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto('/shop');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.unroute(`${apiUrl}/products*`);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, /^Silverfish traps/)).toBeVisible();
});

test('an offer on Home states its 30-day lowest price and opens the product', async ({ page }) => {
  await page.goto('/');
  const offer = page.getByTestId('offers').getByRole('button', { name: /^Silverfish traps/ });
  await expect(offer).toContainText('30-day lowest: €');
  await offer.click();
  await expect(page.getByRole('heading', { name: 'Silverfish traps' })).toBeVisible();
});

test('a sold-out variant cannot be added', async ({ page }) => {
  await page.goto('/product/mattress-encasement');
  await page.getByRole('radio', { name: /Sold out/ }).click();
  await expect(getButton(page, 'Sold out')).toBeDisabled();
});

test('removing the last line empties the cart, and Undo restores it', async ({ page }) => {
  await addToCart(page, 'cedar-repellent');
  await getButton(page, 'Remove: Cedar repellent').click();
  await expect(page.getByRole('heading', { name: 'Your cart is empty' })).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, /^Cedar repellent/)).toBeVisible();
});
