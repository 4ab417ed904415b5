import { join } from 'node:path';

import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';

import { offsetPosition } from '../dev/support/offsetPosition.ts';
import { addTeamMember } from '../dev/test/apiClient.ts';
import { importLayer, writeRaster } from '../dev/test/layerFixtures.ts';
import {
  chooseChip,
  getButton,
  getByTestId,
  getField,
  getText,
  goOnline,
  openOverviewEntry,
  openProperty,
  pressButton,
  receiveSharedFile,
} from './support/appActions.ts';
import { pullCompartments } from './support/boundaryActions.ts';
import { setGpsPosition } from './support/damageActions.ts';
import { expect, test } from './support/fixtures.ts';
import { downloadMapAndGoOffline } from './support/layerActions.ts';
import { getRenderedFeatures, setMapCamera, tapMap } from './support/mapActions.ts';
import { pullRecords } from './support/pullRecords.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { getScenarioDevice, SCENARIO_TIMEOUT_MS, seedEstate } from './support/workingScenario.ts';

test.setTimeout(SCENARIO_TIMEOUT_MS);
test.use(getScenarioDevice('phone'));

/** A pale map with contour-like lines, about 1 km square around `center`. */
function writeBasemap([longitude, latitude]) {
  const getPixel = (column, row) =>
    (row + 12 * Math.sin(column / 25) + 24) % 12 < 1 ? [190, 140, 90, 255] : [250, 246, 232, 255];
  const layout = {
    epsgCode: 4326,
    originX: longitude - 0.008,
    originY: latitude + 0.004,
    pixelSize: 0.00002,
    widthPx: 800,
    heightPx: 400,
  };
  return writeRaster(test.info().outputPath(), getPixel, layout);
}

/** Returns the number of taps besides the counts and the digits. */
async function measurePlot(page, spruceCount, screenName?) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.onpointerdown = () => window.tapCount++;
  });
  const strata = [
    ['Spruce', spruceCount, '24', '20'],
    ['Birch', 6, '20', '19'],
  ];
  await pressButton(page, 'Measure plot');
  for (const [species, clickCount] of strata) await getButton(page, `${species}, 0 stems`).click({ clickCount });
  if (screenName) await checkScreen(page, screenName);
  for (const [species, , diameter, height] of strata) {
    for (const [label, digits] of Object.entries({ Diameter: diameter, Height: height })) {
      await getField(page, `${species}: ${label}`).click();
      await page.keyboard.type(digits);
    }
  }
  await pressButton(page, 'Save');
  await expect(getText(page, 'Plot saved')).toBeVisible();
  return (await page.evaluate(() => window.tapCount)) - spruceCount - 6;
}

async function drawLine(page, positions) {
  await pressButton(page, 'Draw line');
  for (const position of positions) await tapMap(page, position);
  await pressButton(page, 'Next');
}

test('a buyer measures a stand offline, marks it out and instructs the harvester', async ({ admin, openDevice }) => {
  await seedEstate(admin, [{ name: 'Haukkalampi', ownerName: 'Aino Virtanen', ownerContact: '040 123 4567' }]);
  const [stand] = Object.values(await pullCompartments(admin))
    .filter(({ isProtected, ageYears, volumeM3Ha }) => !isProtected && ageYears >= 60 && volumeM3Ha >= 150)
    .sort((first, second) => second.areaM2 - first.areaM2);
  const center = findLabelPosition(stand.geometry);
  const locate = (azimuthDeg, distanceM) => offsetPosition(center, azimuthDeg, distanceM);
  await importLayer(admin, await writeBasemap(center), {
    kind: 'basemap',
    name: 'Contours',
    attribution: 'Synthetic map',
  });
  const page = await openDevice({ account: admin, position: locate(180, 600) });
  await openProperty(page, 'Haukkalampi');
  await downloadMapAndGoOffline(page);
  await openProperty(page, 'Haukkalampi');

  await test.step('goes to the stand', async () => {
    await tapMap(page, center);
    await pressButton(page, 'Go to');
    await expect(getByTestId(page, 'result-card')).toContainText('north');
    await setGpsPosition(page, locate(0, 25));
    await pressButton(page, 'Show details');
  });

  await test.step('measures three plots, and uses their mean', async () => {
    for (const [index, spruceCount] of [18, 20, 22].entries()) {
      await setGpsPosition(page, locate(120 * index, 25));
      expect(await measurePlot(page, spruceCount, index === 0 && 'stand-plot')).toBe(6);
    }
    await expect(getByTestId(page, 'survey:Volume')).toContainText('243.2 m³/ha');
    await expect(getByTestId(page, 'survey')).toContainText('95% interval: 196–291 m³/ha');
    await checkScreen(page, 'stand-survey');
    await pressButton(page, 'Use these figures');
    await pressButton(page, 'Add action');
    await getField(page, 'Price per m³').fill('61.23');
    await pressButton(page, 'Draw the area or leave out a part');
    await expect(getByTestId(page, 'result-card')).toContainText(`${stand.areaHa.toFixed(2)} ha`);
    await checkScreen(page, 'stand-action-area');
    await pressButton(page, 'Done');
  });

  await test.step('marks a landing, a haul road and a stream, and leaves out the buffer', async () => {
    await pressButton(page, 'Field tools');
    await pressButton(page, 'Add site marker');
    await setMapCamera(page, center, 15.5);
    await checkScreen(page, 'stand-marker-tools');
    await tapMap(page, locate(340, 110));
    await checkScreen(page, 'stand-marker-form');
    await pressButton(page, 'Save');
    await drawLine(page, [locate(340, 100), locate(350, 70), locate(340, 30)]);
    await pressButton(page, 'Save');
    await drawLine(page, [locate(260, 110), locate(180, 35), locate(110, 85)]);
    await chooseChip(page, 'Stream');
    await pressButton(page, 'Save');
    await pressButton(page, 'Leave out 15 m along this stream');
    await expect(getButton(page, 'Include again')).toBeVisible();
    await checkScreen(page, 'stand-exclusion');
  });

  const workArea = await test.step('shares the work order', async () => {
    await openOverviewEntry(page, 'Work order');
    await page.getByRole('checkbox').click();
    await expect(getButton(page, 'Shapefile')).toBeDisabled();
    await checkScreen(page, 'stand-work-order');
    const document = String((await receiveSharedFile(page, 'Share work order')).bytes);
    expect(document).toMatch(/M1 Stream.*leave 15 m on each side.*<image href="data:image.*M2 Landing.*040 123 4567/s);
    expect(document).not.toMatch(/€|61\.23/);
    if (process.env.SCREENSHOT_DIRECTORY) {
      const printPage = await page.context().newPage();
      await printPage.setContent(document);
      await printPage.pdf({ path: join(process.env.SCREENSHOT_DIRECTORY, 'work-order.pdf'), preferCSSPageSize: true });
      await printPage.close();
    }
    expect(String((await receiveSharedFile(page, 'KML')).bytes)).toContain('<name>Left out: Stream</name>');
    return JSON.parse(String((await receiveSharedFile(page, 'GeoJSON')).bytes)).features[0].properties;
  });
  expect(workArea.areaHa).toBeLessThan(stand.areaHa - 0.1);
  expect(Math.abs(workArea.volumeM3 - 243.2 * workArea.areaHa)).toBeLessThan(2);

  await test.step('a colleague sees it all', async () => {
    await goOnline(page);
    const archiveText = String((await receiveSharedFile(page, 'Shapefile')).bytes);
    for (const layer of ['areas', 'lines', 'points']) expect(archiveText).toContain(`work_order_${layer}.shp`);
    await expect.poll(() => pullRecords(admin, 'action')).toMatchObject([{ volumeM3: workArea.volumeM3 }]);
    const colleaguePage = await openDevice({ account: await addTeamMember(admin) });
    await openProperty(colleaguePage, 'Haukkalampi');
    await setMapCamera(colleaguePage, center, 15.5);
    const listMarkerTypes = async () =>
      new Set((await getRenderedFeatures(colleaguePage, 'marker-symbol')).map(({ type }) => type));
    await expect.poll(listMarkerTypes).toEqual(new Set(['landing', 'haulRoad', 'stream']));
    expect(await getRenderedFeatures(colleaguePage, 'plot-point')).toHaveLength(3);
    expect(await getRenderedFeatures(colleaguePage, 'exclusions-fill')).not.toEqual([]);
    await pressButton(colleaguePage, 'Legend');
    await expect(getByTestId(colleaguePage, 'marker-legend')).toContainText(
      /Landing.*Haul road.*Stream.*Sample plot.*Left out/,
    );
    await captureScreen(colleaguePage, 'stand-colleague');
    await tapMap(colleaguePage, locate(120, 25));
    await expect(getByTestId(colleaguePage, 'detail:Spruce')).toContainText('20 m²/ha · 24 cm · 20 m');
    await checkScreen(colleaguePage, 'stand-plot-sheet');
  });
});
