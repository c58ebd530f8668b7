import type { Page } from '@playwright/test';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: /^(Message|Nachricht)$/ });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: /^(Send|Senden)$/ }).click();
}

/** Launches the app and opens a new chat from Home, in either language. */
export async function openChat(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByRole('button', { name: /in writing|Schriftlich/ }).click();
}

export async function startChat(page: Page, text: string): Promise<void> {
  await openChat(page);
  await sendMessage(page, text);
}
