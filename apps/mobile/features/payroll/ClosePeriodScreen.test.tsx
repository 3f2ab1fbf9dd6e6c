import { screen } from '@testing-library/react-native';

import { createPayrollApp, createPayrollMember } from '../../../../dev/mobile/testing/payrollApp';
import { pressButton, renderApp } from '../../../../dev/mobile/testing/renderApp';

test('names what is unresolved', async () => {
  await renderApp(await createPayrollApp(), '/payroll/2027-01-18/close');

  expect(await screen.findByText(/Luis\s+Their hours count/)).toBeOnTheScreen();
});

test('opens the entry editor for the only missing clock-out', async () => {
  const issue = { kind: 'missingClockOut', count: 1, workDate: '2027-01-20', timeEntryId: 'entry-1' } as const;
  const app = await createPayrollApp({ members: [createPayrollMember('Sam', { issues: [issue] })] });
  const router = await renderApp(app, '/payroll/2027-01-18/close');

  await pressButton(/Missing clock-outs/);

  expect(router.getPathname()).toBe('/entry-edit');
  expect(router.getSearchParams()).toMatchObject({ memberId: 'sam', entryId: 'entry-1' });
});

test('leads to the export', async () => {
  const router = await renderApp(await createPayrollApp(), '/payroll/2027-01-18/close');

  await pressButton('Close anyway');

  expect(router.getPathname()).toBe('/payroll/2027-01-18/export');
});

test('is disabled with a reason until the period has ended', async () => {
  await renderApp(await createPayrollApp({ status: 'lastDay' }), '/payroll/2027-01-18/close');

  expect(await screen.findByRole('button', { name: 'Close anyway' })).toBeDisabled();
  expect(screen.getByText('You can close this period after its last day.')).toBeOnTheScreen();
});
