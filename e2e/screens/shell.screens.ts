import { defineScreen } from '../support/defineScreen';
import { expect } from '../support/fixtures';

defineScreen('shell-not-found', async ({ phone }) => {
  await phone.signIn('maya', '/unknown');
  await expect(phone.getText('This page doesn’t exist')).toBeVisible();
});
