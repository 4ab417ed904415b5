import { calculateBounds, doBoundsIntersect } from '../geometry/bounds.ts';
import { MAX_MISSION_PHOTO_COUNT, MIN_MISSION_PHOTO_COUNT } from '../limits.ts';
import type { Compartment } from '../records/compartment.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { formatCount, formatNumber } from '../units/format.ts';
import { calculateOverlapAtHeightPct } from './photoSpacing.ts';
import { FLIGHT_SPEED_M_PER_S, type FlightPlan } from './planFlight.ts';

type WarningCode = 'lowClearance' | 'lowTreetopOverlap' | 'tooFewPhotos' | 'tooManyPhotos' | 'cameraTooSlow';

interface FlightAssessment {
  treeHeightM: number;
  /** Above the treetops, on ground level with the take-off point. */
  clearanceM: number;
  treetopFrontOverlapPct: number;
  treetopSideOverlapPct: number;
  warnings: { code: WarningCode; message: string }[];
}

// Even a clearing has retention trees and mature neighbours, so inventory data only ever raises this.
const MIN_TREE_HEIGHT_M = 25;
const MIN_CLEARANCE_M = 25;
const MIN_TREETOP_FRONT_OVERLAP_PCT = 70;
const MIN_TREETOP_SIDE_OVERLAP_PCT = 60;
const MIN_PHOTO_PERIOD_S = 2;

export function estimateTreeHeightM(
  area: AreaGeometry,
  compartments: readonly Pick<Compartment, 'geometry' | 'meanHeightM' | 'rasterHeightM'>[],
): number {
  return compartments
    .filter(({ geometry }) => doBoundsIntersect(calculateBounds(geometry), calculateBounds(area)))
    .reduce(
      (heightM, { meanHeightM, rasterHeightM }) => Math.max(heightM, meanHeightM ?? 0, rasterHeightM ?? 0),
      MIN_TREE_HEIGHT_M,
    );
}

/** What a valid plan means over forest. A warning never blocks the plan. */
export function assessFlight(plan: FlightPlan, treeHeightM: number): FlightAssessment {
  const clearanceM = plan.altitudeM - treeHeightM;
  const treetopFrontOverlapPct = calculateOverlapAtHeightPct(plan.frontOverlapPct, plan.altitudeM, treeHeightM);
  const treetopSideOverlapPct = calculateOverlapAtHeightPct(plan.sideOverlapPct, plan.altitudeM, treeHeightM);
  const photoPeriodS = plan.photoIntervalM / FLIGHT_SPEED_M_PER_S;
  const warnings: FlightAssessment['warnings'] = [];
  const addWarning = (code: WarningCode, message: string): void => {
    warnings.push({ code, message });
  };

  if (clearanceM < MIN_CLEARANCE_M) {
    const cause = clearanceM > 0 ? 'close to the treetops and does not follow rising ground' : 'below the treetops';
    addWarning('lowClearance', `Risk of collision: the drone flies ${cause}. Fly higher.`);
  }
  if (treetopFrontOverlapPct < MIN_TREETOP_FRONT_OVERLAP_PCT || treetopSideOverlapPct < MIN_TREETOP_SIDE_OVERLAP_PCT) {
    addWarning(
      'lowTreetopOverlap',
      `Photos of closed forest may not align under ${MIN_TREETOP_FRONT_OVERLAP_PCT}% front and ${MIN_TREETOP_SIDE_OVERLAP_PCT}% side overlap at the treetops. Fly higher or raise the overlaps.`,
    );
  }
  if (plan.photoCount < MIN_MISSION_PHOTO_COUNT) {
    addWarning(
      'tooFewPhotos',
      `This flight takes ${formatCount(plan.photoCount, 'photo')}, and an orthophoto needs at least ${MIN_MISSION_PHOTO_COUNT}. Enlarge the area or raise the overlaps.`,
    );
  }
  if (plan.photoCount > MAX_MISSION_PHOTO_COUNT) {
    addWarning(
      'tooManyPhotos',
      `One flight can import at most ${formatNumber(MAX_MISSION_PHOTO_COUNT)} photos. Fly higher, or divide the area into several flights.`,
    );
  }
  if (photoPeriodS < MIN_PHOTO_PERIOD_S) {
    addWarning(
      'cameraTooSlow',
      `This needs a photo every ${formatNumber(photoPeriodS, 2)} s, and many cameras take ${MIN_PHOTO_PERIOD_S} s. Fly higher or lower the front overlap.`,
    );
  }
  return { treeHeightM, clearanceM, treetopFrontOverlapPct, treetopSideOverlapPct, warnings };
}
