import type { EntryRevision } from '@arrivo/api-client';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestCorrection } from '../../../../dev/mobile/standins/server/hoursRoutes';
import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { createTestEntry, createTestMember } from '../../../../dev/mobile/standins/server/records';
import { createHoursApp } from '../../../../dev/mobile/testing/hoursApp';
import { pickDateTime, pressButton, renderApp } from '../../../../dev/mobile/testing/renderApp';

const ENTRY_URL = '/entries/entry-1';

describe('entry detail', () => {
  test('shows the original time and who approved the change', async () => {
    const after = createTestEntry({ end: '2027-02-01T21:30:00Z', source: 'corrected' });
    const revision: EntryRevision = {
      id: 'revision-1',
      timeEntryId: after.id,
      kind: 'edited',
      actorId: 'dana',
      actorName: 'Dana Ortiz',
      correctionId: 'correction-1',
      before: createTestEntry(),
      after,
      createdAt: '2027-02-01T22:00:00Z',
    };
    const app = await createHoursApp([after]);
    app.hoursRecords.detailOverrides = { revisions: [revision] };

    await renderApp(app, ENTRY_URL);

    expect(await screen.findByText('End changed, 16:00 → 16:30')).toBeOnTheScreen();
    expect(screen.getByText('Approved by Dana Ortiz · Feb 1 · 17:00')).toBeOnTheScreen();
  });

  test('explains a flag in plain words', async () => {
    await renderApp(await createHoursApp([createTestEntry({ flags: ['offSite'] })]), ENTRY_URL);

    expect(await screen.findByText('The clock-in was outside the site’s area.')).toBeOnTheScreen();
  });

  test('describes the clock-in position on a phone without a map', async () => {
    const entry = createTestEntry({ clockInLat: 40.7, clockInLng: -74, clockInAccuracyM: 12.4 });
    const app = await createHoursApp([entry]);

    await renderApp(app, ENTRY_URL, { hasMap: false });

    expect(await screen.findByText('Clocked in here, accurate to 12 m')).toBeOnTheScreen();
  });

  test('clears a conflict when the member says that the times are right', async () => {
    const app = await createHoursApp([createTestEntry({ syncState: 'conflict', conflict: { reason: 'late_exit' } })]);
    app.server.route('post', '/entries/{id}/acknowledgement', () => {
      app.punchRecords.entries = [createTestEntry()];
      return createTestEntry();
    });
    await renderApp(app, ENTRY_URL);

    await pressButton('These times are right');

    await screen.findByText('Thanks. The times stay as they are.');
    expect(screen.queryByText('These times need a check')).toBeNull();
  });

  test('shows a pending correction and allows no second one', async () => {
    const app = await createHoursApp([createTestEntry({ pendingCorrectionId: 'correction-1' })]);
    app.hoursRecords.pendingCorrections = [createTestCorrection()];

    await renderApp(app, ENTRY_URL);

    expect(await screen.findByText('+45 min')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request correction' })).toBeDisabled();
  });

  test('opens offline from the saved list', async () => {
    const entry = createTestEntry({
      start: '2027-01-26T13:00:00Z',
      end: '2027-01-26T21:00:00Z',
      workDate: '2027-01-26',
    });
    const app = await createHoursApp([entry]);
    await renderApp(app, '/hours?date=2027-01-26');
    await screen.findByText('Tue, Jan 26');
    await act(async () => app.network.setOnline(false));

    await pressButton(/Tue, Jan 26/);

    expect(await screen.findByText('worked')).toBeOnTheScreen();
  });

  test('opens an entry that is not sent yet', async () => {
    const app = await createHoursApp();
    app.network.setOnline(false);
    await app.services.clock.clockIn();
    const [punch] = app.services.clock.store.getState().state.queue;

    await renderApp(app, `/entries/${punch?.deviceEventId}`);

    expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
  });

  test('says when the entry does not exist', async () => {
    await renderApp(await createHoursApp(), ENTRY_URL);

    expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
  });
});

describe('the manager’s editor', () => {
  const EDITOR_URL = '/entry-edit?memberId=luis&entryId=entry-1';

  function createManagerApp() {
    return createHoursApp([createTestEntry({ memberId: 'luis' })], { role: 'manager' });
  }

  async function enterReason(): Promise<void> {
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Checked the gate log');
  }

  test('adds an entry at the member’s only site', async () => {
    const app = await createManagerApp();
    app.server.route('get', '/members/{id}', () => createTestMember({ id: 'luis', siteIds: ['yard'] }));
    app.server.route('post', '/entries', () => createTestEntry());
    await renderApp(app, '/entry-edit?memberId=luis&date=2027-01-29');
    await pickDateTime('Start', '06:00');
    await pickDateTime('End', '14:00');
    await enterReason();

    await pressButton('Save entry');

    expect(app.server.listRequests('post', '/entries')[0]?.body).toMatchObject({
      memberId: 'luis',
      siteId: 'yard',
      start: '2027-01-29T11:00:00.000Z',
      end: '2027-01-29T19:00:00.000Z',
    });
  });

  test('saves over a newer version only after saying that the entry changed', async () => {
    const app = await createManagerApp();
    app.server.route('put', '/entries/{id}', ({ body }) => {
      if (body.version !== 2) throw new ProblemResponse(409, 'entry_changed');
      return createTestEntry();
    });
    await renderApp(app, EDITOR_URL);
    await pickDateTime('End', '16:30');
    await enterReason();
    app.punchRecords.entries = [createTestEntry({ memberId: 'luis', version: 2 })];

    await pressButton('Save entry');
    await screen.findByText(/This entry just changed/);
    await pressButton('Save entry');

    expect(await screen.findByText('Entry saved')).toBeOnTheScreen();
  });

  test('removes nothing when the manager cancels the question', async () => {
    const app = await createManagerApp();
    await renderApp(app, EDITOR_URL);
    fireEvent.press(await screen.findByRole('tab', { name: 'Remove entry' }));
    await enterReason();

    await pressButton('Remove entry');
    await pressButton('Cancel');

    expect(app.server.listRequests('post', '/entries/entry-1/void')).toEqual([]);
  });
});
