import type { XmlElements } from '../../utils/serializeXml.ts';
import type { Waypoint } from './waypoints.ts';

export const HEIGHT_MODE = 'relativeToStartPoint';
// Curved turns cut corners and can skip camera actions.
export const TURN_MODE = 'toPointAndStopWithDiscontinuityCurvature';
export const HEADING_PARAMETERS = {
  waypointHeadingMode: 'followWayline',
  waypointHeadingAngle: 0,
  waypointPoiPoint: '0.000000,0.000000,0.000000',
  waypointHeadingPathMode: 'followBadArc',
  waypointHeadingPoiIndex: 0,
};
export const SAFETY_CONFIG = {
  flyToWaylineMode: 'safely',
  finishAction: 'goHome',
  exitOnRCLost: 'executeLostAction',
  executeRCLostAction: 'goBack',
};

export function createPlacemark({ position }: Waypoint, index: number): XmlElements {
  return { Point: { coordinates: position.map((degrees) => degrees.toFixed(9)).join(',') }, index };
}

export function createWaylinePlacemark(waypoint: Waypoint, index: number, speedMPerS: number): XmlElements {
  return {
    ...createPlacemark(waypoint, index),
    executeHeight: waypoint.heightM,
    waypointSpeed: speedMPerS,
    waypointHeadingParam: { ...HEADING_PARAMETERS, waypointHeadingAngleEnable: 0 },
    waypointTurnParam: { waypointTurnMode: TURN_MODE, waypointTurnDampingDist: 0 },
    useStraightLine: 1,
    waypointGimbalHeadingParam: { waypointGimbalPitchAngle: 0, waypointGimbalYawAngle: 0 },
  };
}
