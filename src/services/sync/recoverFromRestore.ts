import type { EntityRecord, RecordEdit } from '@latvus/domain/records/entities.ts';
import { getPhotoKeys } from '@latvus/domain/records/entityAccess.ts';

import type { Entry } from '../storage/storageFormat.ts';
import { getPhotoPath } from '../storage/storagePaths.ts';
import { getRecordKey } from './queue/recordKeys.ts';
import { createRecoveryGroup } from './queue/recoveryGroups.ts';
import type { EngineContext } from './engineTypes.ts';
import { writeGroups } from './writeGroups.ts';

/** The backup may lack the photos of `records`. Uploading a key that the server knows is harmless. */
async function requeuePhotos({ account, services }: EngineContext, records: Iterable<EntityRecord>): Promise<void> {
  const entries: Entry<'photos'>[] = [];
  for (const { record } of records) {
    for (const key of getPhotoKeys(record)) {
      if (!(await services.files.hasFile(getPhotoPath(account.directory, key)))) continue;
      entries.push([
        key,
        { key, mimeType: 'image/jpeg', storedAt: record.updatedAt, recordId: record.id, rejectionMessage: null },
      ]);
    }
  }
  await account.writeEntries('photos', entries);
}

/**
 * Queues the cached versions that a restored database lacks, and then replaces the cache by `restoredRecords`.
 * Idempotent, because it is repeated if the app restarts before the new epoch is stored.
 */
export function recoverFromRestore(context: EngineContext, restoredRecords: readonly EntityRecord[]): Promise<void> {
  const { account, userId } = context;
  return account.enqueueMerge(async () => {
    const { records, groups } = account.getData();
    const restoredByKey = new Map(restoredRecords.map((item) => [getRecordKey(item.entity, item.record.id), item]));
    const queuedChangeIds = new Set([...groups.values()].flatMap(({ changes }) => changes.map(({ id }) => id)));
    const changedRecords = records.filter(
      ({ record }, recordKey) => record.serverUpdatedAt !== restoredByKey.get(recordKey)?.record.serverUpdatedAt,
    );
    const recoveryGroups = [...changedRecords]
      .flatMap(([recordKey, cached]) => {
        if (cached.entity === 'mapLayer') return [];
        return createRecoveryGroup(cached, restoredByKey.get(recordKey) as RecordEdit | undefined, userId) ?? [];
      })
      .filter(({ id }) => !queuedChangeIds.has(id));

    await requeuePhotos(context, changedRecords.values());
    await writeGroups(account, recoveryGroups);
    await account.removeEntries(
      'records',
      [...records.keys()].filter((recordKey) => !restoredByKey.has(recordKey)),
    );
    await account.writeEntries('records', [...restoredByKey]);
  });
}
