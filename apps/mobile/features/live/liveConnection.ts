import type { LiveAuthentication, LiveUpdate, Resource } from '@arrivo/api-client';
import { z } from 'zod';

import type { ServiceAdapters } from '@/lib/adapters';
import { SECOND_MS } from '@/lib/time/units';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
export const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
export const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
/** The server sends a heartbeat every 30 seconds. A longer silence means that the connection was lost unnoticed. */
export const IDLE_TIMEOUT_MS = 75 * SECOND_MS;
/** The session has ended, or the role has changed. Refetching the profile applies either. */
const PROFILE_CLOSE_CODES = [4401, 4403];

/** A resource of a newer server is accepted, and matches no query. */
const updateSchema = z.object({ resources: z.array(z.string()) });

interface LiveConnectionOptions {
  adapters: Pick<ServiceAdapters, 'api' | 'appState' | 'clock' | 'network' | 'sockets'>;
  getToken: () => Promise<string | undefined>;
  onChange: (resources: Resource[]) => void;
  onStatusChange: (isLive: boolean) => void;
}

function parseResources(data: string): Resource[] {
  try {
    return (updateSchema.parse(JSON.parse(data)) as LiveUpdate).resources;
  } catch {
    return [];
  }
}

/** Jitter spreads the reconnections that follow a server restart. */
function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Opens one socket. `onEnd` is called when it fails or closes, unless the returned function has closed it. */
function openSocket(
  { adapters: { api, clock, sockets }, getToken }: LiveConnectionOptions,
  handlers: { onUpdate: (resources: Resource[]) => void; onEnd: (closeCode?: number) => void },
): () => void {
  let socket: ReturnType<typeof sockets.open> | undefined;
  let isClosed = false;
  let cancelTimeout = clock.setTimer(endSocket, CONNECT_TIMEOUT_MS);

  function closeSocket(): void {
    isClosed = true;
    cancelTimeout();
    socket?.close();
  }

  function endSocket(closeCode?: number): void {
    if (isClosed) return;
    closeSocket();
    handlers.onEnd(closeCode);
  }

  function handleMessage(data: string): void {
    if (isClosed) return;
    cancelTimeout();
    cancelTimeout = clock.setTimer(endSocket, IDLE_TIMEOUT_MS);
    handlers.onUpdate(parseResources(data));
  }

  function connectWithToken(token: string | undefined): void {
    if (isClosed || token === undefined) return endSocket();
    socket = sockets.open(`${api.baseUrl.replace(/^http/, 'ws')}/events`, {
      onOpen: () => isClosed || socket?.send(JSON.stringify({ token } satisfies LiveAuthentication)),
      onMessage: handleMessage,
      onClose: endSocket,
    });
  }

  getToken()
    .then(connectWithToken)
    .catch(() => endSocket());
  return closeSocket;
}

/** Keeps a socket open while the app is in the foreground and online. Returns a function that stops it. */
export function startLiveConnection(options: LiveConnectionOptions): () => void {
  const { appState, clock, network } = options.adapters;
  /** Closes the socket, or cancels the wait for the next one. Undefined while disconnected on purpose. */
  let cancelAttempt: (() => void) | undefined;
  let failureCount = 0;

  function connect(): void {
    cancelAttempt = openSocket(options, {
      onUpdate(resources) {
        failureCount = 0;
        options.onStatusChange(true);
        options.onChange(resources);
      },
      onEnd(closeCode) {
        cancelAttempt = clock.setTimer(connect, getRetryDelayMs(failureCount++));
        options.onStatusChange(false);
        if (closeCode !== undefined && PROFILE_CLOSE_CODES.includes(closeCode)) options.onChange(['me']);
      },
    });
  }

  function disconnect(): void {
    cancelAttempt?.();
    cancelAttempt = undefined;
    failureCount = 0;
    options.onStatusChange(false);
  }

  function reconcileConnection(): void {
    if (!appState.isForeground() || !network.isOnline()) disconnect();
    else if (!cancelAttempt) connect();
  }

  const subscriptions = [appState.subscribe(reconcileConnection), network.subscribe(reconcileConnection)];
  reconcileConnection();
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    disconnect();
  };
}
