import path from 'node:path';

import type { Page } from '@playwright/test';

import { getComposer, openChat } from './support/chat';
import { expect, goOffline, goOnline, test } from './support/fixtures';

const MODEL_DIRECTORY = process.env.MODEL_DIRECTORY;
const PHOTO_DATA_DIRECTORY = process.env.PHOTO_DATA_DIRECTORY;
const ANY_IMAGE = path.join(__dirname, '../assets/icon.png');

type Files = Parameters<Page['setInputFiles']>[1];

async function choosePhotos(page: Page, buttonName: string, files: Files): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}

async function attachFromGallery(page: Page, files: Files): Promise<void> {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await choosePhotos(page, 'Choose from gallery', files);
}

test('acceptance check 2: photo identification', async ({ page }) => {
  test.skip(
    !MODEL_DIRECTORY || !PHOTO_DATA_DIRECTORY,
    'Needs MODEL_DIRECTORY (the classifier) and PHOTO_DATA_DIRECTORY (a real moth photo).',
  );
  const mothPhoto = path.join(PHOTO_DATA_DIRECTORY!, 'display/tineola_bisselliella.jpg');
  await page.goto('/');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await choosePhotos(page, 'Open camera', mothPhoto);
  await page.getByRole('button', { name: 'Send' }).click();

  const card = page.getByTestId('identification');
  await expect(card.getByRole('button', { name: /moth, open fact sheet/ })).toBeVisible();
  await expect(card.getByRole('button', { name: 'Enlarge: Your photo' })).toBeVisible();
  await expect(page.getByTestId('plan')).toBeVisible();
});

test('after the first shot, Home opens the camera without the tips', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByText('Get close')).toBeVisible();
  await choosePhotos(page, 'Open camera', ANY_IMAGE);
  await page.getByRole('button', { name: 'Back' }).click();
  await choosePhotos(page, 'Take a photo', ANY_IMAGE);
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(2);
});

test('a message holds three photos, and each can be removed', async ({ page }) => {
  await openChat(page);
  await attachFromGallery(page, Array(4).fill(ANY_IMAGE));
  const removeButtons = page.getByRole('button', { name: /^Remove photo/ });
  await expect(removeButtons).toHaveCount(3);
  await removeButtons.first().click();
  await expect(removeButtons).toHaveCount(2);
});

test('a file that is no image is reported and the text stays', async ({ page }) => {
  await openChat(page);
  await getComposer(page).fill('in the wardrobe');
  await attachFromGallery(page, {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await expect(page.getByText('That photo couldn’t be added')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('in the wardrobe');
});

test('a photo queued offline is uploaded after a restart', async ({ page }) => {
  await openChat(page);
  await goOffline(page);
  await attachFromGallery(page, ANY_IMAGE);
  await page.getByRole('button', { name: 'Send' }).click();
  await page.reload();
  await expect(page.getByText('Waiting to send')).toBeVisible();

  const messageResponse = page.waitForResponse(
    (response) => response.url().endsWith('/messages') && response.request().method() === 'POST',
  );
  await goOnline(page);
  expect((await (await messageResponse).json()).userMessage.imageUrls).toHaveLength(1);
});

test.describe('with the camera denied', () => {
  test.use({ deniedPermissions: ['camera'] });

  test('the gallery remains available', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Take a photo' }).click();
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await choosePhotos(page, 'Choose from gallery', ANY_IMAGE);
    await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  });
});
