import { findCompartmentAt } from '../compartments/findCompartmentAt.ts';
import { sortByNumber } from '../compartments/sortByNumber.ts';
import { calculateAreaM2, SQUARE_METRES_PER_HECTARE, sumAreaM2 } from '../geometry/area.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import type { Compartment } from '../records/compartment.ts';
import { DAMAGE_TYPES, type DamageRecord } from '../records/damageRecord.ts';
import type { PlanRecords } from '../timber/projectPlan.ts';
import type { StandingTimber } from '../timber/standingTimber.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import {
  calculateLinkedTimber,
  calculateStocking,
  calculateTimberBefore,
  type DamageGround,
  listDamageGround,
  sumStandingM3,
} from './damageGround.ts';
import { sortByObservation } from './damageNumbers.ts';
import {
  type AreaDamage,
  filterByBounds,
  isAreaDamage,
  listAreas,
  sampleOutsideAreas,
  subtractAreas,
} from './damageOverlap.ts';

/** What one record adds to the totals of one compartment. */
export interface DamagePart {
  record: DamageRecord;
  /** Null outside every compartment. */
  timber: StandingTimber | null;
  areaM2: number;
  volumeM3: number;
}

/** A part of an area with one damaged volume per hectare. */
interface Patch {
  record: AreaDamage;
  geometry: AreaGeometry;
  areaM2: number;
  volumeM3: number;
}

/** Keyed by compartment id, which is empty outside every compartment. */
export function groupByCompartment<Part extends Pick<DamagePart, 'timber'>>(
  parts: readonly Part[],
): Map<string, Part[]> {
  return groupByKey(parts, ({ timber }) => timber?.compartment.id ?? '');
}

/** By standing volume. What exceeds it goes by area to the ground of unknown volume, or to all if nothing stands. */
function divideVolume<Part extends Omit<DamageGround, 'timber'>>(
  totalM3: number,
  parts: readonly Part[],
): (Part & { volumeM3: number })[] {
  const standingM3 = sumStandingM3(parts);
  const unknownParts = parts.filter((part) => part.standingM3 === null);
  const excessParts = unknownParts.length === 0 && standingM3 === 0 ? parts : unknownParts;
  // The suggested volume is rounded, so it may exceed the standing volume by a fraction.
  const excessM3 = excessParts.length > 0 && totalM3 > Math.ceil(standingM3) ? totalM3 - standingM3 : 0;
  return parts.map((part) => ({
    ...part,
    volumeM3:
      (part.standingM3 ? ((totalM3 - excessM3) * part.standingM3) / standingM3 : 0) +
      (excessParts.includes(part) ? (excessM3 * part.areaM2) / sumAreaM2(excessParts) : 0),
  }));
}

function listPatches(record: AreaDamage, outlines: readonly AreaGeometry[], plan: PlanRecords): Patch[] {
  const [totalAreaM2, totalM3] = [calculateAreaM2(record.geometry), record.damagedVolumeM3 ?? 0];
  const canOverlap = filterByBounds(record.geometry, outlines).length > 1;
  const stocking = record.stocking ?? (canOverlap ? calculateStocking(record, plan) : []);
  if (stocking.length === 0) return [{ record, geometry: record.geometry, areaM2: totalAreaM2, volumeM3: totalM3 }];
  const scale = totalAreaM2 / stocking.reduce((sumM2, { geometry }) => sumM2 + calculateAreaM2(geometry), 0);
  const parts = stocking.map(({ geometry, volumeM3Ha }) => {
    const areaM2 = calculateAreaM2(geometry) * scale;
    return { record, geometry, areaM2, standingM3: volumeM3Ha && (volumeM3Ha * areaM2) / SQUARE_METRES_PER_HECTARE };
  });
  return divideVolume(totalM3, parts);
}

/** Gives ground that several `patches` cover to the one with the highest m³/ha. */
function removeOverlaps(patches: readonly Patch[]): Patch[] {
  const ranked = [...patches].sort((first, second) => second.volumeM3 / second.areaM2 - first.volumeM3 / first.areaM2);
  return ranked.map((patch, index) => {
    const denserAreas = listAreas(ranked.slice(0, index).filter(({ record }) => record !== patch.record));
    const { rest, restRatio } = subtractAreas(patch.geometry, denserAreas);
    return {
      ...patch,
      geometry: rest ?? patch.geometry,
      areaM2: patch.areaM2 * restRatio,
      volumeM3: patch.volumeM3 * restRatio,
    };
  });
}

/** `patches` are of one record. */
function divideAmongCompartments(patches: readonly Patch[], plan: PlanRecords): DamagePart[] {
  const [{ record }] = patches;
  const parts = patches.flatMap(({ geometry, areaM2, volumeM3 }) =>
    divideVolume(volumeM3, listDamageGround({ ...record, geometry }, plan)).map((part) => ({
      ...part,
      areaM2: (areaM2 * part.areaM2) / calculateAreaM2(geometry),
    })),
  );
  return [...groupByCompartment(parts).values()].map((group) => ({
    record,
    timber: group[0].timber,
    areaM2: sumAreaM2(group),
    volumeM3: sumVolumeM3(group),
  }));
}

/** What lies in `countedAreas` is already part of them. The rest of a track is divided by the timber along it. */
function dividePointOrTrack(
  record: DamageRecord,
  countedAreas: readonly AreaGeometry[],
  plan: PlanRecords,
): DamagePart[] {
  const { geometry } = record;
  if (geometry.type !== 'Point' && geometry.type !== 'LineString') return [];
  const rest = sampleOutsideAreas(geometry, countedAreas);
  const volumeM3 = (record.damagedVolumeM3 ?? 0) * rest.restRatio;
  if (geometry.type === 'Point') return [{ record, timber: calculateLinkedTimber(record, plan), areaM2: 0, volumeM3 }];
  const { positions } = rest.restRatio > 0 ? rest : sampleOutsideAreas(geometry, []);
  const compartments = positions.map((position) => findCompartmentAt(plan.compartments, position));
  const stretches = [...groupByKey(compartments, (compartment) => compartment?.id ?? '').values()].map((samples) => {
    const timber = samples[0] ? calculateTimberBefore(record, samples[0], plan) : null;
    return {
      timber,
      lengthRatio: samples.length / positions.length,
      weight: samples.length * (timber?.volumeM3Ha ?? 0),
    };
  });
  const weightSum = stretches.reduce((sum, { weight }) => sum + weight, 0);
  return stretches.map(({ timber, lengthRatio, weight }) => ({
    record,
    timber,
    areaM2: 0,
    volumeM3: volumeM3 * (weightSum > 0 ? weight / weightSum : lengthRatio),
  }));
}

/** Divides `records` among compartments. Ground under several records of one type, and its timber, count once. */
export function divideDamage(records: readonly DamageRecord[], plan: PlanRecords): DamagePart[] {
  return DAMAGE_TYPES.flatMap((type) => {
    // The order decides which of two equal records counts, so it must be the same on every phone.
    const typeRecords = sortByObservation(records.filter((record) => record.type === type));
    const outlines = listAreas(typeRecords);
    const patches = removeOverlaps(
      typeRecords.filter(isAreaDamage).flatMap((record) => listPatches(record, outlines, plan)),
    );
    const countedAreas = listAreas(typeRecords.filter(({ damagedVolumeM3 }) => damagedVolumeM3));
    return [
      ...[...groupByKey(patches, ({ record }) => record.id).values()].flatMap((group) =>
        divideAmongCompartments(group, plan),
      ),
      ...typeRecords.flatMap((record) => dividePointOrTrack(record, countedAreas, plan)),
    ];
  });
}

/** The compartments that hold the volume of `parts`, or without a volume those that they lie in. */
export function listPartCompartments(parts: readonly DamagePart[]): Compartment[] {
  const hasVolume = parts.some(({ volumeM3 }) => volumeM3 > 0);
  return sortByNumber(
    parts.flatMap(({ timber, volumeM3 }) => (timber && (volumeM3 > 0 || !hasVolume) ? timber.compartment : [])),
  );
}
