import type { Company } from '../support/Company';
import { defineScreen } from '../support/defineScreen';
import { expect, test } from '../support/fixtures';

test.use({ startTime: '2027-02-01 12:14' });

async function clockInTeam(company: Company): Promise<void> {
  await company.punchShift('maya', { start: '2027-02-01 07:51', breaks: [['2027-02-01 12:01']] });
  await company.punchShift('dana', { start: '2027-02-01 06:02', siteName: 'North Yard' });
}

defineScreen('onsite-list', async ({ phone, company }) => {
  await clockInTeam(company);
  await phone.signIn('dana', '/onsite');
  await expect(phone.getText(/^Live/)).toBeVisible();
});

defineScreen('onsite-map', async ({ phone, company }) => {
  await clockInTeam(company);
  await phone.signIn('dana', '/onsite');
  await phone.pressButton('Show map');
});

defineScreen('onsite-empty', async ({ phone }) => {
  await phone.signIn('dana', '/onsite');
  await expect(phone.getText('Nobody is clocked in')).toBeVisible();
});

defineScreen('onsite-loading', async ({ phone }) => {
  await phone.breakRequests(/^\/onsite/, 'hang');
  await phone.signIn('dana', '/onsite');
  await expect(phone.page.getByRole('progressbar').last()).toBeVisible();
});

defineScreen('onsite-error', async ({ phone }) => {
  await phone.breakRequests(/^\/onsite/, 'serverError');
  await phone.signIn('dana', '/onsite');
  await expect(phone.getText('That didn’t load')).toBeVisible();
});

defineScreen('onsite-offline', async ({ phone, company }) => {
  await clockInTeam(company);
  await phone.signIn('dana', '/onsite');
  await expect(phone.getText(/^Live/)).toBeVisible();
  await phone.control('setOnline', false);
  await expect(phone.getText(/^Updated/)).toBeVisible();
  await expect(phone.getText(/^You’re offline/)).toBeVisible();
});

defineScreen('onsite-long-names', async ({ phone, company }) => {
  const displayName = 'María de los Ángeles Fernández-Villanueva Etxeberria';
  await (await company.connectAs('maya')).patch('/me', { body: { displayName } });
  await company.punchShift('maya', { start: '2027-01-31 22:00' });
  const path = { id: (await company.findSite('Riverside Depot')).id };
  const name = 'Riverside Distribution and Cold Storage Centre, Building 14 East';
  await (await company.connectAs('dana')).patch('/sites/{id}', { path, body: { name } });
  await phone.signIn('dana', '/onsite');
  await expect(phone.getText(displayName)).toBeVisible();
});

test.describe(() => {
  test.use({ organizationKind: 'demo' });

  defineScreen('onsite-demo', async ({ phone }) => {
    await phone.signIn('dana', '/onsite');
    await expect(phone.getText(/^Live/)).toBeVisible();
  });
});
