import { expect, vi } from 'vitest';

import {
  createActionPayload,
  createChange,
  createDamagePayload,
  createPropertyPayload,
  createProposalPayload,
} from '../../../dev/test/recordPayloads.ts';
import { storePhoto } from '../../store/media/photoThunks.ts';
import { selectNoticeGroups } from '../../store/records/syncSelectors.ts';
import { createBackup } from '../../store/test/createBackup.ts';
import { createPhotoFile, test } from '../../store/test/teamFixture.ts';
import { waitFor } from '../../store/test/TestDevice.ts';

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
  const damage = await device.saveRecord('damageRecord', createDamagePayload(property.id, { photoKeys: [photoKey] }));
  for (const phone of [device, benDevice]) {
    await phone.completeSync();
    phone.setConnected(false);
  }

  restoreBackup();
  await benDevice.completeSync();
  await device.completeSync();
  expect((await anna.findRecord('damageRecord', damage.id)).createdBy).toBe(anna.user.id);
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

test('a field that the backup lacked returns beside one that was edited after the restore', async ({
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
  await ben.save('compartment', { ...compartment, updatedAt: undefined, note: 'After the restore' });
  await device.completeSync();
  expect(await ben.findRecord('compartment', compartment.id)).toMatchObject({
    ageYears: 90,
    note: 'After the restore',
  });
  expect([selectNoticeGroups(device.state), (await ben.pullAll()).overwriteNotices]).toEqual([[], []]);
});

test('a photo is resent when the backup has only its record', async ({ server, anna, property, device }) => {
  server.faults.add({ type: 'fail' }, { pathPrefix: '/media' });
  const photoKey = await device.dispatch(storePhoto(await createPhotoFile()));
  await device.saveRecord('damageRecord', createDamagePayload(property.id, { photoKeys: [photoKey] }));
  await device.completeSync();
  const restoreBackup = createBackup(server);
  server.faults.clear();
  await device.completeSync();
  expect(device.status.pendingCount).toBe(0);
  device.setConnected(false);

  restoreBackup();
  expect((await anna.request('GET', `/media/${photoKey}`)).status).toBe(404);
  await device.completeSync();
  expect((await anna.request('GET', `/media/${photoKey}`)).status).toBe(200);
});

test('a photo whose file the server has lost is uploaded again and repaired', async ({
  server,
  anna,
  property,
  device,
}) => {
  const photoKey = await device.dispatch(storePhoto(await createPhotoFile()));
  await device.saveRecord('damageRecord', createDamagePayload(property.id, { photoKeys: [photoKey] }));
  await device.completeSync();
  const { bytes } = await anna.request('GET', `/media/${photoKey}`);
  const { repositories, mediaStore } = server.context;
  await mediaStore.deleteFile(await repositories.media.findByKey(property.teamId, photoKey));
  expect((await anna.request('GET', `/media/${photoKey}`)).status).not.toBe(200);

  createBackup(server)();
  await device.completeSync();
  expect((await anna.request('GET', `/media/${photoKey}`)).bytes.equals(bytes)).toBe(true);
});

test('a rejection and the signed proposals that followed it all return', async ({ server, anna, property, device }) => {
  const offers = [];
  for (let offerIndex = 0; offerIndex < 10; offerIndex++) {
    const { id } = await anna.save('action', createActionPayload(property.id));
    offers.push(await anna.save('proposal', createProposalPayload(property.id, { actionIds: [id], status: 'sent' })));
  }
  const restoreBackup = createBackup(server);
  const signature = { signerName: 'Aino', path: 'M0 0L9 9' };
  for (const offer of offers) {
    await anna.save('proposal', { ...offer, status: 'rejected' });
    const sent = await anna.save(
      'proposal',
      createProposalPayload(property.id, { actionIds: offer.actionIds, status: 'sent' }),
    );
    await anna.save('proposal', { ...sent, status: 'accepted', signature });
  }
  await device.completeSync();
  device.setConnected(false);

  restoreBackup();
  await device.completeSync();
  expect(device.status).toMatchObject({ pendingCount: 0, rejectedCount: 0, noticeCount: 0 });
  const proposals = (await anna.pullAll()).records.flatMap(({ entity, record }) =>
    entity === 'proposal' ? record : [],
  );
  expect(proposals.filter(({ status }) => status === 'rejected')).toHaveLength(10);
  expect(proposals.filter(({ status }) => status === 'accepted')).toMatchObject(offers.map(() => ({ signature })));
});

test('a crash of the database that lost nothing does not make the phone pull everything', async ({
  server,
  anna,
  compartment,
  device,
}) => {
  device.setConnected(false);
  const { repositories } = server.context;
  repositories.getDatabaseEpoch = async () => 'after the crash';
  await anna.save('compartment', { ...compartment, note: 'After the crash' });
  await device.saveRecord('compartment', { ...compartment, ageYears: 90 });

  const listPage = vi.spyOn(repositories.records, 'listPage');
  await device.completeSync();
  expect(device.getRecord('compartment', compartment.id)).toMatchObject({ note: 'After the crash', ageYears: 90 });
  const pulledEntities = listPage.mock.settledResults.flatMap(({ value }) => value.records.map(({ entity }) => entity));
  expect(new Set(pulledEntities)).toEqual(new Set(['compartment']));
});

test('the records of a property that is not loaded are resent too', async ({ server, anna, compartment, device }) => {
  const restoreBackup = createBackup(server);
  await device.saveRecord('compartment', { ...compartment, ageYears: 90 });
  await device.completeSync();
  device.setConnected(false);
  device.retainedScope = [];
  await device.restartApp();
  expect(device.getRecord('compartment', compartment.id)).toBeUndefined();

  restoreBackup();
  await device.completeSync();
  expect(await anna.findRecord('compartment', compartment.id)).toMatchObject({
    ageYears: 90,
    geometry: compartment.geometry,
  });
});

test('a push reply that is still being stored when the restore is noticed is recovered too', async ({
  server,
  anna,
  property,
  device,
}) => {
  const restoreBackup = createBackup(server);
  let releaseStorage;
  device.dispatch((_dispatch, _getState, { session }) =>
    session.account.enqueueMerge(() => new Promise((resolve) => (releaseStorage = resolve))),
  );
  const damage = await device.saveRecord('damageRecord', createDamagePayload(property.id));
  await waitFor(async () => expect(await anna.findRecord('damageRecord', damage.id)).toBeDefined());

  restoreBackup();
  device.services.appLifecycle.enterForeground();
  // The phone's pull and recovery check would each end within one of these round trips.
  for (let requestCount = 0; requestCount < 5; requestCount++) await anna.pullAll();
  releaseStorage();
  await device.completeSync();
  expect(await anna.findRecord('damageRecord', damage.id)).toBeDefined();
});

test('the author of a recovered value that a colleague has saved again is told when it is replaced', async ({
  server,
  ben,
  compartment,
  device,
}) => {
  const pushNote = (note) =>
    ben.push([
      createChange(
        'compartment',
        { id: compartment.id, note },
        { baseChangeId: compartment.changeId, changedFields: ['note'] },
      ),
    ]);
  const restoreBackup = createBackup(server);
  await device.saveRecord('compartment', { ...compartment, note: 'Wet' });
  await device.completeSync();
  device.setConnected(false);

  restoreBackup();
  await pushNote('Wet');
  await device.completeSync();
  await pushNote('Dry');
  await device.completeSync();
  expect(selectNoticeGroups(device.state)).toMatchObject([
    [{ lostFields: ['note'], overwrittenRecord: { note: 'Wet' } }],
  ]);
});
