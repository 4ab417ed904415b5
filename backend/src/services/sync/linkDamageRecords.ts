import { isDeepStrictEqual } from 'node:util';

import { findDamageCompartmentId } from '@latvus/domain/compartments/compartmentLink.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import type { TeamTransaction } from '../teamTransaction.ts';
import type { PushSnapshot } from './loadPushSnapshot.ts';
import type { RecordOverlay } from '../../../../domain/src/sync/RecordOverlay.ts';

function isLinkUnchanged(damage: DamageRecord, stored: DamageRecord | undefined): boolean {
  return damage.compartmentId === stored?.compartmentId && isDeepStrictEqual(damage.geometry, stored.geometry);
}

function isLinkValid({ compartmentId, propertyId, geometry }: DamageRecord, overlay: RecordOverlay): boolean {
  const compartment = overlay.getRecord('compartment', compartmentId ?? '');
  if (compartment?.propertyId !== propertyId || compartment.deleted) return false;
  return findDamageCompartmentId(geometry, [compartment]) !== null;
}

/** The property's compartments once the edits in `overlay` are stored. */
async function listCompartments(
  { repositories, teamId }: TeamTransaction,
  overlay: RecordOverlay,
  propertyId: string,
): Promise<Compartment[]> {
  const stored = await repositories.records.listByEntity(teamId, 'compartment', { propertyId });
  const versions = [...stored, ...overlay.listOwnRecords('compartment')];
  return [...new Map(versions.map((version) => [version.id, version])).values()].filter(
    (compartment) => !compartment.deleted && compartment.propertyId === propertyId,
  );
}

/** Sets compartmentId of the pushed damage that has none, or whose compartment a split or a merge has changed. */
export async function linkDamageRecords(
  transaction: TeamTransaction,
  snapshot: PushSnapshot,
  overlay: RecordOverlay,
): Promise<void> {
  const compartmentsByPropertyId = new Map<string, Compartment[]>();
  for (const damage of overlay.listOwnRecords('damageRecord')) {
    const stored = snapshot.records.getRecord('damageRecord', damage.id);
    if (damage.deleted || isLinkUnchanged(damage, stored) || isLinkValid(damage, overlay)) continue;
    const { propertyId, geometry } = damage;
    const compartments =
      compartmentsByPropertyId.get(propertyId) ?? (await listCompartments(transaction, overlay, propertyId));
    compartmentsByPropertyId.set(propertyId, compartments);
    const compartmentId = findDamageCompartmentId(geometry, compartments);
    if (compartmentId) overlay.setRecords([{ entity: 'damageRecord', record: { ...damage, compartmentId } }]);
  }
}
