import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { createCell, importRows } from '@latvus/domain/imports/test/importFixtures.ts';

import { createActionPayload, createCompartmentPayload } from '../../../dev/test/recordPayloads.ts';
import { selectPropertyRecords, selectRecords } from '../records/recordSelectors.ts';
import { test } from '../test/teamFixture.ts';
import { countUndoEdits, saveImport, selectLastImport, undoLastImport } from './importHistory.ts';

function listCompartments(device, { id }) {
  return selectPropertyRecords(device.state, 'compartment', id);
}

async function saveRows(device, property, rows, options = {}) {
  const plan = importRows(
    rows,
    listCompartments(device, property),
    { propertyId: property.id, ...options },
    new Date(),
  );
  await device.dispatch(
    saveImport(property.id, 'stands.geojson', [...plan.properties, ...plan.updates, ...plan.additions]),
  );
  await device.completeSync();
  return plan.additions.map(({ record }) => device.getRecord('compartment', record.id));
}

test("undoes an import after a restart, and keeps a colleague's edit of another field", async ({
  device,
  benDevice,
  property,
}) => {
  const [original] = await saveRows(device, property, [{ number: 'A', age: 50, volume: 100, sawlog: 40 }]);
  const [added] = await saveRows(device, property, [
    { number: 'A', age: 60, volume: 200, geometry: createCell(0, 0.9) },
    {},
  ]);
  await benDevice.completeSync();
  await benDevice.saveRecord('compartment', { ...benDevice.getRecord('compartment', original.id), note: 'Nest' });
  await benDevice.completeSync();
  await device.restartApp();
  await device.completeSync();

  await Promise.all([1, 2].map(() => device.dispatch(undoLastImport(property.id))));
  await device.completeSync();
  await benDevice.completeSync();
  const { updatedAt, serverUpdatedAt, changeId, fieldVersions, ...expected } = original;
  expect(benDevice.getRecord('compartment', original.id)).toMatchObject({ ...expected, note: 'Nest' });
  expect(benDevice.getRecord('compartment', added.id)).toBeUndefined();
  expect(selectLastImport(device.state, property.id)).toBeNull();
});

test('keeps the added compartments that have been edited or used since', async ({ device, property }) => {
  const [edited, used, unused] = await saveRows(device, property, [{}, {}, {}]);
  await device.saveRecord('compartment', { ...edited, ageYears: 5 });
  await device.saveRecord('action', createActionPayload(property.id, { compartmentIds: [used.id] }));
  expect(await device.dispatch(countUndoEdits(property.id))).toEqual({ revertedCount: 1, keptCount: 2 });
  await device.dispatch(undoLastImport(property.id));
  expect([edited, used, unused].map(({ id }) => device.getRecord('compartment', id)?.id)).toEqual([
    edited.id,
    used.id,
    undefined,
  ]);
});

test("keeps a file's split when one of its parts stays", async ({ device, property }) => {
  await saveRows(device, property, [{ number: 'A', geometry: createCell(0, 2) }]);
  const [part] = await saveRows(device, property, [{ number: 'A' }, { number: 'B' }]);
  await device.saveRecord('compartment', { ...part, ageYears: 5 });
  expect(await device.dispatch(countUndoEdits(property.id))).toEqual({ revertedCount: 0, keptCount: 2 });
});

test('keeps the boundaries that a compartment drawn since leaves no room to move back', async ({
  device,
  property,
}) => {
  const createRows = (...geometries) => geometries.map((geometry, index) => ({ sourceId: `stand-${index}`, geometry }));
  await saveRows(device, property, createRows(createCell(0, 2), createCell(2, 2)));
  await saveRows(device, property, createRows(createCell(0), createCell(1, 2)));
  expect(await device.dispatch(countUndoEdits(property.id))).toEqual({ revertedCount: 2, keptCount: 0 });
  await device.saveRecord(
    'compartment',
    createCompartmentPayload(property.id, { number: 'C', geometry: createCell(3) }),
  );
  expect(await device.dispatch(countUndoEdits(property.id))).toEqual({ revertedCount: 0, keptCount: 2 });
});

test('undoes the properties that an import created', async ({ device, benDevice, property }) => {
  await saveRows(device, property, [{ estate: randomUUID() }, { estate: randomUUID() }], { propertyColumn: 'estate' });
  await benDevice.completeSync();
  expect(
    selectRecords(benDevice.state, 'property').map((record) => listCompartments(benDevice, record).length),
  ).toEqual([1, 1, 1]);
  await device.dispatch(undoLastImport(property.id));
  await device.completeSync();
  await benDevice.completeSync();
  expect(selectRecords(benDevice.state, 'property')).toMatchObject([{ id: property.id }]);
});
