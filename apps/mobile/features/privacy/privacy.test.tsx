import type { DataExport, Session } from '@arrivo/api-client';
import { act, screen } from '@testing-library/react-native';

import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { createTestWindow } from '../../../../dev/mobile/standins/server/punchRoutes';
import { DEPOT } from '../../../../dev/mobile/standins/server/records';
import {
  createSignedInApp,
  flushUpdates,
  pressButton,
  renderApp,
  type TestApp,
} from '../../../../dev/mobile/testing/renderApp';

async function renderAt(url: string, arrange?: (app: TestApp) => unknown): Promise<TestApp> {
  const app = await createSignedInApp();
  await app.services.clock.syncNow();
  await arrange?.(app);
  await renderApp(app, url);
  return app;
}

describe('My data', () => {
  test('says until when location is on', async () => {
    await renderAt('/my-data');

    expect(await screen.findByText('Arrivo notices when you arrive or leave, until today at 17:00')).toBeOnTheScreen();
  });

  test('says when location comes back on', async () => {
    await renderAt('/my-data', (app) => {
      app.punchRecords.windows = [createTestWindow('2027-02-03')];
      return app.services.clock.syncNow();
    });

    expect(await screen.findByText('Location is off right now')).toBeOnTheScreen();
    expect(screen.getByText('Back on Wednesday at 07:00, before your shift')).toBeOnTheScreen();
  });

  test('promises no return while the permission is refused', async () => {
    await renderAt('/my-data', (app) => {
      app.location.setStatus({ permission: 'denied' });
      return app.services.clock.refreshPermissions();
    });

    expect(await screen.findByText('It stays off until automatic clocking is set up')).toBeOnTheScreen();
  });

  test('lists the position read of an automatic clock-in', async () => {
    const app = await renderAt('/my-data');

    await act(async () => app.location.moveTo(DEPOT));
    await flushUpdates();

    expect(await screen.findByText('Arrived at Riverside Depot')).toBeOnTheScreen();
    expect(screen.getByText('Mon, Feb 1 · 07:55 · Saved with your clock-in')).toBeOnTheScreen();
  });

  test('opens the full list of location checks', async () => {
    await renderAt('/my-data', async ({ services }) => {
      for (let readCount = 0; readCount < 3; readCount++) await services.clock.readPositionForSiteForm();
    });

    await pressButton('See all 3');

    expect(await screen.findByText(/never leaves this phone/)).toBeOnTheScreen();
  });

  test('offers the export to the share sheet as a dated JSON file', async () => {
    const data = { exportedAt: '2027-02-02T01:00:00Z', organizationName: 'Panadería Peña' } as DataExport;
    const app = await renderAt('/my-data', ({ server }) => server.route('get', '/me/export', () => data));

    await pressButton('Export my data');

    const [file] = app.files.sharedFiles;
    expect(file).toMatchObject({ name: 'arrivo-data-2027-02-01.json', mimeType: 'application/json' });
    expect(JSON.parse(new TextDecoder().decode(file?.bytes))).toEqual(data);
  });

  test('shares nothing and says why when the export fails', async () => {
    const app = await renderAt('/my-data');
    await act(async () => app.network.setOnline(false));

    await pressButton('Export my data');

    expect(await screen.findByText(/^Can’t reach Arrivo/)).toBeOnTheScreen();
    expect(app.files.sharedFiles).toEqual([]);
  });
});

describe('Signed-in devices', () => {
  function addSessionRoutes({ server }: TestApp): void {
    const times = { createdAt: '2027-01-04T15:00:00Z', renewedAt: '2027-01-20T15:00:00Z' };
    let items: Session[] = [
      { id: 'current', deviceName: 'Test phone', isCurrent: true, ...times },
      { id: 'tablet', deviceName: 'iPad', isCurrent: false, ...times },
    ];
    server.route('get', '/me/sessions', () => ({ items }));
    server.route('delete', '/me/sessions/{id}', ({ path }) => {
      items = items.filter(({ id }) => id !== path.id);
      return undefined;
    });
  }

  test('signs out another device after asking', async () => {
    await renderAt('/devices', addSessionRoutes);
    await pressButton('Sign out iPad');

    await pressButton('Sign out');

    expect(await screen.findByText('No other devices')).toBeOnTheScreen();
  });

  test('loads on retry after a failure', async () => {
    const app = await renderAt('/devices', ({ server }) => (server.failure = 'captivePortal'));
    await screen.findByText('You’re offline');
    app.server.failure = undefined;
    addSessionRoutes(app);

    await pressButton('Try again');

    expect(await screen.findByText('iPad')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  async function deleteAccount(): Promise<void> {
    await pressButton('Delete my account');
    await pressButton('Delete');
  }

  test('deletes the account after asking, and signs out', async () => {
    await renderAt('/delete-account', ({ server }) => server.route('delete', '/me/account', () => undefined));

    await deleteAccount();

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });

  test('tells the last admin what to do', async () => {
    const app = await renderAt('/delete-account');
    app.server.route('delete', '/me/account', () => Promise.reject(new ProblemResponse(409, 'last_admin')));

    await deleteAccount();

    expect(await screen.findByText(/^You’re the only admin/)).toBeOnTheScreen();
  });

  test('is disabled during a shift', async () => {
    await renderAt('/delete-account', ({ services }) => services.clock.clockIn());

    expect(await screen.findByText('Clock out first, so that this shift counts.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('is disabled while punches are unsent', async () => {
    await renderAt('/delete-account', async ({ network, services }) => {
      network.setOnline(false);
      await services.clock.clockIn();
      await services.clock.clockOut();
    });

    expect(await screen.findByText(/^Some punches haven’t been sent/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});
