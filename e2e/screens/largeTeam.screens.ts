import { defineScreen } from '../support/defineScreen';
import { expect, test } from '../support/fixtures';

test.use({ organizationKind: 'large', startTime: '2027-02-01 10:00' });

defineScreen('large-payroll', async ({ phone }) => {
  await phone.signIn('dana', '/team?section=payroll');
  await expect(phone.getButton('Export')).toBeVisible();
});

defineScreen('large-onsite-map', async ({ phone }) => {
  await phone.signIn('dana', '/onsite');
  await phone.pressButton('Show map');
});
