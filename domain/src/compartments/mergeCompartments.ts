import { mergeGeometries } from '../geometry/merge.ts';
import { createLinkEdit } from './compartmentLink.ts';
import { doAttributesPredateFelling, indexFellingHistory } from './fellingHistory.ts';
import { calculateCurrentAge } from './compartmentAttributes.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import type { RecordEdit } from '../records/entities.ts';
import { prepareRecord } from '../records/prepareRecord.ts';
import type { PropertyRecords } from './propertyRecords.ts';
import {
  COMPARTMENT_FIELD_NAMES,
  type CompartmentField,
  getFieldDefinition,
  type MergeRule,
} from './compartmentFields.ts';
import { sumAreaM2 } from '../geometry/area.ts';

/** Area-weighted mean over the parts whose value is known; null when none is. */
function calculateWeightedMean(parts: readonly Compartment[], field: CompartmentField): number | null {
  const knownParts = parts.filter((part) => part[field] !== null);
  if (knownParts.length === 0) return null;
  const weightedSum = knownParts.reduce((sum, part) => sum + Number(part[field]) * part.areaM2, 0);
  return Number((weightedSum / sumAreaM2(knownParts)).toFixed(getFieldDefinition(field).kind === 'age' ? 0 : 2));
}

/** `parts` are in descending order of area. */
const MERGE_FUNCTIONS: Record<MergeRule, (parts: readonly Compartment[], field: CompartmentField) => unknown> = {
  largestKnown: (parts, field) => parts.find((part) => part[field] !== null)?.[field],
  weightedMean: calculateWeightedMean,
  any: (parts, field) => parts.some((part) => part[field]),
  joinLines: (parts, field) => [...new Set(parts.map((part) => part[field]).filter(Boolean))].join('\n'),
};

/** Advances ages from different inventory years to `currentYear`. */
function alignInventoryYears(parts: readonly Compartment[], currentYear: number): Compartment[] {
  if (parts.every(({ inventoryYear }) => inventoryYear === parts[0].inventoryYear)) return [...parts];
  return parts.map((part) => ({
    ...part,
    ageYears: calculateCurrentAge(part, currentYear),
    inventoryYear: currentYear,
  }));
}

/** The largest of two or more `compartments`, extended over the others. Throws RuleError. */
export function createMergedCompartment(compartments: readonly Compartment[], currentYear: number): Compartment {
  const parts = alignInventoryYears(compartments, currentYear).sort((first, second) => second.areaM2 - first.areaM2);
  const mergedEntries = COMPARTMENT_FIELD_NAMES.flatMap((field): [CompartmentField, unknown][] => {
    const { mergeRule } = getFieldDefinition(field);
    return mergeRule ? [[field, MERGE_FUNCTIONS[mergeRule](parts, field)]] : [];
  });
  return prepareRecord('compartment', {
    ...parts[0],
    ...Object.fromEntries(mergedEntries),
    geometry: mergeGeometries(parts.map(({ geometry }) => geometry)),
    importSnapshot: parts.find(({ importSnapshot }) => importSnapshot)?.importSnapshot,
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
