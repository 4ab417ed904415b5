import { calculateAreaM2 } from '../geometry/area.ts';
import type { AreaFeature } from '../geometry/features.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';

/** The version of a record whose boundary the user began to edit. */
export interface BoundaryBase {
  changeId: string | null;
  /** Unrounded, as a fingerprint of the geometry that is small enough for a draft. */
  areaM2: number;
}

export interface BoundaryChange extends AreaFeature {
  base: BoundaryBase;
}

export function createBoundaryBase(changeId: string | null, geometry: AreaGeometry | null): BoundaryBase {
  return { changeId, areaM2: geometry ? calculateAreaM2(geometry) : 0 };
}

/**
 * The changeId with which to save a boundary onto the `current` version. A colleague's edit of other fields is no
 * conflict; their edit of the boundary is, so that the server tells whoever loses.
 */
export function resolveBaseChangeId(base: BoundaryBase, current: BoundaryBase): string | null {
  return base.areaM2 === current.areaM2 ? current.changeId : base.changeId;
}

/** Adds `features` to the unsaved `changes`. Each compartment keeps the base of its first change. */
export function addBoundaryChanges(
  changes: readonly BoundaryChange[],
  features: readonly AreaFeature[],
  getCurrentBase: (id: string) => BoundaryBase,
): BoundaryChange[] {
  const changesById = new Map(changes.map((change) => [change.id, change]));
  for (const { id, geometry } of features) {
    changesById.set(id, { id, geometry, base: changesById.get(id)?.base ?? getCurrentBase(id) });
  }
  return [...changesById.values()];
}
