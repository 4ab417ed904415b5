import { createPosition, createRectangle } from '@latvus/domain/geometry/test/shapes.ts';

import { createCompartmentPayload, createDamagePayload } from '../dev/test/recordPayloads.ts';
import {
  fillFields,
  getButton,
  getByTestId,
  getField,
  getText,
  goOffline,
  openOverviewEntry,
  openProperty,
  pressButton,
} from './support/appActions.ts';
import { getResultCard, pullCompartments, seedBoundaries } from './support/boundaryActions.ts';
import { expect, test } from './support/fixtures.ts';
import { getRenderedFeatures, projectPosition, setMapCamera, tapMap } from './support/mapActions.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';

const SHORT_VIEWPORT = { width: 360, height: 640 };
const STANDS = [createRectangle(0, 0, 100, 100), createRectangle(0, 100, 100, 300)];

function moveUser(page, [longitude, latitude]) {
  return page.context().setGeolocation({ longitude, latitude, accuracy: 4 });
}

test('guides the user to a stand and a damage record offline, until GPS is lost', async ({ admin, openDevice }) => {
  const { property, compartments } = await seedBoundaries(admin, STANDS);
  await admin.save('compartment', { ...compartments[0], isProtected: true, updatedAt: new Date().toISOString() });
  await admin.save(
    'damageRecord',
    createDamagePayload(property.id, { geometry: { type: 'Point', coordinates: createPosition(90, 150) } }),
  );
  const page = await openDevice({ account: admin, position: createPosition(0, -80), viewport: SHORT_VIEWPORT });
  await page.clock.install();
  await openProperty(page, 'Kuusela');
  await goOffline(page);
  await expect.poll(() => getRenderedFeatures(page, 'protected-ticks')).not.toEqual([]);

  await tapMap(page, createPosition(40, 220));
  await expect(getButton(page, 'Add action')).toBeInViewport({ ratio: 1 });
  await pressButton(page, 'Go to');
  await expect(getResultCard(page)).toContainText('Compartment 2');
  await expect(getResultCard(page)).toContainText('180 m north');
  await moveUser(page, createPosition(130, 60));
  await expect(getResultCard(page)).toContainText('50 m north-west');
  await checkScreen(page, 'go-to');
  const handovers = [];
  page.on('dialog', (dialog) => handovers.push(dialog.message()) && dialog.accept());
  await pressButton(page, 'Open in navigation app');
  expect(handovers).toEqual([expect.stringContaining('60.001795, 24.500896 (Compartment 2)')]);
  await moveUser(page, createPosition(20, 150));
  await expect(getResultCard(page)).toContainText('You have arrived.');
  await pressButton(page, 'Close');
  await captureScreen(page, 'current-compartment');

  await tapMap(page, createPosition(90, 150));
  await pressButton(page, 'Go to');
  await expect(getResultCard(page)).toContainText('70 m east');
  await pressButton(page, 'Close');
  await setMapCamera(page, [25, 61], 16);
  await expect(getByTestId(page, 'gps-position')).toHaveText('You: 60.00135° N, 24.50036° E');
  await expect(getByTestId(page, 'map-center')).toHaveText('Map centre: 61.00000° N, 25.00000° E');
  await pressButton(page, 'You are in compartment 2');
  await expect(getByTestId(page, 'sheet')).toContainText('Compartment 2');

  await pressButton(page, 'Mark damage');
  await expect(getButton(page, 'At my position')).toBeEnabled();
  await page.context().setGeolocation(null);
  await page.clock.fastForward(35_000);
  await expect(getText(page, /^Waiting for GPS$/)).toBeVisible();
  await expect(getButton(page, 'At my position')).toBeDisabled();
  await expect(getByTestId(page, 'gps-position')).toBeHidden();
  await captureScreen(page, 'gps-lost');
});

test('a sheet leaves its stand in view and the camera as it was, and Back returns to the search', async ({
  admin,
  openDevice,
}) => {
  await seedBoundaries(admin, STANDS);
  const page = await openDevice({ account: admin, viewport: SHORT_VIEWPORT });
  await openProperty(page, 'Kuusela');
  const getScreenY = async (northM) => Math.round((await projectPosition(page, createPosition(50, northM))).y);
  const initialY = await getScreenY(50);
  await tapMap(page, createPosition(50, 50));
  await expect.poll(() => getScreenY(50)).toBeLessThan(initialY - 100);
  await pressButton(page, 'Close');
  await expect.poll(() => getScreenY(50)).toBe(initialY);

  await openOverviewEntry(page, 'Compartments');
  await fillFields(page, { 'Search by number, species or note': '1' });
  await getByTestId(page, 'compartment:1').getByRole('button').click();
  await getButton(page, 'Add action').click({ trial: true });
  expect(await getScreenY(0)).toBeLessThan((await getByTestId(page, 'sheet').boundingBox()).y - 20);
  await captureScreen(page, 'stand-from-list');
  await pressButton(page, 'Back');
  await expect(getField(page, 'Search by number, species or note')).toHaveValue('1');
});

test('a repeated number is told apart and renumbered in one tap, and typing one is refused', async ({
  admin,
  openDevice,
}) => {
  const { property } = await seedBoundaries(admin, []);
  const page = await openDevice({ account: admin, viewport: SHORT_VIEWPORT });
  await openProperty(page, 'Kuusela');
  await pressButton(getResultCard(page), 'Close');
  await expect(getText(page, 'No compartments yet')).toBeHidden();
  for (const geometry of STANDS)
    await admin.save('compartment', createCompartmentPayload(property.id, { number: '1', geometry }));
  await expect(getText(page, /^2 compartments/)).toBeVisible();
  await setMapCamera(page, createPosition(50, 150), 15);
  await expect
    .poll(async () => new Set((await getRenderedFeatures(page, 'compartments-label')).map(({ label }) => label)))
    .toEqual(new Set(['1a', '1b']));

  await tapMap(page, createPosition(50, 50));
  await expect(getByTestId(page, 'sheet')).toContainText(/Compartment 1[ab]/);
  await captureScreen(page, 'repeated-number');
  await pressButton(page, 'Renumber');
  await expect(getByTestId(page, 'message')).toContainText('1b → 2');
  await expect.poll(async () => Object.keys(await pullCompartments(admin))).toEqual(['1', '2']);
  const messageBox = await getByTestId(page, 'message').boundingBox();
  expect(messageBox.x + messageBox.width).toBeLessThan((await getButton(page, 'Layers').boundingBox()).x);
  await checkScreen(page, 'renumbered');
  // A message under 0.5 s old is taken for the result of leaving the screen.
  await page.waitForTimeout(600);
  await pressButton(page, 'Edit details');
  const otherNumber = (await getField(page, 'Number').inputValue()) === '1' ? '2' : '1';
  expect(await getByTestId(page, 'message').count()).toBe(0);

  await fillFields(page, { Number: otherNumber });
  await pressButton(page, 'Save');
  await expect(getText(page, 'The next free one is 3.')).toBeVisible();
  expect((await getButton(page, 'Delete compartment').boundingBox()).y).toBeLessThan(10);
  await captureScreen(page, 'number-refused');
});
