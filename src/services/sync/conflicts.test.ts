import { expect } from 'vitest';

import {
  createActionPayload,
  createDamagePayload,
  createProposalPayload,
  createRectangle,
} from '../../../dev/test/recordPayloads.ts';
import { markNoticesRead, restoreLostValues } from '../../store/records/noticeThunks.ts';
import { advanceClocks, syncInOrder } from '../../store/test/offlineEdits.ts';
import { selectDeletedProperties, selectRecords } from '../../store/records/recordSelectors.ts';
import { restoreRecord } from '../../store/records/recordThunks.ts';
import { selectSyncItems } from '../../store/records/syncItemSelectors.ts';
import { selectNoticeGroups } from '../../store/records/syncSelectors.ts';
import { syncImmediately } from '../../store/records/syncThunks.ts';
import { test } from '../../store/test/teamFixture.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

test.for(['earlier', 'later'])(
  'the later boundary wins and the other user is told when the %s edit syncs first',
  async (firstToSync, { server, compartment, device, benDevice }) => {
    const devices = [device, benDevice];
    for (const [index, editor] of devices.entries()) {
      editor.setConnected(false);
      await editor.saveRecord('compartment', { ...compartment, geometry: createRectangle(0, 2 + index) });
      advanceClocks(server, devices, MINUTE_MS);
    }
    await syncInOrder(firstToSync === 'earlier' ? devices : devices.toReversed());

    for (const viewer of devices)
      expect(viewer.getRecord('compartment', compartment.id).geometry).toEqual(createRectangle(0, 3));
    expect(benDevice.status.noticeCount).toBe(0);
    expect(selectNoticeGroups(device.state)).toMatchObject([
      [{ editorName: 'Ben', overwrittenRecord: { geometry: createRectangle(0, 2) } }],
    ]);

    await device.dispatch(restoreLostValues(selectNoticeGroups(device.state)[0]));
    await syncInOrder(devices);
    expect(benDevice.getRecord('compartment', compartment.id).geometry).toEqual(createRectangle(0, 2));
  },
);

test('clocks that are wrong by a year do not decide a conflict', async ({ server, compartment, device, benDevice }) => {
  const devices = [device, benDevice];
  device.clockErrorMs = 365 * DAY_MS;
  benDevice.clockErrorMs = -365 * DAY_MS;
  await syncInOrder(devices);
  for (const [index, editor] of devices.entries()) {
    editor.setConnected(false);
    await editor.saveRecord('compartment', { ...compartment, ageYears: index });
    advanceClocks(server, devices, MINUTE_MS);
  }
  await syncInOrder(devices.toReversed());
  expect(device.getRecord('compartment', compartment.id).ageYears).toBe(1);
});

test('a notice stays read across restarts and is kept for 30 days of server time', async ({
  server,
  compartment,
  device,
}) => {
  await device.saveRecord('compartment', { ...compartment, ageYears: 1 });
  await device.saveRecord('compartment', { ...compartment, ageYears: 2 });
  await device.completeSync();
  await device.dispatch(markNoticesRead(selectNoticeGroups(device.state)[0]));

  device.clockErrorMs = 365 * DAY_MS;
  advanceClocks(server, [device], 29 * DAY_MS);
  await device.restartApp();
  await device.completeSync();
  expect(selectNoticeGroups(device.state)).toMatchObject([[{ isRead: true }]]);

  advanceClocks(server, [device], 2 * DAY_MS);
  await device.dispatch(syncImmediately());
  expect(selectNoticeGroups(device.state)).toEqual([]);
});

test('work on a property that was deleted meanwhile returns when the property is restored', async ({
  property,
  device,
  benDevice,
}) => {
  benDevice.setConnected(false);
  const damage = await benDevice.saveRecord('damageRecord', createDamagePayload(property.id));
  await device.saveRecord('property', { ...property, deleted: true });
  await syncInOrder([device, benDevice]);
  expect(benDevice.getRecord('damageRecord', damage.id)).toBeUndefined();
  expect(selectDeletedProperties(benDevice.state)).toMatchObject([{ id: property.id }]);

  await benDevice.dispatch(restoreRecord('property', property.id));
  await syncInOrder([benDevice, device]);
  expect(selectRecords(device.state, 'damageRecord')).toMatchObject([{ id: damage.id }]);
});

test('an acceptance plans its actions at once, and a conflicting later decision is refused', async ({
  server,
  anna,
  property,
  device,
  benDevice,
}) => {
  const action = await anna.save('action', createActionPayload(property.id));
  const proposal = await anna.save(
    'proposal',
    createProposalPayload(property.id, { actionIds: [action.id], status: 'sent' }),
  );
  await syncInOrder([device, benDevice]);
  device.setConnected(false);
  benDevice.setConnected(false);

  await device.saveRecord('proposal', { ...proposal, status: 'accepted' });
  await device.restartApp();
  expect(device.getRecord('action', action.id).status).toBe('planned');
  expect(device.status.pendingCount).toBe(1);
  advanceClocks(server, [device, benDevice], MINUTE_MS);
  await benDevice.saveRecord('proposal', { ...proposal, status: 'rejected' });

  const shownStatuses = new Set();
  device.store.subscribe(() => shownStatuses.add(device.getRecord('action', action.id).status));
  await syncInOrder([device, benDevice]);
  expect([...shownStatuses]).toEqual(['planned']);
  expect(benDevice.getRecord('proposal', proposal.id).status).toBe('accepted');
  expect(benDevice.getRecord('action', action.id).status).toBe('planned');
  expect(selectSyncItems(benDevice.state)).toMatchObject([{ message: expect.stringContaining('already accepted') }]);
});
