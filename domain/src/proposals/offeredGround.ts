import { sumAreaM2 } from '../geometry/area.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import type { ProposalLine } from '../records/proposal.ts';
import type { CuttingWarning } from '../records/proposalSnapshot.ts';
import { getActionGround, type GroundPart } from '../timber/actionGround.ts';
import { partitionGeometry } from '../timber/partitionGeometry.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import { getCurrentCoverage, type PlanLookup } from './proposalLines.ts';

/** The area under any of `parts`, which lie in one compartment. */
export function calculateCoveredAreaM2(parts: readonly GroundPart[]): number {
  const [{ compartment, areaM2 }] = parts;
  if (parts.length === 1) return areaM2;
  if (parts.some(({ isWhole }) => isWhole)) return compartment.areaM2;
  let uncovered: AreaGeometry | null = compartment.geometry;
  let uncoveredRatio = 1;
  for (const { geometry } of parts) {
    if (!uncovered) break;
    const partition = partitionGeometry(uncovered, geometry);
    uncovered = partition.outside;
    uncoveredRatio *= 1 - partition.insideRatio;
  }
  return compartment.areaM2 * (1 - uncoveredRatio);
}

interface OfferedGround {
  /** Without repeats. */
  parts: GroundPart[];
  /** The sum of the lines' areas, with ground under several of them counted once. */
  areaM2: number;
  /** Set when frozen lines no longer match their compartments. */
  warnings: CuttingWarning[];
}

/** Half of the 0.01 ha to which areas are printed. */
const AREA_TOLERANCE_M2 = 50;

export function getOfferedGround(
  lines: readonly ProposalLine[],
  { getAction, getCompartment }: PlanLookup,
): OfferedGround {
  const partsByLine = getCurrentCoverage(lines, getAction).map((scope) =>
    getActionGround(
      scope,
      scope.compartmentIds.flatMap((id) => getCompartment(id) ?? []),
    ),
  );
  const partGroups = [...groupByKey(partsByLine.flat(), ({ compartment }) => compartment.id).values()];
  const repeatedAreaM2 = partGroups.reduce((sum, parts) => sum + sumAreaM2(parts) - calculateCoveredAreaM2(parts), 0);
  const reshapedLines = lines.filter(
    ({ areaM2 }, index) => Math.abs(sumAreaM2(partsByLine[index]) - areaM2) > AREA_TOLERANCE_M2,
  );
  const compartmentNumbers = [...new Set(reshapedLines.flatMap((line) => line.compartmentNumbers))];
  return {
    parts: partGroups.flatMap((parts) => [...new Map(parts.map((part) => [part.geometry, part])).values()]),
    areaM2: Math.max(0, sumAreaM2(lines) - repeatedAreaM2),
    warnings: reshapedLines.length > 0 ? [{ code: 'reshaped', compartmentNumbers }] : [],
  };
}
