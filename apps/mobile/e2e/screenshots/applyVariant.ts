import { expect, type Page } from '@playwright/test';

import { FONT_SCALE_KEY } from '../../dev/storageKeys';
import { themes } from '../../lib/theme/colors';
import { waitForRender } from './openScene';
import type { Variant } from './variants';

function hasBackgroundColor(page: Page, color: string): Promise<boolean> {
  return page.evaluate((backgroundColor) => {
    const { style } = document.createElement('div');
    // The assignment converts the colour to the rgb() notation of computed styles.
    style.backgroundColor = backgroundColor;
    return [...document.querySelectorAll('div')].some(
      (element) => getComputedStyle(element).backgroundColor === style.backgroundColor,
    );
  }, color);
}

/** The preview can miss a scheme change that coincides with a render, so a miss is repeated. */
async function applyColorScheme(page: Page, colorScheme: Variant['colorScheme']): Promise<void> {
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  await expect(async () => {
    await page.emulateMedia({ colorScheme });
    await waitForRender(page);
    const isStale = await hasBackgroundColor(page, themes[otherScheme].colors.background);
    if (isStale) await page.emulateMedia({ colorScheme: otherScheme });
    expect(isStale, `the page still shows the ${otherScheme} scheme`).toBe(false);
  }).toPass();
}

/** Switches the open scene to `variant` and waits for the result. */
export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.evaluate((values) => void Object.assign(localStorage, values), {
    [FONT_SCALE_KEY]: variant.fontScale,
  });
  await page.setViewportSize(variant.viewport);
  await applyColorScheme(page, variant.colorScheme);
}
