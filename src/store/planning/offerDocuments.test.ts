import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { createWorkOrder } from '@latvus/domain/workOrders/workOrder.ts';

import { unitSystemPreference } from '../core/preferences.ts';
import { setStoredValue } from '../core/storedValues.ts';
import { createSortedCompartmentPayload, extractText, renderDocument } from '../test/offerFixture.ts';
import { editConcurrently, saveFields, SYNC_ORDERS, syncInOrder } from '../test/offlineEdits.ts';
import { test as teamTest } from '../test/teamFixture.ts';
import { shareWorkOrderDocument } from '../workOrders/workOrderThunks.ts';
import { createPrefilledAction, saveActions } from './actionThunks.ts';
import { selectProposalActions } from './planSelectors.ts';
import { saveSettlement } from './pricingThunks.ts';
import { advanceProposal, createHarvestProposal, updateProposal } from './proposalThunks.ts';

const test = teamTest.extend({
  /** Final fellings of four compartments of 1.007 ha. */
  draft: async ({ anna, device, property }, provide) => {
    const compartments = [];
    for (const index of [1, 2, 3, 4])
      compartments.push(await anna.save('compartment', createSortedCompartmentPayload(property.id, index)));
    await device.completeSync();
    const draft = await device.dispatch(createHarvestProposal(compartments));
    await device.completeSync();
    await provide(draft);
  },
});

test('the printed areas add up to their total, in which planted ground counts once', async ({ device, draft }) => {
  expect(extractText(await renderDocument(device, draft.id))).toMatch(/( 1\.01 302 .*){4}Total 4\.04 1,208/);
  const plantings = selectProposalActions(device.state, draft).map(({ propertyId, compartmentIds }) =>
    createPrefilledAction(device.state, { id: randomUUID(), propertyId, compartmentIds, type: 'planting' }),
  );
  await device.dispatch(saveActions(plantings));
  await device.dispatch(
    updateProposal(draft.id, ({ actionIds }) => ({ actionIds: [...actionIds, ...plantings.map(({ id }) => id)] })),
  );
  expect(extractText(await renderDocument(device, draft.id))).toContain('Total 4.04 1,208');
});

test('a seed tree felling has that name in the draft and in the sent proposal', async ({
  device,
  benDevice,
  draft,
}) => {
  const [action] = selectProposalActions(device.state, draft);
  const recommendation = { type: 'finalFelling', method: 'seedTrees', year: null, originId: action.compartmentIds[0] };
  await saveFields(device, 'action', action, { recommendation });
  expect(extractText(await renderDocument(device, draft.id))).toContain('Seed tree felling');
  await device.dispatch(advanceProposal(draft.id, 'sent'));
  await syncInOrder([device, benDevice]);
  expect(extractText(await renderDocument(benDevice, draft.id))).toContain('Seed tree felling');
});

test("a work order's map legend names a seed tree felling as its table does", async ({ device, draft }) => {
  const [action] = selectProposalActions(device.state, draft);
  const compartment = device.getRecord('compartment', action.compartmentIds[0]);
  const recommendation = { type: 'finalFelling', method: 'seedTrees', year: null, originId: compartment.id };
  const order = createWorkOrder([await saveFields(device, 'action', action, { recommendation })], [compartment], []);
  const text = extractText(await renderDocument(device, draft.propertyId, (id) => shareWorkOrderDocument(id, order)));
  expect(text.match(/(Seed tree|Final) felling/g)).toEqual(['Seed tree felling', 'Seed tree felling']);
});

test('a price per ft³ is the same in the lines and in the totals', async ({ device, draft }) => {
  await device.dispatch(setStoredValue(unitSystemPreference, 'imperial'));
  const actions = selectProposalActions(device.state, draft);
  await device.dispatch(saveActions(actions.map((action) => ({ ...action, pricePerM3: 1.5 / 0.3048 ** 3 }))));
  const text = extractText(await renderDocument(device, draft.id));
  expect(Array.from(text.matchAll(/Spruce sawlog \S+ (\S+)/g), ([, price]) => price)).toEqual(Array(5).fill('1.50'));
  expect(text).toMatch(/( 2\.49 .*){4}Total 9\.96/);
});

test('a proposal sent without a snapshot stays as it was first shared', async ({
  anna,
  device,
  benDevice,
  property,
  draft,
}) => {
  await anna.save('proposal', { id: draft.id, status: 'sent' });
  await device.completeSync();
  const page = await renderDocument(device, draft.id);
  await saveFields(device, 'property', property, { name: 'Renamed' });
  await syncInOrder([device, benDevice]);
  expect(await renderDocument(benDevice, draft.id)).toBe(page);
});

test.for(SYNC_ORDERS)(
  'sharing it does not conflict with its acceptance (%s edit first)',
  async (order, { server, anna, device, benDevice, draft }) => {
    await anna.save('proposal', { id: draft.id, status: 'sent' });
    await editConcurrently(
      { server, device, benDevice },
      order,
      () => device.dispatch(advanceProposal(draft.id, 'accepted')),
      () => renderDocument(benDevice, draft.id),
    );
    for (const phone of [device, benDevice]) {
      expect(phone.getRecord('proposal', draft.id).status).toBe('accepted');
      expect([phone.status.rejectedCount, phone.state.data.notices.size]).toEqual([0, 0]);
    }
  },
);

test('settling a later cutting keeps the volumes of one that was settled earlier', async ({ device, draft }) => {
  await device.dispatch(advanceProposal(draft.id, 'accepted'));
  for (const [index, sawlogM3] of [150, 400].entries()) {
    await device.dispatch(saveActions([{ ...device.getRecord('action', draft.actionIds[index]), status: 'done' }]));
    await device.dispatch(
      saveSettlement(device.getRecord('proposal', draft.id), { 'finalFelling-spruce-sawlog-0': sawlogM3 }),
    );
  }
  const [first, second] = selectProposalActions(device.state, draft);
  expect([first, second].map(({ assortments }) => assortments[0].volumeM3)).toEqual([150, 250]);
});
