import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { listOverflowingTexts } from './text-overflow';
import type { Phone } from '../e2e/support/phone';

/** The last variant is the one that a test continues in. */
const PHONE_SIZES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const BLOCKING_IMPACTS = ['serious', 'critical'];
const QUIET_FRAME_COUNT = 5;

/** Resolves once the page has not changed for several frames. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async (frameCount) => {
    let remainingFrameCount = frameCount;
    const observer = new MutationObserver(() => {
      remainingFrameCount = frameCount;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (remainingFrameCount > 0) {
      await new Promise(requestAnimationFrame);
      remainingFrameCount -= 1;
    }
    observer.disconnect();
  }, QUIET_FRAME_COUNT);
}

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
    );
}

/**
 * Saves what `phone` shows as `<screen>.<state>.<theme>.<width>.png` in each theme and size,
 * and fails the test if a text overflows or axe finds a serious accessibility violation.
 * `scrollTarget` is scrolled into view in each size.
 */
export async function captureScreen(
  { page }: Phone,
  screen: string,
  state: string,
  scrollTarget?: ReturnType<Page['locator']>,
) {
  // A field that selects its text on focus can do so after a test has filled it.
  await page.addStyleTag({ content: '::selection { background: transparent }' });
  const devtools = await page.context().newCDPSession(page);
  for (const { width, height, insets } of PHONE_SIZES) {
    await page.setViewportSize({ width, height });
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // react-native-safe-area-context learns of new insets at the end of a CSS transition.
    await page.waitForFunction(
      () => !document.getAnimations().some((animation) => animation instanceof CSSTransition),
    );
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      await scrollTarget?.scrollIntoViewIfNeeded();
      const name = `${screen}.${state}.${colorScheme}.${width}`;
      await page.screenshot({ path: join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`) });
      expect.soft(await listOverflowingTexts(page), name).toEqual([]);
      if (width === 390) {
        expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
      }
    }
  }
}
