import { readFile } from 'node:fs/promises';

import { expect, parseLocalTime, test } from './support/fixtures';
import { punchShiftOffline, removeMember, signInWithCode } from './support/signInSteps';

test('an invited person signs in from the email and reaches Permissions, then an empty Today', async ({
  phone,
  company,
  page,
}) => {
  const manager = await company.connectAs('dana');
  await manager.post('/invitations', { body: { email: company.getEmail('noor'), role: 'staff' } });
  await page.goto(company.server.baseUrl + (await company.readEmail('noor', /\/invite\/\S+/)));
  const appLink = await page.getByRole('link', { name: 'Open Arrivo' }).getAttribute('href');

  await phone.install(appLink?.replace('arrivo:/', ''));
  await expect(phone.getField('Email')).toHaveValue(company.getEmail('noor'));
  await signInWithCode(phone, company, 'noor');

  await expect(phone.getText('Clock in by walking in')).toBeVisible();
  await phone.pressButton('I’ll clock in by hand');
  await expect(phone.getText('Off')).toBeVisible();
  await expect(phone.getButton('Clock in')).toBeVisible();
});

test('an email without an invitation cannot sign in', async ({ phone, company }) => {
  await phone.install();

  await phone.getField('Email').fill(company.getEmail('unknown'));
  await phone.pressButton('Send code');

  await expect(phone.getText('No active invitation for this email.')).toBeVisible();
});

test('a removed member is signed out and their data is wiped', async ({ phone, company, page }) => {
  await phone.signIn('maya');
  await expect.poll(() => phone.control('listRegionIds')).not.toEqual([]);

  await removeMember(company, 'maya');

  await expect(phone.getText(/^You were signed out/)).toBeVisible();
  await expect.poll(() => phone.control('listRegionIds')).toEqual([]);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/maya|Riverside|eyJ/i);
});

test('punches queued when the session expires arrive with their times after signing in again', async ({
  phone,
  company,
}) => {
  await phone.signIn('maya');
  await punchShiftOffline(phone);
  await phone.setTime('2027-05-10 09:00');

  await phone.control('setOnline', true);
  await expect(phone.getText('4 punches weren’t sent')).toBeVisible();
  await signInWithCode(phone, company, 'maya');

  const api = await company.connectAs('maya');
  const listEntries = async () =>
    (await api.get('/entries', { query: { from: '2027-02-01', to: '2027-02-01' } })).items;
  await expect.poll(listEntries).toMatchObject([{ state: 'closed', workedMinutes: 225 }]);
  expect(Date.parse((await listEntries())[0]?.start ?? '')).toBe(Date.parse(parseLocalTime('2027-02-01 08:00')));
});

test('a device is signed out from another one', async ({ phone, secondPhone }) => {
  await secondPhone.signIn('maya');
  await phone.signIn('maya', '/devices');

  await phone.pressButton(/^Sign out ./);
  await phone.pressButton('Sign out');

  await expect(phone.getText('No other devices')).toBeVisible();
  await expect(secondPhone.getText(/^You were signed out/)).toBeVisible();
});

test('the export offers a JSON file with the profile, entries and requests', async ({ phone, company, page }) => {
  await company.punchShift('maya', { start: '2027-01-29 08:00', end: '2027-01-29 16:00' });
  const timeOff = {
    id: crypto.randomUUID(),
    startDate: '2027-02-08',
    endDate: '2027-02-12',
    type: 'vacation',
  } as const;
  await (await company.connectAs('maya')).post('/time-off', { body: timeOff });
  await phone.signIn('maya', '/me');
  await phone.pressButton(/^My data/);

  const [download] = await Promise.all([page.waitForEvent('download'), phone.pressButton('Export my data')]);

  expect(download.suggestedFilename()).toBe('arrivo-data-2027-02-01.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    profile: { email: company.getEmail('maya') },
    entries: [{ workedMinutes: 480 }],
    punches: [{ kind: 'in' }, { kind: 'out' }],
    timeOff: [timeOff],
  });
});

test('deleting the account signs out and leaves the employer the name without the email', async ({
  phone,
  company,
}) => {
  const { memberId } = await company.connectAs('maya');
  await phone.signIn('maya', '/delete-account');

  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete');

  await expect(phone.getText('Your account was deleted')).toBeVisible();
  await expect(phone.getText(/^You were signed out/)).toBeHidden();
  const member = await (await company.connectAs('dana')).get('/members/{id}', { path: { id: memberId } });
  expect(member.displayName).toMatch(/^Maya/);
  expect(member.email).toBeUndefined();
});
