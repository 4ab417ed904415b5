import { expect, vi } from 'vitest';

import { createSuggestion } from '@latvus/backend/processing/canopy/reconcileSuggestions.ts';
import { runTeamTransaction } from '@latvus/backend/services/teamTransaction.ts';

import { createChange, createRectangle, createSuggestionPayload } from '../../../dev/test/recordPayloads.ts';
import { selectNoticeGroups } from '../records/syncSelectors.ts';
import { createBackup } from '../test/createBackup.ts';
import { editConcurrently, saveFields, SYNC_ORDERS, syncInOrder } from '../test/offlineEdits.ts';
import { test as teamTest } from '../test/teamFixture.ts';
import { selectDamageRecords } from './damageSelectors.ts';
import {
  confirmReshapedSuggestion,
  confirmSuggestions,
  selectOpenSuggestions,
  setSuggestionDismissed,
} from './suggestionThunks.ts';

const test = teamTest.extend({
  restoreBackup: async ({ server, device: _device }, provide) => provide(createBackup(server)),
  suggestion: async ({ server, property, restoreBackup: _restoreBackup }, provide) => {
    const [{ record }] = await runTeamTransaction(server.context, property.teamId, ({ now, saveRecords }) => {
      const suggestion = createSuggestion(createSuggestionPayload(property.id), property.id, now);
      return saveRecords([{ entity: 'damageSuggestion', record: suggestion }]);
    });
    await provide(record);
  },
});

test.for(SYNC_ORDERS)(
  'two users who confirm make one record and get no notice (%s syncs first)',
  async (order, { server, device, benDevice, suggestion, compartment }) => {
    const { propertyId, laterAt } = suggestion;
    await editConcurrently(
      { server, device, benDevice },
      order,
      () => device.dispatch(confirmSuggestions([suggestion], 'storm')),
      () => benDevice.dispatch(confirmSuggestions([suggestion], 'insect')),
    );
    for (const { state } of [device, benDevice]) {
      expect(selectDamageRecords(state, propertyId)).toMatchObject([
        {
          type: order === 'earlier' ? 'storm' : 'insect',
          number: 1,
          damagedVolumeM3: 50,
          compartmentId: compartment.id,
          observedAt: laterAt,
        },
      ]);
      expect([selectOpenSuggestions(state, propertyId), selectNoticeGroups(state)]).toEqual([[], []]);
    }
  },
);

test.for(SYNC_ORDERS)(
  'a colleague’s confirmation loses no outline or note (%s syncs first)',
  async (order, { server, device, benDevice, suggestion }) => {
    const { propertyId } = suggestion;
    await editConcurrently(
      { server, device, benDevice },
      order,
      async () => {
        await device.dispatch(confirmReshapedSuggestion(suggestion, 'storm', createRectangle(0, 0.5)));
        await saveFields(device, 'damageRecord', selectDamageRecords(device.state, propertyId)[0], {
          note: 'Uprooted',
        });
      },
      () => benDevice.dispatch(confirmSuggestions([suggestion], 'storm')),
    );
    for (const { state } of [device, benDevice]) {
      expect(selectDamageRecords(state, propertyId)).toMatchObject([{ damagedVolumeM3: 101, note: 'Uprooted' }]);
      expect(selectNoticeGroups(state)).toEqual([]);
    }
  },
);

test('Undo offers a suggestion again, and confirming twice makes one record', async ({
  device,
  benDevice,
  suggestion,
}) => {
  const { propertyId } = suggestion;
  await device.completeSync();
  const undo = await device.dispatch(confirmSuggestions([suggestion], 'storm'));
  await device.completeSync();
  await device.dispatch(undo);
  await syncInOrder([device, benDevice]);
  expect(selectOpenSuggestions(benDevice.state, propertyId)).toHaveLength(1);

  for (const type of ['fire', 'storm']) await benDevice.dispatch(confirmSuggestions([suggestion], type));
  await syncInOrder([benDevice, device]);
  expect(selectDamageRecords(device.state, propertyId)).toMatchObject([{ type: 'fire', number: 1 }]);
  expect(selectNoticeGroups(device.state)).toEqual([]);
});

test('a dismissal made offline survives a restart and reaches a colleague', async ({
  device,
  benDevice,
  suggestion,
}) => {
  await device.completeSync();
  device.setConnected(false);
  await device.dispatch(setSuggestionDismissed(suggestion.id, true));
  await device.restartApp();
  await syncInOrder([device, benDevice]);
  expect(selectOpenSuggestions(benDevice.state, suggestion.propertyId)).toEqual([]);
  expect(selectDamageRecords(benDevice.state, suggestion.propertyId)).toEqual([]);
});

test.for([false, true])(
  'after a database restore a suggestion is resent only if it was dismissed (%s)',
  async (isDismissed, { restoreBackup, suggestion, device }) => {
    await device.completeSync();
    if (isDismissed) await device.dispatch(setSuggestionDismissed(suggestion.id, true));
    await device.completeSync();
    device.setConnected(false);
    restoreBackup();
    await device.completeSync();
    expect(device.state.data.groups.size).toBe(0);
    expect(device.getRecord('damageSuggestion', suggestion.id)?.isDismissed).toBe(isDismissed || undefined);
  },
);

test('overwriting a value of the server’s own makes no notice', async ({ server, anna, suggestion }) => {
  const upsertNotices = vi.spyOn(server.context.repositories.notices, 'upsert');
  const change = createChange('damageSuggestion', { id: suggestion.id, isDismissed: true }, { baseChangeId: null });
  expect((await anna.push([change])).results).toMatchObject([{ record: { isDismissed: true } }]);
  expect(upsertNotices).not.toHaveBeenCalled();
});
