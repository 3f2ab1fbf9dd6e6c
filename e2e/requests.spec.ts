import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';

test('registers no region and records nothing on a day of approved time off', async ({
  phone,
  secondPhone,
  company,
}) => {
  await phone.signIn('maya', '/requests');
  await expect.poll(() => phone.control('listRegionIds')).not.toEqual([]);
  await phone.pressButton('Time off');
  await phone.pickDateTime('First day', '2027-02-01');
  await phone.pressButton('Send request');
  await expect(phone.getText('Pending')).toBeVisible();

  await secondPhone.signIn('dana', '/approvals');
  await secondPhone.pressButton('Approve: Maya Chen');

  await expect(phone.getText('Approved')).toBeVisible();
  await expect.poll(() => phone.control('listRegionIds')).toEqual([]);
  await phone.arriveAt('Riverside Depot');
  await phone.control('runBackgroundTask');
  const maya = await company.connectAs('maya');
  expect((await maya.get('/entries', { query: { from: '2027-02-01', to: '2027-02-01' } })).items).toEqual([]);
  expect(await phone.control('listNotifications')).toEqual([]);
});

test('refuses a radius of 600 m, and offers an approved site of 200 m on Today', async ({ phone, secondPhone }) => {
  await phone.signIn('maya', '/requests');
  await phone.pressButton('New site');
  await phone.getField('Coordinates').fill('40.68, -74.02');
  await phone.getField('Name').fill('Harbor Warehouse');
  await phone.getField('Radius').fill('600');
  await phone.pressButton('Send request');
  await expect(phone.getText('Enter a radius from 50 to 500 m.')).toBeVisible();

  await phone.getField('Radius').fill('200');
  await phone.pressButton('Send request');
  await expect(phone.getText('Pending')).toBeVisible();
  await secondPhone.signIn('dana', '/approvals');
  await secondPhone.pressButton('Approve: Maya Chen');

  await expect(phone.getText('Approved')).toBeVisible();
  await phone.selectTab('Today');
  await phone.pressButton('Other site');
  await expect(phone.getText('Harbor Warehouse')).toBeVisible();
});

test('opens a request from the inbox and delivers the rejection with its comment', async ({ phone, company }) => {
  await phone.signIn('dana', '/requests');
  const maya = await company.connectAs('maya');
  await maya.post('/time-off', {
    body: { id: randomUUID(), type: 'vacation', startDate: '2027-02-08', endDate: '2027-02-12' },
  });

  await phone.pressButton('Inbox, 1 unread');
  await phone.pressButton(/Time off to review/);
  await expect(phone.getText('Removes 5 shifts · 42 h 30 min')).toBeVisible();
  await phone.pressButton('Reject: Maya Chen');
  await phone.getField('Comment').fill('Inventory week');
  await phone.pressButton('Reject request');

  await expect(phone.getText('Nothing waiting for you')).toBeVisible();
  expect(await company.readEmail('maya', /Comment: .*/)).toBe('Comment: “Inventory week”');
});
