import type { EditableEntity, RecordEdit } from '@latvus/domain/records/entities.ts';
import { getPhotoKeys, getPropertyId } from '@latvus/domain/records/entityAccess.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import { waitForDelay } from '../../services/api/runtime.ts';
import type { ChangeGroup, Entry } from '../../services/storage/storageFormat.ts';
import { createChangeGroup, mergeRejectedGroups } from '../../services/sync/queue/changeGroups.ts';
import { addChangedFields, type EditOptions, prepareEdits, type QueuedEdit } from '../../services/sync/queue/prepareEdits.ts';
import { getChangedRecord } from '../../services/sync/queue/recordKeys.ts';
import { type AccountStorage, requireAccount } from '../../services/sync/state/accountStorage.ts';
import { writeGroups } from '../../services/sync/writeGroups.ts';
import { selectRecordVersion } from './recordSelectors.ts';
import { selectUser } from '../core/sessionSelectors.ts';
import type { AppThunk } from '../core/storeTypes.ts';

const IMPORT_BATCH_SIZE = 250;

type SaveProgressListener = (savedCount: number, totalCount: number) => void;

/** Validates `edits` against the visible records and returns their group, which is not yet stored. */
function prepareGroup(account: AccountStorage, edits: readonly QueuedEdit[]): AppThunk<ChangeGroup> {
  return (_dispatch, getState, { services, clock }) => {
    // The server assigns authorship; these values are shown until it has.
    const updatedBy = selectUser(getState())?.id ?? null;
    const authoredEdits = edits.map(({ record, ...edit }) => {
      const authorship =
        'createdBy' in record ? { updatedBy, createdBy: record.createdBy ?? updatedBy } : { updatedBy };
      return { ...edit, record: { ...record, ...authorship } } as QueuedEdit;
    });
    const prepared = prepareEdits(authoredEdits, account.getData().view, clock.now().getTime());
    return createChangeGroup(prepared, account.allocateSequence(), services.createId);
  };
}

/** Runs `saveEdits` in the save queue, with the properties of `edits` loaded for the rules that span records. */
function enqueueEdits<Result>(
  account: AccountStorage,
  edits: readonly RecordEdit[],
  saveEdits: () => Promise<Result>,
): Promise<Result> {
  const propertyIds = [...new Set(edits.flatMap((edit) => getPropertyId(edit) ?? []))];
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
  return async (dispatch, _getState, { session, services }) => {
    if (edits.length === 0) return [];
    const account = requireAccount(session);
    return enqueueEdits(account, edits, async () => {
      const { view, queueIndex } = account.getData();
      const merged = mergeRejectedGroups(addChangedFields(edits, view, options), queueIndex, view);
      const group = dispatch(prepareGroup(account, merged.edits));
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

/** Saves each of `edits` as its own group. Nothing is saved unless all are valid. */
export function saveSeparately(
  edits: readonly RecordEdit[],
  { kind, onProgress }: { kind?: 'import' | 'creation'; onProgress?: SaveProgressListener } = {},
): AppThunk {
  return async (dispatch, _getState, { session, runtime }) => {
    const account = requireAccount(session);
    await enqueueEdits(account, edits, async () => {
      const groupBatches = [];
      for (const batch of splitIntoBatches(edits, IMPORT_BATCH_SIZE)) {
        const queuedEdits = addChangedFields(batch, account.getData().view, { kind });
        groupBatches.push(queuedEdits.map((edit) => dispatch(prepareGroup(account, [edit]))));
        await waitForDelay(runtime, 0);
      }
      let savedCount = 0;
      for (const groups of groupBatches) {
        await writeGroups(account, groups);
        savedCount += groups.length;
        onProgress?.(savedCount, edits.length);
      }
    });
    session.engine?.requestSend();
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
