import { describe, expect } from 'vitest';

import { sumVolumeM3 } from '@latvus/domain/units/sumVolume.ts';

import { createActionPayload, createDamagePayload } from '../../../dev/test/recordPayloads.ts';
import { setActionStatus } from '../../store/bulk/actionBulkThunks.ts';
import { saveNewCompartment } from '../../store/compartments/boundaryThunks.ts';
import { saveNumbers } from '../../store/compartments/compartmentNumbers.ts';
import { saveActions } from '../../store/planning/actionThunks.ts';
import { createHarvestProposal, deleteDraftProposal, saveDraftTerms } from '../../store/planning/proposalThunks.ts';
import { restoreLostValues } from '../../store/records/noticeThunks.ts';
import { selectNoticeGroups } from '../../store/records/syncSelectors.ts';
import { editConcurrently, saveFields, SYNC_ORDERS, syncInOrder } from '../../store/test/offlineEdits.ts';
import { createStripPolygon } from '../../store/test/simulation/landStrip.ts';
import { getEdge, test } from '../../store/test/stripFixture.ts';

function createDraft({ device, anna }) {
  return device.dispatch(createHarvestProposal(['1', '2'].map(anna.findCompartment)));
}

function listNoticedEntities(device) {
  return selectNoticeGroups(device.state).map((group) => group.map(({ entity }) => entity).sort());
}

describe.for(SYNC_ORDERS)('when the %s edit syncs first', (order) => {
  test('a later edit of a deleted draft brings back its actions too, and Restore deletes them all', async ({
    team,
  }) => {
    const { device, benDevice } = team;
    const draft = await createDraft(team);
    await editConcurrently(
      team,
      order,
      () => device.dispatch(deleteDraftProposal(draft.id, 'withActions')),
      () => saveFields(benDevice, 'proposal', draft, { note: 'Winter only' }),
    );
    const listActions = () => draft.actionIds.flatMap((id) => benDevice.getRecord('action', id) ?? []);
    expect(listActions()).toHaveLength(2);
    expect(device.getRecord('proposal', draft.id).note).toBe('Winter only');
    expect(listNoticedEntities(device)).toEqual([['action', 'action', 'proposal']]);

    await device.dispatch(restoreLostValues(selectNoticeGroups(device.state)[0]));
    await syncInOrder([device, benDevice]);
    expect([listActions(), benDevice.getRecord('proposal', draft.id)]).toEqual([[], undefined]);
  });

  test('a later delete of one action defeats the prices of the whole draft', async ({ team }) => {
    const { device, benDevice } = team;
    const draft = await createDraft(team);
    const [deleted, kept] = draft.actionIds.map((id) => device.getRecord('action', id));
    const lines = draft.actionIds.map((actionId) => ({ actionId, pricePerM3: 77 }));
    await editConcurrently(
      team,
      order,
      () => device.dispatch(saveDraftTerms(draft.id, lines, undefined)),
      () => saveFields(benDevice, 'action', deleted, { deleted: true }),
    );
    expect(device.getRecord('action', kept.id).pricePerM3).toBe(kept.pricePerM3);
    expect(device.getRecord('proposal', draft.id).totalValue).toBe(kept.pricePerM3 * kept.volumeM3);
    expect(listNoticedEntities(device)).toEqual([['action', 'action']]);
  });

  test('the totals of a draft follow its action when a delete outside the draft defeats its group', async ({
    team,
  }) => {
    const { device, benDevice, propertyId } = team;
    const draft = await createDraft(team);
    const drafted = device.getRecord('action', draft.actionIds[0]);
    const other = await device.saveRecord('action', createActionPayload(propertyId));
    await editConcurrently(
      team,
      order,
      () =>
        device.dispatch(
          saveActions([drafted, other].map(({ id }) => ({ ...device.getRecord('action', id), volumeM3: 7 }))),
        ),
      () => saveFields(benDevice, 'action', other, { deleted: true }),
    );
    expect(device.getRecord('action', drafted.id).volumeM3).toBe(drafted.volumeM3);
    expect(device.getRecord('proposal', draft.id).totalVolumeM3).toBe(
      sumVolumeM3(draft.actionIds.map((id) => device.getRecord('action', id))),
    );
  });

  test('a bulk Done stands when a colleague deletes the cutting that it adjusted', async ({ team }) => {
    const { anna, device, benDevice, propertyId } = team;
    await anna.saveDetails('1', { volumeM3Ha: 300 });
    const saveCutting = (fields) =>
      device.saveRecord(
        'action',
        createActionPayload(propertyId, { compartmentIds: [anna.findCompartment('1').id], ...fields }),
      );
    const felling = await saveCutting({ volumeM3: 10_000 });
    const thinning = await saveCutting({ type: 'thinning', volumeM3: 10 });
    await editConcurrently(
      team,
      order,
      () => device.dispatch(setActionStatus([thinning.id], 'done', false, new Map([[felling.id, 'adjust']]))),
      () => saveFields(benDevice, 'action', felling, { deleted: true }),
    );
    expect(benDevice.getRecord('action', thinning.id).status).toBe('done');
    expect(listNoticedEntities(device)).toEqual([['action']]);
  });

  test('a renumbering of compartments that were merged away loses whole, and the merge stands', async ({ team }) => {
    const { anna, ben, benDevice, propertyId } = team;
    await anna.saveSplit('1', 30);
    const numberById = new Map(['1', '2', '3'].map((number) => [anna.findCompartment(number).id, `1${number}`]));
    await editConcurrently(
      team,
      order,
      () => anna.saveMerge('1', '3', '2'),
      () => benDevice.dispatch(saveNumbers(propertyId, numberById)),
    );
    expect(ben.getLayout()).toEqual({ 1: [0, 60] });
    expect([anna.listNoticedNumbers(), ben.listNoticedNumbers()]).toEqual([[], [['11', '12', '13']]]);
  });

  test('a new compartment stays although a damage record that it took in is deleted later', async ({ team }) => {
    const { ben, device, benDevice, propertyId } = team;
    const geometry = { type: 'Point', coordinates: [getEdge(70), 60.0005] };
    const damage = await device.saveRecord('damageRecord', createDamagePayload(propertyId, { geometry }));
    await editConcurrently(
      team,
      order,
      () => device.dispatch(saveNewCompartment(propertyId, createStripPolygon(getEdge(60), getEdge(80)))),
      () => saveFields(benDevice, 'damageRecord', damage, { deleted: true }),
    );
    expect([ben.getLayout()[3], device.getRecord('damageRecord', damage.id)]).toEqual([[60, 80], undefined]);
    expect(listNoticedEntities(device)).toEqual([]);
  });
});
