import { offsetPosition } from '../dev/support/offsetPosition.ts';
import { addTeamMember } from '../dev/test/apiClient.ts';
import { createCompartmentPayload, createDamagePayload, createPropertyPayload } from '../dev/test/recordPayloads.ts';
import {
  type Account,
  chooseChip,
  fillFields,
  getButton,
  getByTestId,
  getField,
  getText,
  goOffline,
  goOnline,
  openOverviewEntry,
  openProperty,
  pressButton,
  receiveDocument,
} from './support/appActions.ts';
import { pullDamageRecords, setGpsPosition, takePhoto } from './support/damageActions.ts';
import { expect, test } from './support/fixtures.ts';
import { getRenderedFeatures, tapMap, waitForMap } from './support/mapActions.ts';
import { checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

const POSITION = [24.0004, 60.0006];

test.use({ viewport: SMALL_PHONE_VIEWPORT });

async function seedCompartment(admin: Account) {
  const property = await admin.save('property', createPropertyPayload());
  return admin.save('compartment', createCompartmentPayload(property.id));
}

test('acceptance check 7: an offline damage point with a photo reaches a colleague', async ({ admin, openDevice }) => {
  const compartment = await seedCompartment(admin);
  const page = await openDevice({ account: admin, position: POSITION });
  const colleaguePage = await openDevice({ account: await addTeamMember(admin) });
  await openProperty(page, 'Kuusela');
  await openProperty(colleaguePage, 'Kuusela');

  await goOffline(page);
  await pressButton(page, 'Mark damage');
  await pressButton(page, 'At my position');
  await chooseChip(page, 'Storm');
  await takePhoto(page);
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await checkScreen(page, 'damage-form');
  await pressButton(page, 'Save');
  await expect(getByTestId(page, 'sync-banner')).toContainText('Offline · 1 pending');
  await checkScreen(page, 'damage-mode');

  await goOnline(page);
  await expect(getByTestId(page, 'sync-banner')).toBeHidden();
  await expect.poll(() => getRenderedFeatures(colleaguePage, 'damage-point')).toEqual([{ label: '1' }]);
  expect(await pullDamageRecords(admin)).toMatchObject([
    {
      compartmentId: compartment.id,
      accuracyM: 4,
      geometry: { coordinates: POSITION },
      photoKeys: [expect.any(String)],
    },
  ]);

  await tapMap(colleaguePage, POSITION);
  await expect(getButton(colleaguePage, 'Photo 1')).toBeVisible();
  await goOffline(colleaguePage);
  await colleaguePage.reload();
  await openProperty(colleaguePage, 'Kuusela');
  await tapMap(colleaguePage, POSITION);
  await expect(getButton(colleaguePage, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 320);
  await checkScreen(colleaguePage, 'damage-sheet');
  await pressButton(colleaguePage, 'Photo 1');
  await checkScreen(colleaguePage, 'damage-photo');
});

test('acceptance check 11: with location and photos denied, the tap option works', async ({ admin, openDevice }) => {
  await seedCompartment(admin);
  const page = await openDevice({ account: admin, viewport: { width: 360, height: 640 } });
  await page.evaluate(() => localStorage.setItem('photoPermission', 'denied'));
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Mark damage');
  await expect(
    getText(page, 'Location access is off, so GPS points and walked tracks are not available.'),
  ).toBeVisible();
  await expect(getButton(page, 'At my position')).toBeDisabled();
  await expect(getButton(page, 'Walk a track')).toBeDisabled();
  await checkScreen(page, 'damage-location-denied');
  const [mapBox, cardBox] = await Promise.all(['map', 'result-card'].map((id) => getByTestId(page, id).boundingBox()));
  expect(cardBox.y - (mapBox.y + mapBox.height / 2), 'Room below the crosshair').toBeGreaterThan(48);

  await tapMap(page, POSITION);
  await pressButton(page, 'From library');
  await expect(getButton(page.getByRole('dialog', { name: 'Photo access is off' }), 'Open settings')).toBeVisible();
  await pressButton(page, 'Not now');
  await fillFields(page, { 'Damaged volume': '1,250' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Damaged volume');
  await fillFields(page, { 'Damaged volume': '1 250,5' });
  await pressButton(page, 'Save');
  await expect
    .poll(() => pullDamageRecords(admin))
    .toMatchObject([
      {
        damagedVolumeM3: 1250.5,
        accuracyM: null,
        geometry: { coordinates: POSITION.map((value) => expect.closeTo(value, 4)) },
      },
    ]);
});

test('the next point takes two taps, and editing a note 5 km away moves nothing', async ({ admin, openDevice }) => {
  await seedCompartment(admin);
  const page = await openDevice({ account: admin, position: POSITION });
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Mark damage');
  await pressButton(page, 'At my position');
  await chooseChip(page, 'Insect');
  await chooseChip(page, '1 Light');
  await pressButton(page, 'Save');
  await expect.poll(() => pullDamageRecords(admin)).toHaveLength(1);
  const [{ id, geometry, observedAt }] = await pullDamageRecords(admin);

  await setGpsPosition(page, [24.0014, 60.0002], 40);
  await expect(getText(page, 'GPS ±40 m')).toBeVisible();
  await pressButton(page, 'At my position');
  await expect(getText(page, 'GPS accuracy is poor')).toBeVisible();
  await pressButton(page, 'Save');
  await expect.poll(() => pullDamageRecords(admin)).toMatchObject(Array(2).fill({ type: 'insect', severity: 1 }));

  await setGpsPosition(page, offsetPosition(POSITION, 0, 5000));
  await pressButton(page, 'Close');
  await tapMap(page, POSITION);
  await pressButton(page, 'Edit damage');
  await fillFields(page, { Note: 'Bark beetle' });
  await pressButton(page, 'Save');
  await expect
    .poll(() => admin.findRecord('damageRecord', id))
    .toMatchObject({ note: 'Bark beetle', geometry, observedAt });
});

test('a damage area suggests its volume and a salvage action, and is totalled in the list', async ({
  admin,
  openDevice,
}) => {
  const { propertyId } = await seedCompartment(admin);
  await admin.save('damageRecord', createDamagePayload(propertyId, { type: 'insect', damagedVolumeM3: 7 }));
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Mark damage');
  await pressButton(page, 'Draw area');
  for (const corner of [
    [24, 60],
    [24.0018, 60],
    [24, 60.0009],
  ])
    await tapMap(page, corner);
  await checkScreen(page, 'damage-area');
  await pressButton(page, 'Next');
  await expect(getByTestId(page, 'record-location')).toContainText('Area of 0.50 ha · Compartment 1');

  await page.reload();
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Mark damage');
  await pressButton(page, 'Continue draft');
  await chooseChip(page, '3 Severe');
  await pressButton(page, 'Use this volume');
  await pressButton(page, 'Save');
  await pressButton(page, 'Create salvage action');
  await expect(page.getByRole('radio', { name: 'Salvage cutting' })).toBeChecked();
  await expect(getField(page, 'Estimated volume')).toHaveValue('101');
  await pressButton(page, 'Back');

  await openOverviewEntry(page, 'Damage');
  await expect(getByTestId(page, 'figure:Damaged volume')).toContainText('108 m³');
  await expect(getByTestId(page, 'figure:Damaged area')).toContainText('0.50 ha');
  await checkScreen(page, 'damage-list');
  await chooseChip(page, 'Insect');
  await expect(getByTestId(page, 'damage-card')).toHaveText([/Insect damage/]);
  await expect(getByTestId(page, 'figure:Damaged volume')).toContainText('7 m³');
  const report = await receiveDocument(page, 'Share damage report', 'insect-report');
  expect(report).toContain('<strong>7 m³');
  expect(report).not.toContain('Storm');
});

test('a walked track survives a restart, drops a GPS jump and closes into an area', async ({ admin, openDevice }) => {
  await seedCompartment(admin);
  let position = [24.0002, 60.0003];
  const page = await openDevice({ account: admin, position });
  async function walkSide(azimuthDeg: number, expectedDistance: string) {
    for (let stepIndex = 0; stepIndex < 6; stepIndex++) {
      position = offsetPosition(position, azimuthDeg, 10);
      await setGpsPosition(page, position, 5 + stepIndex);
      await expect(getText(page, `GPS ±${5 + stepIndex} m`)).toBeVisible();
    }
    await expect(getByTestId(page, 'figure:Distance')).toContainText(expectedDistance);
  }

  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Mark damage');
  await pressButton(page, 'Walk a track');
  await expect(getText(page, 'Recording your track')).toBeVisible();
  await setGpsPosition(page, position, 3);
  await expect(getText(page, 'GPS ±3 m')).toBeVisible();
  await walkSide(90, '60 m');
  await setGpsPosition(page, offsetPosition(position, 90, 400));
  await expect(getText(page, 'GPS ±4 m')).toBeVisible();
  await walkSide(0, '120 m');

  await page.reload();
  await openProperty(page, 'Kuusela');
  await walkSide(270, '180 m');
  await waitForMap(page);
  await checkScreen(page, 'damage-track');
  await pressButton(page, 'Close into area');
  await pressButton(page, 'Save');
  await expect
    .poll(() => pullDamageRecords(admin))
    .toMatchObject([{ geometry: { type: 'Polygon' }, areaM2: expect.closeTo(3600, 0) }]);
});

test('a track names its property on the map of another one', async ({ admin, openDevice }) => {
  await seedCompartment(admin);
  await admin.save('property', createPropertyPayload({ name: 'Mäntylä' }));
  const page = await openDevice({ account: admin, position: POSITION });
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Field tools');
  await pressButton(page, 'Add site marker');
  await pressButton(page, 'Walk a track');
  await expect(getButton(page, 'Save as line')).toBeVisible();
  await pressButton(page, 'Back');
  await openProperty(page, 'Mäntylä');
  await expect(getByTestId(page, 'result-card')).toContainText('Recording a track on Kuusela');
  await expect(getButton(page, 'Save as line')).toBeHidden();
  await pressButton(page, 'Go to the track');
  await expect(page.getByRole('heading', { name: 'Kuusela' })).toBeVisible();
  await expect(getButton(page, 'Save as line')).toBeVisible();
});
