import { isDeepStrictEqual } from 'node:util';

import { createLinkEdit, findLinkedCompartmentId } from '@latvus/domain/compartments/compartmentLink.ts';
import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { getLayoutVersion } from '@latvus/domain/timber/layoutHistory.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { listRecordsByIds } from '../../repositories/recordRepository.ts';
import type { TeamTransaction } from '../teamTransaction.ts';
import type { PushSnapshot } from './loadPushSnapshot.ts';
import { getRecordGeometry, LOCATED_ENTITIES, type LocatedRecord } from '@latvus/domain/records/entityAccess.ts';
import type { RecordOverlay } from '@latvus/domain/sync/RecordOverlay.ts';

function isLinkUnchanged(located: LocatedRecord, { records }: PushSnapshot): boolean {
  const record = records.getRecord(located.entity, located.record.id);
  return (
    located.record.compartmentId === record?.compartmentId &&
    isDeepStrictEqual(getRecordGeometry(located), getRecordGeometry({ ...located, record } as LocatedRecord))
  );
}

function isLinkValid({ record }: LocatedRecord, geometry: DamageGeometry, overlay: RecordOverlay): boolean {
  const compartment = overlay.getRecord('compartment', record.compartmentId ?? '');
  if (compartment?.propertyId !== record.propertyId || compartment.deleted) return false;
  return findLinkedCompartmentId(geometry, [compartment]) !== null;
}

/** The property's compartments that may hold one of `locations`, once the edits in `overlay` are stored. */
async function listNearbyCompartments(
  { repositories: { records }, teamId }: TeamTransaction,
  overlay: RecordOverlay,
  propertyId: string,
  locations: DamageGeometry[],
): Promise<Compartment[]> {
  const matches = await records.listCompartmentBounds(teamId, locations.map(calculateBounds), propertyId);
  const stored = await listRecordsByIds(
    records,
    teamId,
    'compartment',
    matches.map(({ id }) => id),
  );
  const versions = [...stored, ...overlay.listOwnRecords('compartment')];
  return [...new Map(versions.map((version) => [version.id, version])).values()].filter(
    (compartment) => !compartment.deleted && compartment.propertyId === propertyId,
  );
}

/**
 * The pushed records with a new link or location, and those in a compartment that a conflict may have reverted or that
 * was split or merged, since the author may not have had them.
 */
async function listCandidates(
  { repositories, teamId }: TeamTransaction,
  snapshot: PushSnapshot,
  overlay: RecordOverlay,
): Promise<LocatedRecord[]> {
  const writtenIds = new Set<string | null>(overlay.listOwnRecords('compartment').map(({ id }) => id));
  const reshapedPropertyIds = new Set(snapshot.contestedPropertyIds);
  for (const compartment of overlay.listOwnRecords('compartment')) {
    const previous = snapshot.records.getRecord('compartment', compartment.id);
    if (previous && getLayoutVersion(previous) !== getLayoutVersion(compartment))
      reshapedPropertyIds.add(compartment.propertyId);
  }
  const candidatesById = new Map<string, LocatedRecord>();
  for (const entity of LOCATED_ENTITIES) {
    const pushed = overlay.listOwnRecords(entity).map((record) => ({ entity, record }) as LocatedRecord);
    for (const located of pushed)
      if (!isLinkUnchanged(located, snapshot)) candidatesById.set(located.record.id, located);
    for (const propertyId of reshapedPropertyIds) {
      for (const stored of await repositories.records.listByEntity(teamId, entity, { propertyId })) {
        const record = overlay.getRecord(entity, stored.id) ?? stored;
        if (writtenIds.has(record.compartmentId)) candidatesById.set(record.id, { entity, record } as LocatedRecord);
      }
    }
  }
  return [...candidatesById.values()];
}

/** Sets compartmentId of each record that has none, or whose compartment a split or a merge has changed. */
export async function linkLocatedRecords(
  transaction: TeamTransaction,
  snapshot: PushSnapshot,
  overlay: RecordOverlay,
): Promise<void> {
  const unlinked = (await listCandidates(transaction, snapshot, overlay)).flatMap((located) => {
    const geometry = getRecordGeometry(located);
    return located.record.deleted || !geometry || isLinkValid(located, geometry, overlay) ? [] : { located, geometry };
  });
  for (const [propertyId, items] of groupByKey(unlinked, ({ located }) => located.record.propertyId)) {
    const locations = items.map(({ geometry }) => geometry);
    const compartments = await listNearbyCompartments(transaction, overlay, propertyId, locations);
    for (const { located, geometry } of items) {
      const compartmentId = findLinkedCompartmentId(geometry, compartments);
      if (compartmentId) overlay.setRecords([createLinkEdit(located, compartmentId)]);
    }
  }
}
