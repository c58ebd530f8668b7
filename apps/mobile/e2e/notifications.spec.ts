import type { Appointment } from '@cranny/api-client';
import type { Page } from '@playwright/test';

import { PUSH_TOKEN_KEY, TAPPED_PATH_KEY } from '../dev/storageKeys';
import { ADDRESS } from '../tests/shop';
import { openWithLiveUpdates } from './support/account';
import { apiUrl } from './support/environment';
import { callApiAsUser, expect, goOffline, goOnline, test } from './support/fixtures';
import {
  ACCEPTED_CARD,
  addToCart,
  fetchOrders,
  getButton,
  getVisibleText,
  openPaymentSheet,
  openProviderPage,
  payWithCard,
  placePaidOrder,
} from './support/shop';

const APPOINTMENT = { startsAt: '2099-07-01T22:30:00Z', topic: 'Inspection of the attic' };

function createAppointment(page: Page) {
  return callApiAsUser<Appointment>(page, 'POST', '/dev/appointments', APPOINTMENT);
}

async function fetchPushedPaths(page: Page): Promise<string[]> {
  const to = await page.evaluate((key) => localStorage.getItem(key) ?? '', PUSH_TOKEN_KEY);
  const response = await page.request.get(`${apiUrl}/dev/push.json`, { params: { to } });
  const { items }: { items: { path: string }[] } = await response.json();
  return items.map(({ path }) => path);
}

function storeTap(page: Page, path: string) {
  const values = { [TAPPED_PATH_KEY]: path };
  return page.evaluate((entries) => void Object.assign(localStorage, entries), values);
}

function waitForRegistration(page: Page) {
  return page.waitForResponse(
    (response) => response.url() === `${apiUrl}/device` && response.request().method() === 'PUT',
  );
}

test('accepting the offer on the confirmation brings a push when the order ships', async ({
  page,
}) => {
  await addToCart(page, 'bag-clip');
  await openPaymentSheet(page);
  await payWithCard(await openProviderPage(page), ACCEPTED_CARD);
  await Promise.all([waitForRegistration(page), getButton(page, 'Notify me').click()]);
  const [order] = await fetchOrders(page);
  if (!order) throw new Error('The user has no order.');
  await page.request.post(`${apiUrl}/dev/orders/${order.id}/ship/TRACK1`);
  await expect.poll(() => fetchPushedPaths(page)).toEqual([`/order/${order.id}`]);
});

test('a toggle switched on in flight mode takes effect after reconnecting', async ({ page }) => {
  await openWithLiveUpdates(page, '/account');
  await goOffline(page);
  await page.getByRole('switch', { name: 'Appointment updates' }).click();
  await expect(page.getByText(/takes effect as soon as/)).toBeVisible();
  await Promise.all([waitForRegistration(page), goOnline(page)]);
  const { id } = await createAppointment(page);
  await expect.poll(() => fetchPushedPaths(page)).toEqual([`/appointments?id=${id}`]);
});

test('a tap opens the record in the running app', async ({ page }) => {
  await page.goto('/');
  const { id } = await createAppointment(page);
  await storeTap(page, `/appointments?id=${id}`);
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await expect(page.getByText(APPOINTMENT.topic)).toBeVisible();
});

test('a tap that launches the app opens the record above Home', async ({ page }) => {
  await page.goto('/');
  const order = await placePaidOrder(page);
  await storeTap(page, `/order/${order.id}`);
  await page.reload();
  await expect(page).toHaveURL(`/order/${order.id}`);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test.describe('when notifications are denied', () => {
  test.use({ deniedPermissions: ['notifications'] });

  test('both toggles are off, with an explanation and a link to the settings', async ({ page }) => {
    await page.goto('/account');
    await expect(page.getByText(/turned off in your phone’s settings/)).toBeVisible();
    await expect(page.getByRole('switch', { checked: false, disabled: true })).toHaveCount(2);
    const dialog = page.waitForEvent('dialog').then(async (alert) => {
      await alert.dismiss();
      return alert.message();
    });
    await getButton(page, 'Open settings').click();
    expect(await dialog).toMatch(/settings/i);
  });
});

test.describe('live updates', () => {
  test('an open order follows its status', async ({ page }) => {
    await page.goto('/');
    const order = await placePaidOrder(page);
    await openWithLiveUpdates(page, `/order/${order.id}`);
    await expect(getVisibleText(page, ADDRESS.street)).toBeVisible();
    await page.request.post(`${apiUrl}/dev/orders/${order.id}/ship/TRACK42`);
    await expect(getVisibleText(page, 'TRACK42')).toBeVisible();
  });

  test('a new appointment appears, in the phone’s time zone', async ({ page }) => {
    await openWithLiveUpdates(page, '/appointments');
    await expect(page.getByText('No appointments')).toBeVisible();
    await createAppointment(page);
    await expect(page.getByText(/Thursday, 2 Jul 2099, 0?0:30/)).toBeVisible();
  });

  test('a change made while disconnected appears after reconnecting', async ({ page }) => {
    await page.goto('/appointments');
    const { id } = await createAppointment(page);
    await expect(page.getByText('Scheduled')).toBeVisible();
    await goOffline(page);
    await page.request.post(`${apiUrl}/dev/appointments/${id}/cancelled`);
    await goOnline(page);
    await expect(page.getByText('Cancelled')).toBeVisible();
  });
});
