import { importLayer } from '../dev/test/layerFixtures.ts';
import { getScanPosition, writeLaserScan } from '../dev/test/laserFixtures.ts';
import { createCompartmentPayload, createMissionPayload, createPropertyPayload } from '../dev/test/recordPayloads.ts';
import {
  chooseChip,
  getButton,
  getByTestId,
  getText,
  openProperty,
  pressButton,
  receiveSharedFile,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { downloadMapAndGoOffline } from './support/layerActions.ts';
import { getRenderedFeatures } from './support/mapActions.ts';
import { openMission } from './support/missionActions.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

test('offline, a take-off point reveals a hill, and the exported route follows it', async ({ admin, openDevice }) => {
  const property = await admin.save('property', createPropertyPayload());
  await admin.save('compartment', createCompartmentPayload(property.id));
  await admin.save('flightMission', createMissionPayload(property.id));
  const scanPath = writeLaserScan(test.info().outputPath(), {
    extent: [-80, -60, 180, 120],
    // A plateau 50 m above the take-off point, under 20 m trees.
    getGroundM: (x) => 100 + Math.min(50, Math.max(0, (x + 20) / 2)),
  });
  await importLayer(admin, scanPath, { kind: 'treeHeight' });
  const page = await openDevice({ account: admin, position: getScanPosition(-50, 0), viewport: SMALL_PHONE_VIEWPORT });
  // Routing disables the HTTP cache, so that offline heights can only come from the download.
  await page.route('**/tiles/**', (route) => route.fallback());
  await openProperty(page, 'Kuusela');
  await downloadMapAndGoOffline(page);

  await openMission(page);
  await pressButton(page, 'Export');
  await pressButton(page, 'Set take-off point');
  await expect.poll(() => getRenderedFeatures(page, 'flight-points-label')).toEqual([{ label: 'Start' }]);
  await checkScreen(page, 'take-off-point');
  await pressButton(page, 'At my position');
  await expect(getByTestId(page, 'figure:Least clearance')).toContainText(/\D([7-9]|1[01])(\.0)?\sm/);
  await expect(getText(page, 'Risk of collision')).toBeVisible();
  await checkScreen(page, 'flight-profile-level');
  await pressButton(page, 'Share waypoint file');
  await expect(getButton(page, 'Share anyway')).toBeVisible();
  await pressButton(page, 'Cancel');

  await page.getByRole('switch', { name: 'Follow terrain' }).click();
  await expect(getByTestId(page, 'figure:Least clearance')).toContainText(/5[3-9](\.0)?\sm/);
  await captureScreen(page, 'flight-profile-following');
  await chooseChip(page, 'DJI Fly');
  await expect(getText(page, 'has not been test-flown')).toBeVisible();
  await getText(page, 'to suit the timer').scrollIntoViewIfNeeded();
  await captureScreen(page, 'flight-export-dji-fly');
  await chooseChip(page, 'Litchi');
  await expect(getText(page, 'altitude limit to at least 13')).toBeVisible();
  await pressButton(page, 'Share waypoint file');
  await expect(getButton(page, 'Share anyway')).toBeVisible();
  await captureScreen(page, 'flight-hazards');
  const { bytes } = await receiveSharedFile(page, 'Share anyway');
  const rows = bytes.toString().trim().split('\n').slice(1);
  const heightsM = rows.map((row) => Number(row.split(',')[2]));
  expect([heightsM[0], Math.max(...heightsM), heightsM.at(-1)]).toEqual([80, expect.closeTo(130, -0.5), 80]);
});
