import type { Order } from '@cranny/api-client';

import {
  callApiAsUser,
  expect,
  expectNoSeriousAccessibilityViolations,
  test,
} from './support/fixtures';
import {
  BUYER_EMAIL,
  fetchOrders,
  getButton,
  getField,
  getVisibleText,
  placePaidOrder,
} from './support/shop';

let order: Order;

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  order = await placePaidOrder(page);
});

test('cancelling a paid order refunds it', async ({ page }) => {
  await page.goto(`/order/${order.id}`);
  await getButton(page, 'Cancel order').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
  await expect(getVisibleText(page, /€25\.93 .* your card/)).toBeVisible();
});

test('a shipped order shows its tracking number and cannot be cancelled', async ({ page }) => {
  await callApiAsUser(page, 'POST', `/dev/orders/${order.id}/ship/TRACK123`);
  await page.goto(`/order/${order.id}`);
  await expect(getVisibleText(page, 'TRACK123')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Delivered, Still to come' })).toBeVisible();
  await expect(getButton(page, 'Cancel order')).toHaveCount(0);
  await expectNoSeriousAccessibilityViolations(page);
});

test('part of a delivered order is withdrawn, with a receipt', async ({ page }) => {
  await callApiAsUser(page, 'POST', `/dev/orders/${order.id}/ship/TRACK123`);
  await callApiAsUser(page, 'POST', `/dev/orders/${order.id}/deliver`);
  await page.goto(`/order/${order.id}`);
  await getButton(page, 'Withdraw from contract').click();
  await getButton(page, 'Decrease quantity: Cedar repellent').click();
  await getButton(page, /^Decrease quantity: .*clip/).click();
  await expectNoSeriousAccessibilityViolations(page);
  await getButton(page, 'Confirm withdrawal').click();
  await expect(getVisibleText(page, `sending the receipt to ${BUYER_EMAIL}`)).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, /^We received your withdrawal/)).toBeVisible();
  expect(await fetchOrders(page)).toMatchObject([
    { withdrawals: [{ lines: [{ variantId: 'cedar-repellent-250', quantity: 1 }] }] },
  ]);
});

test('after a reinstall, an order is withdrawn by its number and e-mail', async ({ page }) => {
  await page.evaluate(() => localStorage.clear());
  await page.goto('/withdraw');
  await getField(page, 'Order number').fill(order.number.toLowerCase());
  await getField(page, 'E-mail used for the order').fill(BUYER_EMAIL);
  await getButton(page, 'Find order').click();
  await getField(page, 'Full name').fill('Test Buyer');
  await getButton(page, 'Confirm withdrawal').click();
  await expect(page.getByRole('heading', { name: 'Withdrawal received' })).toBeVisible();
  expect(await fetchOrders(page)).toEqual([]);
});

test('a lookup with another e-mail address finds no order', async ({ page }) => {
  await page.goto('/withdraw');
  await getField(page, 'Order number').fill(order.number);
  await getField(page, 'E-mail used for the order').fill('other@example.com');
  await getButton(page, 'Find order').click();
  await expect(page.getByRole('alert')).toContainText('No order matches');
});
