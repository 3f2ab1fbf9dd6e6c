import { createStandIns } from '../../../../dev/mobile/standins/createStandIns';
import { CONNECT_TIMEOUT_MS, IDLE_TIMEOUT_MS, MAX_RETRY_DELAY_MS, startLiveConnection } from './liveConnection';

const flushPromises = () => new Promise(setImmediate);

async function startConnection(getToken: () => Promise<string | undefined> = async () => 'token') {
  const phone = createStandIns();
  const [onChange, onStatusChange] = [jest.fn(), jest.fn()];
  const stop = startLiveConnection({ adapters: phone, getToken, onChange, onStatusChange });
  await flushPromises();
  return {
    ...phone,
    onChange,
    stop,
    connections: phone.sockets.connections,
    isLive: () => onStatusChange.mock.lastCall?.[0] === true,
    getSocket: () => phone.sockets.connections.at(-1)!,
    async advanceTime(durationMs: number) {
      phone.clock.advance(durationMs);
      await flushPromises();
    },
  };
}

test('sends the token as the first message and not in the URL', async () => {
  const { getSocket } = await startConnection();

  getSocket().handlers.onOpen();

  expect(getSocket()).toMatchObject({ url: 'wss://arrivo.example/events', sentMessages: ['{"token":"token"}'] });
});

test('is live only once the server has answered', async () => {
  const { getSocket, isLive } = await startConnection();
  getSocket().handlers.onOpen();
  expect(isLive()).toBe(false);

  getSocket().handlers.onMessage('{"resources":[]}');

  expect(isLive()).toBe(true);
});

test('reports the resources that changed', async () => {
  const { getSocket, onChange } = await startConnection();

  getSocket().handlers.onMessage('{"resources":["onsite","requests"]}');

  expect(onChange).toHaveBeenCalledWith(['onsite', 'requests']);
});

test('ignores a malformed message', async () => {
  const { getSocket, onChange } = await startConnection();

  getSocket().handlers.onMessage('<html>');

  expect(onChange.mock.calls.flat(2)).toEqual([]);
});

test('closes the socket in the background and opens none there', async () => {
  const { appState, advanceTime, connections } = await startConnection();

  appState.setForeground(false);
  await advanceTime(10 * MAX_RETRY_DELAY_MS);

  expect(connections.map((connection) => connection.isClosed)).toEqual([true]);
});

test('reconnects at once when the network returns', async () => {
  const { network, connections } = await startConnection();

  network.setOnline(false);
  network.setOnline(true);
  await flushPromises();

  expect(connections.map((connection) => connection.isClosed)).toEqual([true, false]);
});

test('ignores the late close event of a socket that it has replaced', async () => {
  const { appState, advanceTime, connections } = await startConnection();
  appState.setForeground(false);
  appState.setForeground(true);
  await flushPromises();

  connections[0]!.handlers.onClose(1006);
  await advanceTime(5000);

  expect(connections).toHaveLength(2);
});

test('waits longer after each failure', async () => {
  const { getSocket, advanceTime, connections } = await startConnection();
  for (const delayMs of [1000, 2000, 4000]) {
    getSocket().handlers.onClose(1006);
    await advanceTime(delayMs);
  }

  getSocket().handlers.onClose(1006);
  await advanceTime(3999);

  expect(connections).toHaveLength(4);
});

test('never waits longer than the maximum delay', async () => {
  const { getSocket, advanceTime, connections } = await startConnection();

  for (let count = 0; count < 20; count++) {
    getSocket().handlers.onClose(1006);
    await advanceTime(MAX_RETRY_DELAY_MS);
  }

  expect(connections).toHaveLength(21);
});

test('closes a socket that never answers', async () => {
  const { advanceTime, connections } = await startConnection();

  await advanceTime(CONNECT_TIMEOUT_MS);

  expect(connections[0]!.isClosed).toBe(true);
});

test('replaces a socket whose heartbeats stop', async () => {
  const { getSocket, advanceTime, connections } = await startConnection();
  getSocket().handlers.onMessage('{"resources":[]}');

  await advanceTime(IDLE_TIMEOUT_MS);
  await advanceTime(1000);

  expect(connections.map((connection) => connection.isClosed)).toEqual([true, false]);
});

test.each([4401, 4403])('refetches the profile after close code %d', async (closeCode) => {
  const { getSocket, onChange } = await startConnection();

  getSocket().handlers.onClose(closeCode);

  expect(onChange).toHaveBeenCalledWith(['me']);
});

test('opens no socket until the token can be read', async () => {
  const getToken = jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue('token');
  const { advanceTime, connections } = await startConnection(getToken);
  expect(connections).toHaveLength(0);

  await advanceTime(1000);

  expect(connections).toHaveLength(1);
});

test('does not reconnect after it is stopped', async () => {
  const { getSocket, stop, advanceTime, appState, connections } = await startConnection();
  getSocket().handlers.onClose(1006);

  stop();
  appState.setForeground(true);
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(connections).toHaveLength(1);
});
