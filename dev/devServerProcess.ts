import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { createDevServer } from './devServer';

export const REPOSITORY_ROOT = path.join(__dirname, '..');
export const DEV_SERVER_BINARY = path.join(REPOSITORY_ROOT, 'server/bin/dev');

export function buildDevServer(): void {
  try {
    execFileSync('go', ['-C', 'server', 'build', '-o', DEV_SERVER_BINARY, './dev'], {
      cwd: REPOSITORY_ROOT,
      stdio: 'inherit',
    });
  } catch (error) {
    const isGoMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw new Error(isGoMissing ? 'go is not on PATH; install Go 1.26 or newer' : 'the dev server did not compile');
  }
}

/** Starts the built dev server on a free port, with a database of its own that `stop` drops. */
export async function startTemporaryDevServer() {
  const child = spawn(DEV_SERVER_BINARY, ['-temporary', '-address', '127.0.0.1:0'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill();
    await exited;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    if (line.startsWith('API: ')) return { ...createDevServer(line.slice('API: '.length)), stop };
  }
  throw new Error('the dev server exited before it listened');
}
