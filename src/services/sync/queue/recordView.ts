import { Map as ImmutableMap } from 'immutable';

import { isKnownLayerKind } from '@latvus/domain/layers/layerKinds.ts';
import type { Entity, EntityRecord, RecordByEntity, RecordEdit } from '@latvus/domain/records/entities.ts';
import { getPropertyId, isEditableEntity } from '@latvus/domain/records/entityAccess.ts';
import { parseStoredRecord } from '@latvus/domain/records/storedRecord.ts';
import type { RecordReader } from '@latvus/domain/sync/RecordOverlay.ts';

import type { ChangeGroup } from '../../storage/storageFormat.ts';
import { getChangedRecord, getRecordKey } from './recordKeys.ts';

export type RecordTable = ImmutableMap<string, RecordByEntity[Entity]>;

/**
 * The versions that the user sees, deleted ones included, by table key and record id. Every record is in its entity's
 * table and in its property's. Persistent maps make an update logarithmic in the number of cached records.
 */
export type RecordView = ImmutableMap<string, RecordTable>;

export function getTableKey(entity: Entity, propertyId?: string | null): string {
  return propertyId === undefined ? entity : `${entity}/${propertyId}`;
}

export function createViewReader(view: RecordView): RecordReader {
  const getTable = <Name extends Entity>(entity: Name): ImmutableMap<string, RecordByEntity[Name]> =>
    view.get(getTableKey(entity), ImmutableMap()) as ImmutableMap<string, RecordByEntity[Name]>;
  return {
    getRecord: (entity, id) => getTable(entity).get(id),
    listRecords: (entity) => [...getTable(entity).values()],
  };
}

/** `view` with `versions` in place of the visible ones. */
export function overlayVersions(view: RecordView, versions: readonly RecordEdit[]): RecordView {
  return versions.reduce(
    (tables, version) =>
      [getTableKey(version.entity), getTableKey(version.entity, getPropertyId(version))].reduce(
        (updated, tableKey) => updated.setIn([tableKey, version.record.id], version.record),
        tables,
      ),
    view,
  );
}

/** Applies `groups`, which are in push order, on top of the server's version of one record. */
function resolveVersion(
  { entity, record: { id } }: EntityRecord,
  serverVersion: RecordEdit['record'] | undefined,
  groups: readonly ChangeGroup[],
): RecordEdit['record'] | undefined {
  let version = serverVersion;
  for (const { changes, derivedEdits, rejectionMessage } of groups) {
    const isPending = rejectionMessage === null;
    const change = changes.find((candidate) => candidate.recordId === id && candidate.entity === entity);
    // A rejected version stays visible, so that it can be fixed, unless it would hide a version that it is not based on.
    if (change && (isPending || !version || version.changeId === change.baseChangeId)) {
      version = getChangedRecord(change).record;
    }
    const derivedEdit = derivedEdits.find((candidate) => candidate.record.id === id && candidate.entity === entity);
    if (derivedEdit && isPending && derivedEdit.record.changeId === version?.changeId) {
      version = parseStoredRecord(derivedEdit).record;
    }
  }
  return version;
}

/** False for an entity or a layer kind of a newer release. Such a record is kept and not shown. */
function isKnownRecord({ entity, record }: EntityRecord): boolean {
  return entity === 'mapLayer' ? isKnownLayerKind(record.kind) : isEditableEntity(entity);
}

/** Recomputes the visible version of each of `affectedRecords`. */
export function updateRecordView(
  view: RecordView,
  affectedRecords: Iterable<EntityRecord>,
  serverRecords: ImmutableMap<string, EntityRecord>,
  groupsByRecordKey: ImmutableMap<string, readonly ChangeGroup[]>,
): RecordView {
  const mutableTables = new Map<string, RecordTable>();
  function setVersion(tableKey: string, id: string, version: RecordByEntity[Entity] | undefined): void {
    let table = mutableTables.get(tableKey);
    if (!table) mutableTables.set(tableKey, (table = view.get<RecordTable>(tableKey, ImmutableMap()).asMutable()));
    if (version) table.set(id, version);
    else table.delete(id);
  }

  for (const affected of affectedRecords) {
    if (!isKnownRecord(affected)) continue;
    const { entity, record } = affected;
    const recordKey = getRecordKey(entity, record.id);
    const serverVersion = serverRecords.get(recordKey)?.record;
    const groups = groupsByRecordKey.get(recordKey);
    const version = groups ? resolveVersion(affected, serverVersion as RecordEdit['record'], groups) : serverVersion;
    setVersion(getTableKey(entity), record.id, version);
    setVersion(getTableKey(entity, getPropertyId(affected)), record.id, version);
  }
  return view.withMutations((tables) => {
    for (const [tableKey, table] of mutableTables) tables.set(tableKey, table.asImmutable());
  });
}
