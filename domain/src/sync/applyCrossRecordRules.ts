import { createMessage } from '../i18n/messages.ts';
import { computePlotVolumes } from '../plots/plotValues.ts';
import { applyPlanRules, deriveTotalEdits } from '../proposals/applyPlanRules.ts';
import type { PlanLookup } from '../proposals/proposalLines.ts';
import type { RecordEdit } from '../records/entities.ts';
import { RuleError } from '../RuleError.ts';
import type { RecordReader } from './RecordOverlay.ts';

function createPlanLookup(records: RecordReader): PlanLookup {
  return {
    getAction: (actionId) => records.getRecord('action', actionId),
    getCompartment: (compartmentId) => records.getRecord('compartment', compartmentId),
  };
}

/** The edits that bring the totals of drafts up to date, after the records of `edits` were written without the rules. */
export function deriveDraftEdits(records: RecordReader, edits: readonly RecordEdit[]): RecordEdit[] {
  const editedIds = new Set(edits.map(({ record }) => record.id));
  return records
    .listRecords('proposal')
    .filter(({ deleted, lines }) => !deleted && lines === null)
    .filter(({ id, actionIds }) => [id, ...actionIds].some((recordId) => editedIds.has(recordId)))
    .flatMap((draft) => deriveTotalEdits(draft, createPlanLookup(records)));
}

/** Returns `edit` as it must be stored, followed by the edits that it causes in other records. */
export function applyCrossRecordRules(records: RecordReader, edit: RecordEdit): RecordEdit[] {
  if (edit.entity === 'property' || edit.entity === 'priceList') return [edit];
  const { id, propertyId } = edit.record;
  if ((records.getRecord(edit.entity, id)?.propertyId ?? propertyId) !== propertyId) {
    throw new RuleError('propertyChanged', createMessage('syncRules:propertyChanged'), 'propertyId');
  }
  if (edit.entity === 'samplePlot') {
    const compartment = records.getRecord('compartment', edit.record.compartmentId ?? '');
    return [{ ...edit, record: computePlotVolumes(edit.record, compartment) }];
  }
  if (edit.entity !== 'action' && edit.entity !== 'proposal') return [edit];
  const outcome = applyPlanRules(edit, {
    proposals: records.listRecords('proposal').filter((proposal) => proposal.propertyId === propertyId),
    ...createPlanLookup(records),
  });
  return [outcome.edit, ...outcome.derivedEdits];
}
