import type { Page } from '@playwright/test';

import { getComposer, openChat } from './support/chat';
import { getPermissionKey } from '../dev/storageKeys';
import { expect, test } from './support/fixtures';
import { playDictationIntoMicrophone } from './support/microphone';

const FIVE_SECONDS_OR_MORE = /0:(0[5-9]|[1-5]\d)/;

async function holdMicrophone(page: Page): Promise<void> {
  await page.addInitScript(
    (key) => localStorage.setItem(key, 'granted'),
    getPermissionKey('microphone'),
  );
  await openChat(page);
  await page.getByRole('button', { name: 'Dictate' }).hover();
  await page.mouse.down();
  await expect(page.getByText('Slide to cancel')).toBeVisible();
}

test.beforeEach(({ page }) => playDictationIntoMicrophone(page));

test('acceptance check 4: voice dictation', async ({ page }) => {
  await holdMicrophone(page);
  await expect(page.getByRole('timer')).toContainText(FIVE_SECONDS_OR_MORE);
  await page.mouse.up();
  await expect(getComposer(page)).toHaveValue(/silver insects in the bathroom/i);

  await getComposer(page).press('End');
  await getComposer(page).pressSequentially(' Only at night.');
  const request = page.waitForRequest('**/conversations/*/messages');
  await page.getByRole('button', { name: 'Send' }).click();
  expect((await request).postDataJSON()).toMatchObject({
    text: expect.stringMatching(/bathroom.* Only at night\.$/),
    audioTranscript: true,
  });
});

test('dictation continues a typed message', async ({ page }) => {
  await openChat(page);
  await getComposer(page).fill('Since last week:');
  await page.getByRole('button', { name: 'Dictate' }).click();
  await expect(page.getByRole('timer')).toContainText(FIVE_SECONDS_OR_MORE);
  await page.getByRole('button', { name: 'Finish recording' }).click();
  await expect(getComposer(page)).toHaveValue(/^Since last week: .*silver insects/i);
});

test('Home starts a recording that a tap finishes', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Describe it by voice' }).click();
  await expect(page.getByRole('timer')).toContainText(FIVE_SECONDS_OR_MORE);
  await page.getByRole('button', { name: 'Finish recording' }).click();
  await expect(getComposer(page)).toHaveValue(/silver insects/i);
});

test('sliding left cancels the recording', async ({ page }) => {
  await holdMicrophone(page);
  await page.mouse.move(150, 810, { steps: 10 });
  await expect(page.getByRole('timer')).toHaveCount(0);
  await page.mouse.up();
  await expect(getComposer(page)).toBeVisible();
  await expect(getComposer(page)).toHaveValue('');
});

test.describe('with the microphone denied', () => {
  test.use({ deniedPermissions: ['microphone'] });

  test('acceptance check 5: microphone denied', async ({ page }) => {
    await openChat(page);
    await expect(page.getByText('Microphone access is off')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Dictate' })).toHaveCount(0);
  });
});

test.describe('in a language that no speech model covers', () => {
  test.use({ locale: 'de-DE' });

  test('the app points to the keyboard instead of recording', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Per Sprache beschreiben' }).click();
    await expect(page.getByText('Nutzen Sie das Mikrofon Ihrer Tastatur')).toBeVisible();
    await expect(page.getByRole('timer')).toHaveCount(0);
  });
});
