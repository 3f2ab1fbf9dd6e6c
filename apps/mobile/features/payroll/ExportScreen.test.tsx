import { screen } from '@testing-library/react-native';

import { createPayrollApp } from '../../../../dev/mobile/testing/payrollApp';
import { pressButton, renderApp, selectOption } from '../../../../dev/mobile/testing/renderApp';

test('shares the bytes of the chosen format', async () => {
  const app = await createPayrollApp();
  const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x61]);
  app.server.route('get', '/payroll/{periodStart}/export', ({ query }) => ({
    name: `${query.format}.csv`,
    mimeType: 'text/csv',
    bytes,
  }));
  await renderApp(app, '/payroll/2027-01-18/export');

  await selectOption(/All shifts/);
  await pressButton('Share file');

  expect(app.files.sharedFiles).toEqual([{ name: 'entries.csv', mimeType: 'text/csv', bytes }]);
});

test('offers to close a period that has ended', async () => {
  const router = await renderApp(await createPayrollApp(), '/payroll/2027-01-18/export');

  await pressButton('Close period');

  expect(router.getPathname()).toBe('/payroll/2027-01-18/close');
});

test('is disabled while a member lacks a value', async () => {
  const app = await createPayrollApp();
  app.server.route('get', '/payroll/{periodStart}/export-check', () => ({
    fileName: 'hours.csv',
    members: [{ memberId: 'luis', displayName: 'Luis', codes: ['payroll_id_missing' as const] }],
    settings: [],
  }));
  await renderApp(app, '/payroll/2027-01-18/export');

  expect(await screen.findByText('No payroll ID')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share file' })).toBeDisabled();
});
