import type { EditableEntity, RecordEdit } from '@latvus/domain/records/entities.ts';
import { getPhotoKeys, getPropertyId } from '@latvus/domain/records/entityAccess.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import { waitForDelay } from '../../services/api/runtime.ts';
import type { ChangeGroup, Entry } from '../../services/storage/storageFormat.ts';
import { createChangeGroup, mergeRejectedGroups } from '../../services/sync/queue/changeGroups.ts';
import {
  addChangedFields,
  type EditOptions,
  prepareEdits,
  type QueuedEdit,
} from '../../services/sync/queue/prepareEdits.ts';
import { getAffectedRecords } from '../../services/sync/queue/queueIndex.ts';
import { getChangedRecord } from '../../services/sync/queue/recordKeys.ts';
import { overlayVersions, type RecordView } from '../../services/sync/queue/recordView.ts';
import { type AccountStorage, requireAccount } from '../../services/sync/state/accountStorage.ts';
import { writeGroups } from '../../services/sync/writeGroups.ts';
import { selectRecordVersion } from './recordSelectors.ts';
import { selectUser } from '../core/sessionSelectors.ts';
import type { AppThunk } from '../core/storeTypes.ts';

const GROUP_BATCH_SIZE = 250;

type SaveProgressListener = (savedCount: number, totalCount: number) => void;

interface SaveGroupsOptions {
  kind?: 'import' | 'creation';
  onProgress?: SaveProgressListener;
  /** When a write fails after others have succeeded, resolves to the groups of those instead of rejecting. */
  isPartialAllowed?: boolean;
}

/** Validates `edits` against `view` and returns their group, which is not yet stored. */
function prepareGroup(account: AccountStorage, edits: readonly QueuedEdit[], view: RecordView): AppThunk<ChangeGroup> {
  return (_dispatch, getState, { services, clock }) => {
    // The server assigns authorship; these values are shown until it has.
    const updatedBy = selectUser(getState())?.id ?? null;
    const authoredEdits = edits.map(({ record, ...edit }) => {
      const authorship =
        'createdBy' in record ? { updatedBy, createdBy: record.createdBy ?? updatedBy } : { updatedBy };
      return { ...edit, record: { ...record, ...authorship } } as QueuedEdit;
    });
    const prepared = prepareEdits(authoredEdits, view, clock.now().getTime());
    return createChangeGroup(prepared, account.allocateSequence(), services.createId);
  };
}

function listPropertyIds(edits: readonly RecordEdit[]): string[] {
  return [...new Set(edits.flatMap((edit) => getPropertyId(edit) ?? []))];
}

/** Runs `saveEdits` in the save queue, with `propertyIds` loaded for the rules that span records. */
function enqueueEdits<Result>(
  account: AccountStorage,
  propertyIds: readonly string[],
  saveEdits: () => Promise<Result>,
): Promise<Result> {
  return account.enqueueSave(() => account.runWithProperties(propertyIds, saveEdits));
}

function assignPhotos(account: AccountStorage, edits: readonly RecordEdit[]): Promise<void> {
  const { photos } = account.getData();
  const entries = edits.flatMap(({ record }) =>
    getPhotoKeys(record).flatMap((key): Entry<'photos'>[] => {
      const photo = photos.get(key);
      return photo && photo.recordId !== record.id ? [[key, { ...photo, recordId: record.id }]] : [];
    }),
  );
  return account.writeEntries('photos', entries);
}

/**
 * Saves `edits` as one change group, of which only the fields that differ from the visible versions count as changed.
 * Resolves to the saved versions after the durable write.
 * Rejects with RuleError or StorageError, and has then changed nothing.
 */
export function saveRecords(
  edits: readonly RecordEdit[],
  options: EditOptions<'sideEffect'> = {},
): AppThunk<Promise<RecordEdit[]>> {
  return async (dispatch, getState, { session, services }) => {
    if (edits.length === 0) return [];
    const account = requireAccount(session);
    // A colleague's values may arrive while the save waits in the queue, and must not count as changed back.
    const seenVersions = edits.flatMap(({ entity, record: { id } }) => {
      const record = selectRecordVersion(getState(), entity, id);
      return record ? ({ entity, record } as RecordEdit) : [];
    });
    return enqueueEdits(account, listPropertyIds(edits), async () => {
      const { view, queueIndex } = account.getData();
      const queuedEdits = addChangedFields(edits, overlayVersions(view, seenVersions), options);
      const merged = mergeRejectedGroups(queuedEdits, queueIndex, view);
      const group = dispatch(prepareGroup(account, merged.edits, view));
      const savedEdits = group.changes.map(getChangedRecord);
      // The photos are assigned first, so that a restart never finds a saved record whose photos are not queued.
      await assignPhotos(account, savedEdits);
      await writeGroups(account, [group]);
      await account.removeEntries('groups', merged.mergedGroupIds).catch(services.crashReporter.recordError);
      session.engine?.requestSend();
      return savedEdits;
    });
  };
}

/**
 * Saves each list that `createGroups` returns as one change group, and resolves to the saved versions. It is called in the
 * save queue with `propertyIds` loaded, and may name a record once. Nothing is saved unless all groups are valid.
 */
export function saveGroups(
  propertyIds: readonly string[],
  createGroups: () => readonly (readonly RecordEdit[])[],
  { kind, onProgress, isPartialAllowed }: SaveGroupsOptions = {},
): AppThunk<Promise<RecordEdit[][]>> {
  return async (dispatch, getState, { session, runtime, services }) => {
    const account = requireAccount(session);
    const savedGroups = await enqueueEdits(account, propertyIds, async () => {
      const { queueIndex } = account.getData();
      let { view } = account.getData();
      const groups: ChangeGroup[] = [];
      const mergedIdsByGroup: (readonly string[])[] = [];
      for (const batch of splitIntoBatches(createGroups(), GROUP_BATCH_SIZE)) {
        for (const edits of batch) {
          const merged = mergeRejectedGroups(addChangedFields(edits, view, { kind }), queueIndex, view);
          const group = dispatch(prepareGroup(account, merged.edits, view));
          // The rules must see the earlier groups: the totals of a draft follow all of its actions.
          view = overlayVersions(view, getAffectedRecords(group));
          groups.push(group);
          mergedIdsByGroup.push(merged.mergedGroupIds);
        }
        await waitForDelay(runtime, 0);
      }
      let savedCount = 0;
      for (const batch of splitIntoBatches(groups, onProgress ? GROUP_BATCH_SIZE : Infinity)) {
        try {
          await writeGroups(account, batch);
        } catch (error) {
          savedCount += batch.filter(({ id }) => getState().data.groups.has(id)).length;
          if (!isPartialAllowed || savedCount === 0) throw error;
          services.crashReporter.recordError(error);
          break;
        }
        savedCount += batch.length;
        onProgress?.(savedCount, groups.length);
      }
      const mergedGroupIds = mergedIdsByGroup.slice(0, savedCount).flat();
      await account.removeEntries('groups', mergedGroupIds).catch(services.crashReporter.recordError);
      return groups.slice(0, savedCount);
    });
    session.engine?.requestSend();
    return savedGroups.map(({ changes }) => changes.map(getChangedRecord));
  };
}

/** Saves each of `edits` as its own group. Nothing is saved unless all are valid. */
export function saveSeparately(edits: readonly RecordEdit[], options?: SaveGroupsOptions): AppThunk {
  return async (dispatch) => {
    await dispatch(saveGroups(listPropertyIds(edits), () => edits.map((edit) => [edit]), options));
  };
}

export function importRecords(edits: readonly RecordEdit[], onProgress?: SaveProgressListener): AppThunk {
  return saveSeparately(edits, { kind: 'import', onProgress });
}

/** Deletes softly. `record` is the version that the user saw, so a colleague's newer edit is a conflict. */
export function deleteRecord({ entity, record }: RecordEdit): AppThunk {
  return async (dispatch) => {
    const deletion = { entity, record: { ...record, deleted: true } } as RecordEdit;
    await dispatch(saveRecords([deletion], { changedFieldsById: { [record.id]: ['deleted'] } }));
  };
}

/** Undoes a soft delete. */
export function restoreRecord(entity: EditableEntity, id: string): AppThunk {
  return async (dispatch, getState) => {
    const record = selectRecordVersion(getState(), entity, id);
    if (record?.deleted) await dispatch(saveRecords([{ entity, record: { ...record, deleted: false } } as RecordEdit]));
  };
}
