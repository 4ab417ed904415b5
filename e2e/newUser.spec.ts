import { randomUUID } from 'node:crypto';

import {
  fillFields,
  getByTestId,
  getText,
  goOffline,
  goOnline,
  openOverviewEntry,
  pickFiles,
  pressButton,
  signIn,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { getRenderedFeatures } from './support/mapActions.ts';
import { openFirstProposal } from './support/planActions.ts';
import { checkScreen } from './support/screenCheck.ts';
import { getEstateFile } from './support/standFiles.ts';

test('a new user imports an estate and closes a deal offline, which a second device then shows', async ({
  openDevice,
}) => {
  const account = { user: { email: `${randomUUID()}@example.com` }, password: 'a long password' };
  const estate = await getEstateFile();
  const page = await openDevice();
  await pressButton(page, 'Create an account');
  await fillFields(page, { Name: 'Aino Mäkelä', 'E-mail': account.user.email, Password: account.password });
  await pressButton(page, 'Sign up');
  await fillFields(page, { 'Team name': 'Pohjolan Puu' });
  await pressButton(page, 'Create team');
  await pressButton(page, 'New property');
  await fillFields(page, { Name: 'Nuuksio' });
  await pressButton(page, 'Create property');

  await pressButton(page, 'Import compartments');
  await pickFiles(page, 'Choose file', estate.path);
  await pressButton(page, 'Import 120 compartments');
  await expect(getText(page, `120 compartments · ${estate.areaText}`)).toBeVisible();
  await expect
    .poll(async () => (await getRenderedFeatures(page, 'compartments-fill')).length)
    .toBeGreaterThanOrEqual(120);
  await checkScreen(page, 'imported-estate');

  await openOverviewEntry(page, 'Harvest-ready');
  await expect(getByTestId(page, 'figure:Harvest-ready')).toContainText(/92 stands\s*8 more protected/);

  await goOffline(page);
  await pressButton(page, 'Select several');
  for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
  await pressButton(page, 'Create proposal');
  await fillFields(page, { 'Same price for all 2 actions': '60' });
  await pressButton(page, 'Accepted');
  await pressButton(page, 'Mark as accepted');
  await expect(getByTestId(page, 'proposal-line')).toContainText(['Planned', 'Planned']);

  await page.reload();
  await expect(getByTestId(page, 'sync-card')).toContainText(/Offline.*pending/);
  await goOnline(page);
  await expect(getByTestId(page, 'sync-card')).toContainText('Up to date');

  const secondPage = await openDevice();
  await signIn(secondPage, account);
  await expect(getByTestId(secondPage, 'property-card')).toContainText(estate.areaText);
  await openFirstProposal(secondPage);
  await expect(getByTestId(secondPage, 'proposal-line')).toContainText(['Planned', 'Planned']);
});
