import { createRecord } from '@latvus/domain/records/createRecord.ts';

import { createCompartmentPayload } from '../../../../dev/test/recordPayloads.ts';
import { saveRecords } from '../../records/recordThunks.ts';
import { retryRejectedGroups, syncImmediately } from '../../records/syncThunks.ts';

const YEAR_MS = 365 * 24 * 3600 * 1000;

export function listVisibleVersions(device) {
  const versions = [...(device.store.getState().data.view.get('compartment')?.values() ?? [])];
  return versions.sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function listGroupIds(device) {
  return [...device.store.getState().data.groups.keys()];
}

function createCompartment({ scheduler, propertyId }) {
  return createRecord('compartment', createCompartmentPayload(propertyId, { id: scheduler.createId() }));
}

/** Every edit gets a unique note, by which it is recognised on the server and on all devices. */
function saveEdits({ scheduler, server, editLog }, device, baseVersions, isDelete = false) {
  const groupIndex = editLog.length;
  const entries = baseVersions.map(({ changeId }, index) => ({
    note: `edit ${groupIndex + index}`,
    baseNote: server.notesByChangeId.get(changeId) ?? baseVersions[index].note,
    groupIndex,
    isSaved: false,
  }));
  editLog.push(...entries);
  if (!isDelete && scheduler.drawFault(10)) server.notesToReject.add(entries[0].note);
  const edits = baseVersions.map((version, index) => ({
    entity: 'compartment',
    record: { ...version, note: entries[index].note, deleted: isDelete && index === 0 },
  }));
  device.store.dispatch(saveRecords(edits)).then(() => entries.forEach((entry) => (entry.isSaved = true)));
}

function drawVersion(simulation, device) {
  return simulation.scheduler.drawItem(listVisibleVersions(device)) ?? createCompartment(simulation);
}

const ACTIONS = [
  { weight: 5, run: (simulation, device) => saveEdits(simulation, device, [drawVersion(simulation, device)]) },
  { weight: 2, run: (simulation, device) => saveEdits(simulation, device, [drawVersion(simulation, device)], true) },
  // An editor that stays open, or a draft, is saved on the version that it was opened with.
  {
    weight: 3,
    run(simulation, device) {
      if (device.openedVersion) saveEdits(simulation, device, [device.openedVersion]);
      device.openedVersion = device.openedVersion ? undefined : drawVersion(simulation, device);
    },
  },
  // Split.
  {
    weight: 1,
    run: (simulation, device) =>
      saveEdits(simulation, device, [drawVersion(simulation, device), createCompartment(simulation)]),
  },
  // Merge, or an edit of a shared boundary.
  {
    weight: 3,
    run(simulation, device) {
      const versions = [...new Set([drawVersion(simulation, device), drawVersion(simulation, device)])];
      saveEdits(simulation, device, versions, simulation.scheduler.drawInteger(2) === 0);
    },
  },
  { weight: 3, run: ({ scheduler }, { services }) => services.network.setConnected(scheduler.drawInteger(5) < 3) },
  { weight: 1, run: ({ scheduler }, device) => (device.clockErrorMs = (scheduler.drawInteger(3) - 1) * YEAR_MS) },
  { weight: 3, run: ({ scheduler }, device) => (device.writesUntilRestart = scheduler.drawInteger(6)) },
  { weight: 2, run: (_world, { store }) => void store.dispatch(syncImmediately()) },
  { weight: 1, run: (_world, device) => void device.store.dispatch(retryRejectedGroups(listGroupIds(device))) },
].flatMap(({ weight, run }) => Array(weight).fill(run));

export function runUserAction(simulation, device) {
  simulation.scheduler.drawItem(ACTIONS)(simulation, device);
}
