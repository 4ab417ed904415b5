import { applyPlanRules, type PlanEdit } from '@latvus/domain/proposals/applyPlanRules.ts';
import type { EditableEntity, RecordByEntity, RecordEdit } from '@latvus/domain/records/entities.ts';
import { prepareRecord } from '@latvus/domain/records/prepareRecord.ts';

import { getRecordKey } from './recordKeys.ts';
import { getTableKey, type RecordView } from './recordView.ts';

export interface PreparedEdits {
  /** One per record, in the order of first occurrence. */
  edits: RecordEdit[];
  derivedEdits: RecordEdit[];
}

/** Stamps `updatedAt` and applies the domain rules to `edits`, each on top of the earlier ones. Throws RuleError. */
export function prepareEdits(edits: readonly RecordEdit[], view: RecordView, timeMs: number): PreparedEdits {
  const editsByKey = new Map<string, RecordEdit>();
  const derivedEditsByKey = new Map<string, RecordEdit>();
  const editedProposalIds: string[] = [];

  function getRecord<Name extends EditableEntity>(entity: Name, id: string): RecordByEntity[Name] | undefined {
    const recordKey = getRecordKey(entity, id);
    const edit = editsByKey.get(recordKey) ?? derivedEditsByKey.get(recordKey);
    return (edit?.record ?? view.get(getTableKey(entity))?.get(id)) as RecordByEntity[Name] | undefined;
  }

  function applyCrossRecordRules(edit: PlanEdit): PlanEdit {
    const storedProposalIds = view.get(getTableKey('proposal', edit.record.propertyId))?.keys() ?? [];
    const outcome = applyPlanRules(edit, {
      proposals: [...new Set([...storedProposalIds, ...editedProposalIds])].flatMap(
        (id) => getRecord('proposal', id) ?? [],
      ),
      getAction: (id) => getRecord('action', id),
      getCompartment: (id) => getRecord('compartment', id),
    });
    for (const derivedEdit of outcome.derivedEdits) {
      const recordKey = getRecordKey(derivedEdit.entity, derivedEdit.record.id);
      (editsByKey.has(recordKey) ? editsByKey : derivedEditsByKey).set(recordKey, derivedEdit);
    }
    if (edit.entity === 'proposal') editedProposalIds.push(edit.record.id);
    return outcome.edit;
  }

  // An edit postdates every version that this device has seen, even after the device's clock was set back.
  const updatedAtMs = edits.reduce((latestMs, { entity, record }) => {
    const current = getRecord(entity, record.id);
    return current ? Math.max(latestMs, Date.parse(current.updatedAt) + 1) : latestMs;
  }, timeMs);
  const updatedAt = new Date(updatedAtMs).toISOString();

  for (const { entity, record } of edits) {
    const edit = { entity, record: prepareRecord(entity, { ...record, updatedAt }) } as RecordEdit;
    const recordKey = getRecordKey(entity, edit.record.id);
    editsByKey.set(
      recordKey,
      edit.entity === 'action' || edit.entity === 'proposal' ? applyCrossRecordRules(edit) : edit,
    );
    derivedEditsByKey.delete(recordKey);
  }
  return { edits: [...editsByKey.values()], derivedEdits: [...derivedEditsByKey.values()] };
}
