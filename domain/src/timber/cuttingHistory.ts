import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import type { MeasurementTimeField } from '../records/measurementGroups.ts';

/** No stand regrows to the harvest volume in less time than this. */
const MIN_REGROWTH_YEARS = 10;

/** The most that seedlings and undergrowth can already have aged on the day of a felling. */
const MAX_REGENERATION_AGE_YEARS = 15;

/** A file's inventory year may lie this far after the survey. */
const MAX_INVENTORY_LEAD_YEARS = 1;

export function isCutting({ type }: Pick<Action, 'type'>): boolean {
  return type === 'finalFelling' || type === 'thinning' || type === 'salvageCutting';
}

export function getCompletionTime(action: Action): string {
  return action.completedAt ?? action.updatedAt;
}

export function compareCompletionTimes(first: Action, second: Action): number {
  return Date.parse(getCompletionTime(first)) - Date.parse(getCompletionTime(second));
}

function getYear(timestamp: string): number {
  return Number(timestamp.slice(0, 4));
}

/** By compartment id, the done cuttings in order of completion. */
export type CuttingIndex = Map<string, Action[]>;

export function addCutting(index: CuttingIndex, cutting: Action): void {
  for (const compartmentId of cutting.compartmentIds) {
    const cuttings = index.get(compartmentId);
    index.set(compartmentId, cuttings ? [...cuttings, cutting].sort(compareCompletionTimes) : [cutting]);
  }
}

export function indexDoneCuttings(actions: readonly Action[]): CuttingIndex {
  const index: CuttingIndex = new Map();
  for (const action of actions) {
    if (action.status === 'done' && !action.deleted && isCutting(action)) addCutting(index, action);
  }
  return index;
}

/** The time from which the volume grows. An undated volume counts from the start of its inventory year. */
export function getVolumeDate({ measuredAt, volumeEnteredAt, inventoryYear }: Compartment): string | null {
  if (measuredAt && volumeEnteredAt) return measuredAt > volumeEnteredAt ? measuredAt : volumeEnteredAt;
  return measuredAt ?? volumeEnteredAt ?? (inventoryYear === null ? null : `${inventoryYear}-01-01T12:00:00.000Z`);
}

/** A felling that is done again after the merge applies again: it may have gained ground, and cannot fell twice. */
function isIncludedInMerge({ includedActionIds, measuredAt }: Compartment, cutting: Action): boolean {
  if (!includedActionIds.includes(cutting.id)) return false;
  return (
    cutting.type !== 'finalFelling' || !cutting.removals || !measuredAt || getCompletionTime(cutting) <= measuredAt
  );
}

/**
 * Whether the values dated by `timeField` describe the stand before `cutting`. For undated values the inventory year
 * alone cannot rule out a final felling, because importing an old, undated file sets it to the current year, so the
 * age must also fit the time since the felling.
 */
export function isMeasuredBefore(compartment: Compartment, timeField: MeasurementTimeField, cutting: Action): boolean {
  if (isIncludedInMerge(compartment, cutting)) return false;
  const completedAt = getCompletionTime(cutting);
  const enteredAt = compartment[timeField];
  if (enteredAt !== null) return enteredAt < completedAt;

  const { ageYears, measuredAt, updatedAt } = compartment;
  const cuttingYear = getYear(completedAt);
  const isFinalFelling = cutting.type === 'finalFelling';
  const inventoryYear = compartment.inventoryYear ?? (isFinalFelling ? getYear(updatedAt) : cuttingYear);
  const elapsedYears = (measuredAt ? getYear(measuredAt) : inventoryYear) - cuttingYear;
  if (!isFinalFelling) return elapsedYears <= MAX_INVENTORY_LEAD_YEARS;
  if (ageYears === null || elapsedYears < MIN_REGROWTH_YEARS) return true;
  return ageYears > inventoryYear - cuttingYear + MAX_REGENERATION_AGE_YEARS;
}
