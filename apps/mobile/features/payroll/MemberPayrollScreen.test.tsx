import { fireEvent, screen } from '@testing-library/react-native';

import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { createTestMember } from '../../../../dev/mobile/standins/server/records';
import { createPayrollApp } from '../../../../dev/mobile/testing/payrollApp';
import { pressButton, renderApp } from '../../../../dev/mobile/testing/renderApp';

async function savePayrollId(failure: ProblemResponse): Promise<void> {
  const app = await createPayrollApp();
  const member = createTestMember({ id: 'luis' });
  app.server.route('get', '/members/{id}/overview', () => ({
    member,
    hasSite: true,
    hasSchedule: true,
    periods: [],
  }));
  app.server.route('patch', '/members/{id}', () => {
    throw failure;
  });
  await renderApp(app, '/members/luis/payroll');
  fireEvent.changeText(await screen.findByLabelText('Payroll ID'), '0042');
  await pressButton('Save');
}

test('keep their input after a failed save', async () => {
  await savePayrollId(new ProblemResponse(500, 'internal'));

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('0042')).toBeOnTheScreen();
});

test('explain a payroll id that another member has', async () => {
  const code = 'payroll_id_taken';

  await savePayrollId(new ProblemResponse(409, code, { errors: [{ field: 'payrollId', code, detail: code }] }));

  expect(await screen.findByText('Someone else already has this payroll ID.')).toBeOnTheScreen();
});
