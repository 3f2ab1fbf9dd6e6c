import { onlineManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createStandIns } from '../../../dev/mobile/standins/createStandIns';
import { FakeDateTimePicker } from '../../../dev/mobile/standins/FakeDateTimePicker';
import { createServices } from './createServices';
import { ForegroundGate } from './ForegroundGate';
import { RedactingBoundary } from './RedactingBoundary';
import { ServicesProvider } from './ServicesProvider';

function renderInBackground() {
  const { appState } = createStandIns();
  appState.setForeground(false);
  render(
    <ForegroundGate appState={appState}>
      <Text>Today</Text>
    </ForegroundGate>,
  );
  return appState;
}

test('mounts no screen in a background launch', () => {
  renderInBackground();

  expect(screen.queryByText('Today')).toBeNull();
});

test('keeps the screens mounted after the first foreground', () => {
  const appState = renderInBackground();

  act(() => appState.setForeground(true));
  act(() => appState.setForeground(false));

  expect(screen.getByText('Today')).toBeTruthy();
});

test('redacts a render error that no other boundary handles', () => {
  function FailingView(): never {
    throw new Error('no region at 40.712776');
  }

  expect(() => render(<FailingView />, { wrapper: RedactingBoundary })).toThrow('no region at [redacted]');
});

test('starts offline when the connection was lost before the mount, so that a reconnect refetches', async () => {
  const adapters = { ...createStandIns(), DateTimePicker: FakeDateTimePicker };
  adapters.network.setOnline(false);

  render(
    <ServicesProvider adapters={adapters} services={createServices(adapters)}>
      <Text>Today</Text>
    </ServicesProvider>,
  );
  await screen.findByText('Today');

  expect(onlineManager.isOnline()).toBe(false);
});
