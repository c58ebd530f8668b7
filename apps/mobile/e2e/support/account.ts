import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL_KEY, SKIP_PICTURE_DOWNLOADS_KEY } from '../../dev/storageKeys';
import { apiUrl } from './environment';
import { callApiAsUser, expect, test as baseTest } from './fixtures';
import { getButton, getField, getVisibleText } from './shop';

export const SILVERFISH_TEXT = 'small silver insects in the bathroom';

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export const test = baseTest.extend<{ secondPhone: Page }>({
  secondPhone: async ({ browser }, use) => {
    const context = await browser.newContext();
    await context.addInitScript((values) => Object.assign(localStorage, values), {
      [API_URL_KEY]: apiUrl,
      [SKIP_PICTURE_DOWNLOADS_KEY]: 'true',
    });
    await use(await context.newPage());
    await context.close();
  },
});

/** The codes mailed to `email`, newest first. */
async function fetchCodes(page: Page, email: string): Promise<string[]> {
  const response = await page.request.get(`${apiUrl}/dev/mail.json`, { params: { to: email } });
  const { items }: { items: { code: string }[] } = await response.json();
  return items.map(({ code }) => code);
}

/** Presses a button that sends a code to `email`, and returns that code. */
export async function receiveCode(
  page: Page,
  email: string,
  buttonName: string | RegExp = 'Send code',
): Promise<string> {
  const mailCount = (await fetchCodes(page, email)).length;
  await getButton(page, buttonName).click();
  await expect.poll(() => fetchCodes(page, email)).toHaveLength(mailCount + 1);
  const [code] = await fetchCodes(page, email);
  if (!code) throw new Error(`The newest mail to ${email} has no code.`);
  return code;
}

export async function openSignIn(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Account').click();
  await getButton(page, 'Sign in or sign up').click();
  await getField(page, 'E-mail').fill(email);
}

/** Ends on the Account screen. */
export async function signIn(page: Page, email: string): Promise<void> {
  await openSignIn(page, email);
  await getField(page, '6-digit code').fill(await receiveCode(page, email));
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expect(getVisibleText(page, email)).toBeVisible();
}

/** Starts a conversation through the API, as the user of the open app, and returns its id. */
export async function createConversation(page: Page, text: string): Promise<string> {
  const id = randomUUID();
  await callApiAsUser(page, 'POST', '/conversations', { id });
  await callApiAsUser(page, 'POST', `/conversations/${id}/messages`, { id: randomUUID(), text });
  return id;
}

/** The app's cache and stores, as one string. */
export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Opens `path` and waits until the server has accepted the app's socket. */
export async function openWithLiveUpdates(page: Page, path: string): Promise<void> {
  const connection = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40')),
    );
  await page.goto(path);
  await connection;
}
