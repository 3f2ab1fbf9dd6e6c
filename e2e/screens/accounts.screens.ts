import { Company } from '../support/Company';
import { defineScreen } from '../support/defineScreen';
import { expect } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { punchShiftOffline, removeMember, requestCode, signInWithCode } from '../support/signInSteps';

/** Makes three position reads: an arrival and two manual clock-ins. */
async function logLocationChecks(phone: Phone): Promise<void> {
  await phone.signIn('maya');
  await expect.poll(() => phone.control('listRegionIds')).not.toEqual([]);
  await phone.arriveAt('Riverside Depot');
  for (const [outTime, inTime] of [
    ['10:00', '10:30'],
    ['12:00', '13:00'],
  ]) {
    await expect(phone.getButton('Clock out')).toBeVisible();
    await phone.setTime(`2027-02-01 ${outTime}`);
    await phone.pressButton('Clock out');
    await expect(phone.getButton('Clock in')).toBeVisible();
    await phone.setTime(`2027-02-01 ${inTime}`);
    await phone.pressButton('Clock in');
  }
  await expect(phone.getButton('Clock out')).toBeVisible();
}

defineScreen('auth-invitation-page', async ({ phone, company }) => {
  const manager = await company.connectAs('dana');
  const { id } = await manager.post('/invitations', { body: { email: company.getEmail('noor'), role: 'staff' } });
  await phone.page.goto(`${company.server.baseUrl}/invite/${id}`);
});

defineScreen('auth-email', ({ phone }) => phone.install());

defineScreen('auth-email-offline', async ({ phone, company }) => {
  await phone.install();
  await phone.control('setOnline', false);
  await phone.getField('Email').fill(company.getEmail('maya'));
  await phone.pressButton('Send code');
  await expect(phone.getButton('Try again')).toBeVisible();
});

defineScreen('auth-code', async ({ phone, company }) => {
  await phone.install();
  await requestCode(phone, company, 'maya');
  await phone.getField('Code').fill('4817');
});

defineScreen('auth-code-wrong', async ({ phone, company }) => {
  await phone.install();
  const code = await requestCode(phone, company, 'maya');
  await phone.getField('Code').fill(code === '000000' ? '111111' : '000000');
  await expect(phone.getText(/^That code isn’t right/)).toBeVisible();
});

defineScreen('auth-organization', async ({ phone, company }) => {
  const admin = await (await Company.create(company.server, 'basic', `second.${company.id}.example`)).connectAs('dana');
  await admin.patch('/organization', { body: { name: 'Northern Lights Catering and Event Services' } });
  await admin.post('/invitations', { body: { email: company.getEmail('maya'), role: 'staff' } });
  await phone.install();
  await signInWithCode(phone, company, 'maya');
  await expect(phone.getText('Choose your employer')).toBeVisible();
});

defineScreen('auth-unsent-punches', async ({ phone, company }) => {
  await phone.signIn('maya');
  await punchShiftOffline(phone);
  await removeMember(company, 'maya');
  await phone.control('setOnline', true);
  await expect(phone.getText('4 punches weren’t sent')).toBeVisible();
});

defineScreen('me', ({ phone }) => phone.signIn('maya', '/me'));

defineScreen('me-admin-long-name', async ({ phone, company }) => {
  const displayName = 'Dana Alexandra Whitfield-Montgomery de la Cruz';
  await (await company.connectAs('dana')).patch('/me', { body: { displayName } });
  await phone.signIn('dana', '/me');
});

defineScreen('me-edit-name', async ({ phone }) => {
  await phone.signIn('maya', '/me');
  await phone.pressButton('Edit name');
});

defineScreen('me-sign-out-unsent', async ({ phone }) => {
  await phone.signIn('maya');
  await punchShiftOffline(phone);
  await phone.selectTab('Me');
  await phone.pressButton('Sign out');
  await expect(phone.getButton('Sign out anyway')).toBeVisible();
});

defineScreen('privacy-my-data', async ({ phone }) => {
  await logLocationChecks(phone);
  await phone.control('openUrl', '/my-data');
});

defineScreen('privacy-my-data-off', async ({ phone, company }) => {
  await company.setTime('2027-02-06 10:00');
  await phone.signIn('maya', '/my-data');
  await expect(phone.getText(/^Back on Monday/)).toBeVisible();
});

defineScreen('privacy-location-checks', async ({ phone }) => {
  await logLocationChecks(phone);
  await phone.control('openUrl', '/location-checks');
});

defineScreen('privacy-location-checks-empty', ({ phone }) => phone.signIn('maya', '/location-checks'));

defineScreen('privacy-devices', async ({ phone, company }) => {
  await company.connectAs('maya');
  await phone.signIn('maya', '/devices');
  await expect(phone.getText('Other devices')).toBeVisible();
});

defineScreen('privacy-devices-error', async ({ phone }) => {
  await phone.breakRequests(/^\/me\/sessions/, 'serverError');
  await phone.signIn('maya', '/devices');
  await expect(phone.getButton('Try again')).toBeVisible();
});

defineScreen('privacy-delete-account', ({ phone }) => phone.signIn('maya', '/delete-account'));

defineScreen('privacy-delete-account-last-admin', async ({ phone }) => {
  await phone.signIn('dana', '/delete-account');
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete');
  await expect(phone.getText(/^You’re the only admin/)).toBeVisible();
});
