// Times the app in Chromium against the real server. It is a benchmark: it prints figures and sets no limit.
import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const RUN_COUNT = 3;

const ROUTES = [
  '/hours',
  '/requests',
  '/me',
  '/inbox',
  '/my-data',
  '/onsite',
  '/approvals',
  '/team?section=members',
  '/team?section=payroll',
  '/team?section=sites',
  '/settings',
];

/** Returns the milliseconds from opening `url` to the first frame without a skeleton. */
function measureNavigationMs(page: Page, url: string): Promise<number> {
  return page.evaluate(async (route) => {
    const startedAt = performance.now();
    window.phoneControls.openUrl(route);
    do {
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    } while (document.querySelector('[role=progressbar]:not([aria-hidden=true] *)'));
    return performance.now() - startedAt;
  }, url);
}

/** Returns the milliseconds from a tap on Clock in to the frame that shows the timer. */
async function measureClockTapMs(phone: Phone): Promise<number> {
  return phone.getButton('Clock in').evaluate(async (button: HTMLElement) => {
    const startedAt = performance.now();
    button.click();
    while (!document.querySelector('[role=timer]')) await new Promise(requestAnimationFrame);
    return performance.now() - startedAt;
  });
}

/** Restarts the app on Today with no cached response. */
async function restartWithoutCache(phone: Phone): Promise<void> {
  await phone.page.goto('/');
  await expect(phone.getText('This week')).toBeVisible();
}

for (const organizationKind of ['demo', 'large'] as const) {
  test.describe(organizationKind, () => {
    test.use({ organizationKind });

    test('screens', async ({ phone, page }) => {
      test.slow();
      await phone.signIn('dana');
      await page.addInitScript(() => localStorage.removeItem('storage.queryCache'));
      const mediansMs: Record<string, number> = {};
      for (const route of ROUTES) {
        const samplesMs: number[] = [];
        for (let run = 0; run < RUN_COUNT; run++) {
          await restartWithoutCache(phone);
          samplesMs.push(await measureNavigationMs(page, route));
        }
        mediansMs[route] = Math.round(samplesMs.sort((a, b) => a - b)[Math.floor(RUN_COUNT / 2)] ?? NaN);
      }
      await restartWithoutCache(phone);
      await phone.breakRequests(/./, 'hang');
      mediansMs['Clock in, with no reply'] = Math.round(await measureClockTapMs(phone));
      console.table(mediansMs);
    });
  });
}
