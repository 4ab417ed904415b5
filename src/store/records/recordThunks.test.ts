import { expect } from 'vitest';

import { createRecord } from '@latvus/domain/records/createRecord.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { createCompartmentPayload, createPropertyPayload, createRectangle } from '../../../dev/test/recordPayloads.ts';
import { getErrorMessage } from '../../services/api/getErrorMessage.ts';
import { selectPropertyRecords, selectRecords } from './recordSelectors.ts';
import { deleteRecord, importRecords, restoreRecord, saveRecords } from './recordThunks.ts';
import { deleteCompartment } from '../compartments/compartmentThunks.ts';
import { advanceClocks, saveFields, syncInOrder } from '../test/offlineEdits.ts';
import { createCircle } from '../test/createCircle.ts';
import { test } from '../test/teamFixture.ts';

function createEdits(propertyId, geometries) {
  return geometries.map((geometry) => ({
    entity: 'compartment',
    record: createRecord('compartment', createCompartmentPayload(propertyId, { geometry })),
  }));
}

test('a save is one new storage key', async ({ property, device }) => {
  device.setConnected(false);
  const rowsBefore = new Map(device.deviceState.rows);
  await device.dispatch(saveRecords(createEdits(property.id, [createRectangle(1), createRectangle(2)])));
  const changedKeys = [...device.deviceState.rows].filter(([key, value]) => rowsBefore.get(key) !== value);
  expect(changedKeys).toHaveLength(1);
  expect(device.deviceState.rows.size).toBe(rowsBefore.size + 1);
});

test('a group or an import with one invalid record saves nothing', async ({ property, device }) => {
  const edits = createEdits(property.id, [createRectangle(1), createRectangle(2, 0.001)]);
  await expect(device.dispatch(saveRecords(edits))).rejects.toThrow(RuleError);
  await expect(device.dispatch(importRecords(edits))).rejects.toThrow(RuleError);
  expect(selectRecords(device.state, 'compartment')).toHaveLength(1);
});

test('a failed write is reported and is not shown as saved', async ({ compartment, device }) => {
  device.setConnected(false);
  device.writeError = new Error('database or disk is full');
  const error = await device.saveRecord('compartment', { ...compartment, ageYears: 1 }).catch((caught) => caught);
  expect(getErrorMessage(error)).toContain('Free some storage space');
  expect(device.getRecord('compartment', compartment.id)).toEqual(compartment);

  device.writeError = undefined;
  await device.saveRecord('compartment', { ...compartment, ageYears: 1 });
  expect(device.status.pendingCount).toBe(1);
});

test('a group that is larger than an AsyncStorage row survives a restart and is pushed', async ({
  property,
  device,
}) => {
  device.setConnected(false);
  const geometry = createCircle(19_000);
  const savedEdits = await device.dispatch(saveRecords(createEdits(property.id, [geometry, geometry, geometry])));
  await device.restartApp();
  expect(JSON.stringify(device.getRecord('compartment', savedEdits[2].record.id))).toBe(
    JSON.stringify(savedEdits[2].record),
  );
  await device.completeSync();
  expect(device.status).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
});

test('lists keep their identity through changes elsewhere and repeated deliveries', async ({
  property,
  compartment,
  device,
}) => {
  await device.saveRecord('compartment', { ...compartment, ageYears: 1 });
  await device.completeSync();
  const compartments = selectPropertyRecords(device.state, 'compartment', property.id);

  const otherProperty = await device.saveRecord('property', createPropertyPayload());
  await device.dispatch(importRecords(createEdits(otherProperty.id, [createRectangle(1)])));
  await device.completeSync();
  expect(selectPropertyRecords(device.state, 'compartment', property.id)).toBe(compartments);

  const allCompartments = selectRecords(device.state, 'compartment');
  await device.saveRecord('property', { ...property, name: 'Renamed' });
  expect(selectRecords(device.state, 'compartment')).toBe(allCompartments);
});

test.for([
  [
    'deleteRecord',
    (record) => async (dispatch) => {
      await dispatch(deleteRecord({ entity: 'compartment', record }));
      return restoreRecord('compartment', record.id);
    },
  ],
  ['deleteCompartment', deleteCompartment],
])(
  'undoing %s keeps an edit that arrived during its confirmation',
  async ([, deleteVersion], { server, ben, compartment, device, benDevice }) => {
    await saveFields(benDevice, 'compartment', compartment, { note: 'Nest' });
    await syncInOrder([benDevice, device]);
    advanceClocks(server, [device], 60_000);
    await device.dispatch(await device.dispatch(deleteVersion(compartment)));
    await device.completeSync();
    expect(await ben.findRecord('compartment', compartment.id)).toMatchObject({ note: 'Nest', deleted: false });
  },
);

test('a changedFields member of an edit does not hide what the edit changes', async ({ anna, compartment, device }) => {
  const record = { ...compartment, note: 'Nest' };
  await device.dispatch(saveRecords([{ entity: 'compartment', record, changedFields: ['ageYears'] }]));
  await device.completeSync();
  expect(await anna.findRecord('compartment', compartment.id)).toMatchObject({ note: 'Nest' });
});

test('a colleague’s value that arrives while a save waits in the queue is not changed back', async ({
  compartment,
  device,
  benDevice,
}) => {
  let releaseQueue;
  device.dispatch((_dispatch, _getState, { session }) =>
    session.account.enqueueSave(() => new Promise((resolve) => (releaseQueue = resolve))),
  );
  const save = saveFields(device, 'compartment', compartment, { note: 'Wet' });
  await saveFields(benDevice, 'compartment', compartment, { siteClass: 3 });
  await syncInOrder([benDevice, device]);
  releaseQueue();
  await save;
  await syncInOrder([device, benDevice]);
  expect(benDevice.getRecord('compartment', compartment.id)).toMatchObject({ note: 'Wet', siteClass: 3 });
});
