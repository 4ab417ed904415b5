import type { EditableEntity, RecordEdit } from '../records/entities.ts';
import type { Reshape } from './conflictTypes.ts';
import { createInitialHistory, type EditableRecord, type RecordHistory } from './recordHistory.ts';
import { RecordOverlay } from './RecordOverlay.ts';

export interface RecordReference {
  entity: EditableEntity;
  record: { id: string };
}

export function getHistoryKey({ entity, record }: RecordReference): string {
  return `${entity}/${record.id}`;
}

/** What the conflict rule reads and writes. Writes hide the parent's values, and reach it only through commit. */
export class ConflictState {
  readonly records: RecordOverlay;
  readonly ownHistories = new Map<string, RecordHistory>();
  readonly ownReshapes = new Map<string, Reshape>();
  private readonly parent: ConflictState | undefined;

  constructor(parent?: ConflictState) {
    this.parent = parent;
    this.records = new RecordOverlay(parent?.records);
  }

  getStored({ entity, record }: RecordReference): EditableRecord | undefined {
    return this.records.getRecord(entity, record.id);
  }

  getHistory(reference: RecordReference): RecordHistory {
    const history = this.findHistory(getHistoryKey(reference));
    if (history) return history;
    const record = this.getStored(reference);
    return createInitialHistory(record && ({ entity: reference.entity, record } as RecordEdit));
  }

  setHistory(reference: RecordReference, history: RecordHistory): void {
    this.ownHistories.set(getHistoryKey(reference), history);
  }

  getReshape(id: string | null | undefined): Reshape | undefined {
    return this.ownReshapes.get(id ?? '') ?? this.parent?.getReshape(id);
  }

  listReshapes(): Reshape[] {
    const inherited = this.parent?.listReshapes().filter(({ id }) => !this.ownReshapes.has(id)) ?? [];
    return [...inherited, ...this.ownReshapes.values()];
  }

  commitToParent(): void {
    this.parent?.records.setRecords(this.records.listOwnEntries());
    for (const [key, history] of this.ownHistories) this.parent?.ownHistories.set(key, history);
    for (const [id, reshape] of this.ownReshapes) this.parent?.ownReshapes.set(id, reshape);
  }

  private findHistory(key: string): RecordHistory | undefined {
    return this.ownHistories.get(key) ?? this.parent?.findHistory(key);
  }
}
