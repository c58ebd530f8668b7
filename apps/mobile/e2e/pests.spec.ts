import type { Pest } from '@cranny/api-client';
import type { Page } from '@playwright/test';

import { expectLoadedPicture, waitForStoredPictures } from './support/content';
import { apiUrl } from './support/environment';
import {
  callApiAsUser,
  expect,
  expectNoSeriousAccessibilityViolations,
  goOffline,
  goOnline,
  test,
} from './support/fixtures';

function getCards(page: Page) {
  return page.getByTestId('pest-grid').getByRole('button', { name: /\s[cm]m, / });
}

function getCard(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) });
}

async function searchFor(page: Page, query: string) {
  await page.goto('/pests');
  await page.getByRole('searchbox').fill(query);
}

test('a misspelt search leads to the sheet', async ({ page }) => {
  await searchFor(page, 'silverfsh');
  await getCard(page, 'Silverfish').click();
  await expect(page.getByText('Lepisma saccharinum')).toBeVisible();
  for (const name of ['Appearance', 'Signs', 'Look-alikes', 'What to do', 'Life cycle']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await expect(page.getByText('About life size')).toBeVisible();
  await expectNoSeriousAccessibilityViolations(page);
});

test('the grid renders only the cards near the viewport', async ({ page }) => {
  await page.goto('/pests');
  await expect(page.getByText(/^1\d\d animals$/)).toBeVisible();
  await expect(getCards(page).first()).toBeVisible();
  expect(await getCards(page).count()).toBeLessThan(30);
  await expectNoSeriousAccessibilityViolations(page);
});

test('Protected lists every protected species', async ({ page }) => {
  await page.goto('/pests');
  const { items } = await callApiAsUser<{ items: Pest[] }>(page, 'GET', '/pests');
  const protectedCount = items.filter((pest) => pest.protected).length;
  await page.getByRole('radio', { name: 'Protected' }).click();
  await expect(page.getByText(`${protectedCount} animals`, { exact: true })).toBeVisible();
});

test('a match in another category is one tap away', async ({ page }) => {
  await searchFor(page, 'lepisma');
  await page.getByRole('radio', { name: 'Wood' }).click();
  await page.getByRole('button', { name: 'Search all categories' }).click();
  await expect(getCard(page, 'Silverfish')).toBeInViewport();
});

test('a search without a match carries its text to the advisor', async ({ page }) => {
  await searchFor(page, 'purple giraffe');
  await page.getByRole('button', { name: 'Ask the advisor' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('purple giraffe');
});

test('a protected species shows its legal box and no products', async ({ page }) => {
  await page.goto('/pest/european-hornet');
  await expect(page.getByText(/Protected by law/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Products' })).toHaveCount(0);
});

test('a sheet lists its products with their prices', async ({ page }) => {
  await page.goto('/pest/webbing-clothes-moth');
  await expect(page.getByRole('heading', { name: 'Products' })).toBeVisible();
  await expect(page.getByRole('button', { name: /€/ }).first()).toBeVisible();
});

test('the comparison shows the chosen look-alike and opens its sheet', async ({ page }) => {
  await page.goto('/pest/european-hornet');
  await page.getByRole('radio', { name: 'Hoverfly' }).click();
  await page.getByRole('button', { name: /Huge eyes/ }).click();
  await expect(page).toHaveURL('/pest/hoverfly');
});

test('a larva links to its adult', async ({ page }) => {
  await page.goto('/pest/clothes-moth-larva');
  await page.getByRole('button', { name: /The adult/ }).click();
  await expect(page).toHaveURL('/pest/webbing-clothes-moth');
});

test('the plate opens for zooming', async ({ page }) => {
  await page.goto('/pest/bed-bug');
  await page.getByRole('button', { name: 'Enlarge: Bed bug' }).first().click();
  await expect(page.getByText('Pinch or double-tap to zoom')).toBeVisible();
});

test('a reference photo follows the plate, with its author and licence', async ({ page }) => {
  await page.route(`${apiUrl}/pests`, async (route) => {
    const response = await route.fetch();
    const { items }: { items: Pest[] } = await response.json();
    const credit = { author: 'Photographer', licence: 'CC BY 4.0', sourceUrl: null };
    const pests = items.map((pest) => ({ ...pest, photos: [{ url: pest.plateUrl, ...credit }] }));
    await route.fulfill({ response, json: { items: pests } });
  });
  await page.goto('/pest/bed-bug');
  await page.getByRole('button', { name: 'Next picture, showing 1 of 2' }).click();
  await expect(page.getByText('Photo: Photographer · CC BY 4.0')).toBeVisible();
});

test('an unknown sheet leads back to the encyclopedia', async ({ page }) => {
  await page.goto('/pest/unknown');
  await page.getByRole('button', { name: 'Browse all pests' }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a restart shows the encyclopedia without requesting content', async ({ page }) => {
  await page.goto('/guides');
  await expect(page.getByText(/min read/).first()).toBeVisible();
  await page.goto('/pests');
  await expect(getCards(page).first()).toBeVisible();
  const requestedPaths: string[] = [];
  page.on('request', (request) => requestedPaths.push(request.url().replace(apiUrl, '')));
  await page.reload();
  await expect(getCards(page).first()).toBeVisible();
  expect(requestedPaths.filter((path) => ['/pests', '/articles'].includes(path))).toEqual([]);
});

test('a first start without a network recovers by itself', async ({ page }) => {
  await goOffline(page);
  await page.goto('/pests');
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await goOnline(page);
  await expect(getCards(page).first()).toBeVisible();
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('search accepts umlauts spelled out', async ({ page }) => {
    await searchFor(page, 'brotkaefer');
    await expect(getCard(page, 'Brotkäfer')).toBeInViewport();
  });
});

test.describe('after one online start', () => {
  test.use({ storesPictures: true });

  test('a sheet and its plate open in flight mode after a restart', async ({ page }) => {
    test.slow();
    await page.goto('/');
    await waitForStoredPictures(page);
    await goOffline(page);
    await searchFor(page, 'raccoon');
    await getCard(page, 'Raccoon').click();
    await expect(page.getByText('Procyon lotor')).toBeVisible();
    const plate = page.getByRole('button', { name: 'Enlarge: Raccoon' }).first();
    await expectLoadedPicture(plate.locator('img'));
  });
});
