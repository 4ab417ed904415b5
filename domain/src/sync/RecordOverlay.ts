import type { EditableEntity, EntityRecord, RecordByEntity } from '../records/entities.ts';

export interface RecordReader {
  getRecord<Name extends EditableEntity>(entity: Name, id: string): RecordByEntity[Name] | undefined;
  listRecords<Name extends EditableEntity>(entity: Name): RecordByEntity[Name][];
}

/** A set of records that hides the versions in its parent. A change group writes to its own, and is merged or dropped. */
export class RecordOverlay implements RecordReader {
  private readonly recordsByEntity = new Map<string, Map<string, EntityRecord['record']>>();
  private readonly parent: RecordReader | undefined;

  constructor(parent?: RecordReader) {
    this.parent = parent;
  }

  getRecord<Name extends EditableEntity>(entity: Name, id: string): RecordByEntity[Name] | undefined {
    const record = this.recordsByEntity.get(entity)?.get(id) as RecordByEntity[Name] | undefined;
    return record ?? this.parent?.getRecord(entity, id);
  }

  setRecords(records: EntityRecord[]): void {
    for (const { entity, record } of records) {
      this.recordsByEntity.set(entity, (this.recordsByEntity.get(entity) ?? new Map()).set(record.id, record));
    }
  }

  /** Includes the parent's records. */
  listRecords<Name extends EditableEntity>(entity: Name): RecordByEntity[Name][] {
    const inherited = this.parent?.listRecords(entity).filter(({ id }) => !this.recordsByEntity.get(entity)?.has(id));
    return (inherited ?? []).concat(this.listOwnRecords(entity));
  }

  listOwnRecords<Name extends EditableEntity>(entity: Name): RecordByEntity[Name][] {
    return [...(this.recordsByEntity.get(entity)?.values() ?? [])] as RecordByEntity[Name][];
  }

  listOwnEntries(): EntityRecord[] {
    return [...this.recordsByEntity].flatMap(([entity, recordsById]) =>
      Array.from(recordsById.values(), (record) => ({ entity, record }) as EntityRecord),
    );
  }
}
