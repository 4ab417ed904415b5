import { randomUUID } from 'node:crypto';

import { calculateAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculateIntersectionAreaM2 } from '@latvus/domain/geometry/intersectionArea.ts';
import type { DamageSuggestion } from '@latvus/domain/records/damageSuggestion.ts';
import { prepareRecord } from '@latvus/domain/records/prepareRecord.ts';

import type { CanopyLoss } from '../../processing/canopy/findCanopyLoss.ts';

/**
 * The versions to save so that the undismissed `suggestions` match `patches`. A patch of a comparison that has already
 * been offered changes nothing, so a user's reshaping stays, and a phone that is offline still knows the id.
 */
export function reconcileSuggestions(
  suggestions: DamageSuggestion[],
  patches: CanopyLoss['patches'],
  propertyId: string,
  now: string,
): DamageSuggestion[] {
  const unmatched = new Set(suggestions.filter(({ isDismissed }) => !isDismissed));
  const newPatches = patches.filter(({ geometry, laterAt }) => {
    const matches = suggestions.filter(
      (suggestion) =>
        !suggestion.isDismissed &&
        suggestion.laterAt === laterAt &&
        calculateIntersectionAreaM2(suggestion.geometry, geometry) >
          Math.min(suggestion.areaM2, calculateAreaM2(geometry)) / 2,
    );
    for (const match of matches) unmatched.delete(match);
    return matches.length === 0;
  });
  return [
    ...newPatches.map((patch) =>
      prepareRecord('damageSuggestion', {
        ...patch,
        id: randomUUID(),
        changeId: randomUUID(),
        propertyId,
        updatedAt: now,
      }),
    ),
    ...[...unmatched].map((suggestion) => ({ ...suggestion, deleted: true })),
  ];
}
