// Checks what can be known about a release of the app without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './checkBundles';
import { checkNativeConfig } from './checkNativeConfig';
import { checkPatches } from './checkPatches';

const CHECKS: Record<string, (workingDirectory: string) => void | Promise<void>> = {
  'Library patches': checkPatches,
  'Native permissions': checkNativeConfig,
  'Production bundles': checkBundles,
};

async function runChecks(): Promise<void> {
  for (const [name, check] of Object.entries(CHECKS)) {
    const workingDirectory = mkdtempSync(path.join(tmpdir(), 'arrivo-release-'));
    try {
      await check(workingDirectory);
      console.log(`${name}: passed`);
    } catch (error) {
      console.error(`${name}: FAILED\n${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    } finally {
      rmSync(workingDirectory, { recursive: true, force: true });
    }
  }
}

void runChecks();
