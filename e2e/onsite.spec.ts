import { expect, test } from './support/fixtures';

test.use({ startTime: '2027-02-01 08:20' });

test('lists two staff on shift under their site with since-times', async ({ phone, company }) => {
  await company.punchShift('maya', { start: '2027-02-01 07:51' });
  await company.punchShift('luis', { start: '2027-02-01 08:04' });

  await phone.signIn('dana', '/onsite');

  await expect(phone.page.getByRole('heading', { name: 'Riverside Depot' })).toBeVisible();
  await expect(phone.page.getByLabel('2 people clocked in')).toBeVisible();
  await expect(phone.getButton(/Maya Chen/)).toContainText('Since 07:51');
  await expect(phone.getButton(/Luis Romero/)).toContainText('Since 08:04');
});

test('shows an automatic clock-in on an open screen with no refresh', async ({ phone, secondPhone }) => {
  await secondPhone.signIn('maya');
  await phone.signIn('dana', '/onsite');
  await expect(phone.getText(/^Live · updated/)).toBeVisible();
  await expect(phone.getButton(/Maya Chen/)).toContainText('Due 08:00');

  await secondPhone.arriveAt('Riverside Depot');

  // The assertion's timeout is shorter than the screen's one-minute refetch, so only a live update can pass it.
  await expect(phone.getButton(/Maya Chen/)).toContainText(/Since 08:2\d/);
});

test('shows a clock-in that it missed while offline', async ({ phone, company }) => {
  await phone.signIn('dana', '/onsite');
  await expect(phone.getText(/^Live · updated/)).toBeVisible();
  await phone.control('setOnline', false);
  await expect(phone.getText(/^Updated/)).toBeVisible();

  await company.punchShift('maya', { start: '2027-02-01 08:10' });
  await phone.control('setOnline', true);

  await expect(phone.getButton(/Maya Chen/)).toContainText('Since 08:10');
});

test('takes the manager tabs from a demoted manager with no refresh', async ({ phone, company }) => {
  const dana = await company.connectAs('dana');
  const path = { id: (await company.connectAs('luis')).memberId };
  await dana.patch('/members/{id}', { path, body: { role: 'manager' } });
  await phone.signIn('luis', '/onsite');
  await expect(phone.getText(/^Live · updated/)).toBeVisible();

  await dana.patch('/members/{id}', { path, body: { role: 'staff' } });

  await expect(phone.page.getByRole('tab')).toHaveCount(4);
});
