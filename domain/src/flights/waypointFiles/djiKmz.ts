import { strToU8, zipSync } from 'fflate';

import type { XmlElements } from '../../utils/serializeXml.ts';
import { calculateLengthM } from '../../geometry/distance.ts';
import { FLIGHT_SPEED_M_PER_S, type FlightPlan } from '../planFlight.ts';
import type { DjiAircraft } from './djiAircraft.ts';
import type { Waypoint } from './waypoints.ts';
import { createCaptureGroups } from './wpmlActions.ts';
import { formatWpmlDocument } from './wpmlDocument.ts';

const MIN_RETURN_HEIGHT_M = 60;
const HEIGHT_MODE = 'relativeToStartPoint';
// Curved turns cut corners and can skip camera actions.
const TURN_MODE = 'toPointAndStopWithDiscontinuityCurvature';
const HEADING_PARAMETERS = {
  waypointHeadingMode: 'followWayline',
  waypointHeadingAngle: 0,
  waypointPoiPoint: '0.000000,0.000000,0.000000',
  waypointHeadingPathMode: 'followBadArc',
  waypointHeadingPoiIndex: 0,
};

function createMissionConfig(altitudeM: number, aircraft: DjiAircraft): XmlElements {
  return {
    flyToWaylineMode: 'safely',
    finishAction: 'goHome',
    exitOnRCLost: 'executeLostAction',
    executeRCLostAction: 'goBack',
    takeOffSecurityHeight: altitudeM,
    globalTransitionalSpeed: FLIGHT_SPEED_M_PER_S,
    globalRTHHeight: Math.max(altitudeM, MIN_RETURN_HEIGHT_M),
    droneInfo: { droneEnumValue: aircraft.droneEnumValue, droneSubEnumValue: aircraft.droneSubEnumValue },
    payloadInfo: { payloadEnumValue: aircraft.payloadEnumValue, payloadSubEnumValue: 0, payloadPositionIndex: 0 },
  };
}

export function createDjiKmz(
  route: Waypoint[],
  { altitudeM, photoIntervalM }: FlightPlan,
  aircraft: DjiAircraft,
  createdAt: Date,
): Uint8Array {
  const createPlacemarks = (elements: XmlElements): XmlElements[] =>
    route.map(({ position, isCapturing }, index) => ({
      Point: { coordinates: position.map((degrees) => degrees.toFixed(9)).join(',') },
      index,
      ...elements,
      useStraightLine: 1,
      actionGroup: isCapturing ? createCaptureGroups(index, photoIntervalM, aircraft) : [],
      isRisky: 0,
    }));
  const missionConfig = createMissionConfig(altitudeM, aircraft);
  const lengthM = calculateLengthM(route.map(({ position }) => position));

  const template = formatWpmlDocument({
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
      Placemark: createPlacemarks({
        ellipsoidHeight: altitudeM,
        height: altitudeM,
        useGlobalHeight: 1,
        useGlobalSpeed: 1,
        useGlobalHeadingParam: 1,
        useGlobalTurnParam: 1,
      }),
      payloadParam: { payloadPositionIndex: 0 },
    },
  });
  const waylines = formatWpmlDocument({
    missionConfig,
    Folder: {
      templateId: 0,
      executeHeightMode: HEIGHT_MODE,
      waylineId: 0,
      distance: lengthM,
      duration: lengthM / FLIGHT_SPEED_M_PER_S,
      autoFlightSpeed: FLIGHT_SPEED_M_PER_S,
      Placemark: createPlacemarks({
        executeHeight: altitudeM,
        waypointSpeed: FLIGHT_SPEED_M_PER_S,
        waypointHeadingParam: { ...HEADING_PARAMETERS, waypointHeadingAngleEnable: 0 },
        waypointTurnParam: { waypointTurnMode: TURN_MODE, waypointTurnDampingDist: 0 },
        waypointGimbalHeadingParam: { waypointGimbalPitchAngle: 0, waypointGimbalYawAngle: 0 },
        waypointWorkType: 0,
      }),
    },
  });
  return zipSync(
    { 'wpmz/template.kml': strToU8(template), 'wpmz/waylines.wpml': strToU8(waylines) },
    { mtime: createdAt },
  );
}
