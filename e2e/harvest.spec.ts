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
import { getRenderedFeatures, tapMap } from './support/mapActions.ts';
import { openCard, seedCompartments, tapCompartment } from './support/planActions.ts';
import { checkScreen, captureScreen } from './support/screenCheck.ts';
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

test('a felled stand is reset and replanted, and returns when the felling is reopened', async ({
  admin,
  openDevice,
}) => {
  const { propertyId, compartmentIds } = await seedCompartments(admin, [{ meanHeightM: 24 }]);
  for (const type of ['finalFelling', 'thinning'])
    await admin.save('action', createActionPayload(propertyId, { compartmentIds, type, status: 'planned' }));
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  const getActionCard = (type: string) => getByTestId(page, 'action').filter({ hasText: type });
  await openProperty(page, 'Kuusela');
  await expect.poll(() => getRenderedFeatures(page, 'actions-line')).not.toEqual([]);

  await tapCompartment(page, 1);
  await getActionCard('Final felling').getByRole('button').click();
  await chooseChip(page, 'Done');
  await fillFields(page, { 'Done on': '1.1.2199' });
  await pressButton(page, 'Save');
  await expect(getText(page, 'between 1900 and today')).toBeVisible();
  await fillFields(page, { 'Done on': '1946' });
  await expect(getText(page, 'the figures are newer than this cutting')).toBeVisible();
  await fillFields(page, { 'Done on': '' });
  await expect(getText(page, 'Compartment 1: 200 m³/ha → 0 m³/ha')).toBeVisible();
  await captureScreen(page, 'action-completion');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Thinning · 2030 · 100 m³ → 0 m³');
  await checkScreen(page, 'action-done');
  await pressButton(page, 'Cancel that cutting');
  await pressButton(page, 'Add planting');
  await expect(getByTestId(page, 'detail:Age')).toHaveText('Age0 years');
  await expect(getActionCard('Planting')).toContainText('Proposed');
  await expect(getActionCard('Thinning')).toContainText('Cancelled');
  await expect(getButton(page, 'Create proposal')).toBeHidden();

  await getActionCard('Final felling').getByRole('button').click();
  await chooseChip(page, 'Planned');
  await pressButton(page, 'Save');
  await pressButton(page, 'Remove planting');
  await expect(getByTestId(page, 'detail:Age')).toHaveText('Age70 years');
  await expect(getActionCard('Planting')).toBeHidden();

  await pressButton(page, 'Edit details');
  await pressButton(page, 'Delete compartment');
  await expect(page.getByRole('dialog')).toContainText('This is cancelled: Final felling · 2030 · 100 m³.');
});

test('a stand that is due for thinning is proposed as a thinning', async ({ admin, openDevice }) => {
  const year = new Date().getFullYear();
  const dimensions = { ageYears: 45, meanHeightM: 18, meanDiameterCm: 19.5, basalAreaM2Ha: 24 };
  await seedCompartments(admin, [
    {},
    {
      ...dimensions,
      developmentClass: 'advanced',
      harvestSeason: 'winter',
      volumeEnteredAt: `${year - 1}-07-31T12:00:00Z`,
      measurementSource: 'file',
      strata: [{ species: 'spruce', volumeM3Ha: 200, sawlogM3Ha: 90, pulpwoodM3Ha: 105, ...dimensions }],
      recommendations: [{ type: 'thinning', year, volumeM3Ha: 70 }],
      notifiedCuttings: [{ type: 'thinning', date: `${year - 1}-11-21` }],
    },
  ]);
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openProperty(page, 'Kuusela');
  await tapCompartment(page, 2);
  await expect(getText(page, `Recommended: thinning ${year}`)).toBeVisible();
  await captureScreen(page, 'compartment-sheet-recommendation');
  await pressButton(page, 'More details');
  await getText(page, 'Sawlog 90 m³/ha').scrollIntoViewIfNeeded();
  await expect(getByTestId(page, 'detail:Harvest season')).toContainText('Winter only');
  await captureScreen(page, 'compartment-sheet-strata');
  await pressButton(page, 'Close');

  await pressButton(page, 'Harvest filter');
  await chooseChip(page, 'Thinning due');
  await tapCompartment(page, 2);
  await expect(getText(page, '201 m³ · 60 m³ to cut')).toBeVisible();
  await captureScreen(page, 'thinning-filter');
  await pressButton(page, 'Show list');
  await expect(getByTestId(page, 'harvest:2')).toContainText('Thinning notified');
  await expect(getByTestId(page, 'harvest:1')).toBeHidden();
  await captureScreen(page, 'thinning-list');
  await pressButton(page, 'Create proposal');
  await expect(getByTestId(page, 'figure:Total volume')).toContainText('60 m³');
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

test('a merge with a part of unknown volume asks, and keeps the known timber', async ({ admin, openDevice }) => {
  await seedCompartments(admin, [{}, { volumeM3Ha: null }]);
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openProperty(page, 'Kuusela');
  await tapCompartment(page, 1);
  await pressButton(page, 'Edit boundary');
  await chooseChip(page, 'Merge');
  await tapMap(page, [24.0021, 60.0002]);
  await pressButton(page, 'Merge compartments');
  await expect(page.getByRole('dialog')).toContainText('Compartment 2: the volume is unknown.');
  await captureScreen(page, 'merge-unknown-volume');
  await pressButton(page, 'Keep the known 201 m³');
  await expect(getByTestId(page, 'detail:Volume')).toContainText('100 m³/ha · 201 m³');
});
