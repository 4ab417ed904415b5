import sharp from 'sharp';
import { expect, vi } from 'vitest';

import { updateMission } from '@latvus/backend/services/missions/missionStates.ts';
import { runTeamTransaction } from '@latvus/backend/services/teamTransaction.ts';

import { createExifTags } from '../../../dev/demoForest/survey/exifTags.ts';
import { createMissionPayload } from '../../../dev/test/recordPayloads.ts';
import { selectPropertySyncState, selectRecord } from '../records/recordSelectors.ts';
import { deleteRecord, restoreRecord } from '../records/recordThunks.ts';
import { selectMissionState, selectMissionUpload } from './missionUploadSelectors.ts';
import { discardMissionUpload, queueMissionPhotos } from './missionUploadThunks.ts';
import { createPickedFile } from '../test/memoryFiles.ts';
import { createPhotoFile, test } from '../test/teamFixture.ts';
import { waitFor } from '../test/TestDevice.ts';

const photoBytes = await sharp({ create: { width: 640, height: 480, channels: 3, background: 'green' } })
  .withExif(createExifTags({ longitude: 24, latitude: 60, altitudeM: 150, takenAt: new Date() }))
  .jpeg()
  .toBuffer();
const files = Array.from({ length: 21 }, (_, index) => createPickedFile(`DJI_${1000 + index}.JPG`, photoBytes));

async function createOfflineMission(device, property) {
  device.setConnected(false);
  return (await device.saveRecord('flightMission', createMissionPayload(property.id))).id;
}

/** Makes every call of the method after the first `callCount` hang, as if the app had been killed. */
function blockCallsAfter(object, methodName, callCount) {
  const method = object[methodName];
  const spy = vi.spyOn(object, methodName);
  return spy.mockImplementation((...values) =>
    spy.mock.calls.length > callCount ? new Promise(() => undefined) : method(...values),
  );
}

test('an upload that fills the quota keeps the other photos, and sends them when there is room', async ({
  server,
  anna,
  property,
  device,
}) => {
  server.context.settings.teamQuotaGibibytes = (10 * photoBytes.length) / 2 ** 30;
  const missionId = await createOfflineMission(device, property);
  await device.dispatch(queueMissionPhotos(missionId, files));
  await device.completeSync();
  expect(device.status).toMatchObject({ isPaused: true, pendingCount: 1, rejectedCount: 0 });
  expect(selectMissionUpload(device.state, missionId).queuedCount).toBeGreaterThan(10);

  server.context.settings.teamQuotaGibibytes = 1;
  await device.restartApp();
  await device.completeSync();
  expect(await anna.findRecord('flightMission', missionId)).toMatchObject({ uploadedPhotoCount: files.length });
});

test('an upload resumes after a restart without resending, and then requests processing', async ({
  anna,
  property,
  device,
}) => {
  const missionId = await createOfflineMission(device, property);
  await device.dispatch(queueMissionPhotos(missionId, files));
  expect(device.status.pendingCount).toBe(1);
  expect(selectMissionState(device.state, selectRecord(device.state, 'flightMission', missionId))).toBe('uploading');
  blockCallsAfter(device.services.fileTransfer, 'uploadFile', 9);
  device.setConnected(true);
  await waitFor(() =>
    expect(selectMissionUpload(device.state, missionId)).toMatchObject({ totalCount: 21, uploadedCount: 9 }),
  );

  device.setConnected(false);
  await device.restartApp();
  const uploadFile = vi.spyOn(device.services.fileTransfer, 'uploadFile');
  await device.completeSync();

  expect(uploadFile).toHaveBeenCalledTimes(12);
  expect(await anna.findRecord('flightMission', missionId)).toMatchObject({
    state: 'processing',
    uploadedPhotoCount: 21,
  });
  expect(selectMissionUpload(device.state, missionId)).toBeUndefined();
  expect(device.deviceState.files.size).toBe(0);
});

test('a refused file and a refused processing request are reported with the server’s reasons', async ({
  property,
  device,
}) => {
  const missionId = await createOfflineMission(device, property);
  await device.dispatch(queueMissionPhotos(missionId, [files[0], await createPhotoFile('no-gps.jpg')]));
  await device.completeSync();
  expect(selectMissionUpload(device.state, missionId)).toMatchObject({
    isFinished: true,
    uploadedCount: 1,
    refusedFiles: [{ name: 'no-gps.jpg', message: expect.stringContaining('photo') }],
    errorMessage: expect.stringContaining('at least 20 photos'),
  });
  expect(device.status.pendingCount).toBe(0);

  await device.dispatch(discardMissionUpload(missionId));
  expect(selectMissionUpload(device.state, missionId)).toBeUndefined();
});

test('an import that was killed while copying is not processed until the rest is picked', async ({
  anna,
  property,
  device,
}) => {
  const missionId = await createOfflineMission(device, property);
  const importFile = blockCallsAfter(device.services.files, 'importFile', 20);
  device.dispatch(queueMissionPhotos(missionId, files));
  await waitFor(() => expect(importFile).toHaveBeenCalledTimes(21));
  await device.restartApp();
  await device.completeSync();
  expect(await anna.findRecord('flightMission', missionId)).toMatchObject({
    state: 'uploading',
    uploadedPhotoCount: 20,
  });
  expect(selectMissionUpload(device.state, missionId).errorMessage).toContain('Pick them again');
  expect(selectMissionUpload(device.state, missionId)).toMatchObject({ stopCause: 'interrupted', uncopiedCount: 1 });
  expect(device.status.rejectedCount).toBe(1);
  expect(selectPropertySyncState(device.state, property.id)).toBe('rejected');

  const uploadFile = vi.spyOn(device.services.fileTransfer, 'uploadFile');
  await device.dispatch(queueMissionPhotos(missionId, files));
  await device.completeSync();
  expect(uploadFile).toHaveBeenCalledOnce();
  expect(await anna.findRecord('flightMission', missionId)).toMatchObject({ state: 'processing' });
});

test.for([
  ['is being processed', { state: 'processing' }, { state: 'ready' }, null],
  ['is full', { state: 'uploading', uploadedPhotoCount: 3000 }, { uploadedPhotoCount: 0 }, 'refused'],
])(
  'photos stay queued while the flight %s, and are then sent unasked',
  async ([, blockingFields, releasingFields, stopCause], { server, anna, property, device }) => {
    const { id } = await anna.save('flightMission', createMissionPayload(property.id));
    const updateOnServer = (fields) =>
      runTeamTransaction(server.context, anna.user.teamId, (transaction) => updateMission(transaction, id, fields));
    await device.completeSync();
    device.setConnected(false);
    await device.dispatch(queueMissionPhotos(id, files));
    await updateOnServer(blockingFields);
    await device.completeSync();
    await waitFor(() => expect(selectMissionUpload(device.state, id)).toMatchObject({ queuedCount: 21, stopCause }));
    expect(device.deviceState.files.size).toBe(21);

    await updateOnServer(releasingFields);
    await waitFor(() => expect(selectMissionUpload(device.state, id)).toBeUndefined());
    expect(await anna.findRecord('flightMission', id)).toMatchObject({ state: 'processing', uploadedPhotoCount: 21 });
  },
);

test.for(['a colleague', 'their holder'])(
  'photos stay queued when %s deletes the flight, and are sent when it is restored',
  async (deleter, { ben, property, device }) => {
    const mission = await ben.save('flightMission', createMissionPayload(property.id));
    await device.completeSync();
    device.setConnected(false);
    await device.dispatch(queueMissionPhotos(mission.id, files));
    if (deleter === 'a colleague') await ben.save('flightMission', { ...mission, deleted: true });
    else await device.dispatch(deleteRecord({ entity: 'flightMission', record: mission }));
    await device.completeSync();
    await device.restartApp();
    await device.completeSync();
    expect(selectMissionUpload(device.state, mission.id)).toMatchObject({ queuedCount: 21, stopCause: 'deleted' });
    expect(device.status).toMatchObject({ pendingCount: 0, rejectedCount: 1 });

    await device.dispatch(restoreRecord('flightMission', mission.id));
    await device.completeSync();
    expect(await ben.findRecord('flightMission', mission.id)).toMatchObject({ uploadedPhotoCount: 21 });
    expect(device.status.rejectedCount).toBe(0);
  },
);

test('photos that do not fit on the device are refused before any is copied', async ({ property, device }) => {
  const missionId = await createOfflineMission(device, property);
  vi.spyOn(device.services.files, 'getFreeSpaceBytes').mockResolvedValue(50e6);
  await expect(device.dispatch(queueMissionPhotos(missionId, files))).rejects.toThrow('Free 51 MB');
  expect(device.deviceState.files.size).toBe(0);
});
