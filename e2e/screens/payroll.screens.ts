import type { Company } from '../support/Company';
import { defineScreen } from '../support/defineScreen';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const PAYROLL_URL = '/team?section=payroll';
const LONG_NAME = 'María de los Ángeles Fernández-Villaseñor';

/** An ended period with a missing clock-out, overtime, one confirmation and a long name. */
async function arrangeEndedPeriod(company: Company) {
  await company.setTime('2027-02-15 09:00');
  const [dana, maya, luis] = await Promise.all([
    company.connectAs('dana'),
    company.connectAs('maya'),
    company.connectAs('luis'),
  ]);
  await dana.patch('/organization', { body: { overtimeRule: 'weekly' } });
  await dana.patch('/members/{id}', { path: { id: maya.memberId }, body: { displayName: LONG_NAME, payrollId: '' } });
  for (const day of ['01', '02', '03', '04', '05']) {
    await company.punchShift('luis', { start: `2027-02-${day} 08:00`, end: `2027-02-${day} 17:00` });
    await company.punchShift('maya', {
      start: `2027-02-${day} 08:00`,
      end: `2027-02-${day} 15:40`,
      siteName: 'North Yard',
    });
  }
  await company.punchShift('maya', { start: '2027-02-08 08:00' });
  await luis.post('/periods/confirm', { body: { periodStart: '2027-02-01', totalMinutes: 45 * 60 } });
  return { dana, maya };
}

async function openScreen(phone: Phone, url: string, expectedText: string | RegExp): Promise<void> {
  await phone.signIn('dana', url);
  await expect(phone.getText(expectedText).first()).toBeVisible();
}

test.describe(() => {
  test.use({ organizationKind: 'demo' });

  defineScreen('payroll-tab', ({ phone }) => openScreen(phone, PAYROLL_URL, 'Export'));

  defineScreen('payroll-totals', async ({ phone }) => {
    await openScreen(phone, PAYROLL_URL, 'Export');
    await phone.getText('Payroll settings').scrollIntoViewIfNeeded();
  });
});

defineScreen('payroll-long-name', async ({ phone, company }) => {
  await arrangeEndedPeriod(company);
  await openScreen(phone, PAYROLL_URL, 'Export');
});

defineScreen('payroll-adjustment', async ({ phone, company }) => {
  const { dana } = await arrangeEndedPeriod(company);
  await dana.post('/payroll/{periodStart}/close', { path: { periodStart: '2027-02-01' } });
  await company.punchShift('luis', { start: '2027-02-06 08:00', end: '2027-02-06 11:00' });
  await openScreen(phone, PAYROLL_URL, 'Export');
});

defineScreen('payroll-empty', ({ phone }) => openScreen(phone, PAYROLL_URL, 'No hours in this period'));

defineScreen('payroll-loading', async ({ phone }) => {
  await phone.breakRequests(/^\/payroll/, 'hang');
  await openScreen(phone, PAYROLL_URL, 'Regular');
});

defineScreen('payroll-error', async ({ phone }) => {
  await phone.breakRequests(/^\/payroll/, 'serverError');
  await openScreen(phone, PAYROLL_URL, 'That didn’t load');
});

defineScreen('payroll-offline', async ({ phone }) => {
  await phone.signIn('dana');
  await phone.control('setOnline', false);
  await phone.control('openUrl', PAYROLL_URL);
  await expect(phone.getText('You’re offline')).toBeVisible();
});

defineScreen('payroll-close', async ({ phone, company }) => {
  await arrangeEndedPeriod(company);
  await openScreen(phone, '/payroll/2027-02-01/close', 'Still unresolved');
});

defineScreen('payroll-export', async ({ phone, company }) => {
  await arrangeEndedPeriod(company);
  await openScreen(phone, '/payroll/2027-02-01/export', /\.csv$/);
});

defineScreen('payroll-export-missing', async ({ phone, company }) => {
  await arrangeEndedPeriod(company);
  await phone.signIn('dana', '/payroll/2027-02-01/export');
  await phone.page.getByRole('radio', { name: 'ADP' }).click();
  await expect(phone.getText(/^Add the missing details/)).toBeVisible();
});

defineScreen('payroll-settings', async ({ phone }) => {
  await phone.signIn('dana', '/payroll-settings');
  await phone.page.getByRole('radio', { name: 'Weekly' }).click();
});

defineScreen('payroll-settings-error', async ({ phone }) => {
  await phone.signIn('dana', '/payroll-settings');
  await phone.page.getByRole('radio', { name: 'Weekly' }).click();
  await phone.getField('Overtime starts after').fill('200');
  await phone.pressButton('Save');
  await expect(phone.getText('Enter 1 to 168 hours.')).toBeVisible();
});

defineScreen('payroll-member-details', async ({ phone, company }) => {
  const { maya } = await arrangeEndedPeriod(company);
  await openScreen(phone, `/members/${maya.memberId}/payroll`, 'Exempt from overtime');
});
