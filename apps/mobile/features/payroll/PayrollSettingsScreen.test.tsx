import { fireEvent, screen } from '@testing-library/react-native';

import { createPayrollApp } from '../../../../dev/mobile/testing/payrollApp';
import { pressButton, renderApp, selectOption } from '../../../../dev/mobile/testing/renderApp';

test('propose 20 paid break minutes with an overtime rule', async () => {
  const app = await createPayrollApp();
  await renderApp(app, '/payroll-settings');

  await selectOption(/California/);
  await pressButton('Save');

  expect(app.server.listRequests('patch', '/organization')[0]?.body).toMatchObject({
    overtimeRule: 'california',
    maxPaidBreakMinutes: 20,
  });
});

test('withdraw the proposal when overtime is turned off again', async () => {
  await renderApp(await createPayrollApp(), '/payroll-settings');

  await selectOption(/California/);
  await selectOption(/No overtime/);

  expect(screen.getByDisplayValue('0')).toBeOnTheScreen();
});

test('accept a threshold with a decimal comma', async () => {
  const app = await createPayrollApp();
  await renderApp(app, '/payroll-settings');

  await selectOption(/Weekly/);
  fireEvent.changeText(screen.getByLabelText('Overtime starts after'), '37,5');
  await pressButton('Save');

  expect(app.server.listRequests('patch', '/organization')[0]?.body).toMatchObject({
    weeklyOvertimeThresholdMinutes: 2250,
  });
});

test('refuse a threshold longer than a week', async () => {
  await renderApp(await createPayrollApp(), '/payroll-settings');

  await selectOption(/Weekly/);
  fireEvent.changeText(screen.getByLabelText('Overtime starts after'), '169');
  await pressButton('Save');

  expect(await screen.findByText('Enter 1 to 168 hours.')).toBeOnTheScreen();
});

test('are closed to a manager who is not an admin', async () => {
  await renderApp(await createPayrollApp({}, { isAdmin: false }), '/payroll-settings');

  expect(await screen.findByText('Only admins change settings')).toBeOnTheScreen();
});
