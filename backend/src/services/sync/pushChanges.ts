import { type ChangeResult, EPOCH_CHANGED_CODE, type PushResponse } from '@latvus/domain/api/sync.ts';

import { addDays } from '../../platform/durations.ts';
import { HttpError } from '../../platform/HttpError.ts';
import { updateMissionLayers } from '../missions/missionLayer.ts';
import { handleCompartmentGeometryChanges } from '../layers/layerHooks.ts';
import type { ChangeOutcome } from '../../repositories/outcomeRepository.ts';
import type { Member } from '../../repositories/userRepository.ts';
import type { StorageContext } from '../serverContext.ts';
import { runTeamTransaction, type TeamTransaction } from '../teamTransaction.ts';
import { hasSameGeometry } from './buildRecordVersion.ts';
import { updatePropertyAreas } from './compartmentTotals.ts';
import { evaluateChangeGroup, type Overwrite, type PushState } from './evaluateChangeGroup.ts';
import { groupChanges } from './groupChanges.ts';
import { linkLocatedRecords } from './linkLocatedRecords.ts';
import { loadPushSnapshot } from './loadPushSnapshot.ts';
import { saveOverwriteNotices, selectOpenNotices } from './overwriteNotices.ts';
import { isValidChange, type ParsedChange, parsePushRequest } from './parsePushRequest.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { relinkStoredActions } from './relinkStoredActions.ts';
import { RecordOverlay } from '@latvus/domain/sync/RecordOverlay.ts';

// A later repeat is evaluated as a new change, and can then only lose to its own first delivery.
const OUTCOME_LIFETIME_DAYS = 180;

type OutcomeKey = Pick<ChangeOutcome, 'changeId' | 'recordId'>;

// Including recordId keeps the changes of clients that number them 1, 2, 3 apart.
function getOutcomeKey(change: ParsedChange): OutcomeKey {
  return { changeId: change.id, recordId: isValidChange(change) ? change.recordId : '' };
}

function serializeKey({ changeId, recordId }: OutcomeKey): string {
  return `${recordId} ${changeId}`;
}

async function saveEdits(transaction: TeamTransaction, { snapshot, overlay }: PushState): Promise<void> {
  updatePropertyAreas(snapshot, overlay);
  await linkLocatedRecords(transaction, snapshot, overlay);
  await relinkStoredActions(transaction, overlay);
  overlay.setRecords(await transaction.saveRecords(overlay.listOwnEntries()));
  const reshapedCompartments = overlay.listOwnRecords('compartment').filter((compartment) => {
    const stored = snapshot.records.getRecord('compartment', compartment.id);
    if (compartment.deleted || !stored || stored.deleted) return !compartment.deleted;
    // A push that reshapes a compartment and then undoes it has cleared the raster fields too.
    return !hasSameGeometry(compartment, stored) || compartment.rasterDataVersion !== stored.rasterDataVersion;
  });
  if (reshapedCompartments.length > 0) await handleCompartmentGeometryChanges(transaction, reshapedCompartments);
  await updateMissionLayers(transaction, overlay.listOwnRecords('flightMission'));
}

/** Applies each change that has no stored outcome. Returns the outcomes of all `changes`, in their order. */
async function applyChanges(
  transaction: TeamTransaction,
  state: PushState,
  changes: ParsedChange[],
): Promise<ChangeOutcome[]> {
  const { repositories, teamId, now } = transaction;
  const storedOutcomes = await repositories.outcomes.listByChangeIds(
    teamId,
    changes.map(({ id }) => id),
  );
  const outcomesByKey = new Map(storedOutcomes.map((outcome) => [serializeKey(outcome), outcome]));
  const newOutcomesByChange = new Map<ParsedChange, ChangeOutcome>();
  const outcomes = changes.map((change) => {
    const key = getOutcomeKey(change);
    const knownOutcome = outcomesByKey.get(serializeKey(key));
    if (knownOutcome) return knownOutcome;
    const outcome: ChangeOutcome = { ...key, status: 'rejected', message: null, detail: null, noticeId: null };
    outcomesByKey.set(serializeKey(key), outcome);
    newOutcomesByChange.set(change, outcome);
    return outcome;
  });
  const updateOutcome = (change: ParsedChange, fields: Partial<ChangeOutcome>): ChangeOutcome =>
    Object.assign(newOutcomesByChange.get(change) as ChangeOutcome, fields);

  const overwrites: Overwrite[] = [];
  for (const group of groupChanges([...newOutcomesByChange.keys()], state.snapshot.records)) {
    const { status, error, overwrites: groupOverwrites } = evaluateChangeGroup(state, group);
    for (const change of group)
      updateOutcome(change, { status, message: error?.message ?? null, detail: error?.detail ?? null });
    overwrites.push(...groupOverwrites);
  }

  await saveEdits(transaction, state);
  const noticeIds = await saveOverwriteNotices(transaction, overwrites);
  overwrites.forEach(({ change }, index) => updateOutcome(change, { noticeId: noticeIds[index] }));
  await repositories.outcomes.insert(teamId, [...newOutcomesByChange.values()], addDays(now, OUTCOME_LIFETIME_DAYS));
  return outcomes;
}

function createResult(
  change: ParsedChange,
  { status, message, detail }: ChangeOutcome,
  overlay: RecordOverlay,
): ChangeResult {
  const record = (isValidChange(change) && overlay.getRecord(change.entity, change.recordId)) || null;
  return { id: change.id, status, record, ...(message !== null && { message }), ...(detail && { detail }) };
}

/** Applies the unvalidated push request `body` in one transaction. */
export async function pushChanges(context: StorageContext, member: Member, body: unknown): Promise<PushResponse> {
  const { changes, databaseEpoch } = parsePushRequest(body);

  async function runPush(transaction: TeamTransaction): Promise<PushResponse> {
    const { repositories, teamId, now } = transaction;
    if (databaseEpoch && databaseEpoch !== (await repositories.getDatabaseEpoch())) {
      throw new HttpError(409, EPOCH_CHANGED_CODE, createMessage('syncRules:databaseRestored'));
    }
    const snapshot = await loadPushSnapshot(transaction, changes.filter(isValidChange));
    const overlay = new RecordOverlay(snapshot.records);
    const outcomes = await applyChanges(transaction, { member, now, snapshot, overlay }, changes);
    const noticeIds = outcomes.flatMap(({ noticeId }) => noticeId ?? []);
    const notices = noticeIds.length > 0 ? await repositories.notices.listByIds(teamId, noticeIds) : [];
    const results = changes.map((change, index) => createResult(change, outcomes[index], overlay));
    const resultRecords = new Set<unknown>(results.map(({ record }) => record));
    return {
      results,
      derivedRecords: overlay.listOwnEntries().filter(({ record }) => !resultRecords.has(record)),
      overwriteNotices: selectOpenNotices(notices, member.id, now),
    };
  }

  return runTeamTransaction(context, member.teamId, runPush, member.displayName);
}
