import assert from 'node:assert/strict';

import { isMergedAway } from '@latvus/domain/sync/recordHistory.ts';

import { getStepRange, STEP_COUNT } from './landStrip.ts';
import { getValueKey, listVisibleVersions } from './userActions.ts';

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
    const expectedIds = overwriteNotices.map(({ id }) => id).sort();
    assert.deepEqual(
      // A phone keeps the notices that a database restore has lost.
      [...getData(device).notices.keys()].filter((id) => !server.isRestored || expectedIds.includes(id)).sort(),
      expectedIds,
      'A notice was not delivered',
    );
  }
}

/** Every saved value is current, was replaced by someone who saw it, is in a notice to its author, or was rejected. */
export async function assertNoLostValues({ server, devices, savedValues, replacedValueKeys }) {
  const retainedKeys = new Set(replacedValueKeys);
  const addValues = (record, fields, prefix = '') =>
    fields.forEach((field) => retainedKeys.add(prefix + getValueKey(record, field)));
  for (const record of await readServerCompartments(server))
    addValues(record, record.deleted ? ['deleted'] : Object.keys(record));
  for (const { userId, notice } of server.issuedNotices) addValues(notice.overwrittenRecord, notice.lostFields, userId);
  for (const device of devices) {
    const rejectedGroups = [...getData(device).groups.values()].filter(({ rejectionMessage }) => rejectionMessage);
    for (const { payload } of rejectedGroups.flatMap(({ changes }) => changes))
      addValues(payload, Object.keys(payload), device.member.id);
  }
  const lostValue = savedValues.find(({ key, userId }) => !retainedKeys.has(key) && !retainedKeys.has(userId + key));
  assert.equal(lostValue, undefined, `A value was lost: ${lostValue?.key}`);
}

/** Null if `compartments`, with those that a user deleted, cover the strip exactly once; otherwise their ranges. */
function findLandError(compartments, deletedIds) {
  const ranges = compartments
    .filter((compartment) => !compartment.deleted || (deletedIds.has(compartment.id) && !isMergedAway(compartment)))
    .map(getStepRange)
    .sort(([first], [second]) => first - second);
  const isIntact = [...ranges, [STEP_COUNT]].every(([west], index) => west === (ranges[index - 1]?.[1] ?? 0));
  return isIntact ? null : ranges.join(' ');
}

export async function assertLandIsIntact({ server, deletedIds }) {
  const landError = findLandError(await readServerCompartments(server), deletedIds);
  assert.equal(landError, null, `Land was lost or counted twice: ${landError}`);
}
