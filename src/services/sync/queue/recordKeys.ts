import type { Change, OverwriteNotice } from '@latvus/domain/api/sync.ts';
import type { Entity, EntityRecord, RecordEdit } from '@latvus/domain/records/entities.ts';

export function getRecordKey(entity: Entity, recordId: string): string {
  return `${entity}/${recordId}`;
}

/** A property belongs to itself. Null for a map layer that is not an orthophoto. */
export function getPropertyId({ entity, record }: EntityRecord): string | null {
  return entity === 'property' ? record.id : record.propertyId;
}

export function getChangedRecord({ entity, payload }: Change): RecordEdit {
  return { entity, record: payload } as RecordEdit;
}

export function getOverwrittenRecord({ entity, overwrittenRecord }: OverwriteNotice): RecordEdit {
  return { entity, record: overwrittenRecord } as RecordEdit;
}
