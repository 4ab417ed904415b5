import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { partitionGeometry } from './partitionGeometry.ts';

/** The fields that decide which ground an action covers. */
export const SCOPE_FIELDS = ['compartmentIds', 'area', 'exclusions'] as const;
export type ActionScope = Pick<Action, (typeof SCOPE_FIELDS)[number]>;

export function createWholeScope(compartmentIds: string[]): ActionScope {
  return { compartmentIds, area: null, exclusions: [] };
}

export function isWholeScope({ area, exclusions }: ActionScope): boolean {
  return !area && exclusions.length === 0;
}

export interface GroundPart {
  compartment: Compartment;
  readonly geometry: AreaGeometry;
  areaM2: number;
  isWhole: boolean;
}

/** The part of `compartment` that `action` covers; null when it covers none. */
export function getGroundPart(action: ActionScope, compartment: Compartment): GroundPart | null {
  if (isWholeScope(action)) {
    return {
      compartment,
      // A stored boundary is parsed on first access, and most callers need only areaM2.
      get geometry() {
        return compartment.geometry;
      },
      areaM2: compartment.areaM2,
      isWhole: true,
    };
  }
  const outline = action.area
    ? partitionGeometry(compartment.geometry, action.area)
    : { inside: compartment.geometry, insideRatio: 1 };
  let { inside: geometry, insideRatio: areaRatio } = outline;
  for (const exclusion of action.exclusions) {
    if (!geometry) break;
    const { outside, insideRatio } = partitionGeometry(geometry, exclusion.geometry);
    geometry = outside;
    areaRatio *= 1 - insideRatio;
  }
  return geometry && { compartment, geometry, areaM2: compartment.areaM2 * areaRatio, isWhole: areaRatio === 1 };
}

/** The ground of `action`, by compartment. `compartments` may include others. */
export function getActionGround(action: ActionScope, compartments: readonly Compartment[]): GroundPart[] {
  const compartmentIds = new Set(action.compartmentIds);
  return compartments
    .filter(({ id, deleted }) => !deleted && compartmentIds.has(id))
    .flatMap((compartment) => getGroundPart(action, compartment) ?? []);
}

/** The exclusions of `action`, cut to the ground that it would cover without them. */
export function listExcludedParts(action: ActionScope, compartments: readonly Compartment[]): Action['exclusions'] {
  return action.exclusions.flatMap((exclusion) =>
    getActionGround({ ...action, exclusions: [] }, compartments)
      .flatMap((part) => partitionGeometry(part.geometry, exclusion.geometry).inside ?? [])
      .map((geometry) => ({ ...exclusion, geometry })),
  );
}

export function pickActionScope(action: ActionScope): ActionScope {
  return Object.fromEntries(SCOPE_FIELDS.map((field) => [field, action[field]])) as ActionScope;
}
