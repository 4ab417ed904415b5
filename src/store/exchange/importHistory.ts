import { z } from 'zod';

import {
  createUndoEntry,
  type ImportEdit,
  planImportUndo,
  type UndoEntry,
  type UndoPlan,
} from '@latvus/domain/imports/plan/importUndo.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { getPhotoKeys, getPropertyId, PROPERTY_ENTITIES } from '@latvus/domain/records/entityAccess.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import { IMPORT_UNDO_PREFIX } from '../../services/storage/storageFormat.ts';
import { requireAccount } from '../../services/sync/state/accountStorage.ts';
import {
  appendToStoredList,
  clearStoredList,
  defineStoredList,
  selectStoredList,
  type StoredList,
} from '../core/storedLists.ts';
import { defineStoredValue, selectStoredValue, setStoredValue, type StoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { selectEntityRecords, selectPropertyRecords, selectRecord } from '../records/recordSelectors.ts';
import { importRecords } from '../records/recordThunks.ts';

/** Keeps a stored chunk far below Android's row limit, also when each entry holds a replaced boundary. */
const ENTRY_BATCH_SIZE = 100;

const lastImportSchema = z
  .object({ fileName: z.string(), importedAt: z.string(), propertyIds: z.array(z.string()) })
  .nullable();
type LastImport = z.output<typeof lastImportSchema>;

function defineLastImport(propertyId: string): StoredValue<LastImport> {
  return defineStoredValue(`lastImport/${propertyId}`, null, lastImportSchema);
}

function defineUndoEntries(propertyId: string): StoredList<UndoEntry> {
  return defineStoredList(IMPORT_UNDO_PREFIX + propertyId);
}

/** The last import that this phone started from the property and has not undone. */
export function selectLastImport(state: RootState, propertyId: string): LastImport {
  return selectStoredValue(state, defineLastImport(propertyId));
}

function clearLastImport(propertyId: string): AppThunk {
  return async (dispatch) => {
    await dispatch(setStoredValue(defineLastImport(propertyId), null));
    await dispatch(clearStoredList(defineUndoEntries(propertyId)));
  };
}

/** The undo entries are stored first, so that an import that was interrupted can be undone too. */
export function saveImport(
  propertyId: string,
  fileName: string,
  edits: readonly ImportEdit[],
  onProgress?: (savedCount: number) => void,
): AppThunk {
  return async (dispatch, _getState, { clock }) => {
    await dispatch(clearLastImport(propertyId));
    for (const batch of splitIntoBatches(edits, ENTRY_BATCH_SIZE)) {
      await dispatch(appendToStoredList(defineUndoEntries(propertyId), batch.map(createUndoEntry)));
    }
    const propertyIds = [...new Set(edits.flatMap((edit) => getPropertyId(edit) ?? []))];
    const lastImport = { fileName, importedAt: clock.now().toISOString(), propertyIds };
    await dispatch(setStoredValue(defineLastImport(propertyId), lastImport));
    await dispatch(
      importRecords(
        edits.map(({ entity, record }) => ({ entity, record }) as RecordEdit),
        onProgress,
      ),
    );
  };
}

function selectUndoPlan(state: RootState, propertyId: string): UndoPlan {
  const { propertyIds = [], importedAt = '' } = selectLastImport(state, propertyId) ?? {};
  const references = propertyIds
    .flatMap((id) => selectEntityRecords(state, PROPERTY_ENTITIES, id))
    .flatMap(({ record }) =>
      [
        record.propertyId,
        'compartmentId' in record ? record.compartmentId : [],
        'compartmentIds' in record ? record.compartmentIds : [],
      ]
        .flat()
        .map((parentId) => ({ parentId, id: record.id })),
    );
  const referencesByParent = groupByKey(references, ({ parentId }) => parentId);
  return planImportUndo(selectStoredList(state, defineUndoEntries(propertyId)), {
    findRecord: ({ entity, id }) => selectRecord(state, entity, id),
    listDependentIds: (record) => [
      ...getPhotoKeys(record),
      ...(referencesByParent.get(record.id) ?? []).map(({ id }) => id),
    ],
    laterCompartments: propertyIds
      .flatMap((id) => selectPropertyRecords(state, 'compartment', id))
      .filter(({ updatedAt }) => updatedAt >= importedAt),
  });
}

/** An import can have created properties whose records are no longer in memory. */
function loadUndoPlan(propertyId: string): AppThunk<Promise<UndoPlan>> {
  return (_dispatch, getState, { session }) => {
    const propertyIds = selectLastImport(getState(), propertyId)?.propertyIds ?? [];
    return requireAccount(session).runWithProperties(propertyIds, async () => selectUndoPlan(getState(), propertyId));
  };
}

export function countUndoEdits(propertyId: string): AppThunk<Promise<{ revertedCount: number; keptCount: number }>> {
  return async (dispatch) => {
    const { edits, keptCount } = await dispatch(loadUndoPlan(propertyId));
    return { revertedCount: edits.length, keptCount };
  };
}

export function undoLastImport(propertyId: string): AppThunk {
  return async (dispatch) => {
    const { edits } = await dispatch(loadUndoPlan(propertyId));
    await dispatch(importRecords(edits));
    await dispatch(clearLastImport(propertyId));
  };
}
