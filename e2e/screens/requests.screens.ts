import { randomUUID } from 'node:crypto';

import type { TimeOffInput } from '@arrivo/api-client';

import type { Company } from '../support/Company';
import { defineScreen } from '../support/defineScreen';
import { expect, parseLocalTime } from '../support/fixtures';

const LONG_NAME = 'Luis Fernando Romero de la Cruz y Villanueva';

/** Gives Maya decided and pending requests of every kind, and Luis a long name and overlapping time off. */
async function seedRequests(company: Company): Promise<void> {
  const [dana, maya, luis] = await Promise.all([
    company.connectAs('dana'),
    company.connectAs('maya'),
    company.connectAs('luis'),
  ]);
  const requestTimeOff = (api: typeof maya, input: Omit<TimeOffInput, 'id'>) =>
    api.post('/time-off', { body: { id: randomUUID(), ...input } });
  const decideRequest = ({ id }: { id: string }, decision: 'approve' | 'reject', note?: string) =>
    dana.post('/requests/{id}/decision', { path: { id }, body: { decision, note } });

  await luis.patch('/me', { body: { displayName: LONG_NAME } });
  await decideRequest(
    await requestTimeOff(luis, { type: 'unpaid', startDate: '2027-02-01', endDate: '2027-02-12' }),
    'approve',
  );
  await decideRequest(
    await requestTimeOff(maya, { type: 'vacation', startDate: '2027-03-15', endDate: '2027-03-19' }),
    'approve',
    'Enjoy the trip!',
  );
  await decideRequest(
    await requestTimeOff(maya, { type: 'other', startDate: '2027-02-26', endDate: '2027-02-26' }),
    'reject',
    'That is inventory day. Any other Friday works.',
  );
  await requestTimeOff(maya, {
    type: 'vacation',
    startDate: '2027-02-11',
    endDate: '2027-02-15',
    note: 'My sister’s wedding.',
  });

  const depot = await company.findSite('Riverside Depot');
  const site = { name: 'Harbor Warehouse', addressText: '14 Quay Street, Gate B', radiusM: 200 };
  await maya.post('/site-requests', { body: { id: randomUUID(), ...site, lat: depot.lat, lng: depot.lng + 0.003 } });

  const entry = await company.punchShift('maya', { start: '2027-01-28 13:02', end: '2027-01-28 16:15' });
  const correction = {
    siteId: depot.id,
    proposedBreaksMin: 0,
    proposedStart: entry.start,
    proposedEnd: parseLocalTime('2027-01-28 17:00'),
  };
  await maya.post('/corrections', {
    body: {
      id: randomUUID(),
      ...correction,
      timeEntryId: entry.id,
      reason: 'Drove the last delivery to the customer after leaving.',
    },
  });
  await luis.post('/corrections', { body: { id: randomUUID(), ...correction, reason: 'Left my phone at home.' } });
}

function defineSeededScreen(
  name: string,
  person: string,
  url: string,
  expectedText: string | RegExp,
  buttonName?: string,
) {
  defineScreen(name, async ({ phone, company }) => {
    await seedRequests(company);
    await phone.signIn(person, url);
    if (buttonName) await phone.pressButton(buttonName);
    await expect(phone.getText(expectedText).first()).toBeVisible();
  });
}

defineSeededScreen('requests-list', 'maya', '/requests', 'Harbor Warehouse');
defineSeededScreen('requests-inbox', 'maya', '/inbox', 'Time off rejected');
defineSeededScreen('approvals-corrections', 'dana', '/approvals', LONG_NAME);
defineSeededScreen('approvals-time-off', 'dana', '/approvals?kind=timeOff', 'Also off');
defineSeededScreen('approvals-sites', 'dana', '/approvals?kind=site', 'Overlaps Riverside Depot');
defineSeededScreen('approvals-comment', 'dana', '/approvals', 'Maya Chen will see it.', 'Add a comment: Maya Chen');
defineSeededScreen('approvals-upcoming', 'dana', '/upcoming-time-off', 'Maya Chen');
defineSeededScreen('approvals-shorten', 'dana', '/upcoming-time-off', 'Save new dates', 'Shorten or cancel: Maya Chen');

const LIST_SCREENS = [
  { name: 'requests', person: 'maya', url: '/requests', apiPath: /^\/requests$/, emptyTitle: 'No requests yet' },
  {
    name: 'requests-inbox',
    person: 'maya',
    url: '/inbox',
    apiPath: /^\/notifications$/,
    emptyTitle: 'Nothing here yet',
  },
  { name: 'approvals', person: 'dana', url: '/approvals', apiPath: /^\/requests$/, emptyTitle: 'All caught up' },
];

for (const { name, person, url, apiPath, emptyTitle } of LIST_SCREENS) {
  defineScreen(`${name}-empty`, async ({ phone }) => {
    await phone.signIn(person, url);
    await expect(phone.getText(emptyTitle)).toBeVisible();
  });

  defineScreen(`${name}-loading`, async ({ phone }) => {
    await phone.breakRequests(apiPath, 'hang');
    await phone.signIn(person, url);
    await expect(phone.page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  });

  defineScreen(`${name}-error`, async ({ phone }) => {
    await phone.breakRequests(apiPath, 'serverError');
    await phone.signIn(person, url);
    await expect(phone.getText('That didn’t load')).toBeVisible();
  });
}

defineScreen('requests-offline', async ({ phone, company }) => {
  await seedRequests(company);
  await phone.signIn('maya', '/requests');
  await expect(phone.getText('Harbor Warehouse')).toBeVisible();
  await phone.control('setOnline', false);
  await phone.pressButton(/^Withdraw: Harbor Warehouse/);
  await phone.pressButton('Withdraw request');
  await expect(phone.getText(/^You’re offline/)).toBeVisible();
});

defineScreen('requests-time-off-form', async ({ phone }) => {
  await phone.signIn('maya', '/time-off');
  await phone.pickDateTime('First day', '2027-02-11');
  await phone.pickDateTime('Last day', '2027-02-19');
  await expect(phone.getText('You’re scheduled for 7 shifts then.')).toBeVisible();
});

defineScreen('requests-time-off-errors', async ({ phone }) => {
  await phone.signIn('maya', '/time-off');
  await phone.pressButton('Send request');
  await expect(phone.getText('Choose a day.').first()).toBeVisible();
});

defineScreen('requests-site-form', async ({ phone }) => {
  await phone.signIn('maya', '/site-request');
  await phone.getField('Name').fill('Harbor Warehouse');
  await phone.getField('Address').fill('14 Quay Street, Gate B');
  await phone.getField('Radius').fill('200');
  await phone.pressButton('Use my location');
  await expect(phone.getText('Tap the map to move the pin')).toBeVisible();
});

defineScreen('requests-site-errors', async ({ phone }) => {
  await phone.signIn('maya', '/site-request');
  await phone.getField('Radius').fill('600');
  await phone.pressButton('Send request');
  await expect(phone.getText('Give the site a name.')).toBeVisible();
});
