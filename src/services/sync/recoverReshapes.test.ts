import { describe, expect } from 'vitest';

import { restoreLostValues } from '../../store/records/noticeThunks.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { selectNoticeGroups } from '../../store/records/syncSelectors.ts';
import { createBackup } from '../../store/test/createBackup.ts';
import { syncInOrder } from '../../store/test/offlineEdits.ts';
import { test } from '../../store/test/stripFixture.ts';
import { mergeServerData } from './mergeServerData.ts';
import { createRecoveryGroups } from './queue/recoveryGroups.ts';

const ORIGINAL_LAYOUT = { 1: [0, 40], 2: [40, 60] };
const RESHAPES = {
  split: (editor) => editor.saveSplit('1', 30),
  merge: (editor) => editor.saveMerge('1', '2'),
  'shared edge': (editor) => editor.saveLayout({ 1: [0, 30], 2: [30, 60] }),
};

describe.for([
  ['split', '1'],
  ['split', '3'],
  ['merge', '1'],
  ['merge', '2'],
  ['shared edge', '1'],
])('a phone that has received of a %s only compartment %s', ([reshapeName, receivedNumber]) => {
  test('recovers none of it, and a phone that has all of it still does', async ({ team, anna: client }) => {
    const { server, anna, ben, device, benDevice, propertyId } = team;
    await anna.saveDetails('2', { volumeM3Ha: 20 });
    await syncInOrder([device, benDevice]);
    benDevice.setConnected(false);
    const restoreBackup = createBackup(server);
    await RESHAPES[reshapeName](anna);
    await device.completeSync();
    device.setConnected(false);
    const getResult = (editor) => [editor.getLayout(), editor.findCompartment('1').volumeM3Ha];
    const expected = getResult(anna);
    const records = (await client.pullAll()).records.filter(
      ({ record }) => record.propertyId === propertyId && record.number === receivedNumber,
    );
    await benDevice.dispatch((_dispatch, _getState, { session }) =>
      mergeServerData(session.account, { records, overwriteNotices: [] }),
    );
    expect(ben.getLayout()).not.toEqual(ORIGINAL_LAYOUT);

    restoreBackup();
    await benDevice.completeSync();
    expect(getResult(ben)).toEqual([ORIGINAL_LAYOUT, 200]);
    await syncInOrder([device, benDevice]);
    expect(getResult(ben)).toEqual(expected);
  });
});

test('a boundary that was moved and moved back is resent together with its neighbour', async ({ team }) => {
  const { anna, device } = team;
  const restored = ['1', '2'].map(anna.findCompartment);
  await anna.saveLayout({ 1: [0, 30], 2: [30, 60] });
  await anna.saveLayout({ 1: [0, 40], 2: [40, 70] });
  await device.completeSync();
  const versions = restored.map((version) => ({
    entity: 'compartment',
    record: anna.findCompartment(version.number),
    restored: version,
  }));
  expect(createRecoveryGroups(versions)).toHaveLength(1);
});

test('a lost split does not return beside the same split that was made after the restore', async ({ team }) => {
  const { server, anna, ben, device, benDevice } = team;
  await benDevice.completeSync();
  benDevice.setConnected(false);
  const restoreBackup = createBackup(server);
  await RESHAPES.split(anna);
  await device.completeSync();
  device.setConnected(false);

  restoreBackup();
  await RESHAPES.split(ben);
  await syncInOrder([benDevice, device]);
  expect(selectPropertyRecords(device.state, 'compartment', team.propertyId)).toHaveLength(3);
});

test('Restore of a lost delete removes only the land that its author deleted', async ({ team }) => {
  const { server, anna, ben, device, benDevice } = team;
  await benDevice.completeSync();
  benDevice.setConnected(false);
  await RESHAPES['shared edge'](anna);
  await device.completeSync();
  const restoreBackup = createBackup(server);
  await anna.saveDetails('1', { deleted: true });
  await device.completeSync();
  device.setConnected(false);

  restoreBackup();
  await ben.saveLayout({ 2: [40, 70] });
  await syncInOrder([benDevice, device]);
  const deletionNotices = selectNoticeGroups(device.state).find(([notice]) => notice.overwrittenRecord.deleted);
  await device.dispatch(restoreLostValues(deletionNotices));
  await device.completeSync();
  expect(anna.getLayout()).toEqual({ 2: [30, 60] });
});
