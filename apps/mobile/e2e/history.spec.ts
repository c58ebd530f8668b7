import type { Page } from '@playwright/test';

import {
  createConversation,
  createEmail,
  openWithLiveUpdates,
  signIn,
  SILVERFISH_TEXT,
  test,
} from './support/account';
import { sendMessage } from './support/chat';
import { expect, expectNoSeriousAccessibilityViolations, goOffline } from './support/fixtures';
import { getButton, getVisibleText } from './support/shop';

async function openHistoryWith(page: Page, texts: string[]) {
  await page.goto('/history');
  for (const text of texts) await createConversation(page, text);
}

async function swipeLeft(page: Page, rowName: RegExp) {
  const row = getButton(page, rowName);
  await row.hover({ position: { x: 300, y: 30 } });
  const box = await row.boundingBox();
  if (!box) throw new Error(`The row ${rowName} has no bounding box.`);
  await page.mouse.down();
  await page.mouse.move(box.x + 100, box.y + 30, { steps: 10 });
  await page.mouse.up();
}

test('the empty history leads to the advisor', async ({ page }) => {
  await page.goto('/history');
  await getButton(page, 'Ask the advisor').click();
  await expect(page).toHaveURL(/\/chat\//);
});

test('conversations are listed newest first', async ({ page }) => {
  await openHistoryWith(page, [SILVERFISH_TEXT, 'a beetle']);
  const getTop = async (name: RegExp) => (await getButton(page, name).boundingBox())?.y ?? NaN;
  await expect(async () => {
    expect(await getTop(/^a beetle/i)).toBeLessThan(await getTop(/^Silverfish/));
  }).toPass();
  await expectNoSeriousAccessibilityViolations(page);
});

test('scrolling loads older conversations', async ({ page }) => {
  await page.goto('/');
  for (let index = 0; index < 25; index++) await createConversation(page, `a beetle ${index}`);
  await page.goto('/history');
  await getButton(page, /^a beetle 24/i).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await getButton(page, /^a beetle 0/i).count()).toBe(1);
  }).toPass();
});

test('a row opens normally after a cancelled swipe', async ({ page }) => {
  await openHistoryWith(page, [SILVERFISH_TEXT]);
  await swipeLeft(page, /^Silverfish/);
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Silverfish/).click();
  await expect(page).toHaveURL(/\/chat\//);
});

test('a swipe deletes a conversation and its identification after a confirmation', async ({
  page,
}) => {
  await openHistoryWith(page, [SILVERFISH_TEXT]);
  await swipeLeft(page, /^Silverfish/);
  await expect(page.getByRole('dialog')).toContainText('“Silverfish” will be deleted');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Identifications' }).click();
  await expect(page.getByText('Nothing identified yet')).toBeVisible();
});

test('Edit deletes one conversation by tapping', async ({ page }) => {
  await openHistoryWith(page, [SILVERFISH_TEXT, 'a beetle']);
  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete conversation: Silverfish').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Conversation deleted')).toBeVisible();
  await expect(getButton(page, /^Delete conversation/)).toHaveAccessibleName(/a beetle/i);
});

test('a failed deletion says so and keeps the conversation', async ({ page }) => {
  await openHistoryWith(page, [SILVERFISH_TEXT]);
  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete conversation: Silverfish').click();
  await goOffline(page);
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('You’re offline');
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, /^Silverfish/)).toBeVisible();
});

test('a second phone sees the history and a live message, each once', async ({
  page,
  secondPhone,
}) => {
  const email = createEmail();
  await page.goto('/');
  const conversationId = await createConversation(page, SILVERFISH_TEXT);
  await signIn(page, email);
  await signIn(secondPhone, email);
  await openWithLiveUpdates(secondPhone, '/history');
  await getButton(secondPhone, /^Silverfish/).click();
  await expect(getButton(secondPhone, 'Open plan')).toBeAttached();

  await openWithLiveUpdates(page, `/chat/${conversationId}`);
  await sendMessage(page, 'Do they bite?');
  await expect(getVisibleText(secondPhone, 'Do they bite?')).toHaveCount(1);
  await expect(getVisibleText(page, 'Do they bite?')).toHaveCount(1);
});
