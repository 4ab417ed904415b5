import { mergeGeometries } from '../geometry/merge.ts';
import { createLinkEdit } from './compartmentLink.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import type { RecordEdit } from '../records/entities.ts';
import { prepareRecord } from '../records/prepareRecord.ts';
import { combineCuttingRestrictions } from '../records/treeStand.ts';
import type { PropertyRecords } from './propertyRecords.ts';
import {
  COMPARTMENT_FIELD_NAMES,
  type CompartmentField,
  getFieldDefinition,
  type MergeRule,
} from './compartmentFields.ts';
import { sumAreaM2, calculateAreaM2 } from '../geometry/area.ts';
import { getStandingCompartment } from '../timber/composition.ts';
import { appendLayoutChanges, createLayoutVersion } from '../timber/layoutHistory.ts';
import { mergeTimber, type UnknownVolumeRule } from '../timber/mergeTimber.ts';
import { getPlanningDate } from '../timber/projectPlan.ts';
import { createLayoutEdits } from '../timber/relinkActions.ts';
import { createTimberLookup } from '../timber/standingTimber.ts';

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
  lastOption(parts, field) {
    const definition = getFieldDefinition(field);
    const options = definition.kind === 'choice' ? definition.options : [];
    return options.filter(({ value }) => parts.some((part) => part[field] === value)).at(-1)?.value;
  },
  allRestrictions: (parts) => combineCuttingRestrictions(parts.map(({ cuttingRestriction }) => cuttingRestriction)),
  concatenate: (parts, field) => parts.flatMap((part): unknown => part[field]),
};

/** The largest of two or more `compartments`, extended over the others, with today's values. Throws RuleError. */
export function createMergedCompartment(
  compartments: readonly Compartment[],
  actions: readonly Action[],
  now: Date,
  unknownVolumeRule: UnknownVolumeRule = 'spread',
): Compartment {
  const timbers = [...compartments]
    .sort((first, second) => second.areaM2 - first.areaM2)
    .map(createTimberLookup(actions, getPlanningDate(now)));
  const parts = timbers.map(getStandingCompartment);
  const mergedEntries = COMPARTMENT_FIELD_NAMES.flatMap((field): [CompartmentField, unknown][] => {
    const { mergeRule } = getFieldDefinition(field);
    return mergeRule ? [[field, MERGE_FUNCTIONS[mergeRule](parts, field)]] : [];
  });
  const geometry = mergeGeometries(parts.map((part) => part.geometry));
  // A closed gap adds no timber, and the timber of an overlap counts once.
  const timberAreaM2 = Math.max(sumAreaM2(parts), calculateAreaM2(geometry));
  return prepareRecord('compartment', {
    ...parts[0],
    ...Object.fromEntries(mergedEntries),
    ...mergeTimber(timbers, timberAreaM2, actions, now, unknownVolumeRule),
    geometry,
    inventoryYear: parts.some(({ ageYears }) => ageYears !== null) ? now.getFullYear() : null,
    photoKeys: parts.flatMap(({ photoKeys }) => photoKeys),
    importSnapshot: parts.find(({ importSnapshot }) => importSnapshot)?.importSnapshot,
  });
}

/** Returns the change group that replaces `parts` with `merged` and relinks their actions and located records to it. */
export function createMergeEdits(
  merged: Compartment,
  parts: readonly Compartment[],
  records: PropertyRecords,
  now: Date,
): RecordEdit[] {
  const removedParts = parts.filter(({ id }) => id !== merged.id);
  const version = createLayoutVersion(parts, now);
  const compartments = [
    appendLayoutChanges(merged, 'absorbed', removedParts, version),
    ...removedParts.map((part) => appendLayoutChanges({ ...part, deleted: true }, 'mergedInto', [merged], version)),
  ];
  const linkEdits = records.locatedRecords
    .filter(({ record }) => removedParts.some(({ id }) => id === record.compartmentId))
    .map((located) => createLinkEdit(located, merged.id));
  return [...createLayoutEdits(compartments, records), ...linkEdits];
}
