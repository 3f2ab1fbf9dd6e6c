import type { CorrectionInput } from '@arrivo/api-client';
import { fireEvent, screen } from '@testing-library/react-native';

import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { createTestEntry } from '../../../../dev/mobile/standins/server/records';
import { createHoursApp } from '../../../../dev/mobile/testing/hoursApp';
import {
  flushUpdates,
  pickDateTime,
  pressButton,
  renderApp,
  type TestApp,
} from '../../../../dev/mobile/testing/renderApp';

const ENTRY_URL = '/correction?entryId=entry-1';
const MISSING_SHIFT_URL = '/correction?start=2027-02-01T13:00:00Z&end=2027-02-01T17:00:00Z';

async function sendRequest(buttonName = 'Send request'): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Reason'), ' Stayed late ');
  await pressButton(buttonName);
}

function listSentCorrections(app: TestApp): CorrectionInput[] {
  return app.server.listRequests('post', '/corrections').map(({ body }) => body as CorrectionInput);
}

test('shows the change in hours while the end is edited', async () => {
  await renderApp(await createHoursApp([createTestEntry()]), ENTRY_URL);

  await pickDateTime('End', '16:45');

  expect(screen.getByText('+45 min')).toBeOnTheScreen();
});

test('sends the edited times, breaks and trimmed reason', async () => {
  const app = await createHoursApp([createTestEntry()]);
  await renderApp(app, ENTRY_URL);
  await pressButton('Add a break');
  await pickDateTime('Break 1 start', '12:00');
  await pickDateTime('Break 1 end', '12:30');

  await sendRequest();

  expect(listSentCorrections(app)).toMatchObject([
    {
      timeEntryId: 'entry-1',
      proposedBreaks: [{ start: '2027-02-01T17:00:00.000Z', end: '2027-02-01T17:30:00.000Z' }],
      proposedBreaksMin: 30,
      reason: 'Stayed late',
    },
  ]);
});

test('cannot be sent until something changes', async () => {
  await renderApp(await createHoursApp([createTestEntry()]), ENTRY_URL);

  expect(await screen.findByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('shows each invalid value’s error and sends nothing', async () => {
  const app = await createHoursApp([createTestEntry()]);
  await renderApp(app, ENTRY_URL);
  await pickDateTime('End', '19:00');

  await pressButton('Send request');

  expect(screen.getByText('The end can’t be in the future.')).toBeOnTheScreen();
  expect(screen.getByText('Give a reason of 5 to 500 characters.')).toBeOnTheScreen();
  expect(listSentCorrections(app)).toEqual([]);
});

test('clears the end’s error when a change of date fixes it', async () => {
  await renderApp(await createHoursApp([createTestEntry()]), ENTRY_URL);
  await pickDateTime('End', '19:00');
  await pressButton('Send request');
  await screen.findByText('The end can’t be in the future.');

  await pickDateTime('Date', '2027-01-31');

  expect(screen.queryByText('The end can’t be in the future.')).toBeNull();
});

test('asks which time is meant in the hour that repeats', async () => {
  const entry = createTestEntry({
    start: '2026-11-01T02:00:00Z',
    end: '2026-11-01T05:30:00Z',
    workDate: '2026-10-31',
    workedMinutes: 210,
  });
  await renderApp(await createHoursApp([entry]), ENTRY_URL);

  fireEvent.press(await screen.findByRole('radio', { name: 'The second' }));

  expect(await screen.findByText('+1 h 00 min')).toBeOnTheScreen();
});

test('asks to remove a false entry', async () => {
  const app = await createHoursApp([createTestEntry()]);
  await renderApp(app, ENTRY_URL);
  fireEvent.press(await screen.findByRole('tab', { name: 'Remove entry' }));

  await sendRequest('Ask to remove entry');

  expect(listSentCorrections(app)).toMatchObject([{ timeEntryId: 'entry-1', isVoid: true }]);
});

test('prefills the time of the conflicting punch', async () => {
  const conflict = { reason: 'entry_corrected', reportedEnd: '2027-02-01T20:30:00Z' };
  await renderApp(await createHoursApp([createTestEntry({ syncState: 'conflict', conflict })]), ENTRY_URL);

  expect(await screen.findByRole('button', { name: 'End: 15:30' })).toBeOnTheScreen();
});

test('invents no end for a missing clock-out', async () => {
  const entry = createTestEntry({
    start: '2027-01-29T13:00:00Z',
    end: undefined,
    workDate: '2027-01-29',
    state: 'open',
    workedMinutes: 0,
  });
  await renderApp(await createHoursApp([entry]), ENTRY_URL);

  expect(await screen.findByRole('button', { name: 'End: Choose' })).toBeOnTheScreen();
});

test('asks to clock out before correcting a running entry', async () => {
  await renderApp(
    await createHoursApp([createTestEntry({ state: 'open', end: undefined, workedMinutes: 0 })]),
    ENTRY_URL,
  );

  expect(await screen.findByText('You’re still clocked in')).toBeOnTheScreen();
});

test('dismisses the failed punch once its correction is sent', async () => {
  const app = await createHoursApp();
  app.punchRecords.findRefusal = () => ({ status: 'rejected', code: 'unknown_site' });
  await app.services.clock.clockIn();
  await app.services.clock.syncNow();
  const listFailedPunches = () => app.services.clock.store.getState().state.failedPunches;
  expect(listFailedPunches()).toHaveLength(1);
  await renderApp(app, `${MISSING_SHIFT_URL}&failedPunchId=${listFailedPunches()[0]?.punch.deviceEventId}`);

  await sendRequest();

  expect(listFailedPunches()).toEqual([]);
});

test('names the overlapping entry and keeps the input', async () => {
  const app = await createHoursApp();
  app.server.route('post', '/corrections', () => {
    throw new ProblemResponse(409, 'entry_overlap', { overlappingStart: '2027-02-01T16:00:00Z' });
  });
  await renderApp(app, MISSING_SHIFT_URL);

  await sendRequest();

  expect(await screen.findByText('These times overlap the entry that starts Mon, Feb 1 · 11:00.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Stayed late');
});

describe('after a lost reply', () => {
  async function sendWithLostReply() {
    const app = await createHoursApp();
    await renderApp(app, MISSING_SHIFT_URL);
    app.server.failure = 'lostReply';
    await sendRequest();
    await flushUpdates();
    app.server.failure = undefined;
    return app;
  }

  test('a retry repeats the request id', async () => {
    const app = await sendWithLostReply();

    await pressButton('Send request');

    const [first, second] = listSentCorrections(app);
    expect(second).toEqual(first);
  });

  test('edited times get a new request id', async () => {
    const app = await sendWithLostReply();

    await pickDateTime('End', '13:00');
    await pressButton('Send request');

    expect(new Set(listSentCorrections(app).map(({ id }) => id)).size).toBe(2);
  });
});
