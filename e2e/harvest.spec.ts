import { createActionPayload } from '../dev/test/recordPayloads.ts';
import {
  chooseChip,
  fillFields,
  getButton,
  getByTestId,
  getField,
  getText,
  openOverviewEntry,
  openProperty,
  openTab,
  pressButton,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { getRenderedFeatures } from './support/mapActions.ts';
import { openCard, seedCompartments, tapCompartment } from './support/planActions.ts';
import { checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

test('acceptance check 4: spruce of 70 years and 200 m³/ha is harvest-ready', async ({ admin, openDevice }) => {
  await seedCompartments(admin, [
    { species: null, ageYears: null, volumeM3Ha: null },
    { species: 'pine', ageYears: 30 },
  ]);
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await openOverviewEntry(page, 'Compartments');
  await checkScreen(page, 'compartment-list');
  await page.getByRole('searchbox').fill('1');
  await expect(getByTestId(page, 'compartment:2')).toBeHidden();
  await openCard(page, 'compartment:1');
  await pressButton(page, 'Edit details');
  await chooseChip(page, 'Spruce');
  await fillFields(page, { Age: '70', Volume: '1,250', 'Mean height': '18,5' });
  await pressButton(page, 'Save');
  await expect(getText(page, 'Volume can be read in two ways')).toBeVisible();
  await checkScreen(page, 'compartment-editor');
  await fillFields(page, { Volume: '200' });
  await pressButton(page, 'Save');
  await expect(getByTestId(page, 'detail:Mean height')).toContainText('18.5 m');
  await checkScreen(page, 'compartment-sheet');

  await openOverviewEntry(page, 'Harvest-ready');
  await expect(getByTestId(page, 'harvest:1')).toContainText('Age 70 ≥ 60');
  await expect(getButton(page, 'Create proposal')).toHaveCount(1);
  await expect(getByTestId(page, 'harvest:2')).toBeHidden();
});

test('acceptance check 5: a final felling greys the stand', async ({ admin, openDevice }) => {
  await seedCompartments(admin, [{}, { volumeM3Ha: 320, meanHeightM: 24 }, { isProtected: true }]);
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'New action');
  await tapCompartment(page, 1);
  await checkScreen(page, 'new-action-mode');
  await pressButton(page, 'Continue');
  await chooseChip(page, 'Thinning');
  await expect(getField(page, 'Estimated volume')).toHaveValue('60');
  await chooseChip(page, 'Final felling');
  await expect(getField(page, 'Estimated volume')).toHaveValue('201');
  await checkScreen(page, 'action-editor');
  await pressButton(page, 'Save');
  await pressButton(getByTestId(page, 'message'), 'Create proposal');
  await expect(getByTestId(page, 'figure:Total volume')).toContainText('201 m³');
  await pressButton(page, 'Back');

  await pressButton(page, 'Harvest filter');
  await pressButton(page, 'Show list');
  await expect(getByTestId(page, 'harvest:1')).toContainText('Final felling proposed');
  await expect(getByTestId(page, 'harvest:1')).toHaveCSS('background-color', 'rgb(238, 238, 238)');
  await expect(getByTestId(page, 'harvest:3')).toContainText('Protected');
  await expect(getButton(page, 'Create proposal')).toHaveCount(1);
  await checkScreen(page, 'harvest-list');
});

test('a felled stand is reset, replanted and stays off the list', async ({ admin, openDevice }) => {
  const { propertyId, compartmentIds } = await seedCompartments(admin, [{ meanHeightM: 24 }, {}]);
  for (const id of compartmentIds)
    await admin.save('action', createActionPayload(propertyId, { compartmentIds: [id], status: 'planned' }));
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await expect.poll(() => getRenderedFeatures(page, 'actions-line')).not.toEqual([]);

  await tapCompartment(page, 2, 0.02);
  await chooseChip(page, 'Done');
  await pressButton(page, 'Save');
  await pressButton(page, 'Keep the old figures');
  await pressButton(page, 'Not now');

  await tapCompartment(page, 1, 0.02);
  await chooseChip(page, 'Done');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Volume: 200 m³/ha → 0 m³/ha');
  await checkScreen(page, 'action-done');
  await pressButton(page, 'Update figures');
  await pressButton(page, 'Add planting');

  await tapCompartment(page, 1);
  await expect(getByTestId(page, 'detail:Age')).toHaveText('Age0 years');
  await expect(getByTestId(page, 'action').filter({ hasText: 'Planting' })).toContainText('Proposed');
  await openOverviewEntry(page, 'Compartments');
  await openCard(page, 'compartment:2');
  await expect(getText(page, 'from before the final felling')).toBeVisible();
  await openOverviewEntry(page, 'Harvest-ready');
  await expect(getText(page, 'No harvest-ready stands')).toBeVisible();
});

test('the Work tab spans properties and proposes several stands at once', async ({ admin, openDevice }) => {
  await seedCompartments(admin, [{ volumeM3Ha: 400 }, { volumeM3Ha: 300 }]);
  const other = await seedCompartments(admin, [{ number: '9' }], { name: 'Mäntyharju' });
  await admin.save(
    'action',
    createActionPayload(other.propertyId, {
      type: 'thinning',
      status: 'planned',
      plannedYear: 2099,
      volumeM3: 250,
      compartmentIds: other.compartmentIds,
    }),
  );
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openTab(page, 'Work');
  await expect(getByTestId(page, 'figure:Harvest-ready')).toContainText('3 stands');
  await pressButton(page, 'Select several');
  for (const number of [1, 2]) await getByTestId(page, `harvest:${number}`).getByRole('checkbox').click();
  await checkScreen(page, 'work-harvest');
  await getByTestId(page, 'harvest:9').getByRole('checkbox').click();
  await expect(getText(page, 'A proposal covers one property')).toBeVisible();
  await pressButton(page, 'Create proposal');
  await fillFields(page, { 'Same price for all 2 actions': '60' });
  await pressButton(page, 'Back');

  await chooseChip(page, 'Proposals');
  await expect(getByTestId(page, 'proposal')).toContainText('€42,300 · 705 m³');
  await checkScreen(page, 'work-proposals');
  await chooseChip(page, 'Sent');
  await expect(getText(page, 'No sent proposals')).toBeVisible();

  await chooseChip(page, 'Actions');
  await expect(getByTestId(page, 'action')).toHaveCount(3);
  await checkScreen(page, 'work-actions');
  await page.getByRole('checkbox', { name: '2099: 250 m³' }).click();
  await expect(getByTestId(page, 'action')).toHaveText([/Thinning.*Mäntyharju/]);
});
