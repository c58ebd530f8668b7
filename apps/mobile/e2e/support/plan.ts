import { randomUUID } from 'node:crypto';

import type { Plan, Result, Turn } from '@cranny/api-client';
import type { Page } from '@playwright/test';

import { SCHEDULED_NOTIFICATIONS_KEY } from '../../dev/storageKeys';
import { callApiAsUser, expect } from './fixtures';

export function getResultScreen(page: Page) {
  return page.getByTestId('result').filter({ visible: true });
}

/** Identifies a pest through the API and opens its result screen. */
export async function openResult(
  page: Page,
  text: string,
  imageUrls: string[] = [],
): Promise<Plan> {
  await page.goto('/');
  const conversationId = randomUUID();
  await callApiAsUser(page, 'POST', '/conversations', { id: conversationId });
  const messagesPath = `/conversations/${conversationId}/messages`;
  const message = { id: randomUUID(), text, imageUrls };
  const { messages } = await callApiAsUser<Turn>(page, 'POST', messagesPath, message);
  const plan = messages.find((reply) => reply.plan)?.plan;
  if (!plan) throw new Error(`The advisor returned no plan for text="${text}".`);
  await page.goto(`/result/${plan.identificationId}`);
  await expect(getResultScreen(page)).toBeVisible();
  return plan;
}

/** The server's copy of the plan of the user's latest result. */
export async function fetchLatestPlan(page: Page): Promise<Plan> {
  const { items } = await callApiAsUser<{ items: Result[] }>(page, 'GET', '/identifications');
  if (!items[0]) throw new Error('The user has no identification.');
  return items[0].plan;
}

/** Moves the plan and its counts into the past, then restarts the app. */
export async function advanceDays(page: Page, plan: Plan, dayCount: number): Promise<void> {
  await callApiAsUser(page, 'POST', `/dev/plans/${plan.id}/backdate/${dayCount}`);
  await page.reload();
}

export async function logCount(page: Page, findCount: number): Promise<void> {
  await page.getByRole('button', { name: /^(Log a trap count|Fallenfang eintragen)$/ }).click();
  await page.getByRole('button', { name: String(findCount), exact: true }).click();
}

export function readReminders(page: Page): Promise<{ date: string; path: string }[]> {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '[]'),
    SCHEDULED_NOTIFICATIONS_KEY,
  );
}
