import path from 'node:path';

import type { Page } from '@playwright/test';

import type * as english from '../../lib/i18n/en';
import { ADDRESS } from '../../tests/shop';
import { createEmail } from '../support/account';
import { getComposer } from '../support/chat';
import { goOffline } from '../support/fixtures';
import { ACCEPTED_CARD, BUYER_EMAIL, openProviderPage, payWithCard } from '../support/shop';

export type Strings = typeof english;
export type Step = (page: Page, strings: Strings) => Promise<unknown>;
type SelectString = (strings: Strings) => string;

const PHOTO_PATH = path.join(__dirname, '../../assets/hero-beetle.webp');

/** The part of a translation before its first interpolation. */
function getPrefix(translation: string): string {
  return translation.replace(/\s*{{.*/, '');
}

export function pressControl(
  selectLabel: SelectString,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
): Step {
  return (page, strings) =>
    page
      .getByRole(role, { name: getPrefix(selectLabel(strings)) })
      .last()
      .click();
}

export function fillField(selectLabel: SelectString, text: string): Step {
  return (page, strings) =>
    page.getByLabel(selectLabel(strings), { exact: true }).filter({ visible: true }).fill(text);
}

export function waitForText(selectText: SelectString): Step {
  return (page, strings) =>
    page
      .getByText(getPrefix(selectText(strings)))
      .filter({ visible: true })
      .first()
      .waitFor();
}

export const disconnect: Step = goOffline;

export const openChat = pressControl((strings) => strings.home.identify.text);

export function typeMessage(text: string): Step {
  return (page) => getComposer(page).fill(text);
}

export function sendMessage(text: string): Step[] {
  return [typeMessage(text), pressControl((strings) => strings.chat.composer.send)];
}

/** A route that is never fulfilled leaves its request pending. */
export function suspendRequests(urlPattern: string): Step {
  return (page) => page.route(urlPattern, () => {});
}

export function failRequests(urlPattern: string): Step {
  return (page) => page.route(urlPattern, (route) => route.fulfill({ status: 500 }));
}

export const unpublishLegalPages: Step = (page) =>
  page.route('**/legal-pages?*', async (route) => {
    const response = await route.fetch();
    const { items }: { items: object[] } = await response.json();
    await route.fulfill({
      response,
      json: { items: items.map((item) => ({ ...item, content: null })) },
    });
  });

export const failNextMessage: Step = (page) =>
  page.route('**/messages', (route) => route.abort('failed'));

export const attachPhoto: Step = async (page, strings) => {
  await page.getByRole('button', { name: strings.chat.photos.add }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: strings.chat.photos.gallery }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByText(strings.chat.welcome.photoTitle).waitFor();
};

export const addToCart = pressControl((strings) => strings.shop.product.add);

export const openCart = [addToCart, pressControl((strings) => strings.shop.product.viewCart)];

export const openCheckout = [...openCart, pressControl((strings) => strings.cart.checkOut)];

export const submitCheckout = pressControl((strings) => strings.checkout.continue);

export const fillCheckout = [
  fillField((strings) => strings.checkout.fields.name, ADDRESS.name),
  fillField((strings) => strings.checkout.fields.street, ADDRESS.street),
  fillField((strings) => strings.checkout.fields.postcode, ADDRESS.postcode),
  fillField((strings) => strings.checkout.fields.city, ADDRESS.city),
  fillField((strings) => strings.checkout.fields.email, BUYER_EMAIL),
];

export const abandonPayment: Step = async (page, strings) => {
  const providerPage = await openProviderPage(page, strings.checkout.sheet.order);
  await providerPage.close();
};

export const payOrder: Step = async (page, strings) => {
  await payWithCard(await openProviderPage(page, strings.checkout.sheet.order), ACCEPTED_CARD);
  await page.getByText(strings.orders.confirmation.title).waitFor();
};

export const requestCode: Step = async (page, strings) => {
  await page.getByRole('textbox', { name: strings.account.signIn.email }).fill(createEmail());
  await page.getByRole('button', { name: strings.account.signIn.sendCode }).click();
  await page.getByText(strings.account.signIn.codeTitle).waitFor();
};

export const identifyPhoto = [openChat, attachPhoto, ...sendMessage('Anthrenus verbasci')];
