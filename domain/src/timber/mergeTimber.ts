import { SQUARE_METRES_PER_HECTARE } from '../geometry/area.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { MEASUREMENT_TIME_FIELDS } from '../records/measurementGroups.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import { getStandingCompartment, PER_HECTARE_FIELDS, scaleStratum, type Stratum, sumStrata } from './composition.ts';
import { getCompletionTime } from './cuttingHistory.ts';
import { archiveMeasurement } from './recordMeasurement.ts';
import { isFelledSince, listUniformAreas, roundVolume, type StandingTimber } from './standingTimber.ts';

/** What a merge does when only some parts have a volume: spread their m³ over the whole, or leave it unknown. */
export type UnknownVolumeRule = 'spread' | 'unknown';

/** Sums the strata of each species. Age, height and diameter are those of its stratum with the most volume. */
function combineStrata(strata: Stratum[]): Stratum[] {
  strata.sort((first, second) => (second.volumeM3Ha ?? 0) - (first.volumeM3Ha ?? 0));
  return [...groupByKey(strata, ({ species }) => species).values()].map((group) => {
    const combined = { ...group[0] };
    for (const field of PER_HECTARE_FIELDS) {
      combined[field] = group.some((stratum) => stratum[field] !== null) ? roundVolume(sumStrata(group, field)) : null;
    }
    return combined;
  });
}

/**
 * The cells that differ from the first, which keeps the rest of the volume. A merge then moves no timber, so an action or
 * a damage record on one part finds its own, even if the merge was made without knowledge of it.
 */
function createVolumeZones(timbers: readonly StandingTimber[], meanGrowthM3Ha: number): Compartment['volumeZones'] {
  const zones = timbers.flatMap(listUniformAreas).map(({ geometry, volumeM3Ha, growthM3Ha }) => ({
    geometry,
    volumeM3Ha: roundVolume(volumeM3Ha ?? 0),
    growthRatio: meanGrowthM3Ha > 0 ? roundVolume((growthM3Ha ?? 0) / meanGrowthM3Ha) : 1,
  }));
  return zones.filter((zone) => zone.volumeM3Ha !== zones[0].volumeM3Ha || zone.growthRatio !== zones[0].growthRatio);
}

/** The parts that include a reopened cutting which has yet to be subtracted from another part. */
function listIncludedAreas(parts: readonly Compartment[], actions: readonly Action[]): Compartment['includedAreas'] {
  return actions.flatMap(({ id, status, compartmentIds }) => {
    const including = parts.filter(({ includedActionIds }) => includedActionIds.includes(id));
    const isPending =
      status !== 'done' && parts.some((part) => !including.includes(part) && compartmentIds.includes(part.id));
    return isPending ? including.map(({ geometry }) => ({ actionId: id, geometry })) : [];
  });
}

/**
 * A merge measures nothing in the forest, so it keeps the parts' latest times and lists the cuttings that it includes.
 * A cutting that a colleague has recorded meanwhile is then still subtracted.
 */
function mergeHistories(
  timbers: readonly StandingTimber[],
  actions: readonly Action[],
  now: Date,
): Partial<Compartment> {
  const timeEntries = MEASUREMENT_TIME_FIELDS.map((field): [string, string | null] => {
    const times = timbers.flatMap((timber) =>
      timber.lastFelling && isFelledSince(timber, field)
        ? getCompletionTime(timber.lastFelling)
        : (timber.compartment[field] ?? []),
    );
    return [field, times.sort().at(-1) ?? null];
  });
  // The volume of a felled part that was never updated must keep the whole off the harvest list.
  const currentTimbers = timbers.filter(({ isOutdated, volumeM3 }) => !isOutdated || volumeM3 === 0);
  const includedIds = currentTimbers.flatMap(({ compartment, cuttings }) => [
    ...compartment.includedActionIds,
    ...cuttings.map(({ id }) => id),
  ]);
  const parts = timbers.map(({ compartment }) => compartment);
  const includedAreas = listIncludedAreas(parts, actions);
  return {
    ...Object.fromEntries(timeEntries),
    ...(currentTimbers.length < timbers.length && { volumeEnteredAt: null }),
    measuredAt: now.toISOString(),
    measurementSource: 'merge',
    earlierMeasurements: archiveMeasurement(timbers[0].compartment),
    includedActionIds: [...new Set(includedIds)].filter((id) => includedAreas.every(({ actionId }) => actionId !== id)),
    includedAreas: [...parts.flatMap((part) => part.includedAreas), ...includedAreas],
  };
}

/** The measurement of a compartment of `areaM2` that holds all the timber and growth of `timbers`, largest first. */
export function mergeTimber(
  timbers: readonly StandingTimber[],
  areaM2: number,
  actions: readonly Action[],
  now: Date,
  unknownVolumeRule: UnknownVolumeRule,
): Partial<Compartment> {
  const parts = timbers.map(getStandingCompartment);
  const knownCount = parts.filter(({ volumeM3Ha }) => volumeM3Ha !== null).length;
  const isKnown = unknownVolumeRule === 'spread' ? knownCount > 0 : knownCount === parts.length;
  const stockedParts = isKnown ? parts.filter(({ volumeM3Ha }) => volumeM3Ha) : [];
  const sumField = (field: 'sawlogM3Ha' | 'pulpwoodM3Ha' | 'growthM3Ha'): number =>
    roundVolume(parts.reduce((sum, part) => sum + ((part[field] ?? 0) * part.areaM2) / areaM2, 0));
  const sumGrade = (field: 'sawlogM3Ha' | 'pulpwoodM3Ha'): number | null =>
    stockedParts.length > 0 && stockedParts.every((part) => part[field] !== null) ? sumField(field) : null;
  const hasStrata = isKnown && stockedParts.every(({ strata }) => strata.length > 0);
  return {
    ...mergeHistories(timbers, actions, now),
    volumeM3Ha: isKnown ? roundVolume((sumVolumeM3(timbers) * SQUARE_METRES_PER_HECTARE) / areaM2) : null,
    sawlogM3Ha: sumGrade('sawlogM3Ha'),
    pulpwoodM3Ha: sumGrade('pulpwoodM3Ha'),
    growthM3Ha: parts.some(({ growthM3Ha }) => growthM3Ha !== null) ? sumField('growthM3Ha') : null,
    strata: hasStrata
      ? combineStrata(
          parts.flatMap((part) => part.strata.map((stratum) => scaleStratum(stratum, part.areaM2 / areaM2))),
        )
      : [],
    volumeZones: isKnown ? createVolumeZones(timbers, sumField('growthM3Ha')) : [],
  };
}
