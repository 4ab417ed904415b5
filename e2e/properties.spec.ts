import {
  createChange,
  createCompartmentPayload,
  createPropertyPayload,
  createRectangle,
} from '../dev/test/recordPayloads.ts';
import {
  chooseChip,
  fillFields,
  getByTestId,
  getField,
  getText,
  goOffline,
  goOnline,
  openProperty,
  openTab,
  pressButton,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { getRenderedFeatures, tapMap, waitForMap } from './support/mapActions.ts';
import { checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

test('a property is created, edited, found, deleted and restored', async ({ admin, openDevice }) => {
  await admin.save('property', createPropertyPayload());
  const page = await openDevice({ account: admin, position: [24.5, 60.25], viewport: SMALL_PHONE_VIEWPORT });
  await pressButton(page, 'New property');
  await fillFields(page, { Owner: 'Ilmari Mäkelä' });
  await pressButton(page, 'Create property');
  await expect(getText(page, 'Name is required.')).toBeVisible();
  await expect(getField(page, 'Owner')).toHaveValue('Ilmari Mäkelä');
  await checkScreen(page, 'property-editor');

  await fillFields(page, { Name: 'Hakala' });
  await pressButton(page, 'Create property');
  await expect(getText(page, '60.25000° N, 24.50000° E')).toBeVisible();
  await expect(getByTestId(page, 'scale')).toHaveText('20 m');
  await expect.poll(() => getRenderedFeatures(page, 'position-point')).toHaveLength(1);
  await checkScreen(page, 'map-empty');

  await pressButton(page, 'Overview');
  await pressButton(page, 'Edit property');
  await fillFields(page, { Name: 'Ylä-Hakala' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit property');
  await pressButton(page, 'Delete property');
  await checkScreen(page, 'delete-dialog');
  await pressButton(page, 'Delete');
  await expect(getByTestId(page, 'property-card')).toHaveCount(1);
  await pressButton(page, 'Undo');
  await expect(getByTestId(page, 'property-card')).toHaveCount(2);
  await checkScreen(page, 'properties');

  await fillFields(page, { 'Search properties': 'MAKELA' });
  await expect(getByTestId(page, 'property-card')).toHaveText([/Ylä-Hakala/]);
});

test('the map draws numbered compartments after an offline cold start', async ({ admin, openDevice }) => {
  const property = await admin.save('property', createPropertyPayload());
  for (const [index, species] of ['pine', 'spruce', null].entries()) {
    await admin.save(
      'compartment',
      createCompartmentPayload(property.id, { number: `${index + 1}ä`, species, geometry: createRectangle(index) }),
    );
  }
  const page = await openDevice({ account: admin });
  await expect(getText(page, '3 compartments')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await openProperty(page, 'Kuusela');
  await expect(getByTestId(page, 'sync-banner')).toContainText('Offline · 0 pending');
  await expect
    .poll(async () => (await getRenderedFeatures(page, 'compartments-label')).map(({ label }) => label).sort())
    .toEqual(['1ä', '2ä', '3ä']);

  await goOnline(page);
  await pressButton(page, 'Layers');
  await chooseChip(page, 'Species');
  await pressButton(page, 'Close');
  await expect(getByTestId(page, 'legend')).toContainText('Spruce');
  await expect
    .poll(async () => new Set((await getRenderedFeatures(page, 'compartments-fill')).map(({ color }) => color)).size)
    .toBe(3);
  await checkScreen(page, 'map-species');

  await expect(getByTestId(page, 'scale')).toHaveText('50 m');
  await pressButton(page, 'Zoom in');
  await expect(getByTestId(page, 'scale')).toHaveText('20 m');
  await tapMap(page, [24.0027, 60.0004]);
  await expect(getByTestId(page, 'sheet')).toContainText('Compartment 2ä');
  await waitForMap(page);
  await checkScreen(page, 'map-selection');
  await pressButton(page, 'Overview');
  await expect(getByTestId(page, 'figure:Area')).toContainText('3.02 ha');
  await checkScreen(page, 'overview');
});

test('a long list stays virtualised behind another screen or tab', async ({ admin, openDevice }) => {
  const names = Array.from({ length: 100 }, (_, index) => `Estate ${100 + index}`);
  await admin.push(names.map((name) => createChange('property', createPropertyPayload({ name }))));
  const page = await openDevice({ account: admin });
  await openProperty(page, names[0]);
  await waitForMap(page);
  expect(await page.getByTestId('property-card').count()).toBeLessThan(30);

  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, /^Sync/);
  await pressButton(page, 'Back');
  expect(await page.getByTestId('property-card').count()).toBeLessThan(30);

  await openTab(page, 'Properties');
  await expect(getText(page, names[1])).toBeInViewport();
});
