import { createCompartmentPayload, createPropertyPayload } from '../dev/test/recordPayloads.ts';
import { chooseChip, fillFields, getButton, getByTestId, openProperty, pressButton } from './support/appActions.ts';
import { takePhoto } from './support/damageActions.ts';
import { expect, test } from './support/fixtures.ts';
import { setMapCamera, tapMap } from './support/mapActions.ts';
import { pullRecords } from './support/pullRecords.ts';

const POSITION = [24.0004, 60.0006];

async function openSheet(page) {
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'You are in compartment 1');
}

async function enterCompartment(admin, openDevice) {
  const property = await admin.save('property', createPropertyPayload());
  const compartment = await admin.save('compartment', createCompartmentPayload(property.id, { volumeM3Ha: 200 }));
  const page = await openDevice({ account: admin, position: POSITION });
  await openSheet(page);
  return { page, compartment };
}

test('a stem count has undo and survives a restart, and a compartment takes a photo', async ({ admin, openDevice }) => {
  const { page } = await enterCompartment(admin, openDevice);
  await pressButton(page, 'Measure plot');
  await chooseChip(page, 'Stem count, 3.99 m');
  await getButton(page, 'Pine, 0 stems').click({ clickCount: 10 });
  await pressButton(page, 'Birch, 0 stems');
  await pressButton(page, 'Undo last stem');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit details');
  await pressButton(page, 'Photos');
  await takePhoto(page);
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(getButton(getByTestId(page, 'sheet'), 'Photo 1')).toBeVisible();

  await page.reload();
  await openSheet(page);
  await pressButton(page, 'Measure plot');
  await fillFields(page, { 'Pine: Height': '1,5' });
  await pressButton(page, 'Save');
  await expect(getByTestId(page, 'survey:Stems')).toContainText('1,999 /ha');
  await expect
    .poll(() => pullRecords(admin, 'samplePlot'))
    .toMatchObject([
      { geometry: { coordinates: POSITION }, strata: [{ species: 'pine', stemCount: 10, meanHeightM: 1.5 }] },
    ]);
});

test("an action's hectares and volume follow its drawn area, and return", async ({ admin, openDevice }) => {
  const { page, compartment } = await enterCompartment(admin, openDevice);
  const [[west, south], , [east, north]] = compartment.geometry.coordinates[0];
  const middle = (west + east) / 2;
  await pressButton(page, 'Add action');
  await pressButton(page, 'Draw the area or leave out a part');
  await pressButton(page, 'Draw area');
  await setMapCamera(page, [middle, (south + north) / 2], 15.5);
  for (const corner of [
    [west, south],
    [middle, south],
    [middle, north],
    [west, north],
  ])
    await tapMap(page, corner);
  await pressButton(page, 'Save');
  await expect(getByTestId(page, 'result-card')).toContainText(/0\.5[01]\sha · 10[01]\sm³/);
  await pressButton(page, 'Include again');
  await pressButton(page, 'The ground outside the drawn area');
  await expect(getByTestId(page, 'result-card')).toContainText('1.01 ha · 201 m³');
});
