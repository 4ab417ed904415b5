import { expect } from 'vitest';

import { createDamagePayload, createPropertyPayload } from '../../../dev/test/recordPayloads.ts';
import { storePhoto } from '../../store/media/photoThunks.ts';
import { selectNoticeGroups } from '../../store/records/syncSelectors.ts';
import { createPhotoFile, test } from '../../store/test/teamFixture.ts';

function createBackup({ context: { repositories } }) {
  const rollBack = repositories.createSavepoint();
  return () => {
    rollBack();
    repositories.getDatabaseEpoch = async () => 'restored';
  };
}

test('after a restore the phones resend what the backup lacks, before their unsent work', async ({
  server,
  anna,
  compartment,
  device,
  benDevice,
}) => {
  const restoreBackup = createBackup(server);
  const property = await device.saveRecord('property', createPropertyPayload());
  const photoKey = await device.dispatch(storePhoto(await createPhotoFile()));
  const damage = await device.saveRecord('damageRecord', createDamagePayload(property.id, { photoKeys: [photoKey] }));
  await device.saveRecord('compartment', { ...compartment, ageYears: 90 });
  for (const phone of [device, benDevice]) {
    await phone.completeSync();
    phone.setConnected(false);
  }
  await benDevice.saveRecord('damageRecord', { ...damage, note: 'Unsent' });

  restoreBackup();
  expect(await anna.findRecord('property', property.id)).toBeUndefined();
  await device.completeSync();
  await benDevice.completeSync();

  expect(await anna.findRecord('compartment', compartment.id)).toMatchObject({ ageYears: 90 });
  expect(await anna.findRecord('damageRecord', damage.id)).toMatchObject({ note: 'Unsent' });
  expect((await anna.request('GET', `/media/${photoKey}`)).status).toBe(200);
  for (const phone of [device, benDevice])
    expect(phone.status).toMatchObject({ pendingCount: 0, rejectedCount: 0, noticeCount: 0 });
});

test('a photo is resent although a colleague’s phone has already resent its record', async ({
  server,
  anna,
  property,
  device,
  benDevice,
}) => {
  const restoreBackup = createBackup(server);
  const photoKey = await device.dispatch(storePhoto(await createPhotoFile()));
  await device.saveRecord('damageRecord', createDamagePayload(property.id, { photoKeys: [photoKey] }));
  for (const phone of [device, benDevice]) {
    await phone.completeSync();
    phone.setConnected(false);
  }

  restoreBackup();
  await benDevice.completeSync();
  await device.completeSync();
  expect((await anna.request('GET', `/media/${photoKey}`)).status).toBe(200);
});

test('an edit made after the restore wins, and the author of the version that the backup lacked is told', async ({
  server,
  ben,
  compartment,
  device,
}) => {
  const restoreBackup = createBackup(server);
  await device.saveRecord('compartment', { ...compartment, ageYears: 90 });
  await device.completeSync();
  device.setConnected(false);

  restoreBackup();
  server.context.clock.offsetMs = 60_000;
  await ben.save('compartment', { ...compartment, updatedAt: undefined, ageYears: 10 });
  await device.completeSync();

  expect(device.getRecord('compartment', compartment.id).ageYears).toBe(10);
  expect(selectNoticeGroups(device.state)).toMatchObject([[{ overwrittenRecord: { ageYears: 90 } }]]);
});
