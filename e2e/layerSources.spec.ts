import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { importLayer, writeRaster, writeVectorBasemap } from '../dev/test/layerFixtures.ts';
import {
  fillFields,
  getByTestId,
  getText,
  goOffline,
  openOverviewEntry,
  openProperty,
  pickFiles,
  pressButton,
  chooseChip,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { expectMapColor, toggleLayer } from './support/layerActions.ts';
import { setMapCamera } from './support/mapActions.ts';
import { seedCompartments } from './support/planActions.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

const STAND_CENTER = [24.0009, 60.00045];
const WATER_RGB = [169, 213, 236];

test.use({ hasMapPixels: true });

/** Starts and ends on the map. */
async function downloadByDoubleTap(page: Page) {
  await openOverviewEntry(page, 'Offline map');
  let releaseTiles = () => {};
  const release = new Promise<void>((resolve) => (releaseTiles = resolve));
  // Routing also disables the HTTP cache, so that offline tiles can only come from the download.
  await page.route('**/tiles/**', (route) => release.then(() => route.fallback()));
  const { x, y, width, height } = (await page
    .getByRole('button', { name: 'Download map for this property' })
    .boundingBox())!;
  await pressButton(page, 'Download map for this property');
  await expect(page.getByRole('button', { name: 'Cancel download' })).toBeVisible();
  await page.mouse.click(x + width / 2, y + height / 2);
  releaseTiles();
  await expect(getText(page, 'Ready offline')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

test('an empty map leads to a vector basemap, which draws after an offline restart', async ({ admin, openDevice }) => {
  await seedCompartments(admin, [{}]);
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await expect(getText(page, 'No map here. Add one in Layers')).toBeVisible();
  await captureScreen(page, 'map-empty');
  await pressButton(page, 'Layers');
  await pressButton(page, 'Add layer');
  await pickFiles(page, /Choose a file/, await writeVectorBasemap(test.info().outputPath()));
  await fillFields(page, { Name: 'Finland' });
  await pressButton(page, 'Upload');
  await expect(getByTestId(page, 'layer:Finland')).toContainText('Ready');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await downloadByDoubleTap(page);

  await goOffline(page);
  await page.reload();
  await openProperty(page, 'Kuusela');
  await setMapCamera(page, STAND_CENTER, 15.2);
  await expectMapColor(page, [24.001, 60.0016], WATER_RGB);
  await expect
    .poll(() =>
      getByTestId(page, 'map').evaluate(({ map }) =>
        map.queryRenderedFeatures().map(({ properties }) => properties.name ?? properties.kind_detail),
      ),
    )
    .toEqual(expect.arrayContaining(['Ylä-Šuoʹjj', 'track']));
  await captureScreen(page, 'vector-offline');

  await pressButton(page, 'Layers');
  await toggleLayer(page, 'Basemap');
  await pressButton(page, 'Close');
  await expect(getText(page, 'Basemap is off. Turn it on in Layers')).toBeVisible();
  await captureScreen(page, 'map-switched-off');
});

test('a download stays sharp offline after it was viewed zoomed out', async ({ admin, openDevice }) => {
  await seedCompartments(admin, [{}]);
  // An 8 m red square, which a coarser tile blends into the green around it.
  const spotRgb = [220, 30, 30];
  const layout = { epsgCode: 4326, originX: 23.995, originY: 60.005, pixelSize: 2e-5, widthPx: 500, heightPx: 500 };
  const getPixel = (column: number, row: number) => [
    ...(Math.abs(column - 200) < 4 && Math.abs(row - 250) < 3 ? spotRgb : [40, 120, 40]),
    255,
  ];
  await importLayer(admin, await writeRaster(test.info().outputPath(), getPixel, layout), { kind: 'satellite' });
  const page = await openDevice({ account: admin });
  await page.route('**/tiles/*/*/1[4-9]/**', (route) => route.abort());
  await openProperty(page, 'Kuusela');
  await setMapCamera(page, STAND_CENTER, 12);
  await expectMapColor(page, [23.998, 59.998], [40, 120, 40]);
  await page.unrouteAll();
  await downloadByDoubleTap(page);
  await expectMapColor(page, [23.998, 59.998], [40, 120, 40]);

  await goOffline(page);
  await setMapCamera(page, [23.999, 60.0001], 18);
  await expectMapColor(page, [23.99901, 59.99999], spotRgb);
});

test('several scans share one answer, an older replacement is questioned, and a date is corrected', async ({
  admin,
  openDevice,
}) => {
  await seedCompartments(admin, [{}]);
  const path = await writeRaster(test.info().outputPath(), (column) => (column * 97) % 250, {
    widthPx: 60,
    heightPx: 60,
  });
  const files = ['L4131.tif', 'L4132.tif', 'L4132.tif.aux.xml'].map((name) => ({
    name,
    mimeType: 'image/tiff',
    buffer: readFileSync(path),
  }));
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Layers');
  await pressButton(page, 'Add layer');
  await chooseChip(page, 'Tree height');
  await pickFiles(page, /Choose a file/, files);
  await fillFields(page, { 'Scan date': '1.7.2025' });
  await captureScreen(page, 'layer-batch');
  await pressButton(page, 'Upload');
  const [firstCard, secondCard] = ['L4131', 'L4132'].map((name) => getByTestId(page, `layer:${name}`));
  await firstCard.getByRole('switch', { name: 'Same answer for all 2 files' }).click();
  await expect(firstCard.getByRole('radio', { name: 'Decimetres' })).toBeChecked();
  await checkScreen(page, 'layer-question');
  await firstCard.getByRole('button', { name: 'Continue import' }).click();
  for (const card of [firstCard, secondCard]) await expect(card).toContainText(/1 Jul 2025.*Ready/);

  await pressButton(page, 'Replace L4131');
  await pickFiles(page, /Choose a file/, files[0]);
  await fillFields(page, { 'Scan date': '1.7.2012' });
  await pressButton(page, 'Upload');
  await expect(getText(page, /scanned on 1 Jul 2025, and this file on 1 Jul 2012/)).toBeVisible();
  await captureScreen(page, 'layer-older');
  await pressButton(page, 'Replace anyway');
  await expect(firstCard).toContainText('Needs an answer');

  await pressButton(page, 'Edit L4131');
  await fillFields(page, { Name: 'Nuuksio', 'Scan date': '2021-07-01' });
  await checkScreen(page, 'layer-details');
  await pressButton(page, 'Save');
  await expect(getByTestId(page, 'layer:Nuuksio')).toContainText('1 Jul 2021');
  await captureScreen(page, 'layer-edited');
});
