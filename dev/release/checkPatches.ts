import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import appPackage from '../../apps/mobile/package.json';
import phonePackage from '../mobile/phone/package.json';
import { REPOSITORY_ROOT } from './expoCli';

/** A patch counts only when it is applied and its package is compiled from source, since Expo ships binaries. */
export function checkPatches(): void {
  for (const fileName of readdirSync(path.join(REPOSITORY_ROOT, 'patches'))) {
    const reversal = spawnSync('git', ['apply', '--reverse', '--check', `patches/${fileName}`], {
      cwd: REPOSITORY_ROOT,
    });
    assert.equal(reversal.status, 0, `patches/${fileName} is not applied to node_modules; run npm ci`);

    const packageName = fileName.slice(0, fileName.lastIndexOf('+'));
    for (const project of [appPackage, phonePackage]) {
      assert.ok(
        project.expo.autolinking.buildFromSource.includes(packageName),
        `expo.autolinking.buildFromSource of ${project.name} must list ${packageName}`,
      );
    }
  }
}
