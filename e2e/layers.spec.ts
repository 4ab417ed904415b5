import { readFileSync } from 'node:fs';

import { HEIGHT_RAMP } from '@latvus/domain/layers/heightRamp.ts';

import { createTeamAdmin } from '../dev/test/apiClient.ts';
import { importLayer, writeRaster } from '../dev/test/layerFixtures.ts';
import { getReferencePath, hasReferenceData } from '../dev/test/referenceData.ts';
import { startTestServer } from '../dev/test/testServer.ts';
import {
  chooseChip,
  fillFields,
  getByTestId,
  getText,
  goOffline,
  goOnline,
  openOverviewEntry,
  openProperty,
  openTab,
  pickFiles,
  pressButton,
} from './support/appActions.ts';
import { expect, test as baseTest } from './support/fixtures.ts';
import { expectMapColor, readMapColor, toggleLayer } from './support/layerActions.ts';
import { getRenderedFeatures, setMapCamera } from './support/mapActions.ts';
import { seedCompartments } from './support/planActions.ts';
import { checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

const STAND_CENTER = [24.0009, 60.00045];
/** Inside stand 1 and clear of its label. */
const SAMPLE_POSITION = [24.0009, 60.0003];
const BASEMAP_RGB = [214, 170, 110];
const BACKGROUND_RGB = [236, 239, 234];

const test = baseTest.extend({
  /** A backend whose clock the test can advance. */
  timedServer: async ({ browserName: _browserName }, provide) => {
    const clock = { offsetMs: 0, now: () => new Date(Date.now() + clock.offsetMs) };
    const { url, stop } = await startTestServer({ clock, hasWorker: true });
    await provide({ url, clock });
    await stop();
  },
});

test.use({ hasMapPixels: true });

test('a newer raster changes the mean height and the harvest list, with no conflict', async ({ admin, openDevice }) => {
  const directory = test.info().outputPath();
  await seedCompartments(admin, [{ ageYears: 45, meanHeightM: 17 }]);
  await importLayer(admin, await writeRaster(directory, () => 15), { attribution: '© Land Survey' });
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await openOverviewEntry(page, 'Harvest-ready');
  await expect(getText(page, /^No .*harvest/i)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Layers');
  await toggleLayer(page, 'Tree height');
  await chooseChip(page, '100%');
  await expect(getText(page, 'Scanned 15 Jun 2020')).toBeVisible();
  await expect(getByTestId(page, 'height-legend')).toContainText('35+');
  await expect(getText(page, '© Land Survey')).toBeVisible();
  await checkScreen(page, 'layer-panel');

  await pressButton(page, 'All layers');
  await pressButton(page, 'Replace Laser scan');
  await pickFiles(page, /Choose a file/, await writeRaster(directory, () => 25));
  await pressButton(page, 'Upload');
  await expect(getText(page, 'needs the date of its scan')).toBeVisible();
  await checkScreen(page, 'layer-editor');
  await fillFields(page, { 'Scan date': '1.7.2024' });
  await pressButton(page, 'Upload');
  await expect(getByTestId(page, 'layer:Laser scan')).toContainText(/1 Jul 2024.*Ready/);
  await checkScreen(page, 'map-layers');

  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await expectMapColor(page, SAMPLE_POSITION, HEIGHT_RAMP[5].rgb);
  await openOverviewEntry(page, 'Harvest-ready');
  await expect(getByTestId(page, 'harvest:1')).toContainText(/25(\.0)?\sm/);
  await expect(getText(page, /overwritten/i)).toBeHidden();
  expect((await admin.pullAll()).overwriteNotices).toEqual([]);
});

test('a downloaded map draws after a cold start offline with an expired token', async ({ timedServer, openDevice }) => {
  const admin = await createTeamAdmin(timedServer.url);
  await seedCompartments(admin, [{}, {}]);
  const path = await writeRaster(test.info().outputPath(), () => [...BASEMAP_RGB, 255]);
  await importLayer(admin, path, { kind: 'basemap', name: 'Topographic map' });
  const page = await openDevice({ account: admin, apiUrl: timedServer.url });
  // Routing disables the HTTP cache, so that offline tiles can only come from the download.
  await page.route('**/tiles/**', (route) => route.fallback());

  await openTab(page, 'Settings');
  await pressButton(page, /Offline maps/);
  await pressButton(page, /^Kuusela/);
  await expect(getByTestId(page, 'figure:Download size')).toContainText(/[1-9]\d* kB/);
  await checkScreen(page, 'offline-map');
  await pressButton(page, 'Download map for this property');
  await expect(getText(page, 'Ready offline')).toBeVisible();
  await pressButton(page, 'Back');
  await checkScreen(page, 'offline-maps');
  await pressButton(page, 'Back');
  await expect(getByTestId(page, 'figure:Storage used')).toContainText(/Maps: [1-9]\d* kB/);
  await checkScreen(page, 'settings-storage');

  await goOffline(page);
  timedServer.clock.offsetMs = 24 * 3_600_000;
  expect((await admin.request('GET', '/layers')).status).toBe(401);
  await page.clock.setSystemTime(timedServer.clock.now());
  await page.reload();
  await expect(getByTestId(page, 'property-card')).toContainText('Ready offline');
  await openProperty(page, 'Kuusela');
  // The stored tiles end at zoom 15.
  for (const zoom of [15.5, 19]) {
    await setMapCamera(page, STAND_CENTER, zoom);
    await expectMapColor(page, SAMPLE_POSITION, BASEMAP_RGB);
    await expect.poll(() => getRenderedFeatures(page, 'compartments-label')).toContainEqual({ label: '1' });
  }
  await expect(getText(page, 'Map not available offline')).toBeHidden();
  await checkScreen(page, 'map-offline');

  await openOverviewEntry(page, 'Offline map');
  await pressButton(page, 'Delete offline map');
  await pressButton(page, 'Delete');
  await expect(getByTestId(page, 'figure:Storage used')).toHaveText(/\D0 kB/);
  await page.reload();
  await openProperty(page, 'Kuusela');
  await expect(getText(page, 'Map not available offline')).toBeVisible();
  await expect.poll(() => getRenderedFeatures(page, 'grid')).not.toEqual([]);
  await expectMapColor(page, SAMPLE_POSITION, BACKGROUND_RGB);
  await checkScreen(page, 'map-not-available');

  await goOnline(page);
  await expectMapColor(page, SAMPLE_POSITION, BASEMAP_RGB);
});

test('the empty panel leads to adding a layer, and a bad file is explained', async ({ admin, openDevice }) => {
  await seedCompartments(admin, [{}]);
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Layers');
  await expect(getText(page, 'No map covers this area')).toBeVisible();
  await checkScreen(page, 'layer-panel-empty');
  await chooseChip(page, 'Species');
  await expect
    .poll(() => getRenderedFeatures(page, 'compartments-fill'))
    .toContainEqual(expect.objectContaining({ color: '#009E73' }));
  await checkScreen(page, 'layer-panel-features');
  await toggleLayer(page, 'Compartments');
  await expect.poll(() => getRenderedFeatures(page, 'compartments-fill')).toEqual([]);

  await pressButton(page, 'Add layer');
  await checkScreen(page, 'layer-editor-empty');
  await pickFiles(page, /Choose a file/, { name: 'Topo.tif', mimeType: 'image/tiff', buffer: Buffer.from('<html>') });
  await pressButton(page, 'Upload');
  await expect(getByTestId(page, 'layer:Topo')).toContainText('not a GeoTIFF');
  await checkScreen(page, 'map-layers-failed');
  await pressButton(page, 'Remove Topo');
  await expect(getText(page, 'No map layers yet')).toBeVisible();
});

test('published rasters and tile archives draw under their stands', async ({ admin, openDevice }) => {
  test.skip(!hasReferenceData);
  const { features } = JSON.parse(readFileSync(getReferencePath('nuuksio/estate.geojson'), 'utf8'));
  const evoPreview = await admin.upload('/imports/preview', {}, { path: getReferencePath('evo/forest_stands.zip') });
  const stands = [...features, ...evoPreview.body.features].map(({ geometry }) => ({ geometry }));
  const [nuuksioPosition, evoPosition] = [stands[0], stands.at(-1)].map(({ geometry }) =>
    geometry.coordinates.flat(3).slice(0, 2),
  );
  await seedCompartments(admin, stands);
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Layers');
  await toggleLayer(page, 'Tree height');
  await pressButton(page, 'Close');

  for (const [path, kind, center, zoom] of [
    ['nuuksio/canopy-height-2020.tif', 'treeHeight', nuuksioPosition, 14],
    ['evo/basic_map.tif', 'basemap', evoPosition, 14.6],
    ['tiles/raster.pmtiles', 'basemap', [-30, 45], 1],
    ['tiles/raster.mbtiles', 'satellite', [-30, 45], 1],
  ]) {
    await setMapCamera(page, center, zoom);
    const samplePosition = [center[0] + 20 / 2 ** zoom, center[1]];
    const previousColor = await readMapColor(page, samplePosition);
    expect(await importLayer(admin, getReferencePath(path), { kind })).toMatchObject({ state: 'ready' });
    await expect.poll(() => readMapColor(page, samplePosition)).not.toEqual(previousColor);
    await checkScreen(page, path.replace(/\W/g, '-'));
  }
});
