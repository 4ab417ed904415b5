import { randomUUID } from 'node:crypto';

import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';
import { createCell, createFeatures } from '@latvus/domain/imports/test/importFixtures.ts';

import { createPropertyPayload } from '../dev/test/recordPayloads.ts';
import {
  chooseChip,
  getButton,
  getByTestId,
  getField,
  getText,
  openOverviewEntry,
  openProperty,
  pickFiles,
  pressButton,
  receiveSharedFile,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { setMapCamera, tapMap } from './support/mapActions.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { createUpload, findEstateSquare, getMapSheetFile } from './support/standFiles.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

/** The pinch on the map and the tap in the system's file picker, which the page does not receive. */
const UNOBSERVED_GESTURE_COUNT = 2;

function createGeoJson(name, rows) {
  return createUpload(name, JSON.stringify({ type: 'FeatureCollection', features: createFeatures(rows) }));
}

test('a new user gets from sign-up to 30 chosen stands with their plan in 20 taps', async ({ admin, openDevice }) => {
  const { path } = await getMapSheetFile();
  const { center, corners, zoom } = findEstateSquare(
    (await admin.upload('/imports/preview', {}, { path })).body.features,
  );
  const page = await openDevice({ viewport: SMALL_PHONE_VIEWPORT });
  let tapCount = UNOBSERVED_GESTURE_COUNT;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(() => addEventListener('pointerdown', () => window.countTap(), true));

  async function typeText(label, text) {
    await getField(page, label).click();
    await page.keyboard.insertText(text);
  }

  await pressButton(page, 'Create an account');
  await typeText('Name', 'Aino');
  await typeText('E-mail', `${randomUUID()}@example.com`);
  await typeText('Password', 'a long password');
  await pressButton(page, 'Sign up');
  await typeText('Team name', 'Pohjolan Puu');
  await pressButton(page, 'Create team');
  await pressButton(page, 'New property');
  await expect(getField(page, 'Name')).toBeFocused();
  await page.keyboard.insertText('Kuusela');
  await pressButton(page, 'Create property');
  await pressButton(page, 'Import compartments');
  await pickFiles(page, 'Choose file', path);
  await expect(getButton(page, /Choose stands/)).toBeInViewport({ timeout: 60_000 });
  await captureScreen(page, 'estate-sheet');
  await pressButton(page, /Choose stands/);
  await setMapCamera(page, center, zoom);
  for (const corner of corners) await tapMap(page, corner);
  await expect(getText(page, /^30 stands chosen/)).toBeVisible();
  await checkScreen(page, 'estate-outline');
  await pressButton(page, 'Done');
  await captureScreen(page, 'estate-preview');
  await pressButton(page, 'Import 30 compartments');
  await expect(getText(page, 'Imported 30 compartments.')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(20);
  await captureScreen(page, 'estate-map');

  await openOverviewEntry(page, 'Export');
  const { features } = JSON.parse((await receiveSharedFile(page, 'Export 30 compartments')).bytes.toString());
  for (const column of ['strata', 'recommendations']) {
    expect(features.filter(({ properties }) => JSON.parse(properties[column])?.length > 0).length).toBeGreaterThan(20);
  }
});

test('takes the property boundary from a file, imports the stands inside it and undoes that', async ({
  admin,
  openDevice,
}) => {
  await admin.save('property', createPropertyPayload({ name: 'Koivula' }));
  const stands = createGeoJson(
    'stands.geojson',
    ['1:10', '1:10', '2:45', '2:45'].map((estate, index) => ({
      estate,
      sourceId: 38778140 + index,
      age: 45,
      height: 95 - index,
    })),
  );
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openProperty(page, 'Koivula');
  await pressButton(page, 'Import compartments');
  await pickFiles(page, 'Choose file', createGeoJson('parcel.geojson', [{ geometry: createCell(0, 3) }]));
  await pressButton(page, 'Use as the property boundary');

  await pressButton(page, 'Import compartments');
  await pickFiles(page, 'Choose file', stands);
  await expect(getByTestId(page, 'unit-question:meanHeightM')).toContainText('29 m');
  await expect(getByTestId(page, 'omitted-data')).toContainText('Column: estate');
  await captureScreen(page, 'import-unit');
  await chooseChip(page, 'Decimetres');
  await pressButton(page, /Choose stands/);
  await pressButton(page, 'In property');
  await tapMap(page, findLabelPosition(createCell(0)));
  await captureScreen(page, 'estate-tap');
  await pressButton(page, 'Done');
  await chooseChip(page, 'Changes');
  await expect(getByTestId(page, 'import-change')).toHaveText([/9\.4\sm/, /9\.3\sm/]);
  await pressButton(page, 'Import 2 compartments');

  await openOverviewEntry(page, 'Compartments');
  await page.getByLabel(/^Search by number/).fill('38778142');
  await expect(getButton(page, /Compartment 2.*38778142/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /Import compartments/);
  await captureScreen(page, 'import-last');
  await pressButton(page, 'Undo this import');
  await captureScreen(page, 'import-undo');
  await pressButton(page, 'Undo import');
  await expect(getText(page, 'The import is undone.')).toBeVisible();

  await pickFiles(page, 'Choose file', stands);
  await expect(getButton(page, 'Import 4 compartments')).toBeVisible();
  await expect(getByTestId(page, 'figure:Updated')).toContainText('0');
  await pressButton(page, /Choose stands/);
  await chooseChip(page, 'By column');
  await page.getByRole('switch', { name: 'Create a property for each value' }).click();
  await checkScreen(page, 'estate-column');
  await pressButton(page, 'Done');
  await pressButton(page, 'Import 4 compartments');
  await expect(getButton(page, /2:45.*1\.17\sha/)).toBeVisible();
});
