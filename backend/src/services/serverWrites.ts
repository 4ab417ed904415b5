import type { EntityRecord, RecordByEntity } from '@latvus/domain/records/entities.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import { listRecordsByIds } from '../repositories/recordRepository.ts';
import type { TeamTransaction } from './teamTransaction.ts';

type ServerFields<Name extends keyof RecordByEntity> = Partial<
  Omit<RecordByEntity[Name], 'id' | 'updatedAt' | 'updatedBy' | 'changeId' | 'serverUpdatedAt' | 'deleted'>
>;

/**
 * Merges `getFields(record)` into each existing record of `ids`, unless it returns null. updatedAt and changeId keep
 * their values, so the write cannot conflict with a user's edit. Returns the written records.
 */
export async function updateServerFields<Name extends 'property' | 'compartment' | 'flightMission'>(
  { repositories, teamId, saveRecords }: TeamTransaction,
  entity: Name,
  ids: string[],
  getFields: (record: RecordByEntity[Name]) => ServerFields<Name> | null,
): Promise<RecordByEntity[Name][]> {
  const updates = (await listRecordsByIds(repositories.records, teamId, entity, ids)).flatMap((record) => {
    const fields = getFields(record);
    return fields ? [{ entity, record: { ...record, ...fields } } as EntityRecord] : [];
  });
  return (await saveRecords(updates)).map(({ record }) => record as RecordByEntity[Name]);
}

/** Creates or replaces the team's record of `layer`. */
export async function saveMapLayer(
  { now, serverUpdatedAt, saveRecords }: TeamTransaction,
  layer: Omit<MapLayer, 'updatedAt' | 'serverUpdatedAt'>,
): Promise<void> {
  await saveRecords([{ entity: 'mapLayer', record: { ...layer, updatedAt: now, serverUpdatedAt } }]);
}
