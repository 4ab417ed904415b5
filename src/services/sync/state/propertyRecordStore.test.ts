import { expect } from 'vitest';

import {
  createChange,
  createCompartmentPayload,
  createDamagePayload,
  createPropertyPayload,
} from '../../../../dev/test/recordPayloads.ts';
import { selectCompartmentTotals } from '../../../store/compartments/propertySelectors.ts';
import { storePhoto } from '../../../store/media/photoThunks.ts';
import { loadProperties, runWithProperties, selectIsScopeLoaded } from '../../../store/records/propertyLoading.ts';
import { selectPropertyRecords, selectRecords } from '../../../store/records/recordSelectors.ts';
import { saveRecords } from '../../../store/records/recordThunks.ts';
import { createCircle } from '../../../store/test/createCircle.ts';
import { waitFor } from '../../../store/test/TestDevice.ts';
import { createPhotoFile, test } from '../../../store/test/teamFixture.ts';
import { mergeServerData } from '../mergeServerData.ts';

async function addCompartments(client, propertyId, count) {
  const payloads = Array.from({ length: count }, (_, index) =>
    createCompartmentPayload(propertyId, { number: `${index + 2}` }),
  );
  const { results } = await client.push(payloads.map((payload) => createChange('compartment', payload)));
  return results.map(({ record }) => record);
}

const listBlobKeys = (device) => [...device.deviceState.rows.keys()].filter((key) => key.includes('/blobs/'));
const readCompartments = (device, propertyId) =>
  device.dispatch(
    runWithProperties([propertyId], async () => selectPropertyRecords(device.state, 'compartment', propertyId)),
  );

test('an unloaded property has its totals, refuses to be listed, and loads whole', async ({
  anna,
  device,
  property,
  compartment,
}) => {
  const large = await anna.save(
    'compartment',
    createCompartmentPayload(property.id, { geometry: createCircle(19_000), note: '🌲' }),
  );
  await device.completeSync();
  const totals = selectCompartmentTotals(device.state, property.id);
  device.setConnected(false);
  await device.restartOnPropertyList();

  expect([totals.compartmentCount, selectCompartmentTotals(device.state, property.id)]).toEqual([2, totals]);
  expect(() => selectPropertyRecords(device.state, 'compartment', property.id)).toThrow('outside a PropertyGate');
  expect(() => selectRecords(device.state, 'action')).toThrow('outside a PropertyGate');
  await device.dispatch(loadProperties([property.id]));
  for (const record of [compartment, large]) expect({ ...device.getRecord('compartment', record.id) }).toEqual(record);
});

test('changes reach an unloaded property without loading it, and a late older version is ignored', async ({
  anna,
  device,
  property,
  compartment,
}) => {
  await device.restartOnPropertyList();
  const [deleted] = await addCompartments(anna, property.id, 70);
  await device.completeSync();
  await anna.save('compartment', { ...deleted, deleted: true, updatedAt: new Date().toISOString() });
  await anna.save('compartment', { ...compartment, note: 'Newer', updatedAt: new Date().toISOString() });
  await device.completeSync();
  const lateMessage = { records: [{ entity: 'compartment', record: compartment }], overwriteNotices: [] };
  await device.dispatch((_dispatch, _getState, { session }) => mergeServerData(session.account, lateMessage));

  expect(selectIsScopeLoaded(device.state, [property.id])).toBe(false);
  expect(selectCompartmentTotals(device.state, property.id).compartmentCount).toBe(70);
  // Three chunks and their index.
  expect(listBlobKeys(device)).toHaveLength(4);
  const compartments = await readCompartments(device, property.id);
  expect([compartments.length, compartments.find(({ id }) => id === compartment.id).note]).toEqual([70, 'Newer']);
});

test('an edit of a record whose boundary was never read pushes that boundary', async ({
  anna,
  device,
  property,
  compartment,
}) => {
  await device.restartOnPropertyList();
  const [stored] = await readCompartments(device, property.id);
  await device.dispatch(saveRecords([{ entity: 'compartment', record: { ...stored, note: 'Edited' } }]));
  await device.completeSync();
  const { record } = (await anna.pullAll()).records.find(({ entity }) => entity === 'compartment');
  expect([record.note, record.geometry]).toEqual(['Edited', compartment.geometry]);
});

test('only the latest properties and those with unsent work stay in memory', async ({
  anna,
  device,
  property,
  compartment,
}) => {
  const propertyIds = [property.id];
  for (let index = 0; index < 3; index++) {
    propertyIds.push((await anna.save('property', createPropertyPayload())).id);
    await addCompartments(anna, propertyIds.at(-1), 1);
  }
  await device.completeSync();
  device.setConnected(false);
  await device.dispatch(saveRecords([{ entity: 'compartment', record: { ...compartment, deleted: true } }]));
  await device.restartOnPropertyList();
  const listLoadStates = () => propertyIds.map((id) => selectIsScopeLoaded(device.state, [id]));
  expect(listLoadStates()).toEqual([true, false, false, false]);
  expect(selectCompartmentTotals(device.state, property.id).compartmentCount).toBe(0);

  for (const propertyId of propertyIds) await readCompartments(device, propertyId);
  await waitFor(() => expect(listLoadStates()).toEqual([true, false, true, true]));
  expect(device.state.data.records.count(({ entity }) => entity === 'compartment')).toBe(3);
});

test('an unsent photo of a synced record is counted and sent after a restart', async ({ server, device, property }) => {
  server.faults.add({ type: 'fail' }, { pathPrefix: '/media', count: 1 });
  const photoKey = await device.dispatch(storePhoto(await createPhotoFile()));
  await device.saveRecord('damageRecord', createDamagePayload(property.id, { photoKeys: [photoKey] }));
  await waitFor(() => expect(device.state.sync.tasks.upload.state).toBe('waiting'));
  device.setConnected(false);
  await device.restartOnPropertyList();
  expect([device.state.data.groups.size, device.status.pendingCount]).toEqual([0, 1]);
  await device.completeSync();
  expect([device.state.data.photos.size, device.status.pendingCount]).toEqual([0, 0]);
});

test.for([0, 1, 2])(
  'damaged blob %i is reported, and its records are pulled again',
  async (blobIndex, { anna, device, property }) => {
    await addCompartments(anna, property.id, 39);
    await device.completeSync();
    device.setConnected(false);
    device.deviceState.rows.set(listBlobKeys(device)[blobIndex], '[[');
    await device.restartOnPropertyList();
    expect(await readCompartments(device, property.id)).toHaveLength([40, 8, 32][blobIndex]);
    expect([device.services.crashReporter.recordedErrors.length, device.status.lastSyncedAt]).toEqual([
      ...(blobIndex === 0 ? [0, expect.any(String)] : [1, null]),
    ]);

    await addCompartments(anna, property.id, 1);
    await device.completeSync();
    expect(await readCompartments(device, property.id)).toHaveLength(41);
    expect(device.services.crashReporter.recordedErrors).toHaveLength(1);
  },
);

test.for(['manifests', 'records'])(
  'a damaged row of %s is reported once, and its records are pulled again',
  async (collection, { device, property, compartment }) => {
    const { rows } = device.deviceState;
    device.setConnected(false);
    rows.set(
      [...rows.keys()].find((key) => key.includes(`/${collection}/`)),
      '{',
    );
    await device.restartOnPropertyList();
    expect([device.services.crashReporter.recordedErrors.length, device.status.lastSyncedAt]).toEqual([1, null]);

    await device.restartOnPropertyList();
    await device.completeSync();
    expect(device.getRecord('property', property.id)).toBeDefined();
    expect(await readCompartments(device, property.id)).toMatchObject([{ id: compartment.id }]);
    expect(device.services.crashReporter.recordedErrors).toEqual([]);
  },
);
