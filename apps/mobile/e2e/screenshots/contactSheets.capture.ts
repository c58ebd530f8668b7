import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, test, type APIRequestContext } from '@playwright/test';

import { apiUrl } from '../support/environment';
import { getVariants, LANGUAGES, outputDirectory } from './variants';

const PICTURES_PER_ROW = 10;

type Cell = { caption: string; url: string };

/** Writes `<name>.html`, a grid of captioned images, and returns its path. */
function writeContactSheet(name: string, cells: Cell[], columnCount: number): string {
  const figures = cells.map(
    ({ caption, url }) => `<a href="${url}">${caption}<img src="${url}" alt=""></a>`,
  );
  const htmlPath = path.join(outputDirectory, `${name}.html`);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    htmlPath,
    `<!doctype html><title>${name}</title>
    <style>
      body { display: grid; grid-template-columns: repeat(${columnCount}, 260px); gap: 16px; background: #dde2d5 }
      a { color: #15211b; font: 13px sans-serif }
      img { display: block; width: 100%; margin-top: 4px }
    </style>${figures.join('')}`,
  );
  return htmlPath;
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

test('contact sheet of the scenes', () => {
  const variantNames = LANGUAGES.flatMap(getVariants).map(({ name }) => name);
  const sceneNames = variantNames
    .map((variantName) => path.join(outputDirectory, variantName))
    .filter(existsSync)
    .flatMap((directory) => readdirSync(directory).map((fileName) => path.parse(fileName).name));
  expect(sceneNames).not.toEqual([]);

  const cells = [...new Set(sceneNames)].sort().flatMap((sceneName) =>
    variantNames.map((variantName) => ({
      caption: `${sceneName}, ${variantName}`,
      url: `${variantName}/${sceneName}.png`,
    })),
  );
  writeContactSheet('scenes', cells, variantNames.length);
});

test('contact sheet of the plates, packshots and covers', async ({ page, request }) => {
  // The server renders each picture at its first request.
  test.slow();
  const htmlPath = writeContactSheet(
    'pictures',
    await fetchPictureCells(request),
    PICTURES_PER_ROW,
  );
  await page.goto(pathToFileURL(htmlPath).href);
  const brokenUrls = await page.evaluate(() =>
    [...document.images].filter((image) => image.naturalWidth === 0).map((image) => image.src),
  );
  expect(brokenUrls).toEqual([]);
  const imagePath = path.join(outputDirectory, 'pictures.png');
  await page.screenshot({ path: imagePath, fullPage: true, scale: 'css' });
});
