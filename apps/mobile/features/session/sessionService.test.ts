import { createStandIns } from '../../../../dev/mobile/standins/createStandIns';
import { createSessionService } from './sessionService';

async function createSignedInSession() {
  const standIns = createStandIns();
  const session = createSessionService(standIns);
  const { member, organization } = standIns.server;
  await session.startSession({ token: 'current-token', member, organization });
  return { standIns, session, member, organization };
}

test('restores the session in a new process while the keychain is locked', async () => {
  const { standIns, member } = await createSignedInSession();
  standIns.secureStore.isLocked = true;

  const me = await createSessionService(standIns).loadSession();

  expect(me?.member.id).toBe(member.id);
});

test('removes a token that survived a reinstall', async () => {
  const { standIns } = await createSignedInSession();
  const session = createSessionService({ ...createStandIns(), secureStore: standIns.secureStore });

  await session.loadSession();

  expect(await session.getToken()).toBeUndefined();
});

test('keeps the token of a sign-in that overlaps the first load', async () => {
  const standIns = createStandIns();
  const session = createSessionService(standIns);
  const { member, organization } = standIns.server;

  await Promise.all([session.loadSession(), session.startSession({ token: 'new-token', member, organization })]);

  expect(await session.getToken()).toBe('new-token');
});

test('ends the session and removes the token after a 401', async () => {
  const { session } = await createSignedInSession();

  await session.handleUnauthenticated('current-token');

  expect(session.store.getState()).toEqual({ status: 'signedOut', reason: 'expired' });
  expect(await session.getToken()).toBeUndefined();
});

test('ignores a late 401 for an earlier token', async () => {
  const { session } = await createSignedInSession();

  await session.handleUnauthenticated('earlier-token');

  expect(session.store.getState().status).toBe('signedIn');
});

test('ends a session whose token the keychain has lost', async () => {
  const { standIns, session } = await createSignedInSession();
  standIns.secureStore.items.clear();

  await session.handleUnauthenticated(undefined);

  expect(session.store.getState()).toEqual({ status: 'signedOut', reason: 'expired' });
});

test('keeps a sign-in that overlaps the 401 of an earlier token', async () => {
  const { session, member, organization } = await createSignedInSession();

  await Promise.all([
    session.handleUnauthenticated('current-token'),
    session.startSession({ token: 'new-token', member, organization }),
  ]);

  expect(await session.getToken()).toBe('new-token');
});

test.each(['{"member', '{}'])('starts signed out when the stored session is %s', async (text) => {
  const { standIns } = await createSignedInSession();
  standIns.storage.items.set('session', text);
  const session = createSessionService(standIns);

  await session.loadSession();

  expect(session.store.getState().status).toBe('signedOut');
});

test('keeps the token when storage cannot be read', async () => {
  const { standIns } = await createSignedInSession();
  standIns.storage.isLocked = true;
  const session = createSessionService(standIns);

  await expect(session.loadSession()).rejects.toThrow('storage is locked');

  expect(await session.getToken()).toBe('current-token');
});

test('does not report a 401 during sign-out as an expiry', async () => {
  const { session } = await createSignedInSession();

  await session.signOut(() => session.handleUnauthenticated('current-token'));

  expect(session.store.getState()).toEqual({ status: 'signedOut', reason: 'signedOut' });
});

test('ignores a profile that arrives after sign-out', async () => {
  const { session, member, organization } = await createSignedInSession();
  await session.endSession('signedOut');

  await session.updateSession({ member, organization });

  expect(session.store.getState().status).toBe('signedOut');
});

test('tags crash reports with the member id only while signed in', async () => {
  const { standIns, session, member } = await createSignedInSession();
  expect(standIns.crashReporter.memberId).toBe(member.id);

  await session.endSession('signedOut');

  expect(standIns.crashReporter.memberId).toBeUndefined();
});
