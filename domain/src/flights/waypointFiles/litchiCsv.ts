import type { Position } from 'geojson';

import { calculateLocalScale } from '../../geometry/ellipsoid.ts';
import { FLIGHT_SPEED_M_PER_S, type FlightPlan } from '../planFlight.ts';
import type { Waypoint } from './waypoints.ts';

const ACTION_SLOT_COUNT = 15;
const DISABLED = -1;
const GIMBAL_MODE_INTERPOLATE = 2;
const ALTITUDE_MODE_ABOVE_TAKEOFF = 0;

const UNUSED_ACTIONS = Object.fromEntries(
  Array.from({ length: ACTION_SLOT_COUNT }, (_, index): [string, number][] => [
    [`actiontype${index + 1}`, DISABLED],
    [`actionparam${index + 1}`, 0],
  ]).flat(),
);

function calculateHeadingDeg(from: Position, to: Position): number {
  const scale = calculateLocalScale(from[1]);
  return ((Math.atan2((to[0] - from[0]) * scale.x, (to[1] - from[1]) * scale.y) * 180) / Math.PI + 360) % 360;
}

export function formatLitchiCsv(route: Waypoint[], plan: FlightPlan): string {
  const rows = route.map(({ position, heightM, isCapturing }, index) => {
    // A line's last waypoint keeps the line's heading, because Litchi interpolates the heading along each leg.
    const legIndex = isCapturing || index === 0 ? index : index - 1;
    return {
      latitude: position[1].toFixed(8),
      longitude: position[0].toFixed(8),
      'altitude(m)': heightM,
      'heading(deg)': calculateHeadingDeg(route[legIndex].position, route[legIndex + 1].position).toFixed(1),
      'curvesize(m)': 0,
      rotationdir: 0,
      gimbalmode: GIMBAL_MODE_INTERPOLATE,
      gimbalpitchangle: -90,
      ...UNUSED_ACTIONS,
      altitudemode: ALTITUDE_MODE_ABOVE_TAKEOFF,
      'speed(m/s)': FLIGHT_SPEED_M_PER_S,
      poi_latitude: 0,
      poi_longitude: 0,
      'poi_altitude(m)': 0,
      poi_altitudemode: 0,
      photo_timeinterval: DISABLED,
      photo_distinterval: isCapturing ? plan.photoIntervalM.toFixed(2) : DISABLED,
    };
  });
  return [Object.keys(rows[0]), ...rows.map((row) => Object.values(row))]
    .map((cells) => `${cells.join(',')}\n`)
    .join('');
}
