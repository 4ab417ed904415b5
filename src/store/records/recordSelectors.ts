import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { is, Set as ImmutableSet } from 'immutable';

import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { Entity, EntityRecord, RecordByEntity, RecordEdit } from '@latvus/domain/records/entities.ts';
import { getPropertyId, getRecordGeometry, PROPERTY_ENTITIES } from '@latvus/domain/records/entityAccess.ts';
import type { Property } from '@latvus/domain/records/property.ts';

import { isLoadedByProperty } from '../../services/storage/storageFormat.ts';
import { getTableKey, type RecordTable } from '../../services/sync/queue/recordView.ts';
import type { PropertyScope } from '../../services/sync/state/propertyRetention.ts';
import type { RootState } from '../core/storeTypes.ts';
import { selectIsScopeLoaded } from './propertyLoading.ts';
import { selectUploadItems } from './uploadSelectors.ts';

type DataRoot = Pick<RootState, 'data'>;

const NO_RECORDS: readonly never[] = [];

export const selectDeletedProperties = createSelector(
  [({ data }: DataRoot) => data.view.get(getTableKey('property'))],
  (table): readonly Property[] => [...(table?.values() ?? [])].filter(({ deleted }) => deleted) as Property[],
);

const selectDeletedPropertyIds = createSelector(
  [selectDeletedProperties],
  (properties) => ImmutableSet<string | null>(properties.map(({ id }) => id)),
  // Editing a property leaves the set, and so every memoized list, identical.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: is } },
);

function isVisible(record: RecordByEntity[Entity], deletedPropertyIds: ImmutableSet<string | null>): boolean {
  return !record.deleted && !('propertyId' in record && deletedPropertyIds.has(record.propertyId));
}

const listVisibleRecords = weakMapMemoize((table: RecordTable, deletedPropertyIds: ImmutableSet<string | null>) =>
  [...table.values()].filter((record) => isVisible(record, deletedPropertyIds)),
);

const listUndeletedRecords = weakMapMemoize((table: RecordTable) =>
  [...table.values()].filter(({ deleted }) => !deleted),
);

const listAllRecords = weakMapMemoize((table: RecordTable) => [...table.values()]);

/** Its identity changes with every record of `entity`. */
export function selectRecordTable({ data }: DataRoot, entity: Entity): RecordTable | undefined {
  return data.view.get(getTableKey(entity));
}

/** An empty list would pass for a property without records, and give wrong totals and numbers. */
function assertLoaded(state: DataRoot, entity: Entity, scope: PropertyScope): void {
  if (selectIsScopeLoaded(state, scope) || !isLoadedByProperty(entity)) return;
  throw new Error(`${entity} records were listed outside a PropertyGate or runWithProperties`);
}

/** Like selectRecord, but also returns a deleted record. */
export function selectRecordVersion<Name extends Entity>(
  { data }: DataRoot,
  entity: Name,
  id: string,
): RecordByEntity[Name] | undefined {
  return data.view.get(getTableKey(entity))?.get(id) as RecordByEntity[Name] | undefined;
}

/** Undefined if the record is missing or deleted, or its property is deleted or not loaded. */
export function selectRecord<Name extends Entity>(
  state: DataRoot,
  entity: Name,
  id: string,
): RecordByEntity[Name] | undefined {
  const record = selectRecordVersion(state, entity, id);
  return record && isVisible(record, selectDeletedPropertyIds(state)) ? record : undefined;
}

/** In no particular order. The array keeps its identity until a record of `entity` changes. */
export function selectRecords<Name extends Entity>(state: DataRoot, entity: Name): readonly RecordByEntity[Name][] {
  assertLoaded(state, entity, 'all');
  const table = state.data.view.get(getTableKey(entity));
  return table ? (listVisibleRecords(table, selectDeletedPropertyIds(state)) as RecordByEntity[Name][]) : NO_RECORDS;
}

/** In no particular order. Neither the array's identity nor its cost depends on other properties. */
export function selectPropertyRecords<Name extends Entity>(
  state: DataRoot,
  entity: Name,
  propertyId: string,
): readonly RecordByEntity[Name][] {
  assertLoaded(state, entity, [propertyId]);
  const table = state.data.view.get(getTableKey(entity, propertyId));
  if (!table || selectRecordVersion(state, 'property', propertyId)?.deleted) return NO_RECORDS;
  return listUndeletedRecords(table) as RecordByEntity[Name][];
}

/** Like selectPropertyRecords, but with the deleted ones. */
export function selectPropertyVersions<Name extends Entity>(
  state: DataRoot,
  entity: Name,
  propertyId: string,
): readonly RecordByEntity[Name][] {
  assertLoaded(state, entity, [propertyId]);
  const table = state.data.view.get(getTableKey(entity, propertyId));
  return table ? (listAllRecords(table) as RecordByEntity[Name][]) : NO_RECORDS;
}

const listEntityRecords = weakMapMemoize(
  (entities: readonly Entity[], ...recordLists: (readonly RecordByEntity[Entity][])[]) =>
    recordLists.flatMap((records, index) => records.map((record) => ({ entity: entities[index], record }))),
);

/** The property's records of several entities. The result is memoized by the identity of `entities`. */
export function selectEntityRecords<Name extends Entity>(
  state: DataRoot,
  entities: readonly Name[],
  propertyId: string,
): readonly EntityRecord<Name>[] {
  const recordLists = entities.map((entity) => selectPropertyRecords(state, entity, propertyId));
  return listEntityRecords(entities, ...recordLists) as EntityRecord<Name>[];
}

const listGeometries = weakMapMemoize((records: readonly RecordEdit[]) =>
  records.flatMap((record) => getRecordGeometry(record) ?? []),
);

/** The geometries of all records in the property, without its own boundary. */
export function selectRecordGeometries(state: DataRoot, propertyId: string): readonly DamageGeometry[] {
  return listGeometries(selectEntityRecords(state, PROPERTY_ENTITIES, propertyId));
}

export function selectPropertySyncState(state: DataRoot, propertyId: string): 'synced' | 'pending' | 'rejected' {
  const groupCounts = state.data.queueIndex.countsByPropertyId.get(propertyId);
  const uploads = selectUploadItems(state).filter((upload) => getPropertyId(upload) === propertyId);
  if (groupCounts?.rejected || uploads.some(({ isStopped }) => isStopped)) return 'rejected';
  return groupCounts?.pending || uploads.length > 0 ? 'pending' : 'synced';
}
