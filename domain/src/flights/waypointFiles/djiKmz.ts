import type { XmlElements } from '../../utils/serializeXml.ts';
import { calculateLengthM } from '../../geometry/distance.ts';
import { FLIGHT_SPEED_M_PER_S, type FlightPlan } from '../planFlight.ts';
import type { DjiAircraft } from './djiAircraft.ts';
import type { RouteOptions, Waypoint } from './waypoints.ts';
import { createCaptureGroups } from './wpmlActions.ts';
import { createWpmlArchive } from './wpmlDocument.ts';
import {
  createPlacemark,
  createWaylinePlacemark,
  HEADING_PARAMETERS,
  HEIGHT_MODE,
  SAFETY_CONFIG,
  TURN_MODE,
} from './wpmlElements.ts';

function createMissionConfig(firstHeightM: number, returnHeightM: number, aircraft: DjiAircraft): XmlElements {
  return {
    ...SAFETY_CONFIG,
    takeOffSecurityHeight: firstHeightM,
    globalTransitionalSpeed: FLIGHT_SPEED_M_PER_S,
    globalRTHHeight: returnHeightM,
    droneInfo: { droneEnumValue: aircraft.droneEnumValue, droneSubEnumValue: aircraft.droneSubEnumValue },
    payloadInfo: { payloadEnumValue: aircraft.payloadEnumValue, payloadSubEnumValue: 0, payloadPositionIndex: 0 },
  };
}

export function createDjiKmz(
  route: Waypoint[],
  { altitudeM, photoIntervalM }: FlightPlan,
  { aircraft, returnHeightM, createdAt }: RouteOptions,
): Uint8Array {
  const createActions = (index: number): XmlElements => ({
    actionGroup: createCaptureGroups(route, index, photoIntervalM, aircraft),
    isRisky: 0,
  });
  const missionConfig = createMissionConfig(route[0].heightM, returnHeightM, aircraft);
  const lengthM = calculateLengthM(route.map(({ position }) => position));

  const template = {
    createTime: createdAt.getTime(),
    updateTime: createdAt.getTime(),
    missionConfig,
    Folder: {
      templateType: 'waypoint',
      templateId: 0,
      waylineCoordinateSysParam: { coordinateMode: 'WGS84', heightMode: HEIGHT_MODE, positioningType: 'GPS' },
      autoFlightSpeed: FLIGHT_SPEED_M_PER_S,
      globalHeight: altitudeM,
      caliFlightEnable: 0,
      gimbalPitchMode: 'manual',
      globalWaypointHeadingParam: HEADING_PARAMETERS,
      globalWaypointTurnMode: TURN_MODE,
      globalUseStraightLine: 1,
      Placemark: route.map((waypoint, index) => ({
        ...createPlacemark(waypoint, index),
        ellipsoidHeight: waypoint.heightM,
        height: waypoint.heightM,
        useGlobalHeight: Number(waypoint.heightM === altitudeM),
        useGlobalSpeed: 1,
        useGlobalHeadingParam: 1,
        useGlobalTurnParam: 1,
        useStraightLine: 1,
        ...createActions(index),
      })),
      payloadParam: { payloadPositionIndex: 0, imageFormat: aircraft.lens },
    },
  };
  const waylines = {
    missionConfig,
    Folder: {
      templateId: 0,
      executeHeightMode: HEIGHT_MODE,
      waylineId: 0,
      distance: lengthM,
      duration: lengthM / FLIGHT_SPEED_M_PER_S,
      autoFlightSpeed: FLIGHT_SPEED_M_PER_S,
      Placemark: route.map((waypoint, index) => ({
        ...createWaylinePlacemark(waypoint, index, FLIGHT_SPEED_M_PER_S),
        waypointWorkType: 0,
        ...createActions(index),
      })),
    },
  };
  return createWpmlArchive('http://www.dji.com/wpmz/1.0.6', createdAt, { template, waylines });
}
