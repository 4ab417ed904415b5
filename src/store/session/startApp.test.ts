import { expect, test } from 'vitest';

import { prepareRecord } from '@latvus/domain/records/prepareRecord.ts';

import { getMissionPhotoPath } from '../../services/storage/storagePaths.ts';
import { selectCompartmentTotals } from '../compartments/propertySelectors.ts';
import { countUndoEdits } from '../exchange/importHistory.ts';
import { loadProperties } from '../records/propertyLoading.ts';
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
// Dumps of a device in each storage format. Never regenerate them: phones in the field hold these formats.
import storageVersion1 from '../test/storageVersion1.json';
import storageVersion2 from '../test/storageVersion2.json';
import { TestDevice } from '../test/TestDevice.ts';

function createDevice({ rows, tokens, filePaths }) {
  return new TestDevice('https://latvus.invalid', {
    rows: new Map(Object.entries(rows)),
    tokens: new Map(Object.entries(tokens)),
    files: new Map(filePaths.map((path) => [path, new Uint8Array(1)])),
    isConnected: false,
  });
}

async function expectVersion1Content(device) {
  const { state } = device;

  expect([selectSessionStatus(state), selectUser(state).displayName, selectAccessToken(state)]).toEqual([
    'ready',
    'Anna',
    'access-token',
  ]);
  for (const entity of ['property', 'compartment', 'damageRecord', 'action', 'proposal', 'flightMission']) {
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
}

test('storage format 1 opens whole, also a second time', async () => {
  const device = createDevice(storageVersion1);
  for (let startCount = 0; startCount < 2; startCount++) {
    await device.restartApp();
    await expectVersion1Content(device);
  }
  // Release 1.0.0 would show the migrated properties as empty, and refuses only a later version.
  expect(device.deviceState.rows.get('formatVersion')).toBe('2');
});

/** The dump with a second property of 40 compartments and its downloaded map. */
function extendVersion1() {
  const [key, text] = Object.entries(storageVersion1.rows).find(([rowKey]) => rowKey.includes('/records/compartment/'));
  const directory = key.split('/records/')[0];
  const rows = { ...storageVersion1.rows, [`${directory}/values/offlinePropertyIds`]: '["second"]' };
  for (let index = 0; index < 40; index++) {
    const record = { ...JSON.parse(text).record, id: `stand-${index}`, propertyId: 'second' };
    rows[`${directory}/records/compartment/${record.id}`] = JSON.stringify({ entity: 'compartment', record });
  }
  return {
    ...storageVersion1,
    rows,
    filePaths: [...storageVersion1.filePaths, `${directory}/tiles/second/layer/1/9/1/1`],
  };
}

function describeContent({ state: { data }, deviceState }) {
  const { manifests: _manifests, ...collections } = data;
  const rowKeys = [...deviceState.rows.keys()].map((key) => key.replace(/blobs\/.*/, 'blobs')).sort();
  return { data: JSON.parse(JSON.stringify(collections)), rowKeys, filePaths: [...deviceState.files.keys()] };
}

test('a migration that fails at any write, and again at the next start, loses nothing', async () => {
  const dump = extendVersion1();
  const uninterruptedDevice = createDevice(dump);
  await uninterruptedDevice.restartApp();
  const expected = describeContent(uninterruptedDevice);
  expect(selectRecords(uninterruptedDevice.state, 'compartment')).toHaveLength(42);
  expect([expected.filePaths, expected.data.values.offlinePropertyIds]).toEqual([dump.filePaths, ['second']]);
  expect(expected.rowKeys.filter((key) => key.includes('/records/compartment/'))).toEqual([]);

  let failedWriteIndex = 0;
  for (let hasFailed = true; hasFailed; failedWriteIndex++) {
    const device = createDevice(dump);
    hasFailed = false;
    for (const writeLimit of [failedWriteIndex, 1, Infinity]) {
      let writeCount = 0;
      const get = () => (writeCount++ >= writeLimit ? new Error('SQLITE_FULL') : undefined);
      Object.defineProperty(device, 'writeError', { get });
      await device.restartApp().catch(({ message }) => {
        expect(message).toContain('Free some storage space');
        hasFailed = true;
      });
    }
    expect(describeContent(device)).toEqual(expected);
  }
  expect(failedWriteIndex).toBeGreaterThan(50);
});

test('storage format 2 opens whole, and is left unchanged', async () => {
  const device = createDevice(storageVersion2);
  await device.restartOnPropertyList();
  // The other property has unsent work.
  const [propertyId, ...otherIds] = device.state.data.unloadedPropertyIds;
  expect([selectCompartmentTotals(device.state, propertyId).compartmentCount, otherIds]).toEqual([1, []]);

  await device.dispatch(loadProperties('all'));
  const { state } = device;
  const recordCounts = {
    property: 2,
    compartment: 2,
    damageSuggestion: 1,
    samplePlot: 1,
    siteMarker: 1,
    action: 1,
    priceList: 1,
  };
  for (const [entity, recordCount] of Object.entries(recordCounts)) {
    const records = selectRecords(state, entity);
    expect(records).toHaveLength(recordCount);
    for (const record of records) expect({ ...record }).toEqual(prepareRecord(entity, record));
  }
  expect(selectRecords(state, 'action')).toMatchObject([{ assortments: [{ grade: 'sawlog', volumeM3: 80 }] }]);
  expect(selectSyncItems(state)).toMatchObject([
    { type: 'notice', notice: { lostFields: ['note'] }, records: [{ record: { note: 'Kuusikko 🌲' } }] },
    { type: 'pending', records: [{ record: { isProtected: true } }] },
    { type: 'pending', photoCount: 1, records: [{ entity: 'siteMarker' }] },
  ]);
  expect(selectDrafts(state)).toMatchObject([{ route: { name: 'Map', params: { mode: 'editBoundary' } } }]);
  expect(await device.dispatch(countUndoEdits(propertyId))).toEqual({ revertedCount: 1, keptCount: 0 });
  expect(Object.fromEntries(device.deviceState.rows)).toEqual(storageVersion2.rows);
  expect(device.services.crashReporter.recordedErrors).toEqual([]);
});

test('storage from a later release is refused and left unchanged', async () => {
  const rows = { ...storageVersion1.rows, formatVersion: '1000' };
  const device = createDevice({ ...storageVersion1, rows });
  await expect(device.restartApp()).rejects.toThrow('Update the app');
  expect(Object.fromEntries(device.deviceState.rows)).toEqual(rows);
});
