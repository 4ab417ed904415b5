import { expect, test } from 'vitest';

import { EDITABLE_ENTITIES } from '@latvus/domain/records/entities.ts';
import { prepareRecord } from '@latvus/domain/records/prepareRecord.ts';

import { getMissionPhotoPath } from '../../services/storage/storagePaths.ts';
import { selectDrafts } from '../records/drafts.ts';
import { loadPhotoPath } from '../media/photoThunks.ts';
import { unitSystemPreference } from '../core/preferences.ts';
import { selectRecords } from '../records/recordSelectors.ts';
import {
  selectAccessToken,
  selectAccountDirectory,
  selectSessionStatus,
  selectUser,
} from '../core/sessionSelectors.ts';
import { defineStoredList, selectStoredList } from '../core/storedLists.ts';
import { selectStoredValue } from '../core/storedValues.ts';
import { selectSyncItems } from '../records/syncItemSelectors.ts';
// A dump of a device in storage format 1. Never regenerate it: phones in the field hold this format.
import storageVersion1 from '../test/storageVersion1.json';
import { TestDevice } from '../test/TestDevice.ts';

function createDevice({ rows, tokens, filePaths }) {
  return new TestDevice('https://latvus.invalid', {
    rows: new Map(Object.entries(rows)),
    tokens: new Map(Object.entries(tokens)),
    files: new Map(filePaths.map((path) => [path, new Uint8Array(1)])),
    isConnected: false,
  });
}

test('storage format 1 opens whole', async () => {
  const device = createDevice(storageVersion1);
  await device.restartApp();
  const { state } = device;

  expect([selectSessionStatus(state), selectUser(state).displayName, selectAccessToken(state)]).toEqual([
    'ready',
    'Anna',
    'access-token',
  ]);
  for (const entity of EDITABLE_ENTITIES) {
    const records = selectRecords(state, entity);
    expect(records).toHaveLength(entity === 'compartment' ? 2 : 1);
    for (const record of records) expect(record).toEqual(prepareRecord(entity, record));
  }
  expect(selectRecords(state, 'action')).toMatchObject([{ status: 'planned' }]);
  expect(selectSyncItems(state)).toMatchObject([
    { type: 'rejectedGroup', records: [{ record: { number: '2' } }] },
    { type: 'notice', records: [{ record: { ageYears: 75 } }] },
    { type: 'pending', photoCount: 1, records: [{ record: { note: 'Tuulenkaato 🌲' } }] },
    { type: 'pending', records: [{ record: { status: 'accepted' } }] },
    { type: 'pending', photoCount: 1, records: [{ entity: 'flightMission' }] },
  ]);
  expect(device.status.lastSyncedAt).not.toBeNull();
  expect(selectDrafts(state)).toMatchObject([{ title: 'New property', route: { name: 'PropertyEditor' } }]);
  expect(selectStoredValue(state, unitSystemPreference)).toBe('imperial');
  expect(selectStoredList(state, defineStoredList('positions'))).toEqual([[24, 60]]);

  const damagePhotoPath = await device.dispatch(loadPhotoPath(selectRecords(state, 'damageRecord')[0].photoKeys[0]));
  const missionPhotoPath = getMissionPhotoPath(selectAccountDirectory(state), state.data.missionPhotos.first());
  expect([...device.deviceState.files.keys()]).toEqual([damagePhotoPath, missionPhotoPath]);
  expect(device.services.crashReporter.recordedErrors).toEqual([]);
});

test('storage from a later release is refused and left unchanged', async () => {
  const rows = { ...storageVersion1.rows, formatVersion: '1000' };
  const device = createDevice({ ...storageVersion1, rows });
  await expect(device.restartApp()).rejects.toThrow('Update the app');
  expect(Object.fromEntries(device.deviceState.rows)).toEqual(rows);
});
