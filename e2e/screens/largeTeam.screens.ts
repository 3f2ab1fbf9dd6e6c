import { defineScreen } from '../support/defineScreen';
import { expect, test } from '../support/fixtures';

test.use({ organizationKind: 'large', startTime: '2027-02-01 10:00' });

defineScreen('large-payroll', async ({ phone }) => {
  await phone.signIn('dana', '/team?section=payroll');
  await expect(phone.getButton('Export')).toBeVisible();
});

defineScreen('large-onsite-late', async ({ phone }) => {
  await phone.signIn('dana', '/onsite');
  await phone.page.getByRole('radio', { name: /^Not in yet/ }).click();
  await expect(phone.getText('Scheduled, not in yet')).toBeVisible();
});

defineScreen('large-onsite-map', async ({ phone }) => {
  await phone.signIn('dana', '/onsite');
  await phone.pressButton('Show map');
});
