import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { partitionGeometry } from './partitionGeometry.ts';

/** The fields that decide which ground an action covers. */
export const SCOPE_FIELDS = ['compartmentIds', 'area'] as const;
export type ActionScope = Pick<Action, (typeof SCOPE_FIELDS)[number]>;

export function createWholeScope(compartmentIds: string[]): ActionScope {
  return { compartmentIds, area: null };
}

export interface GroundPart {
  compartment: Compartment;
  readonly geometry: AreaGeometry;
  areaM2: number;
  isWhole: boolean;
}

/** The part of `compartment` that `action` covers; null when its area misses the compartment. */
export function getGroundPart(action: ActionScope, compartment: Compartment): GroundPart | null {
  if (!action.area) {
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
  const { inside, insideRatio } = partitionGeometry(compartment.geometry, action.area);
  return (
    inside && { compartment, geometry: inside, areaM2: compartment.areaM2 * insideRatio, isWhole: insideRatio === 1 }
  );
}

/** The ground of `action`, by compartment. `compartments` may include others. */
export function getActionGround(action: ActionScope, compartments: readonly Compartment[]): GroundPart[] {
  const compartmentIds = new Set(action.compartmentIds);
  return compartments
    .filter(({ id, deleted }) => !deleted && compartmentIds.has(id))
    .flatMap((compartment) => getGroundPart(action, compartment) ?? []);
}
