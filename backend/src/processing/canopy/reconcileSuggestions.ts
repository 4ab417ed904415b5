import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { calculateIntersectionAreaM2 } from '@latvus/domain/geometry/intersectionArea.ts';
import type { DamageSuggestion } from '@latvus/domain/records/damageSuggestion.ts';
import { prepareRecord } from '@latvus/domain/records/prepareRecord.ts';

import type { CanopyLoss } from './findCanopyLoss.ts';

/** A scan's day is stored as midnight UTC, which is the previous day west of Greenwich. */
function convertToMidday(timestamp: string): string {
  return timestamp.replace('T00:00:00.000Z', 'T12:00:00.000Z');
}

export function createSuggestion(
  { geometry, earlierAt, laterAt }: CanopyLoss['patches'][number],
  propertyId: string,
  now: string,
): DamageSuggestion {
  return prepareRecord('damageSuggestion', {
    id: randomUUID(),
    changeId: randomUUID(),
    propertyId,
    geometry,
    earlierAt: convertToMidday(earlierAt),
    laterAt: convertToMidday(laterAt),
    updatedAt: now,
  });
}

function sortByArea(suggestions: DamageSuggestion[]): DamageSuggestion[] {
  return suggestions.toSorted((first, second) => second.areaM2 - first.areaM2);
}

/**
 * The versions to save so that the open suggestions are those `found`. Ground that was open when the comparison began,
 * in `previous`, keeps its id, which an offline phone knows. What a user has reviewed since, and so is not in both
 * `previous` and `current`, is left as it is.
 */
export function reconcileSuggestions({
  previous,
  current,
  found,
}: Record<'previous' | 'current' | 'found', DamageSuggestion[]>): DamageSuggestion[] {
  function updateSuggestion({ id }: DamageSuggestion, fields: Partial<DamageSuggestion>): DamageSuggestion[] {
    const stored = current.find((suggestion) => suggestion.id === id);
    return stored && !isDeepStrictEqual(stored, { ...stored, ...fields }) ? [{ ...stored, ...fields }] : [];
  }

  const unmatched = new Set(sortByArea(previous));
  const versions = sortByArea(found).flatMap((suggestion) => {
    const { geometry, areaM2, earlierAt, laterAt } = suggestion;
    const match = [...unmatched].find(
      (other) => calculateIntersectionAreaM2(other.geometry, geometry) > Math.min(other.areaM2, areaM2) / 2,
    );
    if (!match) return suggestion;
    unmatched.delete(match);
    return updateSuggestion(match, { geometry, areaM2, earlierAt, laterAt });
  });
  return [...versions, ...[...unmatched].flatMap((suggestion) => updateSuggestion(suggestion, { deleted: true }))];
}
