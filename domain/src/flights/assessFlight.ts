import { calculateBounds, doBoundsIntersect } from '../geometry/bounds.ts';
import { MAX_MISSION_PHOTO_COUNT, MIN_MISSION_PHOTO_COUNT } from '../limits.ts';
import type { Compartment } from '../records/compartment.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { formatNumber } from '../units/format.ts';
import { calculateOverlapAtHeightPct } from './photoSpacing.ts';
import { FLIGHT_SPEED_M_PER_S, type FlightPlan } from './planFlight.ts';
import { createMessage, type Message } from '../i18n/messages.ts';

type WarningCode = 'lowClearance' | 'lowTreetopOverlap' | 'tooFewPhotos' | 'tooManyPhotos' | 'cameraTooSlow';

interface FlightAssessment {
  treeHeightM: number;
  /** Above the treetops, on ground level with the take-off point. */
  clearanceM: number;
  treetopFrontOverlapPct: number;
  treetopSideOverlapPct: number;
  warnings: { code: WarningCode; message: Message }[];
}

// Even a clearing has retention trees and mature neighbours, so inventory data only ever raises this.
export const MIN_TREE_HEIGHT_M = 25;
export const MIN_CLEARANCE_M = 25;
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
  const addWarning = (code: WarningCode, message: Message): void => {
    warnings.push({ code, message });
  };

  if (clearanceM < MIN_CLEARANCE_M) {
    addWarning('lowClearance', createMessage(`flightRules:warnings.${clearanceM > 0 ? 'near' : 'below'}Treetops`));
  }
  if (treetopFrontOverlapPct < MIN_TREETOP_FRONT_OVERLAP_PCT || treetopSideOverlapPct < MIN_TREETOP_SIDE_OVERLAP_PCT) {
    addWarning(
      'lowTreetopOverlap',
      createMessage('flightRules:warnings.lowTreetopOverlap', {
        frontPct: MIN_TREETOP_FRONT_OVERLAP_PCT,
        sidePct: MIN_TREETOP_SIDE_OVERLAP_PCT,
      }),
    );
  }
  if (plan.photoCount < MIN_MISSION_PHOTO_COUNT) {
    addWarning(
      'tooFewPhotos',
      createMessage('flightRules:warnings.tooFewPhotos', { count: plan.photoCount, minCount: MIN_MISSION_PHOTO_COUNT }),
    );
  }
  if (plan.photoCount > MAX_MISSION_PHOTO_COUNT) {
    addWarning(
      'tooManyPhotos',
      createMessage('flightRules:warnings.tooManyPhotos', { maxCount: MAX_MISSION_PHOTO_COUNT }),
    );
  }
  if (photoPeriodS < MIN_PHOTO_PERIOD_S) {
    addWarning(
      'cameraTooSlow',
      createMessage('flightRules:warnings.cameraTooSlow', {
        periodS: formatNumber(photoPeriodS, 2),
        minPeriodS: MIN_PHOTO_PERIOD_S,
      }),
    );
  }
  return { treeHeightM, clearanceM, treetopFrontOverlapPct, treetopSideOverlapPct, warnings };
}
