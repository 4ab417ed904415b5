import { randomUUID } from 'node:crypto';

import { splitCompartment } from '@latvus/domain/compartments/splitCompartment.ts';

import { saveSplitEdits, selectRelinkableRecords } from '../compartments/boundaryThunks.ts';

const MINUTE_MS = 60_000;

export const SYNC_ORDERS = ['earlier', 'later'];

export function advanceClocks(server, devices, durationMs) {
  server.context.clock.offsetMs += durationMs;
  for (const device of devices) device.clockErrorMs += durationMs;
}

export async function syncInOrder(devices) {
  for (const device of [...devices, ...devices]) await device.completeSync();
}

/** Anna and, a minute later, Ben edit offline. Then both sync, beginning with the `firstToSync` of the two edits. */
export async function editConcurrently({ server, device, benDevice }, firstToSync, editAsAnna, editAsBen) {
  const devices = [device, benDevice];
  for (const phone of devices) {
    await phone.completeSync();
    phone.setConnected(false);
  }
  for (const runEdit of [editAsAnna, editAsBen]) {
    await runEdit();
    advanceClocks(server, devices, MINUTE_MS);
  }
  await syncInOrder(firstToSync === 'earlier' ? devices : devices.toReversed());
}

/** Saves `fields` onto the version that `device` shows. */
export function saveFields(device, entity, { id }, fields) {
  return device.saveRecord(entity, { ...device.getRecord(entity, id), ...fields });
}

export function splitAt(device, { id, propertyId }, longitude: number) {
  const line = [59.999, 60.002].map((latitude) => [longitude, latitude]);
  const records = selectRelinkableRecords(device.state, propertyId);
  return device.dispatch(
    saveSplitEdits(splitCompartment(device.getRecord('compartment', id), line, records, randomUUID, new Date())),
  );
}
