import type { Page } from '@playwright/test';

/** Lists each text that extends beyond its nearest colored or scrolling ancestor. */
export function listOverflowingTexts(page: Page) {
  // react-native-web renders a Text as a div with a `dir` attribute.
  return page.locator('[dir="auto"]:visible:not([aria-hidden="true"] *)').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const textBox = element.getBoundingClientRect();
        for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
          const { backgroundColor, overflowX, overflowY } = getComputedStyle(ancestor);
          const box = ancestor.getBoundingClientRect();
          const excessX = Math.max(box.left - textBox.left, textBox.right - box.right);
          const excessY = Math.max(box.top - textBox.top, textBox.bottom - box.bottom);
          const isTransparent = backgroundColor === 'rgba(0, 0, 0, 0)';
          if (!isTransparent || overflowX === 'auto' || overflowY === 'auto') {
            return (overflowX !== 'auto' && excessX > 1) || (overflowY !== 'auto' && excessY > 1);
          }
        }
        return false;
      })
      .map(({ textContent }) => textContent),
  );
}
