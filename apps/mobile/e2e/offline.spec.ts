import { ADDRESS } from '../tests/shop';
import { createConversation, readStorage, SILVERFISH_TEXT } from './support/account';
import { startChat } from './support/chat';
import { apiUrl } from './support/environment';
import { expect, goOffline, goOnline, test } from './support/fixtures';
import { getResultScreen } from './support/plan';
import { addToCart, getButton, getVisibleText, placePaidOrder } from './support/shop';

test('acceptance check 11: in flight mode, sheets load and checkout is blocked', async ({
  page,
}) => {
  await addToCart(page, 'bag-clip');
  await expect.poll(() => readStorage(page)).toContain('Procyon lotor');
  await goOffline(page);

  await page.goto('/pests');
  await page.getByRole('searchbox').fill('raccoon');
  await getButton(page, /^Raccoon/).click();
  await expect(getVisibleText(page, 'Procyon lotor')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Life cycle' })).toBeVisible();

  await page.goto('/cart');
  await expect(page.getByText(/Checkout needs a connection/)).toBeVisible();
  await expect(getButton(page, 'Go to checkout')).toBeDisabled();
});

test('history that was never opened is readable after a restart in flight mode', async ({
  page,
}) => {
  await page.goto('/');
  const conversationId = await createConversation(page, SILVERFISH_TEXT);
  const order = await placePaidOrder(page);
  for (const text of [`messages\\",\\"${conversationId}`, order.number]) {
    await expect.poll(() => readStorage(page)).toContain(text);
  }
  await goOffline(page);

  await page.goto('/history');
  await getButton(page, /^Silverfish/).click();
  await expect(getButton(page, 'Open plan')).toBeAttached();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Identifications' }).click();
  await getButton(page, /^Silverfish/).click();
  await expect(getResultScreen(page)).toContainText('Lepisma saccharinum');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await getButton(page, new RegExp(`^Order ${order.number}`)).click();
  await expect(getVisibleText(page, ADDRESS.street)).toBeVisible();
});

test('a conversation started in flight mode is listed in History', async ({ page }) => {
  await goOffline(page);
  await startChat(page, SILVERFISH_TEXT);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getButton(page, new RegExp(`^${SILVERFISH_TEXT}`)).last()).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeVisible();
});

test('a first start without a network explains itself and recovers', async ({ page }) => {
  await goOffline(page);
  await page.goto('/history');
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await goOnline(page);
  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('a first start with an unreachable server recovers without a tap', async ({ page }) => {
  await page.clock.install();
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.goto('/history');
  await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
  await page.unroute(`${apiUrl}/**`);
  await page.clock.fastForward('01:00');
  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('Account offers the emergency numbers on a first start in flight mode', async ({ page }) => {
  await goOffline(page);
  await page.goto('/account');
  await getButton(page, 'Emergency numbers').click();
  await expect(page.getByRole('dialog')).toContainText('112');
});
