import { readFile } from 'node:fs/promises';

import { chooseFile } from './support/chooseFile';
import { expect, test } from './support/fixtures';

test('a filled-in template invites its people', async ({ phone, company, page }) => {
  await phone.signIn('dana', '/import?kind=members');
  const download = page.waitForEvent('download');
  await phone.pressButton('Share the template');
  const template = await readFile(await (await download).path(), 'utf8');

  await chooseFile(phone, `${template}${company.getEmail('ana')},Ana Núñez,,0042,North Yard\r\n`);
  await phone.pressButton('Import 1 member');

  await expect(phone.getText('1 member imported')).toBeVisible();
  expect(await company.readEmail('ana', /Harbor Logistics/)).toBe('Harbor Logistics');
});

test('a bad row is named and blocks the import', async ({ phone }) => {
  await phone.signIn('dana', '/import?kind=sites');

  await chooseFile(phone, 'Sites\n\nName;Latitude;Longitude;Radius\nDock;40,71;-74,02;200\nPier;40,73;-74,03;600');

  await expect(phone.getText('Radius must be from 50 to 500, not 600.')).toBeVisible();
  await expect(phone.getButton(/^Import \d/)).toHaveCount(0);
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-MX' });

  for (const [kind, row] of [
    ['members', 'ana@example.com,Ana Núñez,personal,0042,North Yard'],
    ['sites', 'Muelle,40.71,-74.02,200,Calle 1'],
  ]) {
    test(`the server reads every column of the ${kind} template`, async ({ phone, page }) => {
      await phone.signIn('dana', `/import?kind=${kind}`);
      const download = page.waitForEvent('download');
      await phone.pressButton('Compartir la plantilla');
      const response = page.waitForResponse(
        (candidate) => candidate.request().method() === 'POST' && candidate.url().includes('/imports/'),
      );

      await chooseFile(phone, (await readFile(await (await download).path(), 'utf8')) + row, 'Elegir un archivo CSV');

      expect(await (await response).json()).toMatchObject({ ignoredColumns: [], rows: [{ action: 'create' }] });
    });
  }
});
