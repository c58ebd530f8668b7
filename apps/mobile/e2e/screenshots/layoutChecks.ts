import type { Page } from '@playwright/test';

export const MIN_TARGET_SIZE = 44;

/** The names of the visible controls that are narrower or lower than MIN_TARGET_SIZE. */
export function findSmallTargets(page: Page): Promise<string[]> {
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

/** The words that are wider than their line, so that they break without a hyphen. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.parentElement?.closest('[aria-hidden=true]')) continue;
      // The first letter is left out, because its range includes a preceding soft hyphen.
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(/\p{L}{3,}/gu)) {
        const range = new Range();
        range.setStart(node, index + 1);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}
