import { ApiError, type ApiClient, type PunchBatchResult } from '@arrivo/api-client';

import type { ServiceAdapters } from '@/lib/adapters';
import { HOUR_MS, toRfc3339 } from '@/lib/time/units';

import type { QueuedPunch } from '../state/clockState';
import type { ClockStore } from '../state/clockStore';
import { coalesceRuns } from './coalesceRuns';

/** Small enough to finish within a background task on a slow connection. The API takes 500. */
const MAX_BATCH_LENGTH = 100;
/** A sync that sends punches also fetches the shift state when the stored one is older than this. */
const MAX_SHIFT_STATE_AGE_MS = HOUR_MS;

interface PunchSyncOptions {
  adapters: ServiceAdapters;
  api: ApiClient;
  store: ClockStore;
  onEntriesChanged(): void;
}

export function createPunchSync({
  adapters: { clock, crashReporter },
  api,
  store,
  onEntriesChanged,
}: PunchSyncOptions) {
  let isRefreshRequested = false;

  const runSync = coalesceRuns(async (): Promise<boolean> => {
    const memberId = getSignedInMemberId();
    if (memberId === undefined) return true;
    const hasSucceeded = await syncMember(memberId).then(
      () => true,
      (error: unknown) => {
        if (!(error instanceof ApiError)) crashReporter.recordError(error);
        return false;
      },
    );
    store.mirror.setState({ hasLastSyncFailed: !hasSucceeded && getSignedInMemberId() === memberId });
    return hasSucceeded;
  });

  function getSignedInMemberId(): string | undefined {
    const { isSignedIn, owner } = store.getState();
    return isSignedIn ? owner?.memberId : undefined;
  }

  /** Runs are serial and this fetches only after a complete flush, so the fetched entries hold no queued punch. */
  async function syncMember(memberId: string): Promise<void> {
    await flushPunchQueue(memberId);
    const { lastSyncAt = 0 } = store.getState();
    const isStale = Math.abs(clock.now() - lastSyncAt) > MAX_SHIFT_STATE_AGE_MS;
    if (getSignedInMemberId() !== memberId || (!isRefreshRequested && !isStale)) return;

    isRefreshRequested = false;
    const shiftState = await api.get('/me/shift-state').catch((error: unknown) => {
      isRefreshRequested = true;
      throw error;
    });
    const previousEntries = JSON.stringify(store.getState().entries);
    const { state } = await store.commit({ type: 'shiftStateReceived', memberId, shiftState });
    if (JSON.stringify(state.entries) !== previousEntries) onEntriesChanged();
  }

  async function flushPunchQueue(memberId: string): Promise<void> {
    let batchLength = MAX_BATCH_LENGTH;
    while (getSignedInMemberId() === memberId && store.getState().queue.length > 0) {
      const punches = store.getState().queue.slice(0, batchLength);
      const reply = await sendBatch(punches);
      if (!reply) {
        batchLength = 1;
        continue;
      }
      await store.commit({ type: 'batchAnswered', memberId, reply });
      if (reply.results.some(({ status }) => status !== 'applied')) isRefreshRequested = true;
      onEntriesChanged();
    }
  }

  /** Returns undefined when the API refuses a batch of several punches, any one of which may be the cause. */
  async function sendBatch(punches: QueuedPunch[]): Promise<PunchBatchResult | undefined> {
    const body = {
      deviceId: store.getState().deviceId,
      sentAt: toRfc3339(clock.now()),
      punches: punches.map(({ siteName, ...punch }) => punch),
    };
    try {
      return requireAnswer(await api.post('/punches', { body }), punches);
    } catch (error) {
      if (!(error instanceof ApiError) || error.isRetryable || error.status === 401) throw error;
      if (punches.length > 1) return undefined;
      const { code } = error;
      return {
        results: punches.map(({ deviceEventId }) => ({ deviceEventId, status: 'rejected', code })),
        entries: [],
      };
    }
  }

  /** Sends the queue, then fetches the shift state if asked or stale. Resolves with whether all of that succeeded. */
  function sync({ shouldRefresh }: { shouldRefresh: boolean }): Promise<boolean> {
    isRefreshRequested ||= shouldRefresh;
    return runSync();
  }

  /** Fetches the sites and windows without waiting for the queue. A failed request changes nothing. */
  async function refreshSchedule(timeoutMs: number): Promise<void> {
    const memberId = getSignedInMemberId();
    if (memberId === undefined) return;
    try {
      const shiftState = await api.get('/me/shift-state', { timeoutMs });
      await store.commit({ type: 'scheduleReceived', memberId, shiftState });
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.recordError(error);
    }
  }

  return { sync, refreshSchedule };
}

/** A proxy can answer 200 with JSON of its own, so a reply counts only if it names a punch of the batch. */
function requireAnswer(reply: Partial<PunchBatchResult> | null, punches: QueuedPunch[]): PunchBatchResult {
  const { results, entries } = reply ?? {};
  if (!Array.isArray(results) || !Array.isArray(entries)) throw new ApiError('network');
  const sentIds = new Set(punches.map(({ deviceEventId }) => deviceEventId));
  if (!results.some(({ deviceEventId }) => sentIds.has(deviceEventId))) throw new ApiError('network');
  return { results, entries };
}
