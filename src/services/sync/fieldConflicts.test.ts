import { describe, expect } from 'vitest';

import { createDamagePayload, createMissionPayload } from '../../../dev/test/recordPayloads.ts';
import { storePhoto } from '../../store/media/photoThunks.ts';
import { saveFlightPlan, shareWaypointFile } from '../../store/missions/missionThunks.ts';
import { markNoticesRead, restoreLostValues, selectCanRestore } from '../../store/records/noticeThunks.ts';
import { importRecords } from '../../store/records/recordThunks.ts';
import { selectNoticeGroups } from '../../store/records/syncSelectors.ts';
import { editConcurrently, saveFields, SYNC_ORDERS, syncInOrder } from '../../store/test/offlineEdits.ts';
import { createPhotoFile, test } from '../../store/test/teamFixture.ts';
import { openDevice } from '../../store/test/TestDevice.ts';

const WAYPOINT_FILE = { partLabel: '', extension: 'csv', mimeType: 'text/csv', encodeContent: () => new Uint8Array(1) };

describe.for(SYNC_ORDERS)('when the %s edit syncs first', (order) => {
  test('edits of different fields all apply, and nobody is told', async ({
    server,
    compartment,
    device,
    benDevice,
  }) => {
    await editConcurrently(
      { server, device, benDevice },
      order,
      () => saveFields(device, 'compartment', compartment, { ageYears: 80 }),
      async () => {
        await saveFields(benDevice, 'compartment', compartment, { volumeM3Ha: 250 });
        await saveFields(device, 'compartment', compartment, { note: 'Wet' });
      },
    );
    for (const phone of [device, benDevice]) {
      expect(phone.getRecord('compartment', compartment.id)).toMatchObject({
        ageYears: 80,
        volumeM3Ha: 250,
        note: 'Wet',
      });
      expect(selectNoticeGroups(phone.state)).toEqual([]);
    }
  });

  test('a conflict loses one field, and Restore writes only that and tells the other author', async ({
    server,
    compartment,
    device,
    benDevice,
  }) => {
    await editConcurrently(
      { server, device, benDevice },
      order,
      () => saveFields(device, 'compartment', compartment, { ageYears: 80, inventoryYear: 2020, siteClass: 2 }),
      () => saveFields(benDevice, 'compartment', compartment, { ageYears: 90, note: 'Wet' }),
    );
    const { inventoryYear } = compartment;
    expect(device.getRecord('compartment', compartment.id)).toMatchObject({
      ageYears: 90,
      inventoryYear,
      siteClass: 2,
      note: 'Wet',
    });
    const [notices] = selectNoticeGroups(device.state);
    expect(notices).toMatchObject([{ editorName: 'Ben', lostFields: ['ageYears', 'inventoryYear', 'ageEnteredAt'] }]);

    await device.dispatch(restoreLostValues(notices));
    await syncInOrder([device, benDevice]);
    expect(benDevice.getRecord('compartment', compartment.id)).toMatchObject({
      ageYears: 80,
      inventoryYear: 2020,
      siteClass: 2,
      note: 'Wet',
    });
    expect(selectNoticeGroups(benDevice.state)).toMatchObject([
      [{ editorName: 'Anna', overwrittenRecord: { ageYears: 90 } }],
    ]);
    expect(selectNoticeGroups(device.state)).toMatchObject([[{ isRestored: true }]]);
  });

  test('a second offline edit does not count as having seen what was merged with the first', async ({
    server,
    compartment,
    device,
    benDevice,
  }) => {
    await editConcurrently(
      { server, device, benDevice },
      order,
      () => saveFields(device, 'compartment', compartment, { note: 'Wet' }),
      async () => {
        await saveFields(benDevice, 'compartment', compartment, { siteClass: 2 });
        await saveFields(benDevice, 'compartment', compartment, { note: 'Dry' });
      },
    );
    expect(selectNoticeGroups(device.state)).toMatchObject([
      [{ lostFields: ['note'], overwrittenRecord: { note: 'Wet' } }],
    ]);
  });

  test('lists of photos are united', async ({ server, anna, property, device, benDevice }) => {
    const damage = await anna.save('damageRecord', createDamagePayload(property.id));
    const addedKeys = [];
    async function addTwoPhotos(phone) {
      for (let photoIndex = 0; photoIndex < 2; photoIndex++) {
        addedKeys.push(await phone.dispatch(storePhoto(await createPhotoFile())));
        const photoKeys = [...phone.getRecord('damageRecord', damage.id).photoKeys, addedKeys.at(-1)];
        await saveFields(phone, 'damageRecord', damage, { photoKeys });
      }
    }
    await editConcurrently(
      { server, device, benDevice },
      order,
      () => addTwoPhotos(device),
      () => addTwoPhotos(benDevice),
    );
    expect((await anna.findRecord('damageRecord', damage.id)).photoKeys.toSorted()).toEqual(addedKeys.toSorted());
    for (const key of addedKeys) expect((await anna.request('GET', `/media/${key}`)).status).toBe(200);
    expect([device.status.noticeCount, benDevice.status.noticeCount]).toEqual([0, 0]);
  });

  test.for([{ altitudeM: 110 }, { deleted: true }])(
    'an export leaves a colleague’s %j, and its author learns that the file is out of date',
    async (fields, { server, anna, property, device, benDevice }) => {
      const mission = await anna.save('flightMission', createMissionPayload(property.id));
      benDevice.services.documents = { shareFile: async () => undefined };
      await editConcurrently(
        { server, device, benDevice },
        order,
        () => device.dispatch(saveFlightPlan({ ...mission, ...fields })),
        () => benDevice.dispatch(shareWaypointFile(mission, WAYPOINT_FILE)),
      );
      expect(await anna.findRecord('flightMission', mission.id)).toMatchObject({ ...fields, state: 'planned' });
      expect(selectNoticeGroups(device.state)).toEqual([]);
      const groups = selectNoticeGroups(benDevice.state);
      expect(groups).toMatchObject([
        [{ isSideEffect: true, editorName: 'Anna', overwrittenRecord: { altitudeM: 80 } }],
      ]);
      expect(groups[0][0].lostFields.includes('deleted')).toBe('deleted' in fields);
      expect(selectCanRestore(benDevice.state, groups[0])).toBe(false);
    },
  );

  test('a later edit brings a deleted record back', async ({ server, compartment, device, benDevice }) => {
    await editConcurrently(
      { server, device, benDevice },
      order,
      () => saveFields(device, 'compartment', compartment, { deleted: true }),
      () => saveFields(benDevice, 'compartment', compartment, { note: 'Wet' }),
    );
    expect(device.getRecord('compartment', compartment.id)).toMatchObject({ note: 'Wet' });
    expect(selectNoticeGroups(device.state)).toMatchObject([
      [{ lostFields: ['deleted'], overwrittenRecord: { deleted: true } }],
    ]);
  });

  test('a later import does not bring a deleted record back', async ({
    server,
    anna,
    compartment,
    device,
    benDevice,
  }) => {
    await editConcurrently(
      { server, device, benDevice },
      order,
      () => saveFields(device, 'compartment', compartment, { deleted: true }),
      () => benDevice.dispatch(importRecords([{ entity: 'compartment', record: { ...compartment, siteClass: 2 } }])),
    );
    expect(await anna.findRecord('compartment', compartment.id)).toMatchObject({ deleted: true });
    expect(selectNoticeGroups(device.state)).toEqual([]);
  });
});

test('a notice that was dismissed offline is read on the user’s next phone', async ({
  server,
  anna,
  compartment,
  device,
  benDevice,
}) => {
  const saveNote = (phone, note) => () => saveFields(phone, 'compartment', compartment, { note });
  await editConcurrently({ server, device, benDevice }, 'earlier', saveNote(device, 'Wet'), saveNote(benDevice, 'Dry'));
  const secondPhone = await openDevice(anna);
  expect(secondPhone.status.noticeCount).toBe(1);

  device.setConnected(false);
  await device.dispatch(markNoticesRead(selectNoticeGroups(device.state)[0]));
  await device.restartApp();
  await syncInOrder([device, secondPhone]);
  for (const phone of [secondPhone, await openDevice(anna)]) {
    expect(selectNoticeGroups(phone.state)).toMatchObject([[{ isRead: true }]]);
  }
});
