import type { Change, OverwriteNotice } from '@latvus/domain/api/sync.ts';
import type { Entity, RecordEdit } from '@latvus/domain/records/entities.ts';
import { parseStoredRecord } from '@latvus/domain/records/storedRecord.ts';

export function getRecordKey(entity: Entity, recordId: string): string {
  return `${entity}/${recordId}`;
}

export function getChangedRecord({ entity, payload }: Change): RecordEdit {
  return parseStoredRecord({ entity, record: payload } as RecordEdit);
}

export function getOverwrittenRecord({ entity, overwrittenRecord }: OverwriteNotice): RecordEdit {
  return parseStoredRecord({ entity, record: overwrittenRecord } as RecordEdit);
}
