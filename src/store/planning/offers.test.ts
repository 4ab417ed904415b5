import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { splitCompartment } from '@latvus/domain/compartments/splitCompartment.ts';
import { findCompetingProposals, findDivergedLines } from '@latvus/domain/proposals/reservations.ts';
import { sumValuesByCurrency } from '@latvus/domain/proposals/totals.ts';
import { parseStoredRecord } from '@latvus/domain/records/storedRecord.ts';

import { createChange, createRectangle } from '../../../dev/test/recordPayloads.ts';
import { saveMergedCompartment, saveSplitEdits, selectRelinkableRecords } from '../compartments/boundaryThunks.ts';
import { createSortedCompartmentPayload, extractText, PRICES, renderDocument } from '../test/offerFixture.ts';
import storageVersion1 from '../test/storageVersion1.json';
import { test as teamTest } from '../test/teamFixture.ts';
import { createPrefilledAction, saveActions } from './actionThunks.ts';
import { shareSettlement } from './documentThunks.ts';
import { selectOffer, selectOfferById } from './offerSelectors.ts';
import { selectPlanLookup, selectPriceList, selectProposals, selectUnreservedActions } from './planSelectors.ts';
import {
  reopenOfferedActions,
  restoreCuttingType,
  savePriceList,
  saveSettlement,
  switchCuttingType,
} from './pricingThunks.ts';
import {
  advanceProposal,
  createProposal,
  reviseProposal,
  saveDraftTerms,
  signProposal,
  updateProposal,
  withdrawProposal,
} from './proposalThunks.ts';
import { selectTimberLookup } from './timberSelectors.ts';

const SIGNATURE = { signerName: 'Aino Virtanen', path: 'M1 1L9 9' };

const test = teamTest.extend({
  compartment: async ({ anna, property }, provide) => {
    await anna.save('priceList', { id: anna.user.teamId, ...PRICES });
    await provide(await anna.save('compartment', createSortedCompartmentPayload(property.id, 0)));
  },
  /** A final felling of 200 m³ at 80 and 100 m³ at 30. */
  draft: async ({ device, compartment }, provide) => {
    const draft = await device.dispatch(createProposal([createAction(device, compartment, { volumeM3: 300 })]));
    await device.completeSync();
    await provide(draft);
  },
});

function createAction(device, { id, propertyId }, fields) {
  return createPrefilledAction(device.state, { id: randomUUID(), propertyId, compartmentIds: [id], ...fields });
}

const getFelling = (device, draft) => device.getRecord('action', draft.actionIds[0]);
const editFelling = (device, draft, fields) =>
  device.dispatch(saveActions([{ ...getFelling(device, draft), ...fields }]));
const signCurrentOffer = (device, { id }) =>
  device.dispatch(signProposal(selectOfferById(device.state, id), SIGNATURE));

async function disconnectDevices(...devices) {
  for (const device of [...devices, ...devices]) await device.completeSync();
  for (const device of devices) device.setConnected(false);
}

describe('the price list', () => {
  test('syncs from offline, prices new actions and changes no saved one', async ({
    device,
    benDevice,
    draft,
    compartment,
  }) => {
    await disconnectDevices(benDevice);
    await benDevice.dispatch(
      savePriceList({
        ...selectPriceList(benDevice.state),
        thinningPrices: { 'spruce-sawlog': 1 },
        finalFellingPrices: {},
      }),
    );
    await disconnectDevices(benDevice, device);
    await device.restartApp();
    expect(getFelling(benDevice, draft).assortments).toMatchObject([{ pricePerM3: 80 }, { pricePerM3: 30 }]);
    await editFelling(device, draft, { status: 'cancelled' });
    expect(createAction(device, compartment, { type: 'thinning' }).assortments).toMatchObject([
      { pricePerM3: 1 },
      { pricePerM3: 0 },
    ]);
  });

  test('makes planting a cost, and counts its ground once', async ({ anna, device, compartment }) => {
    const actions = [{ volumeM3: 300 }, { type: 'planting' }].map((fields) =>
      createAction(device, compartment, fields),
    );
    const { id } = await device.dispatch(createProposal(actions));
    await device.dispatch(updateProposal(id, () => ({ vatPct: 25.5 })));
    await device.completeSync();
    expect(compartment.areaHa).toBe(1.01);
    expect(await anna.findRecord('proposal', id)).toMatchObject({ totalValue: 19_000, totalCost: 1_212 });
    const text = extractText(await renderDocument(device, id));
    expect(text).toContain('Total 1.01 300 19,000.00 1,212.00');
    expect(text).toContain('Costs -€1,212.00 VAT 25.5% €4,535.94 Net to the owner €22,323.94');
  });

  test('prices a line anew when its kind of cutting is switched, which can be undone', async ({ device, draft }) => {
    await editFelling(device, draft, { cost: 250 });
    const felling = getFelling(device, draft);
    await device.dispatch(switchCuttingType(felling, 'thinning'));
    expect(getFelling(device, draft).cost).toBe(250);
    expect(getFelling(device, draft).assortments).toMatchObject([
      { volumeM3: 61, pricePerM3: 70 },
      { volumeM3: 30, pricePerM3: 20 },
    ]);
    await device.dispatch(restoreCuttingType(felling));
    expect(device.getRecord('proposal', draft.id).totalValue).toBe(19_000);
  });
});

test('the server scales and prices the lines from a pushed total', async ({ anna, draft }) => {
  const [id] = draft.actionIds;
  expect((await anna.save('action', { id, volumeM3: 150 })).assortments).toMatchObject([
    { volumeM3: 100, pricePerM3: 80 },
    { volumeM3: 50 },
  ]);
  expect((await anna.save('action', { id, pricePerM3: 40 })).assortments).toMatchObject([
    { pricePerM3: 40 },
    { pricePerM3: 40 },
  ]);
  expect((await anna.findRecord('proposal', draft.id)).totalValue).toBe(6_000);
});

test('the document says when the cuttings take more than stands', async ({ device, compartment, draft }) => {
  await device.dispatch(saveActions([createAction(device, compartment, { type: 'thinning', volumeM3: 93 })]));
  expect(extractText(await renderDocument(device, draft.id))).toMatch(
    /Compartment 1: the cuttings of \d+ take 91 m³ more than stands/,
  );
});

describe('a sent proposal', () => {
  test('is the page that was shared from the draft, whatever changes later', async ({
    device,
    property,
    compartment,
    draft,
  }) => {
    const page = await renderDocument(device, draft.id);
    expect(extractText(page)).not.toContain('Draft');
    await device.dispatch(advanceProposal(draft.id, 'sent'));
    await device.saveRecord('compartment', {
      ...compartment,
      number: '9',
      isProtected: true,
      geometry: createRectangle(0, 0.5),
    });
    await device.saveRecord('property', { ...property, name: 'Renamed', ownerName: 'Heir', ownerContact: 'Elsewhere' });
    await device.dispatch(savePriceList({ ...selectPriceList(device.state), companyDetails: 'Moved' }));
    await editFelling(device, draft, { pricePerM3: 1 });
    await device.completeSync();
    expect(await renderDocument(device, draft.id)).toBe(page);
  });

  test('keeps its actions on their compartments, on the phone and on the server', async ({
    anna,
    device,
    compartment,
    draft,
  }) => {
    const other = await anna.save('compartment', createSortedCompartmentPayload(draft.propertyId, 1));
    await signCurrentOffer(device, draft);
    await device.completeSync();
    const edits = [
      { compartmentIds: [other.id] },
      { compartmentIds: [compartment.id, other.id] },
      { type: 'thinning' },
      { area: createRectangle(0, 0.5) },
    ];
    for (const fields of edits) {
      await expect(editFelling(device, draft, fields)).rejects.toThrow('in a sent proposal');
      const { results } = await anna.push([createChange('action', { id: draft.actionIds[0], ...fields })]);
      expect(results).toMatchObject([{ status: 'rejected', message: expect.stringContaining('in a sent proposal') }]);
    }
  });

  test('lets its compartment be merged and split', async ({ anna, device, compartment, draft }) => {
    const payload = { ...createSortedCompartmentPayload(draft.propertyId, 1), geometry: createRectangle(1, 2) };
    const larger = await anna.save('compartment', payload);
    await device.completeSync();
    await signCurrentOffer(device, draft);
    const page = await renderDocument(device, draft.id);
    await device.dispatch(saveMergedCompartment([compartment, larger]));
    const line = [59.999, 60.002].map((latitude) => [24.0025, latitude]);
    const records = selectRelinkableRecords(device.state, draft.propertyId);
    await device.dispatch(
      saveSplitEdits(
        splitCompartment(device.getRecord('compartment', larger.id), line, records, randomUUID, new Date()),
      ),
    );
    await device.completeSync();
    expect(device.status.rejectedCount).toBe(0);
    expect(getFelling(device, draft).compartmentIds).not.toContain(compartment.id);
    expect(
      findDivergedLines(device.getRecord('proposal', draft.id), selectPlanLookup(device.state, draft.propertyId))
        .changedLines,
    ).toEqual([]);
    expect(await renderDocument(device, draft.id)).toBe(page);
  });

  test('reports a cancelled action, which can be reopened before accepting', async ({ device, draft }) => {
    await device.dispatch(advanceProposal(draft.id, 'sent'));
    await editFelling(device, draft, { status: 'cancelled' });
    const sent = device.getRecord('proposal', draft.id);
    expect(findDivergedLines(sent, selectPlanLookup(device.state, draft.propertyId)).cancelledLines).toEqual(
      sent.lines,
    );
    await device.dispatch(reopenOfferedActions(sent));
    await device.dispatch(advanceProposal(draft.id, 'accepted'));
    expect(getFelling(device, draft).status).toBe('planned');
  });

  test('is summed in the currency that it was sent in', ({ draft }) => {
    const proposals = ['EUR', null, 'EUR'].map((currency) => ({ ...draft, currency, totalValue: 10 }));
    expect(sumValuesByCurrency(proposals, 'SEK')).toEqual([
      { currency: 'EUR', value: 20 },
      { currency: 'SEK', value: 10 },
    ]);
  });
});

describe('a signature', () => {
  test('is refused when the price has changed since it was shown', async ({ device, draft }) => {
    const shownOffer = selectOfferById(device.state, draft.id);
    await editFelling(device, draft, { pricePerM3: 1 });
    await expect(device.dispatch(signProposal(shownOffer, SIGNATURE))).rejects.toThrow('signature was cleared');
    expect(device.getRecord('proposal', draft.id).status).toBe('draft');
  });

  test('holds the shown terms against changes that the phone had not received', async ({
    anna,
    device,
    benDevice,
    draft,
  }) => {
    await disconnectDevices(device, benDevice);
    await signCurrentOffer(device, draft);
    await editFelling(benDevice, draft, { pricePerM3: 1 });
    await benDevice.dispatch(updateProposal(draft.id, () => ({ vatPct: 10 })));
    await disconnectDevices(benDevice, device);
    expect(await anna.findRecord('proposal', draft.id)).toMatchObject({
      totalValue: 19_000,
      vatPct: 0,
      signature: SIGNATURE,
    });
  });

  test('is not put under other terms that a colleague has sent', async ({ anna, device, benDevice, draft }) => {
    await disconnectDevices(device, benDevice);
    await benDevice.dispatch(saveDraftTerms(draft.id, [], 'Payment in two years'));
    await benDevice.dispatch(advanceProposal(draft.id, 'sent'));
    await signCurrentOffer(device, draft);
    await disconnectDevices(benDevice, device);
    expect(await anna.findRecord('proposal', draft.id)).toMatchObject({ status: 'sent', signature: null });
    expect(device.status.rejectedCount).toBe(1);
  });

  test('can be added after the acceptance', async ({ anna, device, draft }) => {
    await device.dispatch(advanceProposal(draft.id, 'accepted'));
    await device.completeSync();
    const { decidedAt } = device.getRecord('proposal', draft.id);
    await signCurrentOffer(device, draft);
    await device.completeSync();
    expect(await anna.findRecord('proposal', draft.id)).toMatchObject({ decidedAt, signature: SIGNATURE });
  });
});

describe('withdrawing', () => {
  test('keeps the status and frees the actions', async ({ anna, device, draft }) => {
    await device.dispatch(advanceProposal(draft.id, 'sent'));
    await device.dispatch(withdrawProposal(draft.id));
    await device.completeSync();
    expect(await anna.findRecord('proposal', draft.id)).toMatchObject({
      status: 'sent',
      withdrawnAt: expect.any(String),
      decidedAt: null,
    });
    expect(selectUnreservedActions(device.state, draft.propertyId)).toHaveLength(1);
  });

  test.for([
    [true, false],
    [false, false],
    [true, true],
    [false, true],
  ])(
    'loses to a concurrent acceptance (pushed first: %s, revision sent: %s)',
    async ([isAcceptanceFirst, isRevisionSent], { device, benDevice, draft }) => {
      await device.dispatch(advanceProposal(draft.id, 'sent'));
      await disconnectDevices(device, benDevice);
      await signCurrentOffer(benDevice, draft);
      const revision = await device.dispatch(reviseProposal(device.getRecord('proposal', draft.id)));
      await editFelling(device, draft, { pricePerM3: 70 });
      if (isRevisionSent) await device.dispatch(advanceProposal(revision.id, 'sent'));
      await disconnectDevices(...(isAcceptanceFirst ? [benDevice, device] : [device, benDevice]));

      const original = device.getRecord('proposal', draft.id);
      expect(original).toMatchObject({
        status: 'accepted',
        withdrawnAt: null,
        totalValue: 19_000,
        signature: SIGNATURE,
      });
      expect(getFelling(device, draft).status).toBe('planned');
      expect(device.getRecord('proposal', revision.id)).toMatchObject(
        isRevisionSent
          ? { status: 'sent', totalValue: 21_000 }
          : { actionIds: [], totalValue: 0, supersededById: draft.id },
      );
      expect(findCompetingProposals(original, selectProposals(device.state, draft.propertyId))).toHaveLength(
        Number(isRevisionSent),
      );
    },
  );
});

test('a settlement pays the measured volumes at the agreed prices, and corrects the stand', async ({
  anna,
  device,
  compartment,
}) => {
  const other = await anna.save('compartment', createSortedCompartmentPayload(compartment.propertyId, 1));
  await device.completeSync();
  const thinnings = [
    [compartment, 90],
    [other, 30],
  ].map(([stand, volumeM3]) => createAction(device, stand, { type: 'thinning', volumeM3 }));
  const draft = await device.dispatch(createProposal(thinnings));
  await device.dispatch(advanceProposal(draft.id, 'accepted'));
  await device.dispatch(
    saveActions(thinnings.map(({ id }) => ({ ...device.getRecord('action', id), status: 'done', pricePerM3: 1 }))),
  );

  const volumes = { 'thinning-spruce-sawlog-70': 100, 'thinning-spruce-pulpwood-20': 60.5 };
  for (let count = 0; count < 2; count++)
    await device.dispatch(saveSettlement(device.getRecord('proposal', draft.id), volumes));
  await device.completeSync();
  expect(extractText(await renderDocument(device, draft.id, shareSettlement))).toContain(
    'Spruce sawlog 80.00 100.00 70.00 7,000.00 Thinning Spruce pulpwood 40.00 60.50 20.00 1,210.00 Total 120.00 160.50 8,210.00',
  );
  expect(await anna.findRecord('proposal', draft.id)).toMatchObject({ totalValue: 6_400 });
  const timber = selectTimberLookup(device.state, draft.propertyId)(device.getRecord('compartment', compartment.id));
  expect(timber.volumeM3).toBeCloseTo((300 * compartment.areaM2) / 10_000 - 120.38, 0);
});

test('a proposal stored by 1.0.0 keeps its totals, and can be signed', async ({ device, property }) => {
  const stored = Object.entries(storageVersion1.rows).find(([key]) => key.includes('/records/proposal/'))[1];
  const { totalValue, totalVolumeM3, id } = JSON.parse(stored).record;
  const { record } = parseStoredRecord(JSON.parse(stored));
  const totals = { totalValue, totalVolumeM3, totalCost: 0, vatPct: 0 };
  expect(totalValue).toBeGreaterThan(0);
  expect(selectOffer(device.state, { ...record, propertyId: property.id })).toMatchObject(totals);
  await device.saveRecord('proposal', { ...record, propertyId: property.id });
  await signCurrentOffer(device, record);
  expect(device.getRecord('proposal', id)).toMatchObject({ ...totals, status: 'accepted' });
});
