import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Frame, type Page } from '@playwright/test';

import {
  API_URL_KEY,
  getPermissionKey,
  SKIP_PICTURE_DOWNLOADS_KEY,
  type PermissionName,
} from '../../dev/storageKeys';
import { apiUrl } from './environment';

export { expect };

type Options = {
  /** Set it with `test.use`, like Playwright's own `locale`, `colorScheme` and `viewport`. */
  deniedPermissions: PermissionName[];
  /** Whether the app downloads every plate and cover for offline use, as it does on a phone. */
  storesPictures: boolean;
};

export const test = baseTest.extend<Options>({
  deniedPermissions: [[], { option: true }],
  storesPictures: [false, { option: true }],

  context: async ({ context, deniedPermissions, storesPictures }, use) => {
    const storedValues = {
      [API_URL_KEY]: apiUrl,
      [SKIP_PICTURE_DOWNLOADS_KEY]: String(!storesPictures),
      ...Object.fromEntries(deniedPermissions.map((name) => [getPermissionKey(name), 'denied'])),
    };
    await context.addInitScript((values) => {
      if (location.protocol === 'http:') Object.assign(localStorage, values);
    }, storedValues);
    await use(context);
  },

  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

function applyOnlineState(isOnline: boolean) {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

/** Flight mode. The app's own files still load, as on a phone, so `page.reload()` is a restart. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(applyOnlineState, false);
  await page.evaluate(applyOnlineState, false);
}

export async function goOnline(page: Page): Promise<void> {
  await page.unroute(`${apiUrl}/**`);
  await page.addInitScript(applyOnlineState, true);
  await page.evaluate(applyOnlineState, true);
}

/** Calls the API as the user that the page is signed in as, and returns the JSON body. */
export async function callApiAsUser<Body>(
  page: Page,
  method: string,
  apiPath: string,
  data?: unknown,
): Promise<Body> {
  const token = await page.waitForFunction(() => localStorage.getItem('cranny.token'));
  const headers = { Authorization: `Bearer ${await token.jsonValue()}` };
  const response = await page.request.fetch(`${apiUrl}${apiPath}`, { method, headers, data });
  await expect(response).toBeOK();
  return response.status() === 204 ? (undefined as Body) : response.json();
}

export async function expectNoSeriousAccessibilityViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode evaluates the results in this page instead of opening a second one.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // The first rule concerns keyboard scrolling, which a phone's screen reader does itself.
    // The second expects HTML's autofill tokens, and the app uses those of Android and iOS.
    .disableRules(['scrollable-region-focusable', 'autocomplete-valid'])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
  expect(seriousViolations).toEqual([]);
}

export async function waitForImages(frame: Frame): Promise<void> {
  // Images load lazily, so one that is hidden or outside the viewport never completes.
  await frame.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, bottom, left, right } = image.getBoundingClientRect();
      const isInViewport = bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
      return image.complete || !isInViewport || !image.checkVisibility();
    }),
  );
}
