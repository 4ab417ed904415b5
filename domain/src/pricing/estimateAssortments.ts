import { ASSORTMENT_KINDS, getAssortmentKey, type Assortment, type AssortmentKey } from '../records/assortment.ts';
import { calculateComposition, sumStrata, type Stratum } from '../timber/composition.ts';
import type { AvailableTimber } from '../timber/removals.ts';
import type { StandingTimber } from '../timber/standingTimber.ts';
import { distributeInteger, distributeVolumeM3 } from './distribution.ts';
import { sumVolumeM3 } from '../units/sumVolume.ts';
import { ENERGY_WOOD_KEY } from './priceListLookup.ts';

type TimberShare = Pick<Stratum, 'species' | 'volumeM3Ha' | 'sawlogM3Ha' | 'pulpwoodM3Ha'>;

function isSorted({ sawlogM3Ha, pulpwoodM3Ha }: Omit<TimberShare, 'species' | 'volumeM3Ha'>): boolean {
  return (sawlogM3Ha ?? 0) + (pulpwoodM3Ha ?? 0) > 0;
}

/** Empty when nothing is known about the stand's sawlog and pulpwood. */
function listTimberShares(timber: StandingTimber): TimberShare[] {
  const { strata, ...grades } = calculateComposition(timber);
  if (strata.some(isSorted)) return strata;
  if (!isSorted(grades)) return [];
  const standShare = { ...grades, species: timber.compartment.species ?? 'mixed', volumeM3Ha: timber.volumeM3Ha };
  const strataM3Ha = sumStrata(strata, 'volumeM3Ha');
  if (strataM3Ha === 0) return [standShare];
  // The strata give the species, and the stand gives the grades.
  return strata.map(({ species, volumeM3Ha }) => {
    const scaleVolume = (value: number | null): number | null => value && (value * (volumeM3Ha ?? 0)) / strataM3Ha;
    return {
      species,
      volumeM3Ha: scaleVolume(timber.volumeM3Ha),
      sawlogM3Ha: scaleVolume(grades.sawlogM3Ha),
      pulpwoodM3Ha: scaleVolume(grades.pulpwoodM3Ha),
    };
  });
}

/** Stem volume that is neither sawlog nor pulpwood is energy wood. Without a pulpwood figure, all the rest is pulpwood. */
function listGradeVolumes(share: TimberShare): { key: AssortmentKey; volumeM3: number }[] {
  const sawlogM3Ha = share.sawlogM3Ha ?? 0;
  const restM3Ha = Math.max(0, (share.volumeM3Ha ?? 0) - sawlogM3Ha);
  const pulpwoodM3Ha = share.pulpwoodM3Ha ?? restM3Ha;
  return [
    { key: `${share.species}-sawlog`, volumeM3: sawlogM3Ha },
    { key: `${share.species}-pulpwood`, volumeM3: pulpwoodM3Ha },
    { key: ENERGY_WOOD_KEY, volumeM3: Math.max(0, restM3Ha - pulpwoodM3Ha) },
  ];
}

/**
 * Divides `volumeM3` into unpriced assortments, in the proportions of the timber in `parts` and in whole m³ if it is
 * whole. Empty unless the assortments of every part that has timber are known.
 */
export function estimateAssortments(volumeM3: number, parts: readonly AvailableTimber[]): Assortment[] {
  const weightsByKey = new Map<AssortmentKey, number>();
  for (const part of parts.filter((candidate) => candidate.volumeM3 > 0)) {
    const grades = listTimberShares(part.timber).flatMap(listGradeVolumes);
    if (grades.length === 0) return [];
    const ratio = part.volumeM3 / sumVolumeM3(grades);
    for (const grade of grades)
      weightsByKey.set(grade.key, (weightsByKey.get(grade.key) ?? 0) + grade.volumeM3 * ratio);
  }
  if (weightsByKey.size === 0) return [];
  const distributeTotal = Number.isInteger(volumeM3) ? distributeInteger : distributeVolumeM3;
  const volumes = distributeTotal(
    volumeM3,
    ASSORTMENT_KINDS.map((kind) => weightsByKey.get(getAssortmentKey(kind)) ?? 0),
  );
  return ASSORTMENT_KINDS.map((kind, index) => ({ ...kind, volumeM3: volumes[index], pricePerM3: 0 })).filter(
    (line) => line.volumeM3 > 0,
  );
}
