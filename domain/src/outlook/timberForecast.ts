import { roundAreaHa, SQUARE_METRES_PER_HECTARE, sumAreaM2 } from '../geometry/area.ts';
import { distributeInteger } from '../pricing/distribution.ts';
import type { CuttingIndex } from '../timber/cuttingHistory.ts';
import { calculateStandingTimber, createTimberDate, type StandingTimber } from '../timber/standingTimber.ts';

export const AGE_CLASS_WIDTH_YEARS = 20;
export const OLDEST_AGE_CLASS_YEARS = 120;
const UNKNOWN_AGE_INDEX = OLDEST_AGE_CLASS_YEARS / AGE_CLASS_WIDTH_YEARS + 1;

/** In whole m³, such that the previous volume + growthM3 − removalM3 = volumeM3. */
export interface TimberYear {
  year: number;
  growthM3: number;
  /** Exceeds the cut where a final felling is planned with less than stands, since it clears the ground. */
  removalM3: number;
  /** At the end of the year. */
  volumeM3: number;
}

export interface AgeClass {
  /** Null for an unknown age. */
  minAgeYears: number | null;
  startAreaHa: number;
  endAreaHa: number;
}

export interface TimberForecast {
  /** Whole m³ today. */
  startVolumeM3: number;
  timberYears: TimberYear[];
  ageClasses: AgeClass[];
}

/** Unrounded sums on one date. */
interface TimberTotals {
  volumeM3: number;
  /** Since the measurements. */
  grownM3: number;
  areasByAgeM2: number[];
}

function createTotals(): TimberTotals {
  return { volumeM3: 0, grownM3: 0, areasByAgeM2: Array<number>(UNKNOWN_AGE_INDEX + 1).fill(0) };
}

function addTimber(totals: TimberTotals, { volumeM3, grownM3Ha, areaM2, ageYears }: StandingTimber): void {
  totals.volumeM3 += volumeM3;
  totals.grownM3 += (grownM3Ha * areaM2) / SQUARE_METRES_PER_HECTARE;
  const ageIndex =
    ageYears === null
      ? UNKNOWN_AGE_INDEX
      : Math.floor(Math.min(ageYears, OLDEST_AGE_CLASS_YEARS) / AGE_CLASS_WIDTH_YEARS);
  totals.areasByAgeM2[ageIndex] += areaM2;
}

/** The growth takes the rounding difference, so that the removal equals the cut wherever it does before rounding. */
function balanceYear(year: number, start: TimberTotals, end: TimberTotals): TimberYear {
  const grownM3 = end.grownM3 - start.grownM3;
  const changeM3 = Math.round(end.volumeM3) - Math.round(start.volumeM3);
  const growthM3 = grownM3 > 0 ? Math.max(0, changeM3 + Math.round(start.volumeM3 + grownM3 - end.volumeM3)) : 0;
  return { year, growthM3, removalM3: growthM3 - changeM3, volumeM3: Math.round(end.volumeM3) };
}

/** Follows today's `timbers` to the end of each of `years`. `cuttingIndex` holds the planned cuttings as done. */
export function forecastTimber(
  timbers: readonly StandingTimber[],
  cuttingIndex: CuttingIndex,
  years: readonly number[],
): TimberForecast {
  const dates = years.map((year) => createTimberDate(new Date(year, 11, 31, 23, 59, 59, 999)));
  const totals = [createTotals(), ...years.map(createTotals)];
  for (const timber of timbers) {
    const cuttings = cuttingIndex.get(timber.compartment.id);
    addTimber(totals[0], timber);
    dates.forEach((date, index) =>
      addTimber(totals[index + 1], calculateStandingTimber(timber.compartment, cuttings, date)),
    );
  }
  const areaHundredths = Math.round(roundAreaHa(sumAreaM2(timbers)) * 100);
  const [startAreas, endAreas] = [totals[0], totals[years.length]].map(({ areasByAgeM2 }) =>
    distributeInteger(areaHundredths, areasByAgeM2),
  );
  return {
    startVolumeM3: Math.round(totals[0].volumeM3),
    timberYears: years.map((year, index) => balanceYear(year, totals[index], totals[index + 1])),
    ageClasses: startAreas
      .map((startArea, index) => ({
        minAgeYears: index === UNKNOWN_AGE_INDEX ? null : index * AGE_CLASS_WIDTH_YEARS,
        startAreaHa: startArea / 100,
        endAreaHa: endAreas[index] / 100,
      }))
      .filter(({ minAgeYears, startAreaHa }) => minAgeYears !== null || startAreaHa > 0),
  };
}
