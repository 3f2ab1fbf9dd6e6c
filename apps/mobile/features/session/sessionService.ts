import type { Me, SignInResult } from '@arrivo/api-client';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ServiceAdapters } from '@/lib/adapters';
import { isMalformedValueError } from '@/lib/storage/isMalformedValueError';
import { createStoredValue } from '@/lib/storage/storedValue';

const TOKEN_KEY = 'sessionToken';

/** Only the fields that background work relies on are checked. The rest is replaced by the next `GET /me`. */
const requiredFieldsSchema = z.object({
  member: z.object({ id: z.string() }),
  organization: z.object({ timezone: z.string() }),
});
const storedSessionSchema = z.custom<Me>((value) => requiredFieldsSchema.safeParse(value).success);

/** `expired` is an expired or revoked session, a removed member, or a token that the keychain has lost. */
export type SessionEndReason = 'signedOut' | 'expired';

export type SessionState =
  { status: 'loading' } | { status: 'signedOut'; reason?: SessionEndReason } | { status: 'signedIn'; me: Me };

/** Listeners run under the session's lock, so they may call only `getToken` and must not wait for the network. */
export interface SessionListener {
  /** Runs after a sign-in is stored and before the screens see it. */
  onStart?(me: Me): Promise<void>;
  /** Runs before the session is removed. The listener wipes its own data. */
  onEnd?(reason: SessionEndReason): Promise<void>;
}

export type SessionService = ReturnType<typeof createSessionService>;

export function createSessionService({ storage, secureStore, crashReporter }: ServiceAdapters) {
  const storedSession = createStoredValue(storage, 'session', storedSessionSchema);
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const listeners: SessionListener[] = [];
  const mutex = new Mutex();
  let isSigningOut = false;

  function getCurrentMe(): Me | undefined {
    const state = store.getState();
    return state.status === 'signedIn' ? state.me : undefined;
  }

  function publishState(state: SessionState): void {
    store.setState(state, true);
    crashReporter.setMemberId(getCurrentMe()?.member.id);
  }

  /** Returns the signed-in member, reading storage on first use. Rejects when storage cannot be read. */
  async function loadSession(): Promise<Me | undefined> {
    if (store.getState().status === 'loading') await mutex.runExclusive(restoreSession);
    return getCurrentMe();
  }

  async function restoreSession(): Promise<void> {
    if (store.getState().status !== 'loading') return;
    const me = await storedSession.read().catch((error: unknown) => {
      if (!isMalformedValueError(error)) throw error;
      // A new sign-in replaces the value, and the clock keeps its unsent punches until then.
      crashReporter.recordError(error);
      return undefined;
    });
    // The keychain survives a reinstall and storage does not, so a token without a session is a leftover.
    if (!me) await removeToken();
    publishState(me ? { status: 'signedIn', me } : { status: 'signedOut' });
  }

  function removeToken(): Promise<void> {
    return secureStore.removeItem(TOKEN_KEY).catch(crashReporter.recordError);
  }

  /** Rejects while the keychain is locked. */
  async function getToken(): Promise<string | undefined> {
    return (await secureStore.getItem(TOKEN_KEY)) ?? undefined;
  }

  function startSession({ token, member, organization }: SignInResult): Promise<void> {
    return mutex.runExclusive(async () => {
      const me = { member, organization };
      await secureStore.setItem(TOKEN_KEY, token);
      await storedSession.write(me);
      for (const listener of listeners) await listener.onStart?.(me);
      publishState({ status: 'signedIn', me });
    });
  }

  /** Stores a newer profile of the signed-in member. */
  function updateSession(me: Me): Promise<void> {
    return mutex.runExclusive(async () => {
      if (getCurrentMe()?.member.id !== me.member.id) return;
      await storedSession.write(me);
      publishState({ status: 'signedIn', me });
    });
  }

  function endSession(reason: SessionEndReason): Promise<void> {
    return mutex.runExclusive(() => removeSession(reason));
  }

  async function removeSession(reason: SessionEndReason): Promise<void> {
    if (store.getState().status === 'signedOut') return;
    for (const listener of listeners) await listener.onEnd?.(reason);
    await storedSession.remove();
    await removeToken();
    publishState({ status: 'signedOut', reason });
  }

  /**
   * Ends the session at the member's request, once `revokeOnServer` resolves.
   * Other requests can get a 401 in between, which must not be reported as an expired session.
   */
  async function signOut(revokeOnServer: () => Promise<void>): Promise<void> {
    isSigningOut = true;
    try {
      await revokeOnServer();
      await endSession('signedOut');
    } finally {
      isSigningOut = false;
    }
  }

  /**
   * Ends the session unless `refusedToken` belongs to an earlier one. It is undefined when the keychain holds no token,
   * as after Android invalidates its key.
   */
  function handleUnauthenticated(refusedToken: string | undefined): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!isSigningOut && refusedToken === (await getToken())) await removeSession('expired');
    });
  }

  function addListener(listener: SessionListener): void {
    listeners.push(listener);
  }

  return {
    store,
    loadSession,
    getToken,
    startSession,
    updateSession,
    endSession,
    signOut,
    handleUnauthenticated,
    addListener,
  };
}
