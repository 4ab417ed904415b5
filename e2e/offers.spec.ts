import { randomUUID } from 'node:crypto';

import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';
import { findHarvestCandidates } from '@latvus/domain/harvest/harvestCandidates.ts';
import { planImport } from '@latvus/domain/imports/plan/planImport.ts';
import { readImportTable } from '@latvus/domain/imports/rows/importRows.ts';

import { createDemoPriceList } from '../dev/demoForest/seed/seedPriceList.ts';
import { createChange } from '../dev/test/recordPayloads.ts';
import { getReferencePath, hasReferenceData } from '../dev/test/referenceData.ts';
import {
  chooseChip,
  fillFields,
  getButton,
  getByTestId,
  getField,
  getText,
  goOffline,
  goOnline,
  openProperty,
  openTab,
  pressButton,
  receiveDocument,
  receiveSharedFile,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { tapMap } from './support/mapActions.ts';
import {
  drawSignature,
  openCard,
  openFirstProposal,
  seedCompartments,
  seedDraft,
  tapCompartment,
} from './support/planActions.ts';
import { pullRecords } from './support/pullRecords.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

test.use({ viewport: SMALL_PHONE_VIEWPORT });

const SORTED_TIMBER = { volumeM3Ha: 300, sawlogM3Ha: 200, pulpwoodM3Ha: 100 };

/** 25 neighbouring Nuuksio stands with their strata, or generated ones without the reference data. */
async function seedSortedStands(admin) {
  const generatedStands = hasReferenceData ? [] : Array(5).fill(SORTED_TIMBER);
  const { propertyId } = await seedCompartments(admin, generatedStands, {
    name: 'Haukkalampi',
    ownerContact: 'Rantatie 4, Espoo',
    registerNumber: '49-400-1-23',
  });
  if (!hasReferenceData) return;
  const { body: preview } = await admin.upload(
    '/imports/preview',
    {},
    { path: getReferencePath('nuuksio/MV_L4132D.gpkg') },
  );
  const now = new Date();
  const table = readImportTable(preview, { columnMapping: preview.suggestedMapping }, [], now);
  const stands = planImport(
    table,
    {},
    { propertyId, compartments: [], actions: [], now, createId: randomUUID },
  ).additions.map(({ record }) => record);
  const [longitude, latitude] = findLabelPosition(stands[400].geometry);
  const distances = new Map(
    stands.map((stand) => {
      const position = findLabelPosition(stand.geometry);
      return [stand, Math.hypot(position[0] - longitude, 2 * (position[1] - latitude))];
    }),
  );
  const nearest = stands.sort((first, second) => distances.get(first) - distances.get(second)).slice(0, 25);
  await admin.push(nearest.map((stand) => createChange('compartment', stand)));
}

test('a priced offer for four stands is shared offline in seven taps, signed and settled', async ({
  admin,
  openDevice,
}) => {
  await admin.save('priceList', createDemoPriceList(admin.user.teamId));
  await seedSortedStands(admin);
  const candidates = findHarvestCandidates(await pullRecords(admin, 'compartment'), [], new Date());
  const page = await openDevice({ account: admin });
  await openProperty(page, 'Haukkalampi');
  await goOffline(page);

  await pressButton(page, 'Harvest filter');
  for (const { compartment } of candidates.filter(({ availability }) => availability === 'ready').slice(0, 4)) {
    await tapMap(page, findLabelPosition(compartment.geometry));
  }
  await pressButton(page, 'Create proposal');
  const offerPage = await receiveDocument(page, 'Share PDF', 'offer-en');

  await expect(getText(page, /no price/i)).toHaveCount(0);
  const [totalText] = /€[1-9][\d,.]+/.exec(await getByTestId(page, 'figure:Total value').innerText());
  for (const text of [totalText, 'Spruce sawlog', 'Assortments in total', 'Net to the owner', '49-400-1-23'])
    expect(offerPage).toContain(text);
  expect(offerPage.match(/<tr class="group">/g)).toHaveLength(4);
  await captureScreen(page, 'offer-draft');

  await test.step('switches a line to thinning, and adds the terms', async () => {
    const line = getByTestId(page, 'proposal-line').first();
    await chooseChip(line, 'Final felling');
    await chooseChip(line, 'Thinning');
    await expect(line).toContainText(/Thinning · /);
    await captureScreen(page, 'offer-line');
    await page.mouse.wheel(0, 4000);
    await pressButton(page, /Sale details/);
    await chooseChip(page, 'Standing sale');
    await fillFields(page, { 'Valid until': '31.2.2099', 'Felling deadline': '2099-12-31' });
    await pressButton(page, 'Save');
    await expect(getText(page, /Write the date/)).toBeVisible();
    await checkScreen(page, 'offer-terms');
    await fillFields(page, { 'Valid until': '28.2.2099' });
    await pressButton(page, 'Save');
  });

  for (const [languageName, code, text] of [
    ['Suomi', 'fi', 'Pystykauppa'],
    ['Svenska', 'sv', 'Grantimmer'],
  ]) {
    await pressButton(page, /^Document language/);
    await pressButton(page, languageName);
    expect(await receiveDocument(page, 'Share PDF', `offer-${code}`)).toContain(text);
  }

  await test.step('is signed after the acceptance, and settled', async () => {
    await pressButton(page, 'Accepted');
    await pressButton(page, 'Mark as accepted');
    await expect(getButton(page, /Settlement/)).toBeVisible();
    await getByTestId(page, 'proposal-line').first().hover();
    await page.mouse.wheel(0, 4000);
    await pressButton(page, 'Owner signs on screen');
    await expect(getByTestId(page, 'signed-line')).toHaveCount(4);
    await captureScreen(page, 'offer-signature');
    await drawSignature(page);
    await pressButton(page, 'Accept proposal');
    await pressButton(page, /Settlement/);
    await pressButton(page, 'Mark the cuttings as done');
    await pressButton(page, 'Mark as done');
    await pressButton(page, 'Add planting');
    await expect(getField(page, 'Spruce sawlog').first()).toBeEmpty();
    const fields = await page.getByRole('textbox').all();
    for (const field of fields) await field.fill('20');
    await expect(getByTestId(page, 'figure:Measured volume')).toContainText(`${20 * fields.length} m³`);
    await getByTestId(page, 'figure:Measured volume').scrollIntoViewIfNeeded();
    await checkScreen(page, 'offer-settlement');
    expect(await receiveDocument(page, 'Save and share', 'settlement-sv')).toContain(`${20 * fields.length} m³`);
    await goOnline(page);
    await expect
      .poll(async () => (await pullRecords(admin, 'action')).reduce((sum, { volumeM3 }) => sum + volumeM3, 0))
      .toBeCloseTo(20 * fields.length);
  });
  expect(await pullRecords(admin, 'proposal')).toMatchObject([
    { status: 'accepted', validUntil: '2099-02-28', signature: { path: expect.any(String) } },
  ]);
});

test('an unpriced draft warns, takes the price list and assortments, and is revised', async ({ admin, openDevice }) => {
  const {
    actionIds: [actionId],
  } = await seedDraft(admin, [{}]);
  const editAction = async (fields) =>
    admin.save('action', { ...(await admin.findRecord('action', actionId)), ...fields });
  await editAction({ pricePerM3: 0 });
  const page = await openDevice({ account: admin });
  await openTab(page, 'Team');
  await pressButton(page, /Price list/);
  await checkScreen(page, 'price-list');
  await fillFields(page, { 'Unsorted timber': '55,5' });
  await pressButton(page, 'Save');

  await openFirstProposal(page);
  await receiveSharedFile(page, 'Share PDF');
  await pressButton(page, 'Mark as sent');
  await expect(page.getByRole('dialog')).toContainText('1 action has no price.');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Fill in prices from the price list');
  await expect(getByTestId(page, 'figure:Total value')).toContainText('€5,550');

  await test.step('divides the action into assortments, which a typed total scales', async () => {
    await openCard(page, 'proposal-line');
    await pressButton(page, /^Assortments and cost/);
    for (const name of ['Pine sawlog', 'Pine pulpwood']) {
      await pressButton(page, 'Add assortment');
      await pressButton(page, name);
    }
    await fillFields(page, { 'Pine pulpwood, volume': '50', 'Pine pulpwood, price': '30' });
    await expect(getField(page, 'Estimated volume')).toHaveValue('150');
    await getField(page, 'Estimated volume').clear();
    await getField(page, 'Estimated volume').pressSequentially('120');
    await expect(getField(page, 'Pine sawlog, volume')).toHaveValue('80');
    await checkScreen(page, 'action-assortments');
    await pressButton(page, 'Save');
    await expect(getByTestId(page, 'figure:Total value')).toContainText('€5,640');
  });

  await test.step('clears the signature when a colleague changes the price', async () => {
    await expect.poll(async () => (await admin.findRecord('action', actionId)).volumeM3).toBe(120);
    await pressButton(page, 'Accepted');
    await pressButton(page, 'Owner signs on screen');
    await drawSignature(page);
    await expect(getButton(page, 'Clear signature')).toBeEnabled();
    await editAction({ pricePerM3: 10 });
    await expect(getText(page, /the signature was cleared/)).toBeVisible();
    await expect(getButton(page, 'Clear signature')).toBeDisabled();
    await pressButton(page, 'Back');
  });

  await pressButton(page, 'Sent');
  await pressButton(page.getByRole('dialog'), 'Mark as sent');
  await expect.poll(async () => (await pullRecords(admin, 'proposal'))[0].status).toBe('sent');
  await editAction({ status: 'cancelled' });
  await expect(getText(page, /this proposal still includes it/)).toBeVisible();
  await pressButton(page, 'Accepted');
  await pressButton(page, 'Put it back in the plan');
  await pressButton(page.getByRole('dialog', { name: 'Did the owner accept?' }), 'Cancel');
  await pressButton(page, 'Revise or withdraw');
  await pressButton(page, 'Revise in a new draft');
  await expect(getButton(page, 'Draft, current status')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getByTestId(page, 'proposal')).toHaveCount(2);
  await expect(getByTestId(page, 'figure:Awaiting reply')).toContainText('0 proposals');
  await pressButton(page, /Withdrawn/);
  await expect(getText(page, /Withdrawn on/)).toBeVisible();
  await captureScreen(page, 'offer-withdrawn');
});

test('in imperial units, a new action follows its prefill and saves the exact list prices', async ({
  admin,
  openDevice,
}) => {
  await admin.save('priceList', {
    ...createDemoPriceList(admin.user.teamId),
    finalFellingPrices: { 'spruce-sawlog': 80, 'spruce-pulpwood': 30, unsorted: 50 },
    thinningPrices: { 'spruce-sawlog': 70, 'spruce-pulpwood': 20, unsorted: 35 },
    costsPerHa: { planting: 1200 },
  });
  await seedCompartments(admin, [{ volumeM3Ha: 300 }, SORTED_TIMBER]);
  const page = await openDevice({ account: admin });
  await openTab(page, 'Settings');
  await chooseChip(page, /Imperial/);
  await openTab(page, 'Properties');
  await openProperty(page, 'Kuusela');
  for (const number of [1, 2]) {
    await pressButton(page, 'New action');
    await tapCompartment(page, number);
    await pressButton(page, 'Continue');
    await expect(getField(page, 'Estimated volume')).toHaveValue('10665.03');
    await chooseChip(page, 'Planting');
    await expect(getField(page, 'Cost to the owner')).toHaveValue('1212');
    await chooseChip(page, 'Thinning');
    await expect(getField(page, 'Estimated volume')).toHaveValue('3213.63');
    await pressButton(page, 'Save');
  }
  await expect.poll(() => pullRecords(admin, 'action')).toHaveLength(2);
  const actions = await pullRecords(admin, 'action');
  expect(actions.sort((first, second) => first.assortments.length - second.assortments.length)).toMatchObject([
    { volumeM3: 91, pricePerM3: 35, cost: 0 },
    {
      volumeM3: 91,
      assortments: [
        { volumeM3: 61, pricePerM3: 70 },
        { volumeM3: 30, pricePerM3: 20 },
      ],
      cost: 0,
    },
  ]);
});
