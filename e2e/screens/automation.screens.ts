import { defineScreen } from '../support/defineScreen';
import { expect } from '../support/fixtures';

defineScreen('automation-permissions', async ({ phone, company }) => {
  await phone.install();
  await phone.control('signIn', company.getEmail('maya'));
  await expect(phone.getButton('Continue')).toBeVisible();
});

defineScreen('automation-ready', async ({ phone }) => {
  await phone.signIn('maya', '/automatic-clocking');
  await expect(phone.getText('Automatic clock-in is ready')).toBeVisible();
});

defineScreen('automation-blocked', async ({ phone }) => {
  await phone.signIn('maya', '/automatic-clocking');
  await phone.control('changeLocationSettings', { permission: 'whileUsing' });
  await phone.control('changeNotificationSettings', 'denied');
  await expect(phone.getText('Needs your attention')).toBeVisible();
});
