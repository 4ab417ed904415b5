import { expect, vi } from 'vitest';

import { createDamagePayload } from '../../../dev/test/recordPayloads.ts';
import { writeDraft } from '../records/drafts.ts';
import { discardRejectedPhotos, loadPhotoPath, storePhoto } from './photoThunks.ts';
import { selectPropertySyncState } from '../records/recordSelectors.ts';
import { selectSyncItems } from '../records/syncItemSelectors.ts';
import { selectStorageFullMessage } from '../records/syncSelectors.ts';
import { createPickedFile } from '../test/memoryFiles.ts';
import { createPhotoFile, test } from '../test/teamFixture.ts';
import { waitFor } from '../test/TestDevice.ts';

async function saveDamageWithPhotos(device, propertyId, files) {
  const photoKeys = await Promise.all(files.map((file) => device.dispatch(storePhoto(file))));
  return device.saveRecord('damageRecord', createDamagePayload(propertyId, { photoKeys }));
}

test('a record and its photos are one item, which is pending until the last photo is up', async ({
  server,
  anna,
  property,
  device,
}) => {
  device.setConnected(false);
  const damage = await saveDamageWithPhotos(device, property.id, [await createPhotoFile(), await createPhotoFile()]);
  expect(selectSyncItems(device.state)).toMatchObject([{ type: 'pending', photoCount: 2 }]);

  server.faults.add({ type: 'fail' }, { pathPrefix: '/media' });
  await device.completeSync();
  expect(await anna.findRecord('damageRecord', damage.id)).toBeDefined();
  expect([device.status.pendingCount, selectPropertySyncState(device.state, property.id)]).toEqual([1, 'pending']);

  server.faults.clear();
  await device.restartApp();
  await device.completeSync();
  expect([device.status.pendingCount, selectPropertySyncState(device.state, property.id)]).toEqual([0, 'synced']);
});

test('a full quota leaves photos queued without resending them, and records still sync', async ({
  server,
  anna,
  property,
  device,
}) => {
  server.context.settings.teamQuotaGibibytes = 1e-6;
  const { photoKeys } = await saveDamageWithPhotos(device, property.id, [await createPhotoFile()]);
  await device.completeSync();
  expect(device.status).toMatchObject({ isPaused: true, pendingCount: 1, rejectedCount: 0 });
  expect(selectStorageFullMessage(device.state)).toContain('Delete old flights');

  const uploadFile = vi.spyOn(device.services.fileTransfer, 'uploadFile');
  const laterDamage = await saveDamageWithPhotos(device, property.id, []);
  device.advanceTime(60_000);
  await waitFor(() => expect(device.status).toMatchObject({ isSyncing: false, pendingCount: 1 }));
  expect(await anna.findRecord('damageRecord', laterDamage.id)).toBeDefined();
  expect(uploadFile).not.toHaveBeenCalled();

  server.context.settings.teamQuotaGibibytes = 1;
  await device.completeSync();
  expect([device.status.pendingCount, selectStorageFullMessage(device.state)]).toEqual([0, null]);
  expect((await anna.request('GET', `/media/${photoKeys[0]}`)).status).toBe(200);
});

test('a colleague downloads a photo once, and then has it offline', async ({ property, device, benDevice }) => {
  const file = await createPhotoFile();
  const {
    photoKeys: [key],
  } = await saveDamageWithPhotos(device, property.id, [file]);
  await device.completeSync();

  const downloadFile = vi.spyOn(benDevice.services.fileTransfer, 'downloadFile');
  await Promise.all([benDevice.dispatch(loadPhotoPath(key)), benDevice.dispatch(loadPhotoPath(key))]);
  const path = await benDevice.dispatch(loadPhotoPath(key));
  expect(downloadFile).toHaveBeenCalledOnce();
  expect(benDevice.deviceState.files.get(path)).toHaveLength(file.sizeBytes);
});

test('a refused photo is listed with the reason, blocks no other, and can be discarded', async ({
  anna,
  property,
  device,
}) => {
  const files = [createPickedFile('text.jpg', Buffer.from('not an image')), await createPhotoFile()];
  const { id, photoKeys } = await saveDamageWithPhotos(device, property.id, files);
  await device.completeSync();
  expect(device.status).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  expect(selectSyncItems(device.state)).toMatchObject([
    { type: 'rejectedPhotos', photoCount: 1, message: expect.stringMatching(/photo|image/) },
  ]);

  await device.dispatch(discardRejectedPhotos(id));
  await device.completeSync();
  expect(await anna.findRecord('damageRecord', id)).toMatchObject({ photoKeys: [photoKeys[1]] });
  expect(selectSyncItems(device.state)).toEqual([]);
});

test('a slow upload continues, and a stalled one is aborted and retried', async ({ property, device }) => {
  const uploadFile = vi.spyOn(device.services.fileTransfer, 'uploadFile');
  uploadFile.mockImplementationOnce(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await saveDamageWithPhotos(device, property.id, [await createPhotoFile()]);
  await waitFor(() => expect(uploadFile).toHaveBeenCalledOnce());

  const [[{ signal, onProgress }]] = uploadFile.mock.calls;
  for (let sentBytes = 1; sentBytes <= 3; sentBytes++) {
    device.advanceTime(20_000);
    onProgress(sentBytes, 100);
  }
  expect(signal.aborted).toBe(false);
  device.advanceTime(30_000);
  expect(signal.aborted).toBe(true);
  await waitFor(() => {
    device.advanceTime(100);
    expect(device.status.pendingCount).toBe(0);
  });
});

test('an abandoned photo is deleted after 30 days, unless a draft refers to it', async ({ device }) => {
  await device.dispatch(storePhoto(await createPhotoFile()));
  const draftPhotoKey = await device.dispatch(storePhoto(await createPhotoFile()));
  await device.dispatch(
    writeDraft({ key: 'damage', title: 'Damage', route: { name: 'Map' }, value: { photoKeys: [draftPhotoKey] } }),
  );
  await device.restartApp();
  expect(device.deviceState.files.size).toBe(2);
  expect(device.status.pendingCount).toBe(0);

  device.setConnected(false);
  device.clockErrorMs = 31 * 24 * 3600 * 1000;
  await device.restartApp();
  expect([...device.deviceState.files.keys()]).toEqual([expect.stringContaining(draftPhotoKey)]);
});

test('an oversized photo is refused before it is copied', async ({ device }) => {
  const file = { ...(await createPhotoFile()), sizeBytes: 60e6 };
  await expect(device.dispatch(storePhoto(file))).rejects.toThrow('A photo can be at most 50 MB.');
  expect(device.deviceState.files.size).toBe(0);
});
