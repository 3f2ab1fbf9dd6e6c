import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { TimeEntry } from '@arrivo/api-client';

import type { Company } from './support/Company';
import { expect, parseLocalTime, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const PAYROLL_URL = '/team?section=payroll';

/** Gives Maya 39 hours in the first week of February, and returns her 7-hour Friday. */
async function punchFirstWeek(company: Company) {
  for (const day of ['01', '02', '03', '04']) {
    await company.punchShift('maya', { start: `2027-02-${day} 08:00`, end: `2027-02-${day} 16:00` });
  }
  return company.punchShift('maya', { start: '2027-02-05 08:00', end: '2027-02-05 15:00' });
}

/** Asks, as Maya, to move the end of `friday` from 15:00 to 18:00. */
async function requestLateEnd(company: Company, friday: TimeEntry): Promise<void> {
  const maya = await company.connectAs('maya');
  await maya.post('/corrections', {
    body: {
      id: randomUUID(),
      timeEntryId: friday.id,
      proposedStart: friday.start,
      proposedEnd: parseLocalTime('2027-02-05 18:00'),
      proposedBreaksMin: 0,
      reason: 'Stayed to unload a late truck.',
    },
  });
}

async function selectFormat(phone: Phone, formatName: string): Promise<void> {
  await phone.page.getByRole('radio', { name: formatName }).click();
}

async function shareFile(phone: Phone): Promise<{ name: string; text: string }> {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.pressButton('Share file')]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

async function closeAndExport(phone: Phone, formatName: string): Promise<string> {
  await phone.pressButton('Close period');
  await phone.pressButton('Close anyway');
  await selectFormat(phone, formatName);
  const { text } = await shareFile(phone);
  await phone.pressButton('Back');
  return text;
}

test('a correction between two payrolls is paid once, with the second', async ({ phone, company }) => {
  await company.setTime('2027-02-15 09:00');
  const [dana, maya] = [await company.connectAs('dana'), await company.connectAs('maya')];
  await dana.patch('/organization', { body: { overtimeRule: 'weekly' } });
  const worker = { payrollId: '0042', firstName: 'Maya', lastName: 'Chen' };
  await dana.patch('/members/{id}', { path: { id: maya.memberId }, body: worker });
  const friday = await punchFirstWeek(company);
  await phone.signIn('dana', PAYROLL_URL);

  const firstFile = await closeAndExport(phone, 'Gusto');
  expect(firstFile).toContain('Chen,Maya,,0042,39.00,0.00,0.00');

  await phone.setTime('2027-03-01 09:00');
  await company.punchShift('maya', { start: '2027-02-16 08:00', end: '2027-02-16 16:00' });
  await requestLateEnd(company, friday);
  await phone.pressButton(/Maya Chen.*Correction/);
  await phone.pressButton(/^Approve/);
  await expect(phone.getText('All caught up')).toBeVisible();
  await phone.install(PAYROLL_URL);
  await expect(phone.getText(/^\+1 h 00 min regular\s\+2 h 00 min overtime$/)).toBeVisible();

  expect(await closeAndExport(phone, 'Gusto')).toContain('Chen,Maya,,0042,9.00,2.00,0.00');

  await phone.pressButton('Earlier pay period');
  await expect(phone.getText('Pay period Feb 1 – 14')).toBeVisible();
  await phone.pressButton('Export');
  await selectFormat(phone, 'Gusto');
  expect((await shareFile(phone)).text).toBe(firstFile);
});

test('an admin supplies the values that an export lacks, from the export screen', async ({ phone, company }) => {
  await company.setTime('2027-02-15 09:00');
  const [dana, maya] = [await company.connectAs('dana'), await company.connectAs('maya')];
  await dana.patch('/members/{id}', { path: { id: maya.memberId }, body: { payrollId: '' } });
  await punchFirstWeek(company);
  await phone.signIn('dana', '/payroll/2027-02-01/export');
  await selectFormat(phone, 'ADP');
  await expect(phone.getButton('Share file')).toBeDisabled();

  await phone.pressButton(/No company code/);
  await phone.getField('Company code').fill('HB');
  await phone.pressButton('Save');
  await phone.pressButton(/Maya Chen.*No payroll ID/);
  await phone.getField('Payroll ID').fill('0042');
  await phone.pressButton('Save');

  const { name, text } = await shareFile(phone);
  expect(name).toBe('PRHB_EPI.csv');
  expect(text).toContain('HB,20270214,0042,39.00,0.00,,');
});

test('the export screen opens on the format that was last shared', async ({ phone, company }) => {
  await company.setTime('2027-02-15 09:00');
  await punchFirstWeek(company);
  await phone.signIn('dana', '/payroll/2027-02-01/export');
  await selectFormat(phone, 'All shifts');
  await shareFile(phone);

  await phone.install('/payroll/2027-02-01/export');

  await expect(phone.page.getByRole('radio', { name: 'All shifts' })).toBeChecked();
});

test('the close summary leads back to the people who have not confirmed', async ({ phone, company }) => {
  await company.setTime('2027-02-15 09:00');
  await punchFirstWeek(company);
  await phone.signIn('dana', PAYROLL_URL);
  await phone.pressButton('Close period');

  await phone.pressButton(/Not confirmed/);

  await expect(phone.getText('Remind 1')).toBeVisible();
});

test('the close summary opens Approvals for a pending correction', async ({ phone, company }) => {
  await company.setTime('2027-02-15 09:00');
  await requestLateEnd(company, await punchFirstWeek(company));
  await phone.signIn('dana', PAYROLL_URL);
  await phone.pressButton('Close period');

  await phone.pressButton(/Corrections waiting for you/);

  await expect(phone.getText('1 waiting for you')).toBeVisible();
});

test('a reminder reaches the member who has not confirmed', async ({ phone, company }) => {
  await company.setTime('2027-02-14 09:00');
  await punchFirstWeek(company);
  await phone.signIn('dana', PAYROLL_URL);

  await phone.pressButton('Remind 1');

  await expect(phone.getText('Reminder sent to 1 person')).toBeVisible();
  const inbox = await (await company.connectAs('maya')).get('/notifications');
  expect(inbox.items.map((item) => item.kind)).toContain('confirmReminder');
});
