import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { isStatusAdvance } from '@latvus/domain/proposals/proposalTransitions.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import { applyCrossRecordRules } from '@latvus/domain/sync/applyCrossRecordRules.ts';
import { type ConflictResolution, resolveConflict } from '@latvus/domain/sync/resolveConflict.ts';

import { type Authorship, buildRecordVersion, type EditableRecord } from './buildRecordVersion.ts';
import { assertCompartmentLimit } from './compartmentTotals.ts';
import type { PushSnapshot } from './loadPushSnapshot.ts';
import { isValidChange, type ParsedChange, type ValidChange } from './parsePushRequest.ts';
import { RecordOverlay } from '@latvus/domain/sync/RecordOverlay.ts';

export interface PushState extends Authorship {
  snapshot: PushSnapshot;
  /** The edits of the groups that have been applied, over the snapshot's records. */
  overlay: RecordOverlay;
}

export interface Overwrite {
  change: ValidChange;
  losingRecord: EditableRecord;
  winningRecord: EditableRecord;
}

interface GroupOutcome {
  status: 'applied' | 'overwritten' | 'rejected';
  error?: RuleError;
  overwrites: Overwrite[];
}

interface Candidate {
  change: ValidChange;
  record: EditableRecord;
  conflict?: { stored: EditableRecord; resolution: ConflictResolution };
}

/** What the owner was sent, or has decided, outranks a later edit of an earlier status, whichever arrives first. */
function resolveRecordConflict(
  change: ValidChange,
  record: EditableRecord,
  stored: EditableRecord,
): ConflictResolution {
  const resolution = resolveConflict({ ...record, baseChangeId: change.baseChangeId }, stored);
  const hasPrecedence = change.entity === 'proposal' && isStatusAdvance(stored as Proposal, record as Proposal);
  return resolution === 'storedWins' && hasPrecedence ? 'incomingWins' : resolution;
}

/** Returns undefined for a delete that has neither a stored version nor a complete payload to keep. */
function buildCandidate(state: PushState, change: ValidChange, stored?: EditableRecord): Candidate | undefined {
  if (stored) {
    const record = buildRecordVersion(change, stored, state);
    return { change, record, conflict: { stored, resolution: resolveRecordConflict(change, record, stored) } };
  }
  if (state.snapshot.foreignIds.has(change.recordId))
    throw new RuleError('notFound', createMessage('syncRules:recordNotFound'));
  try {
    return { change, record: buildRecordVersion(change, undefined, state) };
  } catch (error) {
    if (change.op === 'delete' && error instanceof RuleError) return undefined;
    throw error;
  }
}

function createRecordEdit({ change, record }: Candidate): RecordEdit {
  return { entity: change.entity, record } as RecordEdit;
}

function buildCandidates(state: PushState, changes: ParsedChange[]): Candidate[] {
  const overlay = new RecordOverlay(state.overlay);
  const candidates = changes.flatMap((change) => {
    if (!isValidChange(change)) throw new RuleError('invalidChange', change.errorMessage);
    const candidate = buildCandidate(state, change, overlay.getRecord(change.entity, change.recordId));
    if (candidate) overlay.setRecords([createRecordEdit(candidate)]);
    return candidate ?? [];
  });
  // A soft-deleted property still accepts work, which returns when the property is restored.
  if (candidates.some(({ record }) => 'propertyId' in record && !overlay.getRecord('property', record.propertyId))) {
    throw new RuleError('propertyNotFound', createMessage('syncRules:propertyNotFound'), 'propertyId');
  }
  return candidates;
}

function applyCandidates(state: PushState, candidates: Candidate[]): Overwrite[] {
  const overlay = new RecordOverlay(state.overlay);
  const overwrites: Overwrite[] = [];
  for (const { change, record, conflict } of candidates) {
    // updatedAt never decreases, or an edit from a slow clock would lose to edits older than the version it replaced.
    const isClockBehind = conflict && conflict.stored.updatedAt > record.updatedAt;
    const version = isClockBehind ? { ...record, updatedAt: conflict.stored.updatedAt } : record;
    overlay.setRecords(applyCrossRecordRules(overlay, createRecordEdit({ change, record: version })));
    if (conflict?.resolution === 'incomingWins') {
      overwrites.push({ change, losingRecord: conflict.stored, winningRecord: version });
    }
  }
  assertCompartmentLimit(state.snapshot, overlay);
  state.overlay.setRecords(overlay.listOwnEntries());
  return overwrites;
}

/** Writes all of `changes` to `state.overlay`, or none of them if one is invalid or loses a conflict. */
export function evaluateChangeGroup(state: PushState, changes: ParsedChange[]): GroupOutcome {
  try {
    const candidates = buildCandidates(state, changes);
    const winningRecord = candidates.find(({ conflict }) => conflict?.resolution === 'storedWins')?.conflict?.stored;
    if (!winningRecord) return { status: 'applied', overwrites: applyCandidates(state, candidates) };
    const overwrites = candidates.map(({ change, record }) => ({ change, losingRecord: record, winningRecord }));
    return { status: 'overwritten', overwrites };
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return { status: 'rejected', error, overwrites: [] };
  }
}
