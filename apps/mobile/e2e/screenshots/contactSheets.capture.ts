import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, test, type APIRequestContext, type Page } from '@playwright/test';

import { apiUrl } from '../support/environment';
import { getVariants, LANGUAGES, outputDirectory } from './variants';

const COLUMN_COUNT = 12;
const CELL_WIDTH = 240;

type Cell = { caption: string; url: string };

/** Writes `<name>.html` and its rendering `<name>.png`, and fails on an image that does not load. */
async function writeContactSheet(page: Page, name: string, cells: Cell[]): Promise<void> {
  const figures = cells.map(
    ({ caption, url }) => `<a href="${url}"><img src="${url}" alt="">${caption}</a>`,
  );
  const htmlPath = path.join(outputDirectory, `${name}.html`);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    htmlPath,
    `<!doctype html><title>${name}</title>
    <style>
      body { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, ${CELL_WIDTH}px); gap: 16px; background: #dde2d5 }
      a { color: #15211b; font: 13px sans-serif }
      img { display: block; width: 100%; margin-bottom: 4px }
    </style>${figures.join('')}`,
  );
  await page.goto(pathToFileURL(htmlPath).href);
  const brokenUrls = await page.evaluate(() =>
    [...document.images].filter((image) => image.naturalWidth === 0).map((image) => image.src),
  );
  expect(brokenUrls).toEqual([]);
  const imagePath = path.join(outputDirectory, `${name}.png`);
  await page.screenshot({ path: imagePath, fullPage: true, scale: 'css' });
}

/** Each picture once, captioned with the id of the first pest, product or guide that shows it. */
async function fetchPictureCells(request: APIRequestContext): Promise<Cell[]> {
  const session = await request.post(`${apiUrl}/auth/guest`, { data: {} });
  const headers = { Authorization: `Bearer ${(await session.json()).token}` };
  const captionsByPath = new Map<string, string>();
  for (const apiPath of ['/pests', '/products?limit=100', '/articles']) {
    const response = await request.get(`${apiUrl}${apiPath}`, { headers });
    const { items }: { items: { id: string }[] } = await response.json();
    for (const item of items) {
      for (const [assetPath] of JSON.stringify(item).matchAll(/\/assets\/[\w-]+/g)) {
        if (!captionsByPath.has(assetPath)) captionsByPath.set(assetPath, item.id);
      }
    }
  }
  return [...captionsByPath].map(([assetPath, caption]) => ({
    caption,
    url: `${apiUrl}${assetPath}?width=512`,
  }));
}

for (const { name } of LANGUAGES.flatMap(getVariants)) {
  test(`contact sheet of ${name}`, async ({ page }) => {
    const directory = path.join(outputDirectory, name);
    test.skip(!existsSync(directory), `No scene was captured in ${directory}.`);
    const captions = readdirSync(directory).map((fileName) => path.parse(fileName).name);
    const cells = captions.sort().map((caption) => ({ caption, url: `${name}/${caption}.png` }));
    await writeContactSheet(page, name, cells);
  });
}

test('contact sheet of the plates, packshots and covers', async ({ page, request }) => {
  // The server renders each picture at its first request.
  test.slow();
  await writeContactSheet(page, 'pictures', await fetchPictureCells(request));
});
