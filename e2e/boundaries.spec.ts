import { sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import {
  createPosition,
  createRectangle,
  createStar,
  parsePath,
  parsePolygon,
} from '@latvus/domain/geometry/test/shapes.ts';

import { addTeamMember } from '../dev/test/apiClient.ts';
import { createActionPayload, createDamagePayload } from '../dev/test/recordPayloads.ts';
import {
  chooseChip,
  getButton,
  getByTestId,
  getText,
  goOffline,
  goOnline,
  openProperty,
  pressButton,
} from './support/appActions.ts';
import {
  dragVertex,
  drawPath,
  expectAreasHa,
  getResultCard,
  openBoundaryEditor,
  pullCompartments,
  seedBoundaries,
} from './support/boundaryActions.ts';
import { expect, test } from './support/fixtures.ts';
import { getRenderedFeatures, tapMap } from './support/mapActions.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

const SQUARE = createRectangle(0, 0, 100, 100);

async function openEditor(openDevice, account, options = {}) {
  const page = await openDevice({ account, ...options });
  await openProperty(page, 'Kuusela');
  await openBoundaryEditor(page, createPosition(50, 50));
  return page;
}

for (const firstToSync of ['earlier', 'later']) {
  test(`acceptance check 12: the later boundary edit wins when the ${firstToSync} one syncs first`, async ({
    admin,
    openDevice,
  }) => {
    await seedBoundaries(admin, [SQUARE]);
    const earlierPage = await openEditor(openDevice, admin);
    const laterPage = await openEditor(openDevice, await addTeamMember(admin));
    await expect(getResultCard(earlierPage)).toContainText('Ben is editing this');

    for (const [page, dragText, expectedArea] of [
      [earlierPage, '100,100 60,100', /0\.80\s*ha/],
      [laterPage, '100,100 100,40', /0\.70\s*ha/],
    ]) {
      await goOffline(page);
      await dragVertex(page, ...parsePath(dragText));
      await pressButton(page, 'Save');
      await expect(getText(page, 'Compartment 1 saved')).toBeVisible();
      await expect(getResultCard(page)).toContainText(expectedArea);
      await expect(getByTestId(page, 'sync-banner')).toContainText('1 pending');
    }
    for (const page of firstToSync === 'earlier' ? [earlierPage, laterPage] : [laterPage, earlierPage]) {
      await goOnline(page);
      await expect(getByTestId(page, 'sync-banner')).toBeHidden();
    }

    await expectAreasHa(admin, { 1: 0.7 });
    for (const page of [earlierPage, laterPage]) await expect(getResultCard(page)).toContainText(/0\.70\s*ha/);
    await expect(getByTestId(earlierPage, 'overwrite-notice')).toContainText('View overwritten version');
    await expect(getByTestId(laterPage, 'overwrite-notice')).toBeHidden();
  });
}

test("a shared vertex moves in three compartments, and a colleague's attribute edit survives", async ({
  admin,
  openDevice,
}) => {
  const { compartments } = await seedBoundaries(admin, [
    SQUARE,
    createRectangle(100, 0, 200, 40),
    createRectangle(100, 40, 200, 100),
  ]);
  const page = await openEditor(openDevice, admin, { viewport: SMALL_PHONE_VIEWPORT });
  await tapMap(page, createPosition(125, 20));
  await expect(getResultCard(page)).toContainText('Compartment 2');
  await dragVertex(page, ...parsePath('100,40 130,50'));
  await expect(getResultCard(page)).toContainText('This also changes 2 neighbours.');
  await checkScreen(page, 'edit-shared-vertex');

  await admin.save('compartment', { ...compartments[0], note: 'Wet ground', updatedAt: new Date().toISOString() });
  await page.reload();
  await openProperty(page, 'Kuusela');
  await openBoundaryEditor(page, createPosition(150, 20));
  await pressButton(page, 'Save');
  await expectAreasHa(admin, { 1: 1.15, 2: 0.39, 3: 0.46 });
  const saved = await pullCompartments(admin);
  expect(sumAreaM2(Object.values(saved))).toBeCloseTo(sumAreaM2(compartments), 3);
  expect(saved[1].note).toBe('Wet ground');
  expect((await admin.pullAll()).overwriteNotices).toEqual([]);
});

test('splits after a line that fell short, then merges the parts', async ({ admin, openDevice }) => {
  const {
    property,
    compartments: [{ id }],
  } = await seedBoundaries(admin, [SQUARE]);
  const action = await admin.save('action', createActionPayload(property.id, { compartmentIds: [id] }));
  const geometry = { type: 'Point', coordinates: createPosition(50, 90) };
  const damage = await admin.save('damageRecord', createDamagePayload(property.id, { compartmentId: id, geometry }));
  const pullLinks = async () => [
    (await admin.findRecord('action', action.id)).compartmentIds,
    (await admin.findRecord('damageRecord', damage.id)).compartmentId,
  ];
  const page = await openEditor(openDevice, admin);
  await chooseChip(page, 'Split');
  await drawPath(page, parsePath('-10,70 70,70'));
  await pressButton(page, 'Split');
  await expect(getResultCard(page)).toContainText('The split line must cross the compartment fully.');
  await checkScreen(page, 'split-incomplete');
  await dragVertex(page, ...parsePath('70,70 98,70'));
  await expect(getResultCard(page)).toContainText('0.70 ha + 0.30 ha');
  await checkScreen(page, 'split');
  await pressButton(page, 'Split');
  await expectAreasHa(admin, { 1: 0.7, 2: 0.3 });
  const partId = (await pullCompartments(admin))[2].id;
  expect(await pullLinks()).toEqual([[id, partId], partId]);

  await pressButton(page, 'Edit boundary');
  await chooseChip(page, 'Merge');
  await tapMap(page, createPosition(30, 80));
  await checkScreen(page, 'merge');
  await pressButton(page, 'Merge compartments');
  await checkScreen(page, 'merge-confirmation');
  await pressButton(page, 'Merge');
  await expectAreasHa(admin, { 1: 1 });
  expect(await pullLinks()).toEqual([[id], id]);
});

test('repairs a flagged overlap at the hole of a 900-vertex stand, which is deleted meanwhile', async ({
  admin,
  openDevice,
}) => {
  const outline = createStar(Array.from({ length: 900 }, (_, index) => 100 + 6 * Math.sin((index * Math.PI) / 50)));
  const stand = {
    type: 'Polygon',
    coordinates: [outline, createRectangle(-20, -20, 20, 20)].flatMap(({ coordinates }) => coordinates),
  };
  const { compartments } = await seedBoundaries(admin, [stand, createRectangle(-25, -20, 20, 20)]);
  const page = await openEditor(openDevice, admin);
  await expect.poll(() => getRenderedFeatures(page, 'overlaps-fill')).not.toEqual([]);
  await checkScreen(page, 'edit-dense-stand');
  await pressButton(page, 'Neighbours follow');
  await dragVertex(page, ...parsePath('20,20 5,5'));
  await pressButton(page, 'Save');
  await expect(getResultCard(page)).toContainText('overlaps compartment 2');
  await admin.save('compartment', { ...compartments[0], deleted: true, updatedAt: new Date().toISOString() });
  await expect(getText(page, /^1 compartment/)).toBeVisible();
  await pressButton(page, 'Trim to neighbours');
  await pressButton(page, 'Save');
  await expectAreasHa(admin, { 1: 2.967, 2: 0.18 });
  expect((await pullCompartments(admin))[1].geometry.coordinates.map((ring) => ring.length - 1)).toEqual([900, 4]);
  await expect.poll(() => getRenderedFeatures(page, 'overlaps-fill')).toEqual([]);
});

test("a boundary draft is announced, and keeps a neighbour's later edit or is refused", async ({
  admin,
  openDevice,
}) => {
  await seedBoundaries(admin, [SQUARE, parsePolygon('100,0 200,0 200,100 150,100 100,100')]);
  const reshapeNeighbour = async (geometry) =>
    admin.save('compartment', { ...(await pullCompartments(admin))[2], geometry, updatedAt: new Date().toISOString() });
  const page = await openEditor(openDevice, admin, { viewport: SMALL_PHONE_VIEWPORT });
  await dragVertex(page, ...parsePath('100,100 60,100'));
  await pressButton(page, 'Edit boundary');
  await reshapeNeighbour(parsePolygon('100,0 300,0 200,100 150,100 100,100'));
  await tapMap(page, createPosition(50, 50));
  await expect(getText(page, 'An edit of this boundary is not saved.')).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(getResultCard(page)).toContainText('Your edit is added to that change.');
  await captureScreen(page, 'draft-rebased');
  await pressButton(page, 'Save');
  await expectAreasHa(admin, { 1: 0.8, 2: 1.7 });

  await dragVertex(page, ...parsePath('100,0 60,0'));
  await reshapeNeighbour(createRectangle(120, 0, 200, 100));
  await expect(getResultCard(page)).toContainText('compartment 2 has been changed meanwhile');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await captureScreen(page, 'draft-refused');
  await pressButton(page, 'Start again');
  await expect(getResultCard(page)).toContainText(/0\.80\s*ha/);
});
