import type { AreaFeature } from '@latvus/domain/geometry/features.ts';
import { arePositionsEqual, getRings } from '@latvus/domain/geometry/polygons.ts';

export interface ColoredArea extends AreaFeature {
  color: string;
}

interface AreaDiff {
  /** The base areas that were changed or removed. */
  staleIds: string[];
  /** The areas that were changed or added. */
  patchAreas: ColoredArea[];
}

function areAreasEqual(first: ColoredArea, second: ColoredArea): boolean {
  if (first.color !== second.color) return false;
  if (first.geometry === second.geometry) return true;
  // A push reply replaces each geometry with an equal copy.
  const [firstRings, secondRings] = [getRings(first.geometry), getRings(second.geometry)];
  return (
    firstRings.length === secondRings.length &&
    firstRings.every(
      (ring, ringIndex) =>
        ring.length === secondRings[ringIndex].length &&
        ring.every((position, index) => arePositionsEqual(position, secondRings[ringIndex][index])),
    )
  );
}

export function diffAreas(baseAreas: readonly ColoredArea[], areas: readonly ColoredArea[]): AreaDiff {
  const unmatchedById = new Map(baseAreas.map((area) => [area.id, area]));
  const patchAreas = [];
  for (const area of areas) {
    const baseArea = unmatchedById.get(area.id);
    if (baseArea && areAreasEqual(baseArea, area)) unmatchedById.delete(area.id);
    else patchAreas.push(area);
  }
  return { staleIds: [...unmatchedById.keys()], patchAreas };
}
