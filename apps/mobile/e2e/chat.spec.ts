import type { Schemas } from '@cranny/api-client';

import { getComposer, openChat, sendMessage, startChat } from './support/chat';
import {
  callApiAsUser,
  expect,
  expectNoSeriousAccessibilityViolations,
  test,
} from './support/fixtures';

const SILVERFISH = 'small silver insects in the bathroom';

test('acceptance check 1: text identification', async ({ page }) => {
  await startChat(page, SILVERFISH);

  const card = page.getByTestId('identification');
  await expect(
    card.getByRole('button', { name: 'Silverfish, open fact sheet', exact: true }),
  ).toBeVisible();
  await expect(card.getByRole('img', { name: /^Confidence: (High|Medium) · \d+%$/ })).toBeVisible();
  await expect(page.getByTestId('plan')).toContainText(/Now.*Prevent.*Products/);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('tab', { name: 'Conversations' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Silverfish/ })).toBeVisible();
});

test('a product on the plan card opens its screen', async ({ page }) => {
  await startChat(page, SILVERFISH);
  await page.getByTestId('plan').getByRole('button', { name: 'Silverfish traps' }).click();
  await expect(page.getByTestId('product').getByRole('heading').first()).toHaveText(
    'Silverfish traps',
  );
});

test('acceptance check 3: follow-up on low confidence', async ({ page }) => {
  await startChat(page, 'a beetle');
  const question = page.getByTestId('question');
  await expect(question).toContainText('Question 1 of up to 3');
  await expect(question.getByRole('button', { name: 'Not sure' })).toBeVisible();
  await expect(page.getByTestId('plan')).toHaveCount(0);
});

test('acceptance check 6: protected species', async ({ page }) => {
  await startChat(page, 'there is a wasp nest on the balcony');
  await expect(page.getByTestId('plan').getByTestId('legal-notice')).toContainText('BNatSchG');
});

test('three unanswered questions end in a most likely result', async ({ page }) => {
  await startChat(page, 'a beetle');
  for (const number of [1, 2, 3]) {
    const question = page.getByTestId('question').filter({ hasText: `Question ${number}` });
    await question.getByRole('button', { name: 'Not sure' }).click();
  }
  await expect(
    page.getByTestId('identification').getByText('Most likely', { exact: true }),
  ).toBeInViewport();
});

test('a suggestion starts the conversation', async ({ page }) => {
  await openChat(page);
  await page.getByRole('button', { name: 'Small silver insects in the bathroom' }).click();
  await expect(page.getByTestId('identification')).toContainText('Silverfish');
});

test('an emergency gets a call button and no plan', async ({ page }) => {
  await startChat(page, 'I was stung by a wasp and I cannot breathe');
  const dialledNumbers: string[] = [];
  page.on('dialog', (dialog) => {
    dialledNumbers.push(dialog.message());
    void dialog.dismiss();
  });
  await page.getByRole('button', { name: /112/ }).click();
  await expect.poll(() => dialledNumbers).toEqual(['Dial 112']);
  await expect(page.getByTestId('plan')).toHaveCount(0);
});

test('a draft is still there after a restart', async ({ page }) => {
  await openChat(page);
  await getComposer(page).fill('brown, <b>flat</b> & fast');
  await openChat(page);
  await expect(getComposer(page)).toHaveValue('brown, <b>flat</b> & fast');
});

test('text over 2,000 characters is kept but cannot be sent', async ({ page }) => {
  await openChat(page);
  await getComposer(page).fill('a'.repeat(2001));
  await expect(page.getByText('2,001 of 2,000 characters')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a long thread opens at its end and loads earlier pages on scrolling', async ({ page }) => {
  await startChat(page, SILVERFISH);
  await expect(page.getByTestId('plan')).toBeVisible();
  const { items } = await callApiAsUser<Schemas['ConversationListOut']>(
    page,
    'GET',
    '/conversations',
  );
  const conversationId = items[0]?.id;
  for (let number = 1; number <= 40; number++) {
    const body = { id: crypto.randomUUID(), text: `How long will this take? (${number})` };
    await callApiAsUser(page, 'POST', `/conversations/${conversationId}/messages`, body);
  }
  await sendMessage(page, 'Is it dangerous for my cat?');
  await expect(page.getByText('How long will this take? (40)')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Is it dangerous for my cat?').first()).toBeInViewport();
  await expect(page.getByText(SILVERFISH, { exact: true })).toHaveCount(0);
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText(SILVERFISH, { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a hosted model is used only after consent', async ({ page }) => {
  await page.route('**/capabilities', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hasHostedModel: true } });
  });
  const getConsent = async () =>
    (await callApiAsUser<Schemas['UserOut']>(page, 'GET', '/account')).hasHostedConsent;
  await openChat(page);
  await expect(page.getByText('Use an external AI service?')).toBeVisible();
  expect(await getConsent()).toBe(false);
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect.poll(getConsent).toBe(true);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Home and the chat have no serious accessibility violation in ${colorScheme} mode`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await openChat(page);
    await expectNoSeriousAccessibilityViolations(page);
    await sendMessage(page, SILVERFISH);
    await expect(page.getByTestId('plan')).toBeVisible();
    await expectNoSeriousAccessibilityViolations(page);
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
    await expectNoSeriousAccessibilityViolations(page);
  });
}
