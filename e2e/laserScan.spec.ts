import { renameSync } from 'node:fs';

import { getScanPosition, writeLaserScan } from '../dev/test/laserFixtures.ts';
import {
  chooseChip,
  fillFields,
  getByTestId,
  getText,
  openProperty,
  pickFiles,
  pressButton,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { expectMapColor, toggleLayer } from './support/layerActions.ts';
import { setMapCamera } from './support/mapActions.ts';
import { seedCompartments } from './support/planActions.ts';
import { captureScreen } from './support/screenCheck.ts';

const FLAT_GROUND_RGB = [215, 215, 215];

test.use({ hasMapPixels: true });

test('two laser tiles become one layer with terrain, and a retry sends only the missing tile', async ({
  admin,
  openDevice,
}) => {
  const paths = ['L4131A1.las', 'L4131A3.las'].map((name, index) => {
    const path = test.info().outputPath(name);
    const extent: [number, number, number, number] = [250 * index - 200, -200, 250 * index + 50, 300];
    renameSync(
      writeLaserScan(test.info().outputPath(), {
        extent,
        getGroundM: (x, y) => 100 + Math.max(0, 8 - Math.hypot(x - 50, y - 160) / 6),
      }),
      path,
    );
    return path;
  });
  await seedCompartments(admin, [{}]);
  const page = await openDevice({ account: admin });
  let partCount = 0;
  page.on(
    'request',
    (request) => (partCount += Number(request.method() === 'POST' && request.url().endsWith('/layers/parts'))),
  );
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Layers');
  await pressButton(page, 'Add layer');
  await pickFiles(page, /Choose a file/, paths);
  await expect(getText(page, '2 laser tiles, one layer')).toBeVisible();
  await fillFields(page, { Name: 'Scan 2024', 'Scan date': '15.6.2024' });
  await captureScreen(page, 'laser-editor');
  await page.route('**/layers', (route) => route.abort(), { times: 1 });
  const failure = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/layers'));
  await pressButton(page, 'Upload');
  await failure;
  await pressButton(page, 'Upload');
  await expect(getByTestId(page, 'layer:Scan 2024')).toContainText('Tree height and terrain', { timeout: 60_000 });
  expect(partCount).toBe(1);
  await captureScreen(page, 'laser-list');

  await pressButton(page, 'Back');
  await toggleLayer(page, 'Tree height');
  await toggleLayer(page, 'Terrain');
  await chooseChip(page, '100%');
  await captureScreen(page, 'laser-panel');
  await pressButton(page, 'Close');
  await setMapCamera(page, getScanPosition(50, 50), 15.5);
  for (const x of [0, 100]) await expectMapColor(page, getScanPosition(x, -40), FLAT_GROUND_RGB);
  await captureScreen(page, 'laser-terrain');
});
