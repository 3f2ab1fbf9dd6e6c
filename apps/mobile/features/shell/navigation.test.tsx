import { screen } from '@testing-library/react-native';

import { createSignedInApp, createTestApp, renderApp } from '../../../../dev/mobile/testing/renderApp';

test('sends a signed-out visitor to sign-in', async () => {
  const router = await renderApp(createTestApp(), '/hours');

  expect(router.getPathname()).toBe('/sign-in');
});

test('shows four tabs to staff', async () => {
  await renderApp(await createSignedInApp(), '/me');

  expect(await screen.findAllByRole('tab')).toHaveLength(4);
});

test('shows seven tabs to a manager', async () => {
  await renderApp(await createSignedInApp({ role: 'manager' }), '/me');

  expect(await screen.findAllByRole('tab')).toHaveLength(7);
});

test.each(['/team', '/import'])('turns staff back from %s', async (url) => {
  const router = await renderApp(await createSignedInApp(), url);

  expect(router.getPathname()).toBe('/');
});

test('explains an unknown link', async () => {
  await renderApp(await createSignedInApp(), '/unknown');

  expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
});

test('shows the error screen when storage cannot be read, instead of signing out', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = createTestApp();
  app.storage.isLocked = true;

  await renderApp(app);

  expect(await screen.findByText('Your punches are safe on this phone.')).toBeOnTheScreen();
});
