import { expect } from 'vitest';

import { createChange, createDamagePayload } from '../../../dev/test/recordPayloads.ts';
import { advanceClocks, editConcurrently, saveFields, syncInOrder } from '../test/offlineEdits.ts';
import storageVersion1 from '../test/storageVersion1.json';
import { test } from '../test/teamFixture.ts';
import { restoreLostValues } from './noticeThunks.ts';
import { selectNoticeGroups } from './syncSelectors.ts';

test('restoring a value that was replaced on a deleted record does not delete the record again', async ({
  server,
  ben,
  property,
  device,
  benDevice,
}) => {
  const damage = await ben.save('damageRecord', createDamagePayload(property.id));
  await syncInOrder([device, benDevice]);
  benDevice.setConnected(false);
  const edited = await saveFields(device, 'damageRecord', damage, { note: 'Anna' });
  await device.completeSync();
  await ben.push([createChange('damageRecord', edited, { op: 'delete', baseChangeId: edited.changeId })]);
  advanceClocks(server, [device, benDevice], 60_000);
  await saveFields(benDevice, 'damageRecord', damage, { note: 'Ben' });
  await syncInOrder([benDevice, device]);

  const [notices] = selectNoticeGroups(device.state);
  expect(notices).toMatchObject([{ lostFields: ['note'], overwrittenRecord: { deleted: true } }]);
  await device.dispatch(restoreLostValues(notices));
  await device.completeSync();
  expect(await ben.findRecord('damageRecord', damage.id)).toMatchObject({ note: 'Anna', deleted: false });
});

test('Restore in a property that is not loaded writes only the lost field', async ({
  server,
  anna,
  compartment,
  device,
  benDevice,
}) => {
  await editConcurrently(
    { server, device, benDevice },
    'later',
    () => saveFields(device, 'compartment', compartment, { note: 'Anna' }),
    () => saveFields(benDevice, 'compartment', compartment, { note: 'Ben', isProtected: true }),
  );
  await device.restartOnPropertyList();
  await device.dispatch(restoreLostValues(selectNoticeGroups(device.state)[0]));
  await device.completeSync();
  expect(await anna.findRecord('compartment', compartment.id)).toMatchObject({ note: 'Anna', isProtected: true });
});

test('restoring a notice of release 1.0.0 keeps the fields that it did not have', async ({
  anna,
  compartment,
  device,
}) => {
  const notice = JSON.parse(Object.entries(storageVersion1.rows).find(([key]) => key.includes('/notices/'))[1]);
  const { id, propertyId, geometry } = compartment;
  const newFields = { photoKeys: ['stand-photo'], basalAreaM2Ha: 24 };
  await saveFields(device, 'compartment', compartment, newFields);
  const overwrittenRecord = { ...notice.overwrittenRecord, id, propertyId, geometry };
  await device.dispatch(restoreLostValues([{ ...notice, recordId: id, overwrittenRecord }]));
  await device.completeSync();
  expect(await anna.findRecord('compartment', id)).toMatchObject({ ageYears: 75, ...newFields });
});
