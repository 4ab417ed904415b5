import { getOverlapAreaM2 } from '../../compartments/overlap.ts';
import { calculateAreaM2 } from '../../geometry/area.ts';
import { calculateBounds } from '../../geometry/bounds.ts';
import { searchFeatures } from '../../geometry/features.ts';
import type { Compartment } from '../../records/compartment.ts';
import type { ValidMatch } from './rowMatch.ts';

const MIN_COVERED_RATIO = 0.5;

/**
 * Finds the rows that would count ground twice: their boundary newly covers most of a saved compartment that the file
 * does not redraw, or lies mostly on such compartments, as after a split or a merge.
 */
export function findCoveringMatches(
  matches: readonly ValidMatch[],
  compartments: readonly Compartment[],
  shouldUpdate: boolean,
): Set<ValidMatch> {
  const redrawn = new Set(
    matches.filter(({ isBoundaryKept }) => shouldUpdate && !isBoundaryKept).map(({ existing }) => existing),
  );
  const others = compartments.filter((compartment) => !redrawn.has(compartment));

  function isCovering({ geometry, existing, isBoundaryKept }: ValidMatch): boolean {
    if (isBoundaryKept || (existing && !shouldUpdate) || geometry === existing?.geometry) return false;
    let totalOverlapM2 = 0;
    for (const other of searchFeatures(others, calculateBounds(geometry))) {
      const savedOverlapM2 = existing ? getOverlapAreaM2(existing.geometry, other.geometry) : 0;
      const overlapM2 = getOverlapAreaM2(geometry, other.geometry) - savedOverlapM2;
      if (overlapM2 >= MIN_COVERED_RATIO * other.areaM2) return true;
      totalOverlapM2 += overlapM2;
    }
    return totalOverlapM2 >= MIN_COVERED_RATIO * calculateAreaM2(geometry);
  }

  return new Set(matches.filter(isCovering));
}
