import { createCell, createFeatures, UNIT_RING } from '@latvus/domain/imports/test/importFixtures.ts';

import { createCompartmentPayload, createPropertyPayload } from '../dev/test/recordPayloads.ts';
import {
  chooseChip,
  fillFields,
  getButton,
  getByTestId,
  getText,
  goOffline,
  goOnline,
  openOverviewEntry,
  openProperty,
  pickFiles,
  pressButton,
  receiveSharedFile,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { checkScreen } from './support/screenCheck.ts';
import { createUpload } from './support/standFiles.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

/** Three hectare squares and a sliver in EPSG:3067, which the file does not name. */
function createStandFile() {
  const rows = [
    { Kuvio: 1, Puulaji: 'Kuusi', Ikä: 70, PUUSTO: 250, Kasvupaikka: 3 },
    { Kuvio: 2, Puulaji: 'RaKo', Ikä: 30, PUUSTO: 90, Suojeltu: 7 },
    { Kuvio: 3, Puulaji: 'Mänty' },
    { Kuvio: 4 },
  ].map((row, rowIndex) => {
    const widthM = rowIndex < 3 ? 100 : 0.5;
    const ring = UNIT_RING.map(([x, y]) => [500_000 + 100 * rowIndex + widthM * x, 6_900_000 + 100 * y]);
    return { ...row, geometry: { type: 'Polygon', coordinates: [ring] } };
  });
  return createUpload('kuviot.geojson', JSON.stringify({ type: 'FeatureCollection', features: createFeatures(rows) }));
}

async function listCompartments(client) {
  const { records } = await client.pullAll();
  const compartments = records.filter(({ entity }) => entity === 'compartment').map(({ record }) => record);
  return compartments.toSorted((first, second) => first.number.localeCompare(second.number));
}

test('imports a stand file with corrected mappings, imports it again and updates it from a CSV', async ({
  admin,
  openDevice,
}) => {
  await admin.save('property', createPropertyPayload({ name: 'Koivula' }));
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openProperty(page, 'Koivula');
  await pressButton(page, 'Import compartments');
  await checkScreen(page, 'import-start');

  await pickFiles(page, 'Choose file', createUpload('plan.xls', 'PK'));
  await expect(getText(page, 'Save the spreadsheet as XLSX')).toBeVisible();
  await checkScreen(page, 'import-error');

  await pickFiles(page, 'Choose another file', createStandFile());
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await chooseChip(page, /ETRS-TM35FIN/);
  await checkScreen(page, 'import-crs');
  await pressButton(page, 'Continue');
  await expect(getByTestId(page, 'figure:New')).toHaveText(/3\s*3\.00\sha/);
  await checkScreen(page, 'import-preview');
  await fillFields(page, { 'Inventory year': '2015' });

  await chooseChip(page, 'Columns');
  await pressButton(page, /Volume Not imported/);
  await checkScreen(page, 'import-column-dialog');
  await chooseChip(page, /PUUSTO/);
  await checkScreen(page, 'import-columns');
  await pressButton(page, /RaKo.*Keep in the note/);
  await chooseChip(page, 'Birch');
  await chooseChip(page, 'Problems (2)');
  await expect(getByTestId(page, 'import-problem')).toHaveText([/0\.01\sha.*Left out.*Row 4/, /Protected.*Row 2/]);
  await checkScreen(page, 'import-problems');

  await pressButton(page, 'Import 3 compartments');
  await expect(getByTestId(page, 'map')).toBeVisible();
  await expect
    .poll(() => listCompartments(admin))
    .toMatchObject([
      { number: '1', species: 'spruce', ageYears: 70, inventoryYear: 2015, volumeM3Ha: 250, siteClass: 3, areaHa: 1 },
      { number: '2', species: 'birch', siteClass: null, note: 'Protected in the imported file: 7' },
      { number: '3', species: 'pine', ageYears: null },
    ]);

  await openOverviewEntry(page, 'Import compartments');
  await pickFiles(page, 'Choose file', createStandFile());
  await fillFields(page, { 'EPSG code': '3067' });
  await pressButton(page, 'Continue');
  await expect(getByTestId(page, 'figure:New')).toHaveText(/New\s*0/i);

  await pickFiles(
    page,
    'Choose another file',
    createUpload('iät.csv', Buffer.from('Kuvio;Ikä;Keskipituus\n3;45;17,5', 'latin1')),
  );
  await chooseChip(page, /Windows-1252/);
  await pressButton(page, 'Continue');
  await expect(getByTestId(page, 'figure:Updated')).toContainText('1');
  await checkScreen(page, 'import-csv');
  await chooseChip(page, 'Changes');
  await expect(getByTestId(page, 'import-change')).toContainText('Mean height: (empty) → 17.5 m');
  await checkScreen(page, 'import-changes');
  await pressButton(page, 'Import 1 compartment');
  await expect.poll(() => listCompartments(admin)).toMatchObject([{}, {}, { ageYears: 45, meanHeightM: 17.5 }]);
});

test('exports CSV and GeoJSON offline, and online a GeoPackage that imports back unchanged', async ({
  admin,
  openDevice,
}) => {
  const property = await admin.save('property', createPropertyPayload({ name: 'Mäntylä' }));
  await admin.save('compartment', createCompartmentPayload(property.id, { geometry: createCell(0), note: '=1+1' }));
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Mäntylä');
  await openOverviewEntry(page, 'Export');

  await goOffline(page);
  await expect(page.getByRole('radio', { name: /GeoPackage/ })).toBeDisabled();
  await checkScreen(page, 'export-offline');
  const geoJson = await receiveSharedFile(page, 'Export 1 compartment');
  expect(JSON.parse(geoJson.bytes.toString()).features).toMatchObject([{ geometry: createCell(0) }]);
  await chooseChip(page, /CSV/);
  expect((await receiveSharedFile(page, 'Export 1 compartment')).bytes.toString()).toContain(`"'=1+1"`);

  await goOnline(page);
  await chooseChip(page, /GeoPackage/);
  const { fileName, bytes } = await receiveSharedFile(page, 'Export 1 compartment');
  expect(fileName).toMatch(/^Mäntylä.compartments\.gpkg$/);

  await pressButton(page, 'Back');
  await pressButton(page, /Import compartments/);
  await goOffline(page);
  await expect(getText(page, 'Importing needs a connection')).toBeVisible();
  await goOnline(page);
  await pickFiles(page, 'Choose file', createUpload(fileName, bytes));
  await expect(getByTestId(page, 'figure:Unchanged')).toContainText('1');
  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
});
