import type { AreaFeature } from '@latvus/domain/geometry/features.ts';
import { areGeometriesEqual } from '@latvus/domain/geometry/polygons.ts';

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
  // A push reply replaces each geometry with an equal copy.
  return first.color === second.color && areGeometriesEqual(first.geometry, second.geometry);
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
