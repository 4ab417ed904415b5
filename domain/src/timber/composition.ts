import { sumVolumeM3 } from '../units/sumVolume.ts';
import type { ActionType } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { isMeasuredBefore } from './cuttingHistory.ts';
import { isFelledSince, roundVolume, type StandingTimber } from './standingTimber.ts';
import { sumCells } from './timberCells.ts';
import type { AppliedCutting } from './simulateCuttings.ts';

export type Composition = Pick<Compartment, 'strata' | 'sawlogM3Ha' | 'pulpwoodM3Ha'>;
export type Stratum = Compartment['strata'][number];

export const PER_HECTARE_FIELDS = ['volumeM3Ha', 'sawlogM3Ha', 'pulpwoodM3Ha', 'basalAreaM2Ha', 'stemsPerHa'] as const;

function scaleValue(value: number | null, ratio: number): number | null {
  return value === null ? null : roundVolume(value * ratio);
}

export function scaleStratum(stratum: Stratum, ratio: number): Stratum {
  const scaled = { ...stratum };
  for (const field of PER_HECTARE_FIELDS) scaled[field] = scaleValue(stratum[field], ratio);
  return scaled;
}

export function sumStrata(strata: readonly Stratum[], field: (typeof PER_HECTARE_FIELDS)[number]): number {
  return strata.reduce((sum, stratum) => sum + (stratum[field] ?? 0), 0);
}

/** The same shares at another total volume. They are unknown when `fromM3Ha` held no timber. */
export function scaleComposition(
  { strata, sawlogM3Ha, pulpwoodM3Ha }: Composition,
  fromM3Ha: number | null,
  toM3Ha: number | null,
): Composition {
  if (fromM3Ha === toM3Ha) return { strata, sawlogM3Ha, pulpwoodM3Ha };
  if (!fromM3Ha || toM3Ha === null) {
    return { strata: fromM3Ha ? [] : strata, sawlogM3Ha: null, pulpwoodM3Ha: null };
  }
  const ratio = toM3Ha / fromM3Ha;
  return {
    strata: ratio === 0 ? [] : strata.map((stratum) => scaleStratum(stratum, ratio)),
    sawlogM3Ha: scaleValue(sawlogM3Ha, ratio),
    pulpwoodM3Ha: scaleValue(pulpwoodM3Ha, ratio),
  };
}

/** Takes a cutting from the species that its assortments name. What they cannot give comes from all alike. */
function subtractCutting(composition: Composition, { action, standingM3Ha, removedM3Ha }: AppliedCutting): Composition {
  const lines = action.type === 'finalFelling' ? [] : action.assortments;
  const strata = composition.strata.map((stratum) => {
    const isSameSpecies = ({ species }: Pick<Stratum, 'species'>): boolean => species === stratum.species;
    const speciesRemovalM3Ha = (removedM3Ha * sumVolumeM3(lines.filter(isSameSpecies))) / sumVolumeM3(lines);
    const removedRatio = speciesRemovalM3Ha / sumStrata(composition.strata.filter(isSameSpecies), 'volumeM3Ha');
    return stratum.volumeM3Ha && removedRatio ? scaleStratum(stratum, Math.max(0, 1 - removedRatio)) : stratum;
  });
  const subtractStrata = (total: number, field: (typeof PER_HECTARE_FIELDS)[number]): number =>
    Math.max(0, total - sumStrata(composition.strata, field) + sumStrata(strata, field));
  const remainder = {
    strata,
    sawlogM3Ha: composition.sawlogM3Ha && subtractStrata(composition.sawlogM3Ha, 'sawlogM3Ha'),
    pulpwoodM3Ha: composition.pulpwoodM3Ha && subtractStrata(composition.pulpwoodM3Ha, 'pulpwoodM3Ha'),
  };
  return scaleComposition(remainder, subtractStrata(standingM3Ha, 'volumeM3Ha'), standingM3Ha - removedM3Ha);
}

/** The strata, sawlog and pulpwood of `timber`. Growth is divided in proportion to volume. */
export function calculateComposition(timber: StandingTimber): Composition {
  if (isFelledSince(timber, 'volumeEnteredAt')) return { strata: [], sawlogM3Ha: null, pulpwoodM3Ha: null };
  let composition: Composition = timber.compartment;
  let { volumeM3Ha } = timber.compartment;
  for (const cutting of timber.appliedCuttings) {
    composition = subtractCutting(scaleComposition(composition, volumeM3Ha, cutting.standingM3Ha), cutting);
    volumeM3Ha = cutting.standingM3Ha - cutting.removedM3Ha;
  }
  return scaleComposition(composition, volumeM3Ha, timber.volumeM3Ha);
}

/** Each cutting done since `entries` were imported takes out the first entry of its type. */
function omitFulfilled<Entry extends { type: ActionType }>(entries: Entry[], timber: StandingTimber): Entry[] {
  return timber.cuttings
    .filter((cutting) => isMeasuredBefore(timber.compartment, 'recommendationsEnteredAt', cutting))
    .reduce((remaining, cutting) => {
      if (cutting === timber.lastFelling)
        return remaining.filter(({ type }) => type !== 'finalFelling' && type !== 'thinning');
      const fulfilled = remaining.find(({ type }) => type === cutting.type && type !== 'finalFelling');
      return remaining.filter((entry) => entry !== fulfilled);
    }, entries);
}

/** The source's recommendations that are not yet carried out, earliest first. */
export function listOpenRecommendations(timber: StandingTimber): Compartment['recommendations'] {
  const { recommendations } = timber.compartment;
  return omitFulfilled(
    [...recommendations].sort((first, second) => (first.year ?? 0) - (second.year ?? 0)),
    timber,
  );
}

export function listOpenNotifications(timber: StandingTimber): Compartment['notifiedCuttings'] {
  return omitFulfilled(timber.compartment.notifiedCuttings, timber);
}

export function getStandingDevelopmentClass(timber: StandingTimber): Compartment['developmentClass'] {
  const { developmentClass } = timber.compartment;
  return developmentClass && isFelledSince(timber, 'structureEnteredAt') ? 'open' : developmentClass;
}

function calculateStructure(timber: StandingTimber): Partial<Compartment> {
  const { compartment, cells, appliedCuttings } = timber;
  if (isFelledSince(timber, 'structureEnteredAt')) {
    return { basalAreaM2Ha: null, meanDiameterCm: null, stemsPerHa: null, growthM3Ha: null };
  }
  const remainingRatio = appliedCuttings
    .filter(
      ({ action, standingM3Ha }) => standingM3Ha > 0 && isMeasuredBefore(compartment, 'structureEnteredAt', action),
    )
    .reduce((ratio, { standingM3Ha, removedM3Ha }) => ratio * (1 - removedM3Ha / standingM3Ha), 1);
  return {
    basalAreaM2Ha: scaleValue(compartment.basalAreaM2Ha, remainingRatio),
    stemsPerHa: scaleValue(compartment.stemsPerHa, remainingRatio),
    growthM3Ha: cells && compartment.growthM3Ha ? roundVolume(sumCells(cells, 'growthM3Ha')) : compartment.growthM3Ha,
  };
}

/** A copy of the compartment with the values of `timber`, for display. Saving it would apply its cuttings twice. */
export function getStandingCompartment(timber: StandingTimber): Compartment {
  const { compartment, year, ageYears, meanHeightM, volumeM3Ha } = timber;
  return {
    ...compartment,
    ...calculateComposition(timber),
    ...calculateStructure(timber),
    developmentClass: getStandingDevelopmentClass(timber),
    ageYears,
    inventoryYear: ageYears === null ? compartment.inventoryYear : year,
    meanHeightM,
    volumeM3Ha,
    recommendations: listOpenRecommendations(timber),
    notifiedCuttings: listOpenNotifications(timber),
  };
}
