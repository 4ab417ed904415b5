import type { Change, ChangeKind } from '@latvus/domain/api/sync.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { prepareRecord } from '@latvus/domain/records/prepareRecord.ts';
import { applyCrossRecordRules } from '@latvus/domain/sync/applyCrossRecordRules.ts';
import { listChangedFields, SHAPE_FIELDS } from '@latvus/domain/sync/fieldGroups.ts';
import { RecordOverlay } from '@latvus/domain/sync/RecordOverlay.ts';

import { getRecordKey } from './recordKeys.ts';
import { createViewReader, type RecordView } from './recordView.ts';

/** Without `changedFields` the record wins or loses whole. */
export type QueuedEdit = RecordEdit & Pick<Change, 'changedFields' | 'kind'>;

export interface PreparedEdits {
  /** One per record, in the order of first occurrence. */
  edits: QueuedEdit[];
  derivedEdits: RecordEdit[];
}

export interface EditOptions<Kind extends ChangeKind = ChangeKind> {
  kind?: Kind;
  /** By record id, for edits that are not based on the visible version. */
  changedFieldsById?: Partial<Record<string, readonly string[]>>;
}

/** By default, an edit changes the fields in which it differs from the visible version. */
export function addChangedFields(
  edits: readonly RecordEdit[],
  view: RecordView,
  { kind, changedFieldsById }: EditOptions,
): QueuedEdit[] {
  const { getRecord } = createViewReader(view);
  const queuedEdits = edits.map(({ entity, record }) => {
    const fields = changedFieldsById?.[record.id] ?? listChangedFields(entity, record, getRecord(entity, record.id));
    return { entity, record, kind, changedFields: fields };
  });
  const compartmentEdits = queuedEdits.filter(({ entity }) => entity === 'compartment');
  const isReshape =
    compartmentEdits.length > 1 &&
    compartmentEdits.some(({ changedFields }) => changedFields.some((field) => SHAPE_FIELDS.includes(field)));
  // A boundary that equals the visible one may still differ from its older base, and so be a part of the reshape.
  for (const edit of isReshape ? compartmentEdits : []) {
    if (changedFieldsById?.[edit.record.id]) continue;
    if (edit.record.changeId === getRecord('compartment', edit.record.id)?.changeId) continue;
    edit.changedFields = [...new Set([...edit.changedFields, ...(edit.record.deleted ? SHAPE_FIELDS : ['geometry'])])];
  }
  return queuedEdits as QueuedEdit[];
}

/** Stamps `updatedAt` and applies the domain rules to `edits`, each on top of the earlier ones. Throws RuleError. */
export function prepareEdits(edits: readonly QueuedEdit[], view: RecordView, timeMs: number): PreparedEdits {
  const overlay = new RecordOverlay(createViewReader(view));
  const editsByKey = new Map<string, QueuedEdit>();
  const derivedEditsByKey = new Map<string, RecordEdit>();

  // An edit postdates every version that this device has seen, even after the device's clock was set back.
  const updatedAtMs = edits.reduce((latestMs, { entity, record }) => {
    const current = overlay.getRecord(entity, record.id);
    return current ? Math.max(latestMs, Date.parse(current.updatedAt) + 1) : latestMs;
  }, timeMs);
  const updatedAt = new Date(updatedAtMs).toISOString();

  for (const { entity, record, changedFields, kind } of edits) {
    const edit = { entity, record: prepareRecord(entity, { ...record, updatedAt }) } as RecordEdit;
    const [finalEdit, ...derivedEdits] = applyCrossRecordRules(overlay, edit);
    overlay.setRecords([finalEdit, ...derivedEdits]);
    editsByKey.set(getRecordKey(entity, record.id), { ...finalEdit, changedFields, kind });
    derivedEditsByKey.delete(getRecordKey(entity, record.id));
    for (const derivedEdit of derivedEdits) {
      const recordKey = getRecordKey(derivedEdit.entity, derivedEdit.record.id);
      const ownEdit = editsByKey.get(recordKey);
      (ownEdit ? editsByKey : derivedEditsByKey).set(recordKey, { ...ownEdit, ...derivedEdit });
    }
  }
  return { edits: [...editsByKey.values()], derivedEdits: [...derivedEditsByKey.values()] };
}
