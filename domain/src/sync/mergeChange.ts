import { z } from 'zod';

import type { Compartment } from '../records/compartment.ts';
import type { RecordEdit } from '../records/entities.ts';
import { type FieldValues, getDefinition, getPhotoKeys } from '../records/entityAccess.ts';
import type { FieldVersion, FieldVersions } from '../records/fieldVersion.ts';
import { hasAbsorbedSince } from '../timber/layoutHistory.ts';
import { hasPrecedence } from './analyzeChange.ts';
import type { AnalyzedChange, Loss } from './conflictTypes.ts';
import {
  DELETION_GROUP,
  type FieldGroup,
  hasEqualValues,
  listFieldGroups,
  pickFields,
  selectFieldGroups,
  SHAPE_FIELDS,
} from './fieldGroups.ts';
import { attributeToChange, createLosses, listAuthoredGroups } from './losses.ts';
import {
  addCoauthor,
  type EditableRecord,
  getFieldVersion,
  getFieldVersions,
  getRecordVersion,
  hasSeenWrite,
} from './recordHistory.ts';
import { isLaterVersion } from './resolveConflict.ts';

export interface MergeOptions {
  /** The change is one of several, which all lose if it loses a conflict of geometries. */
  isGrouped?: boolean;
  /** The compartment has the boundary, and the existence, that the change was made on. */
  hasSeenShape?: boolean;
  /** The change deletes a compartment because this one takes over its land. */
  mergedIntoId?: string;
}

export interface MergeResult {
  /** Set when nothing of the change, or of its group, may apply. */
  defeatedBy?: FieldVersion;
  /** The values to write. */
  values: FieldValues;
  /** All of the record's field versions after the write. */
  versions: FieldVersions;
  losses: Loss[];
  /** Whether a value of the change itself is among the losses. */
  hasLostValues: boolean;
}

interface Merge extends MergeOptions, MergeResult {
  change: AnalyzedChange;
  stored: RecordEdit;
  sequence: number;
}

function isSeen({ change, stored, hasSeenShape }: Merge, name: string): boolean {
  return (
    (hasSeenShape && SHAPE_FIELDS.includes(name)) || hasSeenWrite(change.seen, getFieldVersion(stored.record, name))
  );
}

function createVersion({ change: { record, kind }, sequence }: Merge, name: string): FieldVersion {
  return {
    ...getFieldVersion(record, name),
    sequence,
    ...((kind === 'import' || kind === 'link') && { origin: kind }),
  };
}

function doesWin({ change, stored }: Merge, incoming: FieldVersion, current: FieldVersion): boolean {
  return change.winsWhole ?? (hasPrecedence(change, stored.record) || isLaterVersion(incoming, current));
}

/** A volume of only one part loses to that of a merge, whatever the times. Undefined for any other conflict. */
function doesWinByMerge({ change, stored }: Merge, name: string): boolean | undefined {
  if (change.entity !== 'compartment' || name !== 'volumeM3Ha' || change.winsWhole !== undefined) return undefined;
  const current = stored.record as Compartment;
  if (change.fields.includes('geometry')) return hasAbsorbedSince(change.record, current) || undefined;
  return hasAbsorbedSince(current, change.record) ? false : undefined;
}

function writeValues(merge: Merge, name: string, values: FieldValues, version: FieldVersion): void {
  // A time never decreases, or an edit from a slow clock would lose to edits older than the value that it replaced.
  const { updatedAt } = getFieldVersion(merge.stored.record, name);
  merge.versions[name] = updatedAt > version.updatedAt ? { ...version, updatedAt } : version;
  Object.assign(merge.values, values);
}

/** A side effect is noted beside the group's version, so that it neither wins a conflict nor hides the group's author. */
function getSideEffectKey([name]: FieldGroup): string {
  return `${name}:sideEffect`;
}

/** Tells the author of a side effect, such as an export, that the values which it used are no longer current. */
function outdateSideEffect(merge: Merge, group: FieldGroup, winner: FieldVersion, sharedFields?: FieldGroup): void {
  const version: FieldVersion | undefined = merge.versions[getSideEffectKey(group)];
  delete merge.versions[getSideEffectKey(group)];
  if (!version || hasSeenWrite(merge.change.seen, version)) return;
  const exported = {
    ...merge.stored,
    record: { ...merge.stored.record, fieldVersions: { '*': version } },
  } as RecordEdit;
  merge.losses.push(
    ...createLosses(exported, [group], winner, sharedFields).map((loss) => ({ ...loss, isSideEffect: true })),
  );
}

/** Returns the deletion if it stands. */
function mergeRevival(merge: Merge): FieldVersion | undefined {
  const { change, stored } = merge;
  const [incoming, deletion] = [createVersion(merge, 'deleted'), getFieldVersion(stored.record, 'deleted')];
  const isUserEdit = change.kind === null || change.kind === 'recovery' || change.kind === 'creation';
  if (!isUserEdit || (deletion.mergedIntoId && !merge.hasSeenShape)) return deletion;
  if (!isSeen(merge, 'deleted')) {
    if (!doesWin(merge, getRecordVersion(change.record), deletion)) return deletion;
    merge.losses.push(...createLosses(stored, [DELETION_GROUP], incoming));
  } else if (deletion.coauthorIds && !hasSeenWrite(change.seen, deletion)) {
    // A reinstated split brings back a part that somebody had deleted while it was gone.
    const losses = createLosses(stored, [DELETION_GROUP], incoming);
    merge.losses.push(...losses.filter(({ record }) => deletion.coauthorIds?.includes(record.updatedBy ?? '')));
  }
  writeValues(merge, 'deleted', { deleted: false }, incoming);
  return undefined;
}

/** A delete conflicts with every value that its author had not seen. Returns the value that prevents it, if one does. */
function mergeDeletion(merge: Merge): FieldVersion | undefined {
  const { stored } = merge;
  const incoming = { mergedIntoId: merge.mergedIntoId, ...createVersion(merge, 'deleted') };
  const unseenGroups = listAuthoredGroups(stored, (_version, name) => !isSeen(merge, name));
  if (merge.versions.deleted && !isSeen(merge, 'deleted')) unseenGroups.push(DELETION_GROUP);
  const laterVersion = unseenGroups
    .map(([name]) => getFieldVersion(stored.record, name))
    .find((version) => !version.origin && !doesWin(merge, incoming, version));
  if (laterVersion && !incoming.mergedIntoId) return laterVersion;
  merge.losses.push(...createLosses(stored, unseenGroups, incoming, DELETION_GROUP));
  for (const group of listFieldGroups(stored.entity)) outdateSideEffect(merge, group, incoming, DELETION_GROUP);
  writeValues(merge, 'deleted', { deleted: true }, incoming);
  return undefined;
}

/** Two users who save the same value have no conflict, and are both told if a third replaces it. */
function noteEqualValue(merge: Merge, name: string): void {
  const [incoming, current] = [createVersion(merge, name), getFieldVersion(merge.stored.record, name)];
  if (merge.change.winsWhole !== undefined || isSeen(merge, name)) return;
  merge.versions[name] = addCoauthor(current, incoming);
}

/** Returns the stored version that defeats the change, if one does. */
function mergeExistence(merge: Merge): FieldVersion | undefined {
  const { change, stored } = merge;
  if (!change.record.deleted) return stored.record.deleted ? mergeRevival(merge) : undefined;
  if (!change.fields.includes('deleted')) return undefined;
  if (!stored.record.deleted) return mergeDeletion(merge);
  // A recovered deletion differs from the stored one in whether the land went to another compartment.
  if (change.kind === 'recovery') writeValues(merge, 'deleted', { deleted: true }, createVersion(merge, 'deleted'));
  else noteEqualValue(merge, 'deleted');
  return undefined;
}

/** Returns false if the united list would be longer than the schema allows. */
function unitePhotos(merge: Merge, incoming: FieldVersion): boolean {
  const { change, stored } = merge;
  const photoKeys = [...new Set([...getPhotoKeys(stored.record), ...getPhotoKeys(change.record)])];
  if (!z.safeParse(getDefinition(stored.entity).schema.shape.photoKeys, photoKeys).success) return false;
  // Neither author has seen the united list, so it must not count as either one's own write.
  writeValues(merge, 'photoKeys', { photoKeys }, { ...incoming, changeId: `united.${merge.sequence}` });
  return true;
}

/** Returns the stored value's version if it defeats the whole change. */
function mergeFieldGroup(merge: Merge, group: FieldGroup): FieldVersion | undefined {
  const { change, stored } = merge;
  const [name] = group;
  const [incoming, current] = [createVersion(merge, name), getFieldVersion(stored.record, name)];
  const isEqual = hasEqualValues(group, change.record, stored.record);
  const isConflict = !isEqual && !isSeen(merge, name);
  const isWhole = change.winsWhole !== undefined;

  if (change.kind === 'sideEffect') {
    if (isConflict) return current;
    Object.assign(merge.values, pickFields(change.record, group));
    merge.versions[getSideEffectKey(group)] = incoming;
  } else if (isEqual) {
    noteEqualValue(merge, name);
  } else if (isConflict && !isWhole && name === 'photoKeys' && unitePhotos(merge, incoming)) {
    return undefined;
  } else if (isConflict && !(doesWinByMerge(merge, name) ?? doesWin(merge, incoming, current))) {
    if (merge.isGrouped && group.includes(getDefinition(stored.entity).geometryField ?? '')) return current;
    merge.losses.push(...attributeToChange(createLosses(change, [group], current), change));
    merge.hasLostValues = true;
  } else {
    if (isConflict) merge.losses.push(...createLosses(stored, [group], incoming));
    outdateSideEffect(merge, group, incoming);
    writeValues(merge, name, pickFields(change.record, group), incoming);
  }
  return undefined;
}

/**
 * The conflict rule for one record. A changed field conflicts only if someone has given it another value that the
 * author had not seen; then the later value wins, and the other fields apply all the same.
 */
export function mergeChange(
  change: AnalyzedChange,
  record: EditableRecord,
  sequence: number,
  options: MergeOptions,
): MergeResult {
  const merge: Merge = {
    ...options,
    change,
    stored: { entity: change.entity, record } as RecordEdit,
    sequence,
    values: {},
    versions: getFieldVersions(record),
    losses: [],
    hasLostValues: false,
  };
  merge.defeatedBy = change.winsWhole === false ? getRecordVersion(record) : mergeExistence(merge);
  for (const group of selectFieldGroups(change.entity, change.fields))
    merge.defeatedBy ??= mergeFieldGroup(merge, group);
  return merge;
}
