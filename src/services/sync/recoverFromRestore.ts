import type { RecoveryCheckRequest, RecoveryCheckResponse } from '@latvus/domain/api/sync.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { EntityRecord } from '@latvus/domain/records/entities.ts';
import { getPhotoKeys } from '@latvus/domain/records/entityAccess.ts';
import { findPartlyReshapedIds } from '@latvus/domain/sync/reshapeLinks.ts';

import type { Entry, SyncCursor } from '../storage/storageFormat.ts';
import { getPhotoPath } from '../storage/storagePaths.ts';
import { getRecordKey } from './queue/recordKeys.ts';
import { createRecoveryGroups, type LostVersion } from './queue/recoveryGroups.ts';
import type { EngineContext } from './engineTypes.ts';
import { writeGroups } from './writeGroups.ts';

/** The photos of `records` whose files are on this phone. */
async function listHeldPhotos(
  { account, services }: EngineContext,
  records: Iterable<EntityRecord>,
): Promise<Entry<'photos'>[]> {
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
  return entries;
}

/**
 * Asks the server of `databaseEpoch` what it has lost, and queues the photos among that. Resolves to whether it has
 * every cached record, as it has after a crash of PostgreSQL.
 */
export async function checkServerData(
  context: EngineContext,
  cursor: SyncCursor,
  databaseEpoch: string,
  signal: AbortSignal,
): Promise<boolean> {
  const { account, apiClient } = context;
  const { records } = account.getData();
  const photos = await listHeldPhotos(context, records.values());
  const body: RecoveryCheckRequest = {
    // Push replies and the socket deliver versions that are newer than the cursor.
    latestServerUpdatedAt: records.reduce(
      (latest, { record: { serverUpdatedAt } }) =>
        serverUpdatedAt && serverUpdatedAt > latest ? serverUpdatedAt : latest,
      cursor.since,
    ),
    photoKeys: photos.map(([key]) => key),
  };
  const { data } = await apiClient.post<RecoveryCheckResponse>('/sync/recovery-check', body, { signal });
  const missingKeys = new Set(data.missingPhotoKeys);
  await account.writeEntries(
    'photos',
    photos.filter(([key]) => missingKeys.has(key) && !account.getData().photos.has(key)),
  );
  return data.hasAllRecords && data.databaseEpoch === databaseEpoch;
}

function listCompartments(records: readonly EntityRecord[]): Compartment[] {
  return records.flatMap(({ entity, record }) => (entity === 'compartment' ? record : []));
}

/**
 * Queues the cached versions that a restored database may lack, and then replaces the cache by `restoredRecords`.
 * Idempotent, because it is repeated if the app restarts before the new epoch is stored.
 */
export function recoverFromRestore(
  { account }: EngineContext,
  restoredRecords: readonly EntityRecord[],
): Promise<void> {
  return account.enqueueMerge(async () => {
    const { records, groups } = account.getData();
    const restoredByKey = new Map(restoredRecords.map((item) => [getRecordKey(item.entity, item.record.id), item]));
    const queuedVersions = new Set(
      [...groups.values()].flatMap(({ changes }) =>
        changes.flatMap(({ kind, payload }) => (kind === 'recovery' ? payload.id + payload.changeId : [])),
      ),
    );
    const partialIds = findPartlyReshapedIds(
      listCompartments([...records.values()]),
      listCompartments(restoredRecords),
    );
    const lostVersions = [...records].flatMap(([recordKey, cached]): LostVersion[] => {
      // Layers, and damage suggestions that nobody has edited, are the server's own results.
      if (cached.entity === 'mapLayer' || cached.record.updatedBy === null) return [];
      if (queuedVersions.has(cached.record.id + cached.record.changeId)) return [];
      const restored = restoredByKey.get(recordKey)?.record as LostVersion['restored'];
      return restored?.changeId === cached.record.changeId
        ? []
        : [{ ...cached, restored, isPartial: partialIds.has(cached.record.id) }];
    });

    await writeGroups(account, createRecoveryGroups(lostVersions));
    await account.removeEntries(
      'records',
      [...records.keys()].filter((recordKey) => !restoredByKey.has(recordKey)),
    );
    await account.writeEntries('records', [...restoredByKey]);
  });
}
