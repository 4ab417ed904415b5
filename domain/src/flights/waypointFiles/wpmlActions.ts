import type { XmlElements } from '../../utils/serializeXml.ts';
import type { DjiAircraft } from './djiAircraft.ts';
import type { Waypoint } from './waypoints.ts';

interface GimbalGroupOptions {
  id: number;
  /** Of the waypoint. */
  index: number;
  mode: 'sequence' | 'parallel';
  yawBase: 'north' | 'aircraft';
}

export function createNadirGimbalGroup({ id, index, mode, yawBase }: GimbalGroupOptions): XmlElements {
  return {
    actionGroupId: id,
    actionGroupStartIndex: index,
    actionGroupEndIndex: index,
    actionGroupMode: mode,
    actionTrigger: { actionTriggerType: 'reachPoint' },
    action: {
      actionId: id,
      actionActuatorFunc: 'gimbalRotate',
      actionActuatorFuncParam: {
        gimbalHeadingYawBase: yawBase,
        gimbalRotateMode: 'absoluteAngle',
        gimbalPitchRotateEnable: 1,
        gimbalPitchRotateAngle: -90,
        gimbalRollRotateEnable: 0,
        gimbalRollRotateAngle: 0,
        gimbalYawRotateEnable: 0,
        gimbalYawRotateAngle: 0,
        gimbalRotateTimeEnable: 0,
        gimbalRotateTime: 0,
        payloadPositionIndex: 0,
      },
    },
  };
}

/** Empty unless a photo line starts at `waypointIndex`. The route's first line also points the camera down. */
export function createCaptureGroups(
  route: Waypoint[],
  waypointIndex: number,
  photoIntervalM: number,
  aircraft: DjiAircraft,
): XmlElements[] {
  if (!route[waypointIndex].isCapturing || route[waypointIndex - 1]?.isCapturing) return [];
  const isFirstCapture = waypointIndex === route.findIndex(({ isCapturing }) => isCapturing);
  const photoGroup = {
    actionGroupId: waypointIndex + 1,
    actionGroupStartIndex: waypointIndex,
    // One group spans the line, so that the interval does not restart at the waypoints within it.
    actionGroupEndIndex: route.findIndex(({ isCapturing }, index) => index > waypointIndex && !isCapturing),
    actionGroupMode: 'sequence',
    actionTrigger: { actionTriggerType: 'multipleDistance', actionTriggerParam: photoIntervalM },
    action: {
      actionId: 0,
      actionActuatorFunc: 'takePhoto',
      actionActuatorFuncParam: {
        payloadPositionIndex: 0,
        fileSuffix: 'survey',
        useGlobalPayloadLensIndex: 0,
        payloadLensIndex: aircraft.lens,
      },
    },
  };
  return isFirstCapture
    ? [createNadirGimbalGroup({ id: 0, index: waypointIndex, mode: 'sequence', yawBase: 'north' }), photoGroup]
    : [photoGroup];
}
