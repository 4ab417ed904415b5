import { getOverlapAreaM2 } from '../compartments/overlap.ts';
import { calculateAreaM2, sumAreaM2 } from '../geometry/area.ts';
import { calculateBounds } from '../geometry/bounds.ts';
import { searchFeatures } from '../geometry/features.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import type { DamageRecord } from '../records/damageRecord.ts';
import { type CuttingIndex, indexDoneCuttings } from '../timber/cuttingHistory.ts';
import { partitionGeometry } from '../timber/partitionGeometry.ts';
import type { PlanRecords } from '../timber/projectPlan.ts';
import {
  calculateGroundVolumeM3,
  calculateStandingTimber,
  createTimberDate,
  listUniformAreas,
  type StandingTimber,
} from '../timber/standingTimber.ts';
import { type AreaDamage, isAreaDamage } from './damageOverlap.ts';

const MIN_OVERLAP_M2 = 1;

/** The part of a damage area that lies in one compartment, or outside all. */
export interface DamageGround {
  /** Null outside every compartment. */
  timber: StandingTimber | null;
  areaM2: number;
  /** Null when the volume is unknown. */
  standingM3: number | null;
}

const cuttingIndexCache = new WeakMap<readonly Action[], CuttingIndex>();

/** What stood in `compartment` when `record` was observed, so that a salvage changes no figure of a claim. */
export function calculateTimberBefore(
  record: DamageRecord,
  compartment: Compartment,
  { actions }: PlanRecords,
): StandingTimber {
  const cuttingIndex = cuttingIndexCache.get(actions) ?? indexDoneCuttings(actions);
  cuttingIndexCache.set(actions, cuttingIndex);
  const cuttings = cuttingIndex.get(compartment.id)?.filter(({ damageIds }) => !damageIds.includes(record.id));
  return calculateStandingTimber(compartment, cuttings, createTimberDate(new Date(record.observedAt)));
}

export function calculateLinkedTimber(record: DamageRecord, plan: PlanRecords): StandingTimber | null {
  const compartment = plan.compartments.find(({ id }) => id === record.compartmentId);
  return compartment ? calculateTimberBefore(record, compartment, plan) : null;
}

function createDamageGround(record: AreaDamage, timber: StandingTimber, areaM2: number): DamageGround {
  const { compartment } = timber;
  const ground = {
    compartment,
    areaM2,
    isWhole: false,
    // Clipping is slow, and only a compartment with uneven timber needs it.
    get geometry() {
      return partitionGeometry(record.geometry, compartment.geometry).inside ?? record.geometry;
    },
  };
  return { timber, areaM2, standingM3: timber.volumeM3Ha === null ? null : calculateGroundVolumeM3(timber, ground) };
}

/** The parts' areas add up to that of `record`, also where compartments overlap. */
export function listDamageGround(record: AreaDamage, plan: PlanRecords): DamageGround[] {
  const { geometry } = record;
  const overlaps = searchFeatures(plan.compartments, calculateBounds(geometry))
    .map((compartment) => ({ compartment, areaM2: getOverlapAreaM2(geometry, compartment.geometry) }))
    .filter(({ areaM2 }) => areaM2 >= MIN_OVERLAP_M2);
  const outsideAreaM2 = calculateAreaM2(geometry) - sumAreaM2(overlaps);
  const hasOutsidePart = outsideAreaM2 >= MIN_OVERLAP_M2 || overlaps.length === 0;
  const scale = hasOutsidePart ? 1 : calculateAreaM2(geometry) / sumAreaM2(overlaps);
  const parts = overlaps.map(({ compartment, areaM2 }) =>
    createDamageGround(record, calculateTimberBefore(record, compartment, plan), areaM2 * scale),
  );
  return hasOutsidePart ? [...parts, { timber: null, areaM2: outsideAreaM2, standingM3: null }] : parts;
}

export function sumStandingM3(parts: readonly Pick<DamageGround, 'standingM3'>[]): number {
  return parts.reduce((sumM3, { standingM3 }) => sumM3 + (standingM3 ?? 0), 0);
}

/** The value of the record's `stocking` field. */
export function calculateStocking(record: DamageRecord, plan: PlanRecords): NonNullable<DamageRecord['stocking']> {
  if (!isAreaDamage(record)) return [];
  const cells = listDamageGround(record, plan).flatMap<{ geometry: AreaGeometry | null; volumeM3Ha: number | null }>(
    ({ timber }) => (timber ? listUniformAreas(timber) : { geometry: null, volumeM3Ha: null }),
  );
  if (cells.every(({ volumeM3Ha }) => volumeM3Ha === cells[0].volumeM3Ha)) return [];
  let rest: AreaGeometry | null = record.geometry;
  return cells.flatMap(({ geometry: mask, volumeM3Ha }) => {
    const { inside, outside } = rest && mask ? partitionGeometry(rest, mask) : { inside: rest, outside: null };
    rest = outside;
    return inside ? { geometry: inside, volumeM3Ha } : [];
  });
}
