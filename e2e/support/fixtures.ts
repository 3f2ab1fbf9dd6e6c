import { test as base, expect, type Page } from '@playwright/test';

import type { DevServer, OrganizationKind } from '../../dev/devServer';
import { startTemporaryDevServer } from '../../dev/devServerProcess';
import { Company, parseLocalTime } from './Company';
import { Phone } from './Phone';

export { expect, parseLocalTime };

interface Options {
  organizationKind: OrganizationKind;
  /** The organization's local time when the test starts. The clock then runs. */
  startTime: string;
}

interface Fixtures {
  company: Company;
  phone: Phone;
  /** Another person's phone. */
  secondPhone: Phone;
}

let companyCount = 0;

/** Provides a phone, and fails the test on an uncaught error in the app. */
async function providePhone(page: Page, company: Company, use: (phone: Phone) => Promise<void>): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await use(new Phone(page, company));
  expect(uncaughtErrors).toEqual([]);
}

export const test = base.extend<Options & Fixtures, { server: DevServer }>({
  organizationKind: ['basic', { option: true }],
  startTime: ['2027-02-01 07:55', { option: true }],

  // A test moves the server's clock, so each worker has a server of its own.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await startTemporaryDevServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async company({ server, organizationKind, startTime }, use) {
    await server.setTime(Date.parse(parseLocalTime(startTime)));
    await use(await Company.create(server, organizationKind, `harbor${++companyCount}.example`));
  },

  phone: ({ page, company }, use) => providePhone(page, company, use),

  async secondPhone({ browser, company }, use) {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), company, use);
    await context.close();
  },
});
