import type { LineString, Position } from 'geojson';

import { calculateBounds } from '../geometry/bounds.ts';
import { getRings } from '../geometry/polygons.ts';
import { MAX_VERTEX_COUNT } from '../limits.ts';
import type { FlightSettings } from '../records/flightMission.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { RuleError } from '../RuleError.ts';
import { findShortestHeading } from './headingSearch.ts';
import { createFlightPlane } from './flightPlane.ts';
import { calculateLineSpacingM, calculatePhotoIntervalM } from './photoSpacing.ts';
import { orderPasses } from './routeOrder.ts';
import { createSweepLines, type PhotoSpacing } from './sweepLines.ts';
import { createMessage } from '../i18n/messages.ts';

export const FLIGHT_SPEED_M_PER_S = 8;

export const BATTERY_DURATION_S = 20 * 60;
// Absorbs the rounding of a pass that was padded to exactly one photo interval.
const LENGTH_TOLERANCE_M = 1e-6;

export interface FlightPlan extends FlightSettings, PhotoSpacing {
  /** The camera runs from each even-indexed position to the next position. */
  path: LineString;
  /** Direction of the lines, clockwise from north, in [0, 180). */
  headingDeg: number;
  photoCount: number;
  /** First waypoint to last; climb and transit are excluded. */
  lengthM: number;
  durationS: number;
  batteryCount: number;
}

/** Plans a lawnmower survey. `area` and `settings` must be valid, and the rings closed. */
export function planFlight(
  area: AreaGeometry,
  { altitudeM, frontOverlapPct, sideOverlapPct }: FlightSettings,
): FlightPlan {
  const spacing = {
    lineSpacingM: calculateLineSpacingM(altitudeM, sideOverlapPct),
    photoIntervalM: calculatePhotoIntervalM(altitudeM, frontOverlapPct),
  };
  const plane = createFlightPlane(calculateBounds(area));
  const rings = getRings(area).map((ring) => ring.map(plane.project));
  const heading = findShortestHeading(rings, spacing);
  const { passes, lengthM } = orderPasses(createSweepLines(rings, heading, spacing));
  if (passes.length * 2 > MAX_VERTEX_COUNT) {
    throw new RuleError('tooManyWaypoints', createMessage('flightRules:tooManyWaypoints'));
  }

  const getPosition = (alongM: number, offsetM: number): Position =>
    plane.unproject([
      alongM * Math.sin(heading) + offsetM * Math.cos(heading),
      alongM * Math.cos(heading) - offsetM * Math.sin(heading),
    ]);
  const durationS = lengthM / FLIGHT_SPEED_M_PER_S;
  return {
    altitudeM,
    frontOverlapPct,
    sideOverlapPct,
    ...spacing,
    path: {
      type: 'LineString',
      coordinates: passes.flatMap(({ offsetM, fromM, toM }) => [
        getPosition(fromM, offsetM),
        getPosition(toM, offsetM),
      ]),
    },
    headingDeg: (heading * 180) / Math.PI,
    photoCount: passes.reduce(
      (sum, { fromM, toM }) =>
        sum + 1 + Math.floor((Math.abs(toM - fromM) + LENGTH_TOLERANCE_M) / spacing.photoIntervalM),
      0,
    ),
    lengthM,
    durationS,
    batteryCount: Math.ceil(durationS / BATTERY_DURATION_S),
  };
}
