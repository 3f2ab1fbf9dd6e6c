import { AxiosError, type AxiosAdapter } from 'axios';

import { createApiClient, type ApiClientConfig } from './client';

const UNAUTHENTICATED = { status: 401, code: 'unauthenticated', title: 'Unauthorized', detail: 'expired' };

function createTransport(status: number, contentType: string, data: unknown) {
  return jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>(async (config) => ({
    status,
    statusText: '',
    headers: { 'content-type': contentType },
    data,
    config,
  }));
}

function createClient(config: Partial<ApiClientConfig>) {
  return createApiClient({ baseUrl: '', getToken: async () => 'token', onUnauthenticated: jest.fn(), ...config });
}

test('sends the bearer token with a 15 s timeout', async () => {
  const transport = createTransport(200, 'application/json', {});

  await createClient({ transport }).get('/me');

  expect(transport.mock.calls[0]?.[0]).toMatchObject({ timeout: 15_000, headers: { Authorization: 'Bearer token' } });
});

test('sends nothing when the token cannot be read', async () => {
  const transport = createTransport(200, 'application/json', {});
  const client = createClient({ transport, getToken: () => Promise.reject(new Error('keychain is locked')) });

  await expect(client.get('/me')).rejects.toMatchObject({ kind: 'noToken' });
  expect(transport).not.toHaveBeenCalled();
});

test('keeps the session when the token cannot be read', async () => {
  const onUnauthenticated = jest.fn();
  const client = createClient({ onUnauthenticated, getToken: () => Promise.reject(new Error('keychain is locked')) });

  await expect(client.get('/me')).rejects.toMatchObject({ kind: 'noToken' });

  expect(onUnauthenticated).not.toHaveBeenCalled();
});

test('reports a missing token', async () => {
  const onUnauthenticated = jest.fn();
  const client = createClient({ onUnauthenticated, getToken: async () => undefined });

  await expect(client.get('/me')).rejects.toMatchObject({ kind: 'noToken' });

  expect(onUnauthenticated).toHaveBeenCalledWith(undefined);
});

test('rejects a 401 only after the sign-out has finished', async () => {
  let isSignedOut = false;
  const client = createClient({
    transport: createTransport(401, 'application/problem+json', UNAUTHENTICATED),
    async onUnauthenticated() {
      await new Promise((resolve) => setImmediate(resolve));
      isSignedOut = true;
    },
  });

  await expect(client.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(isSignedOut).toBe(true);
});

test('treats the 200 of a Wi-Fi login page as a network failure', async () => {
  const client = createClient({ transport: createTransport(200, 'text/html', '<html></html>') });

  await expect(client.get('/me')).rejects.toMatchObject({ kind: 'network', isRetryable: true });
});

test('reports the token that the API refused', async () => {
  const onUnauthenticated = jest.fn();
  const transport = createTransport(401, 'application/problem+json', UNAUTHENTICATED);

  await expect(createClient({ transport, onUnauthenticated }).get('/me')).rejects.toMatchObject({ status: 401 });

  expect(onUnauthenticated).toHaveBeenCalledWith('token');
});

test('keeps the session when a proxy answers 401', async () => {
  const onUnauthenticated = jest.fn();
  const transport = createTransport(401, 'text/html', '');

  await expect(createClient({ transport, onUnauthenticated }).get('/me')).rejects.toMatchObject({ isRetryable: true });

  expect(onUnauthenticated).not.toHaveBeenCalled();
});

test('distinguishes a timeout from a network failure', async () => {
  const client = createClient({ transport: () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED')) });

  await expect(client.get('/me')).rejects.toMatchObject({ kind: 'timeout' });
});
