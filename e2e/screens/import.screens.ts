import { chooseFile } from '../support/chooseFile';
import { defineScreen } from '../support/defineScreen';
import { expect } from '../support/fixtures';

defineScreen('import-start', async ({ phone }) => {
  await phone.signIn('dana', '/import?kind=members');
  await expect(phone.getButton('Share the template')).toBeVisible();
});

defineScreen('import-preview', async ({ phone, company }) => {
  await phone.signIn('dana', '/import?kind=members');
  const rows = [
    'Email,Name,Payroll ID,Phone',
    `${company.getEmail('maya')},Maya Chen,0201`,
    `${company.getEmail('luis')},Luis Romero`,
    'ana@example.com,Ana Núñez',
    'maximiliana.featherstonehaugh@example.com,Maximiliana Featherstonehaugh-Cholmondeley',
  ];
  await chooseFile(phone, rows.join('\n'));
  await expect(phone.getButton('Import 3 members')).toBeVisible();
});

defineScreen('import-row-errors', async ({ phone }) => {
  await phone.signIn('dana', '/import?kind=sites');
  await chooseFile(phone, 'name,lat,lng,radius\nDock,40.71,-74.02,200\nPier,north,-74.03\nGate,40.7,-74,600');
  await expect(phone.getText('2 rows need fixing in your spreadsheet.')).toBeVisible();
});

defineScreen('import-file-error', async ({ phone }) => {
  await phone.signIn('dana', '/import?kind=sites');
  await chooseFile(phone, 'name,address\nDock,Quay Street');
  await expect(phone.getText('The header row is missing: Latitude, Longitude.')).toBeVisible();
});
