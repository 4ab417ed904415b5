import { calculateAreaM2 } from '../geometry/area.ts';
import type { AreaFeature } from '../geometry/features.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { areGeometriesEqual } from '../geometry/polygons.ts';
import { rebaseGeometry } from '../geometry/rebaseGeometry.ts';
import type { Compartment } from '../records/compartment.ts';

/** The version of a record whose boundary the user began to edit. */
export interface BoundaryBase {
  changeId: string | null;
  /** Unrounded, as a fingerprint of the geometry that is small enough for a draft. */
  areaM2: number;
}

export interface BoundaryChange extends AreaFeature {
  base: BoundaryBase;
  /** The geometry of that version. Drafts of release 1.0.0 lack it. */
  baseGeometry?: AreaGeometry;
}

type BoundaryVersion = Pick<Compartment, 'changeId' | 'geometry'>;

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

function createChange({ id, geometry }: AreaFeature, version: BoundaryVersion): BoundaryChange {
  return { id, geometry, base: createBoundaryBase(version.changeId, version.geometry), baseGeometry: version.geometry };
}

/** Adds `features` to the unsaved `changes`. Each compartment keeps the base of its first change. */
export function addBoundaryChanges(
  changes: readonly BoundaryChange[],
  features: readonly AreaFeature[],
  getCurrentVersion: (id: string) => BoundaryVersion,
): BoundaryChange[] {
  const changesById = new Map(changes.map((change) => [change.id, change]));
  for (const feature of features) {
    const change = changesById.get(feature.id) ?? createChange(feature, getCurrentVersion(feature.id));
    changesById.set(feature.id, { ...change, geometry: feature.geometry });
  }
  return [...changesById.values()];
}

/** Whether the boundary was saved in another shape after `change` began, so that saving `change` would revert that. */
export function isChangeOutdated({ base, baseGeometry }: BoundaryChange, { geometry }: BoundaryVersion): boolean {
  return baseGeometry ? !areGeometriesEqual(baseGeometry, geometry) : base.areaM2 !== calculateAreaM2(geometry);
}

/** Moves an outdated `change` onto the `current` version. It stays outdated when both have changed the same edge. */
export function rebaseChange(change: BoundaryChange, current: BoundaryVersion): BoundaryChange {
  if (!change.baseGeometry || !isChangeOutdated(change, current)) return change;
  const geometry = rebaseGeometry(change.baseGeometry, change.geometry, current.geometry);
  return geometry ? createChange({ id: change.id, geometry }, current) : change;
}
