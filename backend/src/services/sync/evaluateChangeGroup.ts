import { randomUUID } from 'node:crypto';

import type { ChangeResult } from '@latvus/domain/api/sync.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import { ConflictState } from '@latvus/domain/sync/ConflictState.ts';
import type { IncomingChange, Loss } from '@latvus/domain/sync/conflictTypes.ts';
import { noteRejectedGroup } from '@latvus/domain/sync/noteRejectedGroup.ts';
import { RecordOverlay } from '@latvus/domain/sync/RecordOverlay.ts';
import { findContestedPropertyId, resolveChangeGroup } from '@latvus/domain/sync/resolveChangeGroup.ts';

import type { TeamTransaction } from '../teamTransaction.ts';
import { type Authorship, buildIncomingChange } from './buildIncomingChange.ts';
import { assertCompartmentLimit } from './compartmentTotals.ts';
import { loadReshapes, type PushSnapshot } from './loadPushSnapshot.ts';
import { isValidChange, type ParsedChange, type ValidChange } from './parsePushRequest.ts';

export interface PushState extends Authorship {
  snapshot: PushSnapshot;
  /** The writes of the groups that have been evaluated, over the snapshot. */
  writes: ConflictState;
}

interface GroupOutcome {
  /** In the order of the changes. */
  statuses: ChangeResult['status'][];
  error?: RuleError;
  losses: Loss[];
  reinstatedIds: string[];
}

/** Returns undefined for a delete that has neither a stored version nor a complete payload to keep. */
function buildChange(state: PushState, change: ValidChange, records: RecordOverlay): IncomingChange | undefined {
  const stored = records.getRecord(change.entity, change.recordId);
  if (!stored && state.snapshot.foreignIds.has(change.recordId)) {
    throw new RuleError('notFound', createMessage('syncRules:recordNotFound'));
  }
  try {
    return buildIncomingChange(change, stored, state);
  } catch (error) {
    if (!stored && change.op === 'delete' && error instanceof RuleError) return undefined;
    throw error;
  }
}

/** By record id. Several changes of one record count as one, with the base of the first. */
function buildChanges(state: PushState, changes: ParsedChange[]): Map<string, IncomingChange> {
  const records = new RecordOverlay(state.writes.records);
  const changesByRecordId = new Map<string, IncomingChange>();
  for (const change of changes) {
    if (!isValidChange(change)) throw new RuleError('invalidChange', change.errorMessage);
    const incoming = buildChange(state, change, records);
    if (!incoming) continue;
    records.setRecords([incoming]);
    const { baseChangeId, changedFields, payloadFields } = changesByRecordId.get(change.recordId) ?? incoming;
    changesByRecordId.set(change.recordId, {
      ...incoming,
      baseChangeId,
      changedFields: changedFields &&
        incoming.changedFields && [...new Set([...changedFields, ...incoming.changedFields])],
      payloadFields: [...new Set([...payloadFields, ...incoming.payloadFields])],
    });
  }
  // A soft-deleted property still accepts work, which returns when the property is restored.
  for (const { record } of changesByRecordId.values()) {
    if ('propertyId' in record && !records.getRecord('property', record.propertyId)) {
      throw new RuleError('propertyNotFound', createMessage('syncRules:propertyNotFound'), 'propertyId');
    }
  }
  return changesByRecordId;
}

/** Writes to `state.writes` what the conflict rule lets apply of `changes`, or nothing if one of them is invalid. */
export async function evaluateChangeGroup(
  transaction: TeamTransaction,
  state: PushState,
  changes: ParsedChange[],
): Promise<GroupOutcome> {
  try {
    const incomingChanges = [...buildChanges(state, changes).values()];
    const contestedPropertyId = findContestedPropertyId(state.writes, incomingChanges);
    if (contestedPropertyId) await loadReshapes(transaction, state.snapshot, contestedPropertyId);

    const draft = new ConflictState(state.writes);
    const identity = { id: randomUUID(), groupId: changes[0].groupId };
    const { isOverwritten, ...resolution } = resolveChangeGroup(draft, incomingChanges, identity);
    assertCompartmentLimit(state.snapshot, draft.records);
    draft.commitToParent();
    const overwrittenIds = new Set(
      incomingChanges.filter((_, index) => isOverwritten[index]).map(({ record }) => record.id),
    );
    const statuses = changes.map((change) =>
      isValidChange(change) && overwrittenIds.has(change.recordId) ? 'overwritten' : 'applied',
    );
    return { ...resolution, statuses };
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    noteRejectedGroup(state.writes, changes.filter(isValidChange));
    return { statuses: changes.map(() => 'rejected'), error, losses: [], reinstatedIds: [] };
  }
}
