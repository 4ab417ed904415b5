import { chooseChip, getButton, getText, openTab } from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';

test('the language chosen in Settings changes open screens and survives a restart', async ({ admin, openDevice }) => {
  const page = await openDevice({ account: admin });
  await openTab(page, 'Settings');
  await chooseChip(page, 'Suomi');
  await expect(getButton(page, 'Kirjaudu ulos')).toBeVisible();
  await page.reload();
  await openTab(page, 'Asetukset');
  await chooseChip(page, 'Puhelimen kieli');
  await openTab(page, 'Properties');
  await expect(getText(page, 'No properties yet — create one')).toBeVisible();
});
