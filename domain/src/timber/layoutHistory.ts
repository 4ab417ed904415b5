import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import type { Compartment } from '../records/compartment.ts';
import { MAX_LIST_LENGTH } from '../records/treeStand.ts';
import { partitionGeometry, uniteGeometries } from './partitionGeometry.ts';

type LayoutChange = Compartment['layoutChanges'][number];

/** Returns deleted compartments too. */
export type CompartmentLookup = (compartmentId: string) => Compartment | undefined;

/** The time of the last split or merge; empty when there was none. */
export function getLayoutVersion({ layoutChanges }: Pick<Compartment, 'layoutChanges'>): string {
  return layoutChanges.at(-1)?.changedAt ?? '';
}

/** Whether `compartment` has been through the split or merge of `version`. One that has lost a conflict is in none. */
export function hasLayoutVersion(compartment: Compartment | undefined, version: string): boolean {
  return version === '' || (compartment?.layoutChanges ?? []).some(({ changedAt }) => changedAt === version);
}

/** Whether `compartment` has absorbed ground in a merge that its other version `other` has not been through. */
export function hasAbsorbedSince({ layoutChanges }: Compartment, other: Compartment): boolean {
  return !hasLayoutVersion(other, layoutChanges.filter(({ kind }) => kind === 'absorbed').at(-1)?.changedAt ?? '');
}

/** `now`, or a later time if one of `compartments` has a version from a clock that runs ahead. */
export function createLayoutVersion(compartments: readonly Compartment[], now: Date): string {
  const timesMs = compartments.map((compartment) => Date.parse(getLayoutVersion(compartment)) + 1 || 0);
  return new Date(Math.max(now.getTime(), ...timesMs)).toISOString();
}

export function appendLayoutChanges(
  compartment: Compartment,
  kind: LayoutChange['kind'],
  counterparts: readonly Compartment[],
  changedAt: string,
): Compartment {
  const changes = counterparts.map(({ id }) => ({ kind, compartmentId: id, changedAt }));
  return { ...compartment, layoutChanges: [...compartment.layoutChanges, ...changes].slice(-MAX_LIST_LENGTH) };
}

/** The compartment that took the ground of the deleted `compartment`: by a merge, or because its split was reverted. */
function findReplacement(compartment: Compartment, getCompartment: CompartmentLookup): LayoutChange | undefined {
  const lastChange = compartment.layoutChanges.at(-1);
  if (lastChange?.kind === 'mergedInto') return lastChange;
  const origin = lastChange?.kind === 'splitFrom' ? getCompartment(lastChange.compartmentId) : undefined;
  return origin?.layoutChanges.every(({ compartmentId }) => compartmentId !== compartment.id) ? lastChange : undefined;
}

export interface Succession {
  /** The undeleted compartments that may hold some of the ground. */
  successors: Compartment[];
  /** They hold other ground too. */
  isMerged: boolean;
}

/** Follows the splits and merges of a compartment since `version`. Null when there were none, or nothing is left. */
export function traceSuccession(
  compartmentId: string,
  version: string,
  getCompartment: CompartmentLookup,
): Succession | null {
  const succession: Succession = { successors: [], isMerged: false };
  // A Map's iterator also visits the entries that are added on the way.
  const versionsById = new Map([[compartmentId, version]]);
  for (const [id, knownVersion] of versionsById) {
    const compartment = getCompartment(id);
    if (!compartment) continue;
    const changes = compartment.layoutChanges.filter(({ changedAt }) => changedAt > knownVersion);
    const replacement = compartment.deleted ? findReplacement(compartment, getCompartment) : undefined;
    if (!compartment.deleted) succession.successors.push(compartment);
    if (replacement || changes.some(({ kind }) => kind === 'absorbed')) succession.isMerged = true;
    for (const change of [
      ...changes.filter(({ kind }) => kind === 'splitOff'),
      ...(replacement ? [replacement] : []),
    ]) {
      if (!versionsById.has(change.compartmentId)) versionsById.set(change.compartmentId, change.changedAt);
    }
  }
  const isChanged = succession.isMerged || versionsById.size > 1;
  return isChanged && succession.successors.length > 0 ? succession : null;
}

/** The undeleted compartments that any split or merge connects to `compartmentId`, those of `lostVersions` included. */
export function listRelatedCompartments(
  compartmentId: string,
  lostVersions: readonly Compartment[],
  getCompartment: CompartmentLookup,
): Compartment[] {
  const relatedIds = new Set([compartmentId]);
  for (const id of relatedIds) {
    const versions = [getCompartment(id), ...lostVersions.filter((version) => version.id === id)];
    for (const change of versions.flatMap((version) => version?.layoutChanges ?? []))
      relatedIds.add(change.compartmentId);
  }
  return [...relatedIds].flatMap((id) => getCompartment(id) ?? []).filter(({ deleted }) => !deleted);
}

/** The boundary that `compartment` had at `version`, found by undoing the later changes. Throws GeometryError. */
export function reconstructBoundary(
  compartment: Compartment,
  version: string,
  getCompartment: CompartmentLookup,
): AreaGeometry {
  return compartment.layoutChanges.reduceRight((geometry, { kind, compartmentId, changedAt }) => {
    const counterpart = changedAt > version ? getCompartment(compartmentId) : undefined;
    if (counterpart && kind === 'splitOff') {
      return uniteGeometries([geometry, reconstructBoundary(counterpart, changedAt, getCompartment)]);
    }
    return (
      (counterpart && kind === 'absorbed' && partitionGeometry(geometry, counterpart.geometry).outside) || geometry
    );
  }, compartment.geometry);
}
