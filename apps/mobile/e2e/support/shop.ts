import { randomUUID } from 'node:crypto';

import type { Order, Schemas } from '@cranny/api-client';
import type { Page } from '@playwright/test';

import { ADDRESS } from '../../tests/shop';
import { callApiAsUser, expect } from './fixtures';

export const ACCEPTED_CARD = '4242 4242 4242 4242';
export const DECLINED_CARD = '4000 0000 0000 0002';
export const BUYER_EMAIL = 'buyer@example.com';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getTotals(page: Page) {
  return page.getByTestId('totals').filter({ visible: true });
}

/** Opens a product, adds it to the cart and opens the cart. */
export async function addToCart(
  page: Page,
  productId: string,
  { size, quantity = 1 }: { size?: RegExp; quantity?: number } = {},
): Promise<void> {
  await page.goto(`/product/${productId}`);
  if (size) await page.getByRole('radio', { name: size }).click();
  for (let count = 1; count < quantity; count++)
    await getButton(page, /^Increase quantity/).click();
  await getButton(page, /^Add (\d+ )?to cart/).click();
  await getButton(page, 'View cart').click();
  await expect(getTotals(page)).toBeVisible();
}

export async function fillAddressForm(page: Page): Promise<void> {
  await getField(page, 'Full name').fill(ADDRESS.name);
  await getField(page, 'Street and house number').fill(ADDRESS.street);
  await getField(page, 'Postcode').fill(ADDRESS.postcode);
  await getField(page, 'City').fill(ADDRESS.city);
  await getField(page, 'E-mail').fill(BUYER_EMAIL);
}

/** Goes from the cart to the payment sheet. */
export async function openPaymentSheet(page: Page): Promise<void> {
  await getButton(page, 'Go to checkout').click();
  await fillAddressForm(page);
  await getButton(page, 'Continue to payment').click();
}

/** Presses a button that opens the provider's page, and returns that page. */
export async function openProviderPage(
  page: Page,
  buttonName: string | RegExp = 'Order with obligation to pay',
): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await getButton(page, buttonName).click();
  return popup;
}

/** Submits a card on the provider's page, then closes the page. */
export async function payWithCard(providerPage: Page, cardNumber: string): Promise<void> {
  await providerPage.getByLabel(/Card number|Kartennummer/).fill(cardNumber);
  await providerPage.getByRole('button', { name: /€/ }).click();
  await providerPage.waitForURL('**/return');
  await providerPage.close();
}

export async function fetchOrders(page: Page): Promise<Order[]> {
  return (await callApiAsUser<Schemas['OrderListOut']>(page, 'GET', '/orders')).items;
}

/** Orders and pays through the API, as the user of the open app. */
export async function placePaidOrder(page: Page): Promise<Order> {
  const id = randomUUID();
  const lines = [
    { variantId: 'cedar-repellent-250', quantity: 2 },
    { variantId: 'bag-clip-1', quantity: 1 },
  ];
  await callApiAsUser(page, 'POST', '/orders', { id, lines, address: ADDRESS, email: BUYER_EMAIL });
  const payment = await callApiAsUser<Schemas['PaymentOut']>(page, 'POST', `/orders/${id}/pay`);
  if (!payment.paymentUrl) throw new Error(`Order ${id} has no payment page.`);
  await page.request.post(payment.paymentUrl, { form: { cardNumber: ACCEPTED_CARD } });
  return callApiAsUser(page, 'GET', `/orders/${id}`);
}
