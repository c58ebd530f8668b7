import { expect, type Page, type Request } from '@playwright/test';

import { API_URL_KEY, getPermissionKey, SKIP_PICTURE_DOWNLOADS_KEY } from '../../dev/storageKeys';
import * as german from '../../lib/i18n/de';
import * as english from '../../lib/i18n/en';
import { apiUrl } from '../support/environment';
import { goOffline, waitForImages } from '../support/fixtures';
import { playDictationIntoMicrophone } from '../support/microphone';
import type { Scene } from './scenes';
import type { Seed } from './seed';
import type { Language } from './variants';

const STRINGS = { en: english, de: german };

/** Longer than a list's layout pass. */
const RENDER_DELAY_MS = 200;

async function simulateNetwork(page: Page, network: Scene['network']): Promise<void> {
  const apiPattern = `${apiUrl}/**`;
  if (network === 'offline') await goOffline(page);
  if (network === 'error') await page.route(apiPattern, (route) => route.fulfill({ status: 500 }));
  // A route that is never fulfilled leaves its request pending.
  if (network === 'loading') await page.route(apiPattern, () => {});
}

function trackPendingFetches(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => request.resourceType() === 'fetch' && requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

export async function waitForRender(page: Page): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await Promise.all(page.frames().map(waitForImages));
}

/** Starts the app in the scene's state, runs its steps and waits for the result. */
export async function openScene(page: Page, scene: Scene, seed: Seed, language: Language) {
  const { path, user = 'member', network, deniedPermission, steps = [] } = scene;
  const strings = STRINGS[language];
  const pendingFetches = trackPendingFetches(page);
  await page.addInitScript((values) => Object.assign(localStorage, values), {
    [API_URL_KEY]: apiUrl,
    [SKIP_PICTURE_DOWNLOADS_KEY]: 'true',
    ...(user !== 'newGuest' && { 'cranny.token': seed.tokens[user] }),
    ...(deniedPermission && { [getPermissionKey(deniedPermission)]: 'denied' }),
  });
  await playDictationIntoMicrophone(page);
  await simulateNetwork(page, network);
  for (const [apiPath, json] of Object.entries(scene.responses ?? {})) {
    await page.route(`${apiUrl}${apiPath}`, (route) => route.fulfill({ json }));
  }

  await page.goto(typeof path === 'string' ? path : path(seed.records));
  await page.getByRole('button').first().waitFor();
  for (const step of steps) await step(page, strings);
  if (network === 'loading' || scene.hasPendingRequest) return;

  await waitForRender(page);
  await expect(page.getByRole('progressbar', { name: strings.common.loading })).toHaveCount(0);
  await expect.poll(() => pendingFetches.size).toBe(0);
}
