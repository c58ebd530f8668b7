import type { Schemas, User } from '@cranny/api-client';
import type { Page } from '@playwright/test';

import { ADDRESS } from '../tests/shop';
import {
  createConversation,
  createEmail,
  openSignIn,
  openWithLiveUpdates,
  readStorage,
  receiveCode,
  signIn,
  SILVERFISH_TEXT,
  test,
} from './support/account';
import { queryDatabase } from './support/database';
import { apiUrl } from './support/environment';
import {
  callApiAsUser,
  expect,
  expectNoSeriousAccessibilityViolations,
  goOffline,
} from './support/fixtures';
import { addToCart, getButton, getField, getVisibleText, placePaidOrder } from './support/shop';

async function deleteAccount(page: Page) {
  await getButton(page, 'Delete my account and data').click();
  await expect(getVisibleText(page, /Invoices are kept for 8 years/)).toBeVisible();
  await getButton(page, 'Delete my account and data').click();
  await getButton(page, 'Delete for good').click();
}

function fetchUser(page: Page) {
  return callApiAsUser<User>(page, 'GET', '/account');
}

test('acceptance check 12: deletion signs out, empties the history and anonymises orders', async ({
  page,
}) => {
  const email = createEmail();
  await signIn(page, email);
  await createConversation(page, SILVERFISH_TEXT);
  const order = await placePaidOrder(page);
  await page.request.post(`${apiUrl}/dev/orders/${order.id}/ship/TRACK1`);
  await page.request.post(`${apiUrl}/dev/orders/${order.id}/deliver`);

  await deleteAccount(page);
  await expect(page.getByText('Your account and data have been deleted')).toBeVisible();
  await getButton(page, 'Account').click();
  await expect(getButton(page, 'Sign in or sign up')).toBeVisible();

  await signIn(page, email);
  await page.goto('/history');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByText('No orders yet')).toBeVisible();
  const sql = 'SELECT user_id, email, address, total_cents FROM orders WHERE id = $1';
  expect(await queryDatabase(sql, [order.id])).toEqual([
    { user_id: null, email: null, address: null, total_cents: order.totalCents },
  ]);
});

test('a guest can delete their data', async ({ page }) => {
  await page.goto('/account');
  const { id } = await fetchUser(page);
  await deleteAccount(page);
  await expect(page.getByText('Your account and data have been deleted')).toBeVisible();
  expect(await queryDatabase('SELECT id FROM users WHERE id = $1', [id])).toEqual([]);
});

test('a deletion signs the other phone out', async ({ page, secondPhone }) => {
  const email = createEmail();
  await signIn(page, email);
  await signIn(secondPhone, email);
  await openWithLiveUpdates(secondPhone, '/account');
  await deleteAccount(page);
  await expect(getButton(secondPhone, 'Sign in or sign up')).toBeVisible();
});

test('a wrong code shows an inline error, and a new code signs in', async ({ page }) => {
  const email = createEmail();
  await openSignIn(page, email);
  const code = await receiveCode(page, email);
  await getField(page, '6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await expectNoSeriousAccessibilityViolations(page);
  const newCode = await receiveCode(page, email, 'Send a new code');
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await getField(page, '6-digit code').fill(newCode);
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('an unreachable server keeps the sign-in form', async ({ page }) => {
  const email = createEmail();
  await openSignIn(page, email);
  await page.route('**/auth/code', (route) => route.abort());
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await expect(getField(page, 'E-mail')).toHaveValue(email);
});

test('a restart between sign-in and merge keeps the guest’s history and cart', async ({ page }) => {
  await addToCart(page, 'bag-clip');
  await createConversation(page, SILVERFISH_TEXT);
  await page.route('**/auth/merge', (route) => route.abort());
  await signIn(page, createEmail());
  await page.goto('about:blank');
  await page.unroute('**/auth/merge');

  await page.goto('/history');
  const countConversations = async () =>
    (await callApiAsUser<Schemas['ConversationListOut']>(page, 'GET', '/conversations')).items
      .length;
  await expect.poll(countConversations).toBe(1);
  await expect(getButton(page, /^Silverfish/)).toBeVisible();
  await expect(getButton(page, 'Cart, 1 item')).toBeVisible();
});

test('signing out leaves nothing of the user on the phone', async ({ page }) => {
  const email = createEmail();
  await addToCart(page, 'bag-clip');
  await createConversation(page, SILVERFISH_TEXT);
  await signIn(page, email);
  await expect.poll(() => readStorage(page)).toContain(SILVERFISH_TEXT);
  const { id } = await fetchUser(page);

  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('You’re signed out')).toBeVisible();
  await expect(getButton(page, 'Cart')).toBeVisible();
  expect(await readStorage(page)).not.toMatch(new RegExp([email, id, SILVERFISH_TEXT].join('|')));
});

test('a sign-out without a connection says so and keeps the user signed in', async ({ page }) => {
  await signIn(page, createEmail());
  await goOffline(page);
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText('You’re offline');
  await page.reload();
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('a changed name shows on the Account screen', async ({ page }) => {
  await signIn(page, createEmail());
  await getButton(page, /^Your account/).click();
  await getField(page, 'Name').fill(ADDRESS.name);
  await getButton(page, 'Save').click();
  await expect(getButton(page, new RegExp(`^${ADDRESS.name}`))).toBeVisible();
  await expectNoSeriousAccessibilityViolations(page);
});

test('language and country apply at once and reach the server', async ({ page }) => {
  await page.goto('/account');
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await getButton(page, /^Land/).click();
  await page.getByRole('searchbox').fill('oster');
  await page.getByRole('radio', { name: 'Österreich' }).click();
  await expect(getButton(page, /^Land/)).toContainText('Österreich');
  await expect.poll(() => fetchUser(page)).toMatchObject({ locale: 'de', country: 'AT' });
});

test('consent to the hosted model can be revoked', async ({ page }) => {
  await page.route('**/capabilities', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hasHostedModel: true } });
  });
  await page.goto('/account');
  await callApiAsUser(page, 'PATCH', '/account', { hasHostedConsent: true });
  const consentSwitch = page.getByRole('switch', { name: 'External AI service' });
  await expect(consentSwitch).toBeChecked();
  await consentSwitch.click();
  await expect.poll(() => fetchUser(page)).toMatchObject({ hasHostedConsent: false });
});

test('the data export is handed to the share sheet', async ({ page }) => {
  await page.goto('/account');
  const download = page.waitForEvent('download');
  await getButton(page, /^Export my data/).click();
  expect((await download).suggestedFilename()).toBe('cranny-data.zip');
});

test.describe('saved addresses', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/account/addresses');
    await getButton(page, 'Add an address').click();
    await getField(page, 'Full name').fill(ADDRESS.name);
  });

  test('an address can be added, edited and deleted', async ({ page }) => {
    await getField(page, 'Street and house number').fill(ADDRESS.street);
    await getField(page, 'Postcode').fill(ADDRESS.postcode);
    await getField(page, 'City').fill(ADDRESS.city);
    await getButton(page, 'Save').click();
    await getButton(page, new RegExp(`^${ADDRESS.name}`)).click();
    await getField(page, 'Street and house number').fill('Parkweg 2');
    await getButton(page, 'Save').click();
    await getButton(page, 'Delete address: Parkweg 2').click();
    await getButton(page, 'Delete').click();
    await expect(page.getByText('No saved addresses')).toBeVisible();
  });

  test('leaving the form asks before discarding typed text', async ({ page }) => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();
    await expect(getField(page, 'Full name')).toHaveValue(ADDRESS.name);
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByText('No saved addresses')).toBeVisible();
  });
});
