import { mergeGeometries } from '../geometry/merge.ts';
import { createLinkEdit } from './compartmentLink.ts';
import { doAttributesPredateFelling, indexFellingHistory } from './fellingHistory.ts';
import { calculateCurrentAge } from './compartmentAttributes.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import type { RecordEdit } from '../records/entities.ts';
import { prepareRecord } from '../records/prepareRecord.ts';
import type { PropertyRecords } from './propertyRecords.ts';

/** Area-weighted mean over the parts whose value is known; null when none is. */
function calculateWeightedMean(
  parts: readonly Compartment[],
  getValue: (part: Compartment) => number | null,
  fractionDigits: number,
): number | null {
  let weightedSum = 0;
  let knownAreaM2 = 0;
  for (const part of parts) {
    const value = getValue(part);
    if (value === null) continue;
    weightedSum += value * part.areaM2;
    knownAreaM2 += part.areaM2;
  }
  return knownAreaM2 === 0 ? null : Number((weightedSum / knownAreaM2).toFixed(fractionDigits));
}

/** Ages from different inventory years are first advanced to `currentYear`. */
function mergeAges(
  parts: readonly Compartment[],
  currentYear: number,
): Pick<Compartment, 'ageYears' | 'inventoryYear'> {
  const [{ inventoryYear }] = parts;
  return parts.every((part) => part.inventoryYear === inventoryYear)
    ? { inventoryYear, ageYears: calculateWeightedMean(parts, (part) => part.ageYears, 0) }
    : {
        inventoryYear: currentYear,
        ageYears: calculateWeightedMean(parts, (part) => calculateCurrentAge(part, currentYear), 0),
      };
}

/** The largest of two or more `compartments`, extended over the others. Throws RuleError. */
export function createMergedCompartment(compartments: readonly Compartment[], currentYear: number): Compartment {
  const parts = [...compartments].sort((first, second) => second.areaM2 - first.areaM2);
  return prepareRecord('compartment', {
    ...parts[0],
    ...mergeAges(parts, currentYear),
    geometry: mergeGeometries(parts.map(({ geometry }) => geometry)),
    meanHeightM: calculateWeightedMean(parts, (part) => part.meanHeightM, 2),
    volumeM3Ha: calculateWeightedMean(parts, (part) => part.volumeM3Ha, 2),
    species: parts.find(({ species }) => species !== null)?.species,
    siteClass: parts.find(({ siteClass }) => siteClass !== null)?.siteClass,
    importSnapshot: parts.find(({ importSnapshot }) => importSnapshot)?.importSnapshot,
    isProtected: parts.some(({ isProtected }) => isProtected),
    note: [...new Set(parts.map(({ note }) => note).filter(Boolean))].join('\n'),
  });
}

/**
 * `merged` inherits the final fellings of all `parts`. Its volume postdates the last of them, unless a part still has
 * the volume of its felled stand.
 */
function assignMergedVolumeDate(
  merged: Compartment,
  parts: readonly Compartment[],
  actions: readonly Action[],
): Compartment {
  const getHistory = indexFellingHistory(actions);
  const lastFelledAt = parts
    .flatMap(({ id }) => getHistory(id).felledAt ?? [])
    .sort()
    .at(-1);
  if (!lastFelledAt) return merged;
  const isOutdated = parts.some(
    (part) => part.volumeM3Ha && doAttributesPredateFelling(part, getHistory(part.id).felledAt),
  );
  return { ...merged, volumeEnteredAt: isOutdated ? null : new Date(Date.parse(lastFelledAt) + 1).toISOString() };
}

/** Returns the change group that replaces `parts` with `merged` and relinks their actions and located records to it. */
export function createMergeEdits(
  merged: Compartment,
  parts: readonly Compartment[],
  { actions, locatedRecords }: PropertyRecords,
): RecordEdit[] {
  const removedParts = parts.filter(({ id }) => id !== merged.id);
  const isRemoved = (compartmentId: string | null): boolean => removedParts.some(({ id }) => id === compartmentId);
  const edits: RecordEdit[] = [{ entity: 'compartment', record: assignMergedVolumeDate(merged, parts, actions) }];
  for (const part of removedParts) edits.push({ entity: 'compartment', record: { ...part, deleted: true } });
  for (const action of actions.filter(({ compartmentIds }) => compartmentIds.some(isRemoved))) {
    const compartmentIds = [...new Set(action.compartmentIds.map((id) => (isRemoved(id) ? merged.id : id)))];
    edits.push({ entity: 'action', record: { ...action, compartmentIds } });
  }
  for (const located of locatedRecords.filter(({ record }) => isRemoved(record.compartmentId))) {
    edits.push(createLinkEdit(located, merged.id));
  }
  return edits;
}
