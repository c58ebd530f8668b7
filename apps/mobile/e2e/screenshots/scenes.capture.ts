import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, expectNoSeriousAccessibilityViolations } from '../support/fixtures';
import { applyVariant } from './applyVariant';
import { test } from './fixtures';
import { findBrokenWords, findSmallTargets, MIN_TARGET_SIZE } from './layoutChecks';
import { openScene, waitForRender } from './openScene';
import { scenes, type Scene } from './scenes';
import { DEFAULT_VIEWPORT, getVariants, outputDirectory, type Variant } from './variants';

/** Scrolls to a screenful of the visible scroll view. Returns false when there is none left. */
function scrollToPage(page: Page, pageIndex: number): Promise<boolean> {
  return page.evaluate((index) => {
    const scrollView = [...document.querySelectorAll('div')].findLast(
      (element) =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto',
    );
    if (!scrollView) return false;
    const previousOffset = scrollView.scrollTop;
    scrollView.scrollTop = index * scrollView.clientHeight * 0.9;
    return scrollView.scrollTop > previousOffset;
  }, pageIndex);
}

async function capturePages(page: Page, { name, pageCount }: Scene, variant: Variant) {
  // Text takes an area that grows with the square of its scale.
  const maxPageCount = pageCount ? pageCount * variant.fontScale ** 2 : 1;
  for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex++) {
    if (pageIndex > 0) {
      if (!(await scrollToPage(page, pageIndex))) break;
      await waitForRender(page);
    }
    const fileName = pageIndex === 0 ? `${name}.png` : `${name}.${pageIndex + 1}.png`;
    const imagePath = path.join(outputDirectory, variant.name, fileName);
    await page.screenshot({ path: imagePath, animations: 'disabled' });
  }
}

for (const scene of scenes) {
  test(scene.name, async ({ page, seed, language }) => {
    await openScene(page, scene, seed, language);

    for (const variant of getVariants(language)) {
      await applyVariant(page, variant);
      await capturePages(page, scene, variant);

      const smallTargets = await findSmallTargets(page);
      expect
        .soft(smallTargets, `${variant.name}: controls under ${MIN_TARGET_SIZE} pt`)
        .toEqual([]);
      // At 200%, an e-mail address or a German compound can be wider than the screen.
      if (variant.fontScale === 1) {
        expect.soft(await findBrokenWords(page), `${variant.name}: broken words`).toEqual([]);
      }
      // Roles, names and contrast do not depend on the size.
      if (variant.viewport === DEFAULT_VIEWPORT) await expectNoSeriousAccessibilityViolations(page);
      if (scene.pageCount) await scrollToPage(page, 0);
    }
  });
}
