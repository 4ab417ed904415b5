import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';

import { splitCompartment } from '@latvus/domain/compartments/splitCompartment.ts';

import { selectRelinkableRecords } from '../compartments/boundaryThunks.ts';
import { shareProposal } from './documentThunks.ts';
import { selectOfferById, selectProposalWarnings } from './offerSelectors.ts';
import {
  advanceProposal,
  createHarvestProposal,
  deleteDraftProposal,
  saveDraftTerms,
  signProposal,
} from './proposalThunks.ts';
import { saveRecords } from '../records/recordThunks.ts';
import { test as teamTest } from '../test/teamFixture.ts';

const SIGNATURE = { signerName: 'Aino Virtanen', path: 'M1 1L9 9' };

const test = teamTest.extend({
  draft: async ({ device, compartment }, provide) => {
    const draft = await device.dispatch(createHarvestProposal([compartment]));
    await device.completeSync();
    await provide(draft);
  },
});

const DRAFT_CHANGES = {
  edit: ({ id }) => saveDraftTerms(id, [], 'Other terms'),
  deletion: ({ id }) => deleteDraftProposal(id, 'withActions'),
  sending: ({ id }) => advanceProposal(id, 'sent'),
};

test.for(Object.keys(DRAFT_CHANGES).flatMap((changeName) => [true, false].map((isFirst) => [changeName, isFirst])))(
  "a signed offline acceptance outranks a colleague's later %s of the draft (pushed first: %s)",
  async ([changeName, isFirst], { anna, device, draft, benDevice }) => {
    await benDevice.completeSync();
    const devices = isFirst ? [device, benDevice] : [benDevice, device];
    for (const offlineDevice of devices) offlineDevice.setConnected(false);
    await device.dispatch(signProposal(selectOfferById(device.state, draft.id), SIGNATURE));
    benDevice.clockErrorMs = 60_000;
    await benDevice.dispatch(DRAFT_CHANGES[changeName](draft));
    for (const offlineDevice of devices) await offlineDevice.completeSync();

    expect(await anna.findRecord('proposal', draft.id)).toMatchObject({
      status: 'accepted',
      signature: SIGNATURE,
      note: '',
      deleted: false,
    });
    expect(await anna.findRecord('action', draft.actionIds[0])).toMatchObject({ status: 'planned', deleted: false });
    await benDevice.completeSync();
    expect(benDevice.status.noticeCount + benDevice.status.rejectedCount).toBe(1);
  },
);

test('a proposal warns that it counts the timber of a deleted compartment', async ({ device, compartment, draft }) => {
  expect(selectProposalWarnings(device.state, draft.propertyId, draft)).toEqual([]);
  await device.saveRecord('compartment', { ...compartment, deleted: true });
  expect(selectProposalWarnings(device.state, draft.propertyId, draft)).toMatchObject([{ code: 'deleted' }]);
});

test.for([
  { isPartDeleted: false, expected: { shapeCount: 2, hasChangeNotice: false } },
  { isPartDeleted: true, expected: { shapeCount: 1, hasChangeNotice: true } },
])(
  'a proposal sent without a snapshot shows the $expected.shapeCount remaining parts of a split compartment',
  async ({ isPartDeleted, expected }, { device, compartment, draft }) => {
    await device.saveRecord('proposal', { ...device.getRecord('proposal', draft.id), status: 'sent' });
    const line = [59.999, 60.002].map((latitude) => [24.0006, latitude]);
    const records = selectRelinkableRecords(device.state, draft.propertyId);
    const [, { record: newPart }] = await device.dispatch(
      saveRecords(splitCompartment(compartment, line, records, randomUUID, new Date())),
    );
    if (isPartDeleted) await device.saveRecord('compartment', { ...newPart, deleted: true });
    const sharePdf = vi.fn();
    device.services.documents = { sharePdf };
    await device.dispatch(shareProposal(draft.id));
    const [page] = sharePdf.mock.lastCall;
    const shapeCount = /fill-opacity="0.55".*?<\/g>/s.exec(page)[0].match(/<path/g).length;
    expect({ shapeCount, hasChangeNotice: page.includes('changed since') }).toEqual(expected);
  },
);
