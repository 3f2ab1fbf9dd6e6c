import type { Company } from './support/Company';
import { expect, parseLocalTime, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function listStoredEntries(company: Company) {
  const api = await company.connectAs('maya');
  return (await api.get('/entries', { query: { from: '2027-02-01', to: '2027-02-01' } })).items;
}

async function arriveForShift(phone: Phone): Promise<void> {
  await phone.signIn('maya');
  await expect(phone.getText('Automatic clock-in is ready')).toBeVisible();
  await phone.arriveAt('Riverside Depot');
  await expect(phone.getText('On shift')).toBeVisible();
}

test('arriving opens an automatic entry and raises a notification', async ({ phone, company }) => {
  await arriveForShift(phone);

  await expect.poll(() => listStoredEntries(company)).toMatchObject([{ source: 'auto', state: 'open' }]);
  expect(await phone.control('listNotifications')).toMatchObject([
    { title: expect.stringMatching(/^Clocked in at Riverside Depot 07:5\d$/), actionTitle: 'Undo' },
  ]);
});

test("the notification's Undo voids the entry and opens Today", async ({ phone, company }) => {
  await arriveForShift(phone);
  await phone.selectTab('Me');
  await phone.control('advanceMinutes', 8);
  const notification = (await phone.control('listNotifications')).find(({ actionTitle }) => actionTitle === 'Undo');

  await phone.control('tapNotification', notification?.id ?? '', 'action');

  await expect(phone.getText('Off')).toBeVisible();
  await expect.poll(() => listStoredEntries(company)).toMatchObject([{ state: 'voided' }]);
});

test('a 3-minute exit is ignored, and a 6-minute exit clocks out at the exit time', async ({ phone, company }) => {
  await arriveForShift(phone);
  await phone.setTime('2027-02-01 10:00');
  await phone.control('leaveSite');
  await phone.setTime('2027-02-01 10:03');
  await phone.arriveAt('Riverside Depot');
  await phone.setTime('2027-02-01 12:00');
  await expect(phone.getText('On shift')).toBeVisible();

  await phone.control('leaveSite');
  await phone.setTime('2027-02-01 12:06');

  await expect(phone.getText('Off')).toBeVisible();
  await expect
    .poll(async () => (await listStoredEntries(company)).map(({ end }) => Date.parse(end ?? '')))
    .toEqual([Date.parse(parseLocalTime('2027-02-01 12:00'))]);
});

test('punches made in airplane mode are counted, and reach the server once', async ({ phone, company }) => {
  await phone.signIn('maya');
  await expect(phone.getText('Automatic clock-in is ready')).toBeVisible();
  await phone.control('setOnline', false);
  await phone.setTime('2027-02-01 08:00');
  await phone.pressButton('Clock in');
  await expect(phone.getText('On shift')).toBeVisible();
  await phone.setTime('2027-02-01 16:00');
  await phone.pressButton('Clock out');
  await expect(phone.getText('Offline · 2')).toBeVisible();

  await phone.control('setOnline', true);

  await expect(phone.getText(/^(Offline|Not sent)/)).toHaveCount(0);
  await expect.poll(() => listStoredEntries(company)).toMatchObject([{ source: 'manual', workedMinutes: 480 }]);
});

test('Today opens from storage after a restart with no network', async ({ phone, page }) => {
  await arriveForShift(phone);
  await phone.control('setOnline', false);

  await page.reload();

  await expect(phone.getText('On shift')).toBeVisible();
});

test('allowing location later in Settings turns automatic clock-in on', async ({ phone, company }) => {
  await phone.install();
  await phone.control('updateLocation', { promptAnswer: 'whileUsing' });
  await phone.control('signIn', company.getEmail('maya'));
  await phone.pressButton('Continue');
  await expect(phone.getButton('Open Settings')).toBeVisible();

  await phone.control('changeLocationSettings', { permission: 'always' });

  await expect(phone.getText('Automatic clock-in is ready')).toBeVisible();
});
