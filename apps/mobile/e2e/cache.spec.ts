import { apiUrl } from './support/environment';
import { expect, test } from './support/fixtures';

const CONTENT_PATHS = ['/pests', '/articles', '/products'];

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  for (const name of ['"pests"', '"articles"', '"offers"']) {
    await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain(name);
  }
});

test('after a restart, Home and the encyclopedia render while the server is silent', async ({
  page,
}) => {
  await page.route(`${apiUrl}/**`, () => {});
  await page.reload();
  await expect(page.getByRole('heading', { name: /offers/i })).toBeVisible();
  await page.getByRole('tab', { name: 'Pests' }).click();
  await expect(page.getByTestId('pest-grid').getByRole('button').nth(2)).toBeVisible();
});

test('after a restart, Home and the encyclopedia request no content', async ({ page }) => {
  const requestedPaths: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(apiUrl)) requestedPaths.push(new URL(request.url()).pathname);
  });
  await page.reload();
  await page.getByRole('tab', { name: 'Pests' }).click();
  await expect.poll(() => requestedPaths).toContain('/conversations');
  expect(requestedPaths.filter((path) => CONTENT_PATHS.includes(path))).toEqual([]);
});
