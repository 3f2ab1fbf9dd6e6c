import { randomUUID } from 'node:crypto';

import { expect, parseLocalTime, test } from './support/fixtures';

const MONDAY_SHIFT = { start: '2027-02-01 08:00', end: '2027-02-01 16:00' };

test.use({ startTime: '2027-02-01 18:00' });

test('an 8-hour shift with a 20-minute break shows 7 h 40 min', async ({ phone, company }) => {
  await company.setTime('2027-02-01 08:00');
  await phone.signIn('maya');
  await phone.pressButton('Clock in');
  await expect(phone.getButton('Start break')).toBeVisible();
  await phone.setTime('2027-02-01 12:00');
  await phone.pressButton('Start break');
  await expect(phone.getButton('End break')).toBeVisible();
  await phone.setTime('2027-02-01 12:20');
  await phone.pressButton('End break');
  await expect(phone.getButton('Start break')).toBeVisible();
  await phone.setTime('2027-02-01 16:00');
  await phone.pressButton('Clock out');

  await phone.selectTab('Hours');

  await expect(phone.getButton(/^Mon, Feb 1/)).toContainText('7 h 40 min');
});

test('Hours and the entry agree offline once a pending exit becomes final', async ({ phone, company }) => {
  await company.setTime('2027-02-01 08:00');
  await phone.signIn('maya');
  await expect.poll(() => phone.control('listRegionIds')).not.toEqual([]);
  await phone.arriveAt('Riverside Depot');
  await expect(phone.getButton('Clock out')).toBeVisible();
  await phone.setTime('2027-02-01 16:00');
  await phone.control('leaveSite');
  await phone.selectTab('Hours');
  await phone.pressButton(/^Mon, Feb 1/);
  await expect(phone.getText('Clocked in automatically')).toBeVisible();
  await expect(phone.getText('Open')).toBeVisible();

  await phone.control('setOnline', false);
  await phone.setTime('2027-02-01 16:06');

  await expect(phone.getText('worked')).toBeVisible();
  const entryDuration = await phone.getText(/^\d+\sh\s\d+\smin$/).innerText();
  await phone.pressButton('Back');
  await expect(phone.page.getByTestId('hours-total')).toHaveText(entryDuration);
});

test('an approved correction changes the entry’s times and source', async ({ phone, secondPhone, company }) => {
  await company.punchShift('maya', MONDAY_SHIFT);
  await secondPhone.signIn('dana');
  await phone.signIn('maya', '/hours');
  await phone.pressButton(/^Mon, Feb 1/);
  await phone.pressButton('Request correction');
  await phone.pickDateTime('End', '16:45');
  await phone.getField('Reason').fill('Drove the last delivery');
  await phone.pressButton('Send request');

  await expect(secondPhone.page.getByRole('tab', { name: /^Approvals.*1/ })).toBeVisible();
  await secondPhone.selectTab('Approvals');
  await secondPhone.pressButton(/^Approve/);

  await expect(phone.getText('End changed, 16:00 → 16:45')).toBeVisible();
  await expect(phone.getText('8 h 45 min')).toBeVisible();
  await expect(phone.getText('Corrected')).toBeVisible();
});

test('a pending correction disables confirmation and says why', async ({ phone, company }) => {
  await company.setTime('2027-02-14 10:00');
  const { id: timeEntryId, start: proposedStart } = await company.punchShift('maya', MONDAY_SHIFT);
  const proposal = { proposedStart, proposedEnd: parseLocalTime('2027-02-01 16:45'), proposedBreaksMin: 0 };
  const maya = await company.connectAs('maya');
  await maya.post('/corrections', { body: { ...proposal, id: randomUUID(), timeEntryId, reason: 'Stayed late' } });

  await phone.signIn('maya', '/hours?range=period');

  await expect(phone.getText('You can confirm once your Feb 1 correction is decided.')).toBeVisible();
  await expect(phone.getButton('Confirm for payroll')).toBeDisabled();
});

test('a manager’s added entry clears the member’s confirmation', async ({ phone, secondPhone, company }) => {
  await company.setTime('2027-02-14 10:00');
  const { memberId } = await company.punchShift('maya', MONDAY_SHIFT);
  await phone.signIn('maya', '/hours?range=period');
  await phone.pressButton('Confirm for payroll');
  await expect(phone.getText('8 h 00 min, confirmed Feb 14')).toBeVisible();

  await secondPhone.signIn('dana', `/members/${memberId}/timesheet`);
  await secondPhone.pressButton('Add shift on Fri, Feb 12');
  await secondPhone.pickDateTime('Start', '22:00');
  await secondPhone.pickDateTime('End', '02:00');
  await secondPhone.getField('Reason').fill('Covered the night delivery');
  await secondPhone.pressButton('Save entry');

  await expect(phone.getText('Confirming tells payroll that 12 h 00 min is right.')).toBeVisible();
});

test('a queued clock-out leaves a manager’s end and prefills a correction', async ({ phone, secondPhone, company }) => {
  await company.setTime('2027-02-01 16:00');
  const entry = await company.punchShift('maya', { start: MONDAY_SHIFT.start });
  await phone.signIn('maya');
  await expect(phone.getButton('Clock out')).toBeVisible();
  await phone.control('setOnline', false);
  await phone.setTime('2027-02-01 16:00');
  await phone.pressButton('Clock out');
  await expect(phone.getButton('Clock in')).toBeVisible();
  await phone.setTime('2027-02-01 17:00');
  await secondPhone.signIn('dana', `/entries/${entry.id}`);
  await secondPhone.pressButton('Edit entry');
  await secondPhone.pickDateTime('End', '16:30');
  await secondPhone.getField('Reason').fill('Left with the last truck');
  await secondPhone.pressButton('Save entry');
  await expect(secondPhone.getText('End added, 16:30')).toBeVisible();

  await phone.control('setOnline', true);
  await phone.selectTab('Hours');
  await phone.pressButton(/08:00 – 16:30.*Check times/s);
  await phone.pressButton('Request correction');

  await expect(phone.getButton('End: 16:00')).toBeVisible();
});

test('a missing clock-out counts once its end is approved', async ({ phone, company }) => {
  await company.setTime('2027-02-02 09:00');
  const entry = await company.punchShift('maya', { start: MONDAY_SHIFT.start });
  await phone.signIn('maya', `/entries/${entry.id}`);
  await phone.pressButton('Add clock-out time');
  await phone.pickDateTime('End', '16:00');
  await phone.getField('Reason').fill('My phone died');
  await phone.pressButton('Send request');
  await expect(phone.getText('Requested change')).toBeVisible();

  const dana = await company.connectAs('dana');
  const { pendingCorrectionId: id = '' } = (await dana.get('/entries/{id}', { path: { id: entry.id } })).entry;
  await dana.post('/requests/{id}/decision', { path: { id }, body: { decision: 'approve' } });

  await expect(phone.getText('End added, 16:00')).toBeVisible();
  await expect(phone.getText('8 h 00 min')).toBeVisible();
});
