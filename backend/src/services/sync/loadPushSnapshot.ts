import { LOCATED_ENTITIES } from '@latvus/domain/records/entityAccess.ts';
import { idSchema } from '@latvus/domain/records/fieldSchemas.ts';

import type { CompartmentTotals } from '../../repositories/recordRepository.ts';
import type { TeamTransaction } from '../teamTransaction.ts';
import type { ValidChange } from './parsePushRequest.ts';
import { RecordOverlay } from '@latvus/domain/sync/RecordOverlay.ts';

/** Everything that evaluating a push reads, as stored before it. */
export interface PushSnapshot {
  records: RecordOverlay;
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

export async function loadPushSnapshot(
  { repositories, teamId }: TeamTransaction,
  changes: ValidChange[],
): Promise<PushSnapshot> {
  const records = new RecordOverlay();
  const foreignIds = new Set<string>();
  const requestedIds = new Set<string>();
  const selectChanges = (...entities: string[]): ValidChange[] =>
    changes.filter(({ entity }) => entities.includes(entity));
  const getRecordId = ({ recordId }: ValidChange): string => recordId;

  async function loadRecords(ids: string[]): Promise<void> {
    const newIds = ids.filter((id) => !requestedIds.has(id));
    if (newIds.length === 0) return;
    for (const id of newIds) requestedIds.add(id);
    for (const stored of await repositories.records.findAcrossTeams(newIds)) {
      if (stored.teamId === teamId) records.setRecords([stored]);
      else foreignIds.add(stored.record.id);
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
  return { records, foreignIds, totalsByPropertyId: new Map(totals.map((total) => [total.propertyId, total])) };
}
