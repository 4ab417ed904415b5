import type { Position } from 'geojson';

import { FLIGHT_SPEED_M_PER_S, type FlightPlan } from '../planFlight.ts';
import type { Waypoint } from './waypoints.ts';

const MAV_CMD = { waypoint: 16, returnToLaunch: 20, takeoff: 22, changeSpeed: 178, setCameraTriggerDistance: 206 };
const MAV_FRAME = { mission: 2, globalRelativeAltitude: 3 };
const MAV_AUTOPILOT_PX4 = 12;
const MAV_TYPE_QUADROTOR = 2;
const ALTITUDE_MODE_RELATIVE = 1;

function createCommandItem(command: number, leadingParams: number[]): object {
  return {
    command,
    frame: MAV_FRAME.mission,
    params: Array.from({ length: 7 }, (_, index) => leadingParams[index] ?? 0),
  };
}

function createPositionItem(command: number, [longitude, latitude]: Position, altitudeM: number): object {
  return {
    command,
    frame: MAV_FRAME.globalRelativeAltitude,
    params: [0, 0, 0, null, latitude, longitude, altitudeM],
    Altitude: altitudeM,
    AltitudeMode: ALTITUDE_MODE_RELATIVE,
    AMSLAltAboveTerrain: null,
  };
}

export function formatGroundControlPlan(route: Waypoint[], { photoIntervalM }: FlightPlan): string {
  const homePosition = route[0].position;
  const items = [
    createPositionItem(MAV_CMD.takeoff, homePosition, route[0].heightM),
    createCommandItem(MAV_CMD.changeSpeed, [1, FLIGHT_SPEED_M_PER_S, -1]),
    ...route.flatMap(({ position, heightM, isCapturing }) => [
      createPositionItem(MAV_CMD.waypoint, position, heightM),
      createCommandItem(MAV_CMD.setCameraTriggerDistance, isCapturing ? [photoIntervalM, 0, 1] : []),
    ]),
    createCommandItem(MAV_CMD.returnToLaunch, []),
  ];
  const planFile = {
    fileType: 'Plan',
    version: 1,
    groundStation: 'Latvus',
    mission: {
      version: 2,
      firmwareType: MAV_AUTOPILOT_PX4,
      vehicleType: MAV_TYPE_QUADROTOR,
      globalPlanAltitudeMode: ALTITUDE_MODE_RELATIVE,
      cruiseSpeed: FLIGHT_SPEED_M_PER_S,
      hoverSpeed: FLIGHT_SPEED_M_PER_S,
      plannedHomePosition: [homePosition[1], homePosition[0], 0],
      items: items.map((item, index) => ({ type: 'SimpleItem', autoContinue: true, doJumpId: index + 1, ...item })),
    },
    geoFence: { version: 2, circles: [], polygons: [] },
    rallyPoints: { version: 2, points: [] },
  };
  return JSON.stringify(planFile, null, 2);
}
