// Starts the server's dev entry and the app's two dev entries. Arguments go to the server, for example `-reset`.
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { buildDevServer, DEV_SERVER_BINARY, REPOSITORY_ROOT } from './devServerProcess';

const API_PORT = process.env.API_PORT ?? '8080';
const BROWSER_PORT = process.env.BROWSER_PORT ?? '8081';
const PHONE_PORT = process.env.PHONE_PORT ?? '8082';

/** A phone reaches this computer by its LAN address. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? '127.0.0.1';
}

function createMetroCommand(name: 'browser' | 'phone', options: string, apiHost: string) {
  return {
    name,
    command: `expo start ${options}`,
    cwd: path.join(REPOSITORY_ROOT, 'dev/mobile', name),
    env: {
      EXPO_PUBLIC_API_URL: `http://${apiHost}:${API_PORT}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  };
}

async function runAll(): Promise<void> {
  buildDevServer();
  const lanAddress = findLanAddress();
  console.log(`App in a browser: http://localhost:${BROWSER_PORT}`);
  console.log(`App in a development build on a phone: http://${lanAddress}:${PHONE_PORT}`);
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: [`"${DEV_SERVER_BINARY}"`, `-address :${API_PORT}`, ...process.argv.slice(2)].join(' '),
      },
      createMetroCommand('browser', `--web --port ${BROWSER_PORT}`, '127.0.0.1'),
      createMetroCommand('phone', `--dev-client --port ${PHONE_PORT}`, lanAddress),
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  // The command that failed has printed its own reason.
  await result.catch(() => (process.exitCode = 1));
}

runAll().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
