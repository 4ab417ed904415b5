import { LOCATED_ENTITIES } from '@latvus/domain/records/entityAccess.ts';
import { idSchema } from '@latvus/domain/records/fieldSchemas.ts';

import type { CompartmentTotals } from '../../repositories/recordRepository.ts';
import type { TeamTransaction } from '../teamTransaction.ts';
import { assertPushSize } from './assertPushSize.ts';
import type { ValidChange } from './parsePushRequest.ts';
import { ConflictState, getHistoryKey } from '@latvus/domain/sync/ConflictState.ts';
import type { RecordOverlay } from '@latvus/domain/sync/RecordOverlay.ts';

/** Everything that evaluating a push reads, as stored before it. */
export interface PushSnapshot {
  stored: ConflictState;
  records: RecordOverlay;
  /** The properties whose reshapes have been loaded. */
  contestedPropertyIds: Set<string>;
  /** Ids that another team's records hold. */
  foreignIds: Set<string>;
  totalsByPropertyId: Map<string, CompartmentTotals>;
}

/** Returns the UUIDs in an unvalidated id or list of ids. */
function extractIds(value: unknown): string[] {
  return [value].flat().flatMap((item) => (typeof item === 'string' && idSchema.safeParse(item).data) || []);
}

/** The ids that `field` holds in the payloads of `changes` and in their stored versions. */
function listReferencedIds(records: RecordOverlay, changes: ValidChange[], field: string): string[] {
  const values = changes.flatMap(({ entity, recordId, payload }) => {
    const stored: Record<string, unknown> | undefined = records.getRecord(entity, recordId);
    return [payload[field], stored?.[field]];
  });
  return [...new Set([...new Set(values)].flatMap(extractIds))];
}

export async function loadPushSnapshot(transaction: TeamTransaction, changes: ValidChange[]): Promise<PushSnapshot> {
  await assertPushSize(transaction, changes);
  const { repositories, teamId } = transaction;
  const stored = new ConflictState();
  const { records } = stored;
  const foreignIds = new Set<string>();
  const requestedIds = new Set<string>();
  const selectChanges = (...entities: string[]): ValidChange[] =>
    changes.filter(({ entity }) => entities.includes(entity));
  const getRecordId = ({ recordId }: ValidChange): string => recordId;

  async function loadRecords(ids: string[]): Promise<void> {
    const newIds = ids.filter((id) => !requestedIds.has(id));
    if (newIds.length === 0) return;
    for (const id of newIds) requestedIds.add(id);
    for (const found of await repositories.records.findAcrossTeams(newIds)) {
      if (found.teamId === teamId) records.setRecords([found]);
      else foreignIds.add(found.record.id);
    }
  }

  await loadRecords(changes.map(getRecordId).concat(listReferencedIds(records, changes, 'propertyId')));
  // A delete without a payload reveals its property only through the stored version.
  await loadRecords(listReferencedIds(records, changes, 'propertyId'));
  await loadRecords(listReferencedIds(records, selectChanges(...LOCATED_ENTITIES), 'compartmentId'));

  const planChanges = selectChanges('action', 'proposal');
  for (const propertyId of listReferencedIds(records, planChanges, 'propertyId')) {
    const proposals = await repositories.records.listByEntity(teamId, 'proposal', { propertyId });
    records.setRecords(proposals.map((record) => ({ entity: 'proposal', record })));
  }
  const changedIds = new Set(planChanges.map(getRecordId));
  const siblingActionIds = records
    .listRecords('proposal')
    .flatMap(({ actionIds }) => (actionIds.some((id) => changedIds.has(id)) ? actionIds : []));
  await loadRecords(siblingActionIds.concat(listReferencedIds(records, planChanges, 'actionIds')));
  const compartmentIds = records.listRecords('action').flatMap((action) => action.compartmentIds);
  await loadRecords(compartmentIds.concat(listReferencedIds(records, planChanges, 'compartmentIds')));

  const propertyIds = listReferencedIds(records, selectChanges('compartment'), 'propertyId').concat(
    selectChanges('property').map(getRecordId),
  );
  const totals = propertyIds.length > 0 ? await repositories.records.sumCompartments(teamId, propertyIds) : [];
  const recordKeys = changes.map(({ entity, recordId }) => getHistoryKey({ entity, record: { id: recordId } }));
  for (const entry of await repositories.histories.listHistories(teamId, recordKeys)) stored.ownHistories.set(...entry);
  return {
    stored,
    records,
    foreignIds,
    contestedPropertyIds: new Set(),
    totalsByPropertyId: new Map(totals.map((total) => [total.propertyId, total])),
  };
}

/** Adds to `snapshot` what reverting or reinstating the property's reshapes reads. */
export async function loadReshapes(
  { repositories: { histories, records }, teamId }: TeamTransaction,
  { stored, contestedPropertyIds }: PushSnapshot,
  propertyId: string,
): Promise<void> {
  if (contestedPropertyIds.has(propertyId)) return;
  contestedPropertyIds.add(propertyId);
  const reshapes = await histories.listReshapes(teamId, propertyId);
  for (const reshape of reshapes) stored.ownReshapes.set(reshape.id, reshape);

  const changes = reshapes.flatMap(({ parts }) => parts.map(({ change }) => change));
  const found = await records.findAcrossTeams([...new Set(changes.map(({ record }) => record.id))]);
  stored.records.setRecords(found.filter((record) => record.teamId === teamId));
  for (const entry of await histories.listHistories(teamId, [...new Set(changes.map(getHistoryKey))])) {
    stored.ownHistories.set(...entry);
  }
  const proposals = await records.listByEntity(teamId, 'proposal', { propertyId });
  stored.records.setRecords(proposals.map((record) => ({ entity: 'proposal', record })));
  // A draft's totals need all of its actions, and reverting the draft can give it any.
  const actions = await records.listByEntity(teamId, 'action', { propertyId });
  stored.records.setRecords(actions.map((record) => ({ entity: 'action', record })));
}
