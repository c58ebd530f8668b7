import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { expectLoadedPicture, waitForStoredPictures } from './support/content';
import { apiUrl } from './support/environment';
import {
  expect,
  expectNoSeriousAccessibilityViolations,
  goOffline,
  test,
} from './support/fixtures';

const ARTICLE_PATH = '/article/bed-bug-check-after-travel';
const ARTICLE_TITLE = 'Check for bed bugs after a trip';
const PDF_URL_PATTERN = `${apiUrl}/ebooks/*`;

function getReader(page: Page) {
  return page.frameLocator('iframe');
}

async function openEbookCard(page: Page): Promise<Locator> {
  await page.goto('/guides');
  await page.getByRole('tab', { name: 'E-books' }).click();
  return page.getByTestId('ebook-bed-bug-handbook');
}

async function downloadEbook(page: Page): Promise<Locator> {
  const card = await openEbookCard(page);
  await card.getByRole('button', { name: 'Download' }).click();
  await expect(card.getByText('On your phone')).toBeVisible();
  return card;
}

test('a featured article opens from Home in the reader', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: ARTICLE_TITLE }).click();
  await expect(getReader(page).getByRole('heading', { name: ARTICLE_TITLE })).toBeVisible();
  await expectNoSeriousAccessibilityViolations(page);
});

test('the Guides tab lists the articles', async ({ page }) => {
  await page.goto('/guides');
  await expect(page.getByRole('button', { name: /min read/ }).nth(3)).toBeVisible();
  await expectNoSeriousAccessibilityViolations(page);
});

test('a link in an article opens the sheet in the app', async ({ page }) => {
  await page.goto(ARTICLE_PATH);
  const pestLinks = getReader(page).getByRole('navigation');
  await pestLinks.getByRole('link', { name: 'Bed bug', exact: true }).click();
  await expect(page.getByText('Cimex lectularius')).toBeVisible();
});

test('a sheet links to its guides', async ({ page }) => {
  await page.goto('/pest/bed-bug');
  await page.getByRole('button', { name: ARTICLE_TITLE }).click();
  await expect(page).toHaveURL(ARTICLE_PATH);
});

test('a downloaded e-book opens in flight mode after a restart', async ({ page }) => {
  await downloadEbook(page);
  await goOffline(page);
  const card = await openEbookCard(page);
  const openedFile = page.waitForEvent('download');
  await card.getByRole('button', { name: 'Open PDF' }).click();
  expect(await readFile(await (await openedFile).path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a failed download can be retried', async ({ page }) => {
  await page.route(PDF_URL_PATTERN, (route) => route.abort(), { times: 1 });
  const card = await openEbookCard(page);
  await card.getByRole('button', { name: 'Download' }).click();
  await expect(card.getByRole('alert')).toContainText('The download didn’t finish');
  await card.getByRole('button', { name: 'Retry' }).click();
  await expect(card.getByRole('button', { name: 'Open PDF' })).toBeVisible();
});

test('a running download shows its progress and can be cancelled', async ({ page }) => {
  await page.route(PDF_URL_PATTERN, () => {});
  const card = await openEbookCard(page);
  await card.getByRole('button', { name: 'Download' }).click();
  await expect(card.getByRole('progressbar')).toBeVisible();
  await card.getByRole('button', { name: 'Cancel download' }).click();
  await expect(card.getByRole('button', { name: 'Download', exact: true })).toBeVisible();
});

test('a removed e-book stays removed after a restart', async ({ page }) => {
  const card = await downloadEbook(page);
  await card.getByRole('button', { name: 'Remove from phone' }).click();
  await expect(card.getByText('On your phone')).toBeHidden();
  await openEbookCard(page);
  await expect(card.getByRole('button', { name: 'Download' })).toBeVisible();
});

test.describe('after one online start', () => {
  test.use({ storesPictures: true });

  test('an article keeps its pictures in flight mode after a restart', async ({ page }) => {
    test.slow();
    await page.goto('/');
    await waitForStoredPictures(page);
    await goOffline(page);
    await page.goto(ARTICLE_PATH);
    await expectLoadedPicture(getReader(page).locator('header img'));
    await expectLoadedPicture(getReader(page).locator('figure img').first());
  });
});
