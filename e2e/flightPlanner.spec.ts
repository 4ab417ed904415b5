import { offsetPosition } from '../dev/support/offsetPosition.ts';
import {
  createCompartmentPayload,
  createMissionPayload,
  createPropertyPayload,
  createRectangle,
} from '../dev/test/recordPayloads.ts';
import {
  chooseChip,
  fillFields,
  getButton,
  getByTestId,
  getText,
  openProperty,
  pressButton,
  receiveSharedFile,
} from './support/appActions.ts';
import { drawPath } from './support/boundaryActions.ts';
import { expect, test } from './support/fixtures.ts';
import { getRenderedFeatures, setMapCamera, tapMap } from './support/mapActions.ts';
import { openMission } from './support/missionActions.ts';
import { checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

const CENTER = [24, 60];

function listSquareCorners(areaHa: number) {
  return [45, 135, 225, 315].map((azimuthDeg) => offsetPosition(CENTER, azimuthDeg, Math.sqrt(areaHa * 5000)));
}

test('acceptance check 8: 150 m is refused, and 80 m over 10 ha shows the path and photo count', async ({
  admin,
  openDevice,
}) => {
  await admin.save('property', createPropertyPayload());
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await setMapCamera(page, CENTER, 14.3);
  await pressButton(page, 'Plan flight');
  await drawPath(page, listSquareCorners(10));
  await expect(getByTestId(page, 'result-card')).toContainText(/(9\.[89]|10\.[01])\d\sha/);
  await expect.poll(() => getRenderedFeatures(page, 'flight-path-line')).not.toEqual([]);
  await checkScreen(page, 'plan-flight');

  await pressButton(page, 'Next');
  await fillFields(page, { Altitude: '150' });
  await expect(getText(page, 'Altitude must be between 30 and 120 m.')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(getByTestId(page, 'flight-path')).toBeHidden();

  await fillFields(page, { Name: 'Storm survey', Altitude: '80', 'Front overlap': '75', 'Side overlap': '65' });
  await expect(getByTestId(page, 'figure:Photos')).toContainText(/12[89]|13[0-6]/);
  await expect(getByTestId(page, 'figure:Flight time')).toContainText('6 min');
  await expect(getByTestId(page, 'figure:Treetop overlap')).toContainText('64/49%');
  await expect(getByTestId(page, 'flight-path')).toBeVisible();
  await expect(getText(page, '8 photo lines')).toBeVisible();
  await checkScreen(page, 'flight-planner');

  await pressButton(page, 'Save and export');
  await chooseChip(page, 'Mavic 3M');
  await checkScreen(page, 'flight-export');
  const { fileName, bytes } = await receiveSharedFile(page, 'Share waypoint file');
  expect(fileName).toBe('Storm-survey.kmz');
  expect(bytes.includes('wpmz/waylines.wpml')).toBe(true);
  await expect(getByTestId(page, 'mission-summary')).toContainText('Exported');
  await checkScreen(page, 'mission-exported');
  await expect
    .poll(async () => (await admin.pullAll()).records.find(({ entity }) => entity === 'flightMission')?.record)
    .toMatchObject({ state: 'exported', altitudeM: 80, path: { coordinates: { length: 16 } } });

  await pressButton(page, 'Edit plan');
  await fillFields(page, { Altitude: '100' });
  await pressButton(page, 'Save');
  await expect(getByTestId(page, 'mission-summary')).toContainText(/100\sm.*Planned/);
  await pressButton(page, 'Path on map');
  await expect(getByTestId(page, 'result-card')).toContainText('Storm survey');
  await checkScreen(page, 'saved-flight');
  await pressButton(page, 'New flight');
  await expect(getByTestId(page, 'result-card')).toContainText('Tap the map to add corners');
});

test('takes the area from compartments, and refuses a property over 200 ha', async ({ admin, openDevice }) => {
  const corners = listSquareCorners(210);
  const property = await admin.save(
    'property',
    createPropertyPayload({ boundary: { type: 'Polygon', coordinates: [[...corners, corners[0]]] } }),
  );
  for (const index of [0, 1, 102, 203]) {
    await admin.save(
      'compartment',
      createCompartmentPayload(property.id, { number: String(index), geometry: createRectangle(index) }),
    );
  }
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Plan flight');
  await chooseChip(page, 'Property');
  await expect(getByTestId(page, 'result-card')).toContainText('at most 200 ha');
  await expect(getButton(page, 'Next')).toBeDisabled();

  await chooseChip(page, 'Compartments');
  await setMapCamera(page, [24.004, 60.0005], 14.3);
  for (const position of [
    [24.001, 60.0005],
    [24.003, 60.0005],
    [24.0045, 60.0013],
    [24.0063, 60.0022],
  ])
    await tapMap(page, position);
  await expect(getByTestId(page, 'result-card')).toContainText('4.03 ha');
  await checkScreen(page, 'plan-flight-compartments');

  await pressButton(page, 'Next');
  await fillFields(page, { Name: 'Low', Altitude: '30', 'Side overlap': '85' });
  await expect(getText(page, 'Risk of collision')).toBeVisible();
  await checkScreen(page, 'flight-planner-warnings');
  await pressButton(page, 'Save and export');
  await chooseChip(page, 'Litchi');
  const { fileName, bytes } = await receiveSharedFile(page, 'Share waypoint file');
  expect(fileName).toBe('Low.csv');
  expect(bytes.toString()).toMatch(/^latitude,longitude,altitude\(m\)/);
});

test('shares a flight that exceeds the controller’s limit as numbered files', async ({ admin, openDevice }) => {
  const property = await admin.save('property', createPropertyPayload());
  const area = { type: 'Polygon', coordinates: [listSquareCorners(199)] };
  const mission = await admin.save(
    'flightMission',
    createMissionPayload(property.id, { area, altitudeM: 30, sideOverlapPct: 85 }),
  );
  const page = await openDevice({ account: admin });
  await openMission(page);
  await pressButton(page, 'Export');
  await chooseChip(page, 'QGroundControl');
  expect((await receiveSharedFile(page, 'Share file 1 of 3')).fileName).toBe('1-of-3-Flight.plan');
  await expect.poll(() => admin.findRecord('flightMission', mission.id)).toMatchObject({ state: 'exported' });
  await receiveSharedFile(page, 'Share file 2 of 3');
  await expect(getButton(page, /^File [12] of 3 shared/)).toHaveCount(2);
  await checkScreen(page, 'flight-export-parts');
});
