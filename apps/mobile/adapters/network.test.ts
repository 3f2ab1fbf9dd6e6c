import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkAdapter } from './network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function emitStates(...connectionStates: (boolean | null)[]): void {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  for (const isConnected of connectionStates) listener({ isConnected } as NetInfoState);
}

test('is online while the state is unknown', () => {
  const network = createNetworkAdapter();

  emitStates(null);

  expect(network.isOnline()).toBe(true);
});

test('reports only changes between online and offline', () => {
  const listener = jest.fn();
  createNetworkAdapter().subscribe(listener);

  emitStates(true, false, false, true, true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('turns off the reachability requests to a third party', () => {
  createNetworkAdapter();

  expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun?.()).toBe(false);
});
