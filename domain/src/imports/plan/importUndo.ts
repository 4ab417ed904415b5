import { findOverlappingPairs } from '../../compartments/overlap.ts';
import type { Compartment } from '../../records/compartment.ts';
import type { RecordEdit } from '../../records/entities.ts';
import { createBoundaryFingerprint, createFingerprint } from '../cellFingerprints.ts';
import { IMPORT_FIELDS } from '../importPreview.ts';
import type { CompartmentChange, PropertyChange } from './importPlan.ts';

const CONTENT_FIELDS = { compartment: ['geometry', ...IMPORT_FIELDS], property: ['name', 'ownerName', 'boundary'] };

export type ImportEdit = CompartmentChange | PropertyChange;

export interface UndoEntry {
  entity: ImportEdit['entity'];
  id: string;
  /** The values that the import replaced; null when it created the record. */
  previousValues: Record<string, unknown> | null;
  /** Of the values that the import wrote. */
  fingerprint: string;
}

export interface UndoPlan {
  edits: RecordEdit[];
  /** The records that stay, because reverting them would discard later work. */
  keptCount: number;
}

type ImportedRecord = ImportEdit['record'];

function fingerprintValues(record: ImportedRecord, { entity, previousValues }: Omit<UndoEntry, 'fingerprint'>): string {
  // The server computes areaM2 again, and its last digits depend on the JavaScript engine.
  const fields = previousValues
    ? Object.keys(previousValues).filter((field) => field !== 'areaM2')
    : CONTENT_FIELDS[entity];
  return createFingerprint(
    fields.map((field) =>
      field === 'geometry' && 'geometry' in record
        ? createBoundaryFingerprint(record.geometry)
        : Reflect.get(record, field),
    ),
  );
}

export function createUndoEntry({ entity, record, previous }: ImportEdit): UndoEntry {
  const replacedEntries = Object.entries(previous ?? {}).filter(
    ([field, value]) => value !== Reflect.get(record, field),
  );
  const entry = { entity, id: record.id, previousValues: previous && Object.fromEntries(replacedEntries) };
  return { ...entry, fingerprint: fingerprintValues(record, entry) };
}

interface UndoContext {
  /** Undefined for a deleted record. */
  findRecord: (entry: UndoEntry) => ImportedRecord | undefined;
  /** The ids of the records and photos that belong or refer to `record`. */
  listDependentIds: (record: ImportedRecord) => readonly string[];
  /** The compartments that have been saved since the import began. */
  laterCompartments: readonly Compartment[];
}

/** Omits each edit whose earlier boundary would overlap one of the `current` compartments that stays, and so count ground twice. */
function omitOverlappingEdits(
  edits: RecordEdit[],
  redrawnIds: ReadonlySet<string>,
  current: readonly Compartment[],
): RecordEdit[] {
  const revertedIds = new Set(edits.map(({ record }) => record.id));
  const staying = current.filter(({ id }) => !revertedIds.has(id));
  const safeEdits = edits.filter(
    ({ entity, record }) =>
      entity !== 'compartment' || !redrawnIds.has(record.id) || findOverlappingPairs(staying, [record]).length === 0,
  );
  // A compartment whose edit is omitted stays too, and can overlap its next neighbour's earlier boundary.
  return safeEdits.length < edits.length ? omitOverlappingEdits(safeEdits, redrawnIds, current) : edits;
}

export function planImportUndo(entries: readonly UndoEntry[], context: UndoContext): UndoPlan {
  const edits: RecordEdit[] = [];
  const deletedIds = new Set<string>();
  const keptRecords: ImportedRecord[] = [];
  // A property is written before its compartments, so it is removed after them.
  for (const entry of [...entries].reverse()) {
    const { entity, previousValues } = entry;
    const record = context.findRecord(entry);
    if (!record) continue;
    const fingerprint = fingerprintValues(record, entry);
    const reverted = { ...record, ...(previousValues ?? { deleted: true }) };
    if (previousValues && fingerprint === fingerprintValues(reverted, entry)) continue;
    const isInUse = !previousValues && context.listDependentIds(record).some((id) => !deletedIds.has(id));
    if (isInUse || fingerprint !== entry.fingerprint) {
      keptRecords.push(record);
      continue;
    }
    if (!previousValues) deletedIds.add(record.id);
    edits.push({ entity, record: reverted } as RecordEdit);
  }
  const current = new Set([...keptRecords.filter((record) => 'geometry' in record), ...context.laterCompartments]);
  const redrawnIds = new Set(entries.filter(({ previousValues }) => previousValues?.geometry).map(({ id }) => id));
  const safeEdits = omitOverlappingEdits(edits, redrawnIds, [...current]);
  return { edits: safeEdits, keptCount: keptRecords.length + edits.length - safeEdits.length };
}
