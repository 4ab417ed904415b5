import { createMessage } from '../../i18n/messages.ts';
import { RuleError } from '../../RuleError.ts';
import type { Waypoint } from '../waypointFiles/waypoints.ts';
import type { RouteSample } from './routeSamples.ts';

export const MAX_HEIGHT_ABOVE_GROUND_M = 120;
/** How far a straight leg may lie from the target height. A smaller value adds waypoints, at which the drone stops. */
const HEIGHT_TOLERANCE_M = 4;
/** A sample is the highest ground of its cell, so the ground under the drone can be lower. */
const ELEVATION_MARGIN_M = 2;
const MAX_TARGET_HEIGHT_M = MAX_HEIGHT_ABOVE_GROUND_M - HEIGHT_TOLERANCE_M - ELEVATION_MARGIN_M;

/** Douglas-Peucker on evenly spaced heights: the indices to keep strictly between `startIndex` and `endIndex`. */
function simplifyHeights(heightsM: number[], startIndex: number, endIndex: number): number[] {
  const slope = (heightsM[endIndex] - heightsM[startIndex]) / (endIndex - startIndex);
  let worst = { index: -1, errorM: HEIGHT_TOLERANCE_M };
  for (let index = startIndex + 1; index < endIndex; index++) {
    const errorM = Math.abs(heightsM[startIndex] + slope * (index - startIndex) - heightsM[index]);
    if (errorM > worst.errorM) worst = { index, errorM };
  }
  const { index } = worst;
  return index < 0
    ? []
    : [...simplifyHeights(heightsM, startIndex, index), index, ...simplifyHeights(heightsM, index, endIndex)];
}

/** Sets the sampled route's heights to `altitudeM` above the ground, and adds waypoints where the slope changes. */
export function followTerrain(samples: RouteSample[], altitudeM: number, takeOffElevationM: number): Waypoint[] {
  const groundHeightsM = samples.map(({ groundElevationM }) => {
    if (groundElevationM !== null) return groundElevationM - takeOffElevationM;
    throw new RuleError('routeOutsideTerrain', createMessage('flightRules:terrain.routeUncovered'));
  });
  const heightsM = groundHeightsM.map((groundM, index) => {
    const lowestAdjacentM = Math.min(...groundHeightsM.slice(Math.max(0, index - 1), index + 2));
    return Math.floor(10 * Math.min(groundM + altitudeM, lowestAdjacentM + MAX_TARGET_HEIGHT_M)) / 10;
  });
  return samples
    .flatMap(({ isWaypoint }, index) => (isWaypoint ? index : []))
    .flatMap((index, order, indices) => [index, ...simplifyHeights(heightsM, index, indices[order + 1] ?? index)])
    .map((index) => {
      const { position, isCapturing } = samples[index];
      return { position, isCapturing, heightM: heightsM[index] };
    });
}
