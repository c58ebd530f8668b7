import type { Schemas } from '@cranny/api-client';
import type { Page, Request, Route } from '@playwright/test';

import { openChat, sendMessage, startChat } from './support/chat';
import { callApiAsUser, expect, goOffline, goOnline, test } from './support/fixtures';

const SILVERFISH = 'small silver insects in the bathroom';
const MESSAGES_URL = '**/conversations/*/messages';

/** The user's messages on the server, oldest first. */
async function getStoredTexts(page: Page): Promise<string[]> {
  const conversationPath = new URL(page.url()).pathname.replace('/chat/', '/conversations/');
  const { items } = await callApiAsUser<Schemas['MessageListOut']>(
    page,
    'GET',
    `${conversationPath}/messages`,
  );
  return items
    .filter(({ role }) => role === 'user')
    .map(({ text }) => text)
    .reverse();
}

function isMessagePost(request: Request): boolean {
  return request.method() === 'POST' && request.url().endsWith('/messages');
}

/** Hands the first message's POST to `handle`. The thread's GET requests have the same URL. */
async function interceptFirstMessage(page: Page, handle: (route: Route) => unknown): Promise<void> {
  let isIntercepted = false;
  await page.route(MESSAGES_URL, (route) => {
    if (isIntercepted || !isMessagePost(route.request())) return route.fallback();
    isIntercepted = true;
    return handle(route);
  });
}

test('after 30 s without an answer, Retry sends the kept message', async ({ page }) => {
  await page.clock.install();
  await interceptFirstMessage(page, () => {});
  const messageRequest = page.waitForRequest(isMessagePost);
  await startChat(page, SILVERFISH);
  await messageRequest;
  await page.clock.fastForward(30_000);

  await expect(page.getByRole('alert')).toContainText('That took too long');
  await page.getByRole('alert').getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('identification')).toContainText('Silverfish');
});

test('a message whose response was lost is stored once', async ({ page }) => {
  await interceptFirstMessage(page, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  // The live connection would deliver the answer without a retry.
  await page.route('**/socket.io/**', (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await startChat(page, SILVERFISH);
  await page.getByRole('alert').getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByTestId('identification')).toHaveCount(1);
  expect(await getStoredTexts(page)).toEqual([SILVERFISH]);
});

test('offline messages survive a restart and arrive in order', async ({ page }) => {
  await openChat(page);
  await goOffline(page);
  await expect(page.getByRole('status').getByText('You’re offline')).toBeVisible();
  await sendMessage(page, SILVERFISH);
  await sendMessage(page, 'is it dangerous for my cat?');
  await page.reload();
  await expect(page.getByText('Waiting to send')).toHaveCount(2);

  await goOnline(page);
  await expect(page.getByTestId('plan')).toBeVisible();
  await expect
    .poll(() => getStoredTexts(page))
    .toEqual([SILVERFISH, 'is it dangerous for my cat?']);
});

test('a first start without a network recovers by itself', async ({ page }) => {
  await goOffline(page);
  await startChat(page, SILVERFISH);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Not sent yet/ })).toBeVisible();

  await goOnline(page);
  await expect(page.getByRole('button', { name: /^Silverfish.*Today/ })).toBeVisible();
});

test('an answered conversation opens offline after a restart', async ({ page }) => {
  await startChat(page, SILVERFISH);
  await expect(page.getByTestId('plan')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await expect(page.getByTestId('identification')).toContainText('Silverfish');
});

test('the emergency numbers are reachable offline from the chat', async ({ page }) => {
  await goOffline(page);
  await openChat(page);
  await page.getByRole('button', { name: 'Emergency numbers' }).click();
  await expect(page.getByRole('button', { name: 'Call 112' })).toBeInViewport();
  await expect(page.getByRole('button', { name: /Berlin 030 19240/ })).toBeVisible();
});

test('the emergency numbers stay open when the connection returns', async ({ page }) => {
  await goOffline(page);
  await openChat(page);
  await page.getByRole('button', { name: 'Emergency numbers' }).click();
  await goOnline(page);
  await expect(
    page.getByText('Messages are sent when you reconnect.', { exact: true }),
  ).toHaveCount(0);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
