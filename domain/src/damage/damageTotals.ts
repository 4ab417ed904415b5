import { findOverlappingPairs } from '../compartments/overlap.ts';
import { calculateAreaM2, sumAreaM2 } from '../geometry/area.ts';
import { calculateBounds } from '../geometry/bounds.ts';
import { clipGeometries } from '../geometry/clipping.ts';
import { searchFeatures } from '../geometry/features.ts';
import { calculateIntersectionAreaM2 } from '../geometry/intersectionArea.ts';
import type { Compartment } from '../records/compartment.ts';
import { DAMAGE_TYPES, type DamageRecord, type DamageType } from '../records/damageRecord.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';

/** A smaller part would be printed as 0.00 ha. */
const MIN_PART_AREA_M2 = 50;

type AreaDamage = DamageRecord & { geometry: AreaGeometry };

interface AreaPart {
  /** Null outside every compartment. */
  compartmentId: string | null;
  areaM2: number;
}

export interface DamageTotal extends AreaPart {
  type: DamageType;
  volumeM3: number;
}

function isAreaDamage(record: DamageRecord): record is AreaDamage {
  return record.geometry.type === 'Polygon' || record.geometry.type === 'MultiPolygon';
}

function divideByCompartment(geometry: AreaGeometry, compartments: readonly Compartment[]): AreaPart[] {
  const parts: AreaPart[] = searchFeatures(compartments, calculateBounds(geometry)).map((compartment) => ({
    compartmentId: compartment.id,
    areaM2: calculateIntersectionAreaM2(geometry, compartment.geometry),
  }));
  const outsideAreaM2 = parts.reduce((remainder, { areaM2 }) => remainder - areaM2, calculateAreaM2(geometry));
  return [...parts, { compartmentId: null, areaM2: outsideAreaM2 }]
    .sort((first, second) => second.areaM2 - first.areaM2)
    .filter(({ areaM2 }, index) => index === 0 || areaM2 >= MIN_PART_AREA_M2);
}

function dissolveOverlaps(records: readonly AreaDamage[]): AreaGeometry[] {
  const overlapping = new Set(
    findOverlappingPairs(records).flatMap(({ first, second }) => [first.geometry, second.geometry]),
  );
  const polygons = overlapping.size > 1 ? clipGeometries('union', [...overlapping]) : [];
  return [
    ...records.map(({ geometry }) => geometry).filter((geometry) => !overlapping.has(geometry)),
    ...polygons.map((coordinates): AreaGeometry => ({ type: 'Polygon', coordinates })),
  ];
}

/**
 * Totals by type and compartment. An area's volume is divided among the compartments that it covers in proportion to
 * area, and ground under several records of one type counts once.
 */
export function calculateDamageTotals(
  records: readonly DamageRecord[],
  compartments: readonly Compartment[],
): DamageTotal[] {
  const compartmentIds = new Set<string | null>(compartments.map(({ id }) => id));
  return DAMAGE_TYPES.flatMap((type) => {
    const totals = new Map<string | null, DamageTotal>();
    const addToTotal = (compartmentId: string | null, areaM2: number, volumeM3: number): void => {
      const total = totals.get(compartmentId) ?? { type, compartmentId, areaM2: 0, volumeM3: 0 };
      totals.set(compartmentId, { ...total, areaM2: total.areaM2 + areaM2, volumeM3: total.volumeM3 + volumeM3 });
    };

    const typeRecords = records.filter((record) => record.type === type);
    for (const geometry of dissolveOverlaps(typeRecords.filter(isAreaDamage))) {
      for (const part of divideByCompartment(geometry, compartments)) addToTotal(part.compartmentId, part.areaM2, 0);
    }
    for (const record of typeRecords) {
      const volumeM3 = record.damagedVolumeM3 ?? 0;
      if (isAreaDamage(record)) {
        const parts = divideByCompartment(record.geometry, compartments);
        const areaM2 = sumAreaM2(parts);
        for (const part of parts) addToTotal(part.compartmentId, 0, (volumeM3 * part.areaM2) / areaM2);
      } else {
        addToTotal(compartmentIds.has(record.compartmentId) ? record.compartmentId : null, 0, volumeM3);
      }
    }
    return [...totals.values()];
  });
}
