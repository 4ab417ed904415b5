import { isActionOpen } from '../records/actionStatus.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';

/** No stand regrows to the harvest volume in less time than this. */
const MIN_REGROWTH_YEARS = 10;

/** The most that seedlings and undergrowth can already have aged on the day of a felling. */
const MAX_REGENERATION_AGE_YEARS = 15;

export interface FellingHistory {
  /** A proposed or planned final felling. */
  openFelling: Action | null;
  /** completedAt of the last final felling that is done. */
  felledAt: string | null;
}

const EMPTY_HISTORY: FellingHistory = { openFelling: null, felledAt: null };

/** Indexes `actions` once and returns a lookup by compartment id. */
export function indexFellingHistory(actions: readonly Action[]): (compartmentId: string) => FellingHistory {
  const historyById = new Map<string, FellingHistory>();
  for (const action of actions) {
    if (action.deleted || action.type !== 'finalFelling') continue;
    const completedAt = action.status === 'done' ? (action.completedAt ?? action.updatedAt) : null;
    for (const compartmentId of action.compartmentIds) {
      const { openFelling, felledAt } = historyById.get(compartmentId) ?? EMPTY_HISTORY;
      historyById.set(compartmentId, {
        openFelling: isActionOpen(action) ? action : openFelling,
        felledAt: completedAt !== null && completedAt > (felledAt ?? '') ? completedAt : felledAt,
      });
    }
  }
  return (compartmentId) => historyById.get(compartmentId) ?? EMPTY_HISTORY;
}

/**
 * Whether the attributes describe the stand that was felled at `felledAt`. inventoryYear alone cannot tell, because
 * importing an old, undated file sets it to the current year, so the age must also fit the time since the felling.
 */
export function doAttributesPredateFelling(compartment: Compartment, felledAt: string | null): boolean {
  const { volumeEnteredAt, inventoryYear, ageYears } = compartment;
  if (felledAt === null || (volumeEnteredAt !== null && volumeEnteredAt > felledAt)) return false;
  if (inventoryYear === null || ageYears === null) return true;
  const regrowthYears = inventoryYear - new Date(felledAt).getFullYear();
  return regrowthYears < MIN_REGROWTH_YEARS || ageYears > regrowthYears + MAX_REGENERATION_AGE_YEARS;
}
