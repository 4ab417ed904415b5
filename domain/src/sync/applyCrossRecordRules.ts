import { createMessage } from '../i18n/messages.ts';
import { computePlotVolumes } from '../plots/plotValues.ts';
import { applyPlanRules } from '../proposals/applyPlanRules.ts';
import type { RecordEdit } from '../records/entities.ts';
import { RuleError } from '../RuleError.ts';
import type { RecordReader } from './RecordOverlay.ts';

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
    getAction: (actionId) => records.getRecord('action', actionId),
    getCompartment: (compartmentId) => records.getRecord('compartment', compartmentId),
  });
  return [outcome.edit, ...outcome.derivedEdits];
}
