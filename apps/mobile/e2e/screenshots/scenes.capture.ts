import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, expectNoSeriousAccessibilityViolations } from '../support/fixtures';
import { test } from './fixtures';
import { openScene, waitForRender } from './openScene';
import { scenes } from './scenes';
import { getVariants, outputDirectory } from './variants';

const MIN_TARGET_SIZE = 44;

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

function findSmallTargets(page: Page): Promise<string[]> {
  const controls = page.locator(
    'button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=link]',
  );
  return controls.filter({ visible: true }).evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => {
          const { width, height } = element.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minSize;
        })
        .map((element) => element.ariaLabel ?? element.textContent ?? ''),
    MIN_TARGET_SIZE,
  );
}

for (const scene of scenes) {
  test(scene.name, async ({ page, seed, language }) => {
    const { name, pageCount = 1 } = scene;
    const variants = getVariants(language);
    await openScene(page, scene, seed, language);

    for (const { name: variantName, colorScheme, viewport } of variants) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        if (pageIndex > 0 && !(await scrollToPage(page, pageIndex))) break;
        await waitForRender(page);
        const fileName = pageIndex === 0 ? `${name}.png` : `${name}.${pageIndex + 1}.png`;
        await page.screenshot({ path: path.join(outputDirectory, variantName, fileName) });
      }
      if (pageCount > 1) await scrollToPage(page, 0);
    }

    expect.soft(await findSmallTargets(page), `controls under ${MIN_TARGET_SIZE} pt`).toEqual([]);
    for (const colorScheme of new Set(variants.map((variant) => variant.colorScheme))) {
      await page.emulateMedia({ colorScheme });
      await waitForRender(page);
      await expectNoSeriousAccessibilityViolations(page);
    }
  });
}
