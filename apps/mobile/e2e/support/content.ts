import type { Article, Pest } from '@cranny/api-client';
import type { Locator, Page } from '@playwright/test';

import { callApiAsUser, expect } from './fixtures';

/** Waits until the app has stored every plate and cover. Needs the `storesPictures` option. */
export async function waitForStoredPictures(page: Page): Promise<void> {
  const pests = await callApiAsUser<{ items: Pest[] }>(page, 'GET', '/pests');
  const articles = await callApiAsUser<{ items: Article[] }>(page, 'GET', '/articles');
  const assetPaths = JSON.stringify([
    pests.items.map(({ plateUrl }) => plateUrl),
    articles.items.map(({ coverUrl, bodyHtml }) => [coverUrl, bodyHtml]),
  ]).match(/\/assets\/[\w-]+/g);
  const countStoredPictures = async () => (await (await caches.open('pictures')).keys()).length;
  await expect
    .poll(() => page.evaluate(countStoredPictures), { timeout: 240_000 })
    .toBe(new Set(assetPaths).size);
}

export async function expectLoadedPicture(image: Locator): Promise<void> {
  await expect(image).toBeAttached();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}
