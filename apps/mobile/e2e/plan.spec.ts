import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getComposer, startChat } from './support/chat';
import {
  callApiAsUser,
  expect,
  expectNoSeriousAccessibilityViolations,
  goOffline,
  goOnline,
  test,
} from './support/fixtures';
import {
  advanceDays,
  fetchLatestPlan,
  getResultScreen,
  logCount,
  openResult,
  readReminders,
} from './support/plan';

const CLOTHES_MOTH = 'small plain golden moths in my wardrobe, holes and webbing in wool jumpers';
const CASE_BEARING_MOTH = 'case-bearing clothes moths, cases like rice grains on my wool rug';
const HORNET = 'a huge brown and yellow hornet, 3 cm long, flies to the lamp at night';

async function expectCountsOnServer(page: Page, expectedCounts: number[]): Promise<void> {
  await expect
    .poll(async () => (await fetchLatestPlan(page)).followUp?.counts.map(({ count }) => count))
    .toEqual(expectedCounts);
}

async function enableReminders(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Remind me to check' }).click();
  await expect.poll(() => readReminders(page)).not.toEqual([]);
}

test('a clothes moth case goes from the description to "gone" and the report', async ({ page }) => {
  await startChat(page, CLOTHES_MOTH);
  await page.getByRole('button', { name: 'Open plan' }).click();
  const screen = getResultScreen(page);
  await expect(screen.getByText('Tineola bisselliella')).toBeVisible();

  for (const step of await screen.getByRole('checkbox').all()) await step.click();
  await expect
    .poll(async () => (await fetchLatestPlan(page)).steps.every(({ isDone }) => isDone))
    .toBe(true);
  await enableReminders(page);

  const plan = await fetchLatestPlan(page);
  const checks = [
    { dayCount: 7, findCount: 9, verdict: 'Too early to say' },
    { dayCount: 7, findCount: 4, verdict: 'Falling' },
    { dayCount: 14, findCount: 1, verdict: 'Falling' },
    { dayCount: 56, findCount: 0, verdict: 'Gone' },
  ];
  for (const [index, { dayCount, findCount, verdict }] of checks.entries()) {
    await advanceDays(page, plan, dayCount);
    await expect(screen.getByText('Time to check your traps')).toBeVisible();
    await logCount(page, findCount);
    await expect(screen.getByRole('img', { name: /per day/ })).toHaveCount(index + 1);
    await expect(screen.getByText(verdict, { exact: true })).toBeVisible();
  }
  await expect.poll(() => readReminders(page)).toEqual([]);
  await expectNoSeriousAccessibilityViolations(page);

  const download = page.waitForEvent('download');
  await screen.getByRole('button', { name: /Share a PDF report/ }).click();
  expect((await download).suggestedFilename()).toBe('cranny-report.pdf');
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a household with a cat gets a different plan', async ({ page }) => {
  await openResult(page, CASE_BEARING_MOTH);
  const screen = getResultScreen(page);
  const repellentRow = screen.getByRole('button', { name: /Cedar repellent/ });
  await expect(repellentRow.first()).toBeVisible();

  await page.getByRole('button', { name: 'Add household' }).click();
  await page.getByRole('switch', { name: 'Cats' }).click();
  await expectNoSeriousAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(screen.getByText('You have a cat')).toBeVisible();
  await expect(screen.getByText(/essential oils, which can poison cats/).first()).toBeVisible();
  await expect(screen.getByText('Pets or children at home?')).toHaveCount(0);
  await expect(screen.getByText('Left out: Cedar repellent')).toBeVisible();
  await expect(repellentRow).toHaveCount(0);
});

test('a dismissed household question stays dismissed', async ({ page }) => {
  await openResult(page, CLOTHES_MOTH);
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.reload();
  await expect(getResultScreen(page)).toBeVisible();
  await expect(page.getByText('Pets or children at home?')).toHaveCount(0);
});

test('steps and counts made offline survive a restart and sync once', async ({ page }) => {
  await startChat(page, CLOTHES_MOTH);
  await expect(page.getByTestId('plan')).toBeVisible();
  await goOffline(page);
  await page.getByRole('button', { name: 'Open plan' }).click();
  const firstStep = getResultScreen(page).getByRole('checkbox').first();
  await firstStep.click();
  await logCount(page, 3);

  await page.reload();
  await expect(firstStep).toBeChecked();
  await expect(page.getByText('Last count: 3 finds')).toBeVisible();
  await expect(page.getByText(/^Saved on this phone/)).toBeVisible();

  await goOnline(page);
  await expectCountsOnServer(page, [3]);
  const { steps } = await fetchLatestPlan(page);
  expect(steps.filter(({ isDone }) => isDone)).toEqual([steps[0]]);
});

test('a logged count can be undone', async ({ page }) => {
  await openResult(page, CLOTHES_MOTH);
  await logCount(page, 5);
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Log a trap count' }).click();
  await page.getByRole('button', { name: '10 or more' }).click();
  await page.getByRole('button', { name: '10 more' }).click();
  await page.getByRole('button', { name: 'Log 20' }).click();
  await expectCountsOnServer(page, [20]);
});

test('Home shows the progress and the next step', async ({ page }) => {
  const { steps } = await openResult(page, CLOTHES_MOTH);
  await getResultScreen(page).getByRole('checkbox').first().click();
  await page.getByRole('button', { name: 'Back' }).click();
  const row = page.getByRole('button', { name: `Next: ${steps[1]?.title}` });
  await expect(row).toContainText(`1 of ${steps.length} done`);
});

test('choosing an alternative switches the plan and cancels the reminders', async ({ page }) => {
  const rejectedPlan = await openResult(page, CLOTHES_MOTH);
  await enableReminders(page);
  await page.getByRole('button', { name: 'That’s not it' }).click();
  await page.getByRole('radio', { name: /Case-bearing clothes moth/ }).click();
  await page.getByRole('button', { name: 'Switch to this plan' }).click();

  await expect(getResultScreen(page).getByText('Tinea pellionella')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Pick cases off the walls/ })).toBeVisible();
  await expect.poll(() => readReminders(page)).toEqual([]);

  await page.goto(`/result/${rejectedPlan.identificationId}`);
  await expect(page.getByText('You said this isn’t it')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('rejecting a result in the chat continues the conversation', async ({ page }) => {
  await startChat(page, CLOTHES_MOTH);
  await page.getByRole('button', { name: 'That’s not it' }).click();
  await page.getByRole('button', { name: 'Ask me more' }).click();
  await expect(page.getByText("That's not it.", { exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a protected species has the legal box, and Ask more opens the chat', async ({ page }) => {
  await openResult(page, HORNET);
  await expect(getResultScreen(page).getByTestId('legal-notice')).toContainText('Germany');
  await page.getByRole('button', { name: 'Ask more' }).click();
  await expect(getComposer(page)).toBeVisible();
});

test('a result deleted on another phone says so and loses its reminders', async ({ page }) => {
  const { identificationId } = await openResult(page, CLOTHES_MOTH);
  await enableReminders(page);
  const { conversationId } = await callApiAsUser<{ conversationId: string }>(
    page,
    'GET',
    `/identifications/${identificationId}`,
  );
  await callApiAsUser(page, 'DELETE', `/conversations/${conversationId}`);
  await page.reload();
  await expect(page.getByText('This result is no longer here')).toBeVisible();
  await expect.poll(() => readReminders(page)).toEqual([]);
});

test.describe('with notifications denied', () => {
  test.use({ deniedPermissions: ['notifications'] });

  test('the reminder switch points to Settings', async ({ page }) => {
    await openResult(page, CLOTHES_MOTH);
    await page.getByRole('switch', { name: 'Remind me to check' }).click();
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
    expect(await readReminders(page)).toEqual([]);
  });
});
