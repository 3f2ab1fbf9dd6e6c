import type { Company } from './support/Company';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { signInWithCode } from './support/signInSteps';

async function openMember(phone: Phone, displayName: string): Promise<void> {
  await phone.signIn('dana', '/team');
  await phone.pressButton(new RegExp(`^${displayName}`));
}

async function listShiftStarts(company: Company, person: string, date: string): Promise<string[]> {
  const { items } = await (await company.connectAs(person)).get('/shifts', { query: { from: date, to: date } });
  return items.map((shift) => shift.start);
}

test.describe('a new organization', () => {
  test.use({ organizationKind: 'empty' });

  test('reaches its first automatic clock-in using only the screens', async ({ phone, secondPhone, company }) => {
    test.slow();
    await test.step('the owner signs in', async () => {
      await phone.install();
      await signInWithCode(phone, company, 'dana');
      await phone.pressButton('I’ll clock in by hand');
      await phone.selectTab('Team');
    });

    await test.step('the owner adds a site', async () => {
      await phone.pressButton(/^Add your first site/);
      await phone.getField('Name').fill('Harbor Warehouse');
      await phone.getField('Coordinates').fill('40.7128, -74.0060');
      await phone.pressButton('Save site');
      await expect(phone.getText('Nobody works here yet')).toBeVisible();
      await phone.pressButton('Back');
    });

    await test.step('the owner invites a member and schedules them at the site', async () => {
      await phone.pressButton(/^Invite your team/);
      await phone.getField('Email').fill(company.getEmail('noor'));
      await phone.pressButton('Send invitation');
      await phone.pressButton(/^Schedule/);
      await phone.pressButton('Add weekly shift');
      await phone.pickDateTime('Start', '08:00');
      await phone.pressButton(/^Site:/);
      await phone.page.getByRole('radio', { name: 'Harbor Warehouse' }).click();
      await phone.pressButton('Save');
      await expect(phone.getText('Mon – Fri')).toBeVisible();
    });

    await test.step('the member signs in and arrives', async () => {
      await secondPhone.install();
      await secondPhone.control('changeLocationSettings', { permission: 'always' });
      await secondPhone.control('changeNotificationSettings', 'granted');
      await signInWithCode(secondPhone, company, 'noor');
      await expect.poll(() => secondPhone.control('listRegionIds')).toHaveLength(1);
      await secondPhone.arriveAt('Harbor Warehouse');
    });

    const noor = await company.connectAs('noor');
    const listEntries = async () =>
      (await noor.get('/entries', { query: { from: '2027-02-01', to: '2027-02-01' } })).items;
    await expect.poll(listEntries).toMatchObject([{ source: 'auto', state: 'open', siteName: 'Harbor Warehouse' }]);
  });
});

test('staff are turned back from manager links', async ({ phone, company }) => {
  const { memberId } = await company.connectAs('luis');
  await phone.signIn('maya');

  for (const url of ['/team', `/members/${memberId}/schedule`, '/sites/new', '/settings']) {
    await phone.page.goto(url);

    await expect(phone.page.getByRole('tab', { name: /^Today/ })).toHaveAttribute('aria-selected', 'true');
    await expect(phone.page).toHaveURL('/');
  }
});

test('a copied weekly schedule replaces the other member’s shifts', async ({ phone, company }) => {
  await openMember(phone, 'Maya Chen');
  await phone.pressButton(/^Schedule/);
  await phone.pressButton(/^Mon – Fri/);
  await phone.pickDateTime('Start', '06:00');
  await phone.pressButton('Save');

  await phone.pressButton('Copy to other people');
  await phone.page.getByRole('checkbox', { name: /^Luis/ }).click();
  await phone.pressButton('Copy to 1 person');

  await expect.poll(() => listShiftStarts(company, 'luis', '2027-02-02')).toEqual(['2027-02-02T11:00:00Z']);
});

test('a removed member can be invited again', async ({ phone }) => {
  await openMember(phone, 'Maya Chen');
  await phone.pressButton('Remove from team');
  await phone.pressButton('Remove');

  await phone.pressButton('Invite again');

  await expect(phone.getText('Waiting for them to sign in')).toBeVisible();
});

test('a saved company name shows on the Team tab', async ({ phone }) => {
  await phone.signIn('dana', '/team');
  await phone.pressButton('Company settings');

  await phone.getField('Company name').fill('Renamed Freight');
  await phone.pressButton('Save');

  await expect(phone.getText('Renamed Freight')).toBeVisible();
});
