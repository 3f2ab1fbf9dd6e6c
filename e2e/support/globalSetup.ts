import type { FullConfig } from '@playwright/test';

import { buildDevServer } from '../../dev/devServerProcess';

/** Builds the server and the app's bundle, so that no test's timeout pays for either. */
export default async function setUpTests(config: FullConfig): Promise<void> {
  buildDevServer();
  const appUrl = config.projects[0]?.use.baseURL ?? '';
  const bundlePath = /<script src="([^"]+)"/.exec(await (await fetch(appUrl)).text())?.[1];
  const response = await fetch(appUrl + bundlePath?.replaceAll('&amp;', '&'));
  const body = await response.text();
  if (!response.ok) throw new Error(`the app's bundle did not build: ${body.slice(0, 2000)}`);
}
