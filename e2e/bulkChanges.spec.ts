import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';

import { createActionPayload, createChange, createProposalPayload } from '../dev/test/recordPayloads.ts';
import {
  chooseChip,
  fillFields,
  getByTestId,
  getText,
  openOverviewEntry,
  openProperty,
  openTab,
  pressButton,
} from './support/appActions.ts';
import { getResultCard } from './support/boundaryActions.ts';
import { expect, test } from './support/fixtures.ts';
import { setMapCamera, tapMap } from './support/mapActions.ts';
import { seedCompartments, tapCompartment } from './support/planActions.ts';
import { pullRecords } from './support/pullRecords.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';
import { seedEstate } from './support/workingScenario.ts';

const YEAR = new Date().getFullYear();

const toggleCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();

/** FlashList recycles its rows, so their order in the document is not that on the screen. */
function listTestIdsFromTop(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map(({ dataset }) => dataset.testid),
  );
}

test('a phone filters compartments, and changes those selected in the list or on the map', async ({
  admin,
  openDevice,
}) => {
  await seedCompartments(admin, [
    { ageYears: 40 },
    { species: 'pine', ageYears: 50 },
    { species: 'pine', ageYears: 90 },
  ]);
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  const cards = page.getByTestId(/^compartment:/);
  await getByTestId(page, 'property-card').getByRole('button').click();
  await pressButton(page, 'Field tools');
  await pressButton(page, 'Select several');
  for (const number of [1, 2]) await tapCompartment(page, number, 0.8);
  await expect(getResultCard(page)).toContainText('2 selected');
  await checkScreen(page, 'bulk-map');
  await pressButton(page, 'Plan action');
  await checkScreen(page, 'bulk-plan');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Planned 2 actions.')).toBeVisible();

  await openOverviewEntry(page, 'Compartments');
  await pressButton(page, 'Sort, filter');
  await chooseChip(page, 'Age');
  await chooseChip(page, 'Descending');
  await toggleCheckbox(page, 'Pine');
  await checkScreen(page, 'bulk-filter');
  await pressButton(page, 'Show 2');
  await expect.poll(() => listTestIdsFromTop(cards)).toEqual(['compartment:3', 'compartment:2']);
  await pressButton(page, 'Select all');
  await pressButton(page, 'Set a field');
  await captureScreen(page, 'bulk-fields');
  await chooseChip(page, 'Volume');
  await fillFields(page, { Volume: '123,5' });
  await captureScreen(page, 'bulk-value');
  await pressButton(page, 'Save');
  await expect(cards).toHaveText([/123\.5/, /123\.5/]);
  await checkScreen(page, 'bulk-compartments');

  await pressButton(page, 'Renumber');
  await fillFields(page, { 'First number': '10' });
  await pressButton(page, 'Save');
  await expect.poll(() => listTestIdsFromTop(cards)).toEqual(['compartment:11', 'compartment:10']);
  await pressButton(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText(/Compartments 10, 11[^]*This is cancelled: Thinning/);
  await checkScreen(page, 'bulk-delete');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await expect(getText(page, 'No compartment matches')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(cards).toHaveCount(2);
});

test('overdue actions stay first in any year, and a sent proposal keeps its action', async ({ admin, openDevice }) => {
  const { propertyId, compartmentIds } = await seedCompartments(admin, [{}, {}, {}, {}, {}]);
  const actions = [
    { plannedYear: YEAR - 1 },
    { plannedYear: YEAR },
    { plannedYear: YEAR + 1 },
    { plannedYear: YEAR + 1 },
    { plannedYear: YEAR + 1, status: 'cancelled' },
    { plannedYear: YEAR + 5, type: 'thinning', compartmentIds: [compartmentIds[3]] },
  ].map((fields, index) => createActionPayload(propertyId, { compartmentIds: [compartmentIds[index]], ...fields }));
  await admin.push(actions.map((action) => createChange('action', action)));
  await admin.save('proposal', createProposalPayload(propertyId, { actionIds: [actions[2].id], status: 'sent' }));
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openTab(page, 'Work');
  await chooseChip(page, 'Actions');
  await pressButton(page, 'Select');
  await toggleCheckbox(page, `${YEAR + 1}: 200 m³`);
  const yearHeading = `${YEAR + 1} · 2 actions · 200 m³ · 1 cancelled`;
  await expect(page.getByRole('heading', { name: 'm³' })).toHaveText(['Overdue · 1 action · 100 m³', yearHeading]);
  await checkScreen(page, 'bulk-overdue');

  await toggleCheckbox(page, yearHeading);
  await pressButton(page, 'Set a field');
  await chooseChip(page, 'Price');
  await fillFields(page, { Price: '70' });
  await pressButton(page, 'Save');
  await expect(getByTestId(page, 'message')).toContainText(/Changed 1\..*Locked by a sent proposal: 1\./);
  await checkScreen(page, 'bulk-actions');
  await pressButton(page, 'Set status');
  await pressButton(page, 'Done');
  await pressButton(page, 'Add planting');
  await expect(page.getByRole('dialog')).toContainText(`Compartment 4: Thinning · ${YEAR + 5} · 100 m³ → 0 m³`);
  await checkScreen(page, 'bulk-adjustment');
  await pressButton(page, 'Cancel that cutting');
  const countPlantings = async () =>
    (await pullRecords(admin, 'action')).filter(({ type }) => type === 'planting').length;
  const pullThinningStatus = async () =>
    (await pullRecords(admin, 'action')).find(({ type }) => type === 'thinning').status;
  await expect.poll(countPlantings).toBe(2);
  await expect.poll(pullThinningStatus).toBe('cancelled');
  await pressButton(page, 'Undo');
  await expect.poll(pullThinningStatus).toBe('proposed');
});

test('a tablet shows a sortable table beside the map, with one selection', async ({ admin, openDevice }) => {
  await seedEstate(admin, [{ name: 'Kuusela' }]);
  const stands = (await pullRecords(admin, 'compartment')).sort((first, second) => second.areaM2 - first.areaM2);
  await admin.push(
    stands
      .slice(0, 30)
      .map(({ id, propertyId }, index) =>
        createChange(
          'action',
          createActionPayload(propertyId, { compartmentIds: [id], plannedYear: YEAR - 1 + (index % 10) }),
        ),
      ),
  );
  const page = await openDevice({ account: admin, viewport: { width: 1280, height: 800 } });
  const rows = getByTestId(page, 'table-row');
  const [largest, second] = stands;
  await openProperty(page, 'Kuusela');
  const countRowsInView = () =>
    rows.evaluateAll((elements) => elements.filter((row) => row.getBoundingClientRect().bottom <= innerHeight).length);
  await expect.poll(countRowsInView).toBeGreaterThanOrEqual(15);
  await checkScreen(page, 'tablet-table');

  await setMapCamera(page, findLabelPosition(second.geometry), 14.5);
  await tapMap(page, findLabelPosition(second.geometry));
  await expect(page.getByRole('checkbox', { name: `Compartment ${second.number}`, exact: true })).toBeInViewport();
  const [mapBox, sheetBox] = [
    await getByTestId(page, 'map').boundingBox(),
    await getByTestId(page, 'sheet').boundingBox(),
  ];
  expect(sheetBox.x).toBeGreaterThan(mapBox.x + mapBox.width);
  await checkScreen(page, 'tablet-panel');
  await pressButton(page, 'Close');

  await pressButton(page, /Sort by Area/);
  await pressButton(page, /Sort by Area/);
  await expect(page.getByRole('checkbox', { name: `Compartment ${largest.number}`, exact: true })).toBeInViewport();
  await toggleCheckbox(page, `Compartment ${largest.number}`);
  await tapMap(page, findLabelPosition(second.geometry));
  await expect(rows.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await checkScreen(page, 'tablet-selection');
  await page.setViewportSize({ width: 900, height: 1340 });
  await expect(getResultCard(page)).toContainText('2 selected');
  await expect(rows.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await checkScreen(page, 'tablet-portrait');

  await page.setViewportSize({ width: 1280, height: 800 });
  await chooseChip(page, 'Actions');
  await pressButton(page, 'Sort, filter');
  await page.getByRole('textbox', { name: 'Compartment' }).fill(largest.number);
  await pressButton(page, 'Show 1');
  for (const { geometry } of [second, largest]) {
    await setMapCamera(page, findLabelPosition(geometry), 14.5);
    await tapMap(page, findLabelPosition(geometry));
  }
  await expect(rows.getByRole('checkbox')).toBeChecked();
  await expect(getResultCard(page)).toContainText('1 selected');
  await pressButton(page, 'Sort, filter (1)');
  await pressButton(page, 'Clear filters');
  await toggleCheckbox(page, 'Select all');
  await expect.poll(countRowsInView).toBeGreaterThanOrEqual(15);
  await checkScreen(page, 'tablet-actions');
  await pressButton(page, 'Shift year');
  await pressButton(page, '1 year earlier');
  await expect(getText(page, 'Changed 30.')).toBeVisible();
  await pressButton(page, 'Edit boundary');
  await expect(rows).toHaveCount(0);
  await pressButton(page, 'Layers');
  await expect(getByTestId(page, 'sheet')).toContainText('Offline map');
  await captureScreen(page, 'tablet-layers');
  await pressButton(page, 'Back');
  await openTab(page, 'Work');
  await chooseChip(page, 'Actions');
  await expect(rows.first()).toContainText('Kuusela');
  await checkScreen(page, 'tablet-work');
});
