import { calculateDistanceM } from '@latvus/domain/geometry/distance.ts';
import { createPosition, createRectangle, parsePath } from '@latvus/domain/geometry/test/shapes.ts';

import { offsetPosition } from '../dev/support/offsetPosition.ts';
import { chooseChip, getButton, getByTestId, openProperty, pressButton } from './support/appActions.ts';
import {
  dragVertex,
  drawPath,
  expectAreasHa,
  getResultCard,
  pullCompartments,
  seedBoundaries,
} from './support/boundaryActions.ts';
import { expect, test } from './support/fixtures.ts';
import { getRenderedFeatures, setMapCamera } from './support/mapActions.ts';
import { checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

/** At 60°N, 100 m is 160 dp at this zoom, so that the test shapes' corners fall on whole pixels. */
const ZOOM = 15.9367;

/** The map's centre can lie between two pixels; a quarter-pixel offset makes all corners round the same way. */
const CENTER = createPosition(50.15, 25.15);

async function openMode(page, modeName, center = CENTER) {
  await openProperty(page, 'Kuusela');
  await pressButton(page, modeName);
  await setMapCamera(page, center, ZOOM);
}

test('acceptance check 2: a 100 m square at 60°N shows 1.00 ha', async ({ admin, openDevice }) => {
  await seedBoundaries(admin, []);
  const page = await openDevice({ account: admin, position: [24.5, 60] });
  await openMode(page, 'Draw compartment', createPosition(0.15, 0.15));
  await drawPath(
    page,
    [45, 135, 225, 315].map((azimuthDeg) => offsetPosition([24.5, 60], azimuthDeg, 50 * Math.SQRT2)),
  );
  await expect(getResultCard(page)).toContainText('1.00 ha');
  await expect
    .poll(async () => [
      ...new Set(
        (await getRenderedFeatures(page, 'side-lengths-label')).map(({ label }) => Math.round(parseFloat(label))),
      ),
    ])
    .toEqual([100]);
  await checkScreen(page, 'draw-compartment');
  await pressButton(page, 'Save');
  await expect(getByTestId(page, 'sheet')).toContainText(/1\.00\s*ha/);
  await expect.poll(async () => (await pullCompartments(admin))[1]?.areaHa).toBe(1);
});

test('acceptance check 3: a self-intersecting polygon is blocked, and the drawing survives a restart', async ({
  admin,
  openDevice,
}) => {
  await seedBoundaries(admin, []);
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openMode(page, 'Draw compartment');
  await expect(getButton(page, 'Add at my position')).toBeDisabled();
  await expect(getResultCard(page)).toContainText('GPS points need location access.');
  await drawPath(page, parsePath('0,0 100,100 100,0 0,100'));
  await pressButton(page, 'Save');
  await expect(getResultCard(page).getByRole('alert')).toHaveText('The boundary crosses itself.');
  await expect.poll(() => getRenderedFeatures(page, 'problem-point')).not.toEqual([]);
  expect(await getRenderedFeatures(page, 'sketch-line')).not.toEqual([]);
  await checkScreen(page, 'draw-crossing');
  expect(await pullCompartments(admin)).toEqual({});

  await page.reload();
  await openMode(page, 'Draw compartment');
  await drawPath(page, parsePath('0,100'));
  await pressButton(page, 'Delete point');
  await expect(getResultCard(page)).toContainText('0.50 ha');
  await dragVertex(page, ...parsePath('50,50 0,100'));
  await expect(getResultCard(page)).toContainText('1.00 ha');
  await pressButton(page, 'Undo');
  await expect(getResultCard(page)).toContainText('0.50 ha');
  await pressButton(page, 'Redo');
  await pressButton(page, 'Save');
  await expectAreasHa(admin, { 1: 1 });
});

test('a drawing by tap, crosshair and GPS snaps to its neighbour and is trimmed to it', async ({
  admin,
  openDevice,
}) => {
  await seedBoundaries(admin, [createRectangle(-100, 0, 30, 100)]);
  const gpsPosition = createPosition(100, 100);
  const page = await openDevice({ account: admin, position: gpsPosition });
  await openMode(page, 'Draw compartment', createPosition(100, 0));
  await pressButton(page, 'Add point');
  await setMapCamera(page, CENTER, ZOOM);
  await pressButton(page, 'Add at my position');
  await drawPath(page, parsePath('33,103 -20,50 33,-3'));
  await pressButton(page, 'Save');
  await expect(getResultCard(page)).toContainText('The boundary overlaps compartment 1 by more than 1%.');
  await expect.poll(() => getRenderedFeatures(page, 'problem-fill')).not.toEqual([]);
  await checkScreen(page, 'draw-overlap');
  await pressButton(page, 'Trim to neighbours');
  await pressButton(page, 'Save');
  await expectAreasHa(admin, { 1: 1.3, 2: 0.7 });
  const [ring] = (await pullCompartments(admin))[2].geometry.coordinates;
  expect(ring).toHaveLength(5);
  expect(ring).toEqual(expect.arrayContaining([gpsPosition, ...parsePath('30,0 30,100')]));
  expect(Math.min(...ring.map((vertex) => calculateDistanceM(vertex, createPosition(100, 0))))).toBeLessThan(0.01);
});

test('measures, then draws, edits and removes the property boundary', async ({ admin, openDevice }) => {
  const { property } = await seedBoundaries(admin, []);
  const pullProperty = () => admin.findRecord('property', property.id);
  const page = await openDevice({ account: admin });
  await openMode(page, 'Field tools');
  await pressButton(page, 'Measure');
  await drawPath(page, parsePath('0,0 100,0 100,100'));
  await expect(getResultCard(page)).toContainText(/(199\.\d|200(\.\d)?)\sm/);
  await chooseChip(page, 'Area');
  await expect(getResultCard(page)).toContainText(/0\.50\sha.*Perimeter 341/);
  await checkScreen(page, 'measure');

  await pressButton(page, 'Edit boundary');
  await checkScreen(page, 'boundary-picker');
  await pressButton(page, 'Draw property boundary');
  await drawPath(page, parsePath('0,0 100,0 100,100'));
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect.poll(pullProperty).toMatchObject({ areaHa: 0.5 });

  await pressButton(page, 'Edit boundary');
  await pressButton(page, 'Edit property boundary');
  await dragVertex(page, ...parsePath('50,50 0,100'));
  await checkScreen(page, 'property-boundary');
  await pressButton(page, 'Save');
  await expect.poll(pullProperty).toMatchObject({ areaHa: 1 });

  for (const buttonName of ['Edit boundary', 'Edit property boundary', 'Remove boundary', 'Remove'])
    await pressButton(page, buttonName);
  await expect.poll(pullProperty).toMatchObject({ boundary: null });
});
