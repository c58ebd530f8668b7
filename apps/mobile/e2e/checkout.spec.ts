import { apiUrl } from './support/environment';
import { expect, expectNoSeriousAccessibilityViolations, test } from './support/fixtures';
import {
  ACCEPTED_CARD,
  addToCart,
  DECLINED_CARD,
  fetchOrders,
  fillAddressForm,
  getButton,
  getField,
  getVisibleText,
  openPaymentSheet,
  openProviderPage,
  payWithCard,
} from './support/shop';

const CONFIRMATION = { name: 'Thank you for your order' };

test.beforeEach(({ page }) => addToCart(page, 'cedar-repellent', { size: /^250 ml/ }));

test('acceptance check 9: a guest’s order is paid and appears in History', async ({ page }) => {
  await openPaymentSheet(page);
  await expect(page.getByRole('dialog')).toContainText('TotalIncludes VAT€14.94');
  await payWithCard(await openProviderPage(page), ACCEPTED_CARD);
  await expect(page.getByRole('heading', CONFIRMATION)).toBeVisible();
  await expectNoSeriousAccessibilityViolations(page);
  const [order] = await fetchOrders(page);
  expect(order).toMatchObject({ status: 'paid', totalCents: 1494 });

  await getButton(page, 'Continue shopping').click();
  await expect(getButton(page, 'Cart')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(getButton(page, new RegExp(`^Order ${order?.number}`))).toContainText('Paid');
});

test('acceptance check 10: a refused payment fails the order and keeps the cart', async ({
  page,
}) => {
  await openPaymentSheet(page);
  await payWithCard(await openProviderPage(page), DECLINED_CARD);
  await expect(page.getByRole('heading', { name: 'Payment failed' })).toBeVisible();
  expect(await fetchOrders(page)).toMatchObject([{ status: 'payment_failed' }]);
  await expectNoSeriousAccessibilityViolations(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Cedar repellent/)).toBeVisible();
});

test('a second card pays the refused order', async ({ page }) => {
  await openPaymentSheet(page);
  await payWithCard(await openProviderPage(page), DECLINED_CARD);
  await payWithCard(await openProviderPage(page, /^Pay again/), ACCEPTED_CARD);
  await expect(page.getByRole('heading', CONFIRMATION)).toBeVisible();
  expect(await fetchOrders(page)).toMatchObject([{ status: 'paid' }]);
});

test('a double tap orders once', async ({ page }) => {
  await openPaymentSheet(page);
  const popup = page.waitForEvent('popup');
  await getButton(page, 'Order with obligation to pay').dblclick();
  await payWithCard(await popup, ACCEPTED_CARD);
  await expect(page.getByRole('heading', CONFIRMATION)).toBeVisible();
  expect(await fetchOrders(page)).toHaveLength(1);
});

test('a restart in mid-payment keeps the cart and leads back to the payment', async ({ page }) => {
  await openPaymentSheet(page);
  await (await openProviderPage(page)).close();
  await page.goto('/cart');
  await expect(getButton(page, /^Cedar repellent/)).toBeVisible();
  await getButton(page, 'View order').click();
  await payWithCard(await openProviderPage(page, /^Pay now/), ACCEPTED_CARD);
  await expect(page.getByRole('heading', CONFIRMATION)).toBeVisible();
  expect(await fetchOrders(page)).toHaveLength(1);
});

test('a payment made while the app was closed empties the cart at the next start', async ({
  page,
}) => {
  await openPaymentSheet(page);
  const providerPage = await openProviderPage(page);
  await page.goto('about:blank');
  await payWithCard(providerPage, ACCEPTED_CARD);
  await page.goto('/');
  await expect(getVisibleText(page, /^Order CR-.* is paid$/)).toBeVisible();
  await expect(getButton(page, 'Cart')).toBeVisible();
});

test('a cold start from the return link shows the confirmation', async ({ page }) => {
  await openPaymentSheet(page);
  const providerPage = await openProviderPage(page);
  const orderUrl = page.url();
  await page.goto('about:blank');
  await payWithCard(providerPage, ACCEPTED_CARD);
  await page.goto(orderUrl);
  await expect(page.getByRole('heading', CONFIRMATION)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Cart')).toBeVisible();
});

test('a price that changed before ordering is shown, and nothing is ordered', async ({ page }) => {
  await openPaymentSheet(page);
  // The app then holds a total that differs from the server's.
  await page.route(`${apiUrl}/orders`, (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), expectedTotalCents: 1394 } }),
  );
  await getButton(page, 'Order with obligation to pay').click();
  await expect(page.getByRole('alert')).toContainText('A price has changed');
  await expect(getButton(page, 'Order with obligation to pay')).toBeEnabled();
  expect(await fetchOrders(page)).toEqual([]);
});

test('a changed cart replaces the refused order', async ({ page }) => {
  await openPaymentSheet(page);
  await payWithCard(await openProviderPage(page), DECLINED_CARD);
  await getButton(page, 'Back').click();
  await getButton(page, /^Increase quantity/).click();
  await openPaymentSheet(page);
  await payWithCard(await openProviderPage(page), ACCEPTED_CARD);
  await expect(page.getByRole('heading', CONFIRMATION)).toBeVisible();
  expect(await fetchOrders(page)).toMatchObject([
    { status: 'paid', lines: [{ quantity: 2 }] },
    { status: 'cancelled' },
  ]);
});

test('each invalid field shows its error', async ({ page }) => {
  await getButton(page, 'Go to checkout').click();
  await getField(page, 'Postcode').fill('123');
  await getButton(page, 'Continue to payment').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter your name.',
    'Enter your street and house number.',
    'Enter a postcode like 10115.',
    'Enter your city.',
    'Enter an e-mail address like name@example.com.',
  ]);
  await expectNoSeriousAccessibilityViolations(page);
});

test('the typed address survives a restart', async ({ page }) => {
  await getButton(page, 'Go to checkout').click();
  await getField(page, 'Full name').fill('Zoë O’Test-Müller');
  await page.reload();
  await expect(getField(page, 'Full name')).toHaveValue('Zoë O’Test-Müller');
});

test('a saved address is offered and fills the form', async ({ page }) => {
  await getButton(page, 'Go to checkout').click();
  await fillAddressForm(page);
  await page.getByRole('switch', { name: 'Save this address' }).click();
  await getButton(page, 'Continue to payment').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'City').fill('Potsdam');
  await page.getByRole('radio', { name: /10115 Berlin/, checked: false }).click();
  await expect(getField(page, 'City')).toHaveValue('Berlin');
});

test('a postcode is accepted as typed, for the chosen country', async ({ page }) => {
  await getButton(page, 'Go to checkout').click();
  await fillAddressForm(page);
  await getButton(page, 'Country: Germany').click();
  await page.getByRole('radio', { name: /^Netherlands/ }).click();
  await getField(page, 'Postcode').fill(' 1012ab');
  await getButton(page, 'Continue to payment').click();
  await openProviderPage(page);
  expect(await fetchOrders(page)).toMatchObject([{ address: { postcode: '1012 AB' } }]);
});
