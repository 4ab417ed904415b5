import type { XmlElements } from '../../utils/serializeXml.ts';
import type { DjiAircraft } from './djiAircraft.ts';

const NADIR_GIMBAL_GROUP = {
  actionGroupId: 0,
  actionGroupStartIndex: 0,
  actionGroupEndIndex: 0,
  actionGroupMode: 'sequence',
  actionTrigger: { actionTriggerType: 'reachPoint' },
  action: {
    actionId: 0,
    actionActuatorFunc: 'gimbalRotate',
    actionActuatorFuncParam: {
      gimbalHeadingYawBase: 'north',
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

/** Action groups for a waypoint at which a photographed leg starts. The first one also points the camera down. */
export function createCaptureGroups(
  waypointIndex: number,
  photoIntervalM: number,
  aircraft: DjiAircraft,
): XmlElements[] {
  const photoGroup = {
    actionGroupId: waypointIndex + 1,
    actionGroupStartIndex: waypointIndex,
    actionGroupEndIndex: waypointIndex + 1,
    actionGroupMode: 'sequence',
    actionTrigger: { actionTriggerType: 'multipleDistance', actionTriggerParam: photoIntervalM },
    action: {
      actionId: 0,
      actionActuatorFunc: 'takePhoto',
      actionActuatorFuncParam: {
        payloadPositionIndex: 0,
        useGlobalPayloadLensIndex: 0,
        payloadLensIndex: aircraft.lens,
      },
    },
  };
  return waypointIndex === 0 ? [NADIR_GIMBAL_GROUP, photoGroup] : [photoGroup];
}
