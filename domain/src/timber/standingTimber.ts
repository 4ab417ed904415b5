import { SQUARE_METRES_PER_HECTARE } from '../geometry/area.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import type { MeasurementTimeField } from '../records/measurementGroups.ts';
import type { GroundPart } from './actionGround.ts';
import {
  compareCompletionTimes,
  getCompletionTime,
  getVolumeDate,
  indexDoneCuttings,
  isMeasuredBefore,
} from './cuttingHistory.ts';
import { countGrowthSeasons } from './growthSeasons.ts';
import { type AppliedCutting, simulateCuttings } from './simulateCuttings.ts';
import { createMeasuredCells, partitionCells, sumCells, type TimberCell } from './timberCells.ts';

/** What stands in a compartment on a date. An unknown value is null. */
export interface StandingTimber {
  compartment: Compartment;
  areaM2: number;
  year: number;
  ageYears: number | null;
  meanHeightM: number | null;
  volumeM3Ha: number | null;
  /** Unrounded; 0 when volumeM3Ha is unknown. */
  volumeM3: number;
  grownM3Ha: number;
  /** Every cutting that is done by the date, in order of completion. */
  cuttings: readonly Action[];
  appliedCuttings: readonly AppliedCutting[];
  /** Null when the compartment is uniform or has no cuttings. Volume zones alone change no total; see getCells. */
  cells: readonly TimberCell[] | null;
  /** The final felling from which on all of the compartment has been felled. */
  lastFelling: Action | null;
  /** The volume predates a final felling that has no removals, which therefore left it in place. */
  isOutdated: boolean;
}

export type TimberLookup = (compartment: Compartment) => StandingTimber;

/** A date in the two forms that the calculation needs, which are costly to derive for each compartment. */
interface TimberDate {
  timestamp: string;
  year: number;
}

const NO_CUTTINGS: readonly never[] = [];

export function createTimberDate(date: Date): TimberDate {
  return { timestamp: date.toISOString(), year: date.getFullYear() };
}

/** Removes the binary error that would put 150 m³/ha just below the harvest threshold. */
export function roundVolume(volume: number): number {
  return Math.round(volume * 1e6) / 1e6;
}

/** Whether the values dated by `timeField` describe trees that have all been felled since. */
export function isFelledSince({ compartment, lastFelling }: StandingTimber, timeField: MeasurementTimeField): boolean {
  return lastFelling !== null && lastFelling.removals !== null && isMeasuredBefore(compartment, timeField, lastFelling);
}

function findLastFelling(cells: readonly TimberCell[], fellingsWithoutRemovals: readonly Action[]): Action | null {
  const fellings = fellingsWithoutRemovals.filter(({ area }) => area === null);
  const cellFellings = cells.map(({ lastFelling }) => lastFelling);
  if (cellFellings.every((felling) => felling !== null)) {
    fellings.push(cellFellings.reduce((first, other) => (compareCompletionTimes(other, first) < 0 ? other : first)));
  }
  return fellings.length > 1 ? fellings.sort(compareCompletionTimes)[fellings.length - 1] : (fellings[0] ?? null);
}

function applyCuttings(timber: StandingTimber, timestamp: string): void {
  const { compartment, cuttings } = timber;
  const { cells, grownM3Ha, appliedCuttings } = simulateCuttings(compartment, cuttings, timestamp);
  // Release 1.0.0 wrote no removals and may have changed the compartment itself, so these change no value.
  const fellingsWithoutRemovals = cuttings.filter(({ type, removals }) => type === 'finalFelling' && !removals);
  timber.cells = cells.length > 1 ? cells : null;
  timber.appliedCuttings = appliedCuttings;
  timber.lastFelling = findLastFelling(cells, fellingsWithoutRemovals);
  timber.isOutdated = fellingsWithoutRemovals.some((felling) =>
    isMeasuredBefore(compartment, 'volumeEnteredAt', felling),
  );
  if (compartment.volumeM3Ha !== null || isFelledSince(timber, 'volumeEnteredAt')) {
    timber.volumeM3Ha = roundVolume(sumCells(cells, 'volumeM3Ha'));
    timber.grownM3Ha = grownM3Ha;
  }
  if (timber.lastFelling && isFelledSince(timber, 'ageEnteredAt')) {
    timber.ageYears = timber.year - new Date(getCompletionTime(timber.lastFelling)).getFullYear();
  }
  if (isFelledSince(timber, 'heightEnteredAt')) timber.meanHeightM = 0;
}

/**
 * What was measured, plus the growth since, minus the removals since. `cuttings` are the compartment's done ones, in
 * order of completion; those after `date` are ignored.
 */
export function calculateStandingTimber(
  compartment: Compartment,
  cuttings: readonly Action[] | undefined,
  { timestamp, year }: TimberDate,
): StandingTimber {
  const { ageYears, inventoryYear, meanHeightM, volumeM3Ha, growthM3Ha } = compartment;
  const timber: StandingTimber = {
    compartment,
    areaM2: compartment.areaM2,
    year,
    ageYears: ageYears === null ? null : ageYears + Math.max(0, year - (inventoryYear ?? year)),
    meanHeightM,
    volumeM3Ha,
    volumeM3: 0,
    grownM3Ha: 0,
    cuttings: cuttings?.filter((cutting) => getCompletionTime(cutting) <= timestamp) ?? NO_CUTTINGS,
    appliedCuttings: NO_CUTTINGS,
    cells: null,
    lastFelling: null,
    isOutdated: false,
  };
  if (timber.cuttings.length > 0) {
    applyCuttings(timber, timestamp);
  } else if (volumeM3Ha !== null && growthM3Ha) {
    const seasonCount = countGrowthSeasons(getVolumeDate(compartment), timestamp, compartment.isSouthernHemisphere);
    timber.grownM3Ha = growthM3Ha * seasonCount;
    timber.volumeM3Ha = roundVolume(volumeM3Ha + timber.grownM3Ha);
  }
  timber.volumeM3 = ((timber.volumeM3Ha ?? 0) * compartment.areaM2) / SQUARE_METRES_PER_HECTARE;
  return timber;
}

/** Indexes `actions` once, and returns calculateStandingTimber for `date`. */
export function createTimberLookup(actions: readonly Action[], date: Date): TimberLookup {
  const index = indexDoneCuttings(actions);
  const timberDate = createTimberDate(date);
  return (compartment) => calculateStandingTimber(compartment, index.get(compartment.id), timberDate);
}

/** An unknown volume counts as 0. */
export function sumStandingVolumeM3(compartments: readonly Compartment[], getTimber: TimberLookup): number {
  return compartments.reduce((sumM3, compartment) => sumM3 + getTimber(compartment).volumeM3, 0);
}

/** Rounds each item to whole m³ first, so that a total equals the sum of the rows or proposal lines that are shown. */
export function sumRoundedVolumeM3(items: readonly { volumeM3: number }[]): number {
  return items.reduce((sumM3, { volumeM3 }) => sumM3 + Math.round(volumeM3), 0);
}

/** Null when the compartment is uniform. Clipping to the volume zones is left until now, since no list needs it. */
function getCells({ compartment, cells, cuttings, grownM3Ha }: StandingTimber): readonly TimberCell[] | null {
  if (cuttings.length > 0 || compartment.volumeZones.length === 0 || compartment.volumeM3Ha === null) return cells;
  const seasonCount = compartment.growthM3Ha ? grownM3Ha / compartment.growthM3Ha : 0;
  return createMeasuredCells(compartment).map((cell) => ({
    ...cell,
    volumeM3Ha: cell.volumeM3Ha + cell.growthM3Ha * seasonCount,
  }));
}

/** The parts of the compartment that each have one volume and growth per hectare, largest first. */
export function listUniformAreas(
  timber: StandingTimber,
): Pick<Compartment, 'geometry' | 'volumeM3Ha' | 'growthM3Ha'>[] {
  const cells = getCells(timber) ?? [
    {
      geometry: null,
      areaRatio: 1,
      volumeM3Ha: timber.volumeM3Ha,
      growthM3Ha: isFelledSince(timber, 'structureEnteredAt') ? 0 : timber.compartment.growthM3Ha,
    },
  ];
  return [...cells]
    .sort((first, second) => second.areaRatio - first.areaRatio)
    .map(({ geometry, volumeM3Ha, growthM3Ha }) => ({
      geometry: geometry ?? timber.compartment.geometry,
      volumeM3Ha,
      growthM3Ha,
    }));
}

export function calculateGroundVolumeM3(timber: StandingTimber, ground: GroundPart): number {
  const { compartment, volumeM3 } = timber;
  if (ground.isWhole || volumeM3 === 0) return volumeM3;
  const cells = getCells(timber);
  if (!cells) return (volumeM3 * ground.areaM2) / compartment.areaM2;
  const { inside } = partitionCells(cells, ground.geometry, compartment);
  return (volumeM3 * sumCells(inside, 'volumeM3Ha')) / sumCells(cells, 'volumeM3Ha');
}
