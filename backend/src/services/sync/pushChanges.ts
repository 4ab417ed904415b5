import { isDeepStrictEqual } from 'node:util';

import { type ChangeResult, EPOCH_CHANGED_CODE, type PushResponse } from '@latvus/domain/api/sync.ts';

import { addDays } from '../../platform/durations.ts';
import { HttpError } from '../../platform/HttpError.ts';
import { HISTORY_LIFETIME_DAYS } from '../../repositories/historyRepository.ts';
import { updateMissionLayers } from '../missions/missionLayer.ts';
import { enqueueCanopyUpdate } from '../layers/canopyJob.ts';
import { handleCompartmentGeometryChanges, handlePropertyBoundaryChanges } from '../layers/layerHooks.ts';
import type { ChangeOutcome } from '../../repositories/outcomeRepository.ts';
import type { Member } from '../../repositories/userRepository.ts';
import type { StorageContext } from '../serverContext.ts';
import { runTeamTransaction, type TeamTransaction } from '../teamTransaction.ts';
import { hasSameGeometry } from './buildIncomingChange.ts';
import { updatePropertyAreas } from './compartmentTotals.ts';
import { evaluateChangeGroup, type PushState } from './evaluateChangeGroup.ts';
import { groupChanges } from './groupChanges.ts';
import { linkLocatedRecords } from './linkLocatedRecords.ts';
import { loadPushSnapshot } from './loadPushSnapshot.ts';
import { type GroupedLoss, saveOverwriteNotices, selectOpenNotices } from './overwriteNotices.ts';
import { isValidChange, type ParsedChange, parsePushRequest } from './parsePushRequest.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { relinkStoredActions } from './relinkStoredActions.ts';
import { ConflictState } from '@latvus/domain/sync/ConflictState.ts';
import type { RecordOverlay } from '@latvus/domain/sync/RecordOverlay.ts';
import { linkReshapedCompartments } from '@latvus/domain/sync/reshapeLinks.ts';

type OutcomeKey = Pick<ChangeOutcome, 'changeId' | 'recordId'>;

// Including recordId keeps the changes of clients that number them 1, 2, 3 apart.
function getOutcomeKey(change: ParsedChange): OutcomeKey {
  return { changeId: change.id, recordId: isValidChange(change) ? change.recordId : '' };
}

function serializeKey({ changeId, recordId }: OutcomeKey): string {
  return `${recordId} ${changeId}`;
}

async function saveEdits(transaction: TeamTransaction, { snapshot, writes }: PushState): Promise<void> {
  const { repositories, teamId, now } = transaction;
  const overlay = writes.records;
  await repositories.histories.upsertHistories(teamId, [...writes.ownHistories]);
  await repositories.histories.upsertReshapes(
    teamId,
    [...writes.ownReshapes.values()],
    addDays(now, HISTORY_LIFETIME_DAYS),
  );
  linkReshapedCompartments(writes, snapshot.stored, transaction.serverUpdatedAt);
  updatePropertyAreas(snapshot, overlay);
  await linkLocatedRecords(transaction, snapshot, overlay);
  await relinkStoredActions(transaction, snapshot, overlay);
  overlay.setRecords(await transaction.saveRecords(overlay.listOwnEntries()));
  const reshapedCompartments = overlay.listOwnRecords('compartment').filter((compartment) => {
    const stored = snapshot.records.getRecord('compartment', compartment.id);
    if (compartment.deleted || !stored || stored.deleted) return !compartment.deleted;
    // A push that reshapes a compartment and then undoes it has cleared the raster fields too.
    return !hasSameGeometry(compartment, stored) || compartment.rasterDataVersion !== stored.rasterDataVersion;
  });
  if (reshapedCompartments.length > 0) await handleCompartmentGeometryChanges(transaction, reshapedCompartments);
  const reshapedPropertyIds = overlay.listOwnRecords('property').flatMap(({ id, deleted, boundary }) => {
    const stored = snapshot.records.getRecord('property', id);
    return !deleted && (stored?.deleted || !isDeepStrictEqual(boundary, stored?.boundary ?? null)) ? id : [];
  });
  await handlePropertyBoundaryChanges(transaction, reshapedPropertyIds);
  // Recorded damage and done cuttings are left out of the damage suggestions.
  const knownLosses = [
    ...overlay.listOwnRecords('damageRecord').filter(({ areaM2 }) => areaM2 > 0),
    ...overlay
      .listOwnRecords('action')
      .filter(({ id, status }) => [status, snapshot.records.getRecord('action', id)?.status].includes('done')),
  ];
  for (const propertyId of new Set(knownLosses.map((record) => record.propertyId))) {
    if (overlay.getRecord('property', propertyId)?.canopyInputHash)
      await enqueueCanopyUpdate(transaction.jobQueue, { teamId: transaction.teamId, propertyId });
  }
  await updateMissionLayers(transaction, overlay.listOwnRecords('flightMission'));
}

/** Applies each change that has no stored outcome. Returns the outcomes of all `changes`, in their order. */
async function applyChanges(
  transaction: TeamTransaction,
  state: PushState,
  changes: ParsedChange[],
): Promise<{ outcomes: ChangeOutcome[]; newNoticeIds: string[] }> {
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

  let losses: (GroupedLoss & { change: ParsedChange | undefined })[] = [];
  for (const group of groupChanges([...newOutcomesByChange.keys()], state.snapshot.records)) {
    const {
      statuses,
      error,
      losses: groupLosses,
      reinstatedIds,
    } = await evaluateChangeGroup(transaction, state, group);
    const reason = { message: error?.message ?? null, detail: error?.detail ?? null };
    group.forEach((change, index) => updateOutcome(change, { status: statuses[index], ...reason }));

    // A reshape that lost earlier in this push, and stands again, has lost nothing.
    const isReinstated = ({ reshape }: GroupedLoss): boolean => reinstatedIds.includes(reshape?.id ?? '');
    for (const { change, record } of losses.filter(isReinstated)) {
      if (change?.id === record.changeId) updateOutcome(change, { status: 'applied' });
    }
    losses = losses.filter((loss) => !isReinstated(loss));
    // Of the side effects, only the export of a flight leaves the user with something that can be out of date.
    for (const loss of groupLosses.filter(({ entity, isSideEffect }) => !isSideEffect || entity === 'flightMission')) {
      const change = group.find((candidate) => isValidChange(candidate) && candidate.recordId === loss.record.id);
      losses.push({ ...loss, change, groupId: (loss.reshape ?? group[0]).groupId });
    }
  }

  await saveEdits(transaction, state);
  const newNotices = await saveOverwriteNotices(transaction, losses);
  newNotices.forEach(({ userId, notice }, index) => {
    const { change } = losses[index];
    if (change && userId === state.member.id) updateOutcome(change, { noticeId: notice.id });
  });
  await repositories.outcomes.insert(teamId, [...newOutcomesByChange.values()], addDays(now, HISTORY_LIFETIME_DAYS));
  return { outcomes, newNoticeIds: newNotices.map(({ notice }) => notice.id) };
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
    const writes = new ConflictState(snapshot.stored);
    const overlay = writes.records;
    const state = { member, now, serverUpdatedAt: transaction.serverUpdatedAt, snapshot, writes };
    const { outcomes, newNoticeIds } = await applyChanges(transaction, state, changes);
    const noticeIds = outcomes.flatMap(({ noticeId }) => noticeId ?? []).concat(newNoticeIds);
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
