import assert from 'node:assert/strict';

import { listVisibleVersions } from './userActions.ts';

function getData(device) {
  return device.store.getState().data;
}

function sortById(items) {
  return items.toSorted((first, second) => (first.id < second.id ? -1 : 1));
}

async function readServerCompartments(server) {
  const { records } = await server.pullAllRecords();
  return sortById(records.flatMap(({ entity, record }) => (entity === 'compartment' ? record : [])));
}

/** Every device shows the server's records, and holds all of its user's notices. */
export async function assertConvergence({ server, devices }) {
  const expectedRecords = await readServerCompartments(server);
  for (const device of devices) {
    const { overwriteNotices } = await server.pullAllRecords(device.member);
    assert.deepEqual(device.recordedErrors, []);
    assert.equal(getData(device).groups.size, 0, 'The queue did not drain');
    assert.deepEqual(listVisibleVersions(device), expectedRecords, 'A device diverged from the server');
    assert.deepEqual(
      [...getData(device).notices.keys()].sort(),
      overwriteNotices.map(({ id }) => id).sort(),
      'A notice was not delivered',
    );
  }
}

/** Every saved edit is current, in a notice, in a rejected list, or the base of an edit for which this holds. */
export async function assertNoLostEdits({ server, devices, editLog }) {
  const getNote = ({ changeId }) => server.notesByChangeId.get(changeId);
  const retainedNotes = new Set((await readServerCompartments(server)).map(getNote));
  for (const { notices, groups } of devices.map(getData)) {
    for (const { overwrittenRecord } of notices.values()) retainedNotes.add(getNote(overwrittenRecord));
    for (const { changes, rejectionMessage } of groups.values()) {
      if (rejectionMessage) for (const { payload } of changes) retainedNotes.add(payload.note);
    }
  }
  for (const { note, baseNote } of editLog.toReversed()) if (retainedNotes.has(note)) retainedNotes.add(baseNote);
  const lostEdit = editLog.find(({ note, isSaved }) => isSaved && !retainedNotes.has(note));
  assert.equal(lostEdit, undefined, `${lostEdit?.note} was lost`);
}

/** If one edit of a group was applied, then so was each of the others, or a later version of it. */
export function assertAtomicGroups({ server, editLog }) {
  const committedNotes = new Set(server.appliedNotes);
  for (const { note, baseNote } of editLog.toReversed()) if (committedNotes.has(note)) committedNotes.add(baseNote);
  const appliedGroupIndexes = new Set(
    editLog.filter(({ note }) => server.appliedNotes.has(note)).map(({ groupIndex }) => groupIndex),
  );
  const omittedEdit = editLog.find(
    ({ note, groupIndex }) => appliedGroupIndexes.has(groupIndex) && !committedNotes.has(note),
  );
  assert.equal(omittedEdit, undefined, `${omittedEdit?.note} was left out of its group`);
}
