import type { Company } from '../support/Company';
import { defineScreen } from '../support/defineScreen';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const LONG_NAME = 'María de los Ángeles Fernández-Villaseñor Etxeberria';

/** Opens a screen below Maya's, who has a split shift, an overnight shift and two dated rows. */
async function openMemberScreen(phone: Phone, company: Company, subpath = ''): Promise<void> {
  const [dana, maya] = [await company.connectAs('dana'), await company.connectAs('maya')];
  const siteId = (await company.findSite('Riverside Depot')).id;
  const days = [
    ...[1, 2, 3].map((weekday) => ({ weekday, start: '08:00', end: '16:30', siteId })),
    { weekday: 4, start: '07:00', end: '11:00', siteId },
    { weekday: 4, start: '15:00', end: '19:00' },
    { weekday: 5, start: '22:00', end: '06:00', siteId },
    { date: '2027-02-09' },
    { date: '2027-02-13', start: '10:00', end: '14:00', siteId },
  ];
  await dana.put('/members/{id}/schedule', { path: { id: maya.memberId }, body: { days } });
  await company.punchShift('maya', { start: '2027-01-28 08:00', end: '2027-01-28 16:10' });
  await company.punchShift('maya', { start: '2027-02-01 07:50' });
  await phone.signIn('dana', `/members/${maya.memberId}${subpath}`);
}

async function inviteMember(company: Company): Promise<string> {
  const dana = await company.connectAs('dana');
  const body = { email: company.getEmail('maria.fernandez'), role: 'staff', displayName: LONG_NAME } as const;
  return (await dana.post('/invitations', { body })).memberId;
}

defineScreen('team-members', async ({ phone, company }) => {
  await inviteMember(company);
  await company.punchShift('maya', { start: '2027-02-01 07:50' });
  await phone.signIn('dana', '/team');
  await expect(phone.getText(LONG_NAME)).toBeVisible();
});

defineScreen('team-members-loading', async ({ phone }) => {
  await phone.breakRequests(/^\/(members|organization)/, 'hang');
  await phone.signIn('dana', '/team');
  await expect(phone.getButton('Invite someone')).toBeVisible();
});

defineScreen('team-members-error', async ({ phone }) => {
  await phone.breakRequests(/^\/(members|organization)/, 'serverError');
  await phone.signIn('dana', '/team');
  await expect(phone.getText('That didn’t load')).toBeVisible();
});

defineScreen('team-members-offline', async ({ phone }) => {
  await phone.signIn('dana', '/team');
  await expect(phone.getText('Maya Chen')).toBeVisible();
  await phone.control('setOnline', false);
  await phone.getField('Search people').fill('maya');
  await expect(phone.getText('You’re offline')).toBeVisible();
});

defineScreen('team-member-loading', async ({ phone, company }) => {
  await phone.breakRequests(/\/overview$/, 'hang');
  await phone.signIn('dana', `/members/${(await company.connectAs('maya')).memberId}`);
  await expect(phone.getText('Team member')).toBeVisible();
});

defineScreen('team-schedule-offline', async ({ phone, company }) => {
  await openMemberScreen(phone, company, '/schedule');
  await phone.pressButton(/^Mon – Wed/);
  await phone.control('setOnline', false);
  await phone.pressButton('Save');
  await expect(phone.page.getByRole('alert').last()).toBeVisible();
});

defineScreen('team-member', async ({ phone, company }) => {
  await openMemberScreen(phone, company);
  await expect(phone.getText(/Mon – Wed/)).toBeVisible();
});

defineScreen('team-member-invited', async ({ phone, company }) => {
  await phone.signIn('dana', `/members/${await inviteMember(company)}`);
  await expect(phone.getText('Waiting for them to sign in')).toBeVisible();
});

defineScreen('team-member-role', async ({ phone, company }) => {
  await openMemberScreen(phone, company);
  await phone.pressButton(/^Role/);
  await expect(phone.getButton('Save')).toBeVisible();
});

defineScreen('team-member-removal', async ({ phone, company }) => {
  await openMemberScreen(phone, company);
  await phone.pressButton('Remove from team');
  await expect(phone.getText(/Still clocked in/)).toBeVisible();
});

defineScreen('team-invite', async ({ phone }) => {
  await phone.signIn('dana', '/invite');
  await phone.getField('Email').fill('sam@');
  await phone.pressButton('Send invitation');
  await expect(phone.getText(/Enter an email/)).toBeVisible();
});

defineScreen('team-schedule', async ({ phone, company }) => {
  await openMemberScreen(phone, company, '/schedule');
  await expect(phone.getText('Mon – Wed')).toBeVisible();
});

defineScreen('team-schedule-empty', async ({ phone, company }) => {
  await phone.signIn('dana', `/members/${await inviteMember(company)}/schedule`);
  await expect(phone.getText('No weekly shifts yet')).toBeVisible();
});

defineScreen('team-schedule-weekly-shift', async ({ phone, company }) => {
  await openMemberScreen(phone, company, '/schedule');
  await phone.pressButton(/^Mon – Wed/);
  await expect(phone.getButton('Delete')).toBeVisible();
});

defineScreen('team-schedule-date', async ({ phone, company }) => {
  await openMemberScreen(phone, company, '/schedule');
  await phone.pressButton('Change one date');
  await expect(phone.getButton('Save')).toBeVisible();
});

defineScreen('team-schedule-copy', async ({ phone, company }) => {
  await openMemberScreen(phone, company, '/schedule');
  await phone.pressButton('Copy to other people');
  await phone.page.getByRole('checkbox', { name: /Luis/ }).click();
});

defineScreen('team-my-shifts', async ({ phone }) => {
  await phone.signIn('maya', '/my-shifts');
  await expect(phone.getText('Feb 1 – 7')).toBeVisible();
});

defineScreen('team-sites', async ({ phone }) => {
  await phone.signIn('dana', '/team?section=sites');
  await expect(phone.getText('North Yard').last()).toBeVisible();
});

defineScreen('team-site', async ({ phone, company }) => {
  await phone.signIn('dana', `/sites/${(await company.findSite('Riverside Depot')).id}`);
  await expect(phone.getText('Maya Chen')).toBeVisible();
});

defineScreen('team-site-edit', async ({ phone, company }) => {
  await phone.signIn('dana', `/sites/${(await company.findSite('Riverside Depot')).id}/edit`);
  await expect(phone.getButton('Save site')).toBeVisible();
});

defineScreen('team-settings', async ({ phone, company }) => {
  await company.punchShift('maya', { start: '2027-02-01 07:50' });
  await phone.signIn('dana', '/settings');
  await phone.pickDateTime('First day of a period', '2027-02-03');
  await expect(phone.getText(/The change starts on/)).toBeVisible();
});

test.describe(() => {
  test.use({ organizationKind: 'demo', startTime: '2027-02-01 12:14' });

  defineScreen('team-members-demo', async ({ phone }) => {
    await phone.signIn('dana', '/team');
    await expect(phone.getText('Maya Chen')).toBeVisible();
  });
});

test.describe(() => {
  test.use({ organizationKind: 'empty' });

  defineScreen('team-checklist', async ({ phone }) => {
    await phone.signIn('dana', '/team');
    await expect(phone.getText('0 of 4 done')).toBeVisible();
  });

  defineScreen('team-sites-empty', async ({ phone }) => {
    await phone.signIn('dana', '/team?section=sites');
    await expect(phone.getText('No sites yet')).toBeVisible();
  });
});
