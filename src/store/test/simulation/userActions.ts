import { createMergedCompartment, createMergeEdits } from '@latvus/domain/compartments/mergeCompartments.ts';
import { splitCompartment } from '@latvus/domain/compartments/splitCompartment.ts';
import { hasEqualValues, selectFieldGroups } from '@latvus/domain/sync/fieldGroups.ts';

import { selectRelinkableRecords } from '../../compartments/boundaryThunks.ts';
import { createRestoringEdit, restoreLostValues, selectCanRestore } from '../../records/noticeThunks.ts';
import { saveRecords } from '../../records/recordThunks.ts';
import { selectNoticeGroups } from '../../records/syncSelectors.ts';
import { retryRejectedGroups, syncImmediately } from '../../records/syncThunks.ts';
import { createSplitLine, createStripPolygon, getLongitude, getStepRange } from './landStrip.ts';

const YEAR_MS = 365 * 24 * 3600 * 1000;
// About 0.03 ha.
const MIN_WIDTH_STEPS = 500;
const DETAIL_FIELDS = ['note', 'ageYears', 'volumeM3Ha'];

export function listVisibleVersions(device) {
  const versions = [...(device.store.getState().data.view.get('compartment')?.values() ?? [])];
  return versions.sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function listGroupIds(device) {
  return [...device.store.getState().data.groups.keys()];
}

/** Identifies the value of `field` in `record`, on the server and on all devices. */
export function getValueKey(record, field) {
  return `${record.id} ${field} ${field === 'geometry' ? getStepRange(record) : record[field]}`;
}

/** Notes each value that `save` writes, and each that its author had in `seenVersions` and so replaces knowingly. */
function logSave(
  { server, savedValues, replacedValueKeys, statistics },
  device,
  counterName,
  records,
  seenVersions,
  save,
) {
  const values = records.flatMap((record) =>
    [...DETAIL_FIELDS, 'geometry', 'deleted'].flatMap((field) => {
      const seen = seenVersions.find(({ id }) => id === record.id);
      const key = getValueKey(record, field);
      const isChanged = seen ? key !== getValueKey(seen, field) : field === 'geometry' && !record.deleted;
      // Restore must tell the authors whom it overwrites.
      if (seen && (isChanged || record.deleted) && counterName !== 'restores')
        replacedValueKeys.add(getValueKey(seen, field));
      // A merge can save the value that it saw with a new date, and so takes the place of that value's author.
      const [group = [field]] = selectFieldGroups('compartment', [field]);
      const isRedated =
        counterName === 'merges' && !isChanged && !record.deleted && !hasEqualValues(group, record, seen);
      for (const { id } of isRedated ? server.members : [])
        if (id !== device.member.id) replacedValueKeys.add(id + key);
      return isChanged || isRedated ? { key, userId: device.member.id } : [];
    }),
  );
  device.store.dispatch(save).then(
    () => {
      savedValues.push(...values);
      statistics[counterName]++;
    },
    (error) => error.code === 'noticesMissing' || device.recordedErrors.push(error),
  );
}

function saveCompartments(simulation, device, counterName, records, seenVersions = listVisibleVersions(device)) {
  const edits = records.map((record) => ({ entity: 'compartment', record }));
  logSave(simulation, device, counterName, records, seenVersions, saveRecords(edits));
}

function drawCompartment({ scheduler }, device) {
  return scheduler.drawItem(listVisibleVersions(device).filter(({ deleted }) => !deleted));
}

function findEastNeighbour(device, compartment) {
  return listVisibleVersions(device).find(
    (other) => !other.deleted && getStepRange(other)[0] === getStepRange(compartment)[1],
  );
}

/** Undefined if the range is too narrow for two compartments. One in three is the middle, so that users draw equal edges. */
function drawLongitude({ scheduler }, westStep, eastStep) {
  const stepCount = eastStep - westStep - 2 * MIN_WIDTH_STEPS;
  if (stepCount <= 0) return undefined;
  const offset = scheduler.drawInteger(stepCount);
  return getLongitude(westStep + MIN_WIDTH_STEPS + (offset % 3 === 0 ? Math.floor(stepCount / 2) : offset));
}

/** A value for one field that no other edit has. */
function drawDetail(simulation) {
  const field = simulation.scheduler.drawItem(DETAIL_FIELDS);
  const value = 1000 + 10 * ++simulation.editCount;
  return { [field]: field === 'note' ? `edit ${value}` : value };
}

function editDetails(simulation, device, compartment) {
  saveCompartments(simulation, device, 'detailEdits', [{ ...compartment, ...drawDetail(simulation) }]);
}

/** Opens a form, or saves the open one as applyFormChanges does: onto the current version, with the opened one as base. */
function toggleForm(simulation, device, compartment) {
  const opened = device.openedVersion;
  device.openedVersion = opened ? undefined : compartment;
  const current = listVisibleVersions(device).find(({ id }) => id === opened?.id);
  if (!current) return;
  const detail = drawDetail(simulation);
  const [field] = Object.keys(detail);
  const record = { ...current, ...detail, deleted: false, changeId: opened.changeId };
  saveCompartments(simulation, device, 'detailEdits', [record], [{ ...current, [field]: opened[field] }]);
}

function splitInTwo(simulation, device, compartment) {
  const { scheduler, propertyId } = simulation;
  const longitude = drawLongitude(simulation, ...getStepRange(compartment));
  if (!longitude) return;
  const records = selectRelinkableRecords(device.store.getState(), propertyId);
  const edits = splitCompartment(
    compartment,
    createSplitLine(longitude),
    records,
    scheduler.createId,
    new Date(scheduler.timeMs),
  );
  saveCompartments(
    simulation,
    device,
    'splits',
    edits.map(({ record }) => record),
  );
}

function mergeWithNeighbour(simulation, device, compartment) {
  const parts = [compartment, findEastNeighbour(device, compartment)];
  if (!parts[1]) return;
  const now = new Date(simulation.scheduler.timeMs);
  const records = selectRelinkableRecords(device.store.getState(), simulation.propertyId);
  const edits = createMergeEdits(createMergedCompartment(parts, [], now), parts, records, now);
  saveCompartments(
    simulation,
    device,
    'merges',
    edits.map(({ record }) => record),
  );
}

function moveSharedEdge(simulation, device, compartment) {
  const neighbour = findEastNeighbour(device, compartment);
  if (!neighbour) return;
  const [westStep, eastStep] = [getStepRange(compartment)[0], getStepRange(neighbour)[1]];
  const longitude = drawLongitude(simulation, westStep, eastStep);
  if (!longitude) return;
  saveCompartments(simulation, device, 'sharedEdges', [
    { ...compartment, geometry: createStripPolygon(getLongitude(westStep), longitude) },
    { ...neighbour, geometry: createStripPolygon(longitude, getLongitude(eastStep)) },
  ]);
}

function deleteCompartment(simulation, device, compartment) {
  simulation.deletedIds.add(compartment.id);
  saveCompartments(simulation, device, 'deletes', [{ ...compartment, deleted: true }]);
}

export function restoreNotice(simulation, device) {
  const state = device.store.getState();
  const groups = selectNoticeGroups(state).filter((group) => !group[0].isRestored && selectCanRestore(state, group));
  // Notice ids are not seeded, so the order must not depend on them.
  const getSortKey = ({ createdAt, recordId, overwrittenRecord, lostFields }) =>
    [createdAt, recordId, overwrittenRecord.changeId, lostFields].join();
  const compareNotices = (first, second) => getSortKey(first).localeCompare(getSortKey(second));
  const sortedGroups = groups
    .map((group) => group.toSorted(compareNotices))
    .sort(([first], [second]) => compareNotices(first, second));
  const notices = simulation.scheduler.drawItem(sortedGroups);
  if (!notices) return;
  const records = notices.map((notice) => createRestoringEdit(state, notice).record);
  logSave(simulation, device, 'restores', records, listVisibleVersions(device), restoreLostValues(notices));
}

function withCompartment(editCompartment) {
  return (simulation, device) => {
    const compartment = drawCompartment(simulation, device);
    if (compartment) editCompartment(simulation, device, compartment);
  };
}

const ACTIONS = [
  { weight: 5, run: withCompartment(editDetails) },
  { weight: 3, run: withCompartment(toggleForm) },
  { weight: 2, run: withCompartment(splitInTwo) },
  { weight: 2, run: withCompartment(mergeWithNeighbour) },
  { weight: 3, run: withCompartment(moveSharedEdge) },
  { weight: 1, run: withCompartment(deleteCompartment) },
  { weight: 3, run: restoreNotice },
  { weight: 3, run: ({ scheduler }, { services }) => services.network.setConnected(scheduler.drawInteger(5) < 3) },
  { weight: 1, run: ({ scheduler }, device) => (device.clockErrorMs = (scheduler.drawInteger(3) - 1) * YEAR_MS) },
  { weight: 3, run: ({ scheduler }, device) => (device.writesUntilRestart = scheduler.drawInteger(6)) },
  { weight: 2, run: (_simulation, { store }) => void store.dispatch(syncImmediately()) },
  { weight: 1, run: (_simulation, device) => void device.store.dispatch(retryRejectedGroups(listGroupIds(device))) },
].flatMap(({ weight, run }) => Array(weight).fill(run));

export function runUserAction(simulation, device) {
  simulation.scheduler.drawItem(ACTIONS)(simulation, device);
}
