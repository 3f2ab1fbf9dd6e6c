import { REQUEST_TIMEOUT_MS, type Problem } from '@arrivo/api-client';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ProblemResponse } from '../../../../dev/mobile/standins/server/InMemoryServer';
import { createTestMember } from '../../../../dev/mobile/standins/server/records';
import {
  createSignedInApp,
  createTestApp,
  flushUpdates,
  pressButton,
  renderApp,
  type TestApp,
} from '../../../../dev/mobile/testing/renderApp';
import { addSignInRoutes, enterCode, requestCode } from '../../../../dev/mobile/testing/signIn';

function createFieldProblem(status: number, code: string, field: string, extensions: Partial<Problem> = {}) {
  return new ProblemResponse(status, code, { errors: [{ field, code, detail: code }], ...extensions });
}

async function renderSignIn(url = '/sign-in'): Promise<TestApp> {
  const app = createTestApp();
  addSignInRoutes(app.server);
  await renderApp(app, url);
  return app;
}

async function renderCodeStep(): Promise<TestApp> {
  const app = await renderSignIn();
  await requestCode('maya@example.com');
  return app;
}

async function advanceClock(app: TestApp, durationMs: number): Promise<void> {
  await act(async () => app.clock.advance(durationMs));
  await flushUpdates();
}

function getStatus(app: TestApp): string {
  return app.services.session.store.getState().status;
}

describe('email step', () => {
  test('fills in the email of an invitation link', async () => {
    await renderSignIn('/sign-in?email=maya%2Bwork%40example.com');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('maya+work@example.com');
  });

  test('refuses a malformed email without a request', async () => {
    const app = await renderSignIn();

    await requestCode('maya');

    expect(screen.getByText('Enter an email like name@example.com.')).toBeOnTheScreen();
    expect(app.server.requests).toEqual([]);
  });

  test('says when the email has no invitation', async () => {
    const app = await renderSignIn();
    app.server.failure = createFieldProblem(403, 'no_active_invitation', 'email');

    await requestCode('unknown@example.com');

    expect(await screen.findByText('No active invitation for this email.')).toBeOnTheScreen();
  });

  test('offers a retry after 15 seconds without an answer', async () => {
    const app = await renderSignIn();
    app.server.failure = 'hang';
    await requestCode('maya@example.com');
    await advanceClock(app, REQUEST_TIMEOUT_MS);
    app.server.failure = undefined;

    await pressButton('Try again');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  test('states the wait when rate limited', async () => {
    const app = await renderSignIn();
    app.server.failure = new ProblemResponse(429, 'rate_limited', { retryAfterSeconds: 541 });

    await requestCode('maya@example.com');

    expect(await screen.findByText('Too many codes were requested. Try again in 10 min.')).toBeOnTheScreen();
  });

  test('accepts an earlier code when rate limited', async () => {
    const app = await renderSignIn();
    app.server.failure = new ProblemResponse(429, 'rate_limited', { retryAfterSeconds: 60 });
    await requestCode('maya@example.com');

    await pressButton('I already have a code');

    expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
  });
});

describe('code step', () => {
  test('signs in with a pasted code that holds a space', async () => {
    const app = await renderCodeStep();

    await enterCode('481 726');

    expect(app.server.listRequests('post', '/auth/code/verify')).toMatchObject([
      { body: { email: 'maya@example.com', code: '481726', deviceName: 'Test phone' } },
    ]);
    expect(getStatus(app)).toBe('signedIn');
  });

  test('asks for all digits instead of spending an attempt', async () => {
    const app = await renderCodeStep();
    await enterCode('481');

    await pressButton('Sign in');

    expect(screen.getByText('Enter all 6 digits.')).toBeOnTheScreen();
    expect(app.server.listRequests('post', '/auth/code/verify')).toEqual([]);
  });

  test('clears a wrong code and states the remaining attempts', async () => {
    const app = await renderCodeStep();
    app.server.failure = createFieldProblem(400, 'invalid_code', 'code', { remainingAttempts: 3 });

    await enterCode('000000');

    expect(await screen.findByText('That code isn’t right. 3 tries left.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  test('keeps the code for a retry when offline', async () => {
    const app = await renderCodeStep();
    app.network.setOnline(false);
    await enterCode('481726');
    app.network.setOnline(true);

    await pressButton('Try again');

    expect(getStatus(app)).toBe('signedIn');
  });

  test('sends a new code after the countdown', async () => {
    const app = await renderCodeStep();
    expect(screen.getByText('Resend in 0:30')).toBeOnTheScreen();
    await advanceClock(app, 30_000);

    await pressButton('Send a new code');

    expect(app.server.listRequests('post', '/auth/code/request')).toHaveLength(2);
  });

  test('offers a new code at once after the last attempt', async () => {
    const app = await renderCodeStep();
    app.server.failure = createFieldProblem(400, 'invalid_code', 'code', { remainingAttempts: 0 });

    await enterCode('000000');

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  test('keeps the email when the member goes back to change it', async () => {
    await renderCodeStep();

    await pressButton('Use another email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
  });

  test('repeats the code with the chosen organization', async () => {
    const app = await renderCodeStep();
    const organizations = [
      { id: 'bakery', name: 'Corner Bakery' },
      { id: 'harbor', name: 'Harbor Logistics' },
    ];
    app.server.failure = new ProblemResponse(409, 'organization_required', { organizations });
    await enterCode('481726');
    app.server.failure = undefined;

    await pressButton('Harbor Logistics');

    expect(app.server.listRequests('post', '/auth/code/verify')[1]?.body).toMatchObject({
      code: '481726',
      organizationId: 'harbor',
    });
    expect(getStatus(app)).toBe('signedIn');
  });
});

describe('after a session expires with an unsent punch', () => {
  async function renderExpiredSession(): Promise<TestApp> {
    const app = await createSignedInApp();
    const { clock, session } = app.services;
    addSignInRoutes(app.server);
    await clock.syncNow();
    app.network.setOnline(false);
    await clock.clockIn();
    await session.endSession('expired');
    app.network.setOnline(true);
    await renderApp(app, '/sign-in');
    return app;
  }

  async function signInAsAnotherMember(app: TestApp): Promise<void> {
    app.server.member = createTestMember({ id: 'member-2' });
    await requestCode('luis@example.com');
    await enterCode('481726');
  }

  test('explains the sign-out and lists the punch', async () => {
    await renderExpiredSession();

    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
    expect(screen.getByText('Clocked in · Riverside Depot')).toBeOnTheScreen();
  });

  test('shares the punch as text in the organization’s zone', async () => {
    const app = await renderExpiredSession();

    await pressButton('Share');

    expect(app.files.sharedTexts).toEqual([
      'Arrivo punches for Maya Chen that were not sent (America/New_York):\nFeb 1, 2027 · 07:55 · Clocked in · Riverside Depot',
    ]);
  });

  test('discards the punch after asking, and keeps a typed email', async () => {
    await renderExpiredSession();
    fireEvent.changeText(screen.getByLabelText('Email'), 'luis@example.com');
    await pressButton('Discard');

    await pressButton('Discard punches');

    expect(screen.queryByText('1 punch wasn’t sent')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('luis@example.com');
  });

  test('sends the punch when the same member signs in', async () => {
    const app = await renderExpiredSession();
    await pressButton('Send code');

    await enterCode('481726');

    expect(app.punchRecords.punches).toMatchObject([{ kind: 'in' }]);
  });

  test('keeps the punch when another member cancels signing in', async () => {
    const app = await renderExpiredSession();
    await signInAsAnotherMember(app);

    await pressButton('Cancel');

    expect(await screen.findByText('1 punch wasn’t sent')).toBeOnTheScreen();
  });

  test('never sends the punch as another member', async () => {
    const app = await renderExpiredSession();
    await signInAsAnotherMember(app);

    await pressButton('Discard and sign in');

    expect(getStatus(app)).toBe('signedIn');
    expect(app.punchRecords.punches).toEqual([]);
  });
});
