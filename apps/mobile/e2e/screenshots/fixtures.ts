import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { apiUrl, previewUrl } from '../support/environment';
import { seedUsers, type Seed } from './seed';
import { DEFAULT_VIEWPORT, type Language } from './variants';

type WorkerFixtures = { language: Language; seed: Seed; sharedContext: BrowserContext };

export const test = baseTest.extend<object, WorkerFixtures>({
  language: ['en', { option: true, scope: 'worker' }],

  seed: [
    async ({ playwright, language }, use) => {
      const request = await playwright.request.newContext({ baseURL: apiUrl });
      await use(await seedUsers(request, language));
      await request.dispose();
    },
    { scope: 'worker' },
  ],

  // A worker's scenes share one context, which keeps the compiled bundle and the pictures cached.
  sharedContext: [
    async ({ browser, language }, use) => {
      const context = await browser.newContext({
        baseURL: previewUrl,
        viewport: DEFAULT_VIEWPORT,
        deviceScaleFactor: 1,
        hasTouch: true,
        locale: `${language}-DE`,
        timezoneId: 'Europe/Berlin',
        reducedMotion: 'reduce',
      });
      await use(context);
      await context.close();
    },
    { scope: 'worker' },
  ],

  page: async ({ sharedContext }, use) => {
    const page = await sharedContext.newPage();
    const session = await sharedContext.newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', {
      origin: previewUrl,
      storageTypes: 'local_storage,cache_storage',
    });
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(page);
    await page.close();
    expect(uncaughtErrors).toEqual([]);
  },
});
