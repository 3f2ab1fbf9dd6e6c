import { randomUUID } from 'node:crypto';

import type { TimeEntry } from '@arrivo/api-client';

import type { Company } from '../support/Company';
import { defineScreen } from '../support/defineScreen';
import { expect, parseLocalTime, test } from '../support/fixtures';

test.use({ startTime: '2027-02-14 10:00' });

const LONG_SITE_NAME = 'Northeast Regional Distribution and Cold Storage Center, Building 14';

function punchDay(company: Company, day: string, start: string, end?: string): Promise<TimeEntry> {
  const date = `2027-02-${day}`;
  const breaks = [[`${date} 12:00`, `${date} 12:30`]];
  return company.punchShift('maya', { start: `${date} ${start}`, end: end && `${date} ${end}`, breaks });
}

async function requestLaterEnd(company: Company, entry: TimeEntry, end: string): Promise<string> {
  const maya = await company.connectAs('maya');
  const times = {
    proposedStart: entry.start,
    proposedEnd: parseLocalTime(end),
    proposedBreaksMin: entry.unpaidBreakMinutes,
  };
  const reason = 'Drove the last delivery to the customer after leaving.';
  return (await maya.post('/corrections', { body: { ...times, id: randomUUID(), timeEntryId: entry.id, reason } })).id;
}

async function createCorrectedEntry(company: Company): Promise<TimeEntry> {
  const entry = await punchDay(company, '10', '07:55', '16:07');
  const id = await requestLaterEnd(company, entry, '2027-02-10 16:37');
  await (
    await company.connectAs('dana')
  ).post('/requests/{id}/decision', { path: { id }, body: { decision: 'approve' } });
  return entry;
}

/** Two weeks with overtime, a corrected entry, a day at two sites and a pending correction. Returns the member's id. */
async function createPeriod(company: Company): Promise<string> {
  await (await company.connectAs('dana')).patch('/organization', { body: { overtimeRule: 'weekly' } });
  for (const day of ['01', '02', '03', '04', '05']) await punchDay(company, day, '07:58', '16:50');
  await punchDay(company, '09', '08:03', '16:31');
  await createCorrectedEntry(company);
  await company.punchShift('maya', { start: '2027-02-11 08:02', end: '2027-02-11 12:31', siteName: 'North Yard' });
  const afternoon = await company.punchShift('maya', { start: '2027-02-11 13:02', end: '2027-02-11 16:15' });
  await requestLaterEnd(company, afternoon, '2027-02-11 17:00');
  return (await punchDay(company, '12', '07:58', '16:08')).memberId;
}

async function lengthenSiteName(company: Company): Promise<void> {
  const { id } = await company.findSite('Riverside Depot');
  await (await company.connectAs('dana')).patch('/sites/{id}', { path: { id }, body: { name: LONG_SITE_NAME } });
}

defineScreen('hours-period', async ({ phone, company }) => {
  await createPeriod(company);
  await phone.signIn('maya', '/hours?range=period');
  await expect(phone.getText('Correction pending')).toBeVisible();
});

defineScreen('hours-week-running-offline', async ({ phone, company }) => {
  await company.setTime('2027-02-10 14:10');
  await punchDay(company, '09', '07:58');
  await punchDay(company, '10', '08:01');
  await lengthenSiteName(company);
  await phone.signIn('maya', '/hours');
  await expect(phone.getText('No clock-out')).toBeVisible();
  await phone.control('setOnline', false);
  await phone.control('openUrl', '/hours?date=2027-02-09');
  await expect(phone.getText(/what was saved on this phone/)).toBeVisible();
});

defineScreen('hours-confirmed', async ({ phone, company }) => {
  await punchDay(company, '12', '07:58', '16:08');
  await phone.signIn('maya', '/hours?range=period');
  await phone.pressButton('Confirm for payroll');
  await expect(phone.getText('Confirmed for payroll')).toBeVisible();
});

defineScreen('hours-empty', async ({ phone, company }) => {
  await company.setTime('2027-02-01 07:00');
  await phone.signIn('maya', '/hours');
  await expect(phone.getText('No hours here yet')).toBeVisible();
});

defineScreen('hours-loading', async ({ phone }) => {
  await phone.breakRequests(/^\/hours/, 'hang');
  await phone.signIn('maya', '/hours');
  await expect(phone.getButton('Previous week')).toBeVisible();
});

defineScreen('hours-error', async ({ phone }) => {
  await phone.breakRequests(/^\/hours/, 'serverError');
  await phone.signIn('maya', '/hours');
  await expect(phone.getText('That didn’t load')).toBeVisible();
});

defineScreen('hours-timesheet', async ({ phone, company }) => {
  await phone.signIn('dana', `/members/${await createPeriod(company)}/timesheet`);
  await expect(phone.getText('Not confirmed yet')).toBeVisible();
});

defineScreen('hours-entry-corrected', async ({ phone, company }) => {
  const { id } = await createCorrectedEntry(company);
  await phone.signIn('maya', `/entries/${id}`);
  await expect(phone.getText('End changed, 16:07 → 16:37')).toBeVisible();
});

defineScreen('hours-entry-pending', async ({ phone, company }) => {
  const entry = await punchDay(company, '11', '08:02', '16:15');
  await requestLaterEnd(company, entry, '2027-02-11 17:00');
  await lengthenSiteName(company);
  await phone.signIn('maya', `/entries/${entry.id}`);
  await expect(phone.getText('Requested change')).toBeVisible();
});

defineScreen('hours-entry-conflict', async ({ phone, company }) => {
  const { id } = await punchDay(company, '11', '08:02', '16:15');
  await company.punchShift('maya', { start: '2027-02-11 15:00', end: '2027-02-11 17:00' });
  await phone.signIn('maya', `/entries/${id}`);
  await expect(phone.getButton('These times are right')).toBeVisible();
});

defineScreen('hours-correction', async ({ phone, company }) => {
  const { id } = await punchDay(company, '11', '08:02', '16:15');
  await phone.signIn('maya', `/correction?entryId=${id}`);
  await phone.pickDateTime('End', '17:00');
  await phone.getField('Reason').fill('Drove the last delivery.');
});

defineScreen('hours-missing-shift-errors', async ({ phone }) => {
  await phone.signIn('maya', '/correction?date=2027-02-12');
  await phone.pickDateTime('Start', '22:00');
  await phone.pressButton('Send request');
  await expect(phone.getText('Choose a time.')).toBeVisible();
});

defineScreen('hours-editor-remove', async ({ phone, company }) => {
  const { id, memberId } = await punchDay(company, '11', '08:02', '16:15');
  await phone.signIn('dana', `/entry-edit?memberId=${memberId}&entryId=${id}`);
  await phone.selectTab('Remove entry');
  await expect(phone.getText('Removed')).toBeVisible();
});

defineScreen('hours-entry-loading', async ({ phone, company }) => {
  const { id } = await punchDay(company, '09', '08:02', '16:15');
  await phone.breakRequests(/^\/entries/, 'hang');
  await phone.signIn('maya', `/entries/${id}`);
  await expect(phone.getText('Entry')).toBeVisible();
});

defineScreen('hours-entry-error', async ({ phone }) => {
  await phone.signIn('maya', `/entries/${randomUUID()}`);
  await expect(phone.getText('This no longer exists.')).toBeVisible();
});

test.describe(() => {
  test.use({ organizationKind: 'demo', startTime: '2027-02-11 10:00' });

  defineScreen('hours-demo', async ({ phone }) => {
    await phone.signIn('maya', '/hours');
    await expect(phone.page.getByTestId('hours-total')).toBeVisible();
  });
});
