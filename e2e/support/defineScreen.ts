import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { Company } from './Company';
import { expect, test } from './fixtures';
import type { Phone } from './Phone';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', width: 390, height: 844 },
  { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'dark-360', colorScheme: 'dark', width: 360, height: 640 },
  { name: 'light-360', colorScheme: 'light', width: 360, height: 640 },
] as const;

/** VARIANTS=light-390,dark-360 narrows a run. */
const SELECTED_VARIANTS = VARIANTS.filter(({ name }) => process.env.VARIANTS?.split(',').includes(name) ?? true);

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Covered screens keep their focusable elements in a browser, and a phone scrolls without a keyboard.
    // The third rule would flag the browser entry's own stand-in for the text size setting.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable', 'avoid-inline-spacing'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.any[0]?.message ?? ''}`));
}

/** Returns the texts that are truncated, or that reach past the side of the screen. */
function listClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll<HTMLElement>(
        '[dir=auto]:not([aria-hidden=true] *, [aria-hidden=true], input, textarea)',
      ),
    ]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1 || element.scrollWidth > element.clientWidth + 2);
      })
      .map((element) => element.innerText),
  );
}

/**
 * Defines one state of a screen. `arrange` brings the phone to it, and waits until it shows.
 * The state is then captured in each variant, and checked for accessibility violations and clipped text.
 */
export function defineScreen(name: string, arrange: (fixtures: { phone: Phone; company: Company }) => Promise<void>) {
  test(name, async ({ phone, company, page }) => {
    phone.fontScale = FONT_SCALE;
    await arrange({ phone, company });
    if (process.env.LANGUAGE_TAG) await phone.restartInLanguage(process.env.LANGUAGE_TAG);
    await page.mouse.move(0, 0);

    for (const { name: variantName, colorScheme, width, height } of SELECTED_VARIANTS) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height });
      // Lets layout, list measurement and Paper's fades finish.
      await page.waitForTimeout(400);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png`, animations: 'disabled' });
      expect.soft(await listClippedTexts(page), `clipped text in ${variantName}`).toEqual([]);
      if (width === 390) expect.soft(await listSeriousViolations(page), `axe in ${variantName}`).toEqual([]);
    }
  });
}
