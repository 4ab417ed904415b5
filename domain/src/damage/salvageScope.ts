import { sortByNumber } from '../compartments/sortByNumber.ts';
import { bufferGeometry } from '../geometry/bufferGeometry.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { repairBoundary } from '../geometry/repairBoundary.ts';
import { findGeometryProblem, requireValidGeometry } from '../geometry/validation.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import type { Action } from '../records/action.ts';
import { ASSORTMENT_KINDS, getAssortmentKey } from '../records/assortment.ts';
import type { DamageRecord } from '../records/damageRecord.ts';
import { uniteGeometries } from '../timber/partitionGeometry.ts';
import type { PlanRecords } from '../timber/projectPlan.ts';
import { calculateCoveredVolumeM3 } from './damageEstimate.ts';
import { calculateCoveredRatio, isAreaGeometry, listAreas } from './damageOverlap.ts';
import { type DamagePart, divideDamage, listPartCompartments } from './damageTotals.ts';
import { listDamagedTimber } from './damageValue.ts';

const ZONE_BUFFERS_M = [15, 30, 60, 120, 240, 480];

/** The zones of nearby points overlap, so each must hold more than its own volume. */
const ZONE_VOLUME_RATIO = 2;

/** The ground around a point or a track: wide enough that its volume can be taken from the timber there. */
function createZone(record: DamageRecord, plan: PlanRecords): AreaGeometry {
  const ownPlan = { ...plan, compartments: listPartCompartments(divideDamage([record], plan)) };
  const bufferM = ZONE_BUFFERS_M.find((candidateM) => {
    const coveredM3 = calculateCoveredVolumeM3(
      { ...record, geometry: bufferGeometry(record.geometry, candidateM) },
      ownPlan,
    );
    return !coveredM3 || coveredM3 >= ZONE_VOLUME_RATIO * (record.damagedVolumeM3 ?? 0);
  });
  return bufferGeometry(record.geometry, bufferM ?? Math.max(...ZONE_BUFFERS_M));
}

/** Like divideDamage, but an area without a volume counts with all the timber under it. */
export function divideSalvage(records: readonly DamageRecord[], plan: PlanRecords): DamagePart[] {
  return divideDamage(
    records.map((record) => ({
      ...record,
      damagedVolumeM3: record.damagedVolumeM3 ?? calculateCoveredVolumeM3(record, plan),
    })),
    plan,
  );
}

/** The ground and the unpriced timber of one salvage cutting for `records`. Throws GeometryError. */
export function calculateSalvageScope(
  records: readonly DamageRecord[],
  plan: PlanRecords,
): Pick<Action, 'damageIds' | 'compartmentIds' | 'area' | 'volumeM3' | 'assortments'> {
  const parts = divideSalvage(records, plan);
  const areas = listAreas(records);
  const zones = records
    .filter(({ geometry }) => !isAreaGeometry(geometry) && calculateCoveredRatio(geometry, areas) < 1)
    .map((record) => createZone(record, plan));
  const area = uniteGeometries([...areas, ...zones]);
  const timber = listDamagedTimber(parts);
  const assortments = ASSORTMENT_KINDS.flatMap((kind) =>
    timber
      .filter(({ key }) => key === getAssortmentKey(kind))
      .map(({ volumeM3 }) => ({ ...kind, volumeM3, pricePerM3: 0 })),
  );
  return {
    damageIds: records.map(({ id }) => id),
    compartmentIds: [
      ...new Set(sortByNumber(parts.flatMap((part) => part.timber?.compartment ?? [])).map(({ id }) => id)),
    ],
    // Areas that meet at a corner unite into a ring that touches itself.
    area: findGeometryProblem(area) ? (repairBoundary(area) ?? requireValidGeometry(area)) : area,
    volumeM3: sumVolumeM3(timber),
    assortments: assortments.length === timber.length ? assortments : [],
  };
}
