import type { Page } from '@playwright/test';

import { apiUrl } from './support/environment';
import { callApiAsUser, expect, test } from './support/fixtures';

const EDITOR_EMAIL = 'editor@example.com';
const ADDRESS = {
  name: '<i>Test</i> Buyer',
  street: 'Teststraße 1',
  postcode: '10115',
  city: 'Berlin',
  country: 'DE',
};

async function listCodes(page: Page): Promise<string[]> {
  const response = await page.request.get(`${apiUrl}/dev/mail.json?to=${EDITOR_EMAIL}`);
  const { items }: { items: { code: string }[] } = await response.json();
  return items.map((mail) => mail.code);
}

async function openBackOffice(appPage: Page): Promise<Page> {
  const page = await appPage.context().newPage();
  await page.setViewportSize({ width: 1280, height: 900 });
  const earlierCodeCount = (await listCodes(page)).length;
  await page.goto(`${apiUrl}/admin`);
  await page.getByLabel('E-mail address').fill(EDITOR_EMAIL);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect.poll(() => listCodes(page)).toHaveLength(earlierCodeCount + 1);
  await page.getByLabel('Code').fill((await listCodes(page))[0] ?? '');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  return page;
}

async function placePaidOrder(page: Page): Promise<{ id: string; number: string }> {
  const order = await callApiAsUser<{ id: string; number: string }>(page, 'POST', '/orders', {
    id: crypto.randomUUID(),
    lines: [{ variantId: 'bag-clip-1', quantity: 1 }],
    address: ADDRESS,
    email: 'buyer@example.com',
  });
  const payment = await callApiAsUser<{ paymentUrl: string }>(
    page,
    'POST',
    `/orders/${order.id}/pay`,
  );
  await page.request.post(payment.paymentUrl, { form: { cardNumber: '4242424242424242' } });
  return order;
}

test('an order that an editor ships shows its tracking number in the app', async ({ page }) => {
  await page.goto('/');
  const order = await placePaidOrder(page);
  const backOffice = await openBackOffice(page);

  await backOffice.getByRole('link', { name: 'Orders to ship' }).click();
  await backOffice.getByRole('link', { name: order.number }).click();
  await expect(backOffice.getByText(ADDRESS.name)).toBeVisible();
  await backOffice.getByRole('link', { name: 'Ship', exact: true }).click();
  await backOffice.getByLabel('Tracking number').fill('PARCEL-42');
  await backOffice.getByRole('button', { name: 'Ship order' }).click();
  await expect(backOffice.getByText('Ship order: done.')).toBeVisible();

  await page.goto(`/order/${order.id}`);
  await expect(page.getByText('PARCEL-42')).toBeVisible();
});

test('a sheet that an editor changes shows in the app', async ({ page }) => {
  const summary = 'Harmless, and it eats aphids.';
  const backOffice = await openBackOffice(page);

  await backOffice.goto(`${apiUrl}/admin/pests/?search=earwig`);
  await backOffice.getByRole('link', { name: 'Earwig' }).click();
  await backOffice
    .getByRole('group', { name: 'Verdict in one line' })
    .getByLabel('English')
    .fill(summary);
  await backOffice.getByRole('button', { name: 'Save pest' }).click();
  await expect(backOffice.getByText('Save pest: done.')).toBeVisible();

  await page.goto('/pest/earwig');
  await expect(page.getByText(summary)).toBeVisible();
});
