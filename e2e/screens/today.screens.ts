import { defineScreen } from '../support/defineScreen';
import { expect, parseLocalTime } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function openToday(phone: Phone, localTime: string): Promise<void> {
  await phone.signIn('maya');
  await phone.setTime(localTime);
  await phone.control('returnToApp');
  await expect(phone.getText(/^Automatic clock-in/).first()).toBeVisible();
}

async function arriveAtDepot(phone: Phone): Promise<void> {
  await openToday(phone, '2027-02-01 07:58');
  await phone.arriveAt('Riverside Depot');
  await expect(phone.getText('On shift')).toBeVisible();
}

defineScreen('today-off', async ({ phone, company }) => {
  await company.setTime('2027-02-03 07:30');
  for (const date of ['2027-02-01', '2027-02-02']) {
    await company.punchShift('maya', { start: `${date} 07:58`, end: `${date} 16:31` });
  }
  await openToday(phone, '2027-02-03 07:34');
  await expect(phone.getText('This week')).toBeVisible();
});

defineScreen('today-day-off', ({ phone }) => openToday(phone, '2027-02-06 10:00'));

defineScreen('today-on-shift', async ({ phone, company }) => {
  await company.setTime('2027-02-01 13:00');
  await company.punchShift('maya', { start: '2027-02-01 08:02', end: '2027-02-01 12:31', siteName: 'North Yard' });
  await openToday(phone, '2027-02-01 13:02');
  await phone.arriveAt('Riverside Depot');
  await phone.setTime('2027-02-01 13:06');
  await expect(phone.getButton('Undo')).toBeVisible();
});

defineScreen('today-on-break-offline', async ({ phone }) => {
  await arriveAtDepot(phone);
  await phone.control('setOnline', false);
  await phone.setTime('2027-02-01 12:01');
  await phone.pressButton('Start break');
  await expect(phone.getText('On break')).toBeVisible();
  await phone.setTime('2027-02-01 12:14');
});

defineScreen('today-pending-exit', async ({ phone }) => {
  await arriveAtDepot(phone);
  await phone.setTime('2027-02-01 16:31');
  await phone.control('leaveSite');
  await expect(phone.getButton('I’m still working')).toBeVisible();
});

defineScreen('today-switch-site', async ({ phone }) => {
  await arriveAtDepot(phone);
  await phone.pressButton('Switch site');
});

defineScreen('today-arrival-offer', async ({ phone }) => {
  await openToday(phone, '2027-02-01 07:58');
  await phone.control('updateLocation', { accuracyM: 800 });
  await phone.arriveAt('Riverside Depot');
  await expect(phone.getButton('Yes, clock in')).toBeVisible();
});

defineScreen('today-missing-clock-out', async ({ phone, company }) => {
  await company.punchShift('maya', { start: '2027-02-01 07:50' });
  await company.setTime('2027-02-02 07:55');
  await phone.signIn('maya');
  await expect(phone.getButton('Add the end time')).toBeVisible();
});

defineScreen('today-failed-punch', async ({ phone, company }) => {
  await openToday(phone, '2027-02-01 08:00');
  await phone.control('setOnline', false);
  await phone.pressButton('Clock in');
  await phone.setTime('2027-02-01 12:00');
  await phone.pressButton('Clock out');
  const [start, end] = [parseLocalTime('2027-02-01 07:30'), parseLocalTime('2027-02-01 11:30')];
  const { memberId } = await company.connectAs('maya');
  const manager = await company.connectAs('dana');
  await manager.post('/entries', { body: { id: crypto.randomUUID(), memberId, start, end, reason: 'Phone was off' } });
  await phone.control('setOnline', true);
  await expect(phone.getButton('Fix my hours').first()).toBeVisible();
});

defineScreen('today-location-refused', async ({ phone }) => {
  await openToday(phone, '2027-02-01 07:58');
  await phone.control('changeLocationSettings', { permission: 'whileUsing' });
  await expect(phone.getButton('Open Settings')).toBeVisible();
});

defineScreen('today-long-names', async ({ phone, company }) => {
  const { id } = await company.findSite('Riverside Depot');
  const name = 'Riverside Regional Cold Storage and Distribution Depot, Building 14';
  await (await company.connectAs('dana')).patch('/sites/{id}', { path: { id }, body: { name } });
  await company.punchShift('maya', {
    start: '2027-01-31 20:00',
    breaks: [['2027-02-01 01:00', '2027-02-01 01:30']],
    siteName: name,
  });
  await phone.signIn('maya');
  await expect(phone.getText('On shift')).toBeVisible();
});

defineScreen('today-first-load-failed', async ({ phone }) => {
  await phone.breakRequests(/^\/(me\/shift-state|hours)/, 'serverError');
  await phone.signIn('maya');
  await expect(phone.getText(/^Connect to the internet once/)).toBeVisible();
});

defineScreen('today-unknown-zone', async ({ phone, company }) => {
  const timezone = 'America/Lima';
  await (await company.connectAs('dana')).patch('/organization', { body: { timezone } });
  await phone.page.addInitScript((missingName) => {
    Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
      construct(target, [locale, options]) {
        if (options?.timeZone === missingName) throw new RangeError(`invalid time zone ${missingName}`);
        return new target(locale, options);
      },
    });
  }, timezone);
  await phone.signIn('maya');
  await expect(phone.getText(/^This phone doesn’t know Lima time/)).toBeVisible();
});
