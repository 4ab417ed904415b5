import { createPosition, createRectangle } from '@latvus/domain/geometry/test/shapes.ts';

import {
  createChange,
  createCompartmentPayload,
  createDamagePayload,
  createPropertyPayload,
  createSuggestionPayload,
} from '../dev/test/recordPayloads.ts';
import { createDemoPriceList } from '../dev/demoForest/seed/seedPriceList.ts';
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
import { pullDamageRecords } from './support/damageActions.ts';
import { expect, test } from './support/fixtures.ts';
import { dragOnMap, getRenderedFeatures, tapMap, waitForMap } from './support/mapActions.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

test.use({ viewport: SMALL_PHONE_VIEWPORT });

/** Hectare stands in rows of three. */
async function seedStands(admin: Account, volumesM3Ha: number[]) {
  const property = await admin.save('property', createPropertyPayload({ registerNumber: '49-412-3-17' }));
  const stands = volumesM3Ha.map((volumeM3Ha, index) => {
    const [west, south] = [100 * (index % 3), 100 * Math.floor(index / 3)];
    const timber = { volumeM3Ha, sawlogM3Ha: 0.7 * volumeM3Ha, pulpwoodM3Ha: 0.3 * volumeM3Ha };
    const geometry = createRectangle(west, south, west + 100, south + 100);
    return createCompartmentPayload(property.id, { number: `${index + 1}`, geometry, ...timber });
  });
  await admin.push([
    createChange('priceList', createDemoPriceList(property.teamId)),
    ...stands.map((stand) => createChange('compartment', stand)),
  ]);
  return property.id;
}

/** Areas of 0.06 ha, in rows of five. */
async function seedSuggestions(admin: Account, propertyId: string, count: number) {
  const geometries = Array.from({ length: count }, (_, index) => {
    const [west, south] = [25 + 55 * (index % 5), 15 + 48 * Math.floor(index / 5)];
    return createRectangle(west, south, west + 30, south + 20);
  });
  await admin.push(
    geometries.map((geometry) => createChange('damageSuggestion', createSuggestionPayload(propertyId, { geometry }))),
  );
}

test('20 suggestions become one salvage proposal and a shared claim in 12 taps, offline', async ({
  admin,
  openDevice,
}) => {
  await seedSuggestions(admin, await seedStands(admin, Array(6).fill(300)), 20);
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await goOffline(page);
  await expect(getByTestId(page, 'result-card')).toContainText('20 possible damage areas, 1.20 ha, about 360 m³');
  await checkScreen(page, 'claim-suggestions');
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => window.tapCount++, true);
  });

  await pressButton(page, 'Review');
  await waitForMap(page);
  await checkScreen(page, 'claim-review');
  await pressButton(page, 'Confirm all');
  await expect(getText(page, '20 areas confirmed')).toBeVisible();
  await captureScreen(page, 'claim-confirmed');
  await pressButton(page, 'Report and salvage');
  await expect(getByTestId(page, 'damage-value')).toContainText('Loss€3,600.00');
  await captureScreen(page, 'claim-list');
  await pressButton(page, /^Dates and claim/);
  for (const [label, text] of Object.entries({ 'Date of the event': '31.10.2026', 'Claim number': 'V-4471' })) {
    await getField(page, label).click();
    await page.keyboard.type(text);
  }
  await checkScreen(page, 'claim-fields');
  const report = await receiveDocument(page, 'Share damage report', 'claim');
  expect(report).toMatch(/V-4471.*31\.10\.2026.*1\.20 ha.*360 m³.*€3,600\.00/s);
  await pressButton(page, 'Select for salvage');
  await pressButton(page, 'Select all');
  await captureScreen(page, 'claim-selection');
  await pressButton(page, 'Create salvage action');
  await expect(getField(page, 'Estimated volume')).toHaveValue('360');
  await captureScreen(page, 'claim-action');
  await pressButton(page, 'Save');
  await pressButton(page, 'Create proposal');
  await expect(getText(page, '360 m³').first()).toBeVisible();
  await captureScreen(page, 'claim-proposal');
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(12);

  await goOnline(page);
  await expect
    .poll(async () => (await admin.pullAll()).records.filter(({ entity }) => entity === 'proposal'))
    .toMatchObject([{ record: { totalVolumeM3: 360, actionIds: [expect.any(String)] } }]);
  expect(await pullDamageRecords(admin)).toHaveLength(20);
});

test('suggestions are dismissed, reshaped and confirmed one by one', async ({ admin, openDevice }) => {
  await seedSuggestions(admin, await seedStands(admin, [300, 300]), 2);
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Kuusela');
  await tapMap(page, createPosition(95, 25));
  await pressButton(page, 'Dismiss');
  await expect(getByTestId(page, 'result-card')).toContainText('1/1 · 0.06 ha, about 18 m³');
  await waitForMap(page);
  await captureScreen(page, 'claim-one');
  await pressButton(page, 'Reshape');
  await waitForMap(page);
  await dragOnMap(page, createPosition(55, 35), createPosition(55, 25));
  await captureScreen(page, 'claim-reshape');
  await pressButton(page, 'Confirm');
  await expect.poll(() => pullDamageRecords(admin)).toMatchObject([{ areaM2: expect.closeTo(450, -1.5) }]);
  await pressButton(page, 'Undo');
  await expect(getByTestId(page, 'result-card')).toContainText('1 possible damage area, 0.06 ha');
});

test('saved damage shows on its stand, is salvaged once, and can be moved and reshaped', async ({
  admin,
  openDevice,
}) => {
  const propertyId = await seedStands(admin, [300, 0]);
  const windthrow = { geometry: createRectangle(72, 0, 142, 100), severity: 3, damagedVolumeM3: 84 };
  await admin.save('damageRecord', createDamagePayload(propertyId, windthrow));
  const page = await openDevice({ account: admin, position: createPosition(80, 85) });
  await openProperty(page, 'Kuusela');
  await pressButton(page, 'Mark damage');
  await pressButton(page, 'At my position');
  await pressButton(page, 'Species, share or stems');
  await chooseChip(page, 'Spruce');
  await fillFields(page, { 'Damaged share': '5' });
  await expect(getField(page, 'Damaged volume')).toHaveValue('15');
  await fillFields(page, { Stems: '8', 'Stem size': '0,75' });
  await expect(getField(page, 'Damaged share')).toHaveValue('');
  await checkScreen(page, 'claim-estimate');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Storm damage saved. Damage is already recorded here (no. 1).')).toBeVisible();
  await pressButton(getByTestId(page, 'result-card'), 'Close');
  await tapMap(page, createPosition(30, 50));
  await expect(getText(page, '84 m³ damaged')).toBeVisible();
  await captureScreen(page, 'claim-stand');
  await pressButton(page, 'Close');

  await tapMap(page, createPosition(80, 85));
  await pressButton(page, 'Move');
  await tapMap(page, createPosition(50, 50));
  await expect(getText(page, 'Spruce · 8 stems × 0.75 m³')).toBeVisible();
  await captureScreen(page, 'claim-moved');
  await pressButton(page, 'Close');
  await expect
    .poll(async () => (await getRenderedFeatures(page, 'compartments-label')).map(({ label }) => label).sort())
    .toEqual(['1', '2']);

  await tapMap(page, createPosition(107, 50));
  await pressButton(page, 'Reshape');
  await waitForMap(page);
  await dragOnMap(page, createPosition(72, 0), createPosition(86, 0));
  await pressButton(page, 'Save');
  await expect(getByTestId(page, 'figure:Damaged volume')).toContainText(/6[2-4]\sm³/);
  await pressButton(page, 'Undo');
  await expect(getByTestId(page, 'figure:Damaged volume')).toContainText('84 m³');
  await pressButton(page, 'Create salvage action');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Create salvage action')).toBeHidden();
  await captureScreen(page, 'claim-sheet');
  await pressButton(page, 'Open salvage action');
  await chooseChip(page, 'Done');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Compartment 1 · Salvaged')).toBeVisible();
  await openOverviewEntry(page, 'Harvest-ready');
  await expect(getByTestId(page, 'harvest:1')).toContainText(/216\sm³.*6\sm³ damaged/s);
  await captureScreen(page, 'claim-harvest');
});
