import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

/** A phone's screen holds about 10 rows, and the list keeps a few more on each side. */
const MAX_MOUNTED_ROW_COUNT = 60;

test.use({ organizationKind: 'large', startTime: '2027-02-01 10:00' });

/** Scrolls far into the list, and checks that it has replaced its rows instead of adding to them. */
async function expectVirtualizedRows(phone: Phone, rowText: RegExp): Promise<void> {
  const rows = phone.getText(rowText);
  await rows.first().hover();
  const topRowText = await rows.first().locator('..').innerText();

  for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
    const previousTexts = await rows.locator('..').allInnerTexts();
    await expect(async () => {
      await phone.page.mouse.wheel(0, 3000);
      expect(await rows.locator('..').allInnerTexts()).not.toEqual(previousTexts);
    }).toPass();
  }

  expect(await rows.locator('..').allInnerTexts()).not.toContain(topRowText);
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
}

test('the lists of 5,000 members mount only the visible rows', async ({ phone }) => {
  test.slow();
  await test.step('Members', async () => {
    await phone.signIn('dana', '/team');
    await expectVirtualizedRows(phone, /^Staff/);
  });

  await test.step('On site', async () => {
    await phone.selectTab('On site');
    await expectVirtualizedRows(phone, /^Since /);
  });

  await test.step('Payroll', async () => {
    await phone.control('openUrl', '/team?section=payroll');
    await phone.pressButton(/^Show all [\d,]{4,}$/);
    await expectVirtualizedRows(phone, /^\d+.h \d+.min/);
  });
});
