import type { Member } from '@arrivo/api-client';
import { fireEvent, screen } from '@testing-library/react-native';

import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { DEPOT, YARD } from '../../../../dev/mobile/standins/server/records';
import { addTeamRoutes, createTestMemberSummary } from '../../../../dev/mobile/standins/server/teamRoutes';
import { createSignedInApp, pressButton, renderApp } from '../../../../dev/mobile/testing/renderApp';

async function createManagerApp(overrides: Partial<Member> = {}) {
  const app = await createSignedInApp({ role: 'manager', isAdmin: true, ...overrides });
  return { app, server: app.server, records: addTeamRoutes(app.server) };
}

describe('member list', () => {
  test.each([
    ['No site', { hasSite: false }],
    ['No schedule', { hasSchedule: false }],
    ['Invited', { status: 'invited', invitationExpiresAt: '2027-02-10T00:00:00Z' }],
    ['Invite expired', { status: 'invited', invitationExpiresAt: '2027-01-10T00:00:00Z' }],
    ['Staff · Confirmed last period', { hasConfirmedLastPeriod: true }],
  ] as const)('labels a member with "%s"', async (expectedLabel, overrides) => {
    const { app, records } = await createManagerApp();
    records.members = [createTestMemberSummary(overrides)];

    await renderApp(app, '/team');

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  test('searches on the server', async () => {
    const { app, server, records } = await createManagerApp();
    server.route('get', '/members', ({ query }) => ({ items: query?.search === 'zoe' ? [] : records.members }));
    await renderApp(app, '/team');

    fireEvent.changeText(await screen.findByLabelText('Search people'), 'zoe');

    expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
  });

  test('shows the checklist while a step is incomplete', async () => {
    const { app, records } = await createManagerApp();
    records.checklist.hasEntry = false;

    await renderApp(app, '/team');

    expect(await screen.findByText('3 of 4 done')).toBeOnTheScreen();
  });

  test('hides the checklist when every step is complete', async () => {
    await renderApp((await createManagerApp()).app, '/team');

    expect(await screen.findByText('Luis Romero')).toBeOnTheScreen();
    expect(screen.queryByText('Get your team started')).not.toBeOnTheScreen();
  });
});

describe('member detail', () => {
  test('saves the assigned sites', async () => {
    const { app, records } = await createManagerApp();
    await renderApp(app, '/members/luis');

    await pressButton(/^Sites/);
    fireEvent.press(await screen.findByRole('checkbox', { name: /North Yard/ }));
    await pressButton('Save');

    expect(records.overview.member.siteIds).toEqual([DEPOT.id]);
  });

  test('lists an assigned site first among hundreds', async () => {
    const { app, server } = await createManagerApp();
    const otherSites = Array.from({ length: 300 }, (_, index) => ({
      ...DEPOT,
      id: `site-${index}`,
      name: `Hub ${index}`,
    }));
    server.sites = [...otherSites, YARD];
    await renderApp(app, '/members/luis');

    await pressButton(/^Sites/);

    expect((await screen.findAllByRole('checkbox'))[0]).toHaveTextContent(/North Yard/);
  });

  test('shows that the member is clocked in', async () => {
    const { app, records } = await createManagerApp();
    records.overview.openEntryStart = '2027-02-01T12:30:00Z';

    await renderApp(app, '/members/luis');

    expect(await screen.findByText('Clocked in since Feb 1 · 07:30')).toBeOnTheScreen();
  });

  test('sets the role and the admin flag together', async () => {
    const { app, records } = await createManagerApp();
    await renderApp(app, '/members/luis');

    await pressButton(/^Role/);
    fireEvent.press(screen.getByRole('radio', { name: /^Admin/ }));
    await pressButton('Save');

    expect(records.overview.member).toMatchObject({ role: 'manager', isAdmin: true });
  });

  test('shows an entry that opened after the screen loaded before removing the member', async () => {
    const { app, records } = await createManagerApp();
    await renderApp(app, '/members/luis');
    await screen.findByText('luis@example.com');
    records.overview.openEntryStart = '2027-02-01T12:30:00Z';

    await pressButton('Remove from team');

    expect(await screen.findByText(/Still clocked in since Mon, Feb 1 · 07:30/)).toBeOnTheScreen();
    expect(records.overview.member.status).toBe('active');
  });

  test('offers a new invitation after a removal', async () => {
    await renderApp((await createManagerApp()).app, '/members/luis');

    await pressButton('Remove from team');
    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Invite again' })).toBeOnTheScreen();
  });

  test('explains why the last admin cannot be removed', async () => {
    const { app, server } = await createManagerApp();
    server.route('delete', '/members/{id}', () => {
      throw new ProblemResponse(409, 'last_admin');
    });
    await renderApp(app, '/members/luis');

    await pressButton('Remove from team');
    await pressButton('Remove');

    expect(await screen.findByText(/The team needs an admin/)).toBeOnTheScreen();
  });

  test('lets only an admin remove a manager', async () => {
    const { app, records } = await createManagerApp({ isAdmin: false });
    records.overview.member.role = 'manager';

    await renderApp(app, '/members/luis');

    expect(await screen.findByRole('button', { name: 'Remove from team' })).toBeDisabled();
  });
});

describe('invitation form', () => {
  test('shows an existing member under the email field', async () => {
    const { app, server } = await createManagerApp();
    server.route('post', '/invitations', () => {
      const code = 'already_member';
      throw new ProblemResponse(409, code, { errors: [{ field: 'email', code, detail: code }] });
    });
    await renderApp(app, '/invite');

    fireEvent.changeText(await screen.findByLabelText('Email'), 'luis@example.com');
    await pressButton('Send invitation');

    expect(await screen.findByText('This person is already on your team.')).toBeOnTheScreen();
  });

  test('sends no request for a malformed email', async () => {
    const { app, server } = await createManagerApp();
    await renderApp(app, '/invite');

    fireEvent.changeText(await screen.findByLabelText('Email'), 'luis@');
    await pressButton('Send invitation');

    expect(screen.getByText('Enter an email like name@example.com.')).toBeOnTheScreen();
    expect(server.listRequests('post', '/invitations')).toEqual([]);
  });
});

describe('site detail', () => {
  test('warns about an overlapping site', async () => {
    const { app, server } = await createManagerApp();
    server.sites = [DEPOT, { ...YARD, lat: DEPOT.lat + 0.001 }];

    await renderApp(app, '/sites/depot');

    expect(await screen.findByText(/North Yard/)).toBeOnTheScreen();
  });

  test('offers to restore a site after archiving it', async () => {
    const { app, server } = await createManagerApp();
    const site = { ...DEPOT };
    server.sites = [site];
    server.route('patch', '/sites/{id}', ({ body }) => Object.assign(site, body));
    await renderApp(app, '/sites/depot');

    await pressButton('Archive site');
    await pressButton('Archive');

    expect(await screen.findByRole('button', { name: 'Restore site' })).toBeOnTheScreen();
  });

  test('explains an unknown site', async () => {
    await renderApp((await createManagerApp()).app, '/sites/unknown');

    expect(await screen.findByText('This site doesn’t exist')).toBeOnTheScreen();
  });
});
