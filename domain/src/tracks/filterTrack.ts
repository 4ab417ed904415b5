import type { Position } from 'geojson';

import { calculateLocalScale, type LocalScale } from '../geometry/ellipsoid.ts';
import { calculateLocalDistanceM } from '../geometry/localPlane.ts';
import { MAX_VERTEX_COUNT } from '../limits.ts';
import type { LocationFix } from './locationFix.ts';

const MAX_WALKING_SPEED_M_PER_S = 4;
const MIN_JUMP_DISTANCE_M = 25;
const MIN_REJECTED_ACCURACY_M = 30;

/** A step or an accuracy is an outlier only beyond this multiple of the track's median. */
const OUTLIER_RATIO = 4;

/** The longest excursion that counts as a jump, in the middle of a track and at either end. */
const MAX_JUMP_FIX_COUNT = 15;
const MAX_END_JUMP_FIX_COUNT = 3;

/** Shorter steps are noise from standing still. */
const MIN_STEP_M = 2;

/** Half of the vertex limit stays free for the crossings that closing the track inserts. */
const MAX_TRACK_VERTEX_COUNT = MAX_VERTEX_COUNT / 2;

function calculateOutlierThreshold(values: readonly number[], minimum: number): number {
  return Math.max(minimum, OUTLIER_RATIO * (Float64Array.from(values).sort()[(values.length - 1) >> 1] ?? 0));
}

/** Relative to the median, so that a track recorded with poor accuracy throughout is kept. */
function dropInaccurateFixes(fixes: readonly LocationFix[]): LocationFix[] {
  const maxAccuracyM = calculateOutlierThreshold(
    fixes.map(({ accuracyM }) => accuracyM ?? 0),
    MIN_REJECTED_ACCURACY_M,
  );
  return fixes.filter(({ accuracyM }) => (accuracyM ?? 0) <= maxAccuracyM);
}

/** Drops short runs of fixes that an impossible step leads to, unless the track goes on from there. */
function dropJumps(fixes: readonly LocationFix[], scale: LocalScale): LocationFix[] {
  const measureStepM = (from: LocationFix, to: LocationFix): number =>
    calculateLocalDistanceM(from.position, to.position, scale);
  const stepsM = fixes.slice(1).map((fix, index) => measureStepM(fixes[index], fix));
  const minJumpM = calculateOutlierThreshold(stepsM, MIN_JUMP_DISTANCE_M);
  let keptFixes = fixes.slice(0, 1);
  for (let index = 1; index < fixes.length; index++) {
    const previous = keptFixes[keptFixes.length - 1];
    const stepM = measureStepM(previous, fixes[index]);
    const reachM = (MAX_WALKING_SPEED_M_PER_S * (fixes[index].timestampMs - previous.timestampMs)) / 1000;
    if (stepM > Math.max(minJumpM, reachM)) {
      const laterFixes = fixes.slice(index + 1, index + 1 + MAX_JUMP_FIX_COUNT);
      const returnOffset = laterFixes.findIndex(
        (fix, offset) => measureStepM(fixes[index + offset], fix) > Math.max(stepM / 2, measureStepM(previous, fix)),
      );
      // A step like those on either side is part of a ride in a vehicle.
      const isIsolated = stepM > OUTLIER_RATIO * Math.max(stepsM[index - 2] ?? 0, stepsM[index] ?? 0);
      if (returnOffset >= 0) index += returnOffset + 1;
      else if (isIsolated && laterFixes.length < Math.min(MAX_END_JUMP_FIX_COUNT, keptFixes.length)) break;
      else if (isIsolated && keptFixes.length <= MAX_END_JUMP_FIX_COUNT) keptFixes = [];
    }
    keptFixes.push(fixes[index]);
  }
  return keptFixes;
}

function thinPositions(positions: readonly Position[], minStepM: number, scale: LocalScale): Position[] {
  const thinned = positions.slice(0, 1);
  for (const position of positions) {
    if (calculateLocalDistanceM(thinned[thinned.length - 1], position, scale) >= minStepM) thinned.push(position);
  }
  return thinned.length > MAX_TRACK_VERTEX_COUNT ? thinPositions(positions, minStepM * 2, scale) : thinned;
}

/** The walked line of all raw `fixes` so far, in time order, without GPS jumps and within the vertex limit. */
export function filterTrack(fixes: readonly LocationFix[]): Position[] {
  if (fixes.length === 0) return [];
  const accurateFixes = dropInaccurateFixes(fixes).sort((first, second) => first.timestampMs - second.timestampMs);
  const scale = calculateLocalScale(accurateFixes[accurateFixes.length >> 1].position[1]);
  return thinPositions(
    dropJumps(accurateFixes, scale).map(({ position }) => position),
    MIN_STEP_M,
    scale,
  );
}
