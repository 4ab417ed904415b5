import { findLinkedCompartmentId } from '../compartments/compartmentLink.ts';
import type { DamageRecord } from '../records/damageRecord.ts';
import type { PlanRecords } from '../timber/projectPlan.ts';
import { calculateLinkedTimber, calculateStocking, listDamageGround, sumStandingM3 } from './damageGround.ts';
import { isAreaDamage } from './damageOverlap.ts';

const MIN_WHOLE_VOLUME_M3 = 10;

function calculateStandingM3(record: DamageRecord, plan: PlanRecords): number | null {
  if (isAreaDamage(record)) {
    const parts = listDamageGround(record, plan);
    return parts.some(({ standingM3 }) => standingM3 !== null) ? sumStandingM3(parts) : null;
  }
  const timber = calculateLinkedTimber(record, plan);
  return timber && timber.volumeM3Ha !== null ? timber.volumeM3 : null;
}

/**
 * `damagedPct` of the timber under an area, or of the compartment of a point or a track, in whole m³ (tenths under 10).
 * Null when none of that volume is known.
 */
export function estimateShareM3(record: DamageRecord, damagedPct: number, plan: PlanRecords): number | null {
  const standingM3 = calculateStandingM3(record, plan);
  if (standingM3 === null) return null;
  const volumeM3 = (standingM3 * damagedPct) / 100;
  return Number(volumeM3.toFixed(volumeM3 < MIN_WHOLE_VOLUME_M3 ? 1 : 0));
}

/** All the timber under an area. Null for a point or a track. */
export function calculateCoveredVolumeM3(record: DamageRecord, plan: PlanRecords): number | null {
  return isAreaDamage(record) ? estimateShareM3(record, 100, plan) : null;
}

/** `record` at another location. A volume that came from the standing timber follows; a typed one is kept. */
export function relocateDamage(
  record: DamageRecord,
  location: Pick<DamageRecord, 'geometry' | 'accuracyM'>,
  plan: PlanRecords,
): DamageRecord {
  const stocking = calculateStocking({ ...record, ...location }, plan);
  const moved = {
    ...record,
    ...location,
    stocking,
    compartmentId: findLinkedCompartmentId(location.geometry, plan.compartments),
  };
  const { damagedVolumeM3 } = record;
  const isWholeVolume = damagedVolumeM3 !== null && damagedVolumeM3 === calculateCoveredVolumeM3(record, plan);
  const sharePct = record.damagedPct ?? (isWholeVolume && record.stemCount === null ? 100 : null);
  const volumeM3 = sharePct === null ? null : estimateShareM3(moved, sharePct, plan);
  return volumeM3 === null ? { ...moved, damagedPct: null } : { ...moved, damagedVolumeM3: volumeM3 };
}
