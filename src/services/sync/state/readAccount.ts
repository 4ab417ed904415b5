import { getPropertyId } from '@latvus/domain/records/entityAccess.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { listManifestBlobs } from '../../storage/propertyChunks.ts';
import { throwWriteError } from '../../storage/StorageError.ts';
import { groupByCollection, isLoadedByProperty } from '../../storage/storageFormat.ts';
import { dataLoaded } from './dataSlice.ts';
import type { PropertyRecordStore, StorageContext } from './propertyRecordStore.ts';

/**
 * Reads everything but the properties' chunks into the state, and moves the records of storage version 1 into chunks.
 * A property's old rows are removed after its manifest is written, so an interrupted migration continues at the next
 * start, and it needs free space for only one property.
 */
export async function readAccount(
  { jsonStore, blobStore, crashReporter, dispatch }: StorageContext,
  propertyStore: PropertyRecordStore,
  rowKeys: readonly string[],
): Promise<void> {
  const { records = [], manifests = [], ...collections } = groupByCollection(await jsonStore.readAll(rowKeys));
  const usedBlobs = manifests.flatMap(([, manifest]) => listManifestBlobs(manifest));
  await blobStore.removeOrphans(rowKeys, usedBlobs).catch(crashReporter.recordError);
  dispatch(
    dataLoaded({ ...collections, manifests, records: records.filter(([, { entity }]) => !isLoadedByProperty(entity)) }),
  );

  const damagedCacheKeys = jsonStore.listDamagedKeys().filter((key) => /^(records|manifests|notices)\//.test(key));
  if (damagedCacheKeys.length > 0) {
    await propertyStore
      .rewindCursor()
      .then(() => jsonStore.removeValues(damagedCacheKeys))
      .catch(throwWriteError);
  }

  const legacyRecords = records.filter(([, { entity }]) => isLoadedByProperty(entity));
  for (const [propertyId, entries] of groupByKey(legacyRecords, ([, item]) => getPropertyId(item) as string)) {
    await propertyStore
      .writeChanges(new Map([[propertyId, entries]]), { isNewerOnly: true, isNeeded: () => false })
      .then(() => jsonStore.removeValues(entries.map(([recordKey]) => `records/${recordKey}`)))
      .catch(throwWriteError);
  }
}
