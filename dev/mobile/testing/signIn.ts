import { fireEvent, screen } from '@testing-library/react-native';

import type { InMemoryServer } from '../standins/server/InMemoryServer';
import { flushUpdates, pressButton } from './renderApp';

/** Accepts every email and code, and signs in as `server.member`. */
export function addSignInRoutes(server: InMemoryServer): void {
  server.route('post', '/auth/code/request', () => undefined);
  server.route('post', '/auth/code/verify', () => ({
    token: 'new-token',
    member: server.member,
    organization: server.organization,
  }));
}

export async function requestCode(email: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send code');
}

export async function enterCode(code: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  await flushUpdates();
}
